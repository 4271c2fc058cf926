"""The guard's invariants, checked over random sequences of events."""

from dataclasses import dataclass, field
from datetime import timedelta
from itertools import pairwise

import pytest
from httpx import AsyncClient
from hypothesis import strategies as st
from sqlmodel import delete

from dev.smtp_sink import Mailbox
from stumpup.context import AppContext
from stumpup.fixtures.models import Fixture
from stumpup.ledger.models import Attendee, Availability
from stumpup.notifications.delivery import deliver_notifications
from stumpup.notifications.leasing import lease_due_notifications
from stumpup.notifications.push.sender import PushResult
from stumpup.reminders.models import Reminder
from stumpup.reminders.scheduler import reserve_due_reminders
from stumpup.schemas import serialize_timestamp
from stumpup.squads.models import Squad
from tests.delivery_helpers import (
    PERMANENT_REFUSAL,
    TEMPORARY_REFUSAL,
    commit_call,
    register_push_token,
)
from tests.properties import check_property

REMINDER_TITLES = ("£5.00 to pay", "Are you playing?")


@dataclass
class Simulation:
    context: AppContext
    client: AsyncClient
    mailbox: Mailbox
    fixture: Fixture
    attendee: Attendee
    outcomes_by_reminder_id: dict = field(default_factory=dict)

    async def remind_attendee(self):
        await self.client.post(f"/attendees/{self.attendee.id}/remind")

    async def remind_fixture(self):
        await self.client.post(f"/fixtures/{self.fixture.id}/remind")

    async def run_scheduler(self):
        await reserve_due_reminders(self.context)

    async def run_delivery(self):
        await deliver_notifications(self.context)

    async def crash_after_lease(self):
        await commit_call(self.context, lease_due_notifications, 10)

    async def set_delivery_results(self, push_result, mail_refusal):
        self.context.push_sender.result = push_result
        self.mailbox.refusal = mail_refusal

    async def edit_kickoff(self, hours_from_now):
        kickoff_at = self.context.clock.get_time() + timedelta(hours=hours_from_now)
        body = {"kickoffAt": serialize_timestamp(kickoff_at)}
        await self.client.patch(f"/fixtures/{self.fixture.id}", json=body)

    async def edit_schedule(self, lead_hours):
        body = {"reminderLeadHours": lead_hours}
        await self.client.patch(f"/squads/{self.fixture.squad_id}", json=body)

    async def edit_attendee(self, name, value):
        await self.client.put(f"/attendees/{self.attendee.id}/{name}", json={name: value})

    def count_received_reminders(self):
        titles = [push.title for push in self.context.push_sender.pushes]
        subjects = [email.subject for email in self.mailbox.emails]
        return sum(text.startswith(REMINDER_TITLES) for text in titles + subjects)


def build_action(method, *argument_strategies):
    return st.tuples(st.just(method), st.tuples(*argument_strategies))


ACTIONS = st.one_of(
    build_action(Simulation.remind_attendee),
    build_action(Simulation.remind_fixture),
    build_action(Simulation.run_scheduler),
    build_action(Simulation.run_delivery),
    build_action(Simulation.crash_after_lease),
    build_action(
        Simulation.set_delivery_results,
        st.sampled_from([PushResult.FAILED, PushResult.SENT]),
        st.sampled_from([TEMPORARY_REFUSAL, PERMANENT_REFUSAL, None]),
    ),
    build_action(Simulation.edit_kickoff, st.integers(1, 50)),
    build_action(Simulation.edit_schedule, st.lists(st.integers(1, 48), max_size=5, unique=True)),
    build_action(Simulation.edit_attendee, st.just("payment"), st.sampled_from(["unpaid", "paid"])),
    build_action(
        Simulation.edit_attendee, st.just("availability"), st.sampled_from(["in", "pending"])
    ),
)
DELAYS_MIN = st.sampled_from([0, 1, 5, 180, 705, 719, 720, 1440])
STEPS = st.lists(st.tuples(DELAYS_MIN, ACTIONS), min_size=15, max_size=30)
# Three attempts, five minutes apart, end every reminder that is still in the outbox.
FINAL_STEPS = [(5, (Simulation.run_delivery, ()))] * 3


async def create_fixture_with_unpaid_attendee(factory, organiser, player):
    """Replace the previous example's squad: pytest fixtures are not reset between examples."""
    async with factory.context.session_factory.begin() as db_session:
        await db_session.exec(delete(Squad))
    squad = await factory.create_squad(organiser)
    await factory.create_payment_details(squad)
    await factory.create_membership(squad, player)
    fixture = await factory.create_fixture(
        squad, kickoff_at=factory.now + timedelta(hours=48), next_reminder_at=factory.now
    )
    attendee = await factory.get_attendee(fixture, player)
    return fixture, await factory.update_row(attendee, availability=Availability.IN)


@pytest.fixture
async def run_simulation(context, factory, organiser, player, organiser_client, mailbox):
    await register_push_token(factory, player)

    async def run_steps(steps):
        mailbox.emails.clear()
        context.push_sender.pushes.clear()
        fixture, attendee = await create_fixture_with_unpaid_attendee(factory, organiser, player)
        simulation = Simulation(context, organiser_client, mailbox, fixture, attendee)
        await simulation.set_delivery_results(PushResult.SENT, None)
        for delay_min, (method, arguments) in steps + FINAL_STEPS:
            context.clock.advance(timedelta(minutes=delay_min))
            await method(simulation, *arguments)
            for reminder in await factory.list_rows(Reminder):
                outcomes = simulation.outcomes_by_reminder_id.setdefault(reminder.id, set())
                outcomes |= {reminder.outcome} - {None}
        return simulation

    return run_steps


@check_property(max_examples=15, steps=STEPS)
async def test_sent_reminders_are_at_least_12_hours_apart(run_simulation, factory, steps):
    simulation = await run_simulation(steps)

    sent_times = sorted(row.sent_at for row in await factory.list_rows(Reminder, outcome="sent"))
    assert len(sent_times) == simulation.count_received_reminders()
    assert all(later - earlier >= timedelta(hours=12) for earlier, later in pairwise(sent_times))


@check_property(max_examples=15, steps=STEPS)
async def test_every_reminder_has_exactly_one_outcome(run_simulation, steps):
    simulation = await run_simulation(steps)

    assert all(len(outcomes) == 1 for outcomes in simulation.outcomes_by_reminder_id.values())
