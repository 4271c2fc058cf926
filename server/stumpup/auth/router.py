from http import HTTPStatus

from fastapi import APIRouter

from stumpup.auth.dependencies import CurrentUserAndTokenDep, SessionStrategyDep
from stumpup.auth.email_sign_in import send_sign_in_code, sign_in_with_code
from stumpup.auth.schemas import (
    EmailStartRequest,
    EmailVerifyRequest,
    SessionResponse,
    SocialSignInRequest,
)
from stumpup.auth.social_sign_in import sign_in_with_id_token
from stumpup.dependencies import AppContextDep, CurrentTimeDep, DbSessionDep
from stumpup.rate_limits.dependencies import ClientIpDep

router = APIRouter(tags=["auth"])


@router.post("/auth/email/start", status_code=HTTPStatus.NO_CONTENT)
async def start_email_sign_in(
    body: EmailStartRequest,
    client_ip: ClientIpDep,
    context: AppContextDep,
    db_session: DbSessionDep,
    now: CurrentTimeDep,
) -> None:
    await send_sign_in_code(db_session, context.settings, body.email, client_ip, now)


@router.post("/auth/email/verify")
async def verify_email_code(
    body: EmailVerifyRequest, context: AppContextDep, db_session: DbSessionDep, now: CurrentTimeDep
) -> SessionResponse:
    return await sign_in_with_code(db_session, context.settings, body.email, body.code, now)


@router.post("/auth/social")
async def verify_social_credential(
    body: SocialSignInRequest,
    client_ip: ClientIpDep,
    context: AppContextDep,
    db_session: DbSessionDep,
    now: CurrentTimeDep,
) -> SessionResponse:
    return await sign_in_with_id_token(db_session, context, body, client_ip, now)


@router.delete("/auth/session", status_code=HTTPStatus.NO_CONTENT)
async def delete_session(
    user_and_token: CurrentUserAndTokenDep, strategy: SessionStrategyDep
) -> None:
    user, token = user_and_token
    await strategy.destroy_token(token, user)
