import asyncio
import json

import pytest

from stumpup.app import create_app
from stumpup.notifications.push.sender import PushResult
from tests.requests import cancel_fixture
from tests.waiting import WAIT_TIMEOUT_SECONDS

MAX_BODY_SIZE = 64 * 1024


class QueuePushSender:
    def __init__(self):
        self.tokens = asyncio.Queue()

    async def send(self, token, title, body, data):
        self.tokens.put_nowait(token.value)
        return PushResult.SENT


def build_body(size):
    return json.dumps({"displayName": "Danny"}).ljust(size).encode()


async def stream_body(size):
    body = build_body(size)
    for offset in range(0, size, 4096):
        yield body[offset : offset + 4096]


async def test_lifespan_runs_background_jobs(
    organiser_client, player_client, fixture, unpaid_attendee, settings, clock, signing_keys
):
    push_sender = QueuePushSender()
    app = create_app(settings, clock, push_sender, signing_keys)
    await player_client.put("/me/push-token", json={"platform": "ios", "token": "a1b2"})
    await cancel_fixture(organiser_client, fixture)

    async with app.router.lifespan_context(app):
        delivered_token = await asyncio.wait_for(push_sender.tokens.get(), WAIT_TIMEOUT_SECONDS)

    assert delivered_token == "a1b2"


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
