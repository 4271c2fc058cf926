from dataclasses import replace
from datetime import timedelta

import pytest

from tests.events.frames import receive_close_code, receive_frame


async def test_valid_token_receives_ready(start_handshake, player_client):
    socket = await start_handshake(player_client)

    assert await receive_frame(socket) == {"type": "ready"}


@pytest.mark.parametrize(
    "frame", ['{"token": "unknown"}', '{"token": null}', "{}", "not JSON", b"\xff"]
)
async def test_invalid_first_frame_closes_with_4401(open_socket, frame):
    socket = await open_socket()

    await socket.send(frame)

    assert await receive_close_code(socket) == 4401


async def test_expired_session_closes_with_4401(start_handshake, player_client, clock):
    clock.advance(timedelta(days=90))

    socket = await start_handshake(player_client)

    assert await receive_close_code(socket) == 4401


async def test_missing_first_frame_times_out(open_socket, served_app):
    served_app.state.context.event_hub.handshake_timeout_seconds = 0

    socket = await open_socket()

    assert await receive_close_code(socket) == 1013


async def test_unreachable_database_closes_with_1013(
    start_handshake, served_app, player_client, unreachable_database_context
):
    served_app.state.context = unreachable_database_context

    socket = await start_handshake(player_client)

    assert await receive_close_code(socket) == 1013


async def test_ready_socket_holds_no_database_connection(
    open_ready_socket, served_app, player_client, session_factory, engine
):
    # Background jobs keep the app's own engine, so only the socket uses `engine`.
    served_app.state.context = replace(served_app.state.context, session_factory=session_factory)

    await open_ready_socket(player_client)

    assert engine.pool.checkedout() == 0
