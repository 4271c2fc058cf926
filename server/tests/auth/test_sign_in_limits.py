import asyncio
from collections import Counter
from datetime import timedelta

import pytest
from httpx import ASGITransport, AsyncClient


def build_incorrect_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


async def count_status_codes(requests):
    return Counter(response.status_code for response in await asyncio.gather(*requests))


@pytest.fixture
def fail_attempts(verify_code):
    async def verify_incorrect_codes(code, attempt_count):
        attempts = (verify_code(build_incorrect_code(code)) for _ in range(attempt_count))
        return Counter(response.json()["code"] for response in await asyncio.gather(*attempts))

    return verify_incorrect_codes


async def test_incorrect_code_reports_attempts_remaining(request_code, verify_code):
    incorrect_code = build_incorrect_code(await request_code())

    responses = [await verify_code(incorrect_code) for _ in range(5)]

    assert [response.json()["attemptsRemaining"] for response in responses] == [4, 3, 2, 1, 0]


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 400)])
async def test_code_allows_5_attempts(
    request_code, verify_code, fail_attempts, failure_count, expected_status
):
    code = await request_code()
    await fail_attempts(code, failure_count)

    response = await verify_code(code)

    assert response.status_code == expected_status


async def test_concurrent_attempts_stay_within_code_and_daily_limits(request_code, fail_attempts):
    error_counts = await fail_attempts(await request_code(), 30)

    assert error_counts == {
        "sign_in_code_incorrect": 5,
        "sign_in_code_expired": 15,
        "rate_limited": 10,
    }


@pytest.mark.parametrize(("failure_count", "expected_status"), [(19, 200), (20, 429)])
async def test_email_allows_20_failures_across_codes(
    request_code, verify_code, fail_attempts, failure_count, expected_status
):
    await fail_attempts(await request_code(), failure_count)

    response = await verify_code(await request_code())

    assert response.status_code == expected_status


async def test_failure_limit_resets_after_a_day(request_code, verify_code, fail_attempts, clock):
    await fail_attempts(await request_code(), 20)
    clock.advance(timedelta(days=1))

    response = await verify_code(await request_code())

    assert response.status_code == 200


async def test_success_is_not_counted_as_failure(request_code, verify_code, fail_attempts):
    await fail_attempts(await request_code(), 19)
    await verify_code(await request_code())

    response = await verify_code(await request_code())

    assert response.status_code == 200


async def test_concurrent_starts_send_5_codes_per_email(start_sign_in, mailbox):
    typed_emails = ["sam@example.com", " Sam@Example.com "] * 4

    status_counts = await count_status_codes(start_sign_in(email) for email in typed_emails)

    assert status_counts == {204: 5, 429: 3}
    assert len(mailbox.emails) == 5


async def test_code_limit_resets_after_an_hour(start_sign_in, clock):
    await count_status_codes(start_sign_in() for _ in range(6))
    clock.advance(timedelta(hours=1))

    response = await start_sign_in()

    assert response.status_code == 204


async def test_smtp_outage_does_not_consume_code_limit(start_sign_in, mailbox):
    mailbox.refusal = "451 Busy"
    await count_status_codes(start_sign_in() for _ in range(5))
    mailbox.refusal = None

    response = await start_sign_in()

    assert response.status_code == 204


async def test_client_ip_allows_60_concurrent_starts(start_sign_in):
    requests = (start_sign_in(f"player{index}@example.com") for index in range(63))

    assert await count_status_codes(requests) == {204: 60, 429: 3}


async def test_client_ip_allows_60_social_sign_ins(verify_credential):
    credential = {"provider": "google", "idToken": "malformed"}

    status_counts = await count_status_codes(verify_credential(credential) for _ in range(61))

    assert status_counts == {400: 60, 429: 1}


async def test_client_ips_are_limited_separately(start_sign_in, app, settings):
    await count_status_codes(start_sign_in() for _ in range(61))
    transport = ASGITransport(app, client=("203.0.113.7", 50000))
    other_client = AsyncClient(transport=transport, base_url=settings.public_base_url)

    response = await other_client.post("/auth/email/start", json={"email": "dan@example.com"})

    assert response.status_code == 204
