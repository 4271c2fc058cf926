"""Sums what is owed in squads, as one user sees it."""

from collections.abc import Collection
from dataclasses import dataclass
from uuid import UUID

from sqlmodel import case, col, distinct, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from stumpup.fixtures.models import Fixture
from stumpup.ledger.expressions import OWED_PENCE
from stumpup.ledger.models import Attendee, PaymentState
from stumpup.squads.dependencies import match_active_membership
from stumpup.squads.models import Membership, Squad


@dataclass(frozen=True)
class DebtTotals:
    owed_pence: int = 0
    debtor_count: int = 0
    claim_count: int = 0


async def sum_debts_by_squad(
    db_session: AsyncSession, squad_ids: Collection[UUID], user_id: UUID
) -> dict[UUID, DebtTotals]:
    """Sum all other rows where `user_id` is the organiser, and their own rows elsewhere.

    Squads in which nothing is owed are omitted.
    """
    is_own_row = col(Attendee.membership_id).is_not_distinct_from(Membership.id)
    is_counted = case((col(Squad.organiser_id) == user_id, ~is_own_row), else_=is_own_row)
    # A row without a membership, of a guest or a former player, is a debtor of its own.
    debtor_id = func.coalesce(Attendee.membership_id, Attendee.id)
    result = await db_session.exec(
        select(
            Fixture.squad_id,
            func.sum(OWED_PENCE),
            func.count(distinct(debtor_id)),
            func.count().filter(col(Attendee.payment) == PaymentState.CLAIMED),
        )
        .join_from(Fixture, Attendee)
        .join_from(Fixture, Squad)
        .join(Membership, match_active_membership(user_id))
        .where(col(Fixture.squad_id).in_(squad_ids), OWED_PENCE > 0, is_counted)
        .group_by(col(Fixture.squad_id))
    )
    return {
        squad_id: DebtTotals(owed_pence, debtor_count, claim_count)
        for squad_id, owed_pence, debtor_count, claim_count in result
    }
