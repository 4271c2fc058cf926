"""Converts exceptions to `ErrorResponse` bodies."""

import logging
from http import HTTPStatus

from asyncpg import PostgresError
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import DBAPIError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from stumpup.errors import ApiError, ErrorCode, ErrorResponse

ERROR_CODES_BY_STATUS: dict[int, ErrorCode] = {
    HTTPStatus.UNAUTHORIZED: ErrorCode.UNAUTHENTICATED,
    HTTPStatus.NOT_FOUND: ErrorCode.NOT_FOUND,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: ErrorCode.BODY_TOO_LARGE,
}
# SQLAlchemy wraps the errors of a statement, but not those of opening a connection.
DATABASE_ERRORS = (DBAPIError, PoolTimeoutError, PostgresError, OSError)

logger = logging.getLogger(__name__)


def build_error_response(status_code: int, body: ErrorResponse) -> JSONResponse:
    return JSONResponse(body.model_dump(exclude_none=True), status_code)


async def handle_database_error(_: Request, error: Exception) -> JSONResponse:
    """Respond with 503 to a connection failure. A failed statement stays a 500."""
    if isinstance(error, DBAPIError) and not error.connection_invalidated:
        raise error
    logger.warning("Database connection failed", exc_info=error)
    body = ErrorResponse(code=ErrorCode.SERVICE_UNAVAILABLE, detail="database is unavailable")
    return build_error_response(HTTPStatus.SERVICE_UNAVAILABLE, body)


def register_error_handlers(app: FastAPI) -> None:
    for error_class in DATABASE_ERRORS:
        app.add_exception_handler(error_class, handle_database_error)

    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error.status_code, error.response)

    @app.exception_handler(HTTPException)
    async def handle_http_exception(_: Request, error: HTTPException) -> JSONResponse:
        code = ERROR_CODES_BY_STATUS.get(error.status_code, ErrorCode.BAD_REQUEST)
        body = ErrorResponse(code=code, detail=error.detail)
        return build_error_response(error.status_code, body)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        # `loc` is (source, field, ...), or only (source,) when the whole body is invalid.
        issues = {str(issue["loc"][:2][-1]): issue for issue in error.errors()}
        body = ErrorResponse(
            code=ErrorCode.VALIDATION_FAILED,
            detail="; ".join(f"{field}: {issue['msg']}" for field, issue in issues.items()),
            fields={field: issue["type"] for field, issue in issues.items()},
        )
        return build_error_response(HTTPStatus.UNPROCESSABLE_ENTITY, body)
