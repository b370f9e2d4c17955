import pytest

from aussitot.dictation.failure import DictationFailedError
from aussitot.dictation.speech.audio import PcmResampler, decode_audio
from aussitot.dictation.speech.types import BYTES_PER_SECOND
from tests.dictation.recordings import build_silent_wav, read_recording, transcode_audio


def measure_duration(content):
    return len(decode_audio(content)) / BYTES_PER_SECOND


def get_failure(content):
    with pytest.raises(DictationFailedError) as error_info:
        decode_audio(content)
    return error_info.value.failure


def test_stereo_wav_at_44_khz_is_resampled():
    content = build_silent_wav(duration_seconds=2, sample_rate=44_100, channel_count=2)

    assert measure_duration(content) == 2


def test_webm_is_decoded(tmp_path):
    content = transcode_audio(build_silent_wav(duration_seconds=2), tmp_path / "audio.webm", "libopus")

    assert measure_duration(content) == pytest.approx(2, abs=0.05)


@pytest.mark.parametrize("declared_size", [0, 3_200, 0xFFFF_FFFF])
def test_wav_with_an_unfinalised_header_is_read_to_its_end(declared_size):
    content = bytearray(build_silent_wav(duration_seconds=2))
    content[4:8] = content[40:44] = declared_size.to_bytes(4, "little")

    assert measure_duration(bytes(content)) == 2


def test_wav_that_ends_within_a_sample_is_read():
    content = build_silent_wav(duration_seconds=16) + b"\0"

    assert measure_duration(content) == 16


def test_audio_at_the_limit_is_accepted():
    assert measure_duration(build_silent_wav(duration_seconds=185)) == 185


def test_audio_past_the_limit_is_too_long():
    assert get_failure(build_silent_wav(duration_seconds=186)) == "audio_too_long"


def test_wav_shorter_than_its_header_declares_is_truncated():
    assert get_failure(build_silent_wav()[:10_000]) == "audio_truncated"


def test_m4a_without_its_end_is_truncated():
    assert get_failure(read_recording("acceptance-3.m4a")[:10_000]) == "audio_truncated"


@pytest.mark.parametrize(
    ("file_name", "codec", "options"), [("audio.m4a", "aac", {"movflags": "faststart"}), ("audio.webm", "libopus", {})]
)
def test_file_with_a_whole_header_and_half_its_audio_is_truncated(tmp_path, file_name, codec, options):
    content = transcode_audio(read_recording("acceptance-3.m4a"), tmp_path / file_name, codec, options)

    assert get_failure(content[: len(content) // 2]) == "audio_truncated"


@pytest.mark.parametrize("content", [b"", b"%PDF-1.7 not audio", b"#EXTM3U\n"])
def test_other_file_types_are_unsupported(content):
    assert get_failure(content) == "audio_unsupported"


def test_sample_rate_that_no_microphone_uses_is_unsupported():
    assert get_failure(build_silent_wav(sample_rate=1)) == "audio_unsupported"


@pytest.mark.parametrize("sample_rate", [8_000, 16_000, 44_100, 48_000])
def test_streamed_samples_keep_their_duration_at_any_rate(sample_rate):
    resampler = PcmResampler()

    chunks = [resampler.resample_pcm(bytes(sample_rate // 5), sample_rate) for _ in range(10)]

    assert len(b"".join(chunks) + resampler.resample_frame(None)) == BYTES_PER_SECOND
