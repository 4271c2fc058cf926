"""A device's push token is held by one session, and is deleted with that session."""

from sqlalchemy import ColumnElement
from sqlmodel import col, func, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from stumpup.auth.models import AuthSession
from stumpup.auth.sessions import match_session_token
from stumpup.notifications.push.sender import PushToken


async def register_push_token(
    db_session: AsyncSession, session_token: str, push_token: PushToken
) -> None:
    """Move `push_token` to the session of `session_token` from any other that holds it."""
    # Concurrent registrations of a new token have no row in common to lock.
    await db_session.exec(select(func.pg_advisory_xact_lock(func.hashtext(push_token.value))))
    await _clear_push_tokens(db_session, col(AuthSession.push_token) == push_token.value)
    await db_session.exec(
        update(AuthSession)
        .where(match_session_token(session_token))
        .values(push_platform=push_token.platform, push_token=push_token.value)
    )


async def unregister_push_token(db_session: AsyncSession, session_token: str) -> None:
    await _clear_push_tokens(db_session, match_session_token(session_token))


async def _clear_push_tokens(db_session: AsyncSession, condition: ColumnElement[bool]) -> None:
    await db_session.exec(
        update(AuthSession).where(condition).values(push_platform=None, push_token=None)
    )
