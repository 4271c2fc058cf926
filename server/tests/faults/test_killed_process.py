import pytest

from dev.processes import kill_process
from tests.events.frames import build_fixture_event, receive_close_code, receive_frame
from tests.faults.write_load import list_attendee_ids, run_write_load
from tests.requests import post_guest


@pytest.fixture
async def second_server_client(create_client, organiser, second_server):
    return await create_client(organiser, second_server)


async def test_no_acknowledged_write_is_lost(
    organiser_client, second_server_client, first_server, fixture
):
    async with run_write_load(organiser_client, fixture) as load:
        await kill_process(first_server.process)

    assert load.list_acknowledged_ids() <= await list_attendee_ids(second_server_client, fixture)


async def test_live_updates_resume_on_other_process(
    open_ready_socket, player_client, second_server_client, first_server, fixture
):
    closed_socket = await open_ready_socket(player_client, first_server)
    await kill_process(first_server.process)
    await receive_close_code(closed_socket)
    socket = await open_ready_socket(player_client)

    await post_guest(second_server_client, fixture)

    assert await receive_frame(socket) == build_fixture_event(fixture)
