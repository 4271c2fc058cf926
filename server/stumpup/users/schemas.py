import re
from uuid import UUID

from pydantic import Field, ValidationError, ValidationInfo, field_validator
from pydantic_core import PydanticCustomError

from stumpup.notifications.push.sender import PushPlatform
from stumpup.notifications.push.subscriptions import WebPushSubscription
from stumpup.schemas import ApiSchema, Name, Timestamp

# A valid token is ASCII, so this stays under PostgreSQL's limit of 2,704 bytes per index entry.
MAX_PUSH_TOKEN_LENGTH = 2048


class UserResponse(ApiSchema):
    id: UUID
    email: str
    display_name: str | None
    created_at: Timestamp


class UserUpdateRequest(ApiSchema):
    display_name: Name


def validate_device_token(token: str) -> str:
    if not re.fullmatch(r"[A-Za-z0-9_-]+", token):
        raise PydanticCustomError("push_token_invalid", "token must be URL-safe characters")
    return token


def normalise_subscription(token: str) -> str:
    """Return `token` as canonical JSON, so that equal subscriptions are equal strings."""
    try:
        return WebPushSubscription.model_validate_json(token).model_dump_json()
    except ValidationError as error:
        raise PydanticCustomError(
            "push_token_invalid", "token must be JSON with endpoint, keys.p256dh and keys.auth"
        ) from error


class PushTokenRequest(ApiSchema):
    platform: PushPlatform
    token: str = Field(max_length=MAX_PUSH_TOKEN_LENGTH)

    @field_validator("token")
    @classmethod
    def validate_token(cls, token: str, info: ValidationInfo) -> str:
        if info.data.get("platform") is PushPlatform.ANDROID:
            return normalise_subscription(token)
        return validate_device_token(token)
