"""Times are in hours from kick-off, with the default lead times of 48, 24 and 3 hours."""

import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest

from stumpup.notifications.delivery import deliver_notifications
from stumpup.reminders.models import Reminder
from stumpup.reminders.scheduler import reserve_due_reminders
from stumpup.schemas import serialize_timestamp
from tests.recorders import record_statements
from tests.requests import cancel_fixture, post_claim

HOUR = timedelta(hours=1)
FIRST_HOUR = -50
LAST_HOUR = 97

pytestmark = pytest.mark.usefixtures("unpaid_attendee")


@pytest.fixture
def list_offsets(factory, fixture):
    async def list_offsets_with_outcome(outcome):
        reminders = await factory.list_rows(Reminder, outcome=outcome)
        return [(reminder.sent_at - fixture.kickoff_at) / HOUR for reminder in reminders]

    return list_offsets_with_outcome


async def create_due_fixtures(factory, squad, fixture_count):
    for _ in range(fixture_count):
        kickoff_at = factory.now + 48 * HOUR
        await factory.create_fixture(squad, kickoff_at=kickoff_at, next_reminder_at=factory.now)


async def test_reminders_follow_lead_times_then_three_days(run_jobs_at, list_offsets):
    await run_jobs_at(*range(FIRST_HOUR, LAST_HOUR))

    assert await list_offsets("sent") == [-48, -24, -3, 24, 48, 72]
    assert await list_offsets("suppressed") == []


@pytest.mark.parametrize(
    ("manual_hour", "expected_sent", "expected_suppressed"),
    [
        (-30, [-48, -30, -3, 24, 48, 72], [-24]),
        (-45, [-48, -24, -3, 24, 48, 72], [-45]),
        (-36, [-48, -36, -24, -3, 24, 48, 72], []),
    ],
)
async def test_manual_and_scheduled_reminders_share_guard(
    run_jobs_at,
    list_offsets,
    remind_attendee,
    unpaid_attendee,
    manual_hour,
    expected_sent,
    expected_suppressed,
):
    await run_jobs_at(-48, manual_hour)
    await remind_attendee(unpaid_attendee)
    await run_jobs_at(*range(manual_hour, LAST_HOUR))

    assert await list_offsets("sent") == expected_sent
    assert await list_offsets("suppressed") == expected_suppressed


async def test_fixture_created_at_short_notice_skips_earlier_lead_times(
    run_jobs_at, set_offset_hours, list_offsets, organiser_client, player_client, fixture
):
    await cancel_fixture(organiser_client, fixture)
    set_offset_hours(-10)
    body = {
        "id": str(uuid4()),
        "venueName": fixture.venue_name,
        "venueAddress": fixture.venue_address,
        "kickoffAt": serialize_timestamp(fixture.kickoff_at),
        "feePence": 500,
    }
    await organiser_client.post(f"/squads/{fixture.squad_id}/fixtures", json=body)
    await player_client.put(f"/fixtures/{body['id']}/availability", json={"availability": "in"})

    await run_jobs_at(*range(-10, LAST_HOUR))

    assert await list_offsets("sent") == [-3, 24, 48, 72]
    assert await list_offsets("suppressed") == []


async def test_only_latest_missed_due_time_is_sent_after_downtime(run_jobs_at, list_offsets):
    await run_jobs_at(-49, *range(-20, LAST_HOUR))

    assert await list_offsets("sent") == [-20, -3, 24, 48, 72]
    assert await list_offsets("suppressed") == []


async def test_missed_lead_time_expires_at_kickoff(run_jobs_at, list_offsets):
    await run_jobs_at(0, 24)

    assert await list_offsets("sent") == [24]


async def test_schedule_expires_73_hours_after_kickoff(run_jobs_at, get_log):
    await run_jobs_at(73)

    log = await get_log()
    assert (log["reminders"], log["nextReminderAt"]) == ([], None)


async def test_claim_stops_reminders(run_jobs_at, list_offsets, player_client, fixture):
    await run_jobs_at(-48)
    await post_claim(player_client, fixture)

    await run_jobs_at(-24, -3, 24)

    assert await list_offsets("sent") == [-48]


async def test_cancellation_stops_reminders(run_jobs_at, list_offsets, organiser_client, fixture):
    await run_jobs_at(-48)
    await cancel_fixture(organiser_client, fixture)

    await run_jobs_at(-24, -3, 24)

    assert await list_offsets("sent") == [-48]


async def test_kickoff_edit_moves_due_times_without_resetting_guard(
    run_jobs_at, list_offsets, organiser_client, fixture
):
    await run_jobs_at(-48)
    body = {"kickoffAt": serialize_timestamp(fixture.kickoff_at + 2 * HOUR)}
    await organiser_client.patch(f"/fixtures/{fixture.id}", json=body)

    await run_jobs_at(*range(-48, 0))

    assert await list_offsets("sent") == [-48, -22, -1]
    assert await list_offsets("suppressed") == [-46]


async def test_schedule_edit_applies_from_now(run_jobs_at, list_offsets, organiser_client, squad):
    await run_jobs_at(-48, -30)
    await organiser_client.patch(f"/squads/{squad.id}", json={"reminderLeadHours": [32, 6]})

    await run_jobs_at(*range(-30, 0))

    assert await list_offsets("sent") == [-48, -6]


async def test_scheduler_processes_every_batch(context, factory, squad):
    await create_due_fixtures(factory, squad, 5)

    await reserve_due_reminders(context, batch_size=1)

    assert len(await factory.list_rows(Reminder)) == 5


async def test_statement_count_does_not_grow_with_recipient_count(
    context, engine, factory, fixture, set_offset_hours
):
    set_offset_hours(-48)
    with record_statements(engine) as baseline_statements:
        await reserve_due_reminders(context)
    set_offset_hours(-24)
    for last_reminded_at in [None, factory.now] * 3:
        await factory.create_attendee(fixture, last_reminded_at=last_reminded_at)

    with record_statements(engine) as statements:
        await reserve_due_reminders(context)

    assert len(statements) == len(baseline_statements)


async def test_batch_logs_offset_of_each_fixture(context, factory, squad, set_offset_hours):
    set_offset_hours(-3)
    await create_due_fixtures(factory, squad, 1)

    await reserve_due_reminders(context)

    assert {reminder.offset_hours for reminder in await factory.list_rows(Reminder)} == {-48, -3}


async def test_two_concurrent_schedulers_send_each_reminder_once(context, factory, squad, mailbox):
    await create_due_fixtures(factory, squad, 12)

    async def run_scheduler():
        await reserve_due_reminders(context, batch_size=2)
        await deliver_notifications(context, batch_size=2)

    await asyncio.gather(run_scheduler(), run_scheduler())

    assert [reminder.outcome for reminder in await factory.list_rows(Reminder)] == ["sent"] * 12
    assert len(mailbox.emails) == 12
