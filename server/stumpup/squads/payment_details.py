"""Stores a squad's payment details, and decides which players may read them."""

from datetime import datetime

from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from stumpup.errors import ForbiddenError
from stumpup.events.publishing import publish_squad_change
from stumpup.fixtures.dependencies import FixtureAccess
from stumpup.fixtures.models import Fixture
from stumpup.ledger.expressions import OWED_PENCE
from stumpup.ledger.models import Attendee
from stumpup.notifications.announcements import notify_payment_details_changed
from stumpup.request_fields import get_changed_values
from stumpup.squads.models import PaymentDetails, Squad
from stumpup.squads.payment_details_request import PaymentDetailsRequest
from stumpup.squads.payment_links import prefill_payment_link
from stumpup.squads.references import build_reference
from stumpup.squads.schemas import FixturePaymentDetailsResponse, PaymentDetailsResponse


async def get_payment_details(
    db_session: AsyncSession, squad: Squad
) -> PaymentDetailsResponse | None:
    details = await db_session.get(PaymentDetails, squad.id)
    return None if details is None else PaymentDetailsResponse.model_validate(details)


async def save_payment_details(
    db_session: AsyncSession, squad: Squad, request: PaymentDetailsRequest, now: datetime
) -> PaymentDetailsResponse:
    """Replace the payment details of `squad`, which must be locked."""
    stored_details = await db_session.get(PaymentDetails, squad.id)
    if stored_details is None or get_changed_values(request, stored_details):
        details = PaymentDetails(squad_id=squad.id, **request.model_dump(by_alias=False))
        await db_session.merge(details)
        await notify_payment_details_changed(db_session, squad, now)
        await publish_squad_change(db_session, squad.id)
    return PaymentDetailsResponse.model_validate(request)


async def delete_payment_details(db_session: AsyncSession, squad: Squad) -> None:
    await db_session.exec(delete(PaymentDetails).where(col(PaymentDetails.squad_id) == squad.id))


async def get_fixture_payment_details(
    db_session: AsyncSession, access: FixtureAccess
) -> FixturePaymentDetailsResponse | None:
    """Raise `ForbiddenError` unless the caller is on the fixture and it is not cancelled."""
    result = await db_session.exec(
        select(OWED_PENCE)
        .join_from(Attendee, Fixture)
        .where(
            Attendee.fixture_id == access.fixture.id,
            Attendee.membership_id == access.membership.id,
            col(Attendee.removed_at).is_(None),
            col(Fixture.cancelled_at).is_(None),
        )
    )
    owed_pence = result.first()
    if owed_pence is None:
        raise ForbiddenError(
            f"fixture_id={access.fixture.id} is cancelled or has no attendee row for the caller"
        )
    details = await db_session.get(PaymentDetails, access.squad.id)
    if details is None:
        return None

    reference = build_reference(details.reference_hint, access.membership.reference_suffix)
    # A player who has not answered owes nothing yet, and may still pay in advance.
    amount_pence = owed_pence or access.fixture.fee_pence
    link_url = details.payment_link_url
    prefilled_url = prefill_payment_link(link_url, amount_pence, reference) if link_url else None
    return FixturePaymentDetailsResponse(
        **details.model_dump(), reference=reference, prefilled_payment_link_url=prefilled_url
    )
