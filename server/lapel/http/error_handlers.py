"""Converts every failure to the body `{code, message, fieldErrors?}`, or to a page."""

import logging
from collections.abc import Awaitable, Callable, Mapping
from functools import partial
from http import HTTPStatus
from typing import Any

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import DBAPIError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from lapel import errors
from lapel.http.pages import render_error_page
from lapel.http.request_log import REQUEST_ID_HEADER
from lapel.logs import current_request_id
from lapel.outages import get_sqlstate, is_outage
from lapel.schemas import ResponseSchema

logger = logging.getLogger(__name__)

STATUS_CODES = {
    errors.AuthenticationError: 401,
    errors.PaymentDeclinedError: 402,
    errors.NotAllowedError: 403,
    errors.NotFoundError: 404,
    errors.SoldOutError: 409,
    errors.TooLargeError: 413,
    errors.InvalidInputError: 422,
    errors.RateLimitError: 429,
    errors.UnavailableError: 503,
}
FIELD_MESSAGES = {
    "missing": "This is required.",
    "string_too_short": "Use at least {min_length:,} characters.",
    "string_too_long": "Use at most {max_length:,} characters.",
    "too_short": "Choose at least {min_length:,}.",
    "too_long": "Choose at most {max_length:,}.",
    "greater_than_equal": "Enter {ge} or more.",
    "less_than_equal": "Enter {le} or less.",
}
SQLSTATE_DATA_EXCEPTION_CLASS = "22"

ErrorHandler = Callable[[Request, Any], Awaitable[JSONResponse]]


class ErrorResponse(ResponseSchema):
    code: str
    message: str
    field_errors: dict[str, str] | None = None


def build_error_response(
    status_code: int, code: str, message: str, field_errors: dict[str, str] | None = None
) -> JSONResponse:
    body = ErrorResponse(code=code, message=message, field_errors=field_errors)
    return JSONResponse(body.model_dump(exclude_none=True), status_code)


def get_status_code(error: errors.LapelError) -> int:
    return next(code for base, code in STATUS_CODES.items() if isinstance(error, base))


def describe_field_error(detail: Mapping[str, Any]) -> str:
    """Return the user's text for one entry of Pydantic's `ValidationError.errors()`."""
    parameters = detail.get("ctx", {})
    if detail["type"] == "value_error":
        # Only Pydantic's email validator reports a value error without an exception.
        return str(parameters.get("error", "Enter a valid email address."))
    if detail["type"] == "string_too_short" and parameters["min_length"] == 1:
        return FIELD_MESSAGES["missing"]
    return FIELD_MESSAGES.get(detail["type"], "This isn’t valid.").format(**parameters)


async def handle_refusal(request: Request, error: errors.LapelError) -> JSONResponse:
    field_errors = {error.field: error.message} if error.field else None
    return build_error_response(get_status_code(error), error.code, error.message, field_errors)


async def handle_validation_error(request: Request, error: RequestValidationError) -> JSONResponse:
    field_errors = {
        ".".join(map(str, detail["loc"][1:])) or "body": describe_field_error(detail)
        for detail in error.errors()
    }
    return build_error_response(422, "invalid_input", "Some details need a fix.", field_errors)


async def handle_http_exception(request: Request, error: HTTPException) -> JSONResponse:
    # FastAPI reports a failure to buffer an upload on disk as a malformed body.
    if isinstance(error.__cause__, OSError):
        return await handle_outage(request, error.__cause__)
    code = HTTPStatus(error.status_code).name.lower()
    return build_error_response(error.status_code, code, error.detail)


async def handle_outage(request: Request, error: Exception) -> JSONResponse:
    if errors.is_disk_full(error):
        logger.error("The disk is full", exc_info=error)
        message = "The server has no room for new files right now. Try again later."
        return build_error_response(503, "storage_full", message)
    logger.warning("A dependency failed", exc_info=error)
    return build_error_response(503, "unavailable", "The server is busy. Try again in a moment.")


async def handle_database_error(request: Request, error: DBAPIError) -> JSONResponse:
    if is_outage(error):
        return await handle_outage(request, error)
    if get_sqlstate(error).startswith(SQLSTATE_DATA_EXCEPTION_CLASS):
        return build_error_response(422, "invalid_input", "A value is out of range.")
    raise error


async def handle_unexpected_error(request: Request, error: Exception) -> JSONResponse:
    return build_error_response(500, "internal_error", "Something went wrong. Try again.")


HANDLERS_BY_ERROR_TYPE: dict[type[Exception], ErrorHandler] = {
    errors.LapelError: handle_refusal,
    RequestValidationError: handle_validation_error,
    HTTPException: handle_http_exception,
    DBAPIError: handle_database_error,
    OSError: handle_outage,
    PoolTimeoutError: handle_outage,
    Exception: handle_unexpected_error,
}


async def negotiate_error_response(
    handler: ErrorHandler, request: Request, error: Exception
) -> Response:
    """Return the JSON response of `handler`, or a page with the same status for a browser."""
    response: Response = await handler(request, error)
    if "text/html" in request.headers.get("Accept", ""):
        response = await render_error_page(request.app.state.context, response.status_code)
    if response.status_code == HTTPStatus.INTERNAL_SERVER_ERROR:
        # This response does not pass through RequestLogMiddleware.
        response.headers[REQUEST_ID_HEADER] = current_request_id.get() or ""
    return response


def install_error_handlers(app: FastAPI) -> None:
    for error_type, handler in HANDLERS_BY_ERROR_TYPE.items():
        app.add_exception_handler(error_type, partial(negotiate_error_response, handler))
