"""The background jobs, which every server process runs."""

import asyncio
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from datetime import UTC

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from stumpup.cleanup import delete_expired_rows
from stumpup.context import AppContext
from stumpup.notifications.delivery import ATTEMPT_TIMEOUT_SECONDS, deliver_notifications
from stumpup.reminders.scheduler import reserve_due_reminders

Job = Callable[[AppContext], Awaitable[None]]

SCHEDULER_INTERVAL_SECONDS = 10
DELIVERY_INTERVAL_SECONDS = 1
CLEANUP_INTERVAL_SECONDS = 3600
# Enough to start a worker at every interval while each earlier one waits for its timeout.
MAX_DELIVERY_WORKER_COUNT = ATTEMPT_TIMEOUT_SECONDS // DELIVERY_INTERVAL_SECONDS + 1
SHUTDOWN_TIMEOUT_SECONDS = ATTEMPT_TIMEOUT_SECONDS + 1

_running_jobs: set[asyncio.Future[None]] = set()


async def _run_job(job: Job, context: AppContext) -> None:
    task = asyncio.ensure_future(job(context))
    _running_jobs.add(task)
    task.add_done_callback(_running_jobs.discard)
    await task


async def _wait_for_running_jobs(timeout_seconds: float | None = None) -> None:
    if _running_jobs:
        await asyncio.wait(_running_jobs, timeout=timeout_seconds)


@asynccontextmanager
async def run_background_jobs(context: AppContext) -> AsyncIterator[None]:
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})

    def add_job(job: Job, interval_seconds: int, max_instances: int = 1) -> None:
        scheduler.add_job(
            _run_job,
            "interval",
            args=[job, context],
            name=job.__name__,
            seconds=interval_seconds,
            max_instances=max_instances,
        )

    add_job(reserve_due_reminders, SCHEDULER_INTERVAL_SECONDS)
    add_job(deliver_notifications, DELIVERY_INTERVAL_SECONDS, MAX_DELIVERY_WORKER_COUNT)
    add_job(delete_expired_rows, CLEANUP_INTERVAL_SECONDS)
    scheduler.start()
    try:
        yield
    finally:
        # shutdown() cancels running jobs, and a cancelled delivery would be sent again.
        scheduler.pause()
        await _wait_for_running_jobs(SHUTDOWN_TIMEOUT_SECONDS)
        scheduler.shutdown()
        await _wait_for_running_jobs()


async def run_due_jobs(context: AppContext) -> None:
    """Return once every due reminder is reserved and every due notification is attempted."""
    await _wait_for_running_jobs()
    # Due retries go first: their outcomes set the guard that the scheduler checks.
    for job in (deliver_notifications, reserve_due_reminders, deliver_notifications):
        await _run_job(job, context)
        # A background run of `job` may have claimed some of the rows.
        await _wait_for_running_jobs()
