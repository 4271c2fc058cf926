"""A reserved reminder's validity before each delivery attempt, and its one outcome."""

from collections.abc import Collection, Mapping
from datetime import datetime, timedelta

from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from stumpup.fixtures.models import Fixture
from stumpup.ledger.models import Attendee
from stumpup.notifications.models import Channel, FailureReason
from stumpup.reminders.eligibility import ATTENDEE_JOIN, build_reminder_kind_expression
from stumpup.reminders.guard import REMINDER_GUARD_INTERVAL, publish_fixture_changes
from stumpup.reminders.models import Reminder, ReminderOutcome

# A reminder is sent only while its own reservation holds the guard. Otherwise, after long
# downtime, it could arrive together with the next one.
RESERVATION_TIMEOUT = REMINDER_GUARD_INTERVAL - timedelta(minutes=10)


async def find_obsolete_reminders(
    db_session: AsyncSession, reminder_ids: Collection[int], now: datetime
) -> dict[int | None, FailureReason]:
    """Return a reason for each of `reminder_ids` that must no longer be sent."""
    if not reminder_ids:
        return {}
    result = await db_session.exec(
        select(Reminder.id, Reminder.created_at, Reminder.kind, build_reminder_kind_expression(now))
        .select_from(ATTENDEE_JOIN)
        .join(Reminder, col(Reminder.attendee_id) == Attendee.id)
        .where(col(Reminder.id).in_(reminder_ids))
    )
    reasons = {}
    for reminder_id, reserved_at, reserved_kind, eligible_kind in result:
        if eligible_kind != reserved_kind:
            reasons[reminder_id] = FailureReason.NO_LONGER_ELIGIBLE
        elif now >= reserved_at + RESERVATION_TIMEOUT:
            reasons[reminder_id] = FailureReason.EXPIRED
    return reasons


async def record_reminder_outcomes(
    db_session: AsyncSession,
    results_by_reminder_id: Mapping[int, Channel | FailureReason],
    now: datetime,
) -> None:
    if not results_by_reminder_id:
        return
    locked_rows = await db_session.exec(
        select(Fixture.id, Fixture.squad_id)
        .join(Attendee)
        .join(Reminder)
        .where(col(Reminder.id).in_(results_by_reminder_id))
        .order_by(col(Attendee.id))
        .with_for_update(of=Attendee, key_share=True)
    )
    reminder_ids_by_result: dict[Channel | FailureReason, list[int]] = {}
    for reminder_id, result in results_by_reminder_id.items():
        reminder_ids_by_result.setdefault(result, []).append(reminder_id)
    for result, reminder_ids in reminder_ids_by_result.items():
        if isinstance(result, Channel):
            await _record_sent(db_session, reminder_ids, result, now)
        else:
            await _record_failed(db_session, reminder_ids, result)
    await publish_fixture_changes(db_session, dict(locked_rows.all()))


async def _record_sent(
    db_session: AsyncSession, reminder_ids: list[int], channel: Channel, now: datetime
) -> None:
    """Mark the reminders as sent, and restart each guard from the time of delivery."""
    is_selected = col(Reminder.id).in_(reminder_ids)
    await db_session.exec(
        update(Reminder)
        .where(is_selected)
        .values(outcome=ReminderOutcome.SENT, channel=channel, sent_at=now)
    )
    await db_session.exec(
        update(Attendee)
        .where(is_selected, col(Attendee.id) == Reminder.attendee_id)
        .values(last_reminded_at=now, reminder_count=col(Attendee.reminder_count) + 1)
    )


async def _record_failed(
    db_session: AsyncSession, reminder_ids: list[int], reason: FailureReason
) -> None:
    """Mark the reminders as failed, and release each guard that no later reminder has taken."""
    is_selected = col(Reminder.id).in_(reminder_ids)
    await db_session.exec(
        update(Reminder)
        .where(is_selected)
        .values(outcome=ReminderOutcome.FAILED, failure_reason=reason)
    )
    await db_session.exec(
        update(Attendee)
        .where(
            is_selected,
            col(Attendee.id) == Reminder.attendee_id,
            col(Attendee.last_reminded_at) == Reminder.created_at,
        )
        .values(last_reminded_at=Reminder.previous_reminded_at)
    )
