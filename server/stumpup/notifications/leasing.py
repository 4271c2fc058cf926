"""Leases notifications from the outbox, and loads everything that sending them needs."""

from collections import defaultdict
from collections.abc import Collection
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import and_, col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from stumpup.auth.models import AuthSession
from stumpup.fixtures.models import Fixture
from stumpup.notifications.models import FailureReason, Notification, NotificationKind
from stumpup.notifications.policy import DELIVERY_POLICIES, DeliveryPolicy
from stumpup.notifications.push.sender import PushToken
from stumpup.reminders.outcomes import find_obsolete_reminders
from stumpup.squads.models import Membership, Squad
from stumpup.users.models import User

LEASE_DURATION = timedelta(minutes=1)

KINDS_SUPERSEDED_BY_CANCELLATION = {
    NotificationKind.INVITATION,
    NotificationKind.FIXTURE_CHANGED,
    NotificationKind.PLACE_AVAILABLE,
}


@dataclass(frozen=True)
class Delivery:
    """A leased notification. It must not be sent if `obsolete_reason` is set."""

    notification: Notification
    squad: Squad
    fixture: Fixture | None
    organiser_name: str
    email_address: str
    push_tokens: set[PushToken]
    obsolete_reason: FailureReason | None

    @property
    def policy(self) -> DeliveryPolicy:
        return DELIVERY_POLICIES[self.notification.kind]


async def lease_due_notifications(
    db_session: AsyncSession, batch_size: int, now: datetime
) -> list[Delivery]:
    due_ids = (
        select(Notification.id)
        .where(col(Notification.next_attempt_at) <= now)
        .order_by(col(Notification.next_attempt_at), col(Notification.id))
        .limit(batch_size)
        .with_for_update(skip_locked=True)
        .cte()
    )
    return await _lease_notifications(db_session, col(Notification.id) == due_ids.c.id, now)


async def lease_for_single_attempt(
    db_session: AsyncSession, reminder_id: int, now: datetime
) -> list[Delivery]:
    """Lease the notification of `reminder_id`, which this transaction has just enqueued."""
    is_selected = and_(Notification.next_attempt_at == now, Notification.reminder_id == reminder_id)
    await db_session.exec(update(Notification).where(is_selected).values(max_attempt_count=1))
    return await _lease_notifications(db_session, is_selected, now)


async def _lease_notifications(
    db_session: AsyncSession, condition: ColumnElement[bool], now: datetime
) -> list[Delivery]:
    result = await db_session.exec(
        update(Notification)
        .where(condition)
        .values(
            next_attempt_at=now + LEASE_DURATION,
            attempt_count=col(Notification.attempt_count) + 1,
        )
        .returning(col(Notification.id))
    )
    notification_ids = result.scalars().all()
    return await _load_deliveries(db_session, notification_ids, now) if notification_ids else []


async def _load_deliveries(
    db_session: AsyncSession, notification_ids: Collection[int], now: datetime
) -> list[Delivery]:
    is_organiser = and_(Membership.squad_id == Squad.id, Membership.user_id == Squad.organiser_id)
    result = await db_session.exec(
        Select[Notification, Squad, Fixture | None, str, str](
            Notification, Squad, Fixture, col(Membership.name), col(User.email)
        )
        .join_from(Notification, Squad)
        .outerjoin(Fixture, col(Fixture.id) == Notification.fixture_id)
        .join(Membership, is_organiser)
        .join(User, col(User.id) == Notification.user_id)
        .where(col(Notification.id).in_(notification_ids))
        .order_by(col(Notification.id))
    )
    rows = result.all()
    notifications = [notification for notification, *_ in rows]
    push_tokens = await _load_push_tokens(db_session, {row.user_id for row in notifications})
    obsolete_reasons = await find_obsolete_reminders(
        db_session, [row.reminder_id for row in notifications if row.reminder_id], now
    )
    return [
        Delivery(
            notification,
            squad,
            fixture,
            organiser_name,
            email_address,
            push_tokens[notification.user_id],
            obsolete_reason=(
                FailureReason.EXPIRED
                if _is_retry_after_cancellation(notification, fixture)
                else obsolete_reasons.get(notification.reminder_id)
            ),
        )
        for notification, squad, fixture, organiser_name, email_address in rows
    ]


def _is_retry_after_cancellation(notification: Notification, fixture: Fixture | None) -> bool:
    """Return whether `notification` would contradict a cancellation that was enqueued after it."""
    is_cancelled = fixture is not None and fixture.cancelled_at is not None
    is_retry = notification.attempt_count > 1
    return is_cancelled and is_retry and notification.kind in KINDS_SUPERSEDED_BY_CANCELLATION


async def _load_push_tokens(
    db_session: AsyncSession, user_ids: Collection[UUID]
) -> defaultdict[UUID, set[PushToken]]:
    result = await db_session.exec(
        select(AuthSession.user_id, col(AuthSession.push_platform), AuthSession.push_token).where(
            col(AuthSession.user_id).in_(user_ids)
        )
    )
    tokens_by_user_id = defaultdict(set)
    for user_id, platform, token in result:
        if platform and token:
            tokens_by_user_id[user_id].add(PushToken(platform, token))
    return tokens_by_user_id
