import io
import zipfile

import httpx
import pytest

from dev.speech_model import MODEL_NAME, prepare_speech_model

MOCK_URL = "http://127.0.0.1:8129/model.zip"


def build_model_archive():
    output = io.BytesIO()
    with zipfile.ZipFile(output, "w") as archive:
        archive.writestr(f"{MODEL_NAME}/am/final.mdl", b"model")
    return output.getvalue()


def test_model_is_downloaded_once(respx_mock, tmp_path):
    route = respx_mock.get(MOCK_URL).respond(content=build_model_archive())
    prepare_speech_model(None, MOCK_URL, tmp_path)

    model_path = prepare_speech_model(None, MOCK_URL, tmp_path)

    assert (model_path / "am" / "final.mdl").read_bytes() == b"model"
    assert route.call_count == 1


@pytest.mark.parametrize(
    "outcome", [httpx.ConnectError("offline"), httpx.Response(404), httpx.Response(200, text="<html>")]
)
def test_failed_download_is_reported_and_leaves_no_cache(respx_mock, tmp_path, capsys, outcome):
    respx_mock.get(MOCK_URL).mock(side_effect=[outcome])

    model_path = prepare_speech_model(None, MOCK_URL, tmp_path)

    assert model_path is None
    assert list(tmp_path.iterdir()) == []
    assert "SPEECH_MODEL_PATH" in capsys.readouterr().out.splitlines()[-1]


def test_configured_path_without_a_model_is_reported_without_a_download(respx_mock, tmp_path, capsys):
    model_path = prepare_speech_model(tmp_path / "missing", MOCK_URL, tmp_path)

    assert model_path is None
    assert not respx_mock.calls
    assert "missing holds no Vosk model" in capsys.readouterr().out
