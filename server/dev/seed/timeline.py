"""Converts the relative weeks and hours of the seed data to absolute times."""

from collections.abc import Iterable, Iterator
from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta
from typing import NamedTuple
from uuid import UUID, uuid4

from dev.seed.definitions import Cancellation, Event, FixtureSeed, PaymentChange, SquadSeed
from stumpup.formatting import LOCAL_TIME_ZONE
from stumpup.ledger.models import PaymentState
from stumpup.reminders.schedule import list_due_times
from stumpup.squads.models import DEFAULT_REMINDER_LEAD_HOURS

PAST_WEEK_COUNT = 13
# The next kick-off can be 7 days away, so this precedes its events back to offset_hours=-95.
CREATION_LEAD_TIME = timedelta(days=11)
ADVANCE_PAYMENT_OFFSET_HOURS = -74
ADVANCE_PAYMENT_INTERVAL_HOURS = 0.3


class Creation:
    pass


@dataclass(frozen=True)
class ScheduledReminder:
    offset_hours: int


TimelineEvent = Creation | ScheduledReminder | Event


@dataclass(frozen=True)
class FixturePlan:
    squad_seed: SquadSeed
    fixture_seed: FixtureSeed
    kickoff_at: datetime
    fixture_id: UUID = field(default_factory=uuid4)


class TimelineEntry(NamedTuple):
    occurred_at: datetime
    plan: FixturePlan
    event: TimelineEvent


def calculate_kickoff_at(squad_seed: SquadSeed, week: int, now: datetime) -> datetime:
    """Return the kick-off that is `week` weeks from the first fixture that ends after `now`."""
    today = now.astimezone(LOCAL_TIME_ZONE).date()
    kickoff_date = today + timedelta(days=squad_seed.weekday - today.isoweekday())
    kickoff_at = datetime.combine(kickoff_date, squad_seed.kickoff_time, LOCAL_TIME_ZONE)
    if kickoff_at + timedelta(minutes=squad_seed.duration_min) <= now:
        kickoff_at += timedelta(weeks=1)
    # Adding weeks before the conversion keeps the local time across a daylight saving change.
    return (kickoff_at + timedelta(weeks=week)).astimezone(UTC)


def build_timeline(squad_seeds: Iterable[SquadSeed], now: datetime) -> list[TimelineEntry]:
    """Return the events of every fixture up to `now`, oldest first."""
    plans = [
        FixturePlan(
            squad_seed,
            squad_seed.fixtures_by_week.get(week, FixtureSeed()),
            calculate_kickoff_at(squad_seed, week, now),
        )
        for squad_seed in squad_seeds
        for week in range(-PAST_WEEK_COUNT, 1)
    ]
    return _sort_entries(entry for plan in plans for entry in _generate_entries(plan, now))


def _sort_entries(entries: Iterable[TimelineEntry]) -> list[TimelineEntry]:
    return sorted(entries, key=lambda entry: entry.occurred_at)


def _generate_entries(plan: FixturePlan, now: datetime) -> Iterator[TimelineEntry]:
    """Yield the events of `plan` until `now` or its cancellation."""
    entries = [TimelineEntry(plan.kickoff_at - CREATION_LEAD_TIME, plan, Creation())]
    entries += [
        TimelineEntry(due_at, plan, ScheduledReminder(offset_hours))
        for offset_hours, due_at in list_due_times(plan.kickoff_at, DEFAULT_REMINDER_LEAD_HOURS)
    ]
    base_time = min(plan.kickoff_at, now)
    entries += [
        TimelineEntry(base_time + timedelta(hours=event.offset_hours), plan, event)
        for event in [*_list_advance_payments(plan), *plan.fixture_seed.events]
    ]
    for entry in _sort_entries(entry for entry in entries if entry.occurred_at <= now):
        yield entry
        if isinstance(entry.event, Cancellation):
            return


def _list_advance_payments(plan: FixturePlan) -> list[PaymentChange]:
    seed = plan.fixture_seed
    return [
        PaymentChange(
            ADVANCE_PAYMENT_OFFSET_HOURS + index * ADVANCE_PAYMENT_INTERVAL_HOURS,
            member,
            PaymentState.PAID,
        )
        for index, member in enumerate(plan.squad_seed.members)
        if member not in {*seed.out, *seed.pending, *seed.unpaid}
    ]
