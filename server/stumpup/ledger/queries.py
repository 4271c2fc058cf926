"""Reads attendee rows together with the amounts derived from their fixture."""

from uuid import UUID

from sqlalchemy import SQLColumnExpression, bindparam
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from stumpup.fixtures.models import Fixture
from stumpup.ledger.expressions import OWED_PENCE, REFUND_DUE_PENCE
from stumpup.ledger.models import Attendee
from stumpup.ledger.schemas import AttendeeResponse

# The fields of `AttendeeResponse`, for `Attendee` joined to `Fixture`.
ATTENDEE_RESPONSE_COLUMNS: tuple[SQLColumnExpression[object], ...] = (
    col(Attendee.id).label("id"),
    col(Attendee.availability).label("availability"),
    col(Attendee.payment).label("payment"),
    col(Attendee.payment_amount_pence).label("payment_amount_pence"),
    col(Attendee.paid_at).label("paid_at"),
    col(Attendee.removed_at).is_not(None).label("is_removed"),
    OWED_PENCE.label("owed_pence"),
    REFUND_DUE_PENCE.label("refund_due_pence"),
    col(Attendee.last_reminded_at).label("last_reminded_at"),
    col(Attendee.reminder_count).label("reminder_count"),
)

ATTENDEE_RESPONSE_STATEMENT = (
    Select[*tuple[object, ...]](*ATTENDEE_RESPONSE_COLUMNS)
    .join_from(Attendee, Fixture)
    .where(col(Attendee.id) == bindparam("attendee_id"))
)


async def get_attendee_response(db_session: AsyncSession, attendee_id: UUID) -> AttendeeResponse:
    result = await db_session.exec(ATTENDEE_RESPONSE_STATEMENT, params={"attendee_id": attendee_id})
    return AttendeeResponse.model_validate(result.one())
