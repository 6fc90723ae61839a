"""Errors that the API returns as `{code, message, fields?}`.

A domain subclasses one of these and sets `code` when the app words that case differently.
"""

from collections.abc import Mapping
from datetime import datetime


class ApiError(Exception):
    status_code: int
    code: str

    def __init__(
        self,
        message: str,
        *,
        fields: Mapping[str, str] | None = None,
        details: Mapping[str, object] | None = None,
    ) -> None:
        """`fields` maps a camelCase request path to its problem; `details` extends the body."""
        super().__init__(message)
        self.message = message
        self.fields = fields
        self.details = details or {}


class UnauthorizedError(ApiError):
    status_code = 401
    code = "unauthorized"


class ForbiddenError(ApiError):
    status_code = 403
    code = "forbidden"


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"

    def __init__(self, resource_name: str, resource_id: object) -> None:
        super().__init__(f"{resource_name} {resource_id} does not exist in this store")


class ConflictError(ApiError):
    status_code = 409
    code = "conflict"


class AlreadyDecidedError(ConflictError):
    code = "already_decided"

    def __init__(self, decided_by_name: str) -> None:
        super().__init__(
            f"Already decided by {decided_by_name}", details={"decidedByName": decided_by_name}
        )


class PayloadTooLargeError(ApiError):
    status_code = 413
    code = "payload_too_large"


class InvalidFieldError(ApiError):
    status_code = 422
    code = "invalid_request"

    def __init__(self, field: str, problem: str) -> None:
        super().__init__(f"{field}: {problem}", fields={field: problem})


class AccountLockedError(ApiError):
    status_code = 423
    code = "account_locked"

    def __init__(self, locked_until: datetime) -> None:
        timestamp = locked_until.isoformat(timespec="seconds")
        super().__init__(
            f"The account is locked until {timestamp}", details={"lockedUntil": timestamp}
        )


class RateLimitError(ApiError):
    status_code = 429
    code = "rate_limited"

    def __init__(self, retry_after_seconds: int) -> None:
        super().__init__(
            f"Rate limit exceeded; retry in {retry_after_seconds} seconds",
            details={"retryAfterSeconds": retry_after_seconds},
        )


class EmailDeliveryError(ApiError):
    status_code = 502
    code = "email_failed"


class ServiceUnavailableError(ApiError):
    status_code = 503
    code = "service_unavailable"


class DatabaseUnavailableError(ServiceUnavailableError):
    code = "database_unavailable"
