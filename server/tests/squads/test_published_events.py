from uuid import uuid4

import pytest

from tests.recorders import record_events
from tests.requests import join_squad, remove_member, transfer_squad


def build_squad_event(squad, fixture_id=None):
    return {"type": "squad_changed", "squadId": str(squad.id), "fixtureId": fixture_id}


def build_access_event(user):
    return {"type": "access_changed", "userId": str(user.id)}


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("PATCH", "", {"name": "Friday Fives"}),
        ("DELETE", "", None),
        ("POST", "/invite", None),
        ("PUT", "/payment-details", {"accountName": "Alex", "paymentLinkUrl": "monzo.me/alex"}),
    ],
)
async def test_squad_write_publishes_a_squad_change(
    organiser_client, squad, database_url, method, path, body
):
    async with record_events(database_url) as events:
        await organiser_client.request(method, f"/squads/{squad.id}{path}", json=body)

    assert build_squad_event(squad) in events


async def test_handover_publishes_a_squad_change(organiser_client, squad, player, database_url):
    async with record_events(database_url) as events:
        await transfer_squad(organiser_client, squad, player)

    assert events == [build_squad_event(squad)]


@pytest.mark.parametrize(
    ("method", "path", "body"), [("PATCH", "", {"notes": "Bibs"}), ("POST", "/cancel", None)]
)
async def test_fixture_write_publishes_the_fixture_id(
    organiser_client, squad, fixture, database_url, method, path, body
):
    async with record_events(database_url) as events:
        await organiser_client.request(method, f"/fixtures/{fixture.id}{path}", json=body)

    assert build_squad_event(squad, str(fixture.id)) in events


async def test_squad_creation_publishes_an_access_change(organiser_client, organiser, database_url):
    body = {"id": str(uuid4()), "name": "Hoops", "sport": "Basketball", "defaultFeePence": 400}

    async with record_events(database_url) as events:
        await organiser_client.post("/squads", json=body)

    assert build_access_event(organiser) in events


async def test_squad_deletion_publishes_an_access_change(
    organiser_client, squad, player, database_url
):
    async with record_events(database_url) as events:
        await organiser_client.delete(f"/squads/{squad.id}")

    assert build_access_event(player) in events


async def test_joining_publishes_access_before_the_squad_change(
    player_client, factory, organiser, player, database_url
):
    squad = await factory.create_squad(organiser)

    async with record_events(database_url) as events:
        await join_squad(player_client, squad)

    assert events == [build_access_event(player), build_squad_event(squad)]


async def test_removal_publishes_access_before_the_squad_change(
    organiser_client, squad, player, database_url
):
    async with record_events(database_url) as events:
        await remove_member(organiser_client, squad, player)

    assert events == [build_access_event(player), build_squad_event(squad)]
