from uuid import UUID

from sqlmodel import Session, func, select

from aussitot.clock import get_day_start
from aussitot.companies.context import CompanyContext
from aussitot.companies.service import lock_company
from aussitot.dictation.analysis import analyze_text
from aussitot.dictation.failure import DictationFailedError, DictationFailure
from aussitot.dictation.models import UNFINISHED_STATES, Dictation, DictationState
from aussitot.dictation.schemas import DictationCreate, DictationResult
from aussitot.dictation.speech.audio import MAX_AUDIO_BYTES, decode_audio
from aussitot.dictation.speech.types import BYTES_PER_SECOND
from aussitot.dictation.structuring.types import Structurer
from aussitot.errors import ErrorCode, TooManyRequestsError
from aussitot.files.service import delete_file, store_file
from aussitot.files.uploads import read_upload
from aussitot.jobs.queue import JobType, QueueName, enqueue_job
from aussitot.records import insert_record

MAX_DAILY_DICTATION_COUNT = 200
TRANSCRIPTION_JOB = JobType("transcribe_dictation", QueueName.SPEECH, max_attempt_count=3)


def create_dictation(context: CompanyContext, structurer: Structurer, body: DictationCreate) -> Dictation:
    """Structure typed text at once and queue audio. An id that is already stored returns its dictation unchanged."""
    if existing_dictation := _find_dictation_under_lock(context, body.id):
        return existing_dictation
    dictation = _insert_dictation(context, body.id)
    if body.audio is not None:
        _queue_transcription(context.session, dictation, read_upload(body.audio, MAX_AUDIO_BYTES))
    if body.transcript is not None:
        _structure_text(context, structurer, dictation, body.transcript)
    return dictation


def create_streamed_dictation(
    context: CompanyContext, dictation_id: UUID, result: DictationResult, duration_sec: int
) -> Dictation:
    """Store a stream's result, unless the upload of the same recording has already produced one."""
    dictation = _find_dictation_under_lock(context, dictation_id) or _insert_dictation(context, dictation_id)
    if dictation.state in UNFINISHED_STATES:
        dictation.duration_sec = duration_sec
        store_result(context.session, dictation, result)
    return dictation


def update_transcript(context: CompanyContext, structurer: Structurer, dictation_id: UUID, text: str) -> Dictation:
    context.require_entitlement()
    dictation = context.get_record(Dictation, dictation_id, lock=True)
    _structure_text(context, structurer, dictation, text)
    return dictation


def check_dictation_allowed(context: CompanyContext) -> None:
    context.require_entitlement()
    statement = select(func.count()).where(
        Dictation.company_id == context.company.id, Dictation.created_at >= get_day_start(context.today)
    )
    if context.session.exec(statement).one() >= MAX_DAILY_DICTATION_COUNT:
        raise TooManyRequestsError(
            ErrorCode.DAILY_LIMIT_REACHED, f"company has made {MAX_DAILY_DICTATION_COUNT} dictations today"
        )


def store_result(session: Session, dictation: Dictation, result: DictationResult) -> None:
    dictation.result = result.model_dump(mode="json")
    if not result.transcript:
        finish_dictation(session, dictation, DictationFailure.NO_SPEECH)
    elif not result.lines:
        finish_dictation(session, dictation, DictationFailure.NO_WORK_FOUND)
    else:
        finish_dictation(session, dictation, failure=None)


def finish_dictation(session: Session, dictation: Dictation, failure: DictationFailure | None) -> None:
    """Set the final state and delete the audio."""
    dictation.state = DictationState.FAILED if failure else DictationState.DONE
    dictation.error = failure
    if audio_file_id := dictation.audio_file_id:
        dictation.audio_file_id = None
        delete_file(session, audio_file_id)


def _find_dictation_under_lock(context: CompanyContext, dictation_id: UUID) -> Dictation | None:
    # The company's lock serializes a stream and an upload of the same id, and keeps the daily count exact.
    lock_company(context.session, context.company)
    statement = select(Dictation).where(Dictation.id == dictation_id, Dictation.company_id == context.company.id)
    return context.session.exec(statement.with_for_update()).first()


def _insert_dictation(context: CompanyContext, dictation_id: UUID) -> Dictation:
    check_dictation_allowed(context)
    dictation = Dictation(id=dictation_id, company_id=context.company.id, created_at=context.now)
    return insert_record(context.session, dictation)


def _structure_text(context: CompanyContext, structurer: Structurer, dictation: Dictation, text: str) -> None:
    store_result(context.session, dictation, analyze_text(context.session, context.company, structurer, text))


def _queue_transcription(session: Session, dictation: Dictation, content: bytes) -> None:
    try:
        pcm = decode_audio(content)
    except DictationFailedError as error:
        finish_dictation(session, dictation, error.failure)
        return
    dictation.duration_sec = round(len(pcm) / BYTES_PER_SECOND)
    dictation.audio_file_id = store_file(session, dictation.company_id, pcm, "application/octet-stream").id
    enqueue_job(session, TRANSCRIPTION_JOB, dictation.company_id, dictation.id)
