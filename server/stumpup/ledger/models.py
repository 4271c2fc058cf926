from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import UniqueConstraint
from sqlmodel import Field, SQLModel

from stumpup.database import build_enum_column, build_identity_column


class Availability(StrEnum):
    PENDING = auto()
    IN = auto()
    OUT = auto()


class PaymentState(StrEnum):
    UNPAID = auto()
    CLAIMED = auto()
    PAID = auto()
    WAIVED = auto()


class Attendee(SQLModel, table=True):
    """One ledger row. `membership_id` is null for a guest, and after account deletion."""

    __tablename__ = "attendees"
    __table_args__ = (UniqueConstraint("fixture_id", "membership_id"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    fixture_id: UUID = Field(foreign_key="fixtures.id", ondelete="CASCADE")
    membership_id: UUID | None = Field(
        default=None, foreign_key="memberships.id", ondelete="SET NULL", index=True
    )
    guest_name: str | None = None
    availability: Availability = Field(
        default=Availability.PENDING, sa_column=build_enum_column(Availability)
    )
    payment: PaymentState = Field(
        default=PaymentState.UNPAID, sa_column=build_enum_column(PaymentState)
    )
    # The amount claimed or paid; null in the other payment states.
    payment_amount_pence: int | None = None
    paid_at: datetime | None = None
    last_reminded_at: datetime | None = None
    reminder_count: int = 0
    removed_at: datetime | None = None

    @property
    def is_guest(self) -> bool:
        return self.guest_name is not None

    @property
    def is_removed(self) -> bool:
        return self.removed_at is not None


class PaymentEvent(SQLModel, table=True):
    """One payment change. `actor_membership_id` is null for a guest or a deleted account."""

    __tablename__ = "payment_events"

    id: int | None = Field(default=None, sa_column=build_identity_column())
    attendee_id: UUID = Field(foreign_key="attendees.id", ondelete="CASCADE", index=True)
    actor_membership_id: UUID | None = Field(
        foreign_key="memberships.id", ondelete="SET NULL", index=True
    )
    previous_payment: PaymentState = Field(sa_column=build_enum_column(PaymentState))
    payment: PaymentState = Field(sa_column=build_enum_column(PaymentState))
    amount_pence: int | None
    created_at: datetime
