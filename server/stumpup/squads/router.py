from http import HTTPStatus

from fastapi import APIRouter

from stumpup.auth.dependencies import CurrentUserDep
from stumpup.dependencies import CurrentTimeDep, DbSessionDep
from stumpup.squads import queries, service
from stumpup.squads.dependencies import DeletableSquadDep, MemberSquadDep, WritableSquadDep
from stumpup.squads.members_router import router as members_router
from stumpup.squads.payment_details_router import router as payment_details_router
from stumpup.squads.schemas import (
    OrganiserRequest,
    SquadCreateRequest,
    SquadResponse,
    SquadUpdateRequest,
)

router = APIRouter(tags=["squads"])
router.include_router(members_router)
router.include_router(payment_details_router)


@router.get("/squads")
async def list_squads(
    user: CurrentUserDep, db_session: DbSessionDep, now: CurrentTimeDep
) -> list[SquadResponse]:
    return await queries.list_squads(db_session, user.id, now)


@router.post("/squads")
async def create_squad(
    request: SquadCreateRequest, user: CurrentUserDep, db_session: DbSessionDep, now: CurrentTimeDep
) -> SquadResponse:
    await service.create_squad(db_session, user, request, now)
    return await queries.get_squad(db_session, request.id, user.id, now)


@router.get("/squads/{squad_id}")
async def get_squad(
    access: MemberSquadDep, db_session: DbSessionDep, now: CurrentTimeDep
) -> SquadResponse:
    return await queries.get_squad(db_session, access.squad.id, access.membership.user_id, now)


@router.patch("/squads/{squad_id}")
async def update_squad(
    request: SquadUpdateRequest,
    squad: WritableSquadDep,
    db_session: DbSessionDep,
    now: CurrentTimeDep,
) -> SquadResponse:
    await service.update_squad(db_session, squad, request, now)
    return await queries.get_squad(db_session, squad.id, squad.organiser_id, now)


@router.delete("/squads/{squad_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_squad(
    squad: DeletableSquadDep, db_session: DbSessionDep, now: CurrentTimeDep
) -> None:
    if squad is not None:
        await service.delete_squad(db_session, squad, now)


@router.put("/squads/{squad_id}/organiser")
async def transfer_squad(
    request: OrganiserRequest,
    squad: WritableSquadDep,
    user: CurrentUserDep,
    db_session: DbSessionDep,
    now: CurrentTimeDep,
) -> SquadResponse:
    await service.transfer_squad(db_session, squad, request.user_id)
    return await queries.get_squad(db_session, squad.id, user.id, now)
