"""What the senders of both platforms have in common."""

import httpx
import pytest

from stumpup.notifications.push.sender import PushPlatform, PushResult, PushToken

FAILURES = [
    httpx.Response(400, json={"reason": "BadDeviceToken"}),
    httpx.Response(403),
    httpx.Response(429),
    httpx.Response(503),
    httpx.ConnectTimeout,
    httpx.ReadTimeout,
    httpx.RemoteProtocolError,
]


@pytest.fixture(params=list(PushPlatform))
def token(request, android_device):
    if request.param is PushPlatform.ANDROID:
        return android_device.build_token()
    return PushToken(PushPlatform.IOS, "device-secret")


async def test_accepted_message_is_sent(create_sender, token, message):
    assert await create_sender().send(token, **message) is PushResult.SENT


async def test_status_410_is_unregistered(create_sender, push_service, token, message):
    push_service.respond(410)

    assert await create_sender().send(token, **message) is PushResult.UNREGISTERED


@pytest.mark.parametrize("failure", FAILURES, ids=repr)
async def test_refusal_or_timeout_is_failed(create_sender, push_service, token, message, failure):
    push_service.side_effect = [failure]

    assert await create_sender().send(token, **message) is PushResult.FAILED


@pytest.mark.parametrize("failure", [httpx.Response(429), httpx.ReadTimeout], ids=repr)
async def test_failure_is_logged_without_token(
    create_sender, push_service, token, message, failure, caplog
):
    push_service.side_effect = [failure]

    await create_sender().send(token, **message)

    [log_message] = caplog.messages
    assert "device-secret" not in log_message


async def test_redirect_is_not_followed(create_sender, push_service, token, message):
    push_service.respond(307, headers={"Location": "https://push.example/"})

    await create_sender().send(token, **message)

    assert push_service.call_count == 1


async def test_unconfigured_platform_is_failed(create_sender, settings, token, message):
    settings.apns = settings.web_push = None

    assert await create_sender().send(token, **message) is PushResult.FAILED
