"""Adds notifications to the outbox, in the transaction that causes them."""

from collections.abc import Sequence
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from stumpup.bulk_statements import insert_rows
from stumpup.events.publishing import publish_inbox_change
from stumpup.notifications.messages import Message
from stumpup.notifications.models import Notification
from stumpup.notifications.policy import DELIVERY_POLICIES


class NewNotification(NamedTuple):
    user_id: UUID
    squad_id: UUID
    fixture_id: UUID | None
    message: Message
    reminder_id: int | None = None
    named_user_id: UUID | None = None


async def enqueue_notifications(
    db_session: AsyncSession, notifications: Sequence[NewNotification], now: datetime
) -> None:
    if not notifications:
        return
    rows = [
        {
            "user_id": user_id,
            "squad_id": squad_id,
            "fixture_id": fixture_id,
            "reminder_id": reminder_id,
            "named_user_id": named_user_id,
            "kind": message.kind,
            "title": message.title,
            "body": message.body,
            "max_attempt_count": DELIVERY_POLICIES[message.kind].max_attempt_count,
        }
        for user_id, squad_id, fixture_id, message, reminder_id, named_user_id in notifications
    ]
    await insert_rows(db_session, Notification, rows, {"created_at": now, "next_attempt_at": now})
    await publish_inbox_change(db_session, {notification.user_id for notification in notifications})
