"""Deletes expired rows. Every query checks expiry itself, so this only reclaims storage."""

from sqlmodel import col, delete

from stumpup.auth.models import AuthSession, SignInCode
from stumpup.auth.sessions import SESSION_IDLE_TIMEOUT
from stumpup.context import AppContext
from stumpup.rate_limits.models import RateCounter


async def delete_expired_rows(context: AppContext) -> None:
    now = context.clock.get_time()
    statements = [
        delete(AuthSession).where(col(AuthSession.last_used_at) <= now - SESSION_IDLE_TIMEOUT),
        delete(SignInCode).where(col(SignInCode.expires_at) <= now),
        delete(RateCounter).where(col(RateCounter.expires_at) <= now),
    ]
    for statement in statements:
        async with context.session_factory.begin() as db_session:
            await db_session.exec(statement)
