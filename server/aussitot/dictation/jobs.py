from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Engine
from sqlmodel import Session, col, select

from aussitot.companies.models import Company
from aussitot.database import open_transaction
from aussitot.dictation.analysis import load_analyzer
from aussitot.dictation.failure import DictationFailedError, DictationFailure
from aussitot.dictation.models import UNFINISHED_STATES, Dictation, DictationState
from aussitot.dictation.schemas import DictationResult
from aussitot.dictation.service import TRANSCRIPTION_JOB, finish_dictation, store_result
from aussitot.dictation.speech.types import Transcriber
from aussitot.dictation.structuring.types import Structurer
from aussitot.files.service import get_file


@dataclass(frozen=True)
class TranscriptionHandler:
    transcriber: Transcriber
    structurer: Structurer
    job_type = TRANSCRIPTION_JOB

    def run_job(self, session: Session, record_id: UUID) -> None:
        dictation = session.get(Dictation, record_id)
        if dictation is None or dictation.audio_file_id is None:
            return
        _mark_processing(session.get_bind().engine, record_id)
        try:
            result = self._transcribe_file(session, dictation.company_id, dictation.audio_file_id)
        except DictationFailedError as error:
            self.mark_failed(session, record_id, error.failure)
            return
        # The row is locked only after recognition, so that no request waits for the worker.
        if unfinished_dictation := _lock_unfinished_dictation(session, record_id):
            store_result(session, unfinished_dictation, result)

    def mark_failed(
        self, session: Session, record_id: UUID, failure: DictationFailure = DictationFailure.PROCESSING_ERROR
    ) -> None:
        if dictation := _lock_unfinished_dictation(session, record_id):
            finish_dictation(session, dictation, failure)

    def _transcribe_file(self, session: Session, company_id: UUID, audio_file_id: UUID) -> DictationResult:
        analyzer = load_analyzer(session, session.get_one(Company, company_id), self.structurer)
        recognition = self.transcriber.open_recognition(analyzer.recognition_hints)
        recognition.feed_audio(get_file(session, audio_file_id).content)
        return analyzer.analyze_transcript(recognition.finish_transcript())


def _mark_processing(engine: Engine, dictation_id: UUID) -> None:
    """Use a separate transaction, so that the state is visible while the job's own is still open."""
    with open_transaction(engine) as session:
        if dictation := _lock_unfinished_dictation(session, dictation_id):
            dictation.state = DictationState.PROCESSING


def _lock_unfinished_dictation(session: Session, dictation_id: UUID) -> Dictation | None:
    statement = select(Dictation).where(Dictation.id == dictation_id, col(Dictation.state).in_(UNFINISHED_STATES))
    return session.exec(statement.with_for_update()).first()
