"""Sign in with Apple's REST API. A failed call is logged, and blocks no sign-in or deletion."""

import logging
from datetime import timedelta

import httpx
from pydantic import BaseModel

from stumpup.apple_tokens import sign_apple_token
from stumpup.context import AppContext

APPLE_ID_ORIGIN = "https://appleid.apple.com"
CLIENT_SECRET_LIFETIME = timedelta(minutes=5)
REQUEST_TIMEOUT_SECONDS = 4

logger = logging.getLogger(__name__)


class AppleTokenResponse(BaseModel):
    refresh_token: str


async def exchange_authorization_code(context: AppContext, authorization_code: str) -> str | None:
    """Return the refresh token for `authorization_code`, or None if the exchange fails."""
    response = await _post_form(
        context, "/auth/token", grant_type="authorization_code", code=authorization_code
    )
    if response is None:
        return None
    return AppleTokenResponse.model_validate_json(response.content).refresh_token


async def revoke_refresh_token(context: AppContext, refresh_token: str) -> None:
    await _post_form(context, "/auth/revoke", token=refresh_token, token_type_hint="refresh_token")


async def _post_form(context: AppContext, path: str, **fields: str) -> httpx.Response | None:
    key = context.settings.apple_sign_in
    if key is None:
        logger.warning("Apple request to path=%s was skipped: apple_sign_in is not set", path)
        return None
    now = context.clock.get_time()
    client_id = context.settings.application_id
    client_secret = sign_apple_token(
        key, now, exp=now + CLIENT_SECRET_LIFETIME, aud=APPLE_ID_ORIGIN, sub=client_id
    )
    form = {"client_id": client_id, "client_secret": client_secret, **fields}
    try:
        async with httpx.AsyncClient(timeout=REQUEST_TIMEOUT_SECONDS) as http_client:
            response = await http_client.post(APPLE_ID_ORIGIN + path, data=form)
        return response.raise_for_status()
    except httpx.HTTPError as error:
        logger.warning("Apple request to path=%s failed: %r", path, error)
        return None
