"""The state of one streamed recording, independent of its transport."""

import time

from aussitot.dictation.analysis import TranscriptAnalyzer
from aussitot.dictation.schemas import DictationResult
from aussitot.dictation.speech.audio import MAX_AUDIO_SECONDS, PcmResampler
from aussitot.dictation.speech.types import BYTES_PER_SAMPLE, Transcriber
from aussitot.errors import ContentTooLargeError, ErrorCode, InvalidInputError

MIN_PARTIAL_INTERVAL_SECONDS = 0.4
MAX_PARTIAL_CPU_SHARE = 0.04
"""A partial result holds the GIL for a time that grows with the transcript, so long dictations get fewer."""


class LiveRecognition:
    def __init__(self, transcriber: Transcriber, analyzer: TranscriptAnalyzer, sample_rate: int) -> None:
        self._recognition = transcriber.open_recognition(analyzer.recognition_hints)
        self._analyzer = analyzer
        self._resampler = PcmResampler()
        self._sample_rate = sample_rate
        self._sample_count = 0
        self._partial_text = ""
        self._next_partial_time = 0.0

    def feed_samples(self, pcm: bytes) -> None:
        if len(pcm) % BYTES_PER_SAMPLE:
            raise InvalidInputError(ErrorCode.INVALID_REQUEST, f"byte_count={len(pcm)} splits an int16 sample")
        self._sample_count += len(pcm) // BYTES_PER_SAMPLE
        if self._sample_count > MAX_AUDIO_SECONDS * self._sample_rate:
            raise ContentTooLargeError(ErrorCode.FILE_TOO_LARGE, f"audio exceeds {MAX_AUDIO_SECONDS} seconds")
        if pcm:
            self._recognition.feed_audio(self._resampler.resample_pcm(pcm, self._sample_rate))

    def poll_partial_result(self) -> DictationResult | None:
        """Return the result so far if its words have changed and the previous one is old enough."""
        if time.monotonic() < self._next_partial_time:
            return None
        start_cpu_time = time.thread_time()
        result = self._compute_partial_result()
        interval_seconds = (time.thread_time() - start_cpu_time) / MAX_PARTIAL_CPU_SHARE
        self._next_partial_time = time.monotonic() + max(interval_seconds, MIN_PARTIAL_INTERVAL_SECONDS)
        return result

    def _compute_partial_result(self) -> DictationResult | None:
        transcript = self._recognition.get_partial_transcript()
        if transcript.text == self._partial_text:
            return None
        self._partial_text = transcript.text
        return self._analyzer.analyze_transcript(transcript)

    def finish_result(self, expected_sample_count: int) -> DictationResult:
        if self._sample_count != expected_sample_count:
            raise InvalidInputError(
                ErrorCode.INVALID_REQUEST,
                f"received {self._sample_count} samples, expected sample_count={expected_sample_count}",
            )
        self._recognition.feed_audio(self._resampler.resample_frame(None))
        return self._analyzer.analyze_transcript(self._recognition.finish_transcript())
