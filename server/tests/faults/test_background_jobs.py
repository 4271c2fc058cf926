from datetime import timedelta

import pytest
from sqlalchemy import text, update

from stumpup.fixtures.models import Fixture
from stumpup.reminders.models import Reminder
from stumpup.reminders.scheduler import WORKER_COUNT
from tests.requests import cancel_fixture
from tests.waiting import count_blocked_connections, wait_until

# More than one delivery batch.
FIXTURE_COUNT = 30


@pytest.fixture
async def contended_reminders(engine, factory, servers, squad, player, mail_server):
    """The finished reminders of fixtures that every scheduler worker selected at the same time."""
    attendee_ids = set()
    for _ in range(FIXTURE_COUNT):
        fixture = await factory.create_fixture(squad, kickoff_at=factory.now + timedelta(hours=47))
        attendee_ids.add((await factory.get_attendee(fixture, player)).id)

    async def are_all_workers_blocked():
        return await count_blocked_connections(engine) >= len(servers) * WORKER_COUNT

    async def list_finished_reminders():
        rows = [row for row in await factory.list_rows(Reminder) if row.attendee_id in attendee_ids]
        return rows if len(rows) >= FIXTURE_COUNT and all(row.outcome for row in rows) else []

    async with engine.begin() as connection:
        await connection.execute(text("LOCK TABLE fixtures IN EXCLUSIVE MODE"))
        await connection.execute(
            update(Fixture).filter_by(squad_id=squad.id).values(next_reminder_at=factory.now)
        )
        await wait_until(are_all_workers_blocked)
    return await wait_until(list_finished_reminders)


async def test_two_schedulers_send_each_reminder_once(contended_reminders, wait_for_emails, player):
    assert [reminder.outcome for reminder in contended_reminders] == ["sent"] * FIXTURE_COUNT
    assert len(await wait_for_emails(player)) == FIXTURE_COUNT


async def test_job_runs_again_after_failed_statement(
    organiser_client,
    player,
    fixture,
    mail_server,
    add_check_constraint,
    wait_for_log,
    wait_for_emails,
):
    async with add_check_constraint("notifications", "attempt_count = 0"):
        await cancel_fixture(organiser_client, fixture)
        await wait_for_log("CheckViolationError", server_count=2)

    [email] = await wait_for_emails(player)
    assert email.subject.startswith("Fixture cancelled")
