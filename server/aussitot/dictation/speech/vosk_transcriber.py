"""Speech recognition with a local Vosk model."""

import threading
from pathlib import Path

import vosk

from aussitot.dictation.failure import DictationFailedError, DictationFailure
from aussitot.dictation.speech.decoding_pass import DecodingPass
from aussitot.dictation.speech.types import BYTES_PER_SECOND, RecognitionHints
from aussitot.dictation.transcript import Transcript, TranscriptWord

BLOCK_BYTES = BYTES_PER_SECOND // 5
"""Vosk looks for the end of an utterance once per call, so a fixed size makes streams and uploads decode alike."""
VOSK_LOG_LEVEL_ERROR = -2


class VoskRecognition:
    def __init__(self, open_pass: DecodingPass) -> None:
        self._open_pass = open_pass
        self._pending_pcm = bytearray()

    def feed_audio(self, pcm: bytes) -> None:
        self._pending_pcm += pcm
        while len(self._pending_pcm) >= BLOCK_BYTES:
            self._decode_block()

    def get_partial_transcript(self) -> Transcript:
        partial_words = [TranscriptWord(text) for text in self._open_pass.get_partial_text().split()]
        return Transcript.from_words(self._list_final_words() + partial_words)

    def finish_transcript(self) -> Transcript:
        self._decode_block()
        self._open_pass.finish_decoding()
        return Transcript.from_words(self._list_final_words())

    def _decode_block(self) -> None:
        self._open_pass.feed_audio(bytes(self._pending_pcm[:BLOCK_BYTES]))
        del self._pending_pcm[:BLOCK_BYTES]

    def _list_final_words(self) -> list[TranscriptWord]:
        return [TranscriptWord(word.text, word.confidence) for word in self._open_pass.final_words]


class VoskTranscriber:
    def __init__(self, model_path: Path | None) -> None:
        self._model_path = model_path
        self._model: vosk.Model | None = None
        self._model_lock = threading.Lock()

    def open_recognition(self, hints: RecognitionHints) -> VoskRecognition:
        with self._model_lock:
            self._model = self._model or _load_model(self._model_path)
        return VoskRecognition(DecodingPass(self._model))


def is_model_directory(path: Path) -> bool:
    return (path / "am" / "final.mdl").is_file()


def _load_model(model_path: Path | None) -> vosk.Model:
    if model_path is None or not is_model_directory(model_path):
        raise DictationFailedError(
            DictationFailure.SPEECH_MODEL_UNAVAILABLE, f"SPEECH_MODEL_PATH={model_path} holds no Vosk model"
        )
    # Lower levels print the phrase list, which holds client names.
    vosk.SetLogLevel(VOSK_LOG_LEVEL_ERROR)
    return vosk.Model(str(model_path))
