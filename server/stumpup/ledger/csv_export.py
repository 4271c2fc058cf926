"""Exports every ledger of a squad as one CSV file for a spreadsheet."""

import csv
from datetime import datetime
from io import StringIO

from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from stumpup.fixtures.models import Fixture
from stumpup.formatting import LOCAL_TIME_ZONE, format_decimal_pounds, format_time
from stumpup.ledger.expressions import (
    ATTENDEE_NAME,
    IS_LISTED,
    LEDGER_ORDER,
    OWED_PENCE,
    PAID_PENCE,
    REFUND_DUE_PENCE,
)
from stumpup.ledger.models import Attendee
from stumpup.squads.dependencies import SquadAccess
from stumpup.squads.models import Membership

# Without it, Excel decodes the file in the system's legacy code page.
BYTE_ORDER_MARK = "\ufeff"
FORMULA_PREFIXES = ("=", "+", "-", "@")
COLUMN_HEADERS = (
    "Date",
    "Kick-off",
    "Venue",
    "Fixture status",
    "Name",
    "Role",
    "Availability",
    "Payment",
    "Fee (£)",
    "Paid (£)",
    "Owed (£)",
    "Refund due (£)",
    "Paid on",
)


async def export_ledger_csv(db_session: AsyncSession, access: SquadAccess, now: datetime) -> str:
    """Return one line per ledger row, oldest fixture first. `access` is the organiser's."""
    result = await db_session.exec(
        Select[Attendee, Fixture, str, int, int, int](
            Attendee, Fixture, ATTENDEE_NAME, PAID_PENCE, OWED_PENCE, REFUND_DUE_PENCE
        )
        .join_from(Attendee, Fixture)
        .outerjoin_from(Attendee, Membership)
        .where(Fixture.squad_id == access.squad.id, IS_LISTED)
        .order_by(col(Fixture.kickoff_at), col(Fixture.id), *LEDGER_ORDER)
    )
    output = StringIO()
    writer = csv.writer(output)
    writer.writerow(COLUMN_HEADERS)
    writer.writerows(
        (
            _format_iso_date(fixture.kickoff_at),
            format_time(fixture.kickoff_at),
            _escape_formula(fixture.venue_name),
            fixture.get_status(now).capitalize(),
            _escape_formula(name),
            _get_role_label(attendee, access.membership),
            attendee.availability.capitalize(),
            attendee.payment.capitalize(),
            format_decimal_pounds(fixture.fee_pence),
            format_decimal_pounds(paid_pence),
            format_decimal_pounds(owed_pence),
            format_decimal_pounds(refund_due_pence),
            _format_iso_date(attendee.paid_at) if attendee.paid_at else "",
        )
        for attendee, fixture, name, paid_pence, owed_pence, refund_due_pence in result
    )
    return BYTE_ORDER_MARK + output.getvalue()


def _format_iso_date(value: datetime) -> str:
    return value.astimezone(LOCAL_TIME_ZONE).date().isoformat()


def _escape_formula(text: str) -> str:
    return f"'{text}" if text.startswith(FORMULA_PREFIXES) else text


def _get_role_label(attendee: Attendee, organiser_membership: Membership) -> str:
    if attendee.is_guest:
        return "Guest"
    return "Organiser" if attendee.membership_id == organiser_membership.id else "Player"
