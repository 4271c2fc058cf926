"""Reads memberships."""

from collections.abc import Sequence
from uuid import UUID

from sqlmodel import and_, col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from stumpup.squads.invites import InviteInvalidError
from stumpup.squads.models import Membership, Squad
from stumpup.squads.schemas import InvitePreviewResponse, MemberResponse

IS_ORGANISER_MEMBERSHIP = and_(
    Membership.squad_id == Squad.id, Membership.user_id == Squad.organiser_id
)
ORGANISER_NAME = (
    select(Membership.name).where(IS_ORGANISER_MEMBERSHIP).correlate(Squad).scalar_subquery()
)


async def find_membership(
    db_session: AsyncSession, squad: Squad, user_id: UUID
) -> Membership | None:
    """Return the membership of `user_id`, whether active or removed."""
    result = await db_session.exec(
        select(Membership).where(Membership.squad_id == squad.id, Membership.user_id == user_id)
    )
    return result.first()


async def list_all_memberships(db_session: AsyncSession, squad: Squad) -> Sequence[Membership]:
    """Return the memberships of `squad`, whether active or removed."""
    result = await db_session.exec(select(Membership).where(Membership.squad_id == squad.id))
    return result.all()


async def list_members(db_session: AsyncSession, squad: Squad) -> list[MemberResponse]:
    """Return the active members: the organiser, then the players by name."""
    memberships = await db_session.exec(
        select(Membership)
        .where(Membership.squad_id == squad.id, col(Membership.removed_at).is_(None))
        .order_by(col(Membership.user_id) != squad.organiser_id, func.lower(Membership.name))
    )
    return [
        MemberResponse(
            user_id=membership.user_id,
            name=membership.name,
            role=squad.get_role(membership.user_id),
            joined_at=membership.joined_at,
        )
        for membership in memberships
    ]


async def get_invite_preview(
    db_session: AsyncSession, squad: Squad, user_id: UUID
) -> InvitePreviewResponse:
    members = await list_members(db_session, squad)
    # A concurrent transaction has deleted `squad`.
    if not members:
        raise InviteInvalidError
    return InvitePreviewResponse(
        squad_id=squad.id,
        squad_name=squad.name,
        sport=squad.sport,
        organiser_name=members[0].name,
        member_count=len(members),
        is_member=any(member.user_id == user_id for member in members),
    )
