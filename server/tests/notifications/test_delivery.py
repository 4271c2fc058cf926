import asyncio

import pytest

from stumpup.notifications.announcements import notify_invitation
from stumpup.notifications.delivery import deliver_notifications
from stumpup.notifications.push.sender import PushResult
from stumpup.notifications.sending import attempt_delivery
from tests.delivery_helpers import (
    PERMANENT_REFUSAL,
    TEMPORARY_REFUSAL,
    commit_call,
    deliver_after_delays,
    lease_next_notification,
    register_push_token,
    run_unresponsive_mail_server,
)

pytestmark = pytest.mark.usefixtures("invitation")


async def crash_after_sending(context):
    await attempt_delivery(context, await lease_next_notification(context), timeout_seconds=60)


async def test_delivered_notification_is_not_sent_again(context, mailbox):
    await deliver_after_delays(context, 0, 60)

    assert len(mailbox.emails) == 1


async def test_leased_notification_is_skipped_by_other_workers(context, mailbox):
    await lease_next_notification(context)

    await deliver_notifications(context)

    assert mailbox.emails == []


async def test_email_resent_after_crash_keeps_message_id(context, mailbox):
    await crash_after_sending(context)

    await deliver_after_delays(context, 1)

    first_email, second_email = mailbox.emails
    assert first_email.message_id == second_email.message_id


async def test_push_resent_after_crash_keeps_collapse_id(context, factory, player, push_sender):
    await register_push_token(factory, player)
    await crash_after_sending(context)

    await deliver_after_delays(context, 1)

    first_push, second_push = push_sender.pushes
    assert first_push.data["collapseId"] == second_push.data["collapseId"]


async def test_each_notification_has_own_message_id(context, squad, fixture, mailbox):
    await commit_call(context, notify_invitation, squad, fixture)

    await deliver_notifications(context)

    assert len({email.message_id for email in mailbox.emails}) == 2


@pytest.mark.parametrize("outage_hours", [1, 5])
async def test_announcement_is_delivered_after_mail_outage(context, mailbox, outage_hours):
    mailbox.refusal = TEMPORARY_REFUSAL
    await deliver_after_delays(context, *[2] * 30 * outage_hours)
    mailbox.refusal = None

    await deliver_after_delays(context, 60)

    assert len(mailbox.emails) == 1


async def test_exhausted_retries_are_logged(context, invitation, mailbox, caplog):
    mailbox.refusal = TEMPORARY_REFUSAL

    await deliver_after_delays(context, *[60] * 15)

    assert caplog.messages == [
        f"Delivery failed: notification_id={invitation.id} kind=invitation attempt_count=12 "
        "reason=mail_unavailable"
    ]


async def test_failure_log_omits_email_address(context, player, mailbox, caplog):
    mailbox.refusal = PERMANENT_REFUSAL

    await deliver_notifications(context)

    assert "reason=email_refused" in caplog.text
    assert player.email not in caplog.text


async def test_permanent_refusal_is_not_retried(context, mailbox):
    mailbox.refusal = PERMANENT_REFUSAL
    await deliver_notifications(context)
    mailbox.refusal = None

    await deliver_after_delays(context, 60)

    assert mailbox.emails == []


async def test_failed_push_is_retried_after_permanent_refusal(
    context, factory, player, push_sender, mailbox
):
    await register_push_token(factory, player)
    push_sender.result = PushResult.FAILED
    mailbox.refusal = PERMANENT_REFUSAL
    await deliver_notifications(context)
    push_sender.result = PushResult.SENT

    await deliver_after_delays(context, 1)

    assert len(push_sender.pushes) == 1


async def test_malformed_email_does_not_abort_batch(
    context, factory, squad, fixture, invitation, mailbox
):
    await factory.update_row(invitation, title="Line\nbreak")
    await commit_call(context, notify_invitation, squad, fixture)

    await deliver_after_delays(context, 0, 1)

    assert len(mailbox.emails) == 1


async def test_invitation_is_not_retried_after_cancellation(context, factory, fixture, mailbox):
    mailbox.refusal = TEMPORARY_REFUSAL
    await deliver_notifications(context)
    mailbox.refusal = None
    await factory.update_row(fixture, cancelled_at=factory.now)

    await deliver_after_delays(context, 1)

    assert mailbox.emails == []


async def test_delivery_holds_no_database_connection_while_sending(context, settings, engine):
    async with run_unresponsive_mail_server(settings) as mail_connections:
        delivery_task = asyncio.create_task(deliver_notifications(context))
        await mail_connections.get()
        connection_count = engine.pool.checkedout()
    await delivery_task

    assert connection_count == 0


async def test_remind_now_holds_no_database_connection_while_sending(
    organiser_client, unpaid_attendee, settings, engine
):
    async with run_unresponsive_mail_server(settings) as mail_connections:
        request = organiser_client.post(f"/attendees/{unpaid_attendee.id}/remind")
        request_task = asyncio.create_task(request)
        await mail_connections.get()
        connection_count = engine.pool.checkedout()
    await request_task

    assert connection_count == 0
