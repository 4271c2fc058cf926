"""Access is revoked on one process while the user's socket is open on the other."""

import pytest

from stumpup.events.service import RECONNECT_CLOSE_CODE, UNAUTHENTICATED_CLOSE_CODE
from tests.events.frames import receive_close_code, receive_frame
from tests.requests import post_guest, remove_member


@pytest.fixture
async def player_socket(open_ready_socket, player_client, squad):
    return await open_ready_socket(player_client)


async def test_removed_members_socket_closes_without_an_event(
    organiser_client, player_socket, player, squad, fixture
):
    await remove_member(organiser_client, squad, player)
    await post_guest(organiser_client, fixture)

    assert await receive_close_code(player_socket) == RECONNECT_CLOSE_CODE


async def test_removed_members_new_socket_receives_no_squad_event(
    open_ready_socket, organiser_client, player_client, player_socket, player, squad, fixture
):
    await remove_member(organiser_client, squad, player)
    await receive_close_code(player_socket)
    socket = await open_ready_socket(player_client)

    await post_guest(organiser_client, fixture)
    # Events arrive in commit order, so a squad event would precede this inbox event.
    await player_client.post("/notifications/read")

    assert (await receive_frame(socket))["type"] == "inbox_changed"


async def test_signed_out_users_socket_closes_without_an_event(
    organiser_client, player_client, player_socket, fixture
):
    await player_client.delete("/auth/session")
    await post_guest(organiser_client, fixture)

    assert await receive_close_code(player_socket) == RECONNECT_CLOSE_CODE


async def test_signed_out_user_cannot_reconnect(start_handshake, player_client):
    await player_client.delete("/auth/session")

    socket = await start_handshake(player_client)

    assert await receive_close_code(socket) == UNAUTHENTICATED_CLOSE_CODE
