"""Guest rows that the organiser adds."""

from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from stumpup.errors import ForbiddenError
from stumpup.events.publishing import publish_squad_change
from stumpup.fixtures.models import Fixture
from stumpup.ledger.capacity import is_fixture_full, lock_fixture
from stumpup.ledger.expressions import IS_GUEST
from stumpup.ledger.models import Attendee, Availability
from stumpup.ledger.preconditions import require_not_cancelled
from stumpup.ledger.queries import get_attendee_response
from stumpup.ledger.schemas import AttendeeResponse, GuestCreateRequest

MAX_RECENT_GUEST_COUNT = 8
GENERATED_GUEST_NAME_PATTERN = "^Guest [0-9]+$"


async def add_guest(
    db_session: AsyncSession, fixture: Fixture, request: GuestCreateRequest
) -> AttendeeResponse:
    """Add a guest as "in", or as pending if `fixture` is full. A replay returns the same row."""
    await lock_fixture(db_session, fixture)
    if await db_session.get(Attendee, request.id) is None:
        require_not_cancelled(fixture)
        await _insert_guest(db_session, fixture, request)
        await publish_squad_change(db_session, fixture.squad_id, fixture.id)
    attendee = await db_session.get_one(Attendee, request.id)
    if attendee.fixture_id != fixture.id or not attendee.is_guest:
        raise ForbiddenError(f"id={request.id} is not a guest of fixture_id={fixture.id}")
    return await get_attendee_response(db_session, attendee.id)


async def _insert_guest(
    db_session: AsyncSession, fixture: Fixture, request: GuestCreateRequest
) -> None:
    is_full = await is_fixture_full(db_session, fixture)
    guest = Attendee(
        id=request.id,
        fixture_id=fixture.id,
        guest_name=request.name,
        availability=Availability.PENDING if is_full else Availability.IN,
    )
    # The fixture lock does not exclude a concurrent insert of `request.id` on another fixture.
    await db_session.exec(insert(Attendee).values(guest.model_dump()).on_conflict_do_nothing())


async def list_recent_guest_names(db_session: AsyncSession, squad_id: UUID) -> list[str]:
    """Return guest names by latest kick-off. Names that differ only in case count as one."""
    guest_name = col(Attendee.guest_name)
    latest_rows = (
        select(guest_name, Fixture.kickoff_at)
        .join_from(Attendee, Fixture)
        .where(
            Fixture.squad_id == squad_id,
            IS_GUEST,
            col(Attendee.removed_at).is_(None),
            ~guest_name.regexp_match(GENERATED_GUEST_NAME_PATTERN),
        )
        .distinct(func.lower(guest_name))
        .order_by(func.lower(guest_name), col(Fixture.kickoff_at).desc(), guest_name)
        .subquery()
    )
    names = await db_session.exec(
        select(latest_rows.c.guest_name)
        .order_by(latest_rows.c.kickoff_at.desc(), func.lower(latest_rows.c.guest_name))
        .limit(MAX_RECENT_GUEST_COUNT)
    )
    return list(names)
