import pytest

from tests.requests import put_availability, put_own_availability


@pytest.fixture
async def pending_player(factory, squad):
    user = await factory.create_user("Priya Shah")
    await factory.create_membership(squad, user)
    return user


@pytest.fixture
async def fixture(factory, squad, player, pending_player):
    """A full fixture: `player` and a guest are in, and one other member is out."""
    fixture = await factory.create_fixture(squad, capacity=2)
    await factory.update_row(await factory.get_attendee(fixture, player), availability="in")
    await factory.create_guest(fixture, availability="in")
    await factory.create_attendee(fixture, availability="out")
    return fixture


async def test_departure_notifies_organiser_and_pending_players(
    player_client, list_notifications, fixture, organiser, pending_player
):
    await put_own_availability(player_client, fixture, "out")

    assert set(await list_notifications()) == {
        ("place_available", organiser.id),
        ("place_available", pending_player.id),
    }


@pytest.mark.parametrize("availability", ["pending", "out"])
async def test_change_by_organiser_notifies_only_other_pending_players(
    organiser_client, list_notifications, unpaid_attendee, pending_player, availability
):
    await put_availability(organiser_client, unpaid_attendee, availability)

    assert await list_notifications() == [("place_available", pending_player.id)]


async def test_row_removal_notifies_pending_players(
    organiser_client, list_notifications, unpaid_attendee, pending_player
):
    await organiser_client.delete(f"/attendees/{unpaid_attendee.id}")

    assert await list_notifications() == [("place_available", pending_player.id)]


async def test_replayed_departure_notifies_once(
    organiser_client, list_notifications, unpaid_attendee
):
    await put_availability(organiser_client, unpaid_attendee, "out")

    await put_availability(organiser_client, unpaid_attendee, "out")

    assert len(await list_notifications()) == 1


@pytest.mark.parametrize("capacity", [3, None])
async def test_departure_below_capacity_notifies_nobody(
    player_client, list_notifications, factory, fixture, capacity
):
    await factory.update_row(fixture, capacity=capacity)

    response = await put_own_availability(player_client, fixture, "out")

    assert response.status_code == 200
    assert await list_notifications() == []


async def test_pending_player_who_sets_out_notifies_nobody(
    create_client, list_notifications, fixture, pending_player
):
    response = await put_own_availability(await create_client(pending_player), fixture, "out")

    assert response.status_code == 200
    assert await list_notifications() == []


@pytest.mark.parametrize("time_field", ["kickoff_at", "cancelled_at"])
async def test_departure_notifies_nobody_unless_fixture_is_upcoming(
    organiser_client, list_notifications, factory, fixture, unpaid_attendee, time_field
):
    await factory.update_row(fixture, **{time_field: factory.now})

    response = await put_availability(organiser_client, unpaid_attendee, "out")

    assert response.status_code == 200
    assert await list_notifications() == []
