"""Loads the seed data into an empty database."""

from datetime import datetime
from uuid import UUID

from sqlmodel import col, func, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from dev.seed.joined_squads import AIRE_VALLEY_NETBALL, HEADINGLEY_HOCKEY
from dev.seed.organised_squads import SUNDAY_HOOPS, THURSDAY_FIVES
from dev.seed.replay import apply_event
from dev.seed.rows import FixtureRows, insert_fixture, insert_squad
from dev.seed.timeline import Creation, build_timeline
from stumpup.database import SessionFactory
from stumpup.notifications.models import Notification
from stumpup.users.models import User

SQUAD_SEEDS = [THURSDAY_FIVES, SUNDAY_HOOPS, AIRE_VALLEY_NETBALL, HEADINGLEY_HOCKEY]
UNREAD_COUNT_PER_USER = 2


async def seed_database_if_empty(session_factory: SessionFactory, now: datetime) -> None:
    async with session_factory.begin() as db_session:
        user_ids = await db_session.exec(select(User.id).limit(1))
        if user_ids.first() is None:
            await _replay_timeline(db_session, now)
            await _mark_notifications_delivered(db_session)


async def _replay_timeline(db_session: AsyncSession, now: datetime) -> None:
    timeline = build_timeline(SQUAD_SEEDS, now)
    squads_by_name = {
        seed.name: await insert_squad(db_session, seed, timeline[0].occurred_at)
        for seed in SQUAD_SEEDS
    }
    rows_by_fixture_id: dict[UUID, FixtureRows] = {}
    for occurred_at, plan, event in timeline:
        if isinstance(event, Creation):
            squad = squads_by_name[plan.squad_seed.name]
            rows = await insert_fixture(db_session, squad, plan, occurred_at)
            rows_by_fixture_id[plan.fixture_id] = rows
        else:
            await apply_event(db_session, rows_by_fixture_id[plan.fixture_id], event, occurred_at)


async def _mark_notifications_delivered(db_session: AsyncSession) -> None:
    """Empty the outbox, and mark all but each user's latest notifications as read."""
    rank = func.row_number().over(
        partition_by=col(Notification.user_id), order_by=col(Notification.id).desc()
    )
    ranks = select(Notification.id, rank.label("rank")).subquery()
    await db_session.exec(
        update(Notification)
        .where(col(Notification.id) == ranks.c.id)
        .values(next_attempt_at=None, is_read=ranks.c.rank > UNREAD_COUNT_PER_USER)
    )
