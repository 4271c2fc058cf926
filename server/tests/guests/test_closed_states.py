"""The states in which the guest page shows no payment details and accepts no claim."""

from datetime import timedelta

import pytest

from stumpup.squads.payment_details import delete_payment_details
from tests.html_document import HtmlDocument

HEADINGS_BY_STATE = {
    "cancelled": "Fixture cancelled",
    "completed": "This fixture has finished",
    "free": "Free to play",
    "no_payment_details": "No payment details yet",
}


@pytest.fixture(params=HEADINGS_BY_STATE)
async def closed_state(request, factory, session_factory, clock, squad, fixture):
    match request.param:
        case "cancelled":
            await factory.update_row(fixture, cancelled_at=clock.get_time())
        case "completed":
            clock.frozen_at = fixture.ends_at
        case "free":
            await factory.update_row(fixture, fee_pence=0)
        case "no_payment_details":
            async with session_factory.begin() as db_session:
                await delete_payment_details(db_session, squad)
    return request.param


async def test_page_names_state(get_page, closed_state):
    assert HEADINGS_BY_STATE[closed_state] in (await get_page()).text


async def test_markup_contains_no_payment_details(anonymous_client, guest_path, closed_state):
    response = await anonymous_client.get(guest_path)

    assert not any(value in response.text for value in ["01234567", "12-34-56", "FIVES GUEST"])


async def test_page_has_no_form(get_page, closed_state):
    assert (await get_page()).list_attributes("form", "action") == []


async def test_claim_creates_no_guest(submit_claim, list_guests, closed_state):
    await submit_claim(name="Jay")

    assert await list_guests() == []


async def test_claim_is_refused_with_explanation(submit_claim, closed_state):
    response = await submit_claim(name="Jay")

    assert response.status_code == 409
    assert "We couldn't record your payment" in HtmlDocument(response.text).text


async def test_claim_is_accepted_until_fixture_ends(submit_claim, clock, fixture):
    clock.frozen_at = fixture.ends_at - timedelta(seconds=1)

    assert (await submit_claim(name="Jay")).status_code == 303
