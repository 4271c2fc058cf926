import jwt
import pytest
from fastapi import FastAPI

from dev.social import FakeSigningKeys
from stumpup.auth.models import SocialProvider
from stumpup.auth.signing_keys import JwksSigningKeys
from stumpup.errors import ServiceUnavailableError
from tests.servers import serve_app

GOOGLE = SocialProvider.GOOGLE


@pytest.fixture(scope="module")
async def provider_url(signing_keys):
    """The URL of a local provider that serves `signing_keys` at /jwks."""
    app = FastAPI()
    app.add_api_route("/jwks", lambda: {"keys": [signing_keys.public_jwk]})
    async with serve_app(app) as address:
        yield f"http://{address}"


@pytest.fixture
def id_token(issue_credential):
    return issue_credential(GOOGLE)["idToken"]


async def test_key_is_selected_by_key_id(provider_url, id_token, signing_keys):
    jwks_keys = JwksSigningKeys({GOOGLE: f"{provider_url}/jwks"})

    key = await jwks_keys.get_key(GOOGLE, id_token)

    assert key.key_id == signing_keys.public_jwk["kid"]


async def test_unknown_key_id_is_token_error(provider_url, settings):
    jwks_keys = JwksSigningKeys({GOOGLE: f"{provider_url}/jwks"})
    id_token = FakeSigningKeys().issue_id_token(settings, GOOGLE, "sam@example.com")

    with pytest.raises(jwt.PyJWTError):
        await jwks_keys.get_key(GOOGLE, id_token)


async def test_failed_jwks_request_is_service_unavailable(provider_url, id_token):
    jwks_keys = JwksSigningKeys({GOOGLE: f"{provider_url}/missing"})

    with pytest.raises(ServiceUnavailableError):
        await jwks_keys.get_key(GOOGLE, id_token)
