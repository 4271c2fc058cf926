"""The row lock that serialises changes to a squad, its members and its fixtures."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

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
