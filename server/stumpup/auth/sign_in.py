"""The steps that email and social sign-in share."""

from datetime import datetime, timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from stumpup.auth.schemas import SessionResponse
from stumpup.auth.sessions import SessionStrategy
from stumpup.rate_limits.service import RateLimit
from stumpup.users.models import User
from stumpup.users.schemas import UserResponse

SIGN_IN_STARTS_PER_IP = RateLimit("sign_in_starts_per_ip", 60, timedelta(hours=1))


async def get_or_create_user(db_session: AsyncSession, email: str, now: datetime) -> User:
    await db_session.exec(
        insert(User)
        .values(User(email=email, created_at=now).model_dump())
        .on_conflict_do_nothing(index_elements=["email"])
    )
    result = await db_session.exec(select(User).where(User.email == email))
    return result.one()


async def create_session(db_session: AsyncSession, user: User, now: datetime) -> SessionResponse:
    token = await SessionStrategy(db_session, now).write_token(user)
    return SessionResponse(token=token, user=UserResponse.model_validate(user))
