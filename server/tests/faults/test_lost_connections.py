import pytest

from stumpup.events.service import RECONNECT_CLOSE_CODE
from tests.events.frames import build_fixture_event, receive_close_code, receive_frame
from tests.faults.write_load import list_attendee_ids, run_write_load
from tests.requests import cancel_fixture, post_guest
from tests.waiting import wait_until

# Each termination interrupts the writers at different statements.
TERMINATION_COUNT = 3


async def retry_until_success(send_request):
    async def is_request_successful():
        return (await send_request()).is_success

    await wait_until(is_request_successful)


@pytest.fixture
async def interrupted_load(organiser_client, fixture, terminate_database_connections):
    async with run_write_load(organiser_client, fixture) as load:
        for _ in range(TERMINATION_COUNT):
            await terminate_database_connections()
            await load.wait_for_writes()
    return load


async def test_no_acknowledged_write_is_lost(organiser_client, fixture, interrupted_load):
    stored_ids = await list_attendee_ids(organiser_client, fixture)

    assert interrupted_load.list_acknowledged_ids() <= stored_ids


def test_interrupted_write_is_503(interrupted_load):
    assert set(interrupted_load.status_codes_by_guest_id.values()) == {200, 503}


async def test_socket_closes_with_reconnect_code(
    open_ready_socket, player_client, terminate_database_connections
):
    socket = await open_ready_socket(player_client)

    await terminate_database_connections()

    assert await receive_close_code(socket) == RECONNECT_CLOSE_CODE


async def test_live_updates_resume(
    open_ready_socket, organiser_client, player_client, fixture, terminate_database_connections
):
    closed_socket = await open_ready_socket(player_client)
    await terminate_database_connections()
    await receive_close_code(closed_socket)
    socket = await open_ready_socket(player_client)

    await retry_until_success(lambda: post_guest(organiser_client, fixture))

    assert await receive_frame(socket) == build_fixture_event(fixture)


async def test_delivery_resumes(
    organiser_client, player, fixture, mail_server, wait_for_emails, terminate_database_connections
):
    await terminate_database_connections()

    await retry_until_success(lambda: cancel_fixture(organiser_client, fixture))

    [email] = await wait_for_emails(player)
    assert email.subject.startswith("Fixture cancelled")
