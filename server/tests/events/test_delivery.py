from uuid import uuid4

from stumpup.events.publishing import publish_squad_change
from stumpup.events.schemas import InboxChangedEvent, SquadChangedEvent
from tests.events.frames import receive_close_code, receive_frame


async def test_member_receives_squad_change(player_socket, commit_events, squad):
    fixture_id = uuid4()

    await commit_events(SquadChangedEvent(squad_id=squad.id, fixture_id=fixture_id))

    assert await receive_frame(player_socket) == {
        "type": "squad_changed",
        "squadId": str(squad.id),
        "fixtureId": str(fixture_id),
    }


async def test_change_to_another_squad_is_not_received(
    open_ready_socket, player_client, commit_events, factory, organiser, squad
):
    other_squad = await factory.create_squad(organiser)
    socket = await open_ready_socket(player_client)

    await commit_events(
        SquadChangedEvent(squad_id=other_squad.id, fixture_id=None),
        SquadChangedEvent(squad_id=squad.id, fixture_id=None),
    )

    assert (await receive_frame(socket))["squadId"] == str(squad.id)


async def test_inbox_change_reaches_only_its_user(player_socket, commit_events, organiser, player):
    await commit_events(
        InboxChangedEvent(user_id=organiser.id), InboxChangedEvent(user_id=player.id)
    )

    assert await receive_frame(player_socket) == {"type": "inbox_changed", "userId": str(player.id)}


async def test_rolled_back_change_is_not_received(
    player_socket, commit_events, session_factory, squad, player
):
    async with session_factory() as db_session:
        await publish_squad_change(db_session, squad.id)
        await db_session.rollback()

    await commit_events(InboxChangedEvent(user_id=player.id))

    assert (await receive_frame(player_socket))["type"] == "inbox_changed"


async def test_later_client_frames_are_ignored(player_socket, commit_events, player):
    await player_socket.send("text")
    await player_socket.send(b"binary")

    await commit_events(InboxChangedEvent(user_id=player.id))

    assert (await receive_frame(player_socket))["type"] == "inbox_changed"


async def test_lost_listen_connection_closes_socket(player_socket, terminate_database_connections):
    await terminate_database_connections()

    assert await receive_close_code(player_socket) == 1012


async def test_events_resume_after_lost_listen_connection(
    player_socket,
    open_ready_socket,
    player_client,
    player,
    commit_events,
    terminate_database_connections,
):
    await terminate_database_connections(application_name="stumpup-listener")
    await receive_close_code(player_socket)
    new_socket = await open_ready_socket(player_client)

    await commit_events(InboxChangedEvent(user_id=player.id))

    assert (await receive_frame(new_socket))["type"] == "inbox_changed"
