"""Authorises the routes under /squads/{squad_id}."""

from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends
from sqlalchemy import ColumnElement
from sqlmodel import and_, col, select

from stumpup.auth.dependencies import CurrentUserDep
from stumpup.dependencies import DbSessionDep
from stumpup.errors import ForbiddenError, NotFoundError
from stumpup.squads.locking import lock_squad
from stumpup.squads.member_queries import find_membership
from stumpup.squads.models import Membership, Role, Squad


@dataclass(frozen=True)
class SquadAccess:
    """A squad, and the caller's active membership of it."""

    squad: Squad
    membership: Membership

    @property
    def role(self) -> Role:
        return self.squad.get_role(self.membership.user_id)


def match_active_membership(user_id: UUID | ColumnElement[UUID]) -> ColumnElement[bool]:
    """Return the condition that joins `Squad` to the active membership of `user_id`."""
    return and_(
        Membership.squad_id == Squad.id,
        Membership.user_id == user_id,
        col(Membership.removed_at).is_(None),
    )


def require_membership(squad: Squad, membership: Membership | None) -> Membership:
    if membership is None:
        raise ForbiddenError(f"caller is not a member of squad_id={squad.id}")
    return membership


def require_organiser(squad: Squad, user_id: UUID) -> None:
    if squad.organiser_id != user_id:
        raise ForbiddenError(f"user_id={user_id} is not the organiser of squad_id={squad.id}")


async def authorise_squad_member(
    squad_id: UUID, user: CurrentUserDep, db_session: DbSessionDep
) -> SquadAccess:
    result = await db_session.exec(
        select(Squad, Membership)
        .outerjoin(Membership, match_active_membership(user.id))
        .where(Squad.id == squad_id)
    )
    row = result.first()
    if row is None:
        raise NotFoundError(f"squad_id={squad_id} does not exist")
    squad, membership = row
    return SquadAccess(squad, require_membership(squad, membership))


MemberSquadDep = Annotated[SquadAccess, Depends(authorise_squad_member)]


async def authorise_squad_organiser(access: MemberSquadDep) -> SquadAccess:
    require_organiser(access.squad, access.membership.user_id)
    return access


OrganiserSquadDep = Annotated[SquadAccess, Depends(authorise_squad_organiser)]


async def lock_requested_squad(squad_id: UUID, db_session: DbSessionDep) -> Squad:
    squad = await lock_squad(db_session, squad_id)
    if squad is None:
        raise NotFoundError(f"squad_id={squad_id} does not exist")
    return squad


# Writes lock the squad before checking its organiser, whom a concurrent handover may change.
LockedSquadDep = Annotated[Squad, Depends(lock_requested_squad)]


async def authorise_squad_write(user: CurrentUserDep, squad: LockedSquadDep) -> Squad:
    require_organiser(squad, user.id)
    return squad


WritableSquadDep = Annotated[Squad, Depends(authorise_squad_write)]


async def authorise_squad_deletion(
    squad_id: UUID, user: CurrentUserDep, db_session: DbSessionDep
) -> Squad | None:
    """Return None for a squad that no longer exists, so that a repeated DELETE succeeds."""
    squad = await lock_squad(db_session, squad_id)
    if squad is not None:
        require_organiser(squad, user.id)
    return squad


DeletableSquadDep = Annotated[Squad | None, Depends(authorise_squad_deletion)]


async def authorise_member_removal(
    user_id: UUID, user: CurrentUserDep, squad: LockedSquadDep, db_session: DbSessionDep
) -> Squad:
    """Allow the organiser, or the member `user_id`, also when they have already left."""
    if user_id == user.id:
        require_membership(squad, await find_membership(db_session, squad, user_id))
    else:
        require_organiser(squad, user.id)
    return squad


MemberRemovalSquadDep = Annotated[Squad, Depends(authorise_member_removal)]
