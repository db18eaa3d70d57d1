import logging
from collections.abc import Mapping
from http import HTTPStatus
from typing import Any, ClassVar

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from tonecase.schemas import ApiModel

DATABASE_ERRORS = (OperationalError, PoolTimeoutError)

logger = logging.getLogger(__name__)


class ErrorResponse(ApiModel):
    code: str
    message: str


class ApiError(HTTPException):
    status: ClassVar[int]
    code: ClassVar[str]

    def __init__(self, message: str, headers: Mapping[str, str] | None = None) -> None:
        super().__init__(self.status, message, headers)


class InvalidCodeError(ApiError):
    status = 400
    code = "invalid_code"


class UnauthorizedError(ApiError):
    status = 401
    code = "unauthorized"

    def __init__(self, message: str) -> None:
        super().__init__(message, {"WWW-Authenticate": "Bearer"})


class NotFoundError(ApiError):
    status = 404
    code = "not_found"


class UnknownCursorError(ApiError):
    status = 410
    code = "unknown_cursor"


class PayloadTooLargeError(ApiError):
    status = 413
    code = "payload_too_large"


class QuotaExceededError(ApiError):
    status = 413
    code = "quota_exceeded"


class UnsupportedMediaTypeError(ApiError):
    status = 415
    code = "unsupported_media_type"


class InvalidRequestError(ApiError):
    status = 422
    code = "invalid_request"


class RateLimitedError(ApiError):
    status = 429
    code = "rate_limited"

    def __init__(self, retry_after_seconds: int) -> None:
        super().__init__(
            f"Rate limit exceeded; retry after {retry_after_seconds} seconds",
            {"Retry-After": str(retry_after_seconds)},
        )


class DatabaseUnavailableError(ApiError):
    status = 503
    code = "database_unavailable"


def describe_errors(*error_types: type[ApiError]) -> dict[int | str, dict[str, Any]]:
    """Returns the OpenAPI `responses` for `error_types`, each described by its error codes."""
    codes_by_status: dict[int, list[str]] = {}
    for error_type in error_types:
        codes_by_status.setdefault(error_type.status, []).append(error_type.code)
    return {
        status: {"model": ErrorResponse, "description": " or ".join(codes)}
        for status, codes in codes_by_status.items()
    }


def register_error_handler(app: FastAPI) -> None:
    for error_type in (HTTPException, RequestValidationError, *DATABASE_ERRORS, Exception):
        app.add_exception_handler(error_type, _handle_error)


async def _handle_error(_request: Request, error: Exception) -> JSONResponse:
    http_error = _convert_to_http_error(error)
    if isinstance(http_error, ApiError):
        code = http_error.code
    else:
        code = HTTPStatus(http_error.status_code).name.lower()
    body = ErrorResponse(code=code, message=http_error.detail)
    return JSONResponse(body.model_dump(), http_error.status_code, http_error.headers)


def _convert_to_http_error(error: Exception) -> HTTPException:
    if isinstance(error, HTTPException):
        return error
    if isinstance(error, RequestValidationError):
        first_error = error.errors()[0]
        location = ".".join(str(part) for part in first_error["loc"])
        return InvalidRequestError(f"{location}: {first_error['msg']}")
    if isinstance(error, DATABASE_ERRORS):
        logger.error("Database request failed: %s", error)
        return DatabaseUnavailableError("The database is unavailable")
    return HTTPException(500)
