from urllib.parse import parse_qsl

import httpx
import jwt
import pytest
from cryptography.hazmat.primitives.serialization import load_pem_private_key

from stumpup.auth.models import SocialIdentity
from stumpup.users.models import User

APPLE_FAILURES = [httpx.Response(400, json={"error": "invalid_grant"}), httpx.ReadTimeout]


def read_form(route):
    return dict(parse_qsl(route.calls.last.request.content.decode()))


@pytest.fixture
def token_route(respx_mock):
    route = respx_mock.post("https://appleid.apple.com/auth/token")
    return route.respond(json={"refresh_token": "new-token", "token_type": "Bearer"})


@pytest.fixture
def revoke_route(respx_mock):
    return respx_mock.post("https://appleid.apple.com/auth/revoke").respond(200)


@pytest.fixture
def credential(issue_credential):
    return issue_credential("apple") | {"authorizationCode": "one-time-code"}


@pytest.fixture
async def apple_identity(factory, player):
    return await factory.insert_row(
        SocialIdentity(provider="apple", subject="001", user_id=player.id, refresh_token="stored")
    )


async def test_sign_in_posts_authorization_code(verify_credential, credential, token_route):
    await verify_credential(credential)

    expected_fields = {
        "client_id": "app.stumpup",
        "grant_type": "authorization_code",
        "code": "one-time-code",
    }
    assert expected_fields.items() <= read_form(token_route).items()


async def test_client_secret_is_signed_with_apple_key(
    verify_credential, credential, token_route, settings, clock
):
    clock.frozen_at = None
    key = settings.apple_sign_in
    private_key = load_pem_private_key(key.private_key.get_secret_value().encode(), None)

    await verify_credential(credential)

    client_secret = jwt.decode_complete(
        read_form(token_route)["client_secret"],
        jwt.Key.load(private_key.public_key(), "ES256"),
        algorithms=["ES256"],
        audience="https://appleid.apple.com",
        issuer=key.team_id,
        subject="app.stumpup",
        options={"require": ["exp", "iat", "sub"]},
    )
    assert client_secret["header"]["kid"] == key.key_id


async def test_sign_in_stores_refresh_token(verify_credential, credential, token_route, factory):
    await verify_credential(credential)

    [identity] = await factory.list_rows(SocialIdentity)
    assert identity.refresh_token == "new-token"


@pytest.mark.parametrize("failure", APPLE_FAILURES)
async def test_failed_exchange_still_signs_in(verify_credential, credential, token_route, failure):
    token_route.side_effect = [failure]

    response = await verify_credential(credential)

    assert response.status_code == 200


async def test_sign_in_without_code_keeps_refresh_token(
    issue_credential, verify_credential, apple_identity, factory
):
    await verify_credential(issue_credential("apple", sub=apple_identity.subject))

    [identity] = await factory.list_rows(SocialIdentity)
    assert identity.refresh_token == "stored"


async def test_account_deletion_revokes_refresh_token(player_client, apple_identity, revoke_route):
    await player_client.delete("/me")

    form = read_form(revoke_route)
    assert (form["token"], form["token_type_hint"]) == ("stored", "refresh_token")


@pytest.mark.parametrize("failure", APPLE_FAILURES)
async def test_failed_revocation_still_deletes_account(
    player_client, apple_identity, revoke_route, factory, failure
):
    revoke_route.side_effect = [failure]

    response = await player_client.delete("/me")

    assert response.status_code == 204
    assert await factory.list_rows(User) == []


async def test_refused_account_deletion_revokes_nothing(
    player_client, player, apple_identity, revoke_route, factory
):
    await factory.create_squad(player)

    await player_client.delete("/me")

    assert not revoke_route.called
