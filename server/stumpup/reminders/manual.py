"""The reminders that an organiser sends: Remind now, and Remind all eligible."""

from datetime import datetime

from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from stumpup.context import AppContext
from stumpup.database import reload_row
from stumpup.errors import ConflictError, ErrorCode
from stumpup.fixtures.models import Fixture
from stumpup.ledger.models import Attendee
from stumpup.notifications.delivery import complete_deliveries
from stumpup.notifications.leasing import lease_for_single_attempt
from stumpup.reminders.guard import get_guard_expiry, reserve_reminders
from stumpup.reminders.models import ReminderOutcome
from stumpup.reminders.schemas import RemindAttendeeResponse, RemindFixtureResponse

# The response is due within 5 seconds, including the queries.
REMIND_NOW_TIMEOUT_SECONDS = 4.5


async def remind_attendee(
    context: AppContext, db_session: AsyncSession, attendee: Attendee, now: datetime
) -> RemindAttendeeResponse:
    """Reserve a reminder for `attendee` and deliver it before returning."""
    reservation = await reserve_reminders(db_session, col(Attendee.id) == attendee.id, now)
    if reservation.reminder_ids:
        outcome = await _deliver_reminder(context, db_session, reservation.reminder_ids[0], now)
    elif reservation.suppressed_count:
        outcome = ReminderOutcome.SUPPRESSED
    else:
        raise ConflictError(
            ErrorCode.REMINDER_NOT_ELIGIBLE, f"attendee_id={attendee.id} is not eligible"
        )
    await reload_row(db_session, attendee)
    available_at = attendee.last_reminded_at and get_guard_expiry(attendee.last_reminded_at)
    return RemindAttendeeResponse(outcome=outcome, reminder_available_at=available_at)


async def _deliver_reminder(
    context: AppContext, db_session: AsyncSession, reminder_id: int, now: datetime
) -> ReminderOutcome:
    deliveries = await lease_for_single_attempt(db_session, reminder_id, now)
    # The commit releases the row lock and the connection for the duration of the attempt.
    await db_session.commit()
    [attempt] = await complete_deliveries(context, deliveries, REMIND_NOW_TIMEOUT_SECONDS)
    return ReminderOutcome.SENT if attempt.is_sent else ReminderOutcome.FAILED


async def remind_fixture(
    db_session: AsyncSession, fixture: Fixture, now: datetime
) -> RemindFixtureResponse:
    reservation = await reserve_reminders(db_session, col(Attendee.fixture_id) == fixture.id, now)
    return RemindFixtureResponse(
        reserved_count=len(reservation.reminder_ids), suppressed_count=reservation.suppressed_count
    )
