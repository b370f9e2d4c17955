"""One Vosk recognizer and the words that it has produced."""

import json
from dataclasses import dataclass

import vosk

from aussitot.dictation.speech.types import SAMPLE_RATE


@dataclass(frozen=True)
class TimedWord:
    text: str
    start_seconds: float
    end_seconds: float
    confidence: float


class DecodingPass:
    def __init__(self, model: vosk.Model, phrases: list[str] | None = None) -> None:
        """Decode with the model's own language model, or with a bigram model that Vosk estimates from `phrases`."""
        grammar = [] if phrases is None else [json.dumps(phrases, ensure_ascii=False)]
        self._recognizer = vosk.KaldiRecognizer(model, SAMPLE_RATE, *grammar)
        self._recognizer.SetWords(True)
        self.final_words: list[TimedWord] = []
        """The words of the utterances that have ended."""

    def feed_audio(self, pcm: bytes) -> None:
        has_utterance_ended = self._recognizer.AcceptWaveform(pcm)
        if has_utterance_ended:
            self._append_result(self._recognizer.Result())

    def list_partial_words(self) -> list[TimedWord]:
        """Return the hypothesis for the utterance in progress, which has no times or confidences yet."""
        partial_text = json.loads(self._recognizer.PartialResult()).get("partial", "")
        return [TimedWord(text, start_seconds=0, end_seconds=0, confidence=1) for text in partial_text.split()]

    def finish_decoding(self) -> None:
        self._append_result(self._recognizer.FinalResult())

    def _append_result(self, result_json: str) -> None:
        self.final_words += [
            TimedWord(word["word"], word["start"], word["end"], word["conf"])
            for word in json.loads(result_json).get("result", [])
        ]
