from datetime import UTC, datetime, timedelta

import pytest

from stumpup.reminders.schedule import (
    calculate_next_reminder_at,
    find_due_offset_hours,
    reschedule_squad_reminders,
)
from tests.delivery_helpers import commit_call

KICKOFF_AT = datetime(2027, 1, 14, 19, 0, tzinfo=UTC)
HOUR = timedelta(hours=1)


@pytest.mark.parametrize(
    ("lead_hours", "now_hours", "expected_hours"),
    [
        ([48, 24, 3], -72, -48),
        ([48, 24, 3], -48, -24),
        ([3, 48, 24], -30, -24),
        ([48, 24, 3], -1, 24),
        ([48, 24, 3], 71, 72),
        ([], -72, 24),
    ],
)
def test_next_reminder_is_first_due_time_after_now(lead_hours, now_hours, expected_hours):
    now = KICKOFF_AT + now_hours * HOUR

    next_reminder_at = calculate_next_reminder_at(KICKOFF_AT, lead_hours, now)

    assert next_reminder_at == KICKOFF_AT + expected_hours * HOUR


def test_schedule_ends_72_hours_after_kickoff():
    assert calculate_next_reminder_at(KICKOFF_AT, [48], KICKOFF_AT + 72 * HOUR) is None


@pytest.mark.parametrize(
    ("now_hours", "expected_offset_hours"),
    [(-49, None), (-48, -48), (-20, -24), (-0.1, -3), (0, None), (24, 24), (72.9, 72), (73, None)],
)
def test_latest_due_time_applies_until_it_expires(now_hours, expected_offset_hours):
    now = KICKOFF_AT + now_hours * HOUR

    assert find_due_offset_hours(KICKOFF_AT, [48, 24, 3], now) == expected_offset_hours


async def test_rescheduling_applies_new_lead_hours(context, factory, squad, fixture):
    squad.reminder_lead_hours = [6]

    await commit_call(context, reschedule_squad_reminders, squad)

    assert (await factory.reload_row(fixture)).next_reminder_at == fixture.kickoff_at - 6 * HOUR


async def test_rescheduling_skips_cancelled_fixture(context, factory, squad, fixture):
    await factory.update_row(fixture, cancelled_at=factory.now, next_reminder_at=None)

    await commit_call(context, reschedule_squad_reminders, squad)

    assert (await factory.reload_row(fixture)).next_reminder_at is None


async def test_rescheduling_skips_other_squads(context, factory, organiser, fixture):
    other_squad = await factory.create_squad(organiser, reminder_lead_hours=[6])

    await commit_call(context, reschedule_squad_reminders, other_squad)

    assert (await factory.reload_row(fixture)).next_reminder_at == fixture.next_reminder_at
