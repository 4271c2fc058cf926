"""Ledger arithmetic as SQL expressions, so that one definition serves rows and sums.

Each expression needs `Attendee` joined to its `Fixture`. `ATTENDEE_NAME` and `LEDGER_ORDER` also
need an outer join to `Membership`.
"""

from sqlmodel import and_, case, col, func, or_

from stumpup.fixtures.models import Fixture
from stumpup.ledger.models import Attendee, Availability, PaymentState
from stumpup.squads.models import Membership

FORMER_PLAYER_NAME = "Former player"

ATTENDEE_NAME = func.coalesce(col(Membership.name), col(Attendee.guest_name), FORMER_PLAYER_NAME)

IS_GUEST = col(Attendee.guest_name).is_not(None)

IS_CHARGED = and_(
    Attendee.availability == Availability.IN,
    Attendee.payment != PaymentState.WAIVED,
    col(Fixture.cancelled_at).is_(None),
)

CHARGE_PENCE = case((IS_CHARGED, Fixture.fee_pence), else_=0)

PAID_PENCE = case(
    (col(Attendee.payment) == PaymentState.PAID, Attendee.payment_amount_pence), else_=0
)

OWED_PENCE = func.greatest(0, CHARGE_PENCE - PAID_PENCE)

# A pending row may still become "in", so its payment is not refundable until cancellation.
REFUND_DUE_PENCE = case(
    (and_(Attendee.availability == Availability.PENDING, col(Fixture.cancelled_at).is_(None)), 0),
    else_=func.greatest(0, PAID_PENCE - CHARGE_PENCE),
)

# A removed row stays in the ledger until its payment is refunded.
IS_LISTED = or_(col(Attendee.removed_at).is_(None), PAID_PENCE > 0)

LEDGER_ORDER = (
    case(
        (col(Attendee.availability) == Availability.IN, 0),
        (col(Attendee.availability) == Availability.PENDING, 1),
        else_=2,
    ),
    func.lower(ATTENDEE_NAME),
    col(Attendee.id),
)
