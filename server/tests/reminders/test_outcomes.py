from datetime import timedelta

import pytest

from stumpup.ledger.models import Availability, PaymentState
from stumpup.notifications.delivery import complete_deliveries, deliver_notifications
from stumpup.notifications.push.sender import PushResult
from stumpup.reminders.models import Reminder
from tests.delivery_helpers import (
    PERMANENT_REFUSAL,
    TEMPORARY_REFUSAL,
    deliver_after_delays,
    lease_next_notification,
    register_push_token,
)


async def list_outcomes(factory):
    reminders = await factory.list_rows(Reminder)
    return [(row.outcome, row.channel or row.failure_reason) for row in reminders]


async def test_push_is_logged_as_channel(remind_attendee, unpaid_attendee, factory, player):
    await register_push_token(factory, player)

    await remind_attendee(unpaid_attendee)

    assert await list_outcomes(factory) == [("sent", "push")]


async def test_failed_push_with_delivered_email_is_one_log_row(
    remind_attendee, unpaid_attendee, factory, player, push_sender
):
    await register_push_token(factory, player)
    push_sender.result = PushResult.FAILED

    await remind_attendee(unpaid_attendee)

    assert await list_outcomes(factory) == [("sent", "email")]


async def test_remind_now_reports_failure(remind_attendee, unpaid_attendee, mailbox):
    mailbox.refusal = PERMANENT_REFUSAL

    result = await remind_attendee(unpaid_attendee)

    assert result == {"outcome": "failed", "reminderAvailableAt": None}


@pytest.mark.parametrize(
    ("refusal", "expected_reason"),
    [(TEMPORARY_REFUSAL, "mail_unavailable"), (PERMANENT_REFUSAL, "email_refused")],
)
async def test_remind_now_fails_after_one_attempt(
    remind_attendee, unpaid_attendee, factory, mailbox, refusal, expected_reason
):
    mailbox.refusal = refusal

    await remind_attendee(unpaid_attendee)

    assert await list_outcomes(factory) == [("failed", expected_reason)]


async def test_failure_restores_last_reminded_at(
    remind_attendee, unpaid_attendee, factory, mailbox
):
    previous_time = factory.now - timedelta(hours=20)
    await factory.update_row(unpaid_attendee, last_reminded_at=previous_time)
    mailbox.refusal = PERMANENT_REFUSAL

    await remind_attendee(unpaid_attendee)

    assert (await factory.reload_row(unpaid_attendee)).last_reminded_at == previous_time


async def test_failed_reminder_leaves_no_inbox_entry(
    remind_attendee, unpaid_attendee, player_client, mailbox
):
    mailbox.refusal = PERMANENT_REFUSAL

    await remind_attendee(unpaid_attendee)

    assert (await player_client.get("/notifications")).json()["items"] == []


@pytest.mark.usefixtures("reserved_attendee")
@pytest.mark.parametrize(
    ("delays_min", "expected_outcome"),
    [((0, 4, 1, 4), (None, None)), ((0, 5, 5), ("failed", "mail_unavailable"))],
)
async def test_reminder_has_three_attempts_five_minutes_apart(
    context, factory, mailbox, delays_min, expected_outcome
):
    mailbox.refusal = TEMPORARY_REFUSAL

    await deliver_after_delays(context, *delays_min)

    assert await list_outcomes(factory) == [expected_outcome]


async def test_guard_restarts_at_time_of_delivery(reserved_attendee, context, factory, mailbox):
    mailbox.refusal = TEMPORARY_REFUSAL
    await deliver_after_delays(context, 0, 5)
    mailbox.refusal = None

    await deliver_after_delays(context, 5)

    assert (await factory.reload_row(reserved_attendee)).last_reminded_at == factory.now


@pytest.mark.parametrize(
    "change", [{"payment": PaymentState.PAID}, {"availability": Availability.PENDING}]
)
async def test_reminder_fails_when_row_becomes_ineligible_before_retry(
    reserved_attendee, context, factory, mailbox, change
):
    mailbox.refusal = TEMPORARY_REFUSAL
    await deliver_notifications(context)
    mailbox.refusal = None
    await factory.update_row(reserved_attendee, **change)

    await deliver_after_delays(context, 5)

    assert await list_outcomes(factory) == [("failed", "no_longer_eligible")]
    assert mailbox.emails == []


@pytest.mark.usefixtures("reserved_attendee")
async def test_delivery_interrupted_by_crash_is_completed_afterwards(context, factory, mailbox):
    await lease_next_notification(context)

    await deliver_after_delays(context, 1)

    assert await list_outcomes(factory) == [("sent", "email")]
    assert len(mailbox.emails) == 1


@pytest.mark.usefixtures("reserved_attendee")
async def test_worker_with_expired_lease_cannot_change_outcome(context, factory, mailbox):
    expired_delivery = await lease_next_notification(context)
    await deliver_after_delays(context, 1)
    mailbox.refusal = PERMANENT_REFUSAL

    await complete_deliveries(context, [expired_delivery], timeout_seconds=60)

    assert await list_outcomes(factory) == [("sent", "email")]


async def test_reservation_older_than_guard_interval_expires(
    remind_attendee, reserved_attendee, context, factory, clock
):
    clock.advance(timedelta(hours=12))
    await remind_attendee(reserved_attendee)

    await deliver_notifications(context)

    assert await list_outcomes(factory) == [("failed", "expired"), ("sent", "email")]


async def test_expired_reservation_does_not_release_later_guard(
    remind_attendee, reserved_attendee, context, clock
):
    clock.advance(timedelta(hours=12))
    await remind_attendee(reserved_attendee)
    await deliver_notifications(context)

    result = await remind_attendee(reserved_attendee)

    assert result["outcome"] == "suppressed"
