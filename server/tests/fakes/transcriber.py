from dataclasses import dataclass, field

from aussitot.dictation.speech.types import RecognitionHints
from aussitot.dictation.transcript import Transcript, TranscriptWord

DEFAULT_TEXT = "pose de douze mètres carrés de carrelage à quarante-cinq euros fourniture trois cents euros"


@dataclass
class FakeRecognition:
    hints: RecognitionHints
    transcript: Transcript
    pcm: bytearray = field(default_factory=bytearray)

    def feed_audio(self, pcm: bytes) -> None:
        self.pcm += pcm

    def get_partial_transcript(self) -> Transcript:
        return self.transcript

    def finish_transcript(self) -> Transcript:
        return self.transcript


@dataclass
class FakeTranscriber:
    """Transcribes any audio as `text`, and keeps its recognitions for inspection."""

    text: str = DEFAULT_TEXT
    recognitions: list[FakeRecognition] = field(default_factory=list)

    def open_recognition(self, hints: RecognitionHints) -> FakeRecognition:
        transcript = Transcript.from_words([TranscriptWord(word) for word in self.text.split()])
        self.recognitions.append(FakeRecognition(hints, transcript))
        return self.recognitions[-1]
