"""The row locks that serialise changes to a squad, its members and its fixtures."""

from collections.abc import Collection, Iterable, Sequence
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from stumpup.fixtures.models import Fixture
from stumpup.ledger.models import Attendee
from stumpup.notifications.models import Notification
from stumpup.squads.models import Squad


async def lock_squads(db_session: AsyncSession, squad_ids: Collection[UUID]) -> Sequence[Squad]:
    """Reload the squads with FOR NO KEY UPDATE, in id order to avoid deadlocks."""
    result = await db_session.exec(
        select(Squad)
        .where(col(Squad.id).in_(squad_ids))
        .order_by(col(Squad.id))
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    return result.all()


async def lock_squad(db_session: AsyncSession, squad_id: UUID) -> Squad | None:
    squads = await lock_squads(db_session, [squad_id])
    return squads[0] if squads else None


async def lock_squad_contents(db_session: AsyncSession, squads: Iterable[Squad]) -> None:
    """Lock the fixtures, outbox and attendees of the locked `squads`, before a cascading DELETE.

    A cascade locks a parent before its children, so it would deadlock with a transaction that
    holds a child and inserts a notification, whose foreign key check waits for the parent.
    """
    squad_ids = [squad.id for squad in squads]
    fixture_ids = select(Fixture.id).where(col(Fixture.squad_id).in_(squad_ids))
    statements = (
        fixture_ids,
        select(Notification.id).where(
            col(Notification.squad_id).in_(squad_ids),
            col(Notification.next_attempt_at).is_not(None),
        ),
        select(Attendee.id).where(col(Attendee.fixture_id).in_(fixture_ids)),
    )
    for statement in statements:
        await db_session.exec(statement.order_by("id").with_for_update(key_share=True))
