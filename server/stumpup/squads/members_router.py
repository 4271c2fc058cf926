from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from stumpup.auth.dependencies import CurrentUserDep
from stumpup.dependencies import AppContextDep, CurrentTimeDep, DbSessionDep
from stumpup.rate_limits.dependencies import ClientIpDep
from stumpup.squads import invites, member_queries, members, queries
from stumpup.squads.dependencies import (
    MemberRemovalSquadDep,
    MemberSquadDep,
    OrganiserSquadDep,
    WritableSquadDep,
)
from stumpup.squads.schemas import (
    InvitePreviewResponse,
    InviteResponse,
    MemberResponse,
    SquadResponse,
)

router = APIRouter()


@router.get("/squads/{squad_id}/invite")
async def get_invite(access: OrganiserSquadDep, context: AppContextDep) -> InviteResponse:
    return invites.build_invite_response(access.squad, context.settings.public_base_url)


@router.post("/squads/{squad_id}/invite")
async def regenerate_invite(
    squad: WritableSquadDep, db_session: DbSessionDep, context: AppContextDep
) -> InviteResponse:
    await invites.regenerate_invite_code(db_session, squad)
    return invites.build_invite_response(squad, context.settings.public_base_url)


@router.get("/invites/{code}")
async def get_invite_preview(
    code: str,
    user: CurrentUserDep,
    client_ip: ClientIpDep,
    db_session: DbSessionDep,
    now: CurrentTimeDep,
) -> InvitePreviewResponse:
    squad = await invites.find_squad_by_invite_code(db_session, code, client_ip, now)
    return await member_queries.get_invite_preview(db_session, squad, user.id)


@router.post("/invites/{code}/join")
async def join_squad(
    code: str,
    user: CurrentUserDep,
    client_ip: ClientIpDep,
    db_session: DbSessionDep,
    now: CurrentTimeDep,
) -> SquadResponse:
    squad = await invites.lock_squad_by_invite_code(db_session, code, client_ip, now)
    await members.add_member(db_session, squad, user, now)
    return await queries.get_squad(db_session, squad.id, user.id, now)


@router.get("/squads/{squad_id}/members")
async def list_members(access: MemberSquadDep, db_session: DbSessionDep) -> list[MemberResponse]:
    return await member_queries.list_members(db_session, access.squad)


@router.delete("/squads/{squad_id}/members/{user_id}", status_code=HTTPStatus.NO_CONTENT)
async def remove_member(
    squad: MemberRemovalSquadDep,
    user_id: UUID,
    user: CurrentUserDep,
    db_session: DbSessionDep,
    now: CurrentTimeDep,
) -> None:
    await members.remove_member(db_session, squad, user_id, now, actor_user_id=user.id)
