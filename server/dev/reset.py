"""Isolates an end-to-end test from earlier ones, whose users and squads stay in the database."""

from sqlmodel import col, delete, update

from dev.fakes import Fakes
from stumpup.context import AppContext
from stumpup.fixtures.models import Fixture
from stumpup.jobs import run_due_jobs
from stumpup.notifications.models import Notification
from stumpup.notifications.push.sender import PushResult
from stumpup.rate_limits.models import RateCounter


async def reset_server_state(context: AppContext, fakes: Fakes) -> None:
    await _stop_scheduled_messages(context)
    async with context.session_factory.begin() as db_session:
        await db_session.exec(delete(RateCounter))
    fakes.clock.frozen_at = None
    fakes.mailbox.emails.clear()
    fakes.push_sender.pushes.clear()
    fakes.push_sender.result = PushResult.SENT


async def _stop_scheduled_messages(context: AppContext) -> None:
    """End the reminder schedule of every existing fixture, and empty the outbox."""
    async with context.session_factory.begin() as db_session:
        is_scheduled = col(Fixture.next_reminder_at).is_not(None)
        await db_session.exec(update(Fixture).where(is_scheduled).values(next_reminder_at=None))
    # A delivery in progress can still send a message or schedule a retry.
    await run_due_jobs(context)
    async with context.session_factory.begin() as db_session:
        is_in_outbox = col(Notification.next_attempt_at).is_not(None)
        await db_session.exec(update(Notification).where(is_in_outbox).values(next_attempt_at=None))
