import asyncio
import json

import pytest
from websockets import ConnectionClosed

from tests.waiting import WAIT_TIMEOUT_SECONDS


def build_fixture_event(fixture):
    return {"type": "squad_changed", "squadId": str(fixture.squad_id), "fixtureId": str(fixture.id)}


async def send_token_frame(socket, client):
    token = client.headers["Authorization"].removeprefix("Bearer ")
    await socket.send(json.dumps({"token": token}))


async def receive_frame(socket):
    return json.loads(await asyncio.wait_for(socket.recv(), WAIT_TIMEOUT_SECONDS))


async def receive_close_code(socket):
    """Return the code with which the server closes `socket`. Fail if a frame arrives first."""
    with pytest.raises(ConnectionClosed):
        await receive_frame(socket)
    return socket.close_code
