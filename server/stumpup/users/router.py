from http import HTTPStatus

from fastapi import APIRouter

from stumpup.auth.dependencies import CurrentUserAndTokenDep, CurrentUserDep
from stumpup.dependencies import AppContextDep, CurrentTimeDep, DbSessionDep
from stumpup.notifications.push.sender import PushToken
from stumpup.users import service
from stumpup.users.push_tokens import register_push_token, unregister_push_token
from stumpup.users.schemas import PushTokenRequest, UserResponse, UserUpdateRequest

router = APIRouter(tags=["users"])


@router.get("/me")
async def get_current_user(user: CurrentUserDep) -> UserResponse:
    return UserResponse.model_validate(user)


@router.patch("/me")
async def update_current_user(
    body: UserUpdateRequest, user: CurrentUserDep, db_session: DbSessionDep
) -> UserResponse:
    return await service.rename_user(db_session, user, body.display_name)


@router.delete("/me", status_code=HTTPStatus.NO_CONTENT)
async def delete_current_user(
    user: CurrentUserDep, context: AppContextDep, db_session: DbSessionDep, now: CurrentTimeDep
) -> None:
    await service.delete_user(db_session, context, user, now)


@router.put("/me/push-token", status_code=HTTPStatus.NO_CONTENT)
async def set_push_token(
    body: PushTokenRequest, user_and_token: CurrentUserAndTokenDep, db_session: DbSessionDep
) -> None:
    _, session_token = user_and_token
    await register_push_token(db_session, session_token, PushToken(body.platform, body.token))


@router.delete("/me/push-token", status_code=HTTPStatus.NO_CONTENT)
async def delete_push_token(
    user_and_token: CurrentUserAndTokenDep, db_session: DbSessionDep
) -> None:
    _, session_token = user_and_token
    await unregister_push_token(db_session, session_token)
