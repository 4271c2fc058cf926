"""The organiser's ledger of one fixture, read in one query."""

from datetime import datetime

from pydantic import TypeAdapter
from sqlalchemy import bindparam, select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from stumpup.fixtures.models import Fixture
from stumpup.ledger.expressions import (
    ATTENDEE_NAME,
    CHARGE_PENCE,
    IS_GUEST,
    IS_LISTED,
    LEDGER_ORDER,
    PAID_PENCE,
)
from stumpup.ledger.models import Attendee
from stumpup.ledger.queries import ATTENDEE_RESPONSE_COLUMNS
from stumpup.ledger.references import REFERENCE_SUFFIX, build_optional_reference
from stumpup.ledger.schemas import LedgerAttendeeResponse, LedgerResponse, LedgerTotalsResponse
from stumpup.pages.urls import build_guest_url
from stumpup.reminders.eligibility import (
    ATTENDEE_JOIN,
    CAN_BE_REMINDED,
    build_reminder_kind_expression,
)
from stumpup.reminders.guard import get_guard_expiry
from stumpup.squads.models import Membership, PaymentDetails

LEDGER_STATEMENT = (
    select(
        *ATTENDEE_RESPONSE_COLUMNS,
        col(Membership.user_id),
        ATTENDEE_NAME.label("name"),
        IS_GUEST.label("is_guest"),
        CAN_BE_REMINDED.label("can_be_reminded"),
        col(PaymentDetails.reference_hint),
        REFERENCE_SUFFIX.label("reference_suffix"),
        CHARGE_PENCE.label("charge_pence"),
        PAID_PENCE.label("paid_pence"),
        build_reminder_kind_expression(bindparam("now")).label("reminder_kind"),
    )
    .select_from(ATTENDEE_JOIN.outerjoin(PaymentDetails))
    .where(col(Attendee.fixture_id) == bindparam("fixture_id"), IS_LISTED)
    .order_by(*LEDGER_ORDER)
)
ATTENDEE_LIST_ADAPTER = TypeAdapter(list[LedgerAttendeeResponse])


async def get_ledger(
    db_session: AsyncSession, fixture: Fixture, public_base_url: str, now: datetime
) -> LedgerResponse:
    connection = await db_session.connection()
    result = await connection.execute(LEDGER_STATEMENT, {"fixture_id": fixture.id, "now": now})
    # Pydantic reads a dict several times faster than SQLAlchemy's RowMapping.
    column_names = tuple(result.keys())
    rows = [dict(zip(column_names, values, strict=True)) for values in result.all()]
    for row in rows:
        row["reference"] = build_optional_reference(row["reference_hint"], row["reference_suffix"])
        row["reminder_available_at"] = _get_active_guard_expiry(row["last_reminded_at"], now)
    collected_pence = sum(row["paid_pence"] for row in rows)
    expected_pence = sum(row["charge_pence"] for row in rows)
    return LedgerResponse(
        totals=LedgerTotalsResponse(
            collected_pence=collected_pence,
            expected_pence=expected_pence,
            outstanding_pence=max(0, expected_pence - collected_pence),
        ),
        guest_url=build_guest_url(public_base_url, fixture.guest_token),
        next_reminder_at=fixture.next_reminder_at,
        attendees=ATTENDEE_LIST_ADAPTER.validate_python(rows),
    )


def _get_active_guard_expiry(last_reminded_at: datetime | None, now: datetime) -> datetime | None:
    if last_reminded_at is None:
        return None
    guard_expiry = get_guard_expiry(last_reminded_at)
    return guard_expiry if now < guard_expiry else None
