"""Each `seed_time` seeds one database, which its read-only tests share."""

from collections import Counter, defaultdict
from datetime import datetime, timedelta
from itertools import pairwise

import pytest

from dev.clock import SettableClock
from dev.databases import create_temporary_database
from dev.seed.loading import seed_database_if_empty
from stumpup.database import create_engine, create_session_factory
from stumpup.fixtures.models import Fixture
from stumpup.ledger.models import Attendee, Availability, PaymentEvent, PaymentState
from stumpup.notifications.models import Notification
from stumpup.reminders.guard import REMINDER_GUARD_INTERVAL
from stumpup.reminders.models import Reminder, ReminderOutcome
from stumpup.reminders.schedule import calculate_next_reminder_at
from stumpup.schemas import serialize_timestamp
from stumpup.squads.models import DEFAULT_REMINDER_LEAD_HOURS, Squad
from stumpup.users.models import User

SEED_TIMES = {
    "at_kickoff": "2027-01-14T19:00Z",
    "5_hours_after_a_scheduled_reminder": "2027-03-31T23:00Z",
}


@pytest.fixture(scope="module", params=SEED_TIMES)
def seed_time(request):
    return datetime.fromisoformat(SEED_TIMES[request.param])


@pytest.fixture(scope="module")
async def session_factory(seed_time):
    async with create_temporary_database() as database_url:
        engine = create_engine(database_url)
        session_factory = create_session_factory(engine)
        await seed_database_if_empty(session_factory, seed_time)
        yield session_factory
        await engine.dispose()


@pytest.fixture
def clock(seed_time):
    return SettableClock(seed_time)


@pytest.fixture
async def organiser(factory):
    [user] = await factory.list_rows(User, email="alex@example.com")
    return user


@pytest.fixture
async def squads_by_name(organiser_client):
    return {squad["name"]: squad for squad in (await organiser_client.get("/squads")).json()}


@pytest.fixture
def next_fixture_path(squads_by_name):
    return f"/fixtures/{squads_by_name['Thursday Fives']['nextFixture']['id']}"


@pytest.fixture
async def balances(organiser_client, squads_by_name):
    squad_id = squads_by_name["Thursday Fives"]["id"]
    return (await organiser_client.get(f"/squads/{squad_id}/balances")).json()


def test_alex_organises_two_squads_and_plays_in_two(squads_by_name):
    assert {name: squad["role"] for name, squad in squads_by_name.items()} == {
        "Thursday Fives": "organiser",
        "Sunday Hoops": "organiser",
        "Aire Valley Netball": "player",
        "Headingley 3rd XI": "player",
    }


def test_balances_include_three_unpaid_weeks_an_underpayment_and_a_guest(balances):
    owed_pence_by_name = {
        player["name"]: player["owedPence"] for player in balances["players"] if player["owedPence"]
    }

    assert owed_pence_by_name == {
        "Dan Hughes": 1500,
        "Marcus Reid": 1000,
        "Chloe Nwosu": 500,
        "Priya Nair": 500,
        "Jay": 500,
        "Siân O'Neill": 100,
    }


def test_one_refund_is_due(balances):
    assert balances["refundDuePence"] == 500


async def test_every_payment_state_occurs(factory):
    attendees = await factory.list_rows(Attendee)

    assert {attendee.payment for attendee in attendees} == set(PaymentState)


async def test_dan_was_reminded_3_hours_ago(organiser_client, next_fixture_path, seed_time):
    ledger = (await organiser_client.get(f"{next_fixture_path}/ledger")).json()

    [row] = [row for row in ledger["attendees"] if row["name"] == "Dan Hughes"]
    assert row["lastRemindedAt"] == serialize_timestamp(seed_time - timedelta(hours=3))


async def test_reminder_log_has_every_outcome(organiser_client, next_fixture_path):
    log = (await organiser_client.get(f"{next_fixture_path}/reminders")).json()

    assert {reminder["outcome"] for reminder in log["reminders"]} == set(ReminderOutcome)


async def test_inbox_has_two_unread_notifications(organiser_client):
    inbox = (await organiser_client.get("/notifications")).json()

    assert inbox["unreadCount"] == 2


async def test_first_inbox_page_has_several_kinds(organiser_client):
    inbox = (await organiser_client.get("/notifications")).json()

    assert {notification["kind"] for notification in inbox["items"]} == {
        "invitation",
        "payment_reminder",
        "availability_reminder",
        "fixture_changed",
        "fixture_cancelled",
        "payment_claimed",
        "payment_confirmed",
    }


async def test_sent_reminders_respect_the_guard(factory):
    sent_times_by_attendee_id = defaultdict(list)
    for reminder in await factory.list_rows(Reminder, outcome=ReminderOutcome.SENT):
        sent_times_by_attendee_id[reminder.attendee_id].append(reminder.sent_at)

    intervals = [
        later - earlier
        for sent_times in sent_times_by_attendee_id.values()
        for earlier, later in pairwise(sent_times)
    ]

    assert min(intervals) >= REMINDER_GUARD_INTERVAL


async def test_no_fixture_exceeds_its_capacity(factory):
    attendees = await factory.list_rows(Attendee, availability=Availability.IN)
    in_counts = Counter(attendee.fixture_id for attendee in attendees)

    for fixture in await factory.list_rows(Fixture):
        assert fixture.capacity is None or in_counts[fixture.id] <= fixture.capacity


async def test_payment_history_ends_in_the_current_state(factory):
    events = await factory.list_rows(PaymentEvent)
    latest_payments = {event.attendee_id: event.payment for event in events}

    for attendee in await factory.list_rows(Attendee):
        assert attendee.payment == latest_payments.get(attendee.id, PaymentState.UNPAID)


async def test_reminder_schedules_continue_from_the_seed_time(factory, seed_time):
    for fixture in await factory.list_rows(Fixture, cancelled_at=None):
        assert fixture.next_reminder_at == calculate_next_reminder_at(
            fixture.kickoff_at, DEFAULT_REMINDER_LEAD_HOURS, seed_time
        )


async def test_outbox_is_empty(factory):
    notifications = await factory.list_rows(Notification)

    assert {notification.next_attempt_at for notification in notifications} == {None}


async def test_database_with_users_is_not_seeded_again(session_factory, factory, seed_time):
    await seed_database_if_empty(session_factory, seed_time)

    assert len(await factory.list_rows(Squad)) == 4
