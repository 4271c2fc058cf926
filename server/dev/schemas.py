from stumpup.auth.models import SocialProvider
from stumpup.auth.schemas import Email
from stumpup.schemas import ApiSchema, Name, Timestamp


class AccountResponse(ApiSchema):
    email: str
    display_name: str | None
    description: str


class SessionRequest(ApiSchema):
    email: Email
    display_name: Name | None = None


class IdTokenRequest(ApiSchema):
    provider: SocialProvider
    email: Email
    nonce: str | None = None


class IdTokenResponse(ApiSchema):
    id_token: str


class EmailResponse(ApiSchema):
    to: str
    subject: str
    text: str
    html: str


class PushFailureRequest(ApiSchema):
    enabled: bool


class ClockRequest(ApiSchema):
    now: Timestamp | None


class ClockResponse(ApiSchema):
    now: Timestamp
    is_frozen: bool
