"""Adds, renames and removes members."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from stumpup.errors import ConflictError, ErrorCode
from stumpup.events.publishing import publish_access_change, publish_squad_change
from stumpup.ledger.roster import (
    add_member_to_upcoming_fixtures,
    remove_member_from_upcoming_fixtures,
)
from stumpup.squads.locking import lock_squad_contents, lock_squads
from stumpup.squads.member_names import generate_member_name, get_display_name
from stumpup.squads.member_queries import find_membership, list_all_memberships
from stumpup.squads.models import Membership, Squad
from stumpup.squads.references import generate_reference_suffix
from stumpup.users.models import User

MAX_MEMBER_COUNT = 200


async def add_member(db_session: AsyncSession, squad: Squad, user: User, now: datetime) -> None:
    """Add or restore the membership of `user` in `squad`, which must be locked."""
    membership = await find_membership(db_session, squad, user.id)
    if membership is not None and membership.is_active:
        return
    memberships = await list_all_memberships(db_session, squad)
    if sum(other.is_active for other in memberships) >= MAX_MEMBER_COUNT:
        raise ConflictError(
            ErrorCode.SQUAD_FULL, f"squad_id={squad.id} has reached {MAX_MEMBER_COUNT} members"
        )

    if membership is None:
        used_suffixes = {other.reference_suffix for other in memberships}
        membership = Membership(
            squad_id=squad.id,
            user_id=user.id,
            name=generate_member_name(user, memberships),
            reference_suffix=generate_reference_suffix(get_display_name(user), used_suffixes),
            joined_at=now,
        )
        db_session.add(membership)
    else:
        membership.removed_at = None
        membership.joined_at = now
    await db_session.flush()
    await add_member_to_upcoming_fixtures(db_session, membership, now)
    await publish_access_change(db_session, [user.id])
    await publish_squad_change(db_session, squad.id)


async def remove_member(
    db_session: AsyncSession, squad: Squad, user_id: UUID, now: datetime, *, actor_user_id: UUID
) -> None:
    """End any active membership of `user_id` in `squad`, which must be locked."""
    if user_id == squad.organiser_id:
        raise ConflictError(
            ErrorCode.ORGANISER_CANNOT_LEAVE,
            f"user_id={user_id} is the organiser of squad_id={squad.id}",
        )
    membership = await find_membership(db_session, squad, user_id)
    if membership is None or not membership.is_active:
        return
    membership.removed_at = now
    await remove_member_from_upcoming_fixtures(
        db_session, squad, membership, now, actor_user_id=actor_user_id
    )
    await publish_access_change(db_session, [user_id])
    await publish_squad_change(db_session, squad.id)


async def _lock_user_squads(db_session: AsyncSession, user: User) -> Sequence[Squad]:
    """Lock every squad that shows the name of `user`, including those that they have left."""
    result = await db_session.exec(select(Membership.squad_id).where(Membership.user_id == user.id))
    return await lock_squads(db_session, result.all())


async def rename_user_memberships(db_session: AsyncSession, user: User) -> None:
    """Copy the display name of `user` to their memberships. Reference suffixes stay fixed."""
    for squad in await _lock_user_squads(db_session, user):
        memberships = await list_all_memberships(db_session, squad)
        own_membership = next(other for other in memberships if other.user_id == user.id)
        own_membership.name = generate_member_name(user, memberships)
        await publish_squad_change(db_session, squad.id)


async def leave_all_squads(db_session: AsyncSession, user: User, now: datetime) -> None:
    """Remove `user`, whose account is about to be deleted, from their squads."""
    squads = await _lock_user_squads(db_session, user)
    await lock_squad_contents(db_session, squads)
    for squad in squads:
        await remove_member(db_session, squad, user.id, now, actor_user_id=user.id)
        # Squads that `user` left earlier change too, because their ledgers lose the name.
        await publish_squad_change(db_session, squad.id)
