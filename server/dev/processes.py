"""Runs the production entry point in child processes on loopback."""

import asyncio
import os
import re
import sys
from collections.abc import AsyncIterator, Mapping
from contextlib import AsyncExitStack, asynccontextmanager
from dataclasses import dataclass
from pathlib import Path

from stumpup.settings import SmtpSettings

SERVER_DIRECTORY = Path(__file__).parent.parent
UVICORN_ARGUMENTS = (
    "-m",
    "uvicorn",
    "--host=127.0.0.1",
    "--port=0",
    "--ws-per-message-deflate=false",
)
ADDRESS_PATTERN = re.compile(r"Uvicorn running on http://(\S+) ")
STARTUP_TIMEOUT_SECONDS = 120
POLL_INTERVAL_SECONDS = 0.05


@dataclass(frozen=True)
class ServerProcess:
    process: asyncio.subprocess.Process
    address: str
    log_path: Path

    @property
    def base_url(self) -> str:
        return f"http://{self.address}"

    @property
    def events_url(self) -> str:
        return f"ws://{self.address}/events"


def build_server_environment(database_url: str, smtp_settings: SmtpSettings) -> dict[str, str]:
    """Inherit only PostgreSQL's variables, so that no push or sign-in provider is configured."""
    return {name: value for name, value in os.environ.items() if name.startswith("PG")} | {
        "DATABASE_URL": database_url,
        "PUBLIC_BASE_URL": "https://stumpup.example",
        "SECRET_KEY": "child-process-secret-key-of-stump-up",
        "SMTP": smtp_settings.model_dump_json(),
    }


async def kill_process(process: asyncio.subprocess.Process) -> None:
    """Send SIGKILL unless `process` has exited, and wait for its exit."""
    if process.returncode is None:
        process.kill()
    await process.wait()


async def _wait_for_address(process: asyncio.subprocess.Process, log_path: Path) -> str:
    async with asyncio.timeout(STARTUP_TIMEOUT_SECONDS):
        while True:
            log_text = await asyncio.to_thread(log_path.read_text)
            if match := ADDRESS_PATTERN.search(log_text):
                return match[1]
            if process.returncode is not None:
                raise RuntimeError(f"uvicorn exited with code={process.returncode}:\n{log_text}")
            await asyncio.sleep(POLL_INTERVAL_SECONDS)


@asynccontextmanager
async def run_server_process(
    environment: Mapping[str, str], log_path: Path, app_path: str = "stumpup.main:app"
) -> AsyncIterator[ServerProcess]:
    """Yield a server that listens on a free port and writes its output to `log_path`.

    `environment` can also set uvicorn's options, such as `UVICORN_ACCESS_LOG=false`.
    """
    async with AsyncExitStack() as exit_stack:
        process = await asyncio.create_subprocess_exec(
            sys.executable,
            *UVICORN_ARGUMENTS,
            app_path,
            cwd=SERVER_DIRECTORY,
            env=environment,
            stdout=exit_stack.enter_context(await asyncio.to_thread(log_path.open, "wb")),
            stderr=asyncio.subprocess.STDOUT,
        )
        exit_stack.push_async_callback(kill_process, process)
        yield ServerProcess(process, await _wait_for_address(process, log_path), log_path)
