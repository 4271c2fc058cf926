from datetime import UTC, datetime

import pytest

from stumpup.squads.models import PaymentDetails
from tests.html_document import HtmlDocument

DIRECTIONS_URL = "https://www.google.com/maps/dir/?api=1&destination="
MAX_PAGE_BYTES = 25_000


@pytest.fixture
async def complete_payment_details(session_factory, squad):
    async with session_factory.begin() as db_session:
        details = await db_session.get_one(PaymentDetails, squad.id)
        details.iban = "GB82WEST12345698765432"
        details.payment_link_url = "https://paypal.me/alex"


def list_resource_urls(page):
    return [
        *page.list_attributes("link", "href"),
        *page.list_attributes("script", "src"),
        *page.list_attributes("img", "src"),
    ]


@pytest.mark.parametrize(
    "expected", ["Thursday Fives", "Thu 14 Jan, 19:00", "Kirkstall Sports Hub", "£5.00"]
)
async def test_page_describes_fixture(get_page, expected):
    assert expected in (await get_page()).text


@pytest.mark.parametrize(
    "expected",
    [
        "Account name Alex Doyle",
        "Sort code 12-34-56",
        "Account number 01234567",
        "IBAN GB82 WEST 1234 5698 7654 32",
        "Reference FIVES GUEST",
    ],
)
async def test_page_shows_payment_details(get_page, complete_payment_details, expected):
    assert expected in (await get_page()).text


@pytest.mark.parametrize("label", ["IBAN", "Open payment link", "Fixture full", "Notes"])
async def test_inapplicable_section_is_omitted(get_page, label):
    assert label not in (await get_page()).text


async def test_copy_buttons_hold_unformatted_values(get_page, complete_payment_details):
    page = await get_page()

    assert page.list_attributes("button", "data-text") == [
        "Alex Doyle",
        "123456",
        "01234567",
        "GB82WEST12345698765432",
        "FIVES GUEST",
    ]


async def test_copy_buttons_are_hidden_without_javascript(get_page):
    page = await get_page()

    assert page.list_attributes("button", "aria-label", hidden=None) == [
        "Copy account name",
        "Copy sort code",
        "Copy account number",
        "Copy reference",
    ]


async def test_payment_link_includes_fee(get_page, complete_payment_details):
    assert "https://paypal.me/alex/5.00GBP" in (await get_page()).list_link_urls()


async def test_directions_use_coordinates(get_page, factory, fixture):
    await factory.update_row(fixture, lat=51.4779, lng=0)

    assert f"{DIRECTIONS_URL}51.477900%2C0.000000" in (await get_page()).list_link_urls()


async def test_directions_use_address_without_coordinates(get_page, factory, fixture):
    await factory.update_row(fixture, venue_address="Pitch #2 & 3; Leeds")

    assert f"{DIRECTIONS_URL}Pitch+%232+%26+3%3B+Leeds" in (await get_page()).list_link_urls()


async def test_page_links_to_calendar_file(get_page, guest_path):
    assert f"{guest_path}/calendar.ics" in (await get_page()).list_link_urls()


async def test_summer_kickoff_after_midnight_shows_local_date(get_page, factory, fixture):
    await factory.update_row(fixture, kickoff_at=datetime(2027, 6, 30, 23, 30, tzinfo=UTC))

    assert "Thu 1 Jul, 00:30" in (await get_page()).text


@pytest.mark.parametrize("field", ["venue_name", "venue_address", "notes"])
async def test_fixture_text_stays_literal(get_page, factory, fixture, field):
    text = "Pitch 2, Mill Lane; Leeds <b>A&B</b> Siân O'Neill ⚽"
    await factory.update_row(fixture, **{field: text})

    assert text in (await get_page()).text


async def test_full_notice_precedes_payment_details(get_page, full_fixture):
    page = await get_page()

    assert page.text.index("Fixture full") < page.text.index("Sort code")


async def test_page_lists_no_attendee_names(get_page, factory, fixture, unpaid_attendee):
    await factory.create_guest(fixture, "Jay")

    assert {"Dan", "Jay"}.isdisjoint((await get_page()).words)


async def test_link_preview_names_only_squad_and_kickoff(get_page):
    page = await get_page()

    assert page.get_open_graph_value("title") == "Thursday Fives"
    assert page.get_open_graph_value("description") == "Thu 14 Jan, 19:00"


@pytest.mark.parametrize(
    ("header", "expected"),
    [
        ("Cache-Control", "no-store"),
        ("Referrer-Policy", "no-referrer"),
        ("X-Robots-Tag", "noindex"),
        ("Content-Security-Policy", "default-src 'self'"),
    ],
)
async def test_page_sends_privacy_header(anonymous_client, guest_path, header, expected):
    response = await anonymous_client.get(guest_path)

    assert expected in response.headers[header]


async def test_page_loads_resources_only_from_this_server(get_page):
    urls = list_resource_urls(await get_page())

    assert {url.rpartition("/")[0] for url in urls} == {"/static"}


async def test_page_and_linked_resources_are_under_size_limit(
    anonymous_client, get_page, guest_path, complete_payment_details
):
    urls = {guest_path, *list_resource_urls(await get_page())}

    responses = [(await anonymous_client.get(url)).raise_for_status() for url in urls]

    assert sum(len(response.content) for response in responses) < MAX_PAGE_BYTES


async def test_get_on_claim_path_shows_form(get_page, guest_path):
    assert "Your name (optional) I've paid" in (await get_page(f"{guest_path}/claim")).text


async def test_get_creates_no_guest(get_page, guest_path, list_guests):
    await get_page(f"{guest_path}/claim?name=Jay")

    assert await list_guests() == []


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/g/unknown"),
        ("GET", "/g/%00"),
        ("GET", "/g/unknown/calendar.ics"),
        ("POST", "/g/unknown/claim"),
    ],
)
async def test_unknown_token_shows_not_found_page(anonymous_client, fixture, method, path):
    response = await anonymous_client.request(method, path)

    assert response.status_code == 404
    assert "This link doesn't work" in HtmlDocument(response.text).text
