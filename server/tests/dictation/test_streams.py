from contextlib import contextmanager
from threading import Semaphore
from uuid import uuid4

import pytest

from aussitot.dictation import service, stream
from aussitot.dictation.speech.types import BYTES_PER_SECOND, SAMPLE_RATE
from aussitot.dictation.speech.vosk_transcriber import VoskTranscriber
from tests.factories.dictations import get_dictation, list_amounts, post_audio

DICTATION_ID = uuid4()
STREAM_PATH = f"/dictations/{DICTATION_ID}/stream"
EXPECTED_AMOUNTS = [("12", "m²", 4500), ("1", "forfait", 30000)]


@contextmanager
def open_stream(api_client, **overrides):
    session_token = api_client.headers["Authorization"].removeprefix("Bearer ")
    with api_client.websocket_connect(STREAM_PATH) as websocket:
        websocket.send_json({"type": "start", "sessionToken": session_token, "sampleRate": SAMPLE_RATE} | overrides)
        yield websocket


def send_audio(websocket, byte_count=BYTES_PER_SECOND):
    websocket.send_bytes(bytes(byte_count))
    return websocket.receive_json()


def send_end(websocket, sample_count=SAMPLE_RATE):
    websocket.send_json({"type": "end", "sampleCount": sample_count})
    return websocket.receive_json()


def stream_recording(api_client, sample_rate=SAMPLE_RATE):
    with open_stream(api_client, sampleRate=sample_rate) as websocket:
        send_audio(websocket, byte_count=2 * sample_rate)
        return send_end(websocket, sample_count=sample_rate)["dictation"]


def is_dictation_stored(api_client):
    return api_client.get(f"/dictations/{DICTATION_ID}").is_success


def test_lines_arrive_while_the_audio_streams(api_client):
    with open_stream(api_client) as websocket:
        message = send_audio(websocket)

    assert (message["type"], list_amounts(message)) == ("partial", EXPECTED_AMOUNTS)


def test_end_message_stores_and_returns_the_dictation(api_client):
    dictation = stream_recording(api_client)

    assert (dictation["state"], list_amounts(dictation)) == ("done", EXPECTED_AMOUNTS)
    assert get_dictation(api_client, DICTATION_ID) == dictation


def test_audio_is_resampled_from_the_rate_that_the_phone_reports(api_client, transcriber):
    stream_recording(api_client, sample_rate=44_100)

    assert len(transcriber.recognitions[0].pcm) == BYTES_PER_SECOND


def test_stream_holds_no_database_connection(api_client, engine):
    with open_stream(api_client) as websocket:
        send_audio(websocket)

        assert engine.pool.checkedout() == 0


def test_connection_cut_during_the_recording_stores_nothing(api_client):
    with open_stream(api_client) as websocket:
        send_audio(websocket)

    assert not is_dictation_stored(api_client)


def test_wrong_sample_count_stores_nothing(api_client):
    with open_stream(api_client) as websocket:
        send_audio(websocket)
        message = send_end(websocket, sample_count=SAMPLE_RATE + 1)

    assert message["code"] == "invalid_request"
    assert not is_dictation_stored(api_client)


def test_upload_after_a_stored_stream_returns_the_same_result(api_client):
    dictation = stream_recording(api_client)

    response = post_audio(api_client, dictation_id=DICTATION_ID)

    assert response.json() == dictation


def test_stream_that_ends_after_the_upload_leaves_nothing_to_transcribe(api_client, run_jobs, transcriber):
    post_audio(api_client, dictation_id=DICTATION_ID)

    dictation = stream_recording(api_client)
    run_jobs()

    assert (dictation["state"], len(transcriber.recognitions)) == ("done", 1)


def test_stream_past_the_cap_is_refused(api_client, app):
    app.state.dictation_stream_slots = Semaphore(1)

    with open_stream(api_client) as first_websocket:
        send_audio(first_websocket)
        with open_stream(api_client) as second_websocket:
            assert second_websocket.receive_json()["code"] == "service_unavailable"


def test_idle_stream_times_out_and_frees_its_slot(api_client, app, monkeypatch):
    app.state.dictation_stream_slots = Semaphore(1)
    monkeypatch.setattr(stream, "IDLE_TIMEOUT_SECONDS", 0.1)

    with open_stream(api_client) as websocket:
        message = websocket.receive_json()

    assert "timed out" in message["detail"]
    assert app.state.dictation_stream_slots.acquire(blocking=False)


@pytest.mark.parametrize(
    ("overrides", "expected_code"),
    [({"sessionToken": "expired"}, "invalid_session"), ({"sampleRate": 0}, "validation_failed")],
)
def test_invalid_start_message_is_refused(api_client, overrides, expected_code):
    with open_stream(api_client, **overrides) as websocket:
        assert websocket.receive_json()["code"] == expected_code


def test_audio_before_the_start_message_is_refused(api_client):
    with api_client.websocket_connect(STREAM_PATH) as websocket:
        assert send_audio(websocket)["code"] == "validation_failed"


@pytest.mark.parametrize(
    ("byte_count", "expected_code"), [(3, "invalid_request"), (186 * BYTES_PER_SECOND, "file_too_large")]
)
def test_invalid_audio_is_refused(api_client, byte_count, expected_code):
    with open_stream(api_client) as websocket:
        assert send_audio(websocket, byte_count)["code"] == expected_code


def test_stream_after_the_trial_is_refused(api_client, clock):
    clock.advance_days(7)

    with open_stream(api_client) as websocket:
        assert websocket.receive_json()["code"] == "subscription_required"


def test_stream_past_the_daily_limit_is_refused(api_client, monkeypatch):
    monkeypatch.setattr(service, "MAX_DAILY_DICTATION_COUNT", 0)

    with open_stream(api_client) as websocket:
        assert websocket.receive_json()["code"] == "daily_limit_reached"


@pytest.mark.parametrize("transcriber", [VoskTranscriber(model_path=None)])
def test_stream_without_a_speech_model_is_refused(api_client):
    with open_stream(api_client) as websocket:
        assert websocket.receive_json()["code"] == "service_unavailable"
