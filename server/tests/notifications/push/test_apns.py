import json
from datetime import timedelta

import jwt
import pytest
from cryptography.hazmat.primitives.serialization import load_pem_private_key

from stumpup.notifications.push.sender import PushPlatform, PushToken

TOKEN = PushToken(PushPlatform.IOS, "a1b2c3")


@pytest.mark.parametrize(
    ("environment", "expected_host"),
    [("production", "api.push.apple.com"), ("sandbox", "api.sandbox.push.apple.com")],
)
async def test_url_has_environment_and_device_token(
    create_sender, push_service, settings, message, environment, expected_host
):
    settings.apns.environment = environment

    await create_sender().send(TOKEN, **message)

    assert push_service.calls.last.request.url == f"https://{expected_host}/3/device/a1b2c3"


async def test_payload_has_alert_and_data(create_sender, push_service, message):
    await create_sender().send(TOKEN, **message)

    assert json.loads(push_service.calls.last.request.content) == {
        "aps": {"alert": {"title": "Siân's Fives", "body": "£5.00 to pay"}, "sound": "default"},
        **message["data"],
    }


async def test_request_has_apns_headers(create_sender, push_service, message, clock):
    await create_sender().send(TOKEN, **message)

    expected_headers = {
        "apns-topic": "app.stumpup",
        "apns-push-type": "alert",
        "apns-collapse-id": "42",
        "apns-expiration": f"{(clock.get_time() + timedelta(hours=24)).timestamp():.0f}",
    }
    assert expected_headers.items() <= push_service.calls.last.request.headers.items()


async def test_provider_token_is_signed_with_apns_key(
    create_sender, push_service, message, settings, clock
):
    key = load_pem_private_key(settings.apns.private_key.get_secret_value().encode(), None)
    public_key = jwt.Key.load(key.public_key(), "ES256")

    await create_sender().send(TOKEN, **message)

    token = push_service.calls.last.request.headers["authorization"].removeprefix("bearer ")
    decoded = jwt.decode_complete(token, public_key, ["ES256"], {"verify_iat": False})
    assert decoded["header"]["kid"] == settings.apns.key_id
    assert decoded["payload"] == {"iss": settings.apns.team_id, "iat": clock.get_time().timestamp()}


@pytest.mark.parametrize(("elapsed_minutes", "expected_token_count"), [(20, 1), (59, 2)])
async def test_provider_token_is_renewed_after_20_to_60_minutes(
    create_sender, push_service, message, clock, elapsed_minutes, expected_token_count
):
    sender = create_sender()
    await sender.send(TOKEN, **message)
    clock.advance(timedelta(minutes=elapsed_minutes))

    await sender.send(TOKEN, **message)

    provider_tokens = {call.request.headers["authorization"] for call in push_service.calls}
    assert len(provider_tokens) == expected_token_count
