from collections.abc import Iterable, Mapping
from datetime import datetime
from typing import Any

from classmark.core.schemas import ApiModel


class ErrorResponse(ApiModel):
    code: str
    message: str
    field_errors: dict[str, str] | None = None
    conflict: dict[str, Any] | None = None
    reset_at: datetime | None = None


class ApiError(Exception):
    """An error with a response. `code` is stable; the app derives its own wording from it."""

    status_code: int
    default_code: str

    def __init__(
        self,
        message: str,
        *,
        code: str | None = None,
        field_errors: dict[str, str] | None = None,
        conflict: ApiModel | None = None,
        reset_at: datetime | None = None,
    ) -> None:
        super().__init__(message)
        self.response = ErrorResponse(
            code=code or self.default_code,
            message=message,
            field_errors=field_errors,
            conflict=conflict.model_dump(mode="json", by_alias=True) if conflict else None,
            reset_at=reset_at,
        )


class UnauthorizedError(ApiError):
    status_code = 401
    default_code = "session_expired"


class ForbiddenError(ApiError):
    status_code = 403
    default_code = "forbidden"


class NotFoundError(ApiError):
    status_code = 404
    default_code = "not_found"


class ConflictError(ApiError):
    status_code = 409
    default_code = "conflict"


class GoneError(ApiError):
    status_code = 410
    default_code = "gone"


class TooLargeError(ApiError):
    status_code = 413
    default_code = "too_large"


class InvalidInputError(ApiError):
    status_code = 422
    default_code = "validation_failed"


class RateLimitedError(ApiError):
    status_code = 429
    default_code = "rate_limited"


class UnavailableError(ApiError):
    status_code = 503
    default_code = "service_unavailable"


def build_field_error(field: str, message: str, *, code: str | None = None) -> InvalidInputError:
    """`field` is the camelCase name that the client sent."""
    return InvalidInputError(f"{field}: {message}", code=code, field_errors={field: message})


def build_validation_error(details: Iterable[Mapping[str, Any]]) -> InvalidInputError:
    """Converts Pydantic's error details, leaving out the input, which can be a password."""
    field_errors = {
        ".".join(str(part) for part in detail["loc"]) or "body": str(detail["msg"])
        for detail in details
    }
    message = "; ".join(f"{field}: {text}" for field, text in field_errors.items())
    return InvalidInputError(message, field_errors=field_errors)
