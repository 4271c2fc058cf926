import json

import pytest
from sqlalchemy.exc import DBAPIError

from stumpup.error_handlers import handle_database_error

MAX_BODY_SIZE = 64 * 1024


def build_body(size):
    return json.dumps({"displayName": "Danny"}).ljust(size).encode()


async def stream_body(size):
    body = build_body(size)
    for offset in range(0, size, 4096):
        yield body[offset : offset + 4096]


@pytest.mark.parametrize("method", ["GET", "HEAD"])
async def test_health_route_needs_no_session(anonymous_client, method):
    response = await anonymous_client.request(method, "/health")

    assert response.status_code == 200


@pytest.mark.parametrize("create_content", [build_body, stream_body])
@pytest.mark.parametrize(
    ("size", "expected_status"), [(MAX_BODY_SIZE, 200), (MAX_BODY_SIZE + 1, 413)]
)
async def test_body_is_limited_to_64_kb(player_client, create_content, size, expected_status):
    headers = {"Content-Type": "application/json"}

    response = await player_client.patch("/me", content=create_content(size), headers=headers)

    assert response.status_code == expected_status


async def test_lost_database_connection_is_503(player_client, terminate_database_connections):
    await terminate_database_connections()

    response = await player_client.get("/me")

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


async def test_retry_succeeds_after_lost_connection(player_client, terminate_database_connections):
    await terminate_database_connections()
    await player_client.get("/me")

    response = await player_client.get("/me")

    assert response.status_code == 200


async def test_unreachable_database_is_503(player_client, app, unreachable_database_context):
    app.state.context = unreachable_database_context

    response = await player_client.get("/me")

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


async def test_failed_statement_is_not_converted_to_503():
    error = DBAPIError("SELECT 1 / 0", params=None, orig=ZeroDivisionError())

    with pytest.raises(DBAPIError):
        await handle_database_error(None, error)
