"""The process's one LISTEN connection, which feeds the hub and reconnects when it is lost."""

import asyncio
import logging
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager, suppress
from dataclasses import dataclass

import asyncpg
from pydantic import TypeAdapter

from stumpup.events.hub import EventHub
from stumpup.events.publishing import EVENT_CHANNEL
from stumpup.events.schemas import Event

EVENT_ADAPTER = TypeAdapter[Event](Event)

logger = logging.getLogger(__name__)


async def open_listen_connection(database_url: str) -> asyncpg.Connection:
    return await asyncpg.connect(
        database_url, server_settings={"application_name": "stumpup-listener"}
    )


@dataclass(frozen=True)
class EventListener:
    open_connection: Callable[[], Awaitable[asyncpg.Connection]]
    hub: EventHub
    heartbeat_interval_seconds: float = 5
    timeout_seconds: float = 5
    reconnect_delay_seconds: float = 0.5

    @asynccontextmanager
    async def run_in_background(self) -> AsyncIterator[None]:
        task = asyncio.create_task(self._maintain_connection())
        try:
            yield
        finally:
            task.cancel()
            await asyncio.wait([task])

    async def _maintain_connection(self) -> None:
        while True:
            try:
                await self._listen_until_disconnected()
            except Exception as error:
                logger.warning("LISTEN connection failed: %r", error)
            await asyncio.sleep(self.reconnect_delay_seconds)

    async def _listen_until_disconnected(self) -> None:
        async with asyncio.timeout(self.timeout_seconds):
            connection = await self.open_connection()
        try:
            is_terminated = asyncio.Event()
            connection.add_termination_listener(lambda _: is_terminated.set())
            async with asyncio.timeout(self.timeout_seconds):
                await connection.add_listener(EVENT_CHANNEL, self._handle_notification)
            self.hub.start_listening()
            while True:
                with suppress(TimeoutError):
                    async with asyncio.timeout(self.heartbeat_interval_seconds):
                        await is_terminated.wait()
                # Raises on a terminated connection, and times out on a half-open one.
                async with asyncio.timeout(self.timeout_seconds):
                    await connection.execute("SELECT 1")
        finally:
            self.hub.stop_listening()
            connection.terminate()

    def _handle_notification(
        self, _connection: object, _process_id: int, _channel: str, payload: object
    ) -> None:
        self.hub.dispatch_event(EVENT_ADAPTER.validate_json(str(payload)))
