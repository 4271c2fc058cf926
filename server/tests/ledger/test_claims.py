from datetime import timedelta

import pytest

from tests.requests import get_error, post_claim


async def test_claim_records_current_fee(player_client, factory, fixture, unpaid_attendee):
    await factory.update_row(fixture, fee_pence=650)

    row = (await post_claim(player_client, fixture)).json()

    assert (row["payment"], row["paymentAmountPence"]) == ("claimed", 650)


async def test_claim_is_not_collected(player_client, get_ledger, fixture, unpaid_attendee):
    await post_claim(player_client, fixture)

    totals = (await get_ledger())["totals"]
    assert totals == {"collectedPence": 0, "expectedPence": 500, "outstandingPence": 500}


async def test_claim_does_not_change_availability(player_client, fixture):
    row = (await post_claim(player_client, fixture)).json()

    assert (row["payment"], row["availability"]) == ("claimed", "pending")


async def test_claim_notifies_organiser(player_client, list_notifications, fixture, organiser):
    await post_claim(player_client, fixture)

    assert await list_notifications() == [("payment_claimed", organiser.id)]


async def test_replayed_claim_notifies_once(player_client, list_notifications, fixture):
    await post_claim(player_client, fixture)

    await post_claim(player_client, fixture)

    assert len(await list_notifications()) == 1


@pytest.mark.parametrize(
    ("payment", "amount_pence"), [("claimed", 400), ("paid", 400), ("waived", None)]
)
async def test_claim_changes_only_an_unpaid_row(
    player_client, factory, fixture, unpaid_attendee, payment, amount_pence
):
    await factory.update_row(unpaid_attendee, payment=payment, payment_amount_pence=amount_pence)

    row = (await post_claim(player_client, fixture)).json()

    assert (row["payment"], row["paymentAmountPence"]) == (payment, amount_pence)


async def test_claim_succeeds_on_completed_fixture(player_client, fixture, unpaid_attendee, clock):
    clock.advance(timedelta(days=30))

    response = await post_claim(player_client, fixture)

    assert response.json()["payment"] == "claimed"


async def test_claim_is_refused_on_cancelled_fixture(player_client, factory, fixture):
    await factory.update_row(fixture, cancelled_at=factory.now)

    assert get_error(await post_claim(player_client, fixture)) == (409, "fixture_cancelled")


async def test_replayed_claim_succeeds_after_cancellation(
    player_client, factory, fixture, claimed_attendee
):
    await factory.update_row(fixture, cancelled_at=factory.now)

    assert (await post_claim(player_client, fixture)).status_code == 200


async def test_claim_is_refused_on_free_fixture(player_client, factory, fixture):
    await factory.update_row(fixture, fee_pence=0)

    assert get_error(await post_claim(player_client, fixture)) == (409, "fixture_free")


async def test_claim_is_refused_on_removed_row(player_client, fixture, removed_attendee):
    assert get_error(await post_claim(player_client, fixture)) == (409, "removed_from_fixture")


async def test_member_without_row_cannot_claim(
    player_client, delete_row, fixture, pending_attendee
):
    await delete_row(pending_attendee)

    assert get_error(await post_claim(player_client, fixture)) == (403, "forbidden")
