from datetime import timedelta
from unittest.mock import ANY

from stumpup.schemas import serialize_timestamp
from tests.delivery_helpers import PERMANENT_REFUSAL


def calculate_timestamp(fixture, offset_hours):
    return serialize_timestamp(fixture.kickoff_at + timedelta(hours=offset_hours))


async def test_schedule_lists_every_due_time(get_log, fixture):
    log = await get_log()

    assert log["schedule"] == [
        {"offsetHours": hours, "dueAt": calculate_timestamp(fixture, hours)}
        for hours in (-48, -24, -3, 24, 48, 72)
    ]


async def test_next_reminder_advances_after_due_time(get_log, run_jobs_at, fixture):
    await run_jobs_at(-48)

    assert (await get_log())["nextReminderAt"] == calculate_timestamp(fixture, -24)


async def test_next_counts_apply_guard_at_due_time(get_log, factory, fixture):
    for hours_before_due_time in (12, 11):
        last_reminded_at = fixture.next_reminder_at - timedelta(hours=hours_before_due_time)
        await factory.create_attendee(fixture, last_reminded_at=last_reminded_at)

    log = await get_log()

    assert (log["nextRecipientCount"], log["nextSuppressedCount"]) == (2, 1)


async def test_next_count_excludes_pending_rows_after_kickoff(get_log, run_jobs_at):
    await run_jobs_at(-3)

    assert (await get_log())["nextRecipientCount"] == 0


async def test_log_describes_scheduled_reminder(
    get_log, run_jobs_at, fixture, unpaid_attendee, player
):
    await run_jobs_at(-48)

    assert (await get_log())["reminders"] == [
        {
            "id": ANY,
            "attendeeId": str(unpaid_attendee.id),
            "userId": str(player.id),
            "name": "Dan Hughes",
            "kind": "payment",
            "channel": "email",
            "trigger": "scheduled",
            "offsetHours": -48,
            "outcome": "sent",
            "failureReason": None,
            "previousRemindedAt": None,
            "createdAt": calculate_timestamp(fixture, -48),
            "sentAt": calculate_timestamp(fixture, -48),
        }
    ]


async def test_log_is_newest_first(get_log, run_jobs_at, remind_attendee, unpaid_attendee):
    await run_jobs_at(-48)
    await remind_attendee(unpaid_attendee)

    log = await get_log()

    assert [reminder["trigger"] for reminder in log["reminders"]] == ["manual", "scheduled"]


async def test_suppressed_reminder_has_time_of_previous_one(
    get_log, run_jobs_at, set_offset_hours, remind_attendee, unpaid_attendee, fixture
):
    set_offset_hours(-50)
    await remind_attendee(unpaid_attendee)
    await run_jobs_at(-48)

    log = await get_log()

    assert log["reminders"][0]["previousRemindedAt"] == calculate_timestamp(fixture, -50)


async def test_failed_reminder_has_reason(get_log, run_jobs_at, mailbox):
    mailbox.refusal = PERMANENT_REFUSAL
    await run_jobs_at(-48)

    log = await get_log()

    assert log["reminders"][0]["failureReason"] == "email_refused"


async def test_log_excludes_other_fixtures(get_log, organiser_client, factory, squad):
    other_fixture = await factory.create_fixture(squad)
    await organiser_client.post(f"/fixtures/{other_fixture.id}/remind")

    assert (await get_log())["reminders"] == []
