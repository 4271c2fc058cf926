from fastapi import APIRouter

from stumpup.dependencies import CurrentTimeDep, DbSessionDep
from stumpup.fixtures.dependencies import MemberFixtureDep
from stumpup.squads import payment_details
from stumpup.squads.dependencies import OrganiserSquadDep, WritableSquadDep
from stumpup.squads.payment_details_request import PaymentDetailsRequest
from stumpup.squads.schemas import FixturePaymentDetailsResponse, PaymentDetailsResponse

router = APIRouter()


@router.get("/squads/{squad_id}/payment-details")
async def get_payment_details(
    access: OrganiserSquadDep, db_session: DbSessionDep
) -> PaymentDetailsResponse | None:
    return await payment_details.get_payment_details(db_session, access.squad)


@router.put("/squads/{squad_id}/payment-details")
async def save_payment_details(
    request: PaymentDetailsRequest,
    squad: WritableSquadDep,
    db_session: DbSessionDep,
    now: CurrentTimeDep,
) -> PaymentDetailsResponse:
    return await payment_details.save_payment_details(db_session, squad, request, now)


@router.get("/fixtures/{fixture_id}/payment-details")
async def get_fixture_payment_details(
    access: MemberFixtureDep, db_session: DbSessionDep
) -> FixturePaymentDetailsResponse | None:
    return await payment_details.get_fixture_payment_details(db_session, access)
