import asyncio
from uuid import uuid4

import pytest

from stumpup.ledger.models import Availability, PaymentEvent, PaymentState
from stumpup.notifications.models import Notification
from tests.recorders import record_events

FORM_ID = str(uuid4())


async def test_claim_creates_claimed_guest_at_current_fee(submit_claim, list_guests):
    await submit_claim(name="Jay")

    [guest] = await list_guests()
    assert (guest.guest_name, guest.payment, guest.payment_amount_pence) == ("Jay", "claimed", 500)


async def test_claim_redirects_to_guest_page(submit_claim, guest_path):
    response = await submit_claim(name="Jay")

    assert (response.status_code, response.next_request.url.path) == (303, guest_path)


async def test_claim_is_recorded_in_history(submit_claim, factory):
    await submit_claim(name="Jay")

    [event] = await factory.list_rows(PaymentEvent)
    assert (event.previous_payment, event.payment) == ("unpaid", "claimed")


async def test_claim_notifies_organiser(submit_claim, factory, organiser):
    await submit_claim(name="Jay")

    [notification] = await factory.list_rows(Notification)
    assert (notification.user_id, notification.kind) == (organiser.id, "payment_claimed")


async def test_claim_publishes_fixture_change(submit_claim, database_url, fixture):
    async with record_events(database_url) as events:
        await submit_claim(name="Jay")

    assert events[-1]["fixtureId"] == str(fixture.id)


async def test_guest_is_in_below_capacity(submit_claim, list_guests):
    await submit_claim(name="Jay")

    [guest] = await list_guests()
    assert guest.availability is Availability.IN


async def test_guest_is_pending_and_claimed_at_capacity(submit_claim, list_guests, full_fixture):
    await submit_claim(name="Jay")

    [guest] = await list_guests()
    assert (guest.availability, guest.payment) == (Availability.PENDING, PaymentState.CLAIMED)


async def test_concurrent_claims_never_exceed_capacity(submit_claim, list_guests, factory, fixture):
    await factory.update_row(fixture, capacity=3)

    await asyncio.gather(*(submit_claim(name=f"Jay {index}") for index in range(10)))

    assert len(await list_guests(availability=Availability.IN)) == 3


async def test_each_page_load_generates_a_form_id(get_page):
    pages = [await get_page(), await get_page()]

    assert len({page.list_attributes("input", "value", name="id")[0] for page in pages}) == 2


@pytest.mark.parametrize("name", ["Jay", ""])
async def test_repeated_form_creates_one_guest(submit_claim, list_guests, name):
    await submit_claim(id=FORM_ID, name=name)

    await submit_claim(id=FORM_ID, name=name)

    assert len(await list_guests()) == 1


async def test_concurrently_repeated_form_creates_one_guest(submit_claim, list_guests):
    await asyncio.gather(*(submit_claim(id=FORM_ID, name="Jay") for _ in range(10)))

    assert len(await list_guests()) == 1


async def test_repeated_form_that_matched_a_guest_creates_none(
    submit_claim, list_guests, factory, fixture
):
    existing_guest = await factory.create_guest(fixture, "Jay")

    await asyncio.gather(*(submit_claim(id=FORM_ID, name="Jay") for _ in range(10)))

    assert [guest.id for guest in await list_guests()] == [existing_guest.id]


async def test_repeated_form_redirects_to_same_confirmation(submit_claim):
    first_response = await submit_claim(id=FORM_ID, name="Jay")

    second_response = await submit_claim(id=FORM_ID, name="Jay")

    assert second_response.headers["Location"] == first_response.headers["Location"]


async def test_repeated_form_notifies_once(submit_claim, factory):
    await submit_claim(id=FORM_ID, name="Jay")

    await submit_claim(id=FORM_ID, name="Jay")

    assert len(await factory.list_rows(Notification)) == 1


async def test_repeated_form_keeps_confirmed_payment(submit_claim, list_guests, factory):
    await submit_claim(id=FORM_ID, name="Jay")
    [guest] = await list_guests()
    await factory.update_row(guest, payment=PaymentState.PAID)

    await submit_claim(id=FORM_ID, name="Jay")

    assert [guest.payment for guest in await list_guests()] == [PaymentState.PAID]


async def test_reused_form_with_another_name_creates_another_guest(submit_claim, list_guests):
    await submit_claim(id=FORM_ID, name="Jay")

    await submit_claim(id=FORM_ID, name="Priya")

    assert {guest.guest_name for guest in await list_guests()} == {"Jay", "Priya"}


async def test_form_id_cannot_select_a_member_row(submit_claim, factory, unpaid_attendee):
    await submit_claim(id=str(unpaid_attendee.id), name="Jay")

    assert (await factory.reload_row(unpaid_attendee)).payment is PaymentState.UNPAID
