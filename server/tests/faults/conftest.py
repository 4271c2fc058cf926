"""Two production server processes, with a database of their own that is never emptied.

HTTP clients use `first_server` and sockets use `second_server`, so every event crosses processes.
"""

import asyncio
import socket
from contextlib import AsyncExitStack, asynccontextmanager, suppress

import pytest
from httpx import AsyncClient, Limits
from sqlalchemy import text
from websockets import ConnectionClosed
from websockets.asyncio.client import connect

from dev.databases import create_temporary_database
from dev.processes import build_server_environment, run_server_process
from dev.smtp_sink import build_sink_settings, run_smtp_sink
from stumpup.clock import SystemClock
from stumpup.database import create_engine, create_session_factory
from tests.events.frames import receive_frame, send_token_frame
from tests.waiting import WAIT_TIMEOUT_SECONDS, wait_until


@pytest.fixture(scope="package")
async def database_url():
    async with create_temporary_database() as url:
        yield url


@pytest.fixture
async def engine(database_url):
    engine = create_engine(database_url)
    yield engine
    await engine.dispose()


@pytest.fixture
def session_factory(engine):
    return create_session_factory(engine)


@pytest.fixture
def clock():
    return SystemClock()


@pytest.fixture(scope="package")
def smtp_port():
    """A port that stays reserved, and refuses connections, while no sink runs."""
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        bound_socket.setsockopt(socket.SOL_SOCKET, socket.SO_REUSEPORT, 1)
        yield bound_socket.getsockname()[1]


@pytest.fixture
def run_mail_server(mailbox, smtp_port):
    return lambda: run_smtp_sink(mailbox, smtp_port)


@pytest.fixture
async def mail_server(run_mail_server):
    async with run_mail_server():
        yield


@pytest.fixture
def wait_for_emails(mailbox):
    return lambda user: wait_until(
        lambda: [email for email in mailbox.emails if email.to == user.email]
    )


@pytest.fixture(scope="package")
async def start_missing_servers(database_url, smtp_port, tmp_path_factory):
    environment = build_server_environment(database_url, build_sink_settings(smtp_port))
    servers = []

    async def start_server():
        log_path = tmp_path_factory.mktemp("server") / "output.log"
        server = await exit_stack.enter_async_context(run_server_process(environment, log_path))
        servers.append(server)

    async def start_servers():
        servers[:] = [server for server in servers if server.process.returncode is None]
        await asyncio.gather(*(start_server() for _ in range(2 - len(servers))))
        return list(servers)

    async with AsyncExitStack() as exit_stack:
        yield start_servers


@pytest.fixture(autouse=True)
async def servers(start_missing_servers):
    return await start_missing_servers()


@pytest.fixture
def first_server(servers):
    return servers[0]


@pytest.fixture
def second_server(servers):
    return servers[1]


@pytest.fixture
def create_client(factory, first_server):
    async def create_authenticated_client(user, server=first_server):
        token = await factory.create_session_token(user)
        return AsyncClient(
            base_url=server.base_url,
            headers={"Authorization": f"Bearer {token}"},
            timeout=WAIT_TIMEOUT_SECONDS,
            # A reused connection could race with uvicorn's keep-alive timeout.
            limits=Limits(max_keepalive_connections=0),
            trust_env=False,
        )

    return create_authenticated_client


@pytest.fixture
async def organiser(factory):
    return await factory.create_user("Alex Doyle")


@pytest.fixture
async def player(factory):
    return await factory.create_user("Dan Hughes")


@pytest.fixture
async def start_handshake(second_server):
    async def send_client_token(client, server=second_server):
        websocket = await exit_stack.enter_async_context(connect(server.events_url, proxy=None))
        await send_token_frame(websocket, client)
        return websocket

    async with AsyncExitStack() as exit_stack:
        yield send_client_token


@pytest.fixture
def open_ready_socket(start_handshake):
    """Reconnects until the handshake succeeds, as the app does."""

    async def attempt_handshake(*arguments):
        with suppress(ConnectionClosed):
            websocket = await start_handshake(*arguments)
            assert await receive_frame(websocket) == {"type": "ready"}
            return websocket

    return lambda *arguments: wait_until(lambda: attempt_handshake(*arguments))


@pytest.fixture
def add_check_constraint(engine):
    """Makes writes fail with an error whose detail holds every value of the row."""

    async def execute_statement(statement):
        async with engine.begin() as connection:
            await connection.execute(text(statement))

    @asynccontextmanager
    async def add_temporary_constraint(table_name, condition):
        alter_table = f"ALTER TABLE {table_name}"
        await execute_statement(f"{alter_table} ADD CONSTRAINT fault CHECK ({condition}) NOT VALID")
        try:
            yield
        finally:
            await execute_statement(f"{alter_table} DROP CONSTRAINT fault")

    return add_temporary_constraint


@pytest.fixture
def wait_for_log(servers):
    """Returns what both servers have logged during the test, once it has `expected_text`."""
    offsets = {server.log_path: len(server.log_path.read_text()) for server in servers}

    def read_logs():
        return [log_path.read_text()[offset:] for log_path, offset in offsets.items()]

    async def wait_for_text(expected_text, server_count=1):
        await wait_until(lambda: sum(expected_text in log for log in read_logs()) >= server_count)
        return "".join(read_logs())

    return wait_for_text
