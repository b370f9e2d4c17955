"""Speech recognition with a local Vosk model."""

import ctypes
import platform
import threading
from pathlib import Path

import vosk

from aussitot.companies.trades import TradeCode
from aussitot.dictation.failure import DictationFailedError, DictationFailure
from aussitot.dictation.speech.decoding_pass import DecodingPass, TimedWord
from aussitot.dictation.speech.merging import merge_passes
from aussitot.dictation.speech.model_vocabulary import respell_phrases, restore_trade_terms
from aussitot.dictation.speech.phrase_list import generate_hint_phrases, generate_trade_phrases
from aussitot.dictation.speech.transcript_assembly import assemble_transcript
from aussitot.dictation.speech.types import BYTES_PER_SECOND, RecognitionHints
from aussitot.dictation.transcript import Transcript

BLOCK_BYTES = BYTES_PER_SECOND // 5
"""Vosk looks for the end of an utterance once per call, so a fixed size makes streams and uploads decode alike."""
VOSK_LOG_LEVEL_ERROR = -2


class VoskRecognition:
    def __init__(self, open_pass: DecodingPass, phrase_pass: DecodingPass | None) -> None:
        self._open_pass = open_pass
        self._phrase_pass = phrase_pass
        self._passes = [open_pass] if phrase_pass is None else [open_pass, phrase_pass]
        self._pending_pcm = bytearray()

    def feed_audio(self, pcm: bytes) -> None:
        self._pending_pcm += pcm
        while len(self._pending_pcm) >= BLOCK_BYTES:
            self._decode_block()

    def get_partial_transcript(self) -> Transcript:
        return self._build_transcript(self._passes[-1].list_partial_words())

    def finish_transcript(self) -> Transcript:
        self._decode_block()
        for decoding_pass in self._passes:
            decoding_pass.finish_decoding()
        return self._build_transcript(partial_words=[])

    def _decode_block(self) -> None:
        for decoding_pass in self._passes:
            decoding_pass.feed_audio(bytes(self._pending_pcm[:BLOCK_BYTES]))
        del self._pending_pcm[:BLOCK_BYTES]

    def _build_transcript(self, partial_words: list[TimedWord]) -> Transcript:
        final_words = self._open_pass.final_words
        if self._phrase_pass is not None:
            final_words = merge_passes(final_words, restore_trade_terms(self._phrase_pass.final_words))
        return assemble_transcript(final_words + restore_trade_terms(partial_words))


class VoskTranscriber:
    def __init__(self, model_path: Path | None) -> None:
        self._model_path = model_path
        self._model: vosk.Model | None = None
        self._model_lock = threading.Lock()
        self._has_phrase_pass = model_path is not None and _accepts_phrase_list(model_path)
        self._trade_phrases: dict[TradeCode, list[str]] = {}

    def open_recognition(self, hints: RecognitionHints) -> VoskRecognition:
        _release_freed_memory()
        with self._model_lock:
            model = self._model = self._model or _load_model(self._model_path)
        phrase_pass = DecodingPass(model, self._list_phrases(model, hints)) if self._has_phrase_pass else None
        return VoskRecognition(DecodingPass(model), phrase_pass)

    def _list_phrases(self, model: vosk.Model, hints: RecognitionHints) -> list[str]:
        def is_model_word(word: str) -> bool:
            return bool(model.vosk_model_find_word(word) >= 0)

        if hints.trade not in self._trade_phrases:
            self._trade_phrases[hints.trade] = respell_phrases(generate_trade_phrases(hints.trade), is_model_word)
        return self._trade_phrases[hints.trade] + respell_phrases(generate_hint_phrases(hints), is_model_word)


def is_model_directory(path: Path) -> bool:
    return (path / "am" / "final.mdl").is_file()


def _release_freed_memory() -> None:
    """glibc keeps a finished recognition's 200 MB in its thread's arena, which the next thread may not reuse."""
    if platform.libc_ver()[0] == "glibc":
        ctypes.CDLL("libc.so.6").malloc_trim(0)


def _accepts_phrase_list(model_path: Path) -> bool:
    """Large models ship one precompiled graph instead of this file."""
    return (model_path / "graph" / "HCLr.fst").is_file()


def _load_model(model_path: Path | None) -> vosk.Model:
    if model_path is None or not is_model_directory(model_path):
        raise DictationFailedError(
            DictationFailure.SPEECH_MODEL_UNAVAILABLE, f"SPEECH_MODEL_PATH={model_path} holds no Vosk model"
        )
    # Lower levels print the phrase list, which holds client names.
    vosk.SetLogLevel(VOSK_LOG_LEVEL_ERROR)
    return vosk.Model(str(model_path))
