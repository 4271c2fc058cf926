from uuid import UUID

from stumpup.fixtures.models import FixtureStatus
from stumpup.ledger.models import Availability, PaymentState
from stumpup.reminders.models import ReminderKind
from stumpup.schemas import ApiSchema, FeePence, Name, Timestamp


class AvailabilityRequest(ApiSchema):
    availability: Availability


class PaymentRequest(ApiSchema):
    """`amountPence` applies to claimed and paid. It defaults to the claimed amount, or the fee."""

    payment: PaymentState
    amount_pence: FeePence | None = None


class GuestCreateRequest(ApiSchema):
    id: UUID
    name: Name


class AttendeeResponse(ApiSchema):
    id: UUID
    availability: Availability
    payment: PaymentState
    payment_amount_pence: int | None
    paid_at: Timestamp | None
    is_removed: bool
    owed_pence: int
    refund_due_pence: int
    last_reminded_at: Timestamp | None
    reminder_count: int


class LedgerAttendeeResponse(AttendeeResponse):
    """`canBeReminded` is false for guests, removed members and the organiser."""

    user_id: UUID | None
    name: str
    is_guest: bool
    reference: str | None
    can_be_reminded: bool
    reminder_kind: ReminderKind | None
    reminder_available_at: Timestamp | None


class LedgerTotalsResponse(ApiSchema):
    collected_pence: int
    expected_pence: int
    outstanding_pence: int


class LedgerResponse(ApiSchema):
    totals: LedgerTotalsResponse
    guest_url: str
    next_reminder_at: Timestamp | None
    attendees: list[LedgerAttendeeResponse]


class RemovedPlayerResponse(ApiSchema):
    """`id` is the attendee id."""

    id: UUID
    user_id: UUID
    name: str


class PaymentEventResponse(ApiSchema):
    id: int
    actor_name: str
    previous_payment: PaymentState
    payment: PaymentState
    amount_pence: int | None
    created_at: Timestamp


class BalanceRowResponse(AttendeeResponse):
    """An attendee row that owes money or has a refund due, with its fixture."""

    fixture_id: UUID
    fixture_status: FixtureStatus
    kickoff_at: Timestamp
    fee_pence: int


class PlayerBalanceResponse(ApiSchema):
    """`id` is the user id, or the attendee id for a guest or former player."""

    id: UUID
    user_id: UUID | None
    name: str
    is_guest: bool
    reference: str | None
    paid_pence: int
    owed_pence: int
    refund_due_pence: int
    rows: list[BalanceRowResponse]


class BalancesResponse(ApiSchema):
    collected_pence: int
    owed_pence: int
    refund_due_pence: int
    players: list[PlayerBalanceResponse]
