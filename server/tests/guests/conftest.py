import pytest

from stumpup.ledger.models import Attendee
from tests.html_document import HtmlDocument


@pytest.fixture
def guest_path(fixture):
    return f"/g/{fixture.guest_token}"


@pytest.fixture
def get_page(anonymous_client, guest_path):
    async def get_guest_page(url=guest_path):
        response = await anonymous_client.get(url)
        return HtmlDocument(response.raise_for_status().text)

    return get_guest_page


@pytest.fixture
def submit_claim(anonymous_client, guest_path):
    async def submit_claim_form(**fields):
        return await anonymous_client.post(f"{guest_path}/claim", data=fields)

    return submit_claim_form


@pytest.fixture
def list_guests(factory, fixture):
    async def list_guest_rows(**filters):
        return await factory.list_rows(
            Attendee, fixture_id=fixture.id, membership_id=None, **filters
        )

    return list_guest_rows
