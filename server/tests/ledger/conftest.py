import pytest

from stumpup.ledger.models import Availability, PaymentState
from stumpup.notifications.models import Notification
from stumpup.squads.models import Membership


@pytest.fixture
async def claimed_attendee(factory, unpaid_attendee):
    return await factory.update_row(
        unpaid_attendee, payment=PaymentState.CLAIMED, payment_amount_pence=500
    )


@pytest.fixture
async def paid_attendee(factory, unpaid_attendee):
    return await factory.update_row(
        unpaid_attendee, payment=PaymentState.PAID, payment_amount_pence=500, paid_at=factory.now
    )


@pytest.fixture
async def removed_attendee(factory, pending_attendee):
    return await factory.update_row(
        pending_attendee, availability=Availability.OUT, removed_at=factory.now
    )


@pytest.fixture
async def organiser_attendee(factory, fixture, organiser):
    return await factory.get_attendee(fixture, organiser)


@pytest.fixture
async def player_membership(factory, squad, player):
    [membership] = await factory.list_rows(Membership, squad_id=squad.id, user_id=player.id)
    return membership


@pytest.fixture
async def full_fixture(factory, fixture):
    """`fixture` at its capacity of 2, which two guests fill."""
    for name in ("Jay", "Kit"):
        await factory.create_guest(fixture, name, availability=Availability.IN)
    return await factory.update_row(fixture, capacity=2)


@pytest.fixture
def get_ledger(organiser_client, fixture):
    async def get_fixture_ledger():
        response = await organiser_client.get(f"/fixtures/{fixture.id}/ledger")
        return response.raise_for_status().json()

    return get_fixture_ledger


@pytest.fixture
def find_ledger_row(get_ledger):
    async def find_row(attendee):
        rows = (await get_ledger())["attendees"]
        return next((row for row in rows if row["id"] == str(attendee.id)), None)

    return find_row


@pytest.fixture
def list_notifications(factory):
    async def list_kinds_and_user_ids():
        return [(row.kind, row.user_id) for row in await factory.list_rows(Notification)]

    return list_kinds_and_user_ids


@pytest.fixture
def delete_row(session_factory):
    async def delete(row):
        async with session_factory.begin() as db_session:
            await db_session.delete(row)

    return delete
