"""Waits for conditions that another task or process brings about."""

import asyncio
import inspect

from sqlalchemy import text

# Only bounds a failing test.
WAIT_TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.02
BLOCKED_CONNECTIONS_STATEMENT = text("""
    SELECT count(*) FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'
""")


async def wait_until(get_value):
    """Poll `get_value`, which may be asynchronous, and return its first truthy result."""
    async with asyncio.timeout(WAIT_TIMEOUT_SECONDS):
        while True:
            result = get_value()
            if value := await result if inspect.isawaitable(result) else result:
                return value
            await asyncio.sleep(POLL_INTERVAL_SECONDS)


async def count_blocked_connections(engine):
    async with engine.connect() as connection:
        return await connection.scalar(BLOCKED_CONNECTIONS_STATEMENT)
