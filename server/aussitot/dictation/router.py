from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, File, Request, WebSocket

from aussitot.api.error_responses import ErrorResponse, describe_errors
from aussitot.auth.idempotency import IdempotencyDep
from aussitot.companies.context import CompanyContextDep
from aussitot.dictation import service
from aussitot.dictation.models import Dictation
from aussitot.dictation.schemas import DictationCreate, DictationRead, DictationUpdate, StreamMessage
from aussitot.dictation.speech.audio import MAX_AUDIO_BYTES
from aussitot.dictation.stream import DictationStream
from aussitot.dictation.structuring.types import Structurer
from aussitot.errors import ErrorCode
from aussitot.files.uploads import MULTIPART_OVERHEAD_BYTES

router = APIRouter(prefix="/dictations", tags=["dictations"], responses=describe_errors(401, 404))


async def get_structurer(request: Request) -> Structurer:
    structurer: Structurer = request.app.state.services.structurer
    return structurer


StructurerDep = Annotated[Structurer, Depends(get_structurer)]


@router.post(
    "",
    status_code=201,
    responses=describe_errors(402, 409, 413, 429),
    max_body_size=MAX_AUDIO_BYTES + MULTIPART_OVERHEAD_BYTES,
)
def create_dictation(
    body: Annotated[DictationCreate, File()],
    context: CompanyContextDep,
    structurer: StructurerDep,
    idempotency: IdempotencyDep,
) -> DictationRead:
    """Return the final state for typed text and unreadable audio. Other audio is queued for the worker."""
    return idempotency.store_response(DictationRead.from_record(service.create_dictation(context, structurer, body)))


@router.get("/{id}")
def get_dictation(id: UUID, context: CompanyContextDep) -> DictationRead:
    return DictationRead.from_record(context.get_record(Dictation, id))


@router.patch("/{id}", responses=describe_errors(402))
def update_dictation(
    id: UUID, body: DictationUpdate, context: CompanyContextDep, structurer: StructurerDep, idempotency: IdempotencyDep
) -> DictationRead:
    """Replace the transcript and return its result."""
    dictation = service.update_transcript(context, structurer, id, body.transcript)
    return idempotency.store_response(DictationRead.from_record(dictation))


@router.websocket("/{id}/stream")
async def stream_dictation(id: UUID, websocket: WebSocket) -> None:
    await DictationStream(websocket, id).serve_connection()


# OpenAPI has no WebSocket operation, so the messages are documented on the HTTP request that opens one.
@router.get(
    "/{id}/stream",
    status_code=HTTPStatus.UPGRADE_REQUIRED.value,
    responses={"default": {"model": StreamMessage, "description": "The JSON messages that follow the upgrade."}},
)
async def open_dictation_stream(id: UUID) -> ErrorResponse:
    return ErrorResponse(code=ErrorCode.INVALID_REQUEST, detail="this route requires a WebSocket upgrade")
