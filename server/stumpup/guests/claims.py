"""Records a guest's "I've paid"."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID, uuid5

from sqlmodel import col, distinct, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from stumpup.errors import ConflictError, ErrorCode
from stumpup.events.publishing import publish_squad_change
from stumpup.fixtures.models import Fixture
from stumpup.guests.dependencies import GuestAccess
from stumpup.guests.models import GuestClaim
from stumpup.guests.names import generate_guest_name, normalise_name, parse_guest_name
from stumpup.guests.page import GuestPageState, get_page_state
from stumpup.guests.schemas import GuestClaimForm
from stumpup.ledger.capacity import is_fixture_full, lock_fixture
from stumpup.ledger.expressions import IS_GUEST
from stumpup.ledger.models import Attendee, Availability, PaymentState
from stumpup.ledger.payment_state import record_payment_change
from stumpup.notifications.announcements import notify_payment_claimed
from stumpup.rate_limits.service import RateLimit, count_attempt

MAX_UNCONFIRMED_CLAIM_COUNT = 40
GUEST_CLAIM_RATE_LIMIT = RateLimit("guest_claim", max_count=30, window=timedelta(minutes=1))
ERROR_CODES_BY_PAGE_STATE = {
    GuestPageState.CANCELLED: ErrorCode.FIXTURE_CANCELLED,
    GuestPageState.COMPLETED: ErrorCode.FIXTURE_STARTED,
    GuestPageState.FREE: ErrorCode.FIXTURE_FREE,
    GuestPageState.NO_PAYMENT_DETAILS: ErrorCode.PAYMENT_DETAILS_REQUIRED,
}


def _require_open_page(access: GuestAccess, now: datetime) -> None:
    state = get_page_state(access, now)
    if state is not GuestPageState.OPEN:
        raise ConflictError(
            ERROR_CODES_BY_PAGE_STATE[state],
            f"fixture_id={access.fixture.id} accepts no guest claims in state={state}",
        )


async def _require_below_claim_limit(db_session: AsyncSession, fixture: Fixture) -> None:
    result = await db_session.exec(
        select(func.count(distinct(col(Attendee.id))))
        .join_from(Attendee, GuestClaim)
        .where(
            Attendee.fixture_id == fixture.id,
            Attendee.payment == PaymentState.CLAIMED,
            col(Attendee.removed_at).is_(None),
        )
    )
    claim_count = result.one()
    if claim_count >= MAX_UNCONFIRMED_CLAIM_COUNT:
        raise ConflictError(
            ErrorCode.GUEST_LIMIT_REACHED,
            f"fixture_id={fixture.id} has claim_count={claim_count} unconfirmed guest claims",
        )


async def _lock_guests(db_session: AsyncSession, fixture: Fixture) -> Sequence[Attendee]:
    result = await db_session.exec(
        select(Attendee)
        .where(Attendee.fixture_id == fixture.id, IS_GUEST)
        .order_by(col(Attendee.id))
        .with_for_update(key_share=True)
    )
    return result.all()


def _is_unpaid_guest_named(guest: Attendee, name: str) -> bool:
    return (
        guest.guest_name is not None
        and normalise_name(guest.guest_name) == normalise_name(name)
        and guest.payment is PaymentState.UNPAID
        and not guest.is_removed
    )


async def _find_or_create_guest(
    db_session: AsyncSession, fixture: Fixture, name: str | None
) -> Attendee:
    guests = await _lock_guests(db_session, fixture)
    name = name or generate_guest_name(guest.guest_name for guest in guests if guest.guest_name)
    matching_guests = [guest for guest in guests if _is_unpaid_guest_named(guest, name)]
    if len(matching_guests) == 1:
        return matching_guests[0]
    new_guest = Attendee(fixture_id=fixture.id, guest_name=name)
    db_session.add(new_guest)
    await db_session.flush()
    return new_guest


async def record_guest_claim(
    db_session: AsyncSession,
    access: GuestAccess,
    form: GuestClaimForm,
    client_ip: str,
    now: datetime,
) -> UUID:
    """Claim a payment for the guest in `form`, and return the id of the `GuestClaim`.

    A repeated `form` returns the same id and changes nothing. Raises `ValidationError`,
    `RateLimitError` or `ConflictError`.
    """
    fixture = access.fixture
    name = parse_guest_name(form.name)
    await count_attempt(db_session, GUEST_CLAIM_RATE_LIMIT, client_ip, now)
    await lock_fixture(db_session, fixture)

    # The Back button can restore a used form id, so another name in it is another claim.
    claim_id = uuid5(fixture.id, f"{form.id}:{name or ''}")
    if await db_session.get(GuestClaim, claim_id):
        return claim_id
    _require_open_page(access, now)
    await _require_below_claim_limit(db_session, fixture)

    guest = await _find_or_create_guest(db_session, fixture, name)
    if guest.availability is not Availability.IN:
        is_full = await is_fixture_full(db_session, fixture)
        guest.availability = Availability.PENDING if is_full else Availability.IN
    record_payment_change(
        db_session,
        guest,
        PaymentState.CLAIMED,
        amount_pence=fixture.fee_pence,
        actor_membership_id=None,
        now=now,
    )
    db_session.add(GuestClaim(id=claim_id, attendee_id=guest.id))
    await notify_payment_claimed(db_session, access.squad, fixture, guest, now)
    await publish_squad_change(db_session, fixture.squad_id, fixture.id)
    return claim_id
