"""A player's claim, and the organiser's payment marks."""

from datetime import datetime

from sqlmodel.ext.asyncio.session import AsyncSession

from stumpup.events.publishing import publish_squad_change
from stumpup.fixtures.dependencies import FixtureAccess
from stumpup.ledger.dependencies import AttendeeAccess
from stumpup.ledger.locking import lock_own_attendee
from stumpup.ledger.models import Attendee, PaymentState
from stumpup.ledger.payment_state import record_payment_change
from stumpup.ledger.preconditions import (
    require_nonzero_fee,
    require_not_cancelled,
    require_not_removed,
)
from stumpup.ledger.queries import get_attendee_response
from stumpup.ledger.schemas import AttendeeResponse, PaymentRequest
from stumpup.notifications.announcements import (
    notify_payment_claimed,
    notify_payment_confirmed,
    notify_payment_not_received,
)
from stumpup.notifications.inbox import delete_payment_confirmation


async def claim_payment(
    db_session: AsyncSession, access: FixtureAccess, now: datetime
) -> AttendeeResponse:
    """Set the caller's row to claimed at the current fee, if it is unpaid."""
    squad, fixture = access.squad, access.fixture
    attendee = await lock_own_attendee(db_session, access)
    if attendee.payment is PaymentState.UNPAID:
        require_not_cancelled(fixture)
        require_not_removed(attendee)
        require_nonzero_fee(fixture)
        record_payment_change(
            db_session,
            attendee,
            PaymentState.CLAIMED,
            amount_pence=fixture.fee_pence,
            actor_membership_id=access.membership.id,
            now=now,
        )
        await notify_payment_claimed(db_session, squad, fixture, attendee, now)
        await publish_squad_change(db_session, squad.id, fixture.id)
    return await get_attendee_response(db_session, attendee.id)


async def set_payment(
    db_session: AsyncSession, access: AttendeeAccess, request: PaymentRequest, now: datetime
) -> AttendeeResponse:
    """Set the payment state of `access.attendee`, which must be locked."""
    squad, fixture, attendee = access.squad, access.fixture, access.attendee
    previous_payment = attendee.payment
    record_payment_change(
        db_session,
        attendee,
        request.payment,
        amount_pence=_resolve_amount_pence(request, attendee, fixture.fee_pence),
        actor_membership_id=access.membership.id,
        now=now,
    )
    if request.payment is PaymentState.PAID and previous_payment is not PaymentState.PAID:
        await notify_payment_confirmed(db_session, squad, fixture, attendee, now)
    elif request.payment is not PaymentState.PAID and previous_payment is PaymentState.PAID:
        await delete_payment_confirmation(db_session, attendee)
    elif request.payment is PaymentState.UNPAID and previous_payment is PaymentState.CLAIMED:
        await notify_payment_not_received(db_session, squad, fixture, attendee, now)
    await publish_squad_change(db_session, squad.id, fixture.id)
    return await get_attendee_response(db_session, attendee.id)


def _resolve_amount_pence(
    request: PaymentRequest, attendee: Attendee, fee_pence: int
) -> int | None:
    if request.payment in {PaymentState.UNPAID, PaymentState.WAIVED}:
        return None
    if request.amount_pence is not None:
        return request.amount_pence
    if attendee.payment is PaymentState.CLAIMED:
        return attendee.payment_amount_pence
    return fee_pence
