"""The removed rows that the ledger omits, and that the organiser can restore."""

from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from stumpup.ledger.expressions import IS_LISTED
from stumpup.ledger.models import Attendee
from stumpup.ledger.schemas import RemovedPlayerResponse
from stumpup.squads.models import Membership


async def list_removed_players(
    db_session: AsyncSession, fixture_id: UUID
) -> list[RemovedPlayerResponse]:
    """Return the unlisted rows of `fixture_id` that belong to active members, by name."""
    rows = await db_session.exec(
        select(Attendee.id, Membership.user_id, Membership.name)
        .join_from(Attendee, Membership)
        .where(Attendee.fixture_id == fixture_id, ~IS_LISTED, col(Membership.removed_at).is_(None))
        .order_by(col(Membership.name))
    )
    return [RemovedPlayerResponse.model_validate(row) for row in rows]
