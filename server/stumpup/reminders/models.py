from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlmodel import Field, SQLModel

from stumpup.database import build_enum_column, build_identity_column


class ReminderKind(StrEnum):
    PAYMENT = auto()
    AVAILABILITY = auto()


class ReminderOutcome(StrEnum):
    SENT = auto()
    FAILED = auto()
    SUPPRESSED = auto()


class Reminder(SQLModel, table=True):
    __tablename__ = "reminders"

    id: int | None = Field(default=None, sa_column=build_identity_column())
    attendee_id: UUID = Field(foreign_key="attendees.id", ondelete="CASCADE", index=True)
    kind: ReminderKind = Field(sa_column=build_enum_column(ReminderKind))
    # Null while delivery is in progress.
    outcome: ReminderOutcome | None = Field(
        default=None, sa_column=build_enum_column(ReminderOutcome, nullable=True)
    )
    sent_at: datetime
