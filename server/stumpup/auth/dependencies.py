"""Authenticates requests through fastapi-users."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi_users import BaseUserManager, FastAPIUsers, UUIDIDMixin
from fastapi_users.authentication import AuthenticationBackend, BearerTransport
from fastapi_users_db_sqlalchemy import SQLAlchemyUserDatabase

from stumpup.auth.sessions import SessionStrategy
from stumpup.dependencies import CurrentTimeDep, DbSessionDep
from stumpup.users.models import User


class UserManager(UUIDIDMixin, BaseUserManager[User, UUID]):
    pass


async def get_user_manager(db_session: DbSessionDep) -> UserManager:
    return UserManager(SQLAlchemyUserDatabase(db_session, User))


async def get_session_strategy(db_session: DbSessionDep, now: CurrentTimeDep) -> SessionStrategy:
    return SessionStrategy(db_session, now)


authentication_backend = AuthenticationBackend[User, UUID](
    name="session",
    transport=BearerTransport(tokenUrl="auth/email/verify"),
    get_strategy=get_session_strategy,
)
fastapi_users = FastAPIUsers[User, UUID](get_user_manager, [authentication_backend])

SessionStrategyDep = Annotated[SessionStrategy, Depends(get_session_strategy)]
CurrentUserDep = Annotated[User, Depends(fastapi_users.current_user(active=True))]
CurrentUserAndTokenDep = Annotated[
    tuple[User, str], Depends(fastapi_users.authenticator.current_user_token(active=True))
]
