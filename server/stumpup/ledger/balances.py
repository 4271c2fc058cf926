"""Who owes what across all the fixtures of a squad."""

from collections import defaultdict
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlmodel import col, func, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from stumpup.fixtures.models import Fixture
from stumpup.ledger.expressions import (
    FORMER_PLAYER_NAME,
    OWED_PENCE,
    PAID_PENCE,
    REFUND_DUE_PENCE,
)
from stumpup.ledger.models import Attendee
from stumpup.ledger.references import build_optional_reference
from stumpup.ledger.schemas import BalanceRowResponse, BalancesResponse, PlayerBalanceResponse
from stumpup.squads.models import Membership, PaymentDetails, Squad
from stumpup.squads.references import GUEST_REFERENCE_SUFFIX


class UnsettledRow(NamedTuple):
    """An attendee row that owes money or has a refund due."""

    guest_name: str | None
    paid_pence: int
    response: BalanceRowResponse


async def get_balances(db_session: AsyncSession, squad: Squad, now: datetime) -> BalancesResponse:
    payment_details = await db_session.get(PaymentDetails, squad.id)
    reference_hint = payment_details.reference_hint if payment_details else None
    paid_pence_by_membership_id = await _sum_paid_pence(db_session, squad.id)
    rows_by_membership_id = await _group_unsettled_rows(db_session, squad.id, now)
    memberships = await db_session.exec(
        select(Membership).where(
            Membership.squad_id == squad.id, Membership.user_id != squad.organiser_id
        )
    )
    players = [
        _build_member_balance(
            membership,
            [row.response for row in rows_by_membership_id[membership.id]],
            paid_pence_by_membership_id.get(membership.id, 0),
            reference_hint,
        )
        for membership in memberships
        if membership.removed_at is None or rows_by_membership_id[membership.id]
    ]
    players += [
        _build_non_member_balance(row, reference_hint) for row in rows_by_membership_id[None]
    ]
    players.sort(key=lambda player: (-player.owed_pence, player.name.casefold(), player.id))
    return BalancesResponse(
        collected_pence=sum(paid_pence_by_membership_id.values()),
        owed_pence=sum(player.owed_pence for player in players),
        refund_due_pence=sum(player.refund_due_pence for player in players),
        players=players,
    )


async def _sum_paid_pence(db_session: AsyncSession, squad_id: UUID) -> dict[UUID | None, int]:
    """Return the paid amounts by `membership_id`, which is None for guests and former players."""
    result = await db_session.exec(
        select(col(Attendee.membership_id), func.sum(PAID_PENCE))
        .join_from(Attendee, Fixture)
        .where(Fixture.squad_id == squad_id)
        .group_by(col(Attendee.membership_id))
    )
    return dict(result.all())


async def _group_unsettled_rows(
    db_session: AsyncSession, squad_id: UUID, now: datetime
) -> defaultdict[UUID | None, list[UnsettledRow]]:
    """Return the unsettled rows by `membership_id`, oldest fixture first."""
    result = await db_session.exec(
        Select[Attendee, Fixture, int, int, int](
            Attendee, Fixture, PAID_PENCE, OWED_PENCE, REFUND_DUE_PENCE
        )
        .join_from(Attendee, Fixture)
        .where(Fixture.squad_id == squad_id, or_(OWED_PENCE > 0, REFUND_DUE_PENCE > 0))
        .order_by(col(Fixture.kickoff_at), col(Fixture.id))
    )
    rows_by_membership_id = defaultdict(list)
    for attendee, fixture, paid_pence, owed_pence, refund_due_pence in result:
        response = BalanceRowResponse(
            **attendee.model_dump(),
            is_removed=attendee.is_removed,
            owed_pence=owed_pence,
            refund_due_pence=refund_due_pence,
            fixture_status=fixture.get_status(now),
            kickoff_at=fixture.kickoff_at,
            fee_pence=fixture.fee_pence,
        )
        row = UnsettledRow(attendee.guest_name, paid_pence, response)
        rows_by_membership_id[attendee.membership_id].append(row)
    return rows_by_membership_id


def _build_member_balance(
    membership: Membership,
    rows: list[BalanceRowResponse],
    paid_pence: int,
    reference_hint: str | None,
) -> PlayerBalanceResponse:
    return PlayerBalanceResponse(
        id=membership.user_id,
        user_id=membership.user_id,
        name=membership.name,
        is_guest=False,
        reference=build_optional_reference(reference_hint, membership.reference_suffix),
        paid_pence=paid_pence,
        owed_pence=sum(row.owed_pence for row in rows),
        refund_due_pence=sum(row.refund_due_pence for row in rows),
        rows=rows,
    )


def _build_non_member_balance(
    row: UnsettledRow, reference_hint: str | None
) -> PlayerBalanceResponse:
    """Return the balance of a guest or former player, who has no identity across fixtures."""
    is_guest = row.guest_name is not None
    reference_suffix = GUEST_REFERENCE_SUFFIX if is_guest else None
    return PlayerBalanceResponse(
        id=row.response.id,
        user_id=None,
        name=row.guest_name or FORMER_PLAYER_NAME,
        is_guest=is_guest,
        reference=build_optional_reference(reference_hint, reference_suffix),
        paid_pence=row.paid_pence,
        owed_pence=row.response.owed_pence,
        refund_due_pence=row.response.refund_due_pence,
        rows=[row.response],
    )
