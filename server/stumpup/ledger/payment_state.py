"""The one function that changes an attendee's payment state."""

from datetime import datetime
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from stumpup.ledger.models import Attendee, PaymentEvent, PaymentState


def record_payment_change(
    db_session: AsyncSession,
    attendee: Attendee,
    payment: PaymentState,
    *,
    amount_pence: int | None,
    actor_membership_id: UUID | None,
    now: datetime,
) -> None:
    """Set the payment of `attendee` and append it to the history, unless nothing changes.

    `attendee` must be flushed and locked.
    """
    if (attendee.payment, attendee.payment_amount_pence) == (payment, amount_pence):
        return
    db_session.add(
        PaymentEvent(
            attendee_id=attendee.id,
            actor_membership_id=actor_membership_id,
            previous_payment=attendee.payment,
            payment=payment,
            amount_pence=amount_pence,
            created_at=now,
        )
    )
    attendee.payment = payment
    attendee.payment_amount_pence = amount_pence
    attendee.paid_at = now if payment is PaymentState.PAID else None
