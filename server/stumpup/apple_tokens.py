"""Signs the JWTs with which the server authenticates to Apple's services."""

from datetime import datetime

import jwt

from stumpup.settings import AppleKeySettings


def sign_apple_token(key: AppleKeySettings, issued_at: datetime, **claims: str | datetime) -> str:
    return jwt.encode(
        {"iss": key.team_id, "iat": issued_at, **claims},
        jwt.Key.load(key.private_key.get_secret_value(), "ES256"),
        algorithm="ES256",
        headers={"kid": key.key_id},
    )
