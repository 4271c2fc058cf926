import asyncio
from datetime import timedelta

import pytest

from stumpup.ledger.models import Attendee, Availability
from stumpup.squads.models import Membership
from stumpup.users.models import User
from tests.bodies import build_fixture_body
from tests.requests import join_squad, remove_member


@pytest.fixture
async def full_squad(session_factory, clock, squad):
    now = clock.get_time()
    users = [User(email=f"player{index}@example.com", created_at=now) for index in range(198)]
    async with session_factory.begin() as db_session:
        db_session.add_all(users)
        await db_session.flush()
        db_session.add_all(
            Membership(
                squad_id=squad.id,
                user_id=user.id,
                name=f"Player {index}",
                reference_suffix=f"PLAYER{index}",
                joined_at=now,
            )
            for index, user in enumerate(users)
        )
    return squad


async def test_joining_makes_the_caller_a_player(non_member_client, squad):
    response = await join_squad(non_member_client, squad)

    assert response.json()["role"] == "player"
    assert response.json()["memberCount"] == 3


async def test_joining_adds_a_pending_row_to_upcoming_fixtures(non_member_client, squad, fixture):
    response = await join_squad(non_member_client, squad)

    assert response.json()["nextFixture"]["ownAttendee"]["availability"] == "pending"


async def test_joining_adds_no_row_to_a_past_fixture(non_member_client, factory, squad):
    fixture = await factory.create_fixture(squad, kickoff_at=factory.now - timedelta(days=1))

    await join_squad(non_member_client, squad)

    assert (await non_member_client.get(f"/fixtures/{fixture.id}")).json()["ownAttendee"] is None


async def test_joining_twice_does_not_restore_a_removed_row(
    player_client, factory, squad, pending_attendee
):
    await factory.update_row(pending_attendee, removed_at=factory.now)

    response = await join_squad(player_client, squad)

    assert response.json()["nextFixture"]["ownAttendee"]["isRemoved"] is True


async def test_organiser_stays_organiser_after_joining(organiser_client, squad):
    assert (await join_squad(organiser_client, squad)).json()["role"] == "organiser"


async def test_concurrent_copies_of_a_request_add_one_member(non_member_client, squad):
    responses = await asyncio.gather(*(join_squad(non_member_client, squad) for _ in range(5)))

    assert {response.json()["memberCount"] for response in responses} == {3}


async def test_joins_concurrent_with_a_new_fixture_all_get_a_row(
    organiser_client, create_client, factory, squad
):
    clients = [await create_client(await factory.create_user()) for _ in range(6)]

    await asyncio.gather(
        *(join_squad(client, squad) for client in clients),
        organiser_client.post(f"/squads/{squad.id}/fixtures", json=build_fixture_body()),
    )

    assert len(await factory.list_rows(Attendee)) == 8


async def test_rejoining_restores_upcoming_rows_as_pending(
    player_client, factory, squad, player, unpaid_attendee
):
    await remove_member(player_client, squad, player)

    await join_squad(player_client, squad)

    attendee = await factory.reload_row(unpaid_attendee)
    assert (attendee.availability, attendee.is_removed) == (Availability.PENDING, False)


async def test_squad_with_200_members_refuses_another(non_member_client, full_squad):
    response = await join_squad(non_member_client, full_squad)

    assert response.status_code == 409
    assert response.json()["code"] == "squad_full"


async def test_member_of_a_full_squad_can_repeat_the_request(player_client, full_squad):
    assert (await join_squad(player_client, full_squad)).status_code == 200


async def test_member_limit_ignores_removed_members(non_member_client, full_squad, removed_player):
    assert (await join_squad(non_member_client, full_squad)).json()["memberCount"] == 200
