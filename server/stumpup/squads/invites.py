"""Generates and looks up invite codes."""

import secrets
from datetime import datetime, timedelta

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from stumpup.errors import ErrorCode, NotFoundError
from stumpup.events.publishing import publish_squad_change
from stumpup.pages.urls import build_invite_url
from stumpup.rate_limits.service import RateLimit, count_attempt, refund_attempt
from stumpup.schemas import remove_separators
from stumpup.squads.locking import lock_squad
from stumpup.squads.models import Squad
from stumpup.squads.schemas import InviteResponse

INVITE_CODE_LENGTH = 8
# Omits 0, O, 1, I and L, which are easily misread.
INVITE_CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
FAILED_LOOKUP_LIMIT = RateLimit("failed_invite_lookups", max_count=30, window=timedelta(hours=1))


class InviteInvalidError(NotFoundError):
    def __init__(self) -> None:
        super().__init__("code matches no squad's invite_code", ErrorCode.INVITE_INVALID)


def generate_invite_code() -> str:
    return "".join(secrets.choice(INVITE_CODE_ALPHABET) for _ in range(INVITE_CODE_LENGTH))


def build_invite_response(squad: Squad, public_base_url: str) -> InviteResponse:
    url = build_invite_url(public_base_url, squad.invite_code)
    return InviteResponse(code=squad.invite_code, url=url)


async def regenerate_invite_code(db_session: AsyncSession, squad: Squad) -> None:
    squad.invite_code = generate_invite_code()
    await publish_squad_change(db_session, squad.id)


async def find_squad_by_invite_code(
    db_session: AsyncSession, typed_code: str, client_ip: str, now: datetime
) -> Squad:
    """Return the squad of `typed_code`, counting a failure against `client_ip`.

    Commits `db_session`, so call it before any write.
    """
    await count_attempt(db_session, FAILED_LOOKUP_LIMIT, client_ip, now)
    code = remove_separators(typed_code).upper()
    # PostgreSQL raises an error for a parameter that contains NUL.
    if not code.isalnum():
        raise InviteInvalidError
    squad = (await db_session.exec(select(Squad).where(Squad.invite_code == code))).first()
    if squad is None:
        raise InviteInvalidError
    await refund_attempt(db_session, FAILED_LOOKUP_LIMIT, client_ip)
    await db_session.commit()
    return squad


async def lock_squad_by_invite_code(
    db_session: AsyncSession, typed_code: str, client_ip: str, now: datetime
) -> Squad:
    """Find and lock the squad, refusing a code that was revoked while waiting for the lock."""
    squad = await find_squad_by_invite_code(db_session, typed_code, client_ip, now)
    matched_code = squad.invite_code
    locked_squad = await lock_squad(db_session, squad.id)
    if locked_squad is None or locked_squad.invite_code != matched_code:
        raise InviteInvalidError
    return locked_squad
