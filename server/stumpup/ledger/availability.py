"""Availability changes and row removal. The fixture lock serialises them for the capacity check."""

from datetime import datetime
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from stumpup.errors import ConflictError, ErrorCode
from stumpup.events.publishing import publish_squad_change
from stumpup.fixtures.dependencies import FixtureAccess
from stumpup.fixtures.models import Fixture
from stumpup.ledger.capacity import is_fixture_full, lock_fixture
from stumpup.ledger.dependencies import AttendeeAccess
from stumpup.ledger.locking import lock_attendee, lock_own_attendee
from stumpup.ledger.models import Attendee, Availability
from stumpup.ledger.preconditions import (
    require_before_kickoff,
    require_not_cancelled,
    require_not_removed,
)
from stumpup.ledger.queries import get_attendee_response
from stumpup.ledger.schemas import AttendeeResponse
from stumpup.notifications.announcements import notify_place_available
from stumpup.squads.models import Role, Squad


async def set_own_availability(
    db_session: AsyncSession, access: FixtureAccess, availability: Availability, now: datetime
) -> AttendeeResponse:
    await lock_fixture(db_session, access.fixture)
    attendee = await lock_own_attendee(db_session, access)
    if access.role is Role.PLAYER:
        # Checked first, so that the replay of an accepted request is never refused.
        if attendee.availability is availability:
            return await get_attendee_response(db_session, attendee.id)
        require_not_cancelled(access.fixture)
        require_not_removed(attendee)
        require_before_kickoff(access.fixture, now)
    return await _save_availability(db_session, access, attendee, availability, now)


async def set_attendee_availability(
    db_session: AsyncSession, access: AttendeeAccess, availability: Availability, now: datetime
) -> AttendeeResponse:
    await lock_fixture(db_session, access.fixture)
    await lock_attendee(db_session, access.attendee)
    return await _save_availability(db_session, access, access.attendee, availability, now)


async def remove_attendee(db_session: AsyncSession, access: AttendeeAccess, now: datetime) -> None:
    await lock_fixture(db_session, access.fixture)
    await lock_attendee(db_session, access.attendee)
    await mark_attendee_removed(
        db_session,
        access.squad,
        access.fixture,
        access.attendee,
        now,
        actor_user_id=access.membership.user_id,
    )
    await publish_squad_change(db_session, access.squad.id, access.fixture.id)


async def mark_attendee_removed(
    db_session: AsyncSession,
    squad: Squad,
    fixture: Fixture,
    attendee: Attendee,
    now: datetime,
    *,
    actor_user_id: UUID,
) -> None:
    """Set `attendee` to removed and "out". `fixture` and `attendee` must be locked."""
    if attendee.is_removed:
        return
    await _announce_departure(db_session, squad, fixture, attendee, now, actor_user_id)
    attendee.availability = Availability.OUT
    attendee.removed_at = now


async def _save_availability(
    db_session: AsyncSession,
    access: FixtureAccess,
    attendee: Attendee,
    availability: Availability,
    now: datetime,
) -> AttendeeResponse:
    """Set the availability of `attendee`, restoring the row if it was removed."""
    squad, fixture = access.squad, access.fixture
    if availability is not Availability.IN:
        actor_user_id = access.membership.user_id
        await _announce_departure(db_session, squad, fixture, attendee, now, actor_user_id)
    elif attendee.availability is not Availability.IN:
        await _require_spare_capacity(db_session, fixture)
    attendee.availability = availability
    attendee.removed_at = None
    await publish_squad_change(db_session, squad.id, fixture.id)
    return await get_attendee_response(db_session, attendee.id)


async def _require_spare_capacity(db_session: AsyncSession, fixture: Fixture) -> None:
    if await is_fixture_full(db_session, fixture):
        raise ConflictError(
            ErrorCode.FIXTURE_FULL,
            f"fixture_id={fixture.id} has reached capacity={fixture.capacity}",
        )


async def _announce_departure(
    db_session: AsyncSession,
    squad: Squad,
    fixture: Fixture,
    attendee: Attendee,
    now: datetime,
    actor_user_id: UUID,
) -> None:
    """Send `place_available` if `attendee` is leaving a full, upcoming fixture.

    Call it before changing `attendee`, so that a row set to pending is not a recipient.
    """
    is_upcoming = fixture.cancelled_at is None and now < fixture.kickoff_at
    if (
        is_upcoming
        and attendee.availability is Availability.IN
        and await is_fixture_full(db_session, fixture)
    ):
        await notify_place_available(db_session, squad, fixture, now, actor_user_id=actor_user_id)
