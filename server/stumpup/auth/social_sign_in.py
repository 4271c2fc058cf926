"""Sign-in with Apple or Google. An identity is the pair (provider, subject)."""

from datetime import datetime

from sqlalchemy.dialects.postgresql import insert
from sqlmodel.ext.asyncio.session import AsyncSession

from stumpup.auth.apple import exchange_authorization_code
from stumpup.auth.id_tokens import IdTokenClaims, get_authoritative_email, verify_id_token
from stumpup.auth.models import SocialIdentity, SocialProvider
from stumpup.auth.schemas import SessionResponse, SocialSignInRequest
from stumpup.auth.sign_in import SIGN_IN_STARTS_PER_IP, create_session, get_or_create_user
from stumpup.context import AppContext
from stumpup.errors import ConflictError, ErrorCode
from stumpup.rate_limits.service import count_attempt
from stumpup.users.models import User


async def sign_in_with_id_token(
    db_session: AsyncSession,
    context: AppContext,
    request: SocialSignInRequest,
    client_ip: str,
    now: datetime,
) -> SessionResponse:
    await count_attempt(db_session, SIGN_IN_STARTS_PER_IP, client_ip, now)
    # Calls to the provider precede the next query, so that they hold no database connection.
    claims = await verify_id_token(context, request)
    refresh_token = None
    if request.provider is SocialProvider.APPLE and request.authorization_code:
        refresh_token = await exchange_authorization_code(context, request.authorization_code)

    identity = await _get_or_create_identity(db_session, request.provider, claims, now)
    identity.refresh_token = refresh_token or identity.refresh_token
    user = await db_session.get_one(User, identity.user_id)
    user.display_name = user.display_name or request.display_name
    return await create_session(db_session, user, now)


async def _get_or_create_identity(
    db_session: AsyncSession, provider: SocialProvider, claims: IdTokenClaims, now: datetime
) -> SocialIdentity:
    primary_key = {"provider": provider, "subject": claims.subject}
    identity = await db_session.get(SocialIdentity, primary_key)
    if identity is not None:
        return identity
    email = get_authoritative_email(provider, claims)
    if email is None:
        raise ConflictError(
            ErrorCode.SOCIAL_EMAIL_UNVERIFIED,
            f"provider={provider} is not authoritative for the email claim of idToken",
        )
    user = await get_or_create_user(db_session, email, now)
    await db_session.exec(
        insert(SocialIdentity).values(user_id=user.id, **primary_key).on_conflict_do_nothing()
    )
    return await db_session.get_one(SocialIdentity, primary_key)
