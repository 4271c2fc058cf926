"""Keeps the attendee rows of fixtures consistent with the squad's memberships.

The caller holds the squad lock, and publishes the squad change.
"""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlalchemy.dialects.postgresql import Insert, insert
from sqlmodel import col, func, literal, select
from sqlmodel.ext.asyncio.session import AsyncSession

from stumpup.fixtures.expressions import match_upcoming_fixture
from stumpup.fixtures.models import Fixture
from stumpup.ledger.availability import mark_attendee_removed
from stumpup.ledger.models import Attendee, Availability, PaymentState
from stumpup.squads.models import Membership, Squad


def _build_attendee_insert(*conditions: ColumnElement[bool]) -> Insert:
    """Return an INSERT of a pending row per (fixture, active membership) matching `conditions`."""
    return insert(Attendee).from_select(
        ["id", "fixture_id", "membership_id", "availability", "payment"],
        select(func.gen_random_uuid(), Fixture.id, Membership.id)
        .add_columns(literal(Availability.PENDING.value), literal(PaymentState.UNPAID.value))
        .join_from(Fixture, Membership, col(Membership.squad_id) == Fixture.squad_id)
        .where(col(Membership.removed_at).is_(None), *conditions),
    )


async def add_members_to_fixture(db_session: AsyncSession, fixture: Fixture) -> None:
    """Add a pending row to `fixture` for each active member who has none."""
    await db_session.exec(
        _build_attendee_insert(col(Fixture.id) == fixture.id).on_conflict_do_nothing()
    )


async def add_member_to_upcoming_fixtures(
    db_session: AsyncSession, membership: Membership, now: datetime
) -> None:
    """Add pending rows for a new or reactivated `membership`, restoring its removed rows."""
    await db_session.exec(
        _build_attendee_insert(
            col(Membership.id) == membership.id, match_upcoming_fixture(now)
        ).on_conflict_do_update(
            index_elements=["fixture_id", "membership_id"],
            set_={"availability": Availability.PENDING, "removed_at": None},
            where=col(Attendee.removed_at).is_not(None),
        )
    )


async def remove_member_from_upcoming_fixtures(
    db_session: AsyncSession,
    squad: Squad,
    membership: Membership,
    now: datetime,
    *,
    actor_user_id: UUID,
) -> None:
    """Remove the upcoming rows of `membership`, without notifying `actor_user_id`."""
    fixtures = await db_session.exec(
        select(Fixture)
        .where(Fixture.squad_id == squad.id, match_upcoming_fixture(now))
        .order_by(col(Fixture.id))
        .with_for_update(key_share=True)
    )
    fixtures_by_id = {fixture.id: fixture for fixture in fixtures}
    attendees = await db_session.exec(
        select(Attendee)
        .where(
            Attendee.membership_id == membership.id, col(Attendee.fixture_id).in_(fixtures_by_id)
        )
        .order_by(col(Attendee.id))
        .with_for_update(key_share=True)
    )
    for attendee in attendees:
        await mark_attendee_removed(
            db_session,
            squad,
            fixtures_by_id[attendee.fixture_id],
            attendee,
            now,
            actor_user_id=actor_user_id,
        )
