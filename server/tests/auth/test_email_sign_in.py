import asyncio
from datetime import timedelta

import pytest
from pydantic import SecretStr

from stumpup.auth.models import SignInCode
from stumpup.schemas import serialize_timestamp
from stumpup.users.models import User
from tests.requests import get_error


async def test_start_emails_the_address(start_sign_in, mailbox):
    response = await start_sign_in("sam@example.com")

    assert response.status_code == 204
    assert [email.to for email in mailbox.emails] == ["sam@example.com"]


async def test_start_creates_no_user(start_sign_in, factory):
    await start_sign_in()

    assert await factory.list_rows(User) == []


async def test_first_sign_in_creates_user_without_name(request_code, verify_code, factory):
    response = await verify_code(await request_code())

    [user] = await factory.list_rows(User)
    assert response.json()["user"] == {
        "id": str(user.id),
        "email": "sam@example.com",
        "displayName": None,
        "createdAt": serialize_timestamp(factory.now),
    }


async def test_returned_token_authenticates(request_code, verify_code, anonymous_client):
    session = (await verify_code(await request_code())).json()

    headers = {"Authorization": f"Bearer {session['token']}"}
    response = await anonymous_client.get("/me", headers=headers)

    assert response.json() == session["user"]


@pytest.mark.parametrize(
    "typed_email",
    [
        "dan@example.com",
        " Dan@Example.com ",
        "dan@example.com\N{NO-BREAK SPACE}",
        "dan@example.com\n",
        "\N{LEFT-TO-RIGHT EMBEDDING}dan@example.com\N{POP DIRECTIONAL FORMATTING}",
        "Dan Hughes <dan@example.com>",
    ],
)
async def test_typed_email_reaches_existing_user(request_code, verify_code, player, typed_email):
    response = await verify_code(await request_code(typed_email), typed_email)

    assert response.json()["user"]["id"] == str(player.id)


@pytest.mark.parametrize(
    "email",
    [
        "",
        "sam",
        "sam@",
        "sam@example",
        "s m@example.com",
        "s\0@example.com",
        "sam@example.com\nBcc: dan@example.com",
        "=?utf-8?q?a=0Ab?=@example.com",
    ],
)
async def test_invalid_email_is_field_error(start_sign_in, email):
    response = await start_sign_in(email)

    assert response.json()["fields"] == {"email": "email_invalid"}


@pytest.mark.parametrize("separator", [" ", "-", "\N{NO-BREAK SPACE}", "\N{EN DASH}"])
async def test_separator_in_code_is_ignored(request_code, verify_code, separator):
    code = await request_code()

    response = await verify_code(code[:3] + separator + code[3:])

    assert response.status_code == 200


@pytest.mark.parametrize("code", ["", "12345", "1234567", "12345a", "12345\0"])
async def test_malformed_code_is_field_error(verify_code, code):
    response = await verify_code(code)

    assert response.json()["fields"] == {"code": "sign_in_code_invalid"}


async def test_code_is_valid_just_before_expiry(request_code, verify_code, clock):
    code = await request_code()
    clock.advance(timedelta(minutes=9, seconds=59))

    response = await verify_code(code)

    assert response.status_code == 200


async def test_code_expires_after_10_minutes(request_code, verify_code, clock):
    code = await request_code()
    clock.advance(timedelta(minutes=10))

    response = await verify_code(code)

    assert get_error(response) == (400, "sign_in_code_expired")


async def test_concurrent_requests_use_code_once(request_code, verify_code):
    code = await request_code()

    responses = await asyncio.gather(*(verify_code(code) for _ in range(5)))

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400, 400]


async def test_code_is_refused_for_another_email(request_code, verify_code):
    response = await verify_code(await request_code("sam@example.com"), "dan@example.com")

    assert response.status_code == 400


async def test_new_code_replaces_previous_code(request_code, verify_code):
    previous_code = await request_code()
    await request_code()

    response = await verify_code(previous_code)

    assert response.json()["code"] == "sign_in_code_incorrect"


async def test_code_is_not_stored_as_text(request_code, factory):
    code = await request_code()

    [stored_code] = await factory.list_rows(SignInCode)
    assert code not in stored_code.model_dump().values()


async def test_code_hash_depends_on_secret_key(request_code, verify_code, settings):
    code = await request_code()
    settings.secret_key = SecretStr("another-secret-key-32-characters")

    response = await verify_code(code)

    assert response.json()["code"] == "sign_in_code_incorrect"


@pytest.mark.parametrize(
    ("smtp_reply", "expected_error"),
    [("550 No such user", (400, "email_refused")), ("451 Busy", (503, "service_unavailable"))],
)
async def test_smtp_refusal_is_reported(start_sign_in, mailbox, smtp_reply, expected_error):
    mailbox.refusal = smtp_reply

    response = await start_sign_in()

    assert get_error(response) == expected_error


async def test_failed_resend_keeps_previous_code(request_code, start_sign_in, verify_code, mailbox):
    code = await request_code()
    mailbox.refusal = "451 Busy"
    await start_sign_in()

    response = await verify_code(code)

    assert response.status_code == 200
