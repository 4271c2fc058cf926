from datetime import timedelta

import pytest

from stumpup.auth.models import AuthSession
from tests.requests import get_error


@pytest.mark.parametrize("authorization", ["", "Bearer", "Bearer unknown", "Basic c2FtOg=="])
async def test_request_without_session_is_401(anonymous_client, authorization):
    response = await anonymous_client.get("/me", headers={"Authorization": authorization})

    assert get_error(response) == (401, "unauthenticated")


async def test_token_is_not_stored_as_text(factory, player):
    token = await factory.create_session_token(player)

    [session] = await factory.list_rows(AuthSession)
    assert token not in session.model_dump_json()


async def test_session_expires_after_90_days_unused(player_client, clock):
    clock.advance(timedelta(days=90))

    response = await player_client.get("/me")

    assert response.status_code == 401


async def test_use_extends_session(player_client, clock):
    clock.advance(timedelta(days=89))
    await player_client.get("/me")
    clock.advance(timedelta(days=89))

    response = await player_client.get("/me")

    assert response.status_code == 200


async def test_sign_out_revokes_token(player_client):
    response = await player_client.delete("/auth/session")

    assert response.status_code == 204
    assert (await player_client.get("/me")).status_code == 401


async def test_sign_out_keeps_other_sessions(player_client, create_client, player):
    other_client = await create_client(player)

    await player_client.delete("/auth/session")

    assert (await other_client.get("/me")).status_code == 200
