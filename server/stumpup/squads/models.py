from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, Column, Integer, UniqueConstraint
from sqlmodel import Field, SQLModel

DEFAULT_REMINDER_LEAD_HOURS = (48, 24, 3)


class Role(StrEnum):
    ORGANISER = auto()
    PLAYER = auto()


class Squad(SQLModel, table=True):
    __tablename__ = "squads"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    name: str
    sport: str
    default_fee_pence: int
    organiser_id: UUID = Field(foreign_key="users.id", index=True)
    invite_code: str = Field(unique=True)
    reminder_lead_hours: list[int] = Field(
        default_factory=lambda: list(DEFAULT_REMINDER_LEAD_HOURS),
        sa_column=Column(ARRAY(Integer), nullable=False),
    )
    created_at: datetime

    def get_role(self, user_id: UUID) -> Role:
        return Role.ORGANISER if user_id == self.organiser_id else Role.PLAYER


class PaymentDetails(SQLModel, table=True):
    __tablename__ = "payment_details"

    squad_id: UUID = Field(foreign_key="squads.id", ondelete="CASCADE", primary_key=True)
    account_name: str
    sort_code: str | None = None
    account_number: str | None = None
    iban: str | None = None
    payment_link_url: str | None = None
    reference_hint: str


class Membership(SQLModel, table=True):
    __tablename__ = "memberships"
    __table_args__ = (
        UniqueConstraint("squad_id", "user_id"),
        UniqueConstraint("squad_id", "reference_suffix"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    squad_id: UUID = Field(foreign_key="squads.id", ondelete="CASCADE")
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    # The user's display name, numbered as in "Dan Hughes (2)" if another member has the same one.
    name: str
    reference_suffix: str
    joined_at: datetime
    removed_at: datetime | None = None

    @property
    def is_active(self) -> bool:
        return self.removed_at is None
