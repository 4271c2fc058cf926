from uuid import uuid4

import pytest
from sqlalchemy.exc import DBAPIError

from stumpup.error_handlers import handle_database_error
from tests.html_document import HtmlDocument
from tests.requests import get_error


async def test_first_request_after_lost_idle_connections_succeeds(
    player_client, terminate_database_connections
):
    await terminate_database_connections()

    response = await player_client.get("/me")

    assert response.status_code == 200


async def test_unreachable_database_is_503(player_client, app, unreachable_database_context):
    app.state.context = unreachable_database_context

    response = await player_client.get("/me")

    assert get_error(response) == (503, "service_unavailable")


async def test_failed_statement_is_not_converted_to_503():
    error = DBAPIError("SELECT 1 / 0", params=None, orig=ZeroDivisionError())

    with pytest.raises(DBAPIError):
        await handle_database_error(None, error)


async def test_unique_violation_is_503(factory, player):
    with pytest.raises(DBAPIError) as exception_info:
        await factory.create_user(email=player.email)

    assert (await handle_database_error(None, exception_info.value)).status_code == 503


async def test_foreign_key_violation_is_503(factory, squad):
    with pytest.raises(DBAPIError) as exception_info:
        await factory.update_row(squad, organiser_id=uuid4())

    assert (await handle_database_error(None, exception_info.value)).status_code == 503


async def test_guest_page_asks_for_reload_when_database_is_unreachable(
    anonymous_client, app, fixture, unreachable_database_context
):
    app.state.context = unreachable_database_context

    response = await anonymous_client.get(f"/g/{fixture.guest_token}")

    assert response.status_code == 503
    assert "reload this page" in HtmlDocument(response.text).text
