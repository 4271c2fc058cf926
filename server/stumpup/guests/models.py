from uuid import UUID

from sqlmodel import Field, SQLModel


class GuestClaim(SQLModel, table=True):
    """One accepted submission of the guest form, and the row that it created or matched."""

    __tablename__ = "guest_claims"

    id: UUID = Field(primary_key=True)
    attendee_id: UUID = Field(foreign_key="attendees.id", ondelete="CASCADE", index=True)
