"""Sign-in with a single-use code that is sent by email."""

import hmac
import logging
import secrets
import string
from datetime import datetime, timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlmodel.ext.asyncio.session import AsyncSession

from stumpup.auth.models import SignInCode
from stumpup.auth.schemas import SIGN_IN_CODE_LENGTH, SessionResponse
from stumpup.auth.sign_in import SIGN_IN_STARTS_PER_IP, create_session, get_or_create_user
from stumpup.errors import BadRequestError, ErrorCode, ServiceUnavailableError
from stumpup.mail.rendering import render_sign_in_code_email
from stumpup.mail.sending import EmailRefusedError, MailUnavailableError, send_email
from stumpup.rate_limits.service import RateLimit, count_attempt, refund_attempt
from stumpup.settings import Settings

CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPTS_PER_CODE = 5
CODES_PER_EMAIL = RateLimit("sign_in_codes_per_email", 5, timedelta(hours=1))
FAILURES_PER_EMAIL = RateLimit("sign_in_failures_per_email", 20, timedelta(days=1))

logger = logging.getLogger(__name__)


async def send_sign_in_code(
    db_session: AsyncSession, settings: Settings, email: str, client_ip: str, now: datetime
) -> None:
    """Email a new code. It replaces the previous code only once the mail server accepts it."""
    await count_attempt(db_session, SIGN_IN_STARTS_PER_IP, client_ip, now)
    await count_attempt(db_session, CODES_PER_EMAIL, email, now)
    code = "".join(secrets.choice(string.digits) for _ in range(SIGN_IN_CODE_LENGTH))
    try:
        await send_email(settings.smtp, email, render_sign_in_code_email(code))
    except EmailRefusedError as error:
        raise BadRequestError(ErrorCode.EMAIL_REFUSED, "SMTP server refused email") from error
    except MailUnavailableError as error:
        logger.warning("Sign-in code was not sent: %s", error)
        await refund_attempt(db_session, CODES_PER_EMAIL, email)
        await db_session.commit()
        raise ServiceUnavailableError("SMTP server is unavailable") from error

    values = SignInCode(
        email=email, code_hash=_hash_code(settings, email, code), expires_at=now + CODE_LIFETIME
    ).model_dump()
    await db_session.exec(
        insert(SignInCode)
        .values(values)
        .on_conflict_do_update(index_elements=["email"], set_=values)
    )


async def sign_in_with_code(
    db_session: AsyncSession, settings: Settings, email: str, code: str, now: datetime
) -> SessionResponse:
    await count_attempt(db_session, FAILURES_PER_EMAIL, email, now)
    await _consume_code(db_session, email, _hash_code(settings, email, code), now)
    await refund_attempt(db_session, FAILURES_PER_EMAIL, email)
    user = await get_or_create_user(db_session, email, now)
    return await create_session(db_session, user, now)


def _hash_code(settings: Settings, email: str, code: str) -> str:
    # An unkeyed hash of six digits could be reversed by trying all of them.
    key = settings.secret_key.get_secret_value().encode()
    return hmac.new(key, f"{email}:{code}".encode(), "sha256").hexdigest()


async def _consume_code(
    db_session: AsyncSession, email: str, code_hash: str, now: datetime
) -> None:
    """Delete the live code of `email` if it has `code_hash`; otherwise raise `BadRequestError`."""
    stored_code = await db_session.get(SignInCode, email, with_for_update=True)
    if (
        stored_code is None
        or stored_code.expires_at <= now
        or stored_code.failed_attempt_count >= MAX_ATTEMPTS_PER_CODE
    ):
        raise BadRequestError(
            ErrorCode.SIGN_IN_CODE_EXPIRED, "email has no live code", attempts_remaining=0
        )
    if not hmac.compare_digest(stored_code.code_hash, code_hash):
        stored_code.failed_attempt_count += 1
        await db_session.commit()
        raise BadRequestError(
            ErrorCode.SIGN_IN_CODE_INCORRECT,
            "code does not match the live code of email",
            attempts_remaining=MAX_ATTEMPTS_PER_CODE - stored_code.failed_attempt_count,
        )
    await db_session.delete(stored_code)
