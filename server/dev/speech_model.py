"""Provides the speech model in development."""

import io
import tempfile
import zipfile
from pathlib import Path

import httpx

from aussitot.dictation.speech.vosk_transcriber import is_model_directory

MODEL_NAME = "vosk-model-small-fr-0.22"
MODEL_URL = f"https://alphacephei.com/vosk/models/{MODEL_NAME}.zip"
CACHE_DIRECTORY = Path(__file__).parents[1] / ".cache"
DOWNLOAD_TIMEOUT_SECONDS = 10


def prepare_speech_model(
    configured_path: Path | None, model_url: str = MODEL_URL, cache_directory: Path = CACHE_DIRECTORY
) -> Path | None:
    """Return the model's directory, or None, and print its status. Download it once if `configured_path` is None."""
    model_path = configured_path or cache_directory / MODEL_NAME
    if configured_path is None and not model_path.exists():
        print("Speech model: downloading (41 MB, once)...", flush=True)
        try:
            _download_model(model_url, model_path)
        except (httpx.HTTPError, zipfile.BadZipFile, OSError) as error:
            _print_unavailable_status(f"{type(error).__name__} while downloading {model_url}")
            return None
    if not is_model_directory(model_path):
        _print_unavailable_status(f"{model_path} holds no Vosk model")
        return None
    print(f"Speech model: {model_path}", flush=True)
    return model_path


def _download_model(model_url: str, model_path: Path) -> None:
    response = httpx.get(model_url, follow_redirects=True, timeout=DOWNLOAD_TIMEOUT_SECONDS).raise_for_status()
    model_path.parent.mkdir(parents=True, exist_ok=True)
    # The rename is atomic, so an interrupted extraction leaves no partial model in the cache.
    with tempfile.TemporaryDirectory(dir=model_path.parent) as extraction_directory:
        zipfile.ZipFile(io.BytesIO(response.content)).extractall(extraction_directory)
        (Path(extraction_directory) / MODEL_NAME).rename(model_path)


def _print_unavailable_status(cause: str) -> None:
    print(
        f"Speech model: unavailable ({cause}). Recordings fail until SPEECH_MODEL_PATH names a model; typing works.",
        flush=True,
    )
