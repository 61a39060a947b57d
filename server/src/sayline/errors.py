"""The API's error hierarchy. Each error becomes a `{code, message, ...details}` response."""

from typing import ClassVar


class ApiError(Exception):
    """`message` must not contain user text. `details` keys are sent in camelCase."""

    status_code: ClassVar[int]
    code: ClassVar[str]

    def __init__(self, message: str, **details: object) -> None:
        super().__init__(message)
        self.message = message
        self.details = details

    def get_headers(self) -> dict[str, str]:
        return {}


class UnauthorizedError(ApiError):
    status_code = 401
    code = "unauthorized"

    def get_headers(self) -> dict[str, str]:
        return {"WWW-Authenticate": "Bearer"}


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"


class ConflictError(ApiError):
    status_code = 409
    code = "conflict"


class RequestTooLargeError(ApiError):
    status_code = 413
    code = "request_too_large"


class QuotaExceededError(ApiError):
    status_code = 413
    code = "quota_exceeded"

    def __init__(self, overage_bytes: int) -> None:
        super().__init__(
            f"The storage quota would be exceeded by {overage_bytes} bytes.",
            overage_bytes=overage_bytes,
        )


class InvalidRequestError(ApiError):
    status_code = 422
    code = "validation_error"


class RateLimitedError(ApiError):
    status_code = 429
    code = "rate_limited"

    def __init__(self, retry_after_seconds: int) -> None:
        super().__init__(
            f"The rate limit is exceeded. Retry in {retry_after_seconds} seconds.",
            retry_after_seconds=retry_after_seconds,
        )

    def get_headers(self) -> dict[str, str]:
        return {"Retry-After": str(self.details["retry_after_seconds"])}


class InternalError(ApiError):
    status_code = 500
    code = "internal_error"


class ServiceUnavailableError(ApiError):
    status_code = 503
    code = "service_unavailable"


class StorageFullError(ApiError):
    status_code = 507
    code = "storage_full"
