import re

import pytest

from dev.social import FAKE_GOOGLE_CLIENT_ID, generate_apple_key_settings
from stumpup.auth.models import SocialProvider


@pytest.fixture
def settings(settings):
    """Settings in which both social providers are configured."""
    settings.apple_sign_in = generate_apple_key_settings()
    settings.google_client_id = FAKE_GOOGLE_CLIENT_ID
    return settings


@pytest.fixture
def start_sign_in(anonymous_client):
    async def post_email(email="sam@example.com"):
        return await anonymous_client.post("/auth/email/start", json={"email": email})

    return post_email


@pytest.fixture
def request_code(start_sign_in, mailbox):
    async def read_emailed_code(email="sam@example.com"):
        (await start_sign_in(email)).raise_for_status()
        return re.search(r"\d{6}", mailbox.emails[-1].subject).group()

    return read_emailed_code


@pytest.fixture
def verify_code(anonymous_client):
    async def post_code(code, email="sam@example.com"):
        body = {"email": email, "code": code}
        return await anonymous_client.post("/auth/email/verify", json=body)

    return post_code


@pytest.fixture
def issue_credential(settings, signing_keys):
    def build_request_body(provider, email="sam@example.com", **claims):
        nonce = "random-nonce" if provider == "apple" else None
        id_token = signing_keys.issue_id_token(
            settings, SocialProvider(provider), email, nonce, **claims
        )
        return {"provider": provider, "idToken": id_token, "nonce": nonce}

    return build_request_body


@pytest.fixture
def verify_credential(anonymous_client, respx_mock):
    """`respx_mock` fails any request to a provider that the test has not mocked."""

    async def post_credential(credential):
        return await anonymous_client.post("/auth/social", json=credential)

    return post_credential
