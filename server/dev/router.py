"""The routes that the preview's dev panel and the end-to-end tests call."""

from http import HTTPStatus

from fastapi import APIRouter

from dev.accounts import ACCOUNTS, sign_in_without_code
from dev.fakes import FakesDep
from dev.push import RecordedPush
from dev.reset import reset_server_state
from dev.schemas import (
    AccountResponse,
    ClockRequest,
    ClockResponse,
    EmailResponse,
    IdTokenRequest,
    IdTokenResponse,
    PushFailureRequest,
    SessionRequest,
)
from stumpup.auth.schemas import SessionResponse
from stumpup.dependencies import AppContextDep, CurrentTimeDep, DbSessionDep
from stumpup.jobs import run_due_jobs
from stumpup.notifications.push.sender import PushResult

router = APIRouter(prefix="/dev", include_in_schema=False)


@router.get("/accounts")
async def list_accounts() -> list[AccountResponse]:
    return ACCOUNTS


@router.post("/sessions")
async def create_session(
    body: SessionRequest, db_session: DbSessionDep, now: CurrentTimeDep
) -> SessionResponse:
    return await sign_in_without_code(db_session, body, now)


@router.post("/id-tokens")
async def create_id_token(
    body: IdTokenRequest, context: AppContextDep, fakes: FakesDep
) -> IdTokenResponse:
    id_token = fakes.signing_keys.issue_id_token(
        context.settings, body.provider, body.email, body.nonce
    )
    return IdTokenResponse(id_token=id_token)


@router.get("/emails")
async def list_emails(fakes: FakesDep) -> list[EmailResponse]:
    return [EmailResponse.model_validate(email) for email in fakes.mailbox.emails]


@router.get("/pushes")
async def list_pushes(fakes: FakesDep) -> list[RecordedPush]:
    return fakes.push_sender.pushes


@router.put("/push-failure", status_code=HTTPStatus.NO_CONTENT)
async def set_push_failure(body: PushFailureRequest, fakes: FakesDep) -> None:
    fakes.push_sender.result = PushResult.FAILED if body.enabled else PushResult.SENT


@router.get("/clock")
async def get_clock(fakes: FakesDep) -> ClockResponse:
    return ClockResponse(now=fakes.clock.get_time(), is_frozen=fakes.clock.frozen_at is not None)


@router.put("/clock")
async def set_clock(body: ClockRequest, context: AppContextDep, fakes: FakesDep) -> ClockResponse:
    fakes.clock.frozen_at = body.now
    await run_due_jobs(context)
    return await get_clock(fakes)


@router.post("/reset", status_code=HTTPStatus.NO_CONTENT)
async def reset_server(context: AppContextDep, fakes: FakesDep) -> None:
    await reset_server_state(context, fakes)
