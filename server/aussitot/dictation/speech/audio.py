"""Conversion of uploaded files and streamed samples to the PCM format that a `Recognition` consumes."""

import io

import av
from av.container import InputContainer

from aussitot.dictation.failure import DictationFailedError, DictationFailure
from aussitot.dictation.speech.types import BYTES_PER_SAMPLE, BYTES_PER_SECOND, SAMPLE_RATE

MAX_AUDIO_BYTES = 20_000_000
MAX_AUDIO_SECONDS = 185
"""The app's cap of 3 minutes, plus 5 seconds of tolerance."""
MIN_SAMPLE_RATE = 8_000
MAX_SAMPLE_RATE = 192_000
DURATION_TOLERANCE_SECONDS = 0.5
RIFF_HEADER_BYTES = 8
MIN_RIFF_PLACEHOLDER_SIZE = 0x7FFF_0000
"""Writers that cannot seek declare a size of about 2 or 4 GiB."""


class PcmResampler:
    """Converts audio of any format to mono int16 at `SAMPLE_RATE`."""

    def __init__(self) -> None:
        self._resampler = av.AudioResampler(format="s16", layout="mono", rate=SAMPLE_RATE)

    def resample_frame(self, frame: av.AudioFrame | None) -> bytes:
        """Convert `frame`, or return the buffered samples when it is None."""
        # A plane is padded beyond its samples.
        return b"".join(
            bytes(output.planes[0])[: output.samples * BYTES_PER_SAMPLE] for output in self._resampler.resample(frame)
        )

    def resample_pcm(self, pcm: bytes, sample_rate: int) -> bytes:
        """Convert one or more mono int16 samples recorded at `sample_rate`."""
        frame = av.AudioFrame(format="s16", layout="mono", samples=len(pcm) // BYTES_PER_SAMPLE)
        frame.sample_rate = sample_rate
        frame.planes[0].update(pcm)
        return self.resample_frame(frame)


def decode_audio(content: bytes) -> bytes:
    """Decode a WAV, M4A or WebM file, or raise `DictationFailedError`."""
    container_format = _detect_container_format(content)
    if container_format == "wav":
        _check_wav_size(content)
        content = content[: len(content) - len(content) % BYTES_PER_SAMPLE]
    try:
        # The header of a WAV file understates its length when the app was killed while recording.
        with av.open(io.BytesIO(content), "r", container_format, options={"ignore_length": "1"}) as container:
            return _decode_container(container)
    except av.FFmpegError as error:
        raise DictationFailedError(DictationFailure.AUDIO_TRUNCATED, f"audio cannot be decoded: {error}") from error


def _detect_container_format(content: bytes) -> str:
    # FFmpeg's own probing accepts playlists, which would make it open other files and URLs.
    if content[:4] == b"RIFF" and content[8:12] == b"WAVE":
        return "wav"
    if content[4:8] == b"ftyp":
        return "mp4"
    if content[:4] == b"\x1a\x45\xdf\xa3":
        return "matroska"
    raise DictationFailedError(DictationFailure.AUDIO_UNSUPPORTED, "audio is not a WAV, M4A or WebM file")


def _check_wav_size(content: bytes) -> None:
    declared_size = int.from_bytes(content[4:RIFF_HEADER_BYTES], "little")
    if len(content) < declared_size < MIN_RIFF_PLACEHOLDER_SIZE:
        raise DictationFailedError(
            DictationFailure.AUDIO_TRUNCATED, f"audio has {len(content)} bytes, declared_size={declared_size}"
        )


def _decode_container(container: InputContainer) -> bytes:
    if not container.streams.audio:
        raise DictationFailedError(DictationFailure.AUDIO_UNSUPPORTED, "file has no audio stream")
    resampler = PcmResampler()
    pcm = bytearray()
    for frame in container.decode(container.streams.audio[0]):
        if not MIN_SAMPLE_RATE <= frame.sample_rate <= MAX_SAMPLE_RATE:
            raise DictationFailedError(
                DictationFailure.AUDIO_UNSUPPORTED, f"sample_rate={frame.sample_rate} is invalid"
            )
        pcm += resampler.resample_frame(frame)
        if len(pcm) > MAX_AUDIO_SECONDS * BYTES_PER_SECOND:
            raise DictationFailedError(DictationFailure.AUDIO_TOO_LONG, f"audio exceeds {MAX_AUDIO_SECONDS} seconds")
    pcm += resampler.resample_frame(None)

    missing_seconds = (container.duration or 0) / av.time_base - len(pcm) / BYTES_PER_SECOND
    if missing_seconds > DURATION_TOLERANCE_SECONDS:
        raise DictationFailedError(DictationFailure.AUDIO_TRUNCATED, f"audio lacks {missing_seconds:.1f} seconds")
    return bytes(pcm)
