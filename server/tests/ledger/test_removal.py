import pytest

from tests.requests import get_error, put_availability, put_payment


async def test_removal_sets_row_to_removed_and_out(organiser_client, factory, unpaid_attendee):
    await organiser_client.delete(f"/attendees/{unpaid_attendee.id}")

    attendee = await factory.reload_row(unpaid_attendee)
    assert (attendee.removed_at, attendee.availability) == (factory.now, "out")


async def test_repeated_removal_succeeds(organiser_client, removed_attendee):
    response = await organiser_client.delete(f"/attendees/{removed_attendee.id}")

    assert response.status_code == 204


async def test_removed_unpaid_row_is_not_listed(find_ledger_row, removed_attendee):
    assert await find_ledger_row(removed_attendee) is None


async def test_removed_claimed_row_is_not_listed(
    organiser_client, find_ledger_row, claimed_attendee
):
    await organiser_client.delete(f"/attendees/{claimed_attendee.id}")

    assert await find_ledger_row(claimed_attendee) is None


async def test_removed_paid_row_is_listed_with_refund_due(
    organiser_client, find_ledger_row, paid_attendee
):
    await organiser_client.delete(f"/attendees/{paid_attendee.id}")

    row = await find_ledger_row(paid_attendee)
    assert (row["isRemoved"], row["refundDuePence"]) == (True, 500)


async def test_removed_row_is_not_listed_once_refunded(
    organiser_client, find_ledger_row, paid_attendee
):
    await organiser_client.delete(f"/attendees/{paid_attendee.id}")

    await put_payment(organiser_client, paid_attendee, "unpaid")

    assert await find_ledger_row(paid_attendee) is None


@pytest.mark.parametrize("availability", ["in", "pending", "out"])
async def test_setting_availability_restores_row(
    organiser_client, find_ledger_row, removed_attendee, availability
):
    await put_availability(organiser_client, removed_attendee, availability)

    row = await find_ledger_row(removed_attendee)
    assert (row["isRemoved"], row["availability"]) == (False, availability)


async def test_restored_row_keeps_its_claim(organiser_client, claimed_attendee):
    await organiser_client.delete(f"/attendees/{claimed_attendee.id}")

    response = await put_availability(organiser_client, claimed_attendee, "in")

    assert response.json()["payment"] == "claimed"


async def test_restoring_as_in_is_refused_at_capacity(
    organiser_client, full_fixture, removed_attendee
):
    response = await put_availability(organiser_client, removed_attendee, "in")

    assert get_error(response) == (409, "fixture_full")
