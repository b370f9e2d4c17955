"""The `Idempotency-Key` header: a user's replayed request gets the first response and changes nothing."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from http import HTTPStatus
from typing import Annotated, TypeVar
from urllib.parse import quote

from fastapi import Depends, Header, Request, Response
from sqlalchemy.dialects.postgresql import insert

from aussitot.api.dependencies import RequestContextDep
from aussitot.api.schemas import ApiModel
from aussitot.auth.dependencies import UserSessionDep
from aussitot.auth.models import IdempotencyRecord
from aussitot.errors import ErrorCode, InvalidInputError

KEY_LIFETIME = timedelta(days=30)

ResponseT = TypeVar("ResponseT", bound=ApiModel)


class RequestReplay(Exception):  # noqa: N818
    """Skips the route of a request that has already succeeded."""

    def __init__(self, status_code: int, response_body: str | None) -> None:
        self.status_code = status_code
        self.response_body = response_body


async def send_stored_response(_request: Request, replay: RequestReplay) -> Response:
    return Response(replay.response_body, replay.status_code, media_type="application/json")


@dataclass(frozen=True)
class Idempotency:
    record: IdempotencyRecord | None

    def store_response(self, response: ResponseT) -> ResponseT:
        if self.record is not None:
            self.record.response_body = response.model_dump_json(by_alias=True)
        return response


def claim_idempotency_key(
    request: Request,
    context: RequestContextDep,
    user_session: UserSessionDep,
    key: Annotated[str | None, Header(alias="Idempotency-Key", pattern=r"^[!-~]{1,200}$")] = None,
) -> Idempotency:
    """Insert the key in the request's transaction. A concurrent request with that key waits here for its outcome."""
    if key is None:
        return Idempotency(record=None)
    request_line = f"{request.method} {quote(request.url.path)}"
    statement = (
        insert(IdempotencyRecord)
        .values(
            user_id=user_session.user_id,
            key=key,
            request_line=request_line,
            status_code=request.scope["route"].status_code or HTTPStatus.OK,
            expires_at=datetime.now(UTC) + KEY_LIFETIME,
        )
        .on_conflict_do_nothing()
        .returning(IdempotencyRecord)
    )
    if new_record := context.session.scalar(statement):
        return Idempotency(new_record)
    record = context.session.get_one(IdempotencyRecord, (user_session.user_id, key))
    if record.request_line != request_line:
        raise InvalidInputError(ErrorCode.IDEMPOTENCY_KEY_REUSED, f"key={key} was used for {record.request_line}")
    raise RequestReplay(record.status_code, record.response_body)


IdempotencyDep = Annotated[Idempotency, Depends(claim_idempotency_key)]
