from datetime import timedelta

from stumpup.auth.models import AuthSession, SignInCode
from stumpup.cleanup import delete_expired_rows
from stumpup.rate_limits.models import RateCounter

REMAINING_LIFETIMES = {"expired": timedelta(0), "live": timedelta(seconds=1)}


async def test_only_expired_sessions_are_deleted(context, factory, clock, organiser, player):
    await factory.create_session_token(organiser)
    clock.advance(timedelta(days=1))
    await factory.create_session_token(player)
    clock.advance(timedelta(days=89))

    await delete_expired_rows(context)

    assert [session.user_id for session in await factory.list_rows(AuthSession)] == [player.id]


async def test_only_expired_sign_in_codes_are_deleted(context, factory):
    for key, lifetime in REMAINING_LIFETIMES.items():
        expires_at = factory.now + lifetime
        await factory.insert_row(SignInCode(email=key, code_hash="hash", expires_at=expires_at))

    await delete_expired_rows(context)

    assert [code.email for code in await factory.list_rows(SignInCode)] == ["live"]


async def test_only_expired_rate_counters_are_deleted(context, factory):
    for key, lifetime in REMAINING_LIFETIMES.items():
        expires_at = factory.now + lifetime
        await factory.insert_row(RateCounter(key_hash=key, count=1, expires_at=expires_at))

    await delete_expired_rows(context)

    assert [counter.key_hash for counter in await factory.list_rows(RateCounter)] == ["live"]
