from dataclasses import dataclass
from uuid import UUID

from sqlmodel import Session, select

from aussitot.companies.models import Company
from aussitot.dictation.analysis import load_analyzer
from aussitot.dictation.failure import DictationFailedError, DictationFailure
from aussitot.dictation.models import Dictation, DictationState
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
        try:
            result = self._transcribe_file(session, dictation.company_id, dictation.audio_file_id)
        except DictationFailedError as error:
            self.mark_failed(session, record_id, error.failure)
            return
        # The row is locked only after recognition, so that no request waits for the worker.
        if pending_dictation := _lock_pending_dictation(session, record_id):
            store_result(session, pending_dictation, result)

    def mark_failed(
        self, session: Session, record_id: UUID, failure: DictationFailure = DictationFailure.PROCESSING_ERROR
    ) -> None:
        if dictation := _lock_pending_dictation(session, record_id):
            finish_dictation(session, dictation, failure)

    def _transcribe_file(self, session: Session, company_id: UUID, audio_file_id: UUID) -> DictationResult:
        analyzer = load_analyzer(session, session.get_one(Company, company_id), self.structurer)
        recognition = self.transcriber.open_recognition(analyzer.recognition_hints)
        recognition.feed_audio(get_file(session, audio_file_id).content)
        return analyzer.analyze_transcript(recognition.finish_transcript())


def _lock_pending_dictation(session: Session, dictation_id: UUID) -> Dictation | None:
    statement = select(Dictation).where(Dictation.id == dictation_id, Dictation.state == DictationState.PENDING)
    return session.exec(statement.with_for_update()).first()
