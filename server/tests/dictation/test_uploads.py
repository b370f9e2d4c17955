from unittest.mock import Mock

import pytest
from sqlmodel import Session, func, select

from aussitot.dictation.service import TRANSCRIPTION_JOB
from aussitot.dictation.speech.audio import MAX_AUDIO_BYTES
from aussitot.dictation.speech.types import RecognitionHints
from aussitot.dictation.speech.vosk_transcriber import VoskTranscriber
from aussitot.files.models import StoredFile
from tests.dictation.recordings import build_silent_wav
from tests.factories.clients import create_client
from tests.factories.dictations import get_dictation, list_amounts, post_audio
from tests.factories.library import create_library_item


def test_audio_is_pending_until_the_worker_runs(api_client):
    dictation = post_audio(api_client, build_silent_wav(duration_seconds=2)).json()

    assert (dictation["state"], dictation["transcript"], dictation["durationSec"]) == ("pending", None, 2)


def test_audio_is_processing_during_recognition(api_client, run_jobs, transcriber):
    dictation_id = post_audio(api_client).json()["id"]
    observed_states = []
    open_recognition = transcriber.open_recognition

    def observe_state(hints):
        observed_states.append(get_dictation(api_client, dictation_id)["state"])
        return open_recognition(hints)

    transcriber.open_recognition = observe_state

    run_jobs()

    assert observed_states == ["processing"]


def test_worker_stores_the_lines_and_the_transcript_with_digits(api_client, run_jobs):
    dictation_id = post_audio(api_client).json()["id"]

    run_jobs()

    dictation = get_dictation(api_client, dictation_id)
    assert list_amounts(dictation) == [("12", "m²", 4500), ("1", "forfait", 30000)]
    assert dictation["transcript"].endswith("fourniture 300 euros")


def test_audio_is_deleted_once_transcribed(api_client, run_jobs, engine):
    post_audio(api_client)

    run_jobs()

    with Session(engine) as session:
        assert session.scalar(select(func.count(StoredFile.id))) == 0


def test_recognition_is_given_the_trade_the_library_and_the_clients(api_client, run_jobs, transcriber):
    create_library_item(api_client, label="Lasure")
    create_client(api_client, name="Claire Lefèvre")
    post_audio(api_client)

    run_jobs()

    assert transcriber.recognitions[0].hints == RecognitionHints("painter", ("Lasure",), ("Claire Lefèvre",))


def test_repeated_upload_is_transcribed_once(api_client, run_jobs, transcriber):
    dictation_id = post_audio(api_client).json()["id"]
    post_audio(api_client, dictation_id=dictation_id)

    run_jobs()

    assert len(transcriber.recognitions) == 1


def test_worker_keeps_a_transcript_typed_meanwhile(api_client, run_jobs):
    dictation_id = post_audio(api_client).json()["id"]
    api_client.patch(f"/dictations/{dictation_id}", json={"transcript": "benne 300 euros"})

    run_jobs()

    assert get_dictation(api_client, dictation_id)["transcript"] == "benne 300 euros"


@pytest.mark.parametrize(
    ("content", "expected_error"),
    [
        pytest.param(b"%PDF-1.7", "audio_unsupported", id="not_audio"),
        pytest.param(build_silent_wav()[:1000], "audio_truncated", id="truncated"),
        pytest.param(build_silent_wav(duration_seconds=186), "audio_too_long", id="too_long"),
    ],
)
def test_unusable_audio_fails_in_the_response(api_client, content, expected_error):
    dictation = post_audio(api_client, content).json()

    assert (dictation["state"], dictation["error"], dictation["lines"]) == ("failed", expected_error, [])


def test_oversized_audio_returns_413(api_client):
    response = post_audio(api_client, bytes(MAX_AUDIO_BYTES + 1))

    assert (response.status_code, response.json()["code"]) == (413, "file_too_large")


@pytest.mark.parametrize("transcriber", [VoskTranscriber(model_path=None)])
def test_missing_speech_model_fails_with_its_own_error(api_client, run_jobs):
    dictation_id = post_audio(api_client).json()["id"]

    run_jobs()

    assert get_dictation(api_client, dictation_id)["error"] == "speech_model_unavailable"


def test_dictation_fails_once_every_attempt_has_crashed(api_client, run_jobs, transcriber):
    transcriber.open_recognition = Mock(side_effect=RuntimeError)
    dictation_id = post_audio(api_client).json()["id"]

    for _ in range(TRANSCRIPTION_JOB.max_attempt_count):
        run_jobs()

    assert get_dictation(api_client, dictation_id)["error"] == "processing_error"
