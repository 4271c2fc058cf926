import os
import re
import signal
import socket
import subprocess
import sys
from contextlib import ExitStack

import httpx
import pytest
from sqlalchemy import text

from tests.waiting import WAIT_TIMEOUT_SECONDS


@pytest.fixture
def start_server(pytestconfig):
    with ExitStack() as exit_stack:

        def start_process(**environment):
            process = subprocess.Popen(
                [sys.executable, "-m", "dev", "--temporary-database"],
                cwd=pytestconfig.rootpath,
                env=os.environ | {"PORT": "0"} | environment,
                stdout=subprocess.PIPE,
                stderr=subprocess.STDOUT,
                text=True,
            )
            exit_stack.enter_context(process)
            exit_stack.callback(process.terminate)
            return process

        yield start_process


def read_startup_line(process):
    pattern = r"Stump Up server: (?P<base_url>\S+) \(database (?P<database_name>\w+)\)"
    return re.match(pattern, process.stdout.readline())


def test_output_after_the_address_is_only_the_sign_in_code(start_server):
    process = start_server()
    base_url = read_startup_line(process)["base_url"]
    with httpx.Client(base_url=base_url, timeout=WAIT_TIMEOUT_SECONDS) as client:
        client.post("/auth/email/start", json={"email": "sam@example.com"})
        [email] = client.get("/dev/emails").json()

    process.terminate()

    code = email["subject"].split()[0]
    assert process.stdout.read() == f"Sign-in code for sam@example.com: {code}\n"


@pytest.mark.parametrize("signal_number", [signal.SIGINT, signal.SIGTERM])
async def test_signal_drops_the_temporary_database(start_server, engine, signal_number):
    process = start_server()
    database_name = read_startup_line(process)["database_name"]

    process.send_signal(signal_number)
    process.wait(WAIT_TIMEOUT_SECONDS)

    async with engine.connect() as connection:
        database_names = await connection.scalars(text("SELECT datname FROM pg_database"))
    assert database_name not in database_names.all()


def test_unreachable_postgresql_is_reported_in_one_line(start_server, tmp_path):
    process = start_server(DATABASE_URL=f"postgresql:///stumpup_dev?host={tmp_path}")

    [message] = process.stdout.readlines()

    assert "start it, or set DATABASE_URL" in message


def test_port_in_use_is_reported_in_one_line(start_server):
    with socket.create_server(("127.0.0.1", 0)) as other_server:
        process = start_server(PORT=str(other_server.getsockname()[1]))

        [message] = process.stdout.readlines()

    assert "set PORT" in message
