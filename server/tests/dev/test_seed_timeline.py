from datetime import UTC, datetime, timedelta

import pytest

from dev.seed.loading import SQUAD_SEEDS
from dev.seed.organised_squads import THURSDAY_FIVES
from dev.seed.timeline import Creation, build_timeline, calculate_kickoff_at
from stumpup.formatting import format_date_time


@pytest.mark.parametrize(
    ("now", "week", "expected_kickoff"),
    [
        ("2027-01-11T09:00Z", 0, "Thu 14 Jan, 19:00"),
        ("2027-01-14T19:59Z", 0, "Thu 14 Jan, 19:00"),
        ("2027-01-14T20:00Z", 0, "Thu 21 Jan, 19:00"),
        ("2027-01-17T23:30Z", -1, "Thu 14 Jan, 19:00"),
        ("2027-03-26T12:00Z", 0, "Thu 1 Apr, 19:00"),
        ("2027-04-01T19:00Z", -2, "Thu 25 Mar, 19:00"),
    ],
)
def test_kickoff_keeps_its_weekday_and_local_time(now, week, expected_kickoff):
    kickoff_at = calculate_kickoff_at(THURSDAY_FIVES, week, datetime.fromisoformat(now))

    assert format_date_time(kickoff_at) == expected_kickoff


def test_creation_is_the_first_event_of_each_fixture_at_every_hour_of_a_week():
    # British Summer Time ends in this week, which makes it the longest.
    week_start = datetime(2027, 10, 25, tzinfo=UTC)

    for hour in range(7 * 24):
        timeline = build_timeline(SQUAD_SEEDS, week_start + timedelta(hours=hour))

        first_events = {plan.fixture_id: event for _, plan, event in reversed(timeline)}
        assert all(isinstance(event, Creation) for event in first_events.values())
