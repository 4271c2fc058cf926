"""Notifications other than reminders. They neither check nor start the guard."""

from collections.abc import Collection, Iterable, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from stumpup.fixtures.models import Fixture
from stumpup.ledger.expressions import ATTENDEE_NAME
from stumpup.ledger.models import Attendee, Availability
from stumpup.notifications.messages import (
    Message,
    build_change_message,
    format_date_body,
    format_details_body,
    format_payment_body,
)
from stumpup.notifications.models import NotificationKind
from stumpup.notifications.outbox import NewNotification, enqueue_notifications
from stumpup.squads.models import Membership, Squad

PLAYERS_STATEMENT = (
    select(Membership.user_id)
    .join(Attendee)
    .where(
        col(Attendee.removed_at).is_(None),
        col(Membership.removed_at).is_(None),
        col(Membership.user_id) != bindparam("organiser_id"),
    )
)
ATTENDEE_PLAYER_STATEMENT = PLAYERS_STATEMENT.where(col(Attendee.id) == bindparam("attendee_id"))


async def _list_player_ids(
    db_session: AsyncSession, squad: Squad, fixture: Fixture, *conditions: ColumnElement[bool]
) -> Sequence[UUID]:
    """Return the user ids of the active members on `fixture`, other than the organiser."""
    result = await db_session.exec(
        PLAYERS_STATEMENT.where(Attendee.fixture_id == fixture.id, *conditions),
        params={"organiser_id": squad.organiser_id},
    )
    return result.all()


async def _notify_users(
    db_session: AsyncSession,
    user_ids: Iterable[UUID],
    fixture: Fixture,
    message: Message,
    now: datetime,
) -> None:
    notifications = [
        NewNotification(user_id, fixture.squad_id, fixture.id, message) for user_id in user_ids
    ]
    await enqueue_notifications(db_session, notifications, now)


async def _notify_players(
    db_session: AsyncSession, squad: Squad, fixture: Fixture, message: Message, now: datetime
) -> None:
    user_ids = await _list_player_ids(db_session, squad, fixture)
    await _notify_users(db_session, user_ids, fixture, message, now)


async def _notify_attendee(
    db_session: AsyncSession,
    squad: Squad,
    fixture: Fixture,
    attendee: Attendee,
    message: Message,
    now: datetime,
) -> None:
    params = {"attendee_id": attendee.id, "organiser_id": squad.organiser_id}
    user_ids = await db_session.exec(ATTENDEE_PLAYER_STATEMENT, params=params)
    await _notify_users(db_session, user_ids, fixture, message, now)


async def notify_invitation(
    db_session: AsyncSession, squad: Squad, fixture: Fixture, now: datetime
) -> None:
    body = format_details_body(squad.name, fixture.kickoff_at, fixture.fee_pence)
    message = Message(NotificationKind.INVITATION, "New fixture. Are you in?", body)
    await _notify_players(db_session, squad, fixture, message, now)


async def notify_fixture_changed(
    db_session: AsyncSession,
    squad: Squad,
    fixture: Fixture,
    changed_fields: Collection[str],
    now: datetime,
) -> None:
    if message := build_change_message(squad.name, fixture, changed_fields):
        await _notify_players(db_session, squad, fixture, message, now)


async def notify_fixture_cancelled(
    db_session: AsyncSession, squad: Squad, fixture: Fixture, now: datetime
) -> None:
    body = format_date_body(squad.name, fixture.kickoff_at)
    message = Message(NotificationKind.FIXTURE_CANCELLED, "Fixture cancelled", body)
    await _notify_players(db_session, squad, fixture, message, now)


async def notify_place_available(
    db_session: AsyncSession,
    squad: Squad,
    fixture: Fixture,
    now: datetime,
    *,
    actor_user_id: UUID,
) -> None:
    is_pending = col(Attendee.availability) == Availability.PENDING
    pending_user_ids = await _list_player_ids(db_session, squad, fixture, is_pending)
    user_ids = {squad.organiser_id, *pending_user_ids} - {actor_user_id}
    body = format_details_body(squad.name, fixture.kickoff_at, fixture.fee_pence)
    message = Message(NotificationKind.PLACE_AVAILABLE, "A place is free", body)
    await _notify_users(db_session, user_ids, fixture, message, now)


async def notify_payment_claimed(
    db_session: AsyncSession, squad: Squad, fixture: Fixture, attendee: Attendee, now: datetime
) -> None:
    result = await db_session.exec(
        select(ATTENDEE_NAME, col(Membership.user_id))
        .outerjoin_from(Attendee, Membership)
        .where(Attendee.id == attendee.id)
    )
    name, user_id = result.one()
    if user_id == squad.organiser_id:
        return
    body = format_payment_body(squad.name, fixture, attendee)
    message = Message(NotificationKind.PAYMENT_CLAIMED, f"{name} says they've paid", body)
    notification = NewNotification(
        squad.organiser_id, squad.id, fixture.id, message, named_user_id=user_id
    )
    await enqueue_notifications(db_session, [notification], now)


async def notify_payment_confirmed(
    db_session: AsyncSession, squad: Squad, fixture: Fixture, attendee: Attendee, now: datetime
) -> None:
    body = format_payment_body(squad.name, fixture, attendee)
    message = Message(NotificationKind.PAYMENT_CONFIRMED, "Payment confirmed", body)
    await _notify_attendee(db_session, squad, fixture, attendee, message, now)


async def notify_payment_not_received(
    db_session: AsyncSession, squad: Squad, fixture: Fixture, attendee: Attendee, now: datetime
) -> None:
    body = format_payment_body(squad.name, fixture, attendee)
    message = Message(NotificationKind.PAYMENT_NOT_RECEIVED, "Payment not received", body)
    await _notify_attendee(db_session, squad, fixture, attendee, message, now)


async def notify_payment_details_changed(
    db_session: AsyncSession, squad: Squad, now: datetime
) -> None:
    kind = NotificationKind.PAYMENT_DETAILS_CHANGED
    message = Message(kind, "Payment details changed", squad.name)
    notification = NewNotification(squad.organiser_id, squad.id, None, message)
    await enqueue_notifications(db_session, [notification], now)
