from uuid import uuid4

import pytest

from stumpup.settings import AppLinkSettings
from tests.html_document import HtmlDocument

INVITE_PATH = "/join/K7QM4XTD"


@pytest.fixture(autouse=True)
async def squad(factory, organiser):
    return await factory.create_squad(organiser, name='<b>"A&B"</b>', invite_code="K7QM4XTD")


async def get_document(client, path):
    return HtmlDocument((await client.get(path)).raise_for_status().text)


@pytest.mark.parametrize("expected", ['invited to join <b>"A&B"</b>', "K7QM 4XTD"])
async def test_invite_page_shows_squad_and_code(anonymous_client, expected):
    assert expected in (await get_document(anonymous_client, INVITE_PATH)).text


@pytest.mark.parametrize("path", [INVITE_PATH, "/join/k7qm-4xtd"])
async def test_invite_page_links_to_app(anonymous_client, path):
    page = await get_document(anonymous_client, path)

    assert page.list_link_urls() == ["stumpup://join/K7QM4XTD"]


async def test_invite_page_links_to_configured_stores(anonymous_client, settings):
    settings.app_links = AppLinkSettings(
        app_store_url="https://ios.example", play_store_url="https://android.example"
    )

    page = await get_document(anonymous_client, INVITE_PATH)

    assert page.list_link_urls()[1:] == ["https://ios.example", "https://android.example"]


async def test_link_preview_names_squad(anonymous_client):
    page = await get_document(anonymous_client, INVITE_PATH)

    assert page.get_open_graph_value("title") == 'Join <b>"A&B"</b>'


async def test_link_preview_image_is_served(anonymous_client):
    page = await get_document(anonymous_client, INVITE_PATH)

    response = await anonymous_client.get(page.get_open_graph_value("image"))

    assert response.headers["Content-Type"] == "image/png"


@pytest.mark.parametrize("code", ["ZZZZZZZZ", "K7QM", "%00"])
async def test_unknown_code_shows_invalid_invite_page(anonymous_client, code):
    response = await anonymous_client.get(f"/join/{code}")

    assert response.status_code == 404
    assert "Invite no longer valid" in response.text


async def test_failed_invite_lookups_are_rate_limited(anonymous_client):
    for _ in range(30):
        await anonymous_client.get("/join/ZZZZZZZZ")

    response = await anonymous_client.get(INVITE_PATH)

    assert response.status_code == 429
    assert "Too many tries" in response.text


async def test_fixture_page_links_to_app(anonymous_client, fixture):
    page = await get_document(anonymous_client, f"/f/{fixture.id}")

    assert page.list_link_urls() == [f"stumpup://f/{fixture.id}"]


async def test_fixture_page_is_identical_for_unknown_fixture(anonymous_client, fixture):
    known_id, unknown_id = str(fixture.id), str(uuid4())

    known_response = await anonymous_client.get(f"/f/{known_id}")
    unknown_response = await anonymous_client.get(f"/f/{unknown_id}")

    assert known_response.text.replace(known_id, unknown_id) == unknown_response.text


async def test_truncated_fixture_id_shows_not_found_page(anonymous_client):
    response = await anonymous_client.get("/f/8c1f27")

    assert response.status_code == 404
    assert "This link doesn't work" in HtmlDocument(response.text).text
