import re
from typing import Annotated

from pydantic import (
    AfterValidator,
    Field,
    ValidationError,
    ValidatorFunctionWrapHandler,
    WrapValidator,
    validate_email,
)
from pydantic_core import PydanticCustomError

from stumpup.auth.models import SocialProvider
from stumpup.schemas import ApiSchema, Name, remove_separators, trim_pasted_text
from stumpup.users.schemas import UserResponse

SIGN_IN_CODE_LENGTH = 6


def normalise_email(text: str) -> str:
    try:
        _, email = validate_email(trim_pasted_text(text))
    except PydanticCustomError as error:
        raise PydanticCustomError("email_invalid", "value must be an email address") from error
    # A mail header would decode this as an RFC 2047 encoded word, which can hold a line break.
    if "=?" in email:
        raise PydanticCustomError("email_invalid", "email must not contain '=?'")
    return email.lower()


def normalise_sign_in_code(text: str) -> str:
    code = remove_separators(text)
    if not re.fullmatch("[0-9]" * SIGN_IN_CODE_LENGTH, code):
        raise PydanticCustomError(
            "sign_in_code_invalid", "code must be {length} digits", {"length": SIGN_IN_CODE_LENGTH}
        )
    return code


def discard_invalid_value(value: object, validate: ValidatorFunctionWrapHandler) -> object:
    try:
        return validate(value)
    except ValidationError:
        return None


Email = Annotated[str, AfterValidator(normalise_email)]
ProviderValue = Annotated[str, Field(min_length=1, max_length=8192)]


class EmailStartRequest(ApiSchema):
    email: Email


class EmailVerifyRequest(ApiSchema):
    email: Email
    code: Annotated[str, AfterValidator(normalise_sign_in_code)]


class SocialSignInRequest(ApiSchema):
    provider: SocialProvider
    id_token: ProviderValue
    nonce: ProviderValue | None = None
    authorization_code: ProviderValue | None = None
    # The user cannot edit the provider's name, so an invalid one must not refuse the sign-in.
    display_name: Annotated[Name | None, WrapValidator(discard_invalid_value)] = None


class SessionResponse(ApiSchema):
    token: str
    user: UserResponse
