"""Reads a fixture's reminder log."""

from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from stumpup.fixtures.models import Fixture
from stumpup.ledger.expressions import ATTENDEE_NAME
from stumpup.ledger.models import Attendee
from stumpup.reminders.eligibility import ATTENDEE_JOIN, build_reminder_kind_expression
from stumpup.reminders.guard import match_outside_guard
from stumpup.reminders.models import Reminder
from stumpup.reminders.schedule import list_due_times
from stumpup.reminders.schemas import (
    DueTimeResponse,
    ReminderLogResponse,
    ReminderResponse,
)
from stumpup.squads.models import Membership, Squad


async def get_reminder_log(
    db_session: AsyncSession, squad: Squad, fixture: Fixture
) -> ReminderLogResponse:
    recipient_count, suppressed_count = await _count_next_recipients(db_session, fixture)
    due_times = list_due_times(fixture.kickoff_at, squad.reminder_lead_hours)
    return ReminderLogResponse(
        next_reminder_at=fixture.next_reminder_at,
        next_recipient_count=recipient_count,
        next_suppressed_count=suppressed_count,
        schedule=[DueTimeResponse(**due_time._asdict()) for due_time in due_times],
        reminders=await _list_reminders(db_session, fixture),
    )


async def _count_next_recipients(db_session: AsyncSession, fixture: Fixture) -> tuple[int, int]:
    """Count the eligible rows that will be outside and inside the guard at the next due time."""
    due_at = fixture.next_reminder_at
    if due_at is None:
        return 0, 0
    is_outside_guard = match_outside_guard(due_at)
    result = await db_session.exec(
        select(func.count().filter(is_outside_guard), func.count().filter(~is_outside_guard))
        .select_from(ATTENDEE_JOIN)
        .where(Fixture.id == fixture.id, build_reminder_kind_expression(due_at).is_not(None))
    )
    return result.one()


async def _list_reminders(db_session: AsyncSession, fixture: Fixture) -> list[ReminderResponse]:
    result = await db_session.exec(
        select(Reminder, col(Membership.user_id), ATTENDEE_NAME)
        .join_from(Reminder, Attendee)
        .outerjoin(Membership)
        .where(Attendee.fixture_id == fixture.id)
        .order_by(col(Reminder.id).desc())
    )
    return [
        ReminderResponse(
            **reminder.model_dump(), trigger=reminder.trigger, user_id=user_id, name=name
        )
        for reminder, user_id, name in result
    ]
