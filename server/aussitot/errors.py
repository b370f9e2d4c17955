"""Errors that the API reports. The app turns each `ErrorCode` into French, so codes are stable."""

from enum import StrEnum, auto
from http import HTTPStatus
from typing import ClassVar


class ErrorCode(StrEnum):
    INTERNAL_ERROR = auto()
    SERVICE_UNAVAILABLE = auto()
    INVALID_REQUEST = auto()
    VALIDATION_FAILED = auto()
    NOT_FOUND = auto()
    DUPLICATE_ID = auto()
    IDEMPOTENCY_KEY_REUSED = auto()
    DAILY_LIMIT_REACHED = auto()

    FILE_TOO_LARGE = auto()
    IMAGE_TOO_LARGE = auto()
    UNSUPPORTED_FILE = auto()

    INVALID_SESSION = auto()
    INVALID_IDENTITY_TOKEN = auto()

    SUBSCRIPTION_REQUIRED = auto()

    COMPANY_NOT_FOUND = auto()
    COMPANY_EXISTS = auto()


class ApiError(Exception):
    status_code: ClassVar[HTTPStatus]

    def __init__(self, code: ErrorCode, detail: str) -> None:
        super().__init__(detail)
        self.code = code
        self.detail = detail


class UnauthorizedError(ApiError):
    status_code = HTTPStatus.UNAUTHORIZED


class PaymentRequiredError(ApiError):
    status_code = HTTPStatus.PAYMENT_REQUIRED


class NotFoundError(ApiError):
    status_code = HTTPStatus.NOT_FOUND


class ConflictError(ApiError):
    status_code = HTTPStatus.CONFLICT


class ContentTooLargeError(ApiError):
    status_code = HTTPStatus.REQUEST_ENTITY_TOO_LARGE


class InvalidInputError(ApiError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY


class TooManyRequestsError(ApiError):
    status_code = HTTPStatus.TOO_MANY_REQUESTS


class ServiceUnavailableError(ApiError):
    status_code = HTTPStatus.SERVICE_UNAVAILABLE
