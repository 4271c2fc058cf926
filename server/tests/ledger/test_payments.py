from datetime import timedelta

import pytest

from stumpup.schemas import serialize_timestamp
from tests.requests import put_payment


@pytest.fixture
def store_payment(factory, unpaid_attendee):
    async def store_payment_state(payment):
        amount_pence = 500 if payment in {"claimed", "paid"} else None
        return await factory.update_row(
            unpaid_attendee, payment=payment, payment_amount_pence=amount_pence
        )

    return store_payment_state


async def test_mark_paid_records_fee(organiser_client, unpaid_attendee):
    response = await put_payment(organiser_client, unpaid_attendee, "paid")

    row = response.json()
    assert (row["payment"], row["paymentAmountPence"], row["owedPence"]) == ("paid", 500, 0)


async def test_mark_paid_records_time(organiser_client, factory, unpaid_attendee):
    response = await put_payment(organiser_client, unpaid_attendee, "paid")

    assert response.json()["paidAt"] == serialize_timestamp(factory.now)


async def test_mark_paid_adds_to_collected_total(organiser_client, get_ledger, claimed_attendee):
    await put_payment(organiser_client, claimed_attendee, "paid")

    assert (await get_ledger())["totals"]["collectedPence"] == 500


async def test_mark_paid_records_claimed_amount_after_fee_change(
    organiser_client, factory, fixture, claimed_attendee
):
    await factory.update_row(fixture, fee_pence=600)

    row = (await put_payment(organiser_client, claimed_attendee, "paid")).json()

    assert (row["paymentAmountPence"], row["owedPence"]) == (500, 100)


@pytest.mark.parametrize("amount_pence", [0, 450, 100_000])
async def test_mark_paid_records_requested_amount(organiser_client, claimed_attendee, amount_pence):
    response = await put_payment(organiser_client, claimed_attendee, "paid", amount_pence)

    assert response.json()["paymentAmountPence"] == amount_pence


@pytest.mark.parametrize("fee_pence", [400, 600])
async def test_mark_paid_on_paid_row_settles_fee_change(
    organiser_client, factory, fixture, paid_attendee, fee_pence
):
    await factory.update_row(fixture, fee_pence=fee_pence)

    row = (await put_payment(organiser_client, paid_attendee, "paid")).json()

    assert (row["paymentAmountPence"], row["owedPence"], row["refundDuePence"]) == (fee_pence, 0, 0)


async def test_replayed_mark_paid_keeps_paid_time(organiser_client, paid_attendee, clock):
    clock.advance(timedelta(minutes=5))

    response = await put_payment(organiser_client, paid_attendee, "paid", 500)

    assert response.json()["paidAt"] == serialize_timestamp(paid_attendee.paid_at)


async def test_mark_paid_succeeds_on_completed_fixture(organiser_client, unpaid_attendee, clock):
    clock.advance(timedelta(days=30))

    response = await put_payment(organiser_client, unpaid_attendee, "paid")

    assert response.json()["payment"] == "paid"


@pytest.mark.parametrize("previous_payment", ["unpaid", "claimed", "paid", "waived"])
@pytest.mark.parametrize("payment", ["unpaid", "waived"])
async def test_state_without_amount_is_reachable_from_every_state(
    organiser_client, store_payment, previous_payment, payment
):
    attendee = await store_payment(previous_payment)

    row = (await put_payment(organiser_client, attendee, payment, 500)).json()

    assert (row["payment"], row["paymentAmountPence"]) == (payment, None)


async def test_undo_restores_claim_and_its_amount(organiser_client, paid_attendee):
    row = (await put_payment(organiser_client, paid_attendee, "claimed", 450)).json()

    assert (row["payment"], row["paymentAmountPence"], row["paidAt"]) == ("claimed", 450, None)


async def test_mark_refunded_settles_row_on_cancelled_fixture(
    organiser_client, factory, fixture, paid_attendee
):
    await factory.update_row(fixture, cancelled_at=factory.now)

    row = (await put_payment(organiser_client, paid_attendee, "unpaid")).json()

    assert (row["owedPence"], row["refundDuePence"]) == (0, 0)


@pytest.mark.parametrize("amount_pence", [-1, 100_001, 2**70, 5.5, "500", True])
async def test_invalid_amount_is_refused(organiser_client, unpaid_attendee, amount_pence):
    response = await put_payment(organiser_client, unpaid_attendee, "paid", amount_pence)

    assert list(response.json()["fields"]) == ["amountPence"]


@pytest.mark.parametrize(
    ("previous_payment", "payment", "expected_kind"),
    [
        ("unpaid", "paid", "payment_confirmed"),
        ("claimed", "paid", "payment_confirmed"),
        ("claimed", "unpaid", "payment_not_received"),
    ],
)
async def test_transition_notifies_player(
    organiser_client,
    store_payment,
    list_notifications,
    player,
    previous_payment,
    payment,
    expected_kind,
):
    attendee = await store_payment(previous_payment)

    await put_payment(organiser_client, attendee, payment)

    assert await list_notifications() == [(expected_kind, player.id)]


@pytest.mark.parametrize(
    ("previous_payment", "payment"),
    [
        ("paid", "unpaid"),
        ("paid", "claimed"),
        ("paid", "paid"),
        ("unpaid", "unpaid"),
        ("unpaid", "claimed"),
        ("claimed", "waived"),
        ("waived", "unpaid"),
    ],
)
async def test_transition_notifies_nobody(
    organiser_client, store_payment, list_notifications, previous_payment, payment
):
    attendee = await store_payment(previous_payment)

    response = await put_payment(organiser_client, attendee, payment)

    assert response.json()["payment"] == payment
    assert await list_notifications() == []


async def test_marking_own_row_paid_notifies_nobody(
    organiser_client, list_notifications, organiser_attendee
):
    response = await put_payment(organiser_client, organiser_attendee, "paid")

    assert response.json()["payment"] == "paid"
    assert await list_notifications() == []


async def test_marking_guest_paid_notifies_nobody(
    organiser_client, list_notifications, factory, fixture
):
    response = await put_payment(organiser_client, await factory.create_guest(fixture), "paid")

    assert response.json()["payment"] == "paid"
    assert await list_notifications() == []
