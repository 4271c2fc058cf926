import pytest

from stumpup.ledger.models import Availability, PaymentState
from tests.html_document import HtmlDocument


@pytest.mark.parametrize("name", ["Siân O'Neill", "<b>A&B</b>", "=1+1", "⚽" * 40])
async def test_name_is_only_trimmed(submit_claim, list_guests, name):
    await submit_claim(name=f"  {name}\n")

    assert [guest.guest_name for guest in await list_guests()] == [name]


@pytest.mark.parametrize("fields", [{}, {"name": ""}, {"name": " \N{ZERO WIDTH SPACE} "}])
async def test_blank_name_becomes_guest_1(submit_claim, list_guests, fields):
    await submit_claim(**fields)

    assert [guest.guest_name for guest in await list_guests()] == ["Guest 1"]


async def test_generated_name_skips_used_number(submit_claim, list_guests, factory, fixture):
    await factory.create_guest(fixture, "Guest 1")

    await submit_claim(name="")

    [guest] = await list_guests(payment=PaymentState.CLAIMED)
    assert guest.guest_name == "Guest 2"


@pytest.mark.parametrize(
    "typed_name",
    [
        "Siân O'Neill",
        " siân  o'neill ",
        "Siân O\N{RIGHT SINGLE QUOTATION MARK}Neill",
        "Sia\N{COMBINING CIRCUMFLEX ACCENT}n O'Neill",
    ],
)
async def test_name_claims_matching_unpaid_guest(submit_claim, factory, fixture, typed_name):
    guest = await factory.create_guest(fixture, "Siân O'Neill")

    await submit_claim(name=typed_name)

    assert (await factory.reload_row(guest)).payment is PaymentState.CLAIMED


async def test_matched_guest_stays_in_at_capacity(submit_claim, factory, fixture, unpaid_attendee):
    guest = await factory.create_guest(fixture, "Jay", availability=Availability.IN)
    await factory.update_row(fixture, capacity=2)

    await submit_claim(name="Jay")

    assert (await factory.reload_row(guest)).availability is Availability.IN


async def test_ambiguous_name_creates_a_guest(submit_claim, list_guests, factory, fixture):
    await factory.create_guest(fixture, "Jay")
    await factory.create_guest(fixture, "Jay")

    await submit_claim(name="Jay")

    assert len(await list_guests()) == 3


@pytest.mark.parametrize("payment", [PaymentState.CLAIMED, PaymentState.PAID, PaymentState.WAIVED])
async def test_name_matches_only_unpaid_guests(
    submit_claim, list_guests, factory, fixture, payment
):
    await factory.create_guest(fixture, "Jay", payment=payment)

    await submit_claim(name="Jay")

    assert len(await list_guests()) == 2


async def test_name_does_not_match_removed_guest(submit_claim, list_guests, factory, fixture):
    await factory.create_guest(fixture, "Jay", removed_at=factory.now)

    await submit_claim(name="Jay")

    assert len(await list_guests()) == 2


async def test_name_does_not_match_guest_of_another_fixture(submit_claim, factory, squad):
    guest = await factory.create_guest(await factory.create_fixture(squad), "Jay")

    await submit_claim(name="Jay")

    assert (await factory.reload_row(guest)).payment is PaymentState.UNPAID


async def test_name_does_not_match_member(submit_claim, factory, unpaid_attendee):
    await submit_claim(name="Dan Hughes")

    assert (await factory.reload_row(unpaid_attendee)).payment is PaymentState.UNPAID


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("J" * 41, "Use 40 characters or fewer"),
        ("Jay\tSmith", "hidden character"),
        ("Jay\0", "hidden character"),
    ],
)
async def test_invalid_name_is_refused_with_cause(submit_claim, name, expected):
    response = await submit_claim(name=name)

    assert response.status_code == 422
    assert expected in HtmlDocument(response.text).text


async def test_invalid_name_creates_no_guest(submit_claim, list_guests):
    await submit_claim(name="J" * 41)

    assert await list_guests() == []


async def test_invalid_name_stays_in_form(submit_claim):
    name = 'Jay "The Wall" <Smith> & his brother Sam from work'

    response = await submit_claim(name=name)

    assert HtmlDocument(response.text).list_attributes("input", "value", name="name") == [name]
