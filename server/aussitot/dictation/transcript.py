"""The output of a `Transcriber` and the input of a `Structurer`."""

from dataclasses import dataclass
from typing import Self


@dataclass(frozen=True)
class TranscriptWord:
    text: str
    confidence: float = 1.0
    """From 0 to 1. Typed words have confidence 1."""
    pause_seconds: float = 0.0
    """Duration of the silence that precedes the word."""


@dataclass(frozen=True)
class Transcript:
    text: str
    words: tuple[TranscriptWord, ...] = ()
    """Empty for typed text. Otherwise `text` is these words joined by single spaces."""

    @classmethod
    def from_words(cls, words: list[TranscriptWord]) -> Self:
        return cls(text=" ".join(word.text for word in words), words=tuple(words))
