"""Due times: each lead time before kick-off, then daily for three days."""

from collections.abc import Iterable, Mapping
from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from stumpup.bulk_statements import update_rows
from stumpup.fixtures.models import Fixture
from stumpup.squads.models import Squad

OFFSET_HOURS_AFTER_KICKOFF = (24, 48, 72)
SCHEDULE_EXPIRY_AFTER_KICKOFF = timedelta(hours=73)


class DueTime(NamedTuple):
    offset_hours: int
    due_at: datetime


def list_due_times(kickoff_at: datetime, lead_hours: Iterable[int]) -> list[DueTime]:
    offsets = [*sorted(-hours for hours in lead_hours), *OFFSET_HOURS_AFTER_KICKOFF]
    return [DueTime(hours, kickoff_at + timedelta(hours=hours)) for hours in offsets]


def calculate_next_reminder_at(
    kickoff_at: datetime, lead_hours: Iterable[int], now: datetime
) -> datetime | None:
    """Return the first due time after `now`, or None if the schedule has ended."""
    due_times = list_due_times(kickoff_at, lead_hours)
    return next((due_at for _, due_at in due_times if due_at > now), None)


def find_due_offset_hours(
    kickoff_at: datetime, lead_hours: Iterable[int], now: datetime
) -> int | None:
    """Return the offset of the latest due time up to `now`, or None if that one has expired."""
    offsets = [hours for hours, due_at in list_due_times(kickoff_at, lead_hours) if due_at <= now]
    if not offsets:
        return None
    offset_hours = offsets[-1]
    expires_at = kickoff_at if offset_hours < 0 else kickoff_at + SCHEDULE_EXPIRY_AFTER_KICKOFF
    return offset_hours if now < expires_at else None


async def save_next_reminder_times(
    db_session: AsyncSession, times_by_fixture_id: Mapping[UUID, datetime | None]
) -> None:
    rows = [
        {"id": fixture_id, "next_reminder_at": next_reminder_at}
        for fixture_id, next_reminder_at in times_by_fixture_id.items()
    ]
    if rows:
        await update_rows(db_session, Fixture, rows)


async def reschedule_squad_reminders(db_session: AsyncSession, squad: Squad, now: datetime) -> None:
    """Recompute each fixture's next due time after a change to `squad.reminder_lead_hours`."""
    result = await db_session.exec(
        select(Fixture.id, Fixture.kickoff_at)
        .where(
            Fixture.squad_id == squad.id,
            Fixture.kickoff_at > now,
            col(Fixture.cancelled_at).is_(None),
        )
        .order_by(col(Fixture.id))
        .with_for_update(key_share=True)
    )
    times_by_fixture_id = {
        fixture_id: calculate_next_reminder_at(kickoff_at, squad.reminder_lead_hours, now)
        for fixture_id, kickoff_at in result
    }
    await save_next_reminder_times(db_session, times_by_fixture_id)
