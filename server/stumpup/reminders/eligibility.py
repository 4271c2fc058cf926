"""Reminder eligibility as SQL expressions.

Each expression needs `Attendee` joined to `Fixture` and `Squad`, and outer-joined to `Membership`.
"""

from datetime import datetime

from sqlalchemy import ColumnElement
from sqlalchemy.orm import aliased, join
from sqlmodel import and_, case, col, func, or_, select, type_coerce

from stumpup.database import build_enum_column
from stumpup.fixtures.models import Fixture
from stumpup.ledger.models import Attendee, Availability, PaymentState
from stumpup.reminders.models import ReminderKind
from stumpup.squads.models import Membership, PaymentDetails, Squad

ATTENDEE_JOIN = (
    join(Attendee, Fixture)
    .join(Squad)
    .outerjoin(Membership, col(Membership.id) == Attendee.membership_id)
)

CAN_BE_REMINDED = and_(
    col(Membership.id).is_not(None),
    col(Membership.removed_at).is_(None),
    Membership.user_id != Squad.organiser_id,
)

_IS_RECIPIENT = and_(
    CAN_BE_REMINDED, col(Attendee.removed_at).is_(None), col(Fixture.cancelled_at).is_(None)
)

# Not EXISTS, which PostgreSQL can plan as a scan of the whole table when it is inside a CASE.
_HAS_PAYMENT_DETAILS = (
    select(PaymentDetails.squad_id)
    .where(PaymentDetails.squad_id == Squad.id)
    .correlate(Squad)
    .scalar_subquery()
    .is_not(None)
)
_IS_PAYMENT_DUE = and_(
    Attendee.availability == Availability.IN,
    Attendee.payment == PaymentState.UNPAID,
    Fixture.fee_pence > 0,
    _HAS_PAYMENT_DETAILS,
)

_OtherAttendee = aliased(Attendee)
_IN_COUNT = (
    select(func.count())
    .where(_OtherAttendee.fixture_id == Fixture.id, _OtherAttendee.availability == Availability.IN)
    .correlate(Fixture)
    .scalar_subquery()
)
_IS_ANSWER_DUE = and_(
    Attendee.availability == Availability.PENDING,
    or_(col(Fixture.capacity).is_(None), col(Fixture.capacity) > _IN_COUNT),
)


def build_reminder_kind_expression(
    now: datetime | ColumnElement[datetime],
) -> ColumnElement[ReminderKind]:
    """Return the `ReminderKind` that a row is eligible for at `now`, or NULL."""
    is_before_kickoff = col(Fixture.kickoff_at) > now
    kind = case(
        (~_IS_RECIPIENT, None),
        (_IS_PAYMENT_DUE, ReminderKind.PAYMENT.value),
        (and_(is_before_kickoff, _IS_ANSWER_DUE), ReminderKind.AVAILABILITY.value),
    )
    return type_coerce(kind, build_enum_column(ReminderKind).type)
