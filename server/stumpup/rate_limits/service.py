"""Fixed-window rate limits, counted in PostgreSQL so that all processes share them."""

import hashlib
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import case, col, update
from sqlmodel.ext.asyncio.session import AsyncSession

from stumpup.errors import RateLimitError
from stumpup.rate_limits.models import RateCounter


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int
    window: timedelta


def _hash_counter_key(limit: RateLimit, subject: str) -> str:
    return hashlib.sha256(f"{limit.name}:{subject}".encode()).hexdigest()


async def count_attempt(
    db_session: AsyncSession, limit: RateLimit, subject: str, now: datetime
) -> None:
    """Count one attempt by `subject`, and raise `RateLimitError` if it exceeds `limit`.

    Commits `db_session`, so that the attempt stays counted when the request is then refused.
    """
    is_expired = col(RateCounter.expires_at) <= now
    window_end = now + limit.window
    result = await db_session.exec(
        insert(RateCounter)
        .values(key_hash=_hash_counter_key(limit, subject), count=1, expires_at=window_end)
        .on_conflict_do_update(
            index_elements=["key_hash"],
            set_={
                "count": case((is_expired, 1), else_=col(RateCounter.count) + 1),
                "expires_at": case((is_expired, window_end), else_=RateCounter.expires_at),
            },
        )
        .returning(col(RateCounter.count))
    )
    attempt_count = result.scalar_one()
    await db_session.commit()
    if attempt_count > limit.max_count:
        raise RateLimitError(f"limit={limit.name} allows {limit.max_count} per {limit.window}")


async def refund_attempt(db_session: AsyncSession, limit: RateLimit, subject: str) -> None:
    """Undo `count_attempt` after a success, for a `limit` that counts only failures.

    Counting first and refunding afterwards keeps concurrent failures within the limit.
    """
    await db_session.exec(
        update(RateCounter)
        .where(col(RateCounter.key_hash) == _hash_counter_key(limit, subject))
        .values(count=col(RateCounter.count) - 1)
    )
