"""Reserves the scheduled reminders that are due. Any number of processes can run it at once."""

import asyncio
from datetime import datetime

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from stumpup.context import AppContext
from stumpup.fixtures.models import Fixture
from stumpup.reminders.guard import reserve_reminders
from stumpup.reminders.schedule import (
    calculate_next_reminder_at,
    find_due_offset_hours,
    save_next_reminder_times,
)
from stumpup.squads.models import Squad

FIXTURE_BATCH_SIZE = 50
# While PostgreSQL writes one worker's batch, Python prepares another's.
WORKER_COUNT = 3


async def reserve_due_reminders(context: AppContext, batch_size: int = FIXTURE_BATCH_SIZE) -> None:
    """Process every due fixture, `batch_size` fixtures per transaction."""
    async with asyncio.TaskGroup() as workers:
        for _ in range(WORKER_COUNT):
            workers.create_task(_reserve_batches(context, batch_size))


async def _reserve_batches(context: AppContext, batch_size: int) -> None:
    while True:
        async with context.session_factory.begin() as db_session:
            fixture_count = await _reserve_batch(db_session, batch_size, context.clock.get_time())
        if fixture_count < batch_size:
            return


async def _reserve_batch(db_session: AsyncSession, batch_size: int, now: datetime) -> int:
    """Claim up to `batch_size` due fixtures, advance their schedules, and return their count."""
    result = await db_session.exec(
        select(Fixture.id, Fixture.kickoff_at, Squad.reminder_lead_hours)
        .join(Squad)
        .where(col(Fixture.next_reminder_at) <= now)
        .order_by(col(Fixture.next_reminder_at))
        .limit(batch_size)
        .with_for_update(of=Fixture, key_share=True, skip_locked=True)
    )
    next_times_by_fixture_id = {}
    offset_hours_by_fixture_id = {}
    for fixture_id, kickoff_at, lead_hours in result:
        next_times_by_fixture_id[fixture_id] = calculate_next_reminder_at(
            kickoff_at, lead_hours, now
        )
        offset_hours = find_due_offset_hours(kickoff_at, lead_hours, now)
        if offset_hours is not None:
            offset_hours_by_fixture_id[fixture_id] = offset_hours

    if offset_hours_by_fixture_id:
        is_due = col(Fixture.id).in_(offset_hours_by_fixture_id)
        await reserve_reminders(db_session, is_due, now, offset_hours_by_fixture_id)
    await save_next_reminder_times(db_session, next_times_by_fixture_id)
    return len(next_times_by_fixture_id)
