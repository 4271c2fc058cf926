import asyncio
import json
from uuid import uuid4

import asyncpg
import pytest

from stumpup.events.publishing import EVENT_CHANNEL


@pytest.fixture
async def read_events(database_url):
    """A function that returns the events committed since the test began."""
    connection = await asyncpg.connect(database_url)
    payloads = asyncio.Queue()
    await connection.add_listener(
        EVENT_CHANNEL, lambda *arguments: payloads.put_nowait(arguments[-1])
    )

    async def read_committed_events():
        # Notifications arrive in commit order, so this empty payload arrives last.
        await connection.execute(f"NOTIFY {EVENT_CHANNEL}")
        events = []
        while payload := await payloads.get():
            events.append(json.loads(payload))
        return events

    yield read_committed_events
    await connection.close()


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
    organiser_client, squad, read_events, method, path, body
):
    await organiser_client.request(method, f"/squads/{squad.id}{path}", json=body)

    assert build_squad_event(squad) in await read_events()


async def test_handover_publishes_a_squad_change(organiser_client, squad, player, read_events):
    await organiser_client.put(f"/squads/{squad.id}/organiser", json={"userId": str(player.id)})

    assert await read_events() == [build_squad_event(squad)]


@pytest.mark.parametrize(
    ("method", "path", "body"), [("PATCH", "", {"notes": "Bibs"}), ("POST", "/cancel", None)]
)
async def test_fixture_write_publishes_the_fixture_id(
    organiser_client, squad, fixture, read_events, method, path, body
):
    await organiser_client.request(method, f"/fixtures/{fixture.id}{path}", json=body)

    assert build_squad_event(squad, str(fixture.id)) in await read_events()


async def test_squad_creation_publishes_an_access_change(organiser_client, organiser, read_events):
    body = {"id": str(uuid4()), "name": "Hoops", "sport": "Basketball", "defaultFeePence": 400}

    await organiser_client.post("/squads", json=body)

    assert build_access_event(organiser) in await read_events()


async def test_squad_deletion_publishes_an_access_change(
    organiser_client, squad, player, read_events
):
    await organiser_client.delete(f"/squads/{squad.id}")

    assert build_access_event(player) in await read_events()


async def test_joining_publishes_access_before_the_squad_change(
    player_client, factory, organiser, player, read_events
):
    squad = await factory.create_squad(organiser)

    await player_client.post(f"/invites/{squad.invite_code}/join")

    assert await read_events() == [build_access_event(player), build_squad_event(squad)]


async def test_removal_publishes_access_before_the_squad_change(
    organiser_client, squad, player, read_events
):
    await organiser_client.delete(f"/squads/{squad.id}/members/{player.id}")

    assert await read_events() == [build_access_event(player), build_squad_event(squad)]
