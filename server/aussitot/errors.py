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
    ACCOUNT_DELETED = auto()
    INVALID_IDENTITY_TOKEN = auto()

    SUBSCRIPTION_REQUIRED = auto()
    INVALID_PURCHASE = auto()
    PURCHASE_INACTIVE = auto()

    COMPANY_NOT_FOUND = auto()
    COMPANY_EXISTS = auto()
    NUMBERING_STARTED = auto()

    CLIENT_IN_USE = auto()
    CLIENT_REQUIRED = auto()
    CLIENT_PHONE_REQUIRED = auto()
    CLIENT_EMAIL_REQUIRED = auto()
    CLIENT_VAT_NUMBER_REQUIRED = auto()
    BUSINESS_CLIENT_REQUIRED = auto()

    REVISION_CONFLICT = auto()
    LINES_REQUIRED = auto()
    IDENTITY_REQUIRED = auto()
    TOTAL_TOO_LARGE = auto()
    QUOTE_LOCKED = auto()
    QUOTE_NOT_SENT = auto()
    QUOTE_NOT_SIGNED = auto()
    QUOTE_ALREADY_SIGNED = auto()
    QUOTE_ALREADY_INVOICED = auto()
    QUOTE_REFUSED = auto()
    QUOTE_EXPIRED = auto()
    QUOTE_SUPERSEDED = auto()
    QUOTE_WITHDRAWN = auto()

    EMPTY_SIGNATURE = auto()
    DATE_BEFORE_ISSUE = auto()
    WITHDRAWAL_NOT_ALLOWED = auto()

    IBAN_REQUIRED = auto()
    DATE_IN_FUTURE = auto()
    DEPOSIT_NOT_REQUESTED = auto()
    DEPOSIT_TOO_EARLY = auto()
    DEPOSIT_ALREADY_INVOICED = auto()
    CREDIT_EXCEEDS_INVOICE = auto()
    INVOICE_NOT_CREDITABLE = auto()
    INVOICE_NOT_PAYABLE = auto()
    REMINDER_NOT_RETRYABLE = auto()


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
