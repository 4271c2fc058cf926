"""Renames and deletes accounts."""

from datetime import datetime

from sqlmodel import col, delete, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from stumpup.auth.apple import revoke_refresh_token
from stumpup.auth.models import SignInCode, SocialIdentity
from stumpup.context import AppContext
from stumpup.errors import ConflictError, ErrorCode
from stumpup.events.publishing import publish_access_change
from stumpup.squads.members import leave_all_squads, rename_user_memberships
from stumpup.squads.models import Squad
from stumpup.users.models import User
from stumpup.users.schemas import UserResponse


async def rename_user(db_session: AsyncSession, user: User, display_name: str) -> UserResponse:
    if display_name != user.display_name:
        user.display_name = display_name
        await rename_user_memberships(db_session, user)
    return UserResponse.model_validate(user)


async def delete_user(
    db_session: AsyncSession, context: AppContext, user: User, now: datetime
) -> None:
    await _require_no_organised_squads(db_session, user)
    await leave_all_squads(db_session, user, now)
    refresh_tokens = await db_session.exec(
        select(SocialIdentity.refresh_token).where(SocialIdentity.user_id == user.id)
    )
    await db_session.exec(delete(SignInCode).where(col(SignInCode.email) == user.email))
    await db_session.exec(delete(User).where(col(User.id) == user.id))
    await publish_access_change(db_session, [user.id])
    # Committing first releases the squads' locks before the request to Apple.
    await db_session.commit()
    for refresh_token in filter(None, refresh_tokens):
        await revoke_refresh_token(context, refresh_token)


async def _require_no_organised_squads(db_session: AsyncSession, user: User) -> None:
    result = await db_session.exec(select(func.count()).where(Squad.organiser_id == user.id))
    squad_count = result.one()
    if squad_count > 0:
        raise ConflictError(
            ErrorCode.SQUADS_STILL_ORGANISED,
            f"user_id={user.id} still organises squad_count={squad_count}",
        )
