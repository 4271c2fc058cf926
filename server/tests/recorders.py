"""Context managers that record what a block of requests does in the database."""

import asyncio
import json
from contextlib import asynccontextmanager, contextmanager

import asyncpg
from sqlalchemy import event

from stumpup.events.publishing import EVENT_CHANNEL


@contextmanager
def record_statements(engine):
    """Yield a list of the SQL statements that `engine` executes inside the block."""
    statements = []

    def append_statement(statement, **_):
        statements.append(statement)

    event.listen(engine.sync_engine, "before_cursor_execute", append_statement, named=True)
    try:
        yield statements
    finally:
        event.remove(engine.sync_engine, "before_cursor_execute", append_statement)


async def count_queries(client, path, engine):
    with record_statements(engine) as statements:
        (await client.get(path)).raise_for_status()
    return len(statements)


@asynccontextmanager
async def record_events(database_url):
    """Yield a list that, after the block, holds the events committed inside it."""
    events = []
    payloads = asyncio.Queue()
    connection = await asyncpg.connect(database_url)
    try:
        await connection.add_listener(
            EVENT_CHANNEL, lambda *arguments: payloads.put_nowait(arguments[-1])
        )
        yield events
        # Notifications arrive in commit order, so this empty payload arrives last.
        await connection.execute(f"NOTIFY {EVENT_CHANNEL}")
        while payload := await payloads.get():
            events.append(json.loads(payload))
    finally:
        await connection.close()
