import asyncio
from dataclasses import dataclass, field

import pytest

from stumpup.jobs import run_background_jobs, run_due_jobs
from stumpup.notifications.announcements import notify_invitation, notify_payment_details_changed
from stumpup.notifications.push.sender import PushResult
from tests.delivery_helpers import commit_call, register_push_token, run_unresponsive_mail_server
from tests.waiting import WAIT_TIMEOUT_SECONDS


@dataclass
class SignallingPushSender:
    """Sets `called` and fails, so that the job is still sending the email when a test resumes."""

    called: asyncio.Event = field(default_factory=asyncio.Event)

    async def send(self, token, title, body, data):
        self.called.set()
        return PushResult.FAILED


@pytest.fixture
def push_sender():
    return SignallingPushSender()


@pytest.fixture
async def start_delivery(context, factory, squad, fixture, player, push_sender):
    await register_push_token(factory, player)

    async def invite_and_wait_for_push():
        await commit_call(context, notify_invitation, squad, fixture)
        await asyncio.wait_for(push_sender.called.wait(), WAIT_TIMEOUT_SECONDS)

    return invite_and_wait_for_push


async def test_shutdown_completes_running_delivery(context, start_delivery, mailbox):
    async with run_background_jobs(context):
        await start_delivery()

    assert len(mailbox.emails) == 1


async def test_run_due_jobs_waits_for_running_delivery(context, start_delivery, mailbox):
    async with run_background_jobs(context):
        await start_delivery()

        await run_due_jobs(context)

        assert len(mailbox.emails) == 1


async def test_unresponsive_mail_server_does_not_block_later_delivery(
    context, settings, squad, start_delivery
):
    await commit_call(context, notify_payment_details_changed, squad)

    async with run_background_jobs(context), run_unresponsive_mail_server(settings) as connections:
        first_connection = await connections.get()

        await start_delivery()

        assert not first_connection.at_eof()
