"""Reads squads as one user sees them, in a fixed number of queries."""

from dataclasses import asdict
from datetime import datetime
from uuid import UUID

from sqlmodel import col, exists, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from stumpup.errors import ForbiddenError
from stumpup.fixtures.queries import get_next_fixtures_by_squad
from stumpup.squads.debts import DebtTotals, sum_debts_by_squad
from stumpup.squads.dependencies import match_active_membership
from stumpup.squads.member_queries import ORGANISER_NAME
from stumpup.squads.models import Membership, PaymentDetails, Squad
from stumpup.squads.schemas import SquadResponse

MEMBER_COUNT = (
    select(func.count())
    .where(Membership.squad_id == Squad.id, col(Membership.removed_at).is_(None))
    .correlate(Squad)
    .scalar_subquery()
)
HAS_PAYMENT_DETAILS = exists().where(col(PaymentDetails.squad_id) == Squad.id)


async def list_squads(
    db_session: AsyncSession, user_id: UUID, now: datetime, *, squad_id: UUID | None = None
) -> list[SquadResponse]:
    """Return the squads of `user_id` by name, or only the one with `squad_id` if that is given."""
    statement = (
        select(Squad, ORGANISER_NAME, MEMBER_COUNT, HAS_PAYMENT_DETAILS)
        .join(Membership, match_active_membership(user_id))
        .order_by(func.lower(Squad.name), col(Squad.id))
    )
    if squad_id is not None:
        statement = statement.where(Squad.id == squad_id)
    rows = (await db_session.exec(statement)).all()

    squad_ids = [row[0].id for row in rows]
    debts = await sum_debts_by_squad(db_session, squad_ids, user_id)
    next_fixtures = await get_next_fixtures_by_squad(db_session, squad_ids, user_id, now)
    return [
        SquadResponse(
            **squad.model_dump(),
            **asdict(debts.get(squad.id, DebtTotals())),
            organiser_name=organiser_name,
            role=squad.get_role(user_id),
            member_count=member_count,
            has_payment_details=has_payment_details,
            next_fixture=next_fixtures.get(squad.id),
        )
        for squad, organiser_name, member_count, has_payment_details in rows
    ]


async def get_squad(
    db_session: AsyncSession, squad_id: UUID, user_id: UUID, now: datetime
) -> SquadResponse:
    squads = await list_squads(db_session, user_id, now, squad_id=squad_id)
    if not squads:
        raise ForbiddenError(f"user_id={user_id} is not a member of squad_id={squad_id}")
    return squads[0]
