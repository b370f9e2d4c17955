"""Turns exceptions into `{code, detail, fieldErrors?}` responses."""

from collections.abc import Mapping
from http import HTTPStatus
from typing import Any

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from starlette.exceptions import HTTPException

from aussitot.api.schemas import ApiModel
from aussitot.errors import ApiError, ErrorCode

logger = structlog.get_logger(__name__)

ERROR_CODES_BY_STATUS: dict[int, ErrorCode] = {
    HTTPStatus.NOT_FOUND: ErrorCode.NOT_FOUND,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: ErrorCode.FILE_TOO_LARGE,
}


class FieldError(ApiModel):
    field: str
    """Dotted path in the request, such as `lines.0.qty`."""
    code: str
    detail: str


class ErrorResponse(ApiModel):
    code: ErrorCode
    detail: str
    field_errors: list[FieldError] | None = None


def describe_errors(*status_codes: int) -> dict[int | str, dict[str, Any]]:
    """Return the `responses` argument that documents these error statuses."""
    return {status_code: {"model": ErrorResponse} for status_code in status_codes}


def create_error_response(
    status_code: int, error: ErrorResponse, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    return JSONResponse(error.model_dump(by_alias=True, exclude_none=True), status_code, headers)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return create_error_response(error.status_code, ErrorResponse(code=error.code, detail=error.detail))

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
        # Pydantic's messages may quote the rejected characters, so they are not validated again.
        field_errors = [
            FieldError.model_construct(field=".".join(map(str, item["loc"][1:])), code=item["type"], detail=item["msg"])
            for item in error.errors()
        ]
        body = ErrorResponse(code=ErrorCode.VALIDATION_FAILED, detail="request is invalid", field_errors=field_errors)
        return create_error_response(HTTPStatus.UNPROCESSABLE_ENTITY, body)

    @app.exception_handler(HTTPException)
    async def handle_http_exception(_request: Request, error: HTTPException) -> JSONResponse:
        code = ERROR_CODES_BY_STATUS.get(error.status_code, ErrorCode.INVALID_REQUEST)
        return create_error_response(error.status_code, ErrorResponse(code=code, detail=error.detail), error.headers)

    @app.exception_handler(OperationalError)
    async def handle_database_error(_request: Request, _error: OperationalError) -> JSONResponse:
        logger.exception("database_unavailable")
        body = ErrorResponse(code=ErrorCode.SERVICE_UNAVAILABLE, detail="database operation failed; retry the request")
        return create_error_response(HTTPStatus.SERVICE_UNAVAILABLE, body)

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
        body = ErrorResponse(code=ErrorCode.INTERNAL_ERROR, detail="unexpected server error")
        return create_error_response(HTTPStatus.INTERNAL_SERVER_ERROR, body)
