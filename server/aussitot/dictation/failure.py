"""The reasons why a dictation ends in the `failed` state."""

from enum import StrEnum


class DictationFailure(StrEnum):
    NO_SPEECH = "no_speech"
    NO_WORK_FOUND = "no_work_found"
    AUDIO_TRUNCATED = "audio_truncated"
    AUDIO_UNSUPPORTED = "audio_unsupported"
    AUDIO_TOO_LONG = "audio_too_long"
    SPEECH_MODEL_UNAVAILABLE = "speech_model_unavailable"
    PROCESSING_ERROR = "processing_error"


class DictationFailedError(Exception):
    """A failure that a retry on the same input would repeat."""

    def __init__(self, failure: DictationFailure, detail: str) -> None:
        super().__init__(detail)
        self.failure = failure
