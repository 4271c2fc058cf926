import pytest

from stumpup.ledger.models import Availability, PaymentState


async def request_details(client, fixture):
    return await client.get(f"/fixtures/{fixture.id}/payment-details")


async def test_invited_player_sees_the_details_with_their_reference(player_client, fixture):
    response = await request_details(player_client, fixture)

    assert response.json() == {
        "accountName": "Alex Doyle",
        "sortCode": "123456",
        "accountNumber": "01234567",
        "iban": None,
        "paymentLinkUrl": None,
        "referenceHint": "FIVES",
        "reference": "FIVES DAN H",
        "prefilledPaymentLinkUrl": None,
    }


@pytest.mark.parametrize(
    ("availability", "payment", "payment_amount_pence", "expected_amount"),
    [
        (Availability.PENDING, PaymentState.UNPAID, None, "5.00"),
        (Availability.IN, PaymentState.UNPAID, None, "5.00"),
        (Availability.IN, PaymentState.CLAIMED, 400, "5.00"),
        (Availability.IN, PaymentState.PAID, 400, "1.00"),
        (Availability.IN, PaymentState.PAID, 500, "5.00"),
    ],
)
async def test_link_is_prefilled_with_the_shortfall_or_the_fee(
    organiser_client,
    player_client,
    factory,
    fixture,
    pending_attendee,
    availability,
    payment,
    payment_amount_pence,
    expected_amount,
):
    body = {"accountName": "Alex Doyle", "paymentLinkUrl": "monzo.me/alex"}
    await organiser_client.put(f"/squads/{fixture.squad_id}/payment-details", json=body)
    await factory.update_row(
        pending_attendee,
        availability=availability,
        payment=payment,
        payment_amount_pence=payment_amount_pence,
    )

    response = await request_details(player_client, fixture)

    expected_url = f"https://monzo.me/alex/{expected_amount}?d=DAN%20H"
    assert response.json()["prefilledPaymentLinkUrl"] == expected_url


async def test_details_are_null_when_the_squad_has_none(organiser_client, factory, organiser):
    fixture = await factory.create_fixture(await factory.create_squad(organiser))

    assert (await request_details(organiser_client, fixture)).json() is None


async def test_details_stay_visible_after_the_fixture_ends(player_client, clock, fixture):
    clock.frozen_at = fixture.ends_at

    assert (await request_details(player_client, fixture)).status_code == 200


async def test_non_member_is_forbidden(non_member_client, fixture):
    assert (await request_details(non_member_client, fixture)).status_code == 403


async def test_member_without_a_row_is_forbidden(create_client, factory, squad, fixture):
    user = await factory.create_user()
    await factory.create_membership(squad, user)

    assert (await request_details(await create_client(user), fixture)).status_code == 403


async def test_member_with_a_removed_row_is_forbidden(
    player_client, factory, fixture, pending_attendee
):
    await factory.update_row(pending_attendee, removed_at=factory.now)

    assert (await request_details(player_client, fixture)).status_code == 403


async def test_removed_member_with_a_past_row_is_forbidden(player_client, clock, player, fixture):
    clock.frozen_at = fixture.ends_at
    await player_client.delete(f"/squads/{fixture.squad_id}/members/{player.id}")

    assert (await request_details(player_client, fixture)).status_code == 403


async def test_cancelled_fixture_is_forbidden(player_client, factory, fixture):
    await factory.update_row(fixture, cancelled_at=factory.now)

    assert (await request_details(player_client, fixture)).status_code == 403
