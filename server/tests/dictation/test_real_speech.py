"""Recordings of a synthetic voice, through the real recogniser."""

import os
from pathlib import Path

import pytest
import vosk

from aussitot.dictation.speech.audio import decode_audio
from aussitot.dictation.speech.decoding_pass import DecodingPass
from aussitot.dictation.speech.model_vocabulary import SOUND_ALIKES
from aussitot.dictation.speech.types import BYTES_PER_SECOND, RecognitionHints
from aussitot.dictation.speech.vosk_transcriber import VoskRecognition, VoskTranscriber
from tests.dictation.recordings import build_silent_wav, read_recording
from tests.factories.dictations import get_dictation, list_amounts, post_audio
from tests.factories.library import create_library_item


@pytest.fixture(scope="module")
def model_path():
    if not os.environ.get("SPEECH_MODEL_PATH") and not os.environ.get("CI"):
        pytest.skip("SPEECH_MODEL_PATH does not name a Vosk model")
    return Path(os.environ["SPEECH_MODEL_PATH"])


@pytest.fixture(scope="module")
def transcriber(model_path):
    return VoskTranscriber(model_path)


@pytest.fixture(scope="module")
def model(model_path):
    return vosk.Model(str(model_path))


@pytest.fixture
def transcribe_upload(api_client, run_jobs):
    def upload_and_run_jobs(content):
        dictation_id = post_audio(api_client, content).json()["id"]
        run_jobs()
        return get_dictation(api_client, dictation_id)

    return upload_and_run_jobs


def test_recording_gives_an_area_line_and_a_flat_rate_line(transcribe_upload):
    dictation = transcribe_upload(read_recording("acceptance-3.m4a"))

    assert list_amounts(dictation) == [("12", "m²", 4500), ("1", "forfait", 30000)]
    assert [line["label"] for line in dictation["lines"]] == ["Pose de carrelage", "Fourniture"]


def test_recording_without_a_price_takes_the_library_price(api_client, transcribe_upload):
    create_library_item(api_client, label="Main d'œuvre", unit="h", unitPriceHT=5500)

    dictation = transcribe_upload(read_recording("acceptance-12.m4a"))

    assert list_amounts(dictation) == [("3", "h", 5500)]


@pytest.mark.parametrize("duration_seconds", [0, 2])
def test_silence_fails_with_no_speech(transcribe_upload, duration_seconds):
    dictation = transcribe_upload(build_silent_wav(duration_seconds))

    assert (dictation["state"], dictation["error"], dictation["lines"]) == ("failed", "no_speech", [])


def test_partial_transcript_holds_the_words_spoken_so_far(transcriber):
    recognition = transcriber.open_recognition(RecognitionHints("tiler"))

    recognition.feed_audio(decode_audio(read_recording("acceptance-3.m4a"))[: 3 * BYTES_PER_SECOND])

    assert "douze mètres carrés de carrelage" in recognition.get_partial_transcript().text


def test_open_pass_transcribes_alone_when_there_is_no_phrase_pass(model):
    recognition = VoskRecognition(DecodingPass(model), phrase_pass=None)

    recognition.feed_audio(decode_audio(read_recording("acceptance-3.m4a")))

    assert "douze mètres carrés de carrelage" in recognition.finish_transcript().text


def test_sound_alikes_use_only_words_of_the_model(model):
    words = " ".join(SOUND_ALIKES.values()).split()

    assert [word for word in words if model.vosk_model_find_word(word) < 0] == []
