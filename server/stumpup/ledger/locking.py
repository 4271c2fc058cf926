"""Row locks on attendees. A transaction that also locks the fixture must lock that first."""

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from stumpup.database import reload_row
from stumpup.errors import ForbiddenError
from stumpup.fixtures.dependencies import FixtureAccess
from stumpup.ledger.models import Attendee


async def lock_attendee(db_session: AsyncSession, attendee: Attendee) -> None:
    """Reload `attendee` with FOR NO KEY UPDATE."""
    await reload_row(db_session, attendee, lock=True)


async def lock_own_attendee(db_session: AsyncSession, access: FixtureAccess) -> Attendee:
    """Lock and return the caller's row. A member who joined after kick-off has none."""
    result = await db_session.exec(
        select(Attendee)
        .where(
            Attendee.fixture_id == access.fixture.id, Attendee.membership_id == access.membership.id
        )
        .with_for_update(key_share=True)
    )
    attendee = result.first()
    if attendee is None:
        raise ForbiddenError(f"caller has no attendee row on fixture_id={access.fixture.id}")
    return attendee
