import asyncio
import json

import pytest

from stumpup.auth.models import AuthSession

SUBSCRIPTION = {
    "endpoint": "https://fcm.googleapis.com/fcm/send/abc:123",
    "keys": {"p256dh": "BPub-lic_Key", "auth": "c2VjcmV0"},
}


async def put_token(client, token, platform="ios"):
    return await client.put("/me/push-token", json={"platform": platform, "token": token})


async def list_registrations(factory):
    return [
        (session.user_id, session.push_platform, session.push_token)
        for session in await factory.list_rows(AuthSession)
        if session.push_token
    ]


async def test_new_device_token_replaces_previous(player_client, player, factory):
    await put_token(player_client, "a1b2")

    await put_token(player_client, "c3d4")

    assert await list_registrations(factory) == [(player.id, "ios", "c3d4")]


async def test_android_subscription_is_stored(player_client, factory):
    await put_token(player_client, json.dumps(SUBSCRIPTION), "android")

    [(_, platform, token)] = await list_registrations(factory)
    assert (platform, json.loads(token)) == ("android", SUBSCRIPTION)


async def test_token_moves_to_latest_session(organiser_client, player_client, player, factory):
    await put_token(organiser_client, "a1b2")

    await put_token(player_client, "a1b2")

    assert await list_registrations(factory) == [(player.id, "ios", "a1b2")]


async def test_reformatted_subscription_is_same_token(organiser_client, player_client, factory):
    await put_token(organiser_client, json.dumps(SUBSCRIPTION), "android")

    await put_token(player_client, json.dumps(SUBSCRIPTION, indent=2, sort_keys=True), "android")

    assert len(await list_registrations(factory)) == 1


async def test_concurrent_registrations_leave_token_on_one_session(create_client, player, factory):
    clients = [await create_client(player) for _ in range(10)]

    await asyncio.gather(*(put_token(client, "a1b2") for client in clients))

    assert len(await list_registrations(factory)) == 1


@pytest.mark.parametrize("path", ["/me/push-token", "/auth/session"])
async def test_delete_removes_only_that_sessions_token(
    player_client, create_client, player, factory, path
):
    await put_token(player_client, "a1b2")
    await put_token(await create_client(player), "c3d4")

    await player_client.delete(path)

    assert await list_registrations(factory) == [(player.id, "ios", "c3d4")]


async def test_delete_without_token_succeeds(player_client):
    response = await player_client.delete("/me/push-token")

    assert response.status_code == 204


@pytest.mark.parametrize(
    ("platform", "token", "expected_error"),
    [
        ("ios", "", "push_token_invalid"),
        ("ios", "a1/../b2", "push_token_invalid"),
        ("ios", "a1b2\n", "push_token_invalid"),
        pytest.param("ios", "a" * 2049, "string_too_long", id="too long"),
        ("android", "a1b2", "push_token_invalid"),
        ("android", json.dumps(SUBSCRIPTION | {"keys": {}}), "push_token_invalid"),
        ("android", json.dumps(SUBSCRIPTION | {"endpoint": "\0"}), "push_token_invalid"),
    ],
)
async def test_invalid_token_is_field_error(player_client, platform, token, expected_error):
    response = await put_token(player_client, token, platform)

    assert response.json()["fields"] == {"token": expected_error}
