"""Arranges push tokens, announcements and mail server faults for tests of delivery."""

import asyncio
from contextlib import asynccontextmanager
from datetime import timedelta

from stumpup.auth.models import AuthSession
from stumpup.notifications.delivery import deliver_notifications
from stumpup.notifications.leasing import lease_due_notifications
from stumpup.notifications.push.sender import PushPlatform

TEMPORARY_REFUSAL = "451 Try again later"
PERMANENT_REFUSAL = "550 No mailbox dan@example.com"


async def register_push_token(factory, user, token="dan-phone"):
    auth_session = AuthSession(
        token_hash=f"hash-{token}",
        user_id=user.id,
        last_used_at=factory.now,
        push_platform=PushPlatform.IOS,
        push_token=token,
    )
    await factory.insert_row(auth_session)


async def commit_call(context, function, *args, **kwargs):
    """Call `function(db_session, *args, now, **kwargs)` in a transaction of its own."""
    async with context.session_factory.begin() as db_session:
        return await function(db_session, *args, context.clock.get_time(), **kwargs)


async def lease_next_notification(context):
    [delivery] = await commit_call(context, lease_due_notifications, 1)
    return delivery


async def deliver_after_delays(context, *delays_min):
    """Advance the clock by each of `delays_min`, and run delivery after each step."""
    for delay_min in delays_min:
        context.clock.advance(timedelta(minutes=delay_min))
        await deliver_notifications(context)


@asynccontextmanager
async def run_unresponsive_mail_server(settings):
    """Point `settings` at a server that never replies. Yield a queue of its stream readers."""
    connections = asyncio.Queue()
    writers = []

    def accept_connection(reader, writer):
        writers.append(writer)
        connections.put_nowait(reader)

    async with await asyncio.start_server(accept_connection, "127.0.0.1", 0) as server:
        settings.smtp.port = server.sockets[0].getsockname()[1]
        yield connections
        for writer in writers:
            writer.close()
