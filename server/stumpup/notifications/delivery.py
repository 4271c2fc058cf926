"""Drains the outbox: lease, send without a database connection, then record.

Delivery is at least once. After a crash the lease expires and another worker repeats the attempt.
"""

import asyncio
from collections.abc import Sequence

from stumpup.context import AppContext
from stumpup.notifications.leasing import Delivery, lease_due_notifications
from stumpup.notifications.recording import record_attempts
from stumpup.notifications.sending import Attempt, attempt_delivery

# Also the maximum number of SMTP connections that one worker opens at once.
DELIVERY_BATCH_SIZE = 25
ATTEMPT_TIMEOUT_SECONDS = 12


async def deliver_notifications(context: AppContext, batch_size: int = DELIVERY_BATCH_SIZE) -> None:
    """Make one attempt for every notification that is due."""
    while True:
        async with context.session_factory.begin() as db_session:
            now = context.clock.get_time()
            deliveries = await lease_due_notifications(db_session, batch_size, now)
        if not deliveries:
            return
        await complete_deliveries(context, deliveries, ATTEMPT_TIMEOUT_SECONDS)


async def complete_deliveries(
    context: AppContext, deliveries: Sequence[Delivery], timeout_seconds: float
) -> list[Attempt]:
    """Send `deliveries` concurrently and record the results. Their leases must be committed."""
    attempts = await asyncio.gather(
        *(attempt_delivery(context, delivery, timeout_seconds) for delivery in deliveries)
    )
    async with context.session_factory.begin() as db_session:
        await record_attempts(db_session, attempts, context.clock.get_time())
    return attempts
