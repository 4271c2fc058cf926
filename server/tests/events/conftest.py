"""Sockets connect to a real uvicorn server, which shares only PostgreSQL with the HTTP clients."""

from contextlib import AsyncExitStack

import pytest
from websockets.asyncio.client import connect

from stumpup.app import create_app
from stumpup.events.publishing import publish_events
from tests.events.frames import receive_frame, send_token_frame
from tests.servers import serve_app


@pytest.fixture
def served_app(settings, clock, push_sender, signing_keys):
    return create_app(settings, clock, push_sender, signing_keys)


@pytest.fixture
async def open_socket(served_app):
    async with serve_app(served_app) as address, AsyncExitStack() as sockets:
        yield lambda: sockets.enter_async_context(connect(f"ws://{address}/events", proxy=None))


@pytest.fixture
def start_handshake(open_socket):
    async def send_client_token(client):
        socket = await open_socket()
        await send_token_frame(socket, client)
        return socket

    return send_client_token


@pytest.fixture
def open_ready_socket(start_handshake):
    async def complete_handshake(client):
        socket = await start_handshake(client)
        assert await receive_frame(socket) == {"type": "ready"}
        return socket

    return complete_handshake


@pytest.fixture
async def player_socket(open_ready_socket, player_client, squad):
    return await open_ready_socket(player_client)


@pytest.fixture
def commit_events(session_factory):
    async def publish_in_transaction(*events):
        async with session_factory.begin() as db_session:
            await publish_events(db_session, events)

    return publish_in_transaction
