import json
import re

import http_ece
import jwt
import pytest

from stumpup.notifications.push.sender import PushPlatform, PushResult, PushToken


@pytest.fixture
async def sent_request(create_sender, push_service, android_device, message, clock):
    """The request for `message`, signed at the real time so that PyJWT can check its expiry."""
    clock.frozen_at = None
    await create_sender().send(android_device.build_token(), **message)
    return push_service.calls.last.request


def test_message_is_posted_to_endpoint(sent_request, android_device):
    assert (sent_request.method, sent_request.url) == ("POST", android_device.endpoint)


def test_device_can_decrypt_message(sent_request, android_device, message):
    plaintext = http_ece.decrypt(
        sent_request.content,
        private_key=android_device.private_key,
        auth_secret=android_device.auth_secret,
    )

    assert json.loads(plaintext) == message


def test_request_has_web_push_headers(sent_request):
    expected_headers = {"content-encoding": "aes128gcm", "ttl": "86400", "urgency": "high"}
    assert expected_headers.items() <= sent_request.headers.items()


def test_vapid_token_is_signed_for_endpoint_origin(sent_request, vapid_key):
    token = re.fullmatch(r"vapid t=(.+),k=.+", sent_request.headers["authorization"]).group(1)
    public_key = jwt.Key.load(vapid_key.public_key(), "ES256")

    claims = jwt.decode(token, public_key, ["ES256"], audience="https://fcm.googleapis.com")

    assert claims["sub"] == "mailto:hello@stumpup.example"


@pytest.mark.parametrize(
    ("status_code", "expected_result"), [(201, PushResult.SENT), (404, PushResult.UNREGISTERED)]
)
async def test_status_code_determines_result(
    create_sender, push_service, android_device, message, status_code, expected_result
):
    push_service.respond(status_code)

    assert await create_sender().send(android_device.build_token(), **message) is expected_result


@pytest.mark.parametrize(
    "endpoint",
    [
        "http://fcm.googleapis.com/fcm/send/1",
        "https://fcm.googleapis.com:8443/fcm/send/1",
        "https://push.example/fcm.googleapis.com/1",
        "https://fcm.googleapis.com.push.example/1",
        "https://fcm.googleapis.com@push.example/1",
    ],
)
async def test_endpoint_on_another_origin_gets_no_request(
    create_sender, push_service, android_device, message, endpoint
):
    android_device.endpoint = endpoint

    result = await create_sender().send(android_device.build_token(), **message)

    assert (result, push_service.call_count) == (PushResult.UNREGISTERED, 0)


@pytest.mark.parametrize("public_key", [b"too short", b"\x04" * 65])
async def test_invalid_public_key_is_unregistered(
    create_sender, android_device, message, public_key
):
    token = android_device.build_token(p256dh=public_key)

    assert await create_sender().send(token, **message) is PushResult.UNREGISTERED


async def test_malformed_subscription_is_unregistered(create_sender, message):
    token = PushToken(PushPlatform.ANDROID, "not JSON")

    assert await create_sender().send(token, **message) is PushResult.UNREGISTERED
