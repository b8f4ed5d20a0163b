"""Domain errors. The API layer maps each code to an HTTP status."""

from enum import StrEnum, auto
from uuid import UUID


class ErrorCode(StrEnum):
    INVALID_CREDENTIALS = auto()
    SESSION_EXPIRED = auto()
    ACCOUNT_DISABLED = auto()
    PERMISSION_DENIED = auto()
    NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    TOUR_CLOSED = auto()
    TOUR_NOT_CLOSED = auto()
    CAPACITY_EXCEEDED = auto()
    DUPLICATE_BOOKING_REF = auto()
    TOUR_HAS_CHECKED_IN_GUESTS = auto()
    GUEST_CHECKED_IN = auto()
    TOUR_CHANGED = auto()
    STATUS_UNCHANGED = auto()
    DUPLICATE_USERNAME = auto()
    LAST_SUPERVISOR = auto()
    EMAIL_MISSING = auto()
    ACCOUNT_ACTIVATED = auto()
    ID_CONFLICT = auto()
    PAYLOAD_TOO_LARGE = auto()
    INVALID_INPUT = auto()
    NONEXISTENT_TIME = auto()
    WRONG_PASSWORD = auto()
    INVALID_PASSKEY = auto()
    TOO_MANY_ATTEMPTS = auto()
    INTERNAL_ERROR = auto()
    SERVICE_UNAVAILABLE = auto()


class DomainError(Exception):
    """A refused operation. field names the input that caused it, if there is one."""

    def __init__(self, code: ErrorCode, message: str, field: str | None = None) -> None:
        super().__init__(message)
        self.code = code
        self.field = field


class NotFoundError(DomainError):
    """Also raised for another partner's id, which must be indistinguishable from an unknown id."""

    def __init__(self, parameter_name: str, row_id: UUID) -> None:
        super().__init__(ErrorCode.NOT_FOUND, f"{parameter_name}={row_id} was not found")


class IdConflictError(DomainError):
    def __init__(self, row_id: UUID) -> None:
        super().__init__(ErrorCode.ID_CONFLICT, f"id={row_id} belongs to another row", "id")


class TooManyAttemptsError(DomainError):
    def __init__(self, retry_after_seconds: int) -> None:
        message = f"too many failed attempts, retry after {retry_after_seconds} seconds"
        super().__init__(ErrorCode.TOO_MANY_ATTEMPTS, message)
        self.retry_after_seconds = retry_after_seconds
