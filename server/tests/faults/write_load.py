"""Concurrent writers, each of which adds guests to one fixture."""

import asyncio
from contextlib import asynccontextmanager, suppress
from dataclasses import dataclass, field
from uuid import UUID, uuid4

from httpx import TransportError

from tests.requests import post_guest
from tests.waiting import wait_until

WRITER_COUNT = 4
MAX_REQUESTS_PER_WRITER = 1000


@dataclass
class WriteLoad:
    status_codes_by_guest_id: dict[UUID, int] = field(default_factory=dict)
    is_stopping: bool = False

    def list_acknowledged_ids(self):
        return {
            str(guest_id)
            for guest_id, status_code in self.status_codes_by_guest_id.items()
            if status_code == 200
        }

    async def wait_for_writes(self, write_count=10):
        expected_count = len(self.list_acknowledged_ids()) + write_count
        await wait_until(lambda: len(self.list_acknowledged_ids()) >= expected_count)

    async def add_guests(self, client, fixture):
        """Write until the load stops, or the server closes the connection."""
        with suppress(TransportError):
            for _ in range(MAX_REQUESTS_PER_WRITER):
                if self.is_stopping:
                    return
                guest_id = uuid4()
                response = await post_guest(client, fixture, guest_id=guest_id)
                self.status_codes_by_guest_id[guest_id] = response.status_code


@asynccontextmanager
async def run_write_load(client, fixture):
    """Yield a running `WriteLoad` whose first writes are acknowledged."""
    load = WriteLoad()
    async with asyncio.TaskGroup() as writers:
        for _ in range(WRITER_COUNT):
            writers.create_task(load.add_guests(client, fixture))
        await load.wait_for_writes()
        yield load
        load.is_stopping = True


async def list_attendee_ids(client, fixture):
    response = await client.get(f"/fixtures/{fixture.id}/ledger")
    return {attendee["id"] for attendee in response.raise_for_status().json()["attendees"]}
