"""Publishes events with NOTIFY, which PostgreSQL delivers when the transaction commits."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import ARRAY, Text, bindparam
from sqlmodel import func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from stumpup.events.schemas import AccessChangedEvent, Event, InboxChangedEvent, SquadChangedEvent

EVENT_CHANNEL = "stumpup_events"

NOTIFY_STATEMENT = select(
    func.pg_notify(EVENT_CHANNEL, func.unnest(bindparam("payloads", type_=ARRAY(Text))))
)


async def publish_events(db_session: AsyncSession, events: Iterable[Event]) -> None:
    payloads = [event.model_dump_json() for event in events]
    if payloads:
        await db_session.exec(NOTIFY_STATEMENT, params={"payloads": payloads})


async def publish_squad_change(
    db_session: AsyncSession, squad_id: UUID, fixture_id: UUID | None = None
) -> None:
    """Publish a change to one fixture or, without `fixture_id`, to anything in the squad."""
    await publish_events(db_session, [SquadChangedEvent(squad_id=squad_id, fixture_id=fixture_id)])


async def publish_inbox_change(db_session: AsyncSession, user_ids: Iterable[UUID]) -> None:
    await publish_events(db_session, (InboxChangedEvent(user_id=user_id) for user_id in user_ids))


async def publish_access_change(db_session: AsyncSession, user_ids: Iterable[UUID]) -> None:
    """Publish that `user_ids` gained or lost a membership, or lost a session."""
    await publish_events(db_session, (AccessChangedEvent(user_id=user_id) for user_id in user_ids))
