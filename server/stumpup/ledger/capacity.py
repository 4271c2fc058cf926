"""Fixture capacity, checked under a lock on the fixture."""

from sqlmodel import func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from stumpup.database import reload_row
from stumpup.fixtures.models import Fixture
from stumpup.ledger.models import Attendee, Availability


async def lock_fixture(db_session: AsyncSession, fixture: Fixture) -> None:
    """Reload `fixture` with FOR NO KEY UPDATE."""
    await reload_row(db_session, fixture, lock=True)


async def count_attendees_in(db_session: AsyncSession, fixture: Fixture) -> int:
    result = await db_session.exec(
        select(func.count()).where(
            Attendee.fixture_id == fixture.id, Attendee.availability == Availability.IN
        )
    )
    return result.one()


async def is_fixture_full(db_session: AsyncSession, fixture: Fixture) -> bool:
    """Return whether `fixture` is at capacity. Call `lock_fixture` first to act on the result."""
    if fixture.capacity is None:
        return False
    return await count_attendees_in(db_session, fixture) >= fixture.capacity
