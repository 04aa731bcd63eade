"""Errors that the API reports to its caller. `message` is text for users."""

from http import HTTPStatus


class ApiError(Exception):
    status_code: HTTPStatus
    error_code: str

    def __init__(
        self, message: str, *, error_code: str | None = None, field_name: str | None = None
    ) -> None:
        """`field_name` is the camelCase name of the request field at fault."""
        super().__init__(message)
        self.message = message
        self.error_code = error_code or self.error_code
        self.field_errors = {field_name: message} if field_name else {}


class UnauthorizedError(ApiError):
    status_code = HTTPStatus.UNAUTHORIZED
    error_code = "invalid_session"


class ForbiddenError(ApiError):
    status_code = HTTPStatus.FORBIDDEN
    error_code = "forbidden"


class NotFoundError(ApiError):
    status_code = HTTPStatus.NOT_FOUND
    error_code = "not_found"

    def __init__(
        self, message: str = "This is no longer available.", *, field_name: str | None = None
    ) -> None:
        """The default message does not reveal whether another campaign has the resource."""
        super().__init__(message, field_name=field_name)


class ConflictError(ApiError):
    status_code = HTTPStatus.CONFLICT
    error_code = "conflict"


class InvalidInputError(ApiError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY
    error_code = "invalid_input"


class RateLimitError(ApiError):
    status_code = HTTPStatus.TOO_MANY_REQUESTS
    error_code = "rate_limited"
