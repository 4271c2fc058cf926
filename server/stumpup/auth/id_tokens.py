"""Verifies the ID tokens that Apple and Google issue to the app."""

import hashlib
from datetime import timedelta

import jwt
from pydantic import BaseModel, Field, ValidationError

from stumpup.auth.apple import APPLE_ID_ORIGIN
from stumpup.auth.models import SocialProvider
from stumpup.auth.schemas import Email, SocialSignInRequest
from stumpup.context import AppContext
from stumpup.errors import BadRequestError, ErrorCode
from stumpup.settings import Settings

ISSUERS = {
    SocialProvider.APPLE: [APPLE_ID_ORIGIN],
    SocialProvider.GOOGLE: ["https://accounts.google.com", "accounts.google.com"],
}
MAX_CLOCK_SKEW = timedelta(seconds=30)


class IdTokenClaims(BaseModel):
    subject: str = Field(alias="sub")
    email: Email | None = None
    # Apple can send "true" or "false" as a string, which Pydantic parses.
    email_verified: bool = False
    hosted_domain: str | None = Field(default=None, alias="hd")
    nonce: str | None = None


class InvalidIdTokenError(BadRequestError):
    def __init__(self, reason: str) -> None:
        super().__init__(ErrorCode.SOCIAL_TOKEN_INVALID, f"idToken is invalid: {reason}")


def get_audience(settings: Settings, provider: SocialProvider) -> str:
    if provider is SocialProvider.APPLE and settings.apple_sign_in:
        return settings.application_id
    if provider is SocialProvider.GOOGLE and settings.google_client_id:
        return settings.google_client_id
    raise InvalidIdTokenError(f"provider={provider} is not configured")


def hash_nonce(nonce: str) -> str:
    return hashlib.sha256(nonce.encode()).hexdigest()


async def verify_id_token(context: AppContext, request: SocialSignInRequest) -> IdTokenClaims:
    audience = get_audience(context.settings, request.provider)
    try:
        payload = jwt.decode(
            request.id_token,
            await context.signing_keys.get_key(request.provider, request.id_token),
            algorithms=["RS256"],
            audience=audience,
            issuer=ISSUERS[request.provider],
            leeway=MAX_CLOCK_SKEW,
            options={"require": ["exp"]},
        )
        claims = IdTokenClaims.model_validate(payload)
    except (jwt.PyJWTError, ValidationError) as error:
        raise InvalidIdTokenError(type(error).__name__) from error
    # The app's Google library cannot set a nonce.
    if request.provider is SocialProvider.APPLE and (
        request.nonce is None or claims.nonce != hash_nonce(request.nonce)
    ):
        raise InvalidIdTokenError("the nonce claim is not the SHA-256 hash of nonce")
    return claims


def get_authoritative_email(provider: SocialProvider, claims: IdTokenClaims) -> str | None:
    """Return the email claim if `provider` guarantees that the subject owns that address."""
    if claims.email is None or not claims.email_verified:
        return None
    # An address that Google does not host may have changed owner since Google verified it.
    is_hosted_by_google = claims.email.endswith("@gmail.com") or claims.hosted_domain is not None
    return claims.email if provider is SocialProvider.APPLE or is_hosted_by_google else None
