import pytest

from stumpup.ledger import roster
from stumpup.ledger.models import Attendee

# Setting either field to the current time makes a fixture no longer upcoming.
TIME_FIELDS = ["kickoff_at", "cancelled_at"]


@pytest.fixture
def run_transaction(session_factory):
    async def run_and_commit(function, *args, **kwargs):
        async with session_factory.begin() as db_session:
            await function(db_session, *args, **kwargs)

    return run_and_commit


@pytest.fixture
def remove_player(run_transaction, factory, squad, organiser, player_membership):
    async def remove_player_rows():
        await run_transaction(
            roster.remove_member_from_upcoming_fixtures,
            squad,
            player_membership,
            factory.now,
            actor_user_id=organiser.id,
        )

    return remove_player_rows


@pytest.fixture
async def new_membership(factory, squad, fixture):
    return await factory.create_membership(squad, await factory.create_user())


async def test_new_fixture_gets_pending_row_per_active_member(
    run_transaction,
    delete_row,
    factory,
    fixture,
    organiser_attendee,
    pending_attendee,
    player_membership,
):
    await delete_row(organiser_attendee)
    await delete_row(pending_attendee)
    await factory.update_row(player_membership, removed_at=factory.now)
    await factory.create_squad(await factory.create_user())

    await run_transaction(roster.add_members_to_fixture, fixture)

    [attendee] = await factory.list_rows(Attendee)
    assert attendee.membership_id == organiser_attendee.membership_id
    assert (attendee.availability, attendee.payment) == ("pending", "unpaid")


async def test_postponed_fixture_gets_only_missing_rows(
    run_transaction, factory, fixture, new_membership
):
    await run_transaction(roster.add_members_to_fixture, fixture)

    assert len(await factory.list_rows(Attendee)) == 3


async def test_joining_adds_pending_row_to_each_upcoming_fixture(
    run_transaction, factory, squad, fixture
):
    second_fixture = await factory.create_fixture(squad)
    membership = await factory.create_membership(squad, await factory.create_user())

    await run_transaction(roster.add_member_to_upcoming_fixtures, membership, factory.now)

    attendees = await factory.list_rows(
        Attendee, membership_id=membership.id, availability="pending"
    )
    assert {attendee.fixture_id for attendee in attendees} == {fixture.id, second_fixture.id}


@pytest.mark.parametrize("time_field", TIME_FIELDS)
async def test_joining_skips_fixture_that_is_not_upcoming(
    run_transaction, factory, fixture, new_membership, time_field
):
    await factory.update_row(fixture, **{time_field: factory.now})

    await run_transaction(roster.add_member_to_upcoming_fixtures, new_membership, factory.now)

    assert await factory.list_rows(Attendee, membership_id=new_membership.id) == []


async def test_joining_leaves_existing_row_unchanged(
    run_transaction, factory, unpaid_attendee, player_membership
):
    await run_transaction(roster.add_member_to_upcoming_fixtures, player_membership, factory.now)

    assert (await factory.reload_row(unpaid_attendee)).availability == "in"


async def test_rejoining_restores_row_as_pending_with_its_payment(
    run_transaction, remove_player, factory, paid_attendee, player_membership
):
    await remove_player()

    await run_transaction(roster.add_member_to_upcoming_fixtures, player_membership, factory.now)

    attendee = await factory.reload_row(paid_attendee)
    assert (attendee.is_removed, attendee.availability, attendee.payment) == (
        False,
        "pending",
        "paid",
    )


async def test_member_removal_removes_only_that_members_rows(
    remove_player, factory, unpaid_attendee
):
    await remove_player()

    [attendee] = await factory.list_rows(Attendee, removed_at=factory.now)
    assert (attendee.id, attendee.availability) == (unpaid_attendee.id, "out")


@pytest.mark.parametrize("time_field", TIME_FIELDS)
async def test_member_removal_skips_fixture_that_is_not_upcoming(
    remove_player, factory, fixture, unpaid_attendee, time_field
):
    await factory.update_row(fixture, **{time_field: factory.now})

    await remove_player()

    assert not (await factory.reload_row(unpaid_attendee)).is_removed


async def test_member_removal_from_full_fixture_notifies_pending_players(
    remove_player, list_notifications, factory, full_fixture, unpaid_attendee, new_membership
):
    await factory.update_row(full_fixture, capacity=3)
    await factory.insert_row(Attendee(fixture_id=full_fixture.id, membership_id=new_membership.id))

    await remove_player()

    assert await list_notifications() == [("place_available", new_membership.user_id)]
