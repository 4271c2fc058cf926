"""The source of the public keys with which providers' ID tokens are verified."""

import asyncio
from collections.abc import Mapping
from typing import Protocol

from jwt import PyJWK, PyJWKClient, PyJWKClientConnectionError

from stumpup.auth.models import SocialProvider
from stumpup.errors import ServiceUnavailableError

JWKS_URLS = {
    SocialProvider.APPLE: "https://appleid.apple.com/auth/keys",
    SocialProvider.GOOGLE: "https://www.googleapis.com/oauth2/v3/certs",
}
JWKS_TIMEOUT_SECONDS = 5


class SigningKeys(Protocol):
    async def get_key(self, provider: SocialProvider, id_token: str) -> PyJWK:
        """Return the key of `provider` for `id_token`, or raise `PyJWTError` if it has none."""
        ...


class JwksSigningKeys:
    """Fetches and caches each provider's JSON Web Key Set."""

    def __init__(self, jwks_urls: Mapping[SocialProvider, str]) -> None:
        self._clients = {
            provider: PyJWKClient(url, timeout=JWKS_TIMEOUT_SECONDS)
            for provider, url in jwks_urls.items()
        }

    async def get_key(self, provider: SocialProvider, id_token: str) -> PyJWK:
        client = self._clients[provider]
        try:
            return await asyncio.to_thread(client.get_signing_key_from_jwt, id_token)
        except PyJWKClientConnectionError as error:
            raise ServiceUnavailableError(f"JWKS of provider={provider} is unreachable") from error
