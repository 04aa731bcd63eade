"""Conversion of every exception to the API's one error format."""

import logging
from collections.abc import Mapping
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from limits.errors import StorageError
from pydantic_core import ErrorDetails
from sqlalchemy.exc import OperationalError
from starlette.exceptions import HTTPException

from kinvass.errors import ApiError, InvalidInputError
from kinvass.schema_base import ResponseModel

logger = logging.getLogger(__name__)


class ErrorResponse(ResponseModel):
    error_code: str
    message: str
    field_errors: dict[str, str]


def create_error_response(
    status_code: int,
    error_code: str,
    message: str,
    *,
    field_errors: dict[str, str] | None = None,
    headers: Mapping[str, str] | None = None,
) -> JSONResponse:
    body = ErrorResponse(error_code=error_code, message=message, field_errors=field_errors or {})
    return JSONResponse(body.model_dump(by_alias=True), status_code, headers)


def describe_validation_error(error: ErrorDetails) -> str:
    """Return Pydantic's `error` as text for users."""
    context = error.get("ctx", {})
    match error["type"]:
        case "string_too_short" if context["min_length"] > 1:
            return f"Use at least {context['min_length']} characters."
        case "missing" | "string_too_short":
            return "This is required."
        case "string_too_long":
            return f"Use at most {context['max_length']:,} characters."
        case "too_short":
            return f"Choose at least {context['min_length']}."
        case "too_long":
            return f"The limit is {context['max_length']:,} at a time."
        case "value_error" if "error" in context:
            return str(context["error"])
        case _:
            return "This value isn't valid."


def _get_field_name(error: ErrorDetails) -> str:
    return [part for part in error["loc"] if isinstance(part, str)][-1]


def _create_busy_response() -> JSONResponse:
    return create_error_response(
        HTTPStatus.SERVICE_UNAVAILABLE, "server_busy", "The server is busy. Try again shortly."
    )


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return create_error_response(
            error.status_code, error.error_code, error.message, field_errors=error.field_errors
        )

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        field_errors = {
            _get_field_name(details): describe_validation_error(details)
            for details in error.errors()
        }
        return create_error_response(
            InvalidInputError.status_code,
            InvalidInputError.error_code,
            next(iter(field_errors.values())),
            field_errors=field_errors,
        )

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
        error_code = HTTPStatus(error.status_code).name.lower()
        return create_error_response(
            error.status_code, error_code, error.detail, headers=error.headers
        )

    @app.exception_handler(OperationalError)
    async def handle_transient_database_error(_: Request, error: OperationalError) -> JSONResponse:
        """A lock timeout, a deadlock or a lost connection: the caller can retry."""
        logger.warning("Transient database error: %s", error.orig)
        return _create_busy_response()

    @app.exception_handler(StorageError)
    async def handle_rate_limit_storage_error(_: Request, error: StorageError) -> JSONResponse:
        logger.warning("Rate limit storage error: %s", error.storage_error)
        return _create_busy_response()

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: Request, __: Exception) -> JSONResponse:
        # This handler runs outside the middleware that sets Cache-Control.
        return create_error_response(
            HTTPStatus.INTERNAL_SERVER_ERROR,
            "server_error",
            "Something went wrong on our side. Try again.",
            headers={"Cache-Control": "no-store"},
        )
