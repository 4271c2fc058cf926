"""Collects what the guest page shows."""

from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum, auto
from urllib.parse import urlencode
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from stumpup.fixtures.models import Fixture, FixtureStatus
from stumpup.guests.dependencies import GuestAccess
from stumpup.guests.models import GuestClaim
from stumpup.ledger.capacity import is_fixture_full
from stumpup.ledger.models import Attendee, PaymentState
from stumpup.pages.urls import build_guest_path
from stumpup.squads.models import PaymentDetails
from stumpup.squads.payment_links import prefill_payment_link
from stumpup.squads.references import GUEST_REFERENCE_SUFFIX, build_reference


class GuestPageState(StrEnum):
    OPEN = auto()
    FREE = auto()
    NO_PAYMENT_DETAILS = auto()
    CANCELLED = auto()
    COMPLETED = auto()


@dataclass(frozen=True)
class PaymentInstructions:
    details: PaymentDetails
    reference: str
    link_url: str | None


@dataclass(frozen=True)
class GuestPage:
    access: GuestAccess
    state: GuestPageState
    path: str
    directions_url: str
    is_full: bool
    # None unless `state` is OPEN.
    payment_instructions: PaymentInstructions | None
    claimed_guest: Attendee | None


def get_page_state(access: GuestAccess, now: datetime) -> GuestPageState:
    status = access.fixture.get_status(now)
    if status is FixtureStatus.CANCELLED:
        return GuestPageState.CANCELLED
    if status is FixtureStatus.COMPLETED:
        return GuestPageState.COMPLETED
    if access.fixture.fee_pence == 0:
        return GuestPageState.FREE
    return GuestPageState.OPEN if access.payment_details else GuestPageState.NO_PAYMENT_DETAILS


def _build_directions_url(fixture: Fixture) -> str:
    """Return an https link, because neither geo: nor maps: works in every browser."""
    destination = fixture.venue_address or fixture.venue_name
    if fixture.lat is not None and fixture.lng is not None:
        destination = f"{fixture.lat:f},{fixture.lng:f}"
    return "https://www.google.com/maps/dir/?" + urlencode({"api": 1, "destination": destination})


def _build_payment_instructions(
    access: GuestAccess, state: GuestPageState
) -> PaymentInstructions | None:
    details = access.payment_details
    if details is None or state is not GuestPageState.OPEN:
        return None
    reference = build_reference(details.reference_hint, GUEST_REFERENCE_SUFFIX)
    link_url = details.payment_link_url and prefill_payment_link(
        details.payment_link_url, access.fixture.fee_pence, reference
    )
    return PaymentInstructions(details, reference, link_url)


async def _find_claimed_guest(
    db_session: AsyncSession, fixture: Fixture, claim_id: UUID
) -> Attendee | None:
    """Return the row of `claim_id`, unless the organiser has since made it unpaid or waived."""
    result = await db_session.exec(
        select(Attendee)
        .join(GuestClaim)
        .where(
            GuestClaim.id == claim_id,
            Attendee.fixture_id == fixture.id,
            col(Attendee.payment).in_([PaymentState.CLAIMED, PaymentState.PAID]),
        )
    )
    return result.first()


async def load_guest_page(
    db_session: AsyncSession, access: GuestAccess, now: datetime, claim_id: UUID | None = None
) -> GuestPage:
    fixture = access.fixture
    state = get_page_state(access, now)
    claimed_guest = await _find_claimed_guest(db_session, fixture, claim_id) if claim_id else None
    return GuestPage(
        access=access,
        state=state,
        path=build_guest_path(fixture.guest_token),
        directions_url=_build_directions_url(fixture),
        is_full=await is_fixture_full(db_session, fixture),
        payment_instructions=_build_payment_instructions(access, state),
        claimed_guest=claimed_guest,
    )
