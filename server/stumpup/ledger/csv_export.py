"""Exports every ledger of a squad as one CSV file for a spreadsheet."""

import csv
from collections.abc import Iterable
from datetime import datetime
from io import StringIO
from typing import NamedTuple
from uuid import UUID

from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from stumpup.fixtures.models import Fixture
from stumpup.formatting import LOCAL_TIME_ZONE, format_decimal_pounds, format_time
from stumpup.ledger.expressions import (
    ATTENDEE_NAME,
    IS_GUEST,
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
FIXTURE_BATCH_SIZE = 10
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


class LedgerRow(NamedTuple):
    name: str
    is_guest: bool
    membership_id: UUID | None
    availability: str
    payment: str
    paid_pence: int
    owed_pence: int
    refund_due_pence: int
    paid_at: datetime | None


# The fields of `LedgerRow`, in its order.
LEDGER_ROW = func.row(
    ATTENDEE_NAME,
    IS_GUEST,
    col(Attendee.membership_id),
    col(Attendee.availability),
    col(Attendee.payment),
    PAID_PENCE,
    OWED_PENCE,
    REFUND_DUE_PENCE,
    col(Attendee.paid_at),
)


async def export_ledger_csv(db_session: AsyncSession, access: SquadAccess, now: datetime) -> str:
    """Return one line per ledger row, oldest fixture first. `access` is the organiser's."""
    # Streaming lets the event loop serve other requests between batches of fixtures.
    result = await db_session.stream(
        select(Fixture, func.array_agg(aggregate_order_by(LEDGER_ROW, *LEDGER_ORDER)))
        .join_from(Fixture, Attendee)
        .outerjoin_from(Attendee, Membership)
        .where(Fixture.squad_id == access.squad.id, IS_LISTED)
        .group_by(col(Fixture.id))
        .order_by(col(Fixture.kickoff_at), col(Fixture.id))
        .execution_options(yield_per=FIXTURE_BATCH_SIZE)
    )
    output = StringIO()
    writer = csv.writer(output)
    writer.writerow(COLUMN_HEADERS)
    async for fixture, rows in result:
        writer.writerows(_format_rows(fixture, map(LedgerRow._make, rows), access.membership, now))
    return BYTE_ORDER_MARK + output.getvalue()


def _format_rows(
    fixture: Fixture, rows: Iterable[LedgerRow], organiser_membership: Membership, now: datetime
) -> list[tuple[str, ...]]:
    fixture_cells = (
        _format_iso_date(fixture.kickoff_at),
        format_time(fixture.kickoff_at),
        _escape_formula(fixture.venue_name),
        fixture.get_status(now).capitalize(),
    )
    fee_cell = format_decimal_pounds(fixture.fee_pence)
    return [
        (
            *fixture_cells,
            _escape_formula(row.name),
            _get_role_label(row, organiser_membership),
            row.availability.capitalize(),
            row.payment.capitalize(),
            fee_cell,
            format_decimal_pounds(row.paid_pence),
            format_decimal_pounds(row.owed_pence),
            format_decimal_pounds(row.refund_due_pence),
            _format_iso_date(row.paid_at) if row.paid_at else "",
        )
        for row in rows
    ]


def _format_iso_date(value: datetime) -> str:
    return value.astimezone(LOCAL_TIME_ZONE).date().isoformat()


def _escape_formula(text: str) -> str:
    return f"'{text}" if text.startswith(FORMULA_PREFIXES) else text


def _get_role_label(row: LedgerRow, organiser_membership: Membership) -> str:
    if row.is_guest:
        return "Guest"
    return "Organiser" if row.membership_id == organiser_membership.id else "Player"
