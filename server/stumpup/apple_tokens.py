"""Signs the JWTs with which the server authenticates to Apple's services."""

from datetime import datetime

import jwt

from stumpup.settings import AppleKeySettings


def sign_apple_token(key: AppleKeySettings, issued_at: datetime, **claims: str | datetime) -> str:
    return jwt.encode(
        {"iss": key.team_id, "iat": issued_at, **claims},
        key.private_key.get_secret_value(),
        algorithm="ES256",
        headers={"kid": key.key_id},
    )
