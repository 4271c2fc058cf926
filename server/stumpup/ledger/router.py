from http import HTTPStatus

from fastapi import APIRouter, Response

from stumpup.dependencies import AppContextDep, CurrentTimeDep, DbSessionDep
from stumpup.fixtures.dependencies import MemberFixtureDep, OrganiserFixtureDep
from stumpup.ledger import (
    availability,
    balances,
    csv_export,
    fixture_ledger,
    guests,
    history,
    payments,
    removed_players,
)
from stumpup.ledger.dependencies import LockedAttendeeDep, OrganiserAttendeeDep
from stumpup.ledger.schemas import (
    AttendeeResponse,
    AvailabilityRequest,
    BalancesResponse,
    GuestCreateRequest,
    LedgerResponse,
    PaymentEventResponse,
    PaymentRequest,
    RemovedPlayerResponse,
)
from stumpup.squads.dependencies import OrganiserSquadDep

router = APIRouter(tags=["ledger"])


@router.get("/fixtures/{fixture_id}/ledger")
async def get_ledger(
    access: OrganiserFixtureDep,
    db_session: DbSessionDep,
    context: AppContextDep,
    now: CurrentTimeDep,
) -> LedgerResponse:
    public_base_url = context.settings.public_base_url
    return await fixture_ledger.get_ledger(db_session, access.fixture, public_base_url, now)


@router.get("/fixtures/{fixture_id}/removed-players")
async def list_removed_players(
    access: OrganiserFixtureDep, db_session: DbSessionDep
) -> list[RemovedPlayerResponse]:
    return await removed_players.list_removed_players(db_session, access.fixture.id)


@router.put("/fixtures/{fixture_id}/availability")
async def set_own_availability(
    request: AvailabilityRequest,
    access: MemberFixtureDep,
    db_session: DbSessionDep,
    now: CurrentTimeDep,
) -> AttendeeResponse:
    return await availability.set_own_availability(db_session, access, request.availability, now)


@router.post("/fixtures/{fixture_id}/claim")
async def claim_payment(
    access: MemberFixtureDep, db_session: DbSessionDep, now: CurrentTimeDep
) -> AttendeeResponse:
    return await payments.claim_payment(db_session, access, now)


@router.post("/fixtures/{fixture_id}/guests")
async def add_guest(
    request: GuestCreateRequest, access: OrganiserFixtureDep, db_session: DbSessionDep
) -> AttendeeResponse:
    return await guests.add_guest(db_session, access.fixture, request)


@router.put("/attendees/{attendee_id}/payment")
async def set_attendee_payment(
    request: PaymentRequest,
    access: LockedAttendeeDep,
    db_session: DbSessionDep,
    now: CurrentTimeDep,
) -> AttendeeResponse:
    return await payments.set_payment(db_session, access, request, now)


@router.put("/attendees/{attendee_id}/availability")
async def set_attendee_availability(
    request: AvailabilityRequest,
    access: OrganiserAttendeeDep,
    db_session: DbSessionDep,
    now: CurrentTimeDep,
) -> AttendeeResponse:
    return await availability.set_attendee_availability(
        db_session, access, request.availability, now
    )


@router.delete("/attendees/{attendee_id}", status_code=HTTPStatus.NO_CONTENT)
async def remove_attendee(
    access: OrganiserAttendeeDep, db_session: DbSessionDep, now: CurrentTimeDep
) -> None:
    await availability.remove_attendee(db_session, access, now)


@router.get("/attendees/{attendee_id}/history")
async def list_payment_events(
    access: OrganiserAttendeeDep, db_session: DbSessionDep
) -> list[PaymentEventResponse]:
    return await history.list_payment_events(db_session, access.attendee)


@router.get("/squads/{squad_id}/balances")
async def get_balances(
    access: OrganiserSquadDep, db_session: DbSessionDep, now: CurrentTimeDep
) -> BalancesResponse:
    return await balances.get_balances(db_session, access.squad, now)


@router.get(
    "/squads/{squad_id}/ledger.csv",
    response_class=Response,
    responses={200: {"content": {"text/csv": {"schema": {"type": "string"}}}}},
)
async def export_ledger_csv(
    access: OrganiserSquadDep, db_session: DbSessionDep, now: CurrentTimeDep
) -> Response:
    return Response(
        await csv_export.export_ledger_csv(db_session, access, now),
        media_type="text/csv",
        headers={"Content-Disposition": 'attachment; filename="ledger.csv"'},
    )


@router.get("/squads/{squad_id}/recent-guests")
async def list_recent_guests(access: OrganiserSquadDep, db_session: DbSessionDep) -> list[str]:
    return await guests.list_recent_guest_names(db_session, access.squad.id)
