import pytest

from stumpup.ledger.models import PaymentState


@pytest.fixture
async def confirmation_url(submit_claim):
    return (await submit_claim(name="<i>Jay</i>")).next_request.url


@pytest.fixture
async def guest(confirmation_url, list_guests):
    [guest] = await list_guests()
    return guest


async def test_confirmation_names_guest_literally(get_page, confirmation_url):
    assert "Thanks, <i>Jay</i>" in (await get_page(confirmation_url)).text


async def test_confirmation_links_to_a_new_form(get_page, confirmation_url, guest_path):
    page = await get_page(confirmation_url)

    assert "Paying for someone else?" in page.text
    assert guest_path in page.list_link_urls()


async def test_confirmation_keeps_amount_after_fee_change(
    get_page, confirmation_url, factory, fixture
):
    await factory.update_row(fixture, fee_pence=600)

    assert "Amount £5.00" in (await get_page(confirmation_url)).text


@pytest.mark.parametrize(
    ("payment", "expected"),
    [
        (PaymentState.CLAIMED, "Waiting to be confirmed"),
        (PaymentState.PAID, "Payment confirmed"),
        (PaymentState.UNPAID, "Pay Alex directly"),
    ],
)
async def test_confirmation_follows_payment_state(
    get_page, confirmation_url, factory, guest, payment, expected
):
    await factory.update_row(guest, payment=payment)

    assert expected in (await get_page(confirmation_url)).text


async def test_confirmation_warns_pending_guest(get_page, submit_claim, full_fixture):
    response = await submit_claim(name="Jay")

    assert "You don't have a place yet" in (await get_page(response.next_request.url)).text


async def test_cancellation_replaces_confirmation(get_page, confirmation_url, factory, fixture):
    await factory.update_row(fixture, cancelled_at=factory.now)

    assert "Fixture cancelled" in (await get_page(confirmation_url)).text


async def test_claim_is_not_shown_on_another_fixture(get_page, confirmation_url, factory, squad):
    other_fixture = await factory.create_fixture(squad)

    page = await get_page(confirmation_url.copy_with(path=f"/g/{other_fixture.guest_token}"))

    assert "Jay" not in page.text
