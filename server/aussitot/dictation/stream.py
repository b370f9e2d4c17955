"""The WebSocket protocol of a live dictation."""

from collections.abc import Iterator
from contextlib import contextmanager, suppress
from threading import Semaphore
from typing import TypeVar
from uuid import UUID

import anyio
from fastapi import WebSocket, WebSocketDisconnect
from pydantic import ValidationError

from aussitot.api.dependencies import RequestContext
from aussitot.api.schemas import ApiModel
from aussitot.auth.service import authenticate_session
from aussitot.companies.context import CompanyContext, get_company_context
from aussitot.database import open_transaction
from aussitot.dictation import service
from aussitot.dictation.analysis import TranscriptAnalyzer, load_analyzer
from aussitot.dictation.failure import DictationFailedError
from aussitot.dictation.live_recognition import LiveRecognition
from aussitot.dictation.schemas import (
    DictationRead,
    StreamEndMessage,
    StreamErrorMessage,
    StreamPartialMessage,
    StreamResultMessage,
    StreamStartMessage,
)
from aussitot.dictation.speech.audio import MAX_AUDIO_SECONDS
from aussitot.errors import ApiError, ErrorCode, InvalidInputError, ServiceUnavailableError

IDLE_TIMEOUT_SECONDS = 15
STREAM_TIMEOUT_SECONDS = 2 * MAX_AUDIO_SECONDS

MessageT = TypeVar("MessageT", bound=ApiModel)


class DictationStream:
    """One connection. It uses the database only in one short transaction at its start and one at its end."""

    def __init__(self, websocket: WebSocket, dictation_id: UUID) -> None:
        self._websocket = websocket
        self._state = websocket.app.state
        self._dictation_id = dictation_id
        self._deadline = anyio.current_time() + STREAM_TIMEOUT_SECONDS

    async def serve_connection(self) -> None:
        with suppress(WebSocketDisconnect):
            await self._websocket.accept()
            try:
                await self._run_dictation()
            except ApiError as error:
                await self._send_error(error.code, error.detail)
            except DictationFailedError as error:
                await self._send_error(ErrorCode.SERVICE_UNAVAILABLE, error.failure)
            await self._websocket.close()

    async def _run_dictation(self) -> None:
        start = _parse_message(StreamStartMessage, await self._receive_payload())
        analyzer = await anyio.to_thread.run_sync(self._authorize_stream, start)
        with _reserve_slot(self._state.dictation_stream_slots):
            # A limiter of its own keeps this long-lived thread out of the pool that serves requests.
            await anyio.to_thread.run_sync(self._recognize_stream, start, analyzer, limiter=anyio.CapacityLimiter(1))

    def _authorize_stream(self, start: StreamStartMessage) -> TranscriptAnalyzer:
        with self._open_company_context(start.session_token) as context:
            service.check_dictation_allowed(context)
            return load_analyzer(context.session, context.company, self._state.services.structurer)

    def _recognize_stream(self, start: StreamStartMessage, analyzer: TranscriptAnalyzer) -> None:
        recognition = LiveRecognition(self._state.services.transcriber, analyzer, start.sample_rate)
        while isinstance(payload := anyio.from_thread.run(self._receive_payload), bytes):
            recognition.feed_samples(payload)
            if partial_result := recognition.poll_partial_result():
                anyio.from_thread.run(self._send_message, StreamPartialMessage(type="partial", **dict(partial_result)))

        end = _parse_message(StreamEndMessage, payload)
        result = recognition.finish_result(end.sample_count)
        duration_sec = round(end.sample_count / start.sample_rate)
        with self._open_company_context(start.session_token) as context:
            dictation = service.create_streamed_dictation(context, self._dictation_id, result, duration_sec)
        # Sent before returning, because releasing the recognition's memory takes time.
        message = StreamResultMessage(type="result", dictation=DictationRead.from_record(dictation))
        anyio.from_thread.run(self._send_message, message)

    @contextmanager
    def _open_company_context(self, session_token: str) -> Iterator[CompanyContext]:
        with open_transaction(self._state.engine) as session:
            context = RequestContext(session, self._state.settings, self._state.services.clock.get_time())
            user_session = authenticate_session(context, session_token)
            yield get_company_context(context, user_session, self._state.services.purchase_verifier)

    async def _receive_payload(self) -> bytes | str:
        with anyio.move_on_at(min(anyio.current_time() + IDLE_TIMEOUT_SECONDS, self._deadline)):
            message = await self._websocket.receive()
            if message["type"] == "websocket.disconnect":
                raise WebSocketDisconnect(message["code"])
            payload: bytes | str = message["text"] if message.get("bytes") is None else message["bytes"]
            return payload
        raise InvalidInputError(ErrorCode.INVALID_REQUEST, "stream timed out while waiting for a message")

    async def _send_message(self, message: ApiModel) -> None:
        await self._websocket.send_text(message.model_dump_json(by_alias=True))

    async def _send_error(self, code: ErrorCode, detail: str) -> None:
        await self._send_message(StreamErrorMessage(type="error", code=code, detail=detail))


def _parse_message(model: type[MessageT], payload: bytes | str) -> MessageT:
    try:
        return model.model_validate_json(payload)
    except ValidationError as error:
        raise InvalidInputError(ErrorCode.VALIDATION_FAILED, f"expected a valid {model.__name__}") from error


@contextmanager
def _reserve_slot(slots: Semaphore) -> Iterator[None]:
    if not slots.acquire(blocking=False):
        raise ServiceUnavailableError(ErrorCode.SERVICE_UNAVAILABLE, "MAX_DICTATION_STREAMS streams are in progress")
    try:
        yield
    finally:
        slots.release()
