import io
import wave
from pathlib import Path

import av

FIXTURE_DIRECTORY = Path(__file__).parents[1] / "fixtures"


def read_recording(file_name):
    return (FIXTURE_DIRECTORY / file_name).read_bytes()


def build_silent_wav(duration_seconds=1, sample_rate=16_000, channel_count=1):
    output = io.BytesIO()
    with wave.open(output, "wb") as writer:
        writer.setparams((channel_count, 2, sample_rate, 0, "NONE", ""))
        writer.writeframes(bytes(duration_seconds * sample_rate * channel_count * 2))
    return output.getvalue()


def transcode_audio(content, output_path, codec, options=None):
    with av.open(io.BytesIO(content)) as source, av.open(output_path, "w", options=options) as output:
        stream = output.add_stream(codec, rate=48_000, layout="mono")
        for frame in [*source.decode(audio=0), None]:
            output.mux(stream.encode(frame))
    return output_path.read_bytes()
