"""Turns every failure into the body `{code, message, fields?}`."""

import logging

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc as database_errors
from starlette.exceptions import HTTPException

from salonside.core.database import DATABASE_OUTAGE_ERRORS, describe_outage, get_constraint_name
from salonside.core.errors import (
    ApiError,
    ConflictError,
    DatabaseUnavailableError,
    InvalidFieldError,
    RateLimitError,
)

# The errors that routing, authentication schemes and body parsing raise.
HTTP_ERROR_CODES = {
    401: "unauthorized",
    404: "not_found",
    405: "method_not_allowed",
    413: "payload_too_large",
}

logger = logging.getLogger(__name__)


def create_error_response(error: ApiError) -> JSONResponse:
    body = {"code": error.code, "message": error.message, **error.details}
    if error.fields:
        body["fields"] = error.fields
    response = JSONResponse(body, error.status_code)
    if isinstance(error, RateLimitError):
        response.headers["Retry-After"] = str(error.details["retryAfterSeconds"])
    return response


def register_error_handlers(app: FastAPI) -> None:
    app.exception_handler(ApiError)(_handle_api_error)
    app.exception_handler(HTTPException)(_handle_http_error)
    app.exception_handler(RequestValidationError)(_handle_validation_error)
    app.exception_handler(database_errors.IntegrityError)(_handle_integrity_error)
    for error_type in DATABASE_OUTAGE_ERRORS:
        app.exception_handler(error_type)(_handle_database_outage)
    app.exception_handler(Exception)(_handle_unexpected_error)


async def _handle_api_error(_: Request, error: ApiError) -> JSONResponse:
    return create_error_response(error)


async def _handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
    # FastAPI answers 400 for a body that it cannot decode, and 422 for any other invalid one.
    if error.status_code == 400:
        return create_error_response(InvalidFieldError("body", error.detail))
    body = {"code": HTTP_ERROR_CODES.get(error.status_code, "bad_request"), "message": error.detail}
    return JSONResponse(body, error.status_code, error.headers)


async def _handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
    fields: dict[str, str] = {}
    for detail in error.errors():
        source, *path = detail["loc"]
        is_field = path and detail["type"] != "json_invalid"
        field = ".".join(map(str, path)) if is_field else source
        fields.setdefault(field, detail["msg"].removeprefix("Value error, "))
    message = "; ".join(f"{field}: {problem}" for field, problem in fields.items())
    return JSONResponse({"code": "invalid_request", "message": message, "fields": fields}, 422)


async def _handle_integrity_error(
    _: Request, error: database_errors.IntegrityError
) -> JSONResponse:
    # Callers choose ids, and row-level security hides a row of another store that has the same.
    if not get_constraint_name(error).endswith("_pkey"):
        raise error
    problem = "This id belongs to another record"
    return create_error_response(ConflictError(f"id: {problem}", fields={"id": problem}))


async def _handle_database_outage(_: Request, error: Exception) -> JSONResponse:
    logger.warning("The database is unavailable: %s", describe_outage(error))
    return create_error_response(DatabaseUnavailableError("The database is unavailable"))


async def _handle_unexpected_error(_: Request, __: Exception) -> JSONResponse:
    return JSONResponse({"code": "internal_error", "message": "Internal server error"}, 500)
