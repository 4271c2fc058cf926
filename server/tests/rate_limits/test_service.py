from datetime import timedelta

import pytest

from stumpup.errors import RateLimitError
from stumpup.rate_limits.service import RateLimit, count_attempt, refund_attempt

LIMIT = RateLimit("example", max_count=1, window=timedelta(hours=1))


@pytest.fixture
async def db_session(session_factory, clock):
    """A session in which subject "a" has reached LIMIT."""
    async with session_factory() as db_session:
        await count_attempt(db_session, LIMIT, "a", clock.get_time())
        yield db_session


async def is_attempt_allowed(db_session, subject, now):
    try:
        await count_attempt(db_session, LIMIT, subject, now)
    except RateLimitError:
        return False
    return True


async def test_attempt_over_limit_is_refused(db_session, clock):
    assert not await is_attempt_allowed(db_session, "a", clock.get_time())


async def test_subjects_are_counted_separately(db_session, clock):
    assert await is_attempt_allowed(db_session, "b", clock.get_time())


async def test_counter_resets_after_window(db_session, clock):
    assert await is_attempt_allowed(db_session, "a", clock.get_time() + LIMIT.window)


async def test_refunded_attempt_is_not_counted(db_session, clock):
    await refund_attempt(db_session, LIMIT, "a")

    assert await is_attempt_allowed(db_session, "a", clock.get_time())
