import pytest

from stumpup.errors import ConflictError
from stumpup.ledger.models import Availability
from stumpup.notifications.models import Notification, NotificationKind
from stumpup.squads.members import leave_all_squads
from tests.requests import remove_member


async def test_members_are_listed_organiser_first_and_then_by_name(player_client, factory, squad):
    for name in ("Zoe Park", "aaron Bell"):
        await factory.create_membership(squad, await factory.create_user(name))

    response = await player_client.get(f"/squads/{squad.id}/members")

    assert [(member["name"], member["role"]) for member in response.json()] == [
        ("Alex Doyle", "organiser"),
        ("aaron Bell", "player"),
        ("Dan Hughes", "player"),
        ("Zoe Park", "player"),
    ]


async def test_removed_member_is_not_listed(organiser_client, squad, removed_player):
    response = await organiser_client.get(f"/squads/{squad.id}/members")

    assert [member["name"] for member in response.json()] == ["Alex Doyle"]


async def test_player_who_leaves_loses_access(player_client, squad, player):
    await remove_member(player_client, squad, player)

    assert (await player_client.get(f"/squads/{squad.id}")).status_code == 403


async def test_removal_takes_the_member_off_upcoming_fixtures(
    organiser_client, factory, squad, player, unpaid_attendee
):
    await remove_member(organiser_client, squad, player)

    attendee = await factory.reload_row(unpaid_attendee)
    assert (attendee.availability, attendee.is_removed) == (Availability.OUT, True)


async def test_removal_keeps_past_debts(
    organiser_client, clock, squad, player, fixture, unpaid_attendee
):
    clock.frozen_at = fixture.ends_at

    await remove_member(organiser_client, squad, player)

    assert (await organiser_client.get(f"/squads/{squad.id}")).json()["owedPence"] == 500


async def test_leaving_a_full_fixture_notifies_the_organiser(
    player_client, factory, squad, organiser, player, full_fixture
):
    await remove_member(player_client, squad, player)

    [notification] = await factory.list_rows(Notification, user_id=organiser.id)
    assert notification.kind == NotificationKind.PLACE_AVAILABLE


async def test_organiser_is_not_notified_of_their_own_removal_request(
    organiser_client, factory, squad, organiser, player, full_fixture
):
    await remove_member(organiser_client, squad, player)

    assert await factory.list_rows(Notification, user_id=organiser.id) == []


async def test_repeated_removal_succeeds(organiser_client, squad, removed_player):
    assert (await remove_member(organiser_client, squad, removed_player)).status_code == 204


async def test_repeated_leaving_succeeds(player_client, squad, removed_player):
    assert (await remove_member(player_client, squad, removed_player)).status_code == 204


async def test_player_cannot_remove_another_player(player_client, factory, squad):
    other_player = await factory.create_user()
    await factory.create_membership(squad, other_player)

    assert (await remove_member(player_client, squad, other_player)).status_code == 403


async def test_non_member_cannot_leave(create_client, factory, squad):
    user = await factory.create_user()

    assert (await remove_member(await create_client(user), squad, user)).status_code == 403


async def test_organiser_cannot_leave(organiser_client, squad, organiser):
    response = await remove_member(organiser_client, squad, organiser)

    assert response.status_code == 409
    assert response.json()["code"] == "organiser_cannot_leave"


async def test_leave_all_squads_ends_every_membership(
    player_client, session_factory, factory, squad, organiser, player
):
    await factory.create_membership(await factory.create_squad(organiser), player)

    async with session_factory.begin() as db_session:
        await leave_all_squads(db_session, player, factory.now)

    assert (await player_client.get("/squads")).json() == []


async def test_leave_all_squads_refuses_an_organiser(session_factory, clock, squad, organiser):
    async with session_factory() as db_session:
        with pytest.raises(ConflictError):
            await leave_all_squads(db_session, organiser, clock.get_time())
