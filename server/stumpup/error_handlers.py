"""Converts exceptions to `ErrorResponse` bodies."""

from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from stumpup.errors import ApiError, ErrorCode, ErrorResponse

ERROR_CODES_BY_STATUS: dict[int, ErrorCode] = {
    HTTPStatus.UNAUTHORIZED: ErrorCode.UNAUTHENTICATED,
    HTTPStatus.NOT_FOUND: ErrorCode.NOT_FOUND,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: ErrorCode.BODY_TOO_LARGE,
}


def build_error_response(status_code: int, body: ErrorResponse) -> JSONResponse:
    return JSONResponse(body.model_dump(exclude_none=True), status_code)


def register_error_handlers(app: FastAPI) -> None:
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
