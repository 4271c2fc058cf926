"""Stores the results of delivery attempts."""

import logging
from collections.abc import Sequence
from datetime import datetime

from sqlmodel import col, delete, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from stumpup.auth.models import AuthSession
from stumpup.bulk_statements import update_rows
from stumpup.events.publishing import publish_inbox_change
from stumpup.notifications.models import FailureReason, Notification
from stumpup.notifications.push.sender import PushResult
from stumpup.notifications.sending import Attempt
from stumpup.reminders.outcomes import record_reminder_outcomes

logger = logging.getLogger(__name__)


async def record_attempts(
    db_session: AsyncSession, attempts: Sequence[Attempt], now: datetime
) -> None:
    """Schedule a retry of each of `attempts`, or take its notification out of the outbox."""
    await _delete_unregistered_tokens(db_session, attempts)
    leased_attempts = await _lock_leased_attempts(db_session, attempts)
    if not leased_attempts:
        return
    rows = []
    final_attempts = []
    for attempt in leased_attempts:
        retry_at = _calculate_retry_time(attempt, now)
        rows.append({"id": attempt.delivery.notification.id, "next_attempt_at": retry_at})
        if retry_at is None:
            final_attempts.append(attempt)
    await update_rows(db_session, Notification, rows)
    await _finish_reminders(db_session, final_attempts, now)
    _log_failures(final_attempts)


def _calculate_retry_time(attempt: Attempt, now: datetime) -> datetime | None:
    notification = attempt.delivery.notification
    if attempt.is_temporary_failure and notification.attempt_count < notification.max_attempt_count:
        return now + attempt.delivery.policy.get_retry_delay(notification.attempt_count)
    return None


async def _lock_leased_attempts(
    db_session: AsyncSession, attempts: Sequence[Attempt]
) -> list[Attempt]:
    """Return the attempts that still hold their lease: a later lease raises `attempt_count`."""
    attempts_by_id = {attempt.delivery.notification.id: attempt for attempt in attempts}
    result = await db_session.exec(
        select(Notification.id, Notification.attempt_count)
        .where(col(Notification.id).in_(attempts_by_id))
        .order_by(col(Notification.id))
        .with_for_update()
    )
    return [
        attempts_by_id[notification_id]
        for notification_id, attempt_count in result
        if attempts_by_id[notification_id].delivery.notification.attempt_count == attempt_count
    ]


async def _finish_reminders(
    db_session: AsyncSession, final_attempts: Sequence[Attempt], now: datetime
) -> None:
    results_by_reminder_id = {}
    unsent_notifications = []
    for attempt in final_attempts:
        notification = attempt.delivery.notification
        if notification.reminder_id and attempt.result:
            results_by_reminder_id[notification.reminder_id] = attempt.result
            if not attempt.is_sent:
                unsent_notifications.append(notification)
    await record_reminder_outcomes(db_session, results_by_reminder_id, now)
    # A failure releases the guard, so its inbox entry could be followed by another at once.
    await _delete_notifications(db_session, unsent_notifications)


async def _delete_notifications(
    db_session: AsyncSession, notifications: Sequence[Notification]
) -> None:
    if notifications:
        ids = [notification.id for notification in notifications]
        await db_session.exec(delete(Notification).where(col(Notification.id).in_(ids)))
        await publish_inbox_change(db_session, {row.user_id for row in notifications})


async def _delete_unregistered_tokens(
    db_session: AsyncSession, attempts: Sequence[Attempt]
) -> None:
    token_values = {
        token.value
        for attempt in attempts
        for token, result in attempt.push_results.items()
        if result is PushResult.UNREGISTERED
    }
    if token_values:
        await db_session.exec(
            update(AuthSession)
            .where(col(AuthSession.push_token).in_(token_values))
            .values(push_platform=None, push_token=None)
        )


def _log_failures(final_attempts: Sequence[Attempt]) -> None:
    for attempt in final_attempts:
        if isinstance(attempt.result, FailureReason) or attempt.is_temporary_failure:
            notification = attempt.delivery.notification
            logger.warning(
                "Delivery failed: notification_id=%s kind=%s attempt_count=%s reason=%s",
                notification.id,
                notification.kind,
                notification.attempt_count,
                attempt.result or "push_failed",
            )
