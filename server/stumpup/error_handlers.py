"""Converts exceptions to `ErrorResponse` bodies."""

import logging
from http import HTTPStatus

from asyncpg import (
    DeadlockDetectedError,
    ForeignKeyViolationError,
    PostgresError,
    UniqueViolationError,
)
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import DBAPIError, NoResultFound
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.orm.exc import StaleDataError
from starlette.exceptions import HTTPException

from stumpup.errors import ApiError, ErrorCode, ErrorResponse

ERROR_CODES_BY_STATUS: dict[int, ErrorCode] = {
    HTTPStatus.UNAUTHORIZED: ErrorCode.UNAUTHENTICATED,
    HTTPStatus.NOT_FOUND: ErrorCode.NOT_FOUND,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: ErrorCode.BODY_TOO_LARGE,
}
# SQLAlchemy wraps the errors of a statement, but not those of opening a connection.
DATABASE_ERRORS = (DBAPIError, PoolTimeoutError, PostgresError, OSError)
# A concurrent transaction has deleted a row that the request had already read.
MISSING_ROW_ERRORS = (NoResultFound, StaleDataError)
RETRYABLE_ERRORS = (*DATABASE_ERRORS, *MISSING_ROW_ERRORS)
# Services check keys before they write, so only a concurrent transaction causes a key violation.
CONCURRENCY_ERRORS = (DeadlockDetectedError, ForeignKeyViolationError, UniqueViolationError)

logger = logging.getLogger(__name__)


def build_error_response(status_code: int, body: ErrorResponse) -> JSONResponse:
    return JSONResponse(body.model_dump(exclude_none=True), status_code)


def require_retryable_error(error: Exception) -> None:
    """Log `error` if it is a connection failure or a concurrency conflict. Otherwise raise it."""
    if isinstance(error, DBAPIError) and not error.connection_invalidated:
        asyncpg_error = error.orig and error.orig.__cause__
        if not isinstance(asyncpg_error, CONCURRENCY_ERRORS):
            raise error
    logger.warning("Transaction failed and can be retried", exc_info=error)


async def handle_database_error(_: Request, error: Exception) -> JSONResponse:
    require_retryable_error(error)
    body = ErrorResponse(code=ErrorCode.SERVICE_UNAVAILABLE, detail="database transaction failed")
    return build_error_response(HTTPStatus.SERVICE_UNAVAILABLE, body)


def register_error_handlers(app: FastAPI) -> None:
    for error_class in RETRYABLE_ERRORS:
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
