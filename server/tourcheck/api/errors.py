"""Converts every expected failure to an ErrorResponse with its HTTP status."""

import logging
from collections.abc import Mapping
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic import BaseModel
from starlette.exceptions import HTTPException

from tourcheck.database import DATABASE_UNAVAILABLE_ERRORS
from tourcheck.errors import DomainError, ErrorCode, TooManyAttemptsError

logger = logging.getLogger(__name__)


CODES_BY_STATUS = {
    401: [ErrorCode.INVALID_CREDENTIALS, ErrorCode.SESSION_EXPIRED],
    403: [ErrorCode.ACCOUNT_DISABLED, ErrorCode.PERMISSION_DENIED],
    404: [ErrorCode.NOT_FOUND],
    405: [ErrorCode.METHOD_NOT_ALLOWED],
    409: [
        ErrorCode.TOUR_CLOSED,
        ErrorCode.TOUR_NOT_CLOSED,
        ErrorCode.CAPACITY_EXCEEDED,
        ErrorCode.DUPLICATE_BOOKING_REF,
        ErrorCode.TOUR_HAS_CHECKED_IN_GUESTS,
        ErrorCode.GUEST_CHECKED_IN,
        ErrorCode.TOUR_CHANGED,
        ErrorCode.STATUS_UNCHANGED,
        ErrorCode.DUPLICATE_USERNAME,
        ErrorCode.LAST_SUPERVISOR,
        ErrorCode.EMAIL_MISSING,
        ErrorCode.ACCOUNT_ACTIVATED,
        ErrorCode.ID_CONFLICT,
    ],
    413: [ErrorCode.PAYLOAD_TOO_LARGE],
    422: [
        ErrorCode.INVALID_INPUT,
        ErrorCode.NONEXISTENT_TIME,
        ErrorCode.WRONG_PASSWORD,
        ErrorCode.INVALID_PASSKEY,
    ],
    429: [ErrorCode.TOO_MANY_ATTEMPTS],
    500: [ErrorCode.INTERNAL_ERROR],
    503: [ErrorCode.SERVICE_UNAVAILABLE],
}
STATUS_BY_CODE = {code: status for status, codes in CODES_BY_STATUS.items() for code in codes}

# The statuses of the HTTPExceptions that routing and body parsing raise.
CODE_BY_FRAMEWORK_STATUS = {
    400: ErrorCode.INVALID_INPUT,
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.PAYLOAD_TOO_LARGE,
}


class ErrorResponse(BaseModel):
    code: ErrorCode
    message: str
    field: str | None


def declare_errors(*statuses: int) -> dict[int | str, dict[str, Any]]:
    """Return the OpenAPI `responses` entries for the given error statuses."""
    return {
        status: {"model": ErrorResponse, "description": ", ".join(CODES_BY_STATUS[status])}
        for status in statuses
    }


def build_error_response(
    code: ErrorCode,
    message: str,
    field: str | None = None,
    headers: Mapping[str, str] | None = None,
) -> JSONResponse:
    body = ErrorResponse(code=code, message=message, field=field)
    return JSONResponse(body.model_dump(), STATUS_BY_CODE[code], headers)


async def handle_domain_error(_: Request, error: DomainError) -> JSONResponse:
    headers = {}
    if STATUS_BY_CODE[error.code] == 401:
        headers["WWW-Authenticate"] = "Bearer"
    if isinstance(error, TooManyAttemptsError):
        headers["Retry-After"] = str(error.retry_after_seconds)
    return build_error_response(error.code, str(error), error.field, headers)


async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
    first_error = error.errors()[0]
    location = first_error["loc"]
    # location[0] is "body", "query" or "path", and its integers are list indexes.
    field_names = [part for part in location[1:] if isinstance(part, str)]
    return build_error_response(
        ErrorCode.INVALID_INPUT,
        f"{'.'.join(map(str, location))}: {first_error['msg']}",
        field_names[-1] if field_names else None,
    )


async def handle_http_exception(_: Request, error: HTTPException) -> JSONResponse:
    code = CODE_BY_FRAMEWORK_STATUS[error.status_code]
    return build_error_response(code, error.detail, headers=error.headers)


async def handle_database_error(_: Request, error: Exception) -> JSONResponse:
    # The later lines are PostgreSQL's DETAIL and CONTEXT, which can quote the values of a row.
    logger.error("Database is unavailable: %s", str(error).partition("\n")[0])
    return build_error_response(ErrorCode.SERVICE_UNAVAILABLE, "database is unavailable")


def register_error_handlers(app: FastAPI) -> None:
    app.exception_handler(DomainError)(handle_domain_error)
    app.exception_handler(RequestValidationError)(handle_validation_error)
    app.exception_handler(HTTPException)(handle_http_exception)
    for error_class in DATABASE_UNAVAILABLE_ERRORS:
        app.exception_handler(error_class)(handle_database_error)
