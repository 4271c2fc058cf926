from contextlib import asynccontextmanager
from dataclasses import replace
from itertools import count

import pytest

from stumpup.events.schemas import InboxChangedEvent, SquadChangedEvent
from tests.events.frames import receive_close_code, receive_frame
from tests.requests import remove_member


@pytest.fixture
def squad_event(squad):
    return SquadChangedEvent(squad_id=squad.id, fixture_id=None)


@pytest.fixture
def remove_player(organiser_client, squad, player):
    async def delete_membership():
        response = await remove_member(organiser_client, squad, player)
        response.raise_for_status()

    return delete_membership


@pytest.fixture
def interrupt_handshake(served_app, session_factory, player_socket):
    def schedule_access_change(change_access, *, after_query_count):
        """Run `change_access` between two queries of the player's next handshake."""
        query_counts = count(1)

        @asynccontextmanager
        async def open_db_session():
            async with session_factory() as db_session:
                yield db_session
            if next(query_counts) == after_query_count:
                await change_access()
                # The earlier socket closes once the server has dispatched the access change.
                await player_socket.wait_closed()

        context = served_app.state.context
        served_app.state.context = replace(context, session_factory=open_db_session)

    return schedule_access_change


async def test_sign_out_closes_socket(player_socket, player_client, commit_events, squad_event):
    await player_client.delete("/auth/session")
    await commit_events(squad_event)

    assert await receive_close_code(player_socket) == 1012


async def test_account_deletion_closes_socket(player_socket, player_client):
    await player_client.delete("/me")

    assert await receive_close_code(player_socket) == 1012


async def test_removal_closes_socket(player_socket, remove_player, commit_events, squad_event):
    await remove_player()
    await commit_events(squad_event)

    assert await receive_close_code(player_socket) == 1012


async def test_removal_is_a_squad_change_for_other_members(
    open_ready_socket, organiser_client, remove_player
):
    socket = await open_ready_socket(organiser_client)

    await remove_player()

    assert (await receive_frame(socket))["type"] == "squad_changed"


@pytest.mark.parametrize(("query_count", "expected_code"), [(1, 4401), (2, 1012), (3, 1012)])
async def test_sign_out_during_handshake_closes_socket(
    interrupt_handshake, start_handshake, player_client, query_count, expected_code
):
    interrupt_handshake(
        lambda: player_client.delete("/auth/session"), after_query_count=query_count
    )

    socket = await start_handshake(player_client)

    assert await receive_close_code(socket) == expected_code


@pytest.mark.parametrize("query_count", [2, 3])
async def test_removal_after_registration_closes_socket(
    interrupt_handshake, start_handshake, player_client, remove_player, query_count
):
    interrupt_handshake(remove_player, after_query_count=query_count)

    socket = await start_handshake(player_client)

    assert await receive_close_code(socket) == 1012


async def test_removal_before_registration_excludes_squad(
    interrupt_handshake,
    open_ready_socket,
    player_client,
    player,
    remove_player,
    commit_events,
    squad_event,
):
    interrupt_handshake(remove_player, after_query_count=1)
    socket = await open_ready_socket(player_client)

    await commit_events(squad_event, InboxChangedEvent(user_id=player.id))

    assert (await receive_frame(socket))["type"] == "inbox_changed"
