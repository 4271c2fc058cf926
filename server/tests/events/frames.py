import asyncio
import json

import pytest
from websockets import ConnectionClosed

# Only bounds a failing test.
RECEIVE_TIMEOUT_SECONDS = 30


async def receive_frame(socket):
    return json.loads(await asyncio.wait_for(socket.recv(), RECEIVE_TIMEOUT_SECONDS))


async def receive_close_code(socket):
    """Return the code with which the server closes `socket`. Fail if a frame arrives first."""
    with pytest.raises(ConnectionClosed):
        await receive_frame(socket)
    return socket.close_code
