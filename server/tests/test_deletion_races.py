"""Deletes a squad or an account before each statement, in turn, of a concurrent operation."""

import asyncio
from contextlib import contextmanager
from datetime import timedelta
from functools import partial
from itertools import count

import pytest
from sqlalchemy import event
from sqlalchemy.util import await_only

from stumpup.notifications.delivery import deliver_notifications
from stumpup.reminders.scheduler import reserve_due_reminders
from tests.routes import Route
from tests.waiting import count_blocked_connections, wait_until

MAX_STATEMENT_COUNT = 40
DELETIONS = {
    "squad": ("organiser", Route("DELETE", "/squads/{squad_id}")),
    "account": ("player", Route("DELETE", "/me")),
}
PAYMENT_CHANGE = Route("PUT", "/attendees/{attendee_id}/payment")
RACES = [
    ("squad", "player", Route("GET", "/invites/{code}")),
    ("squad", "player", Route("GET", "/fixtures/{fixture_id}")),
    ("squad", "organiser", Route("POST", "/attendees/{attendee_id}/remind")),
    ("squad", "organiser", Route("POST", "/g/{guest_token}/claim")),
    ("account", "player", Route("PATCH", "/me")),
]


@contextmanager
def interrupt_statement(engine, statement_index, start_task):
    """Delay one statement until the task from `start_task` has finished or waits for a lock.

    Yield a list that holds the task, or stays empty if the block executes too few statements.
    """
    tasks = []
    statement_indexes = count()

    async def is_task_done_or_blocked():
        return tasks[0].done() or await count_blocked_connections(engine)

    def handle_statement(*_):
        if next(statement_indexes) == statement_index:
            tasks.append(asyncio.create_task(start_task()))
            await_only(wait_until(is_task_done_or_blocked))

    event.listen(engine.sync_engine, "before_cursor_execute", handle_statement)
    try:
        yield tasks
    finally:
        event.remove(engine.sync_engine, "before_cursor_execute", handle_statement)


@pytest.fixture
def run_interleavings(engine, factory, create_scenario):
    async def run_operation(deletion, start_operation):
        """Return the results of `start_operation(scenario)`, and the deletions' status codes."""
        role, route = DELETIONS[deletion]
        results, deletion_status_codes = [], set()
        for statement_index in range(1, MAX_STATEMENT_COUNT):
            # A fixture in progress accepts guest claims, and does not prevent a squad's deletion.
            scenario = await create_scenario(kickoff_at=factory.now, next_reminder_at=factory.now)
            send_deletion = partial(scenario.send_request, route, role=role)
            with interrupt_statement(engine, statement_index, send_deletion) as tasks:
                results.append(await start_operation(scenario))
            if not tasks:
                return results, deletion_status_codes
            deletion_status_codes.add((await tasks[0]).status_code)
        raise AssertionError(f"operation exceeds {MAX_STATEMENT_COUNT} statements")

    return run_operation


@pytest.mark.parametrize(("deletion", "role", "route"), RACES, ids=str)
async def test_conflicting_request_is_refused_or_retryable(
    run_interleavings, deletion, role, route
):
    responses, deletion_status_codes = await run_interleavings(
        deletion, lambda scenario: scenario.send_request(route, role=role)
    )

    status_codes = {response.status_code for response in responses} | deletion_status_codes
    assert status_codes <= {200, 204, 303, 401, 404, 409, 503}


@pytest.mark.parametrize("deletion", DELETIONS)
async def test_deletion_does_not_deadlock_with_payment_change(run_interleavings, deletion):
    responses, deletion_status_codes = await run_interleavings(
        deletion, lambda scenario: scenario.send_request(PAYMENT_CHANGE)
    )

    status_codes = {response.status_code for response in responses} | deletion_status_codes
    assert status_codes <= {200, 204, 404}


@pytest.mark.parametrize("deletion", DELETIONS)
async def test_deletion_does_not_deadlock_with_reminder_jobs(run_interleavings, context, deletion):
    async def run_reminder_jobs(_):
        context.clock.advance(timedelta(hours=72))
        await reserve_due_reminders(context)
        await deliver_notifications(context)

    _, deletion_status_codes = await run_interleavings(deletion, run_reminder_jobs)

    assert deletion_status_codes == {204}
