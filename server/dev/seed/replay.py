"""Applies events through the server's services, which enforce the guard and fill the inbox."""

from dataclasses import asdict
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from dev.seed.definitions import (
    AvailabilityChange,
    Cancellation,
    FeeChange,
    PaymentChange,
    ReminderToAll,
    ReminderToOne,
    UserSeed,
    VenueChange,
)
from dev.seed.rows import FixtureRows
from dev.seed.timeline import ScheduledReminder, TimelineEvent
from stumpup.fixtures.schemas import FixtureUpdateRequest
from stumpup.fixtures.service import cancel_fixture, update_fixture
from stumpup.ledger.models import Attendee, PaymentState
from stumpup.ledger.payment_state import record_payment_change
from stumpup.notifications.announcements import (
    notify_payment_claimed,
    notify_payment_confirmed,
    notify_payment_not_received,
)
from stumpup.reminders.guard import reserve_reminders
from stumpup.reminders.models import Reminder
from stumpup.reminders.outcomes import record_reminder_outcomes
from stumpup.reminders.schedule import calculate_next_reminder_at

NOTIFIERS_BY_PAYMENT = {
    PaymentState.CLAIMED: notify_payment_claimed,
    PaymentState.PAID: notify_payment_confirmed,
    PaymentState.UNPAID: notify_payment_not_received,
}


async def apply_event(
    db_session: AsyncSession, rows: FixtureRows, event: TimelineEvent, now: datetime
) -> None:
    squad, fixture = rows.squad, rows.fixture
    is_on_fixture = col(Attendee.fixture_id) == fixture.id
    match event:
        case AvailabilityChange():
            rows.attendees[event.attendee].availability = event.availability
        case PaymentChange():
            await _change_payment(db_session, rows, event, now)
        case FeeChange():
            request = FixtureUpdateRequest(fee_pence=event.fee_pence)
            await update_fixture(db_session, squad, fixture, request, now)
        case VenueChange():
            request = FixtureUpdateRequest(**asdict(event.venue))
            await update_fixture(db_session, squad, fixture, request, now)
        case Cancellation():
            await cancel_fixture(db_session, squad, fixture, now)
        case ReminderToOne():
            is_recipient = col(Attendee.id) == rows.attendees[event.attendee].id
            await _record_reminders(db_session, rows, is_recipient, now)
        case ReminderToAll():
            await _record_reminders(db_session, rows, is_on_fixture, now)
        case ScheduledReminder():
            offset_hours_by_fixture_id = {fixture.id: event.offset_hours}
            await _record_reminders(
                db_session, rows, is_on_fixture, now, offset_hours_by_fixture_id
            )
            fixture.next_reminder_at = calculate_next_reminder_at(
                fixture.kickoff_at, squad.reminder_lead_hours, now
            )


async def _change_payment(
    db_session: AsyncSession, rows: FixtureRows, change: PaymentChange, now: datetime
) -> None:
    attendee = rows.attendees[change.attendee]
    is_claim = change.payment is PaymentState.CLAIMED
    has_amount = is_claim or change.payment is PaymentState.PAID
    record_payment_change(
        db_session,
        attendee,
        change.payment,
        amount_pence=rows.fixture.fee_pence if has_amount else None,
        actor_membership_id=attendee.membership_id if is_claim else rows.organiser_membership_id,
        now=now,
    )
    if notify_payment := NOTIFIERS_BY_PAYMENT.get(change.payment):
        await notify_payment(db_session, rows.squad, rows.fixture, attendee, now)


async def _record_reminders(
    db_session: AsyncSession,
    rows: FixtureRows,
    attendee_filter: ColumnElement[bool],
    now: datetime,
    offset_hours_by_fixture_id: dict[UUID, int] | None = None,
) -> None:
    """Reserve reminders, and record each user's `reminder_result` without sending anything."""
    reservation = await reserve_reminders(
        db_session, attendee_filter, now, offset_hours_by_fixture_id
    )
    results_by_attendee_id = {
        attendee.id: user.reminder_result
        for user, attendee in rows.attendees.items()
        if isinstance(user, UserSeed)
    }
    for reminder_id in reservation.reminder_ids:
        reminder = await db_session.get_one(Reminder, reminder_id)
        result = results_by_attendee_id[reminder.attendee_id]
        await record_reminder_outcomes(db_session, {reminder_id: result}, now)
