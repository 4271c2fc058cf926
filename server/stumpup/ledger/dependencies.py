"""Authorises the routes under /attendees/{attendee_id}, all of which are the organiser's."""

from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends
from sqlalchemy import bindparam
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from stumpup.auth.dependencies import CurrentUserDep
from stumpup.dependencies import DbSessionDep
from stumpup.errors import NotFoundError
from stumpup.fixtures.dependencies import FixtureAccess
from stumpup.fixtures.models import Fixture
from stumpup.ledger.models import Attendee
from stumpup.squads.dependencies import require_organiser
from stumpup.squads.member_queries import IS_ORGANISER_MEMBERSHIP
from stumpup.squads.models import Membership, Squad

ACCESS_STATEMENT = (
    select(Attendee, Fixture, Squad, Membership)
    .join_from(Attendee, Fixture)
    .join(Squad)
    .join(Membership, IS_ORGANISER_MEMBERSHIP)
    .where(col(Attendee.id) == bindparam("attendee_id"))
)
LOCKING_ACCESS_STATEMENT = ACCESS_STATEMENT.with_for_update(of=Attendee, key_share=True)


@dataclass(frozen=True)
class AttendeeAccess(FixtureAccess):
    attendee: Attendee


async def _load_attendee_access(
    db_session: AsyncSession, attendee_id: UUID, user_id: UUID, *, lock: bool
) -> AttendeeAccess:
    statement = LOCKING_ACCESS_STATEMENT if lock else ACCESS_STATEMENT
    result = await db_session.exec(statement, params={"attendee_id": attendee_id})
    row = result.first()
    if row is None:
        raise NotFoundError(f"attendee_id={attendee_id} does not exist")
    attendee, fixture, squad, organiser_membership = row
    require_organiser(squad, user_id)
    return AttendeeAccess(squad, organiser_membership, fixture, attendee)


async def authorise_attendee_organiser(
    attendee_id: UUID, user: CurrentUserDep, db_session: DbSessionDep
) -> AttendeeAccess:
    return await _load_attendee_access(db_session, attendee_id, user.id, lock=False)


async def authorise_and_lock_attendee(
    attendee_id: UUID, user: CurrentUserDep, db_session: DbSessionDep
) -> AttendeeAccess:
    return await _load_attendee_access(db_session, attendee_id, user.id, lock=True)


OrganiserAttendeeDep = Annotated[AttendeeAccess, Depends(authorise_attendee_organiser)]
# Not for a route that locks the fixture: the lock order is squad, fixture, attendee.
LockedAttendeeDep = Annotated[AttendeeAccess, Depends(authorise_and_lock_attendee)]
