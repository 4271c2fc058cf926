"""Inserts users, squads and fixtures in their initial state."""

from dataclasses import asdict, dataclass
from datetime import datetime
from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from dev.seed.definitions import FixtureSeed, GuestName, SquadSeed, UserSeed
from dev.seed.timeline import FixturePlan
from stumpup.auth.sign_in import get_or_create_user
from stumpup.fixtures.models import Fixture
from stumpup.fixtures.schemas import FixtureCreateRequest
from stumpup.fixtures.service import create_fixture
from stumpup.ledger.models import Attendee, Availability
from stumpup.squads.members import add_member
from stumpup.squads.models import Membership, PaymentDetails, Squad
from stumpup.users.models import User


@dataclass(frozen=True)
class FixtureRows:
    squad: Squad
    fixture: Fixture
    attendees: dict[UserSeed | GuestName, Attendee]
    organiser_membership_id: UUID | None


async def _upsert_user(db_session: AsyncSession, seed: UserSeed, now: datetime) -> User:
    user = await get_or_create_user(db_session, seed.email, now)
    user.display_name = seed.name
    return user


async def insert_squad(db_session: AsyncSession, seed: SquadSeed, now: datetime) -> Squad:
    users = {member: await _upsert_user(db_session, member, now) for member in seed.members}
    squad = Squad(
        name=seed.name,
        sport=seed.sport,
        default_fee_pence=seed.fee_pence,
        organiser_id=users[seed.organiser].id,
        invite_code=seed.invite_code,
        created_at=now,
    )
    db_session.add(squad)
    await db_session.flush()
    payment_details = seed.payment_details.model_dump(by_alias=False)
    db_session.add(PaymentDetails(squad_id=squad.id, **payment_details))
    for user in users.values():
        await add_member(db_session, squad, user, now)
    return squad


def _get_initial_availability(seed: FixtureSeed, member: UserSeed) -> Availability:
    if member in seed.out:
        return Availability.OUT
    return Availability.PENDING if member in seed.pending else Availability.IN


def _build_create_request(plan: FixturePlan) -> FixtureCreateRequest:
    return FixtureCreateRequest(
        id=plan.fixture_id,
        kickoff_at=plan.kickoff_at,
        duration_min=plan.squad_seed.duration_min,
        fee_pence=plan.squad_seed.fee_pence,
        capacity=plan.squad_seed.capacity,
        notes=plan.fixture_seed.notes,
        **asdict(plan.fixture_seed.venue or plan.squad_seed.venue),
    )


async def insert_fixture(
    db_session: AsyncSession, squad: Squad, plan: FixturePlan, now: datetime
) -> FixtureRows:
    fixture = await create_fixture(db_session, squad, _build_create_request(plan), now)
    result = await db_session.exec(
        select(Membership.name, Attendee).join(Attendee).where(Attendee.fixture_id == fixture.id)
    )
    attendees_by_name = dict(result.all())

    attendees: dict[UserSeed | GuestName, Attendee] = {}
    for member in plan.squad_seed.members:
        attendees[member] = attendees_by_name[member.name]
        attendees[member].availability = _get_initial_availability(plan.fixture_seed, member)
    for guest_name in plan.fixture_seed.guests:
        attendees[guest_name] = Attendee(
            fixture_id=fixture.id, guest_name=guest_name, availability=Availability.IN
        )
    db_session.add_all(attendees.values())
    await db_session.flush()
    organiser_membership_id = attendees[plan.squad_seed.organiser].membership_id
    return FixtureRows(squad, fixture, attendees, organiser_membership_id)
