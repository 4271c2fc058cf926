"""Lists a user's notifications, marks them as read and deletes outdated ones."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import and_, col, delete, func, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from stumpup.events.publishing import publish_inbox_change
from stumpup.ledger.models import Attendee
from stumpup.notifications.models import Notification, NotificationKind
from stumpup.notifications.schemas import NotificationPageResponse, NotificationResponse
from stumpup.squads.models import Membership

PAGE_SIZE = 30

IS_UNREAD = ~col(Notification.is_read)


def _match_inbox(user_id: UUID) -> ColumnElement[bool]:
    return and_(
        Notification.user_id == user_id,
        Notification.kind != NotificationKind.PAYMENT_DETAILS_CHANGED,
    )


async def list_notifications(
    db_session: AsyncSession, user_id: UUID, cursor: str | None
) -> NotificationPageResponse:
    statement = select(Notification).where(_match_inbox(user_id))
    if cursor is not None:
        statement = statement.where(Notification.id < int(cursor))
    result = await db_session.exec(
        statement.order_by(col(Notification.id).desc()).limit(PAGE_SIZE + 1)
    )
    rows = result.all()
    items = [NotificationResponse.model_validate(row) for row in rows[:PAGE_SIZE]]
    unread_count = await db_session.exec(
        select(func.count()).where(_match_inbox(user_id), IS_UNREAD)
    )
    return NotificationPageResponse(
        items=items,
        next_cursor=str(items[-1].id) if len(rows) > PAGE_SIZE else None,
        unread_count=unread_count.one(),
    )


async def mark_notifications_read(
    db_session: AsyncSession, user_id: UUID, notification_ids: Collection[int] | None
) -> None:
    # Locking in id order, as delivery does, prevents a deadlock with it.
    unread_ids = (
        select(Notification.id)
        .where(_match_inbox(user_id), IS_UNREAD)
        .order_by(col(Notification.id))
        .with_for_update()
    )
    if notification_ids is not None:
        unread_ids = unread_ids.where(col(Notification.id).in_(notification_ids))
    await db_session.exec(
        update(Notification).where(col(Notification.id).in_(unread_ids)).values(is_read=True)
    )
    await publish_inbox_change(db_session, [user_id])


async def delete_payment_confirmation(db_session: AsyncSession, attendee: Attendee) -> None:
    """Delete the confirmation for `attendee`, which also cancels its push if that is unsent."""
    result = await db_session.exec(
        delete(Notification)
        .where(
            col(Notification.kind) == NotificationKind.PAYMENT_CONFIRMED,
            col(Notification.fixture_id) == attendee.fixture_id,
            col(Notification.user_id) == Membership.user_id,
            col(Membership.id) == attendee.membership_id,
        )
        .returning(col(Notification.user_id))
    )
    await publish_inbox_change(db_session, set(result.scalars()))
