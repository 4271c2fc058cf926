"""Replaces Apple and Google with a locally generated signing key."""

import secrets
from datetime import UTC, datetime, timedelta

import jwt
from cryptography.hazmat.primitives.asymmetric import ec, rsa
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat
from jwt.algorithms import RSAAlgorithm
from pydantic import SecretStr

from stumpup.auth.id_tokens import ISSUERS, get_audience, hash_nonce
from stumpup.auth.models import SocialProvider
from stumpup.settings import AppleKeySettings, Settings

FAKE_GOOGLE_CLIENT_ID = "fake-google-client-id"
ID_TOKEN_LIFETIME = timedelta(minutes=10)


def generate_apple_key_settings() -> AppleKeySettings:
    private_key = ec.generate_private_key(ec.SECP256R1())
    pem = private_key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()).decode()
    return AppleKeySettings(team_id="FAKETEAMID", key_id="FAKEKEYID0", private_key=SecretStr(pem))


class FakeSigningKeys:
    def __init__(self) -> None:
        private_key = rsa.generate_private_key(public_exponent=65537, key_size=2048)
        self._private_key = jwt.Key.load(private_key, "RS256")
        jwk = RSAAlgorithm.to_jwk(private_key.public_key(), as_dict=True)
        self.public_jwk = {**jwk, "kid": secrets.token_hex(8)}

    async def get_key(self, provider: SocialProvider, id_token: str) -> jwt.PyJWK:
        return jwt.PyJWK(self.public_jwk)

    def issue_id_token(
        self,
        settings: Settings,
        provider: SocialProvider,
        email: str,
        nonce: str | None = None,
        **claim_overrides: object,
    ) -> str:
        """Return a token in which `provider` is authoritative for `email`. Apple needs `nonce`."""
        claims: dict[str, object] = {
            "iss": ISSUERS[provider][0],
            "aud": get_audience(settings, provider),
            "sub": f"{provider}:{email}",
            # PyJWT checks expiry against the real time, not the settable clock.
            "exp": datetime.now(UTC) + ID_TOKEN_LIFETIME,
            "email": email,
            "email_verified": True,
        }
        if provider is SocialProvider.GOOGLE:
            claims["hd"] = email.rpartition("@")[2]
        if nonce is not None:
            claims["nonce"] = hash_nonce(nonce)
        headers = {"kid": self.public_jwk["kid"]}
        return jwt.encode(claims | claim_overrides, self._private_key, "RS256", headers)
