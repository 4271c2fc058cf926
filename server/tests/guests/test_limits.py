from datetime import timedelta
from uuid import uuid4

import pytest

from stumpup.guests.models import GuestClaim
from stumpup.ledger.models import PaymentState
from tests.html_document import HtmlDocument


@pytest.fixture
async def claimed_guests(factory, fixture):
    return [await factory.create_guest(fixture, payment=PaymentState.CLAIMED) for _ in range(40)]


@pytest.fixture
async def web_claimed_guests(factory, claimed_guests):
    for guest in claimed_guests:
        await factory.insert_row(GuestClaim(id=uuid4(), attendee_id=guest.id))
    return claimed_guests


@pytest.fixture
async def exhausted_rate_limit(submit_claim):
    for _ in range(30):
        await submit_claim()


async def test_41st_unconfirmed_claim_is_refused(submit_claim, web_claimed_guests):
    response = await submit_claim(name="Priya")

    assert response.status_code == 409
    assert "Too many guest payments" in HtmlDocument(response.text).text


async def test_claim_over_limit_creates_no_guest(submit_claim, list_guests, web_claimed_guests):
    await submit_claim(name="Priya")

    assert await list_guests(guest_name="Priya") == []


async def test_confirmed_claim_is_not_counted(submit_claim, factory, web_claimed_guests):
    await factory.update_row(web_claimed_guests[0], payment=PaymentState.PAID)

    assert (await submit_claim(name="Priya")).status_code == 303


async def test_removed_claim_is_not_counted(submit_claim, factory, web_claimed_guests):
    await factory.update_row(web_claimed_guests[0], removed_at=factory.now)

    assert (await submit_claim(name="Priya")).status_code == 303


async def test_claims_made_in_app_are_not_counted(submit_claim, claimed_guests):
    assert (await submit_claim(name="Priya")).status_code == 303


async def test_30_claims_a_minute_are_accepted(list_guests, exhausted_rate_limit):
    assert len(await list_guests()) == 30


async def test_31st_claim_in_a_minute_is_refused(submit_claim, exhausted_rate_limit):
    response = await submit_claim(name="Priya")

    assert response.status_code == 429
    assert "Wait a minute" in HtmlDocument(response.text).text


async def test_refused_claim_keeps_form_values(submit_claim, exhausted_rate_limit):
    form_id = str(uuid4())

    response = await submit_claim(id=form_id, name="Priya")

    assert HtmlDocument(response.text).list_attributes("input", "value") == [form_id, "Priya"]


async def test_rate_limit_resets_after_a_minute(submit_claim, clock, exhausted_rate_limit):
    clock.advance(timedelta(minutes=1))

    assert (await submit_claim(name="Priya")).status_code == 303
