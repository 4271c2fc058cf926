"""Runs the server on loopback, with fakes for the clock, mail, push and social sign-in."""

import argparse
import asyncio
import os
import signal
import socket
import sys
from collections.abc import Callable
from contextlib import AsyncExitStack
from types import FrameType

import asyncpg
import uvicorn
from sqlalchemy import make_url

from dev.app import build_dev_settings, create_dev_app
from dev.databases import (
    create_database_if_missing,
    create_temporary_database,
    get_dev_database_url,
    migrate_database,
)
from dev.fakes import Fakes
from dev.seed.loading import seed_database_if_empty
from dev.smtp_sink import run_smtp_sink

HOST = "127.0.0.1"
DEFAULT_PORT = 8000


class GracefulServer(uvicorn.Server):
    """Ignores a repeated SIGINT: npm forwards Ctrl+C, which Uvicorn would take as a forced exit."""

    def handle_exit(self, sig: int, frame: FrameType | None) -> None:
        self.should_exit = True


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m dev", description=__doc__)
    parser.add_argument(
        "--temporary-database",
        action="store_true",
        help="serve an empty database, and drop it on SIGINT or SIGTERM",
    )
    return parser.parse_args()


def open_server_socket(port: int) -> socket.socket:
    try:
        return socket.create_server((HOST, port))
    except OSError:
        sys.exit(f"Cannot listen on {HOST}:{port}: stop the process that uses it, or set PORT.")


async def prepare_database(exit_stack: AsyncExitStack, *, is_temporary: bool) -> str:
    """Return the URL of a migrated database. `exit_stack` drops a temporary one."""
    database_url = get_dev_database_url()
    try:
        if is_temporary:
            return await exit_stack.enter_async_context(create_temporary_database())
        await create_database_if_missing(database_url)
    except (OSError, asyncpg.PostgresError) as error:
        sys.exit(
            f"Cannot use PostgreSQL at {make_url(database_url)} ({error}): start it, "
            "or set DATABASE_URL to postgresql://USER:PASSWORD@HOST:PORT/stumpup_dev."
        )
    await migrate_database(database_url)
    return database_url


def set_exit_handler(handler: Callable[[int, FrameType | None], None]) -> None:
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        signal.signal(signal_number, handler)


async def run_server(port: int, *, is_database_temporary: bool) -> None:
    # During startup, the default handlers would exit without dropping a temporary database.
    exit_requested = asyncio.Event()
    set_exit_handler(lambda *_: exit_requested.set())

    async with AsyncExitStack() as exit_stack:
        server_socket = exit_stack.enter_context(open_server_socket(port))
        base_url = f"http://{HOST}:{server_socket.getsockname()[1]}"
        database_url = await prepare_database(exit_stack, is_temporary=is_database_temporary)
        fakes = Fakes()
        smtp_settings = await exit_stack.enter_async_context(run_smtp_sink(fakes.mailbox))
        app = create_dev_app(build_dev_settings(database_url, base_url, smtp_settings), fakes)
        if not is_database_temporary:
            await seed_database_if_empty(app.state.context.session_factory, fakes.clock.get_time())
        server = GracefulServer(uvicorn.Config(app, log_level="warning"))
        set_exit_handler(server.handle_exit)
        if not exit_requested.is_set():
            database_name = make_url(database_url).database
            print(f"Stump Up server: {base_url} (database {database_name})", flush=True)
            await server.serve([server_socket])


if __name__ == "__main__":
    arguments = parse_arguments()
    port = int(os.environ.get("PORT", DEFAULT_PORT))
    asyncio.run(run_server(port, is_database_temporary=arguments.temporary_database))
