from uuid import UUID

from stumpup.notifications.models import Channel, FailureReason
from stumpup.reminders.models import ReminderKind, ReminderOutcome, ReminderTrigger
from stumpup.schemas import ApiSchema, Timestamp


class RemindAttendeeResponse(ApiSchema):
    """`reminderAvailableAt` is null if the attendee has never been reminded."""

    outcome: ReminderOutcome
    reminder_available_at: Timestamp | None


class RemindFixtureResponse(ApiSchema):
    reserved_count: int
    suppressed_count: int


class DueTimeResponse(ApiSchema):
    """`offsetHours` is negative before kick-off."""

    offset_hours: int
    due_at: Timestamp


class ReminderResponse(ApiSchema):
    """`outcome` is null during delivery. Unless it is sent, `channel` is null and `sentAt` equals
    `createdAt`.
    """

    id: int
    attendee_id: UUID
    user_id: UUID | None
    name: str
    kind: ReminderKind
    channel: Channel | None
    trigger: ReminderTrigger
    offset_hours: int | None
    outcome: ReminderOutcome | None
    failure_reason: FailureReason | None
    previous_reminded_at: Timestamp | None
    created_at: Timestamp
    sent_at: Timestamp


class ReminderLogResponse(ApiSchema):
    """The counts predict the result at `nextReminderAt`. `reminders` is newest first."""

    next_reminder_at: Timestamp | None
    next_recipient_count: int
    next_suppressed_count: int
    schedule: list[DueTimeResponse]
    reminders: list[ReminderResponse]
