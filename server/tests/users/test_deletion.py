import asyncio
from datetime import timedelta

import pytest
from sqlmodel import SQLModel

from stumpup.auth.models import SocialIdentity
from stumpup.users.models import User
from tests.requests import get_error, post_claim, transfer_squad

# The name, the payment reference's suffix, the email, the social subject and the push token.
PERSONAL_VALUES = ["Hughes", "DAN H", "dan@example.com", "google-subject", "device-token"]


async def dump_database(engine):
    async with engine.connect() as connection:
        tables = SQLModel.metadata.sorted_tables
        return str([(await connection.execute(table.select())).all() for table in tables])


async def get_ledger(organiser_client, fixture):
    return (await organiser_client.get(f"/fixtures/{fixture.id}/ledger")).json()


@pytest.fixture
async def paid_past_fixture(organiser_client, player_client, fixture, unpaid_attendee, clock):
    """A past fixture on which the player was reminded, claimed, and was marked paid."""
    attendee_path = f"/attendees/{unpaid_attendee.id}"
    responses = [
        await organiser_client.post(f"{attendee_path}/remind"),
        await post_claim(player_client, fixture),
        await organiser_client.put(f"{attendee_path}/payment", json={"payment": "paid"}),
    ]
    assert all(response.is_success for response in responses)
    clock.advance(timedelta(days=7))
    return fixture


async def test_personal_data_is_erased_from_every_table(
    player_client, player, paid_past_fixture, factory, engine
):
    identity = SocialIdentity(provider="google", subject="google-subject", user_id=player.id)
    await factory.insert_row(identity)
    await player_client.post("/auth/email/start", json={"email": player.email})
    await player_client.put("/me/push-token", json={"platform": "ios", "token": "device-token"})
    previous_dump = await dump_database(engine)

    await player_client.delete("/me")

    dump = await dump_database(engine)
    for value in [*PERSONAL_VALUES, str(player.id)]:
        assert value in previous_dump
        assert value not in dump


async def test_former_organisers_name_is_erased_from_every_table(
    organiser_client, player, squad, paid_past_fixture, engine
):
    await transfer_squad(organiser_client, squad, player)

    await organiser_client.delete("/me")

    dump = await dump_database(engine)
    assert [value for value in ["Alex", "Doyle", "ALEX D"] if value in dump] == []


async def test_past_ledger_names_former_player(organiser_client, player_client, paid_past_fixture):
    await player_client.delete("/me")

    ledger = await get_ledger(organiser_client, paid_past_fixture)
    assert {row["name"] for row in ledger["attendees"]} == {"Alex Doyle", "Former player"}


async def test_past_payment_stays_collected(organiser_client, player_client, paid_past_fixture):
    await player_client.delete("/me")

    totals = (await get_ledger(organiser_client, paid_past_fixture))["totals"]
    assert (totals["collectedPence"], totals["expectedPence"]) == (500, 500)


async def test_past_debt_stays_owed(organiser_client, player_client, squad, unpaid_attendee, clock):
    clock.advance(timedelta(days=7))

    await player_client.delete("/me")

    response = await organiser_client.get(f"/squads/{squad.id}/balances")
    assert response.json()["owedPence"] == 500


async def test_player_leaves_upcoming_fixture(
    organiser_client, player_client, fixture, unpaid_attendee
):
    await player_client.delete("/me")

    ledger = await get_ledger(organiser_client, fixture)
    assert [row["name"] for row in ledger["attendees"]] == ["Alex Doyle"]


async def test_every_session_is_revoked(player_client, create_client, player):
    other_client = await create_client(player)

    await player_client.delete("/me")

    assert (await other_client.get("/me")).status_code == 401


async def test_organiser_cannot_delete_account(organiser_client, squad):
    response = await organiser_client.delete("/me")

    assert get_error(response) == (409, "squads_still_organised")


async def test_concurrent_deletions_delete_account(player_client, player, unpaid_attendee, factory):
    await asyncio.gather(*(player_client.delete("/me") for _ in range(4)))

    assert await factory.list_rows(User, id=player.id) == []


async def test_only_one_of_concurrent_deletion_and_handover_succeeds(
    organiser_client, player_client, player, squad
):
    responses = await asyncio.gather(
        transfer_squad(organiser_client, squad, player),
        player_client.delete("/me"),
    )

    assert sum(response.is_success for response in responses) == 1
