import asyncio
from dataclasses import dataclass, field
from uuid import uuid4

import pytest

from stumpup.events.hub import EventHub, Subscription
from stumpup.events.listener import EventListener
from tests.waiting import WAIT_TIMEOUT_SECONDS


@dataclass
class FakeConnection:
    """While `is_half_open`, queries never return. While `is_refused`, opening fails."""

    is_half_open: bool = False
    is_refused: bool = False
    refusals: asyncio.Queue = field(default_factory=asyncio.Queue)

    async def open(self):
        if self.is_refused:
            self.refusals.put_nowait(None)
            raise ConnectionRefusedError
        return self

    async def execute(self, statement):
        if self.is_half_open:
            await asyncio.Future()

    async def add_listener(self, channel, callback):
        pass

    def add_termination_listener(self, callback):
        pass

    def terminate(self):
        self.is_half_open = False


@pytest.fixture
def connection():
    return FakeConnection()


@pytest.fixture
async def hub(connection):
    listener = EventListener(
        connection.open,
        EventHub(),
        heartbeat_interval_seconds=0,
        timeout_seconds=0,
        reconnect_delay_seconds=0,
    )
    async with listener.run_in_background():
        yield listener.hub


@pytest.fixture
async def subscription(hub):
    subscription = Subscription()
    await hub.register_subscription(subscription, uuid4())
    return subscription


@pytest.fixture
async def registration_during_outage(hub, connection, subscription):
    """A registration that started after the connection was lost, and has had time to finish."""
    connection.is_half_open = connection.is_refused = True
    await connection.refusals.get()
    registration = asyncio.create_task(hub.register_subscription(Subscription(), uuid4()))
    for _ in range(3):
        await connection.refusals.get()
    yield registration
    registration.cancel()


async def test_heartbeat_timeout_closes_subscription(connection, subscription):
    connection.is_half_open = True

    assert await asyncio.wait_for(subscription.frames.get(), WAIT_TIMEOUT_SECONDS) is None


async def test_registration_waits_while_not_listening(registration_during_outage):
    assert not registration_during_outage.done()


async def test_registration_completes_after_reconnection(connection, registration_during_outage):
    connection.is_refused = False

    await asyncio.wait([registration_during_outage], timeout=WAIT_TIMEOUT_SECONDS)

    assert registration_during_outage.done()
