"""The payment history of one attendee row."""

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from stumpup.ledger.expressions import FORMER_PLAYER_NAME
from stumpup.ledger.models import Attendee, PaymentEvent, PaymentState
from stumpup.ledger.schemas import PaymentEventResponse
from stumpup.squads.models import Membership


async def list_payment_events(
    db_session: AsyncSession, attendee: Attendee
) -> list[PaymentEventResponse]:
    """Return the payment changes of `attendee`, newest first."""
    rows = await db_session.exec(
        select(PaymentEvent, Membership.name)
        .outerjoin_from(PaymentEvent, Membership)
        .where(PaymentEvent.attendee_id == attendee.id)
        .order_by(col(PaymentEvent.id).desc())
    )
    return [
        PaymentEventResponse(
            **event.model_dump(),
            actor_name=member_name or _get_non_member_actor_name(event, attendee),
        )
        for event, member_name in rows
    ]


def _get_non_member_actor_name(event: PaymentEvent, attendee: Attendee) -> str:
    # A guest can only claim their own row. Any other actor without a membership was deleted.
    if attendee.guest_name is not None and event.payment is PaymentState.CLAIMED:
        return attendee.guest_name
    return FORMER_PLAYER_NAME
