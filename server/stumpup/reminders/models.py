from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlmodel import Field, SQLModel

from stumpup.database import build_enum_column, build_identity_column
from stumpup.notifications.models import Channel, FailureReason


class ReminderKind(StrEnum):
    PAYMENT = auto()
    AVAILABILITY = auto()


class ReminderTrigger(StrEnum):
    MANUAL = auto()
    SCHEDULED = auto()


class ReminderOutcome(StrEnum):
    SENT = auto()
    FAILED = auto()
    SUPPRESSED = auto()


class Reminder(SQLModel, table=True):
    """One row of the reminder log."""

    __tablename__ = "reminders"

    id: int | None = Field(default=None, sa_column=build_identity_column())
    attendee_id: UUID = Field(foreign_key="attendees.id", ondelete="CASCADE", index=True)
    kind: ReminderKind = Field(sa_column=build_enum_column(ReminderKind))
    # The due time in hours from kick-off; null for a manual reminder.
    offset_hours: int | None = None
    # Null while delivery is in progress.
    outcome: ReminderOutcome | None = Field(
        default=None, sa_column=build_enum_column(ReminderOutcome, nullable=True)
    )
    channel: Channel | None = Field(
        default=None, sa_column=build_enum_column(Channel, nullable=True)
    )
    failure_reason: FailureReason | None = Field(
        default=None, sa_column=build_enum_column(FailureReason, nullable=True)
    )
    # `Attendee.last_reminded_at` as the guard found it, which a failed delivery restores.
    previous_reminded_at: datetime | None = None
    created_at: datetime
    # Equals `created_at` unless the outcome is sent.
    sent_at: datetime

    @property
    def trigger(self) -> ReminderTrigger:
        return ReminderTrigger.MANUAL if self.offset_hours is None else ReminderTrigger.SCHEDULED
