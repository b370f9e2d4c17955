"""Apple's REST API for Sign in with Apple. Apple requires that deleting an account revokes its token."""

from datetime import UTC, datetime, timedelta
from http import HTTPStatus

import httpx
import jwt
import structlog

from aussitot.config import EnvironmentSettings
from aussitot.errors import ErrorCode, ServiceUnavailableError
from aussitot.validation.key_files import PemPrivateKeyPath

logger = structlog.get_logger(__name__)

APPLE_ID_URL = "https://appleid.apple.com"
CLIENT_SECRET_LIFETIME = timedelta(minutes=5)
TIMEOUT_SECONDS = 5


class AppleSignInSettings(EnvironmentSettings):
    apple_bundle_id: str
    apple_team_id: str
    apple_sign_in_key_id: str
    apple_sign_in_key_path: PemPrivateKeyPath


class AppleTokenClient:
    def __init__(self, settings: AppleSignInSettings) -> None:
        self.settings = settings
        self.signing_key = jwt.Key.load(settings.apple_sign_in_key_path.read_bytes(), "ES256")

    def exchange_code(self, authorization_code: str) -> str | None:
        response = self.post_form("/auth/token", {"grant_type": "authorization_code", "code": authorization_code})
        return str(response.json()["refresh_token"]) if response.is_success else None

    def revoke_token(self, refresh_token: str) -> None:
        self.post_form("/auth/revoke", {"token": refresh_token, "token_type_hint": "refresh_token"})

    def create_client_secret(self) -> str:
        now = datetime.now(UTC)
        claims = {
            "iss": self.settings.apple_team_id,
            "sub": self.settings.apple_bundle_id,
            "aud": APPLE_ID_URL,
            "iat": now,
            "exp": now + CLIENT_SECRET_LIFETIME,
        }
        return jwt.encode(claims, self.signing_key, headers={"kid": self.settings.apple_sign_in_key_id})

    def post_form(self, path: str, fields: dict[str, str]) -> httpx.Response:
        """Return a success or a refusal, which no retry would change. Raise `ServiceUnavailableError` otherwise."""
        credentials = {"client_id": self.settings.apple_bundle_id, "client_secret": self.create_client_secret()}
        try:
            response = httpx.post(APPLE_ID_URL + path, data=credentials | fields, timeout=TIMEOUT_SECONDS)
            if response.status_code == HTTPStatus.BAD_REQUEST:
                logger.warning("apple_request_refused", path=path, response_body=response.text)
                return response
            return response.raise_for_status()
        except httpx.HTTPError as error:
            raise ServiceUnavailableError(ErrorCode.SERVICE_UNAVAILABLE, f"Apple's {path} is unavailable") from error
