"""The exception hierarchy. The app maps each `ErrorCode` to the user's words."""

from enum import StrEnum, auto
from http import HTTPStatus

from stumpup.schemas import ApiSchema


class ErrorCode(StrEnum):
    BAD_REQUEST = auto()
    BODY_TOO_LARGE = auto()
    CAPACITY_BELOW_COUNT = auto()
    EMAIL_REFUSED = auto()
    FIXTURE_CANCELLED = auto()
    FIXTURE_FREE = auto()
    FIXTURE_FULL = auto()
    FIXTURE_STARTED = auto()
    FORBIDDEN = auto()
    GUEST_LIMIT_REACHED = auto()
    INVITE_INVALID = auto()
    NOT_FOUND = auto()
    ORGANISER_CANNOT_LEAVE = auto()
    PAYMENT_DETAILS_REQUIRED = auto()
    RATE_LIMITED = auto()
    REMINDER_NOT_ELIGIBLE = auto()
    REMOVED_FROM_FIXTURE = auto()
    SERVICE_UNAVAILABLE = auto()
    SIGN_IN_CODE_EXPIRED = auto()
    SIGN_IN_CODE_INCORRECT = auto()
    SOCIAL_EMAIL_UNVERIFIED = auto()
    SOCIAL_TOKEN_INVALID = auto()
    SQUAD_FULL = auto()
    SQUAD_HAS_UPCOMING_FIXTURES = auto()
    SQUAD_LIMIT_REACHED = auto()
    SQUADS_STILL_ORGANISED = auto()
    UNAUTHENTICATED = auto()
    VALIDATION_FAILED = auto()


class ErrorResponse(ApiSchema):
    """`fields` maps each invalid field of a 422 response to its Pydantic error type."""

    code: ErrorCode
    detail: str
    fields: dict[str, str] | None = None
    attempts_remaining: int | None = None


class ApiError(Exception):
    status_code: HTTPStatus

    def __init__(
        self, code: ErrorCode, detail: str, *, attempts_remaining: int | None = None
    ) -> None:
        super().__init__(detail)
        self.response = ErrorResponse(
            code=code, detail=detail, attempts_remaining=attempts_remaining
        )


class BadRequestError(ApiError):
    status_code = HTTPStatus.BAD_REQUEST


class ForbiddenError(ApiError):
    status_code = HTTPStatus.FORBIDDEN

    def __init__(self, detail: str) -> None:
        super().__init__(ErrorCode.FORBIDDEN, detail)


class NotFoundError(ApiError):
    status_code = HTTPStatus.NOT_FOUND

    def __init__(self, detail: str, code: ErrorCode = ErrorCode.NOT_FOUND) -> None:
        super().__init__(code, detail)


class ConflictError(ApiError):
    """A product rule refuses the request."""

    status_code = HTTPStatus.CONFLICT


class RateLimitError(ApiError):
    status_code = HTTPStatus.TOO_MANY_REQUESTS

    def __init__(self, detail: str) -> None:
        super().__init__(ErrorCode.RATE_LIMITED, detail)


class ServiceUnavailableError(ApiError):
    status_code = HTTPStatus.SERVICE_UNAVAILABLE

    def __init__(self, detail: str) -> None:
        super().__init__(ErrorCode.SERVICE_UNAVAILABLE, detail)
