"""The `Transcriber` interface."""

from dataclasses import dataclass
from typing import Protocol

from aussitot.companies.trades import TradeCode
from aussitot.dictation.transcript import Transcript

SAMPLE_RATE = 16_000
BYTES_PER_SAMPLE = 2
BYTES_PER_SECOND = SAMPLE_RATE * BYTES_PER_SAMPLE


@dataclass(frozen=True)
class RecognitionHints:
    """Vocabulary that the speaker is likely to use."""

    trade: TradeCode
    library_labels: tuple[str, ...] = ()
    client_names: tuple[str, ...] = ()


class Recognition(Protocol):
    """The incremental recognition of one recording. Its methods block and must not be called concurrently."""

    def feed_audio(self, pcm: bytes) -> None:
        """Consume mono little-endian int16 samples at `SAMPLE_RATE`."""
        ...

    def get_partial_transcript(self) -> Transcript:
        """Return the words so far. The last ones may change as more audio arrives."""
        ...

    def finish_transcript(self) -> Transcript:
        """Return the final transcript. The recognition accepts no audio afterwards."""
        ...


class Transcriber(Protocol):
    def open_recognition(self, hints: RecognitionHints) -> Recognition:
        """Raise `DictationFailedError` when no speech model is available."""
        ...
