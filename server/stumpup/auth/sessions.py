"""Session tokens: random, stored hashed, and expired after 90 days without use."""

import hashlib
import secrets
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from fastapi_users import BaseUserManager
from fastapi_users.authentication import Strategy
from sqlalchemy import ColumnElement, bindparam
from sqlmodel import col, delete, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from stumpup.auth.models import AuthSession
from stumpup.events.publishing import publish_access_change
from stumpup.users.models import User

SESSION_IDLE_TIMEOUT = timedelta(days=90)
# `last_used_at` is rewritten at most this often, so that a read request stays read-only.
LAST_USED_RESOLUTION = timedelta(hours=1)

SESSION_USER_STATEMENT = (
    select(User, AuthSession.last_used_at)
    .join(AuthSession)
    .where(
        col(AuthSession.token_hash) == bindparam("token_hash"),
        col(AuthSession.last_used_at) > bindparam("used_after"),
    )
)


def hash_session_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()


def match_session_token(token: str) -> ColumnElement[bool]:
    return col(AuthSession.token_hash) == hash_session_token(token)


@dataclass
class SessionStrategy(Strategy[User, UUID]):
    db_session: AsyncSession
    now: datetime

    async def read_token(
        self, token: str | None, user_manager: BaseUserManager[User, UUID] | None = None
    ) -> User | None:
        if token is None:
            return None
        params = {
            "token_hash": hash_session_token(token),
            "used_after": self.now - SESSION_IDLE_TIMEOUT,
        }
        result = await self.db_session.exec(SESSION_USER_STATEMENT, params=params)
        row = result.first()
        if row is None:
            return None
        user, last_used_at = row
        if self.now - last_used_at >= LAST_USED_RESOLUTION:
            await self.db_session.exec(
                update(AuthSession).where(match_session_token(token)).values(last_used_at=self.now)
            )
            await self.db_session.commit()
        return user

    async def write_token(self, user: User) -> str:
        token = secrets.token_urlsafe(32)
        self.db_session.add(
            AuthSession(
                token_hash=hash_session_token(token), user_id=user.id, last_used_at=self.now
            )
        )
        return token

    async def destroy_token(self, token: str, user: User) -> None:
        await self.db_session.exec(delete(AuthSession).where(match_session_token(token)))
        await publish_access_change(self.db_session, [user.id])
