from pathlib import Path

from pydantic import Field, HttpUrl, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class EnvironmentSettings(BaseSettings):
    """Each field is read from the environment variable of the same name in upper case."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)


class DatabaseSettings(EnvironmentSettings):
    database_url: str = Field(pattern=r"^postgres(ql)?://")


class Settings(DatabaseSettings):
    """Settings of the application itself. Each adapter declares its own."""

    public_url: HttpUrl
    """The address at which clients' browsers reach this server; signing links start with it."""
    session_secret: SecretStr = Field(min_length=32)
    speech_model_path: Path | None = None
    """The directory of a Vosk model. Without one, only typed dictations work."""
    max_dictation_streams: int = Field(default=4, ge=0)
    """Live dictations per API process; allow 2 per core. The app uploads the recordings that exceed it."""
