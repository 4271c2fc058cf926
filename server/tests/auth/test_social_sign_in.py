import asyncio
from datetime import UTC, datetime

import jwt
import pytest

from dev.social import FakeSigningKeys
from stumpup.auth.models import SocialProvider
from stumpup.users.models import User
from tests.requests import get_error

PROVIDERS = list(SocialProvider)
TOKEN_INVALID = (400, "social_token_invalid")


@pytest.mark.parametrize("provider", PROVIDERS)
async def test_first_sign_in_creates_user(issue_credential, verify_credential, factory, provider):
    await verify_credential(issue_credential(provider) | {"displayName": " Siân O'Neill "})

    [user] = await factory.list_rows(User)
    assert (user.email, user.display_name) == ("sam@example.com", "Siân O'Neill")


@pytest.mark.parametrize("display_name", ["", "x" * 41, "Sam\nOkafor"])
async def test_invalid_provider_name_is_ignored(issue_credential, verify_credential, display_name):
    response = await verify_credential(issue_credential("google") | {"displayName": display_name})

    assert response.json()["user"]["displayName"] is None


async def test_provider_name_keeps_chosen_name(issue_credential, verify_credential, player):
    credential = issue_credential("google", player.email) | {"displayName": "Daniel"}

    response = await verify_credential(credential)

    assert response.json()["user"]["displayName"] == "Dan Hughes"


@pytest.mark.parametrize(
    ("provider", "email", "claims"),
    [
        ("apple", "Sam@Example.com", {"email_verified": True}),
        ("apple", "sam@example.com", {"email_verified": "true"}),
        ("google", "sam@gmail.com", {"hd": None}),
        ("google", "sam@example.com", {"hd": "example.com"}),
    ],
)
async def test_authoritative_email_links_existing_user(
    issue_credential, verify_credential, factory, provider, email, claims
):
    user = await factory.create_user(email=email.lower())

    response = await verify_credential(issue_credential(provider, email, **claims))

    assert response.json()["user"]["id"] == str(user.id)


@pytest.mark.parametrize(
    ("provider", "claims"),
    [
        ("apple", {"email_verified": False}),
        ("apple", {"email_verified": "false"}),
        ("apple", {"email": None}),
        ("google", {"email_verified": False}),
        ("google", {"hd": None}),
    ],
)
async def test_unverified_email_is_refused(issue_credential, verify_credential, provider, claims):
    response = await verify_credential(issue_credential(provider, **claims))

    assert get_error(response) == (409, "social_email_unverified")


@pytest.mark.parametrize("email", ["changed@example.com", None])
async def test_known_subject_signs_in_with_any_email(issue_credential, verify_credential, email):
    first_response = await verify_credential(issue_credential("apple", sub="001"))

    response = await verify_credential(issue_credential("apple", email, sub="001"))

    assert response.json()["user"] == first_response.json()["user"]


async def test_subject_is_scoped_to_provider(issue_credential, verify_credential):
    await verify_credential(issue_credential("apple", "sam@example.com", sub="001"))

    response = await verify_credential(issue_credential("google", "dan@example.com", sub="001"))

    assert response.json()["user"]["email"] == "dan@example.com"


async def test_concurrent_first_sign_ins_create_one_user(issue_credential, verify_credential):
    credential = issue_credential("google")

    responses = await asyncio.gather(*(verify_credential(credential) for _ in range(8)))

    assert len({response.json()["user"]["id"] for response in responses}) == 1


async def test_google_issuer_without_scheme_is_accepted(issue_credential, verify_credential):
    response = await verify_credential(issue_credential("google", iss="accounts.google.com"))

    assert response.status_code == 200


@pytest.mark.parametrize("provider", PROVIDERS)
@pytest.mark.parametrize(
    "claims",
    [
        pytest.param({"aud": "another.app"}, id="wrong audience"),
        pytest.param({"iss": "https://issuer.example"}, id="wrong issuer"),
        pytest.param({"exp": datetime(2020, 1, 1, tzinfo=UTC)}, id="expired"),
        pytest.param({"exp": None}, id="no expiry"),
        pytest.param({"sub": None}, id="no subject"),
    ],
)
async def test_invalid_claim_is_refused(issue_credential, verify_credential, provider, claims):
    response = await verify_credential(issue_credential(provider, **claims))

    assert get_error(response) == TOKEN_INVALID


@pytest.mark.parametrize("nonce", ["another-nonce", None])
async def test_apple_token_needs_its_nonce(issue_credential, verify_credential, nonce):
    response = await verify_credential(issue_credential("apple") | {"nonce": nonce})

    assert get_error(response) == TOKEN_INVALID


async def test_token_of_another_provider_is_refused(issue_credential, verify_credential):
    response = await verify_credential(issue_credential("apple") | {"provider": "google"})

    assert get_error(response) == TOKEN_INVALID


async def test_token_signed_with_another_key_is_refused(verify_credential, settings):
    id_token = FakeSigningKeys().issue_id_token(settings, SocialProvider.GOOGLE, "sam@example.com")

    response = await verify_credential({"provider": "google", "idToken": id_token})

    assert get_error(response) == TOKEN_INVALID


@pytest.mark.parametrize(
    ("algorithm", "key"), [("none", None), ("HS256", jwt.Key.load("k" * 32, "HS256"))]
)
async def test_algorithm_must_be_rs256(issue_credential, verify_credential, algorithm, key):
    credential = issue_credential("google")
    claims = jwt.decode(credential["idToken"], options={"verify_signature": False})

    response = await verify_credential(credential | {"idToken": jwt.encode(claims, key, algorithm)})

    assert get_error(response) == TOKEN_INVALID


@pytest.mark.parametrize("provider", PROVIDERS)
async def test_unconfigured_provider_is_refused(
    issue_credential, verify_credential, settings, provider
):
    credential = issue_credential(provider)
    settings.apple_sign_in = settings.google_client_id = None

    response = await verify_credential(credential)

    assert get_error(response) == TOKEN_INVALID
