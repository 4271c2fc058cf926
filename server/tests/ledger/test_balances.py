from datetime import timedelta

import pytest

from stumpup.schemas import serialize_timestamp
from stumpup.squads.models import PaymentDetails

PAID = {"payment": "paid", "payment_amount_pence": 500}


@pytest.fixture
def get_balances(organiser_client, squad):
    async def get_squad_balances():
        response = await organiser_client.get(f"/squads/{squad.id}/balances")
        return response.raise_for_status().json()

    return get_squad_balances


@pytest.fixture
def create_past_attendee(factory, squad, player):
    async def create_attendee(*, age_weeks, fee_pence=500, **values):
        kickoff_at = factory.now - timedelta(weeks=age_weeks)
        fixture = await factory.create_fixture(squad, kickoff_at=kickoff_at, fee_pence=fee_pence)
        attendee = await factory.get_attendee(fixture, player)
        return await factory.update_row(attendee, **{"availability": "in"} | values)

    return create_attendee


async def test_squad_without_fixtures_lists_every_member_but_organiser(get_balances, player):
    assert await get_balances() == {
        "collectedPence": 0,
        "owedPence": 0,
        "refundDuePence": 0,
        "players": [
            {
                "id": str(player.id),
                "userId": str(player.id),
                "name": "Dan Hughes",
                "isGuest": False,
                "reference": "FIVES DAN H",
                "paidPence": 0,
                "owedPence": 0,
                "refundDuePence": 0,
                "rows": [],
            }
        ],
    }


async def test_amounts_are_summed_across_fixtures(get_balances, create_past_attendee):
    await create_past_attendee(age_weeks=1, fee_pence=450)
    await create_past_attendee(age_weeks=2, fee_pence=600, **PAID)
    await create_past_attendee(age_weeks=3, **PAID)

    [balance] = (await get_balances())["players"]

    assert (balance["owedPence"], balance["paidPence"]) == (550, 1000)


async def test_unsettled_rows_are_listed_oldest_first(get_balances, create_past_attendee):
    newest_attendee = await create_past_attendee(age_weeks=1)
    oldest_attendee = await create_past_attendee(age_weeks=3, availability="out", **PAID)
    await create_past_attendee(age_weeks=2, **PAID)

    [balance] = (await get_balances())["players"]

    assert [row["id"] for row in balance["rows"]] == [
        str(oldest_attendee.id),
        str(newest_attendee.id),
    ]


async def test_row_describes_its_fixture(get_balances, fixture, unpaid_attendee, clock):
    clock.frozen_at = fixture.ends_at

    [row] = (await get_balances())["players"][0]["rows"]

    assert (row["fixtureId"], row["fixtureStatus"]) == (str(fixture.id), "completed")
    assert (row["kickoffAt"], row["feePence"]) == (serialize_timestamp(fixture.kickoff_at), 500)


async def test_claimed_row_still_owes(get_balances, claimed_attendee):
    [row] = (await get_balances())["players"][0]["rows"]

    assert (row["payment"], row["owedPence"]) == ("claimed", 500)


async def test_refund_does_not_offset_debt(get_balances, create_past_attendee):
    await create_past_attendee(age_weeks=1, fee_pence=600)
    await create_past_attendee(age_weeks=2, availability="out", **PAID)

    balances = await get_balances()

    assert (balances["owedPence"], balances["refundDuePence"]) == (600, 500)


async def test_players_are_sorted_by_owed_amount_then_name(get_balances, factory, fixture):
    await factory.create_attendee(fixture, "bea")
    await factory.create_attendee(fixture, "Zoe", availability="in")
    await factory.create_guest(
        fixture, "Abe", availability="in", payment="paid", payment_amount_pence=400
    )

    names = [balance["name"] for balance in (await get_balances())["players"]]

    assert names == ["Zoe", "Abe", "bea", "Dan Hughes"]


async def test_collected_total_includes_organiser_and_guests(
    get_balances, factory, fixture, organiser_attendee, paid_attendee
):
    await factory.update_row(organiser_attendee, availability="in", **PAID)
    await factory.create_guest(fixture, availability="in", **PAID)

    assert (await get_balances())["collectedPence"] == 1500


async def test_owed_total_excludes_organiser(get_balances, factory, organiser_attendee):
    await factory.update_row(organiser_attendee, availability="in")

    assert (await get_balances())["owedPence"] == 0


async def test_refund_total_excludes_organiser(get_balances, factory, organiser_attendee):
    await factory.update_row(organiser_attendee, availability="out", **PAID)

    assert (await get_balances())["refundDuePence"] == 0


async def test_removed_member_who_owes_is_listed(
    get_balances, create_past_attendee, factory, player_membership
):
    await create_past_attendee(age_weeks=1)
    await factory.update_row(player_membership, removed_at=factory.now)

    [balance] = (await get_balances())["players"]

    assert (balance["name"], balance["owedPence"]) == ("Dan Hughes", 500)


async def test_settled_removed_member_is_not_listed(
    get_balances, create_past_attendee, factory, player_membership
):
    await create_past_attendee(age_weeks=1, **PAID)
    await factory.update_row(player_membership, removed_at=factory.now)

    assert (await get_balances())["players"] == []


async def test_each_unsettled_guest_row_is_listed_separately(get_balances, factory, fixture):
    unpaid_guest = await factory.create_guest(fixture, "Jay", availability="in")
    refundable_guest = await factory.create_guest(fixture, "Jay", availability="out", **PAID)
    await factory.create_guest(fixture, "Jay", availability="in", **PAID)

    guests = [balance for balance in (await get_balances())["players"] if balance["isGuest"]]

    assert [(guest["id"], guest["owedPence"], guest["refundDuePence"]) for guest in guests] == [
        (str(unpaid_guest.id), 500, 0),
        (str(refundable_guest.id), 0, 500),
    ]


async def test_guest_has_guest_reference(get_balances, factory, fixture):
    await factory.create_guest(fixture, availability="in")

    assert (await get_balances())["players"][0]["reference"] == "FIVES GUEST"


async def test_deleted_account_that_owes_is_listed_as_former_player(
    get_balances, create_past_attendee, delete_row, player
):
    attendee = await create_past_attendee(age_weeks=1)
    await delete_row(player)

    [balance] = (await get_balances())["players"]

    assert (balance["id"], balance["name"]) == (str(attendee.id), "Former player")
    assert (balance["userId"], balance["reference"], balance["isGuest"]) == (None, None, False)


async def test_reference_is_null_without_payment_details(get_balances, delete_row, factory):
    [payment_details] = await factory.list_rows(PaymentDetails)
    await delete_row(payment_details)

    assert (await get_balances())["players"][0]["reference"] is None


async def test_other_squads_are_excluded(get_balances, factory, organiser):
    other_fixture = await factory.create_fixture(await factory.create_squad(organiser))
    await factory.create_guest(other_fixture, availability="in")
    await factory.create_attendee(other_fixture, availability="in", **PAID)

    balances = await get_balances()

    assert (balances["collectedPence"], balances["owedPence"]) == (0, 0)
    assert [balance["name"] for balance in balances["players"]] == ["Dan Hughes"]


async def test_owed_total_equals_that_of_squad_list(
    organiser_client, get_balances, create_past_attendee, factory, fixture, organiser_attendee
):
    await create_past_attendee(age_weeks=1, fee_pence=635, **PAID)
    await create_past_attendee(age_weeks=2, availability="out", **PAID)
    await factory.create_guest(fixture, availability="in")
    await factory.update_row(organiser_attendee, availability="in")

    [squad_summary] = (await organiser_client.get("/squads")).json()

    assert (await get_balances())["owedPence"] == squad_summary["owedPence"] == 635
