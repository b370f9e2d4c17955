"""Verifies Apple's and Google's OpenID Connect identity tokens against their published keys."""

from collections.abc import Mapping
from datetime import timedelta

import jwt
from pydantic import BaseModel

from aussitot.auth.apple_tokens import APPLE_ID_URL, AppleSignInSettings, AppleTokenClient
from aussitot.auth.identity import Identity, IdentityProvider
from aussitot.errors import ErrorCode, ServiceUnavailableError, UnauthorizedError

KEY_SET_URLS = {
    IdentityProvider.APPLE: f"{APPLE_ID_URL}/auth/keys",
    IdentityProvider.GOOGLE: "https://www.googleapis.com/oauth2/v3/certs",
}
ISSUERS = {
    IdentityProvider.APPLE: [APPLE_ID_URL],
    IdentityProvider.GOOGLE: ["https://accounts.google.com", "accounts.google.com"],
}
KEY_SET_LIFETIME_SECONDS = 3_600
KEY_SET_TIMEOUT_SECONDS = 5
MAX_CLOCK_SKEW = timedelta(seconds=30)


class IdentitySettings(AppleSignInSettings):
    google_web_client_id: str
    google_ios_client_id: str


class IdentityClaims(BaseModel):
    """Apple writes its booleans either as booleans or as strings."""

    sub: str
    email: str | None = None
    email_verified: bool = False
    is_private_email: bool = False


class ProviderIdentityVerifier:
    def __init__(self, settings: IdentitySettings, key_set_urls: Mapping[IdentityProvider, str] = KEY_SET_URLS) -> None:
        self.apple_token_client = AppleTokenClient(settings)
        self.audiences = {
            IdentityProvider.APPLE: [settings.apple_bundle_id],
            IdentityProvider.GOOGLE: [settings.google_web_client_id, settings.google_ios_client_id],
        }
        self.key_clients = {
            provider: jwt.PyJWKClient(url, lifespan=KEY_SET_LIFETIME_SECONDS, timeout=KEY_SET_TIMEOUT_SECONDS)
            for provider, url in key_set_urls.items()
        }

    def verify_token(self, provider: IdentityProvider, identity_token: str) -> Identity:
        try:
            payload = jwt.decode(
                identity_token,
                self.key_clients[provider].get_signing_key_from_jwt(identity_token),
                algorithms=["RS256"],
                audience=self.audiences[provider],
                issuer=ISSUERS[provider],
                leeway=MAX_CLOCK_SKEW,
                options={"require": ["exp", "sub"]},
            )
        # PyJWT does not wrap a reset connection (OSError) or a key set that is not JSON (ValueError).
        except (jwt.PyJWKClientConnectionError, jwt.PyJWKSetError, OSError, ValueError) as error:
            detail = f"keys of provider={provider} are unavailable"
            raise ServiceUnavailableError(ErrorCode.SERVICE_UNAVAILABLE, detail) from error
        except jwt.PyJWTError as error:
            detail = f"identity_token is refused: {type(error).__name__}"
            raise UnauthorizedError(ErrorCode.INVALID_IDENTITY_TOKEN, detail) from error

        claims = IdentityClaims.model_validate(payload)
        # The address is printed on quotes, and Apple's private relay rejects mail from the user's clients.
        is_email_usable = claims.email_verified and not claims.is_private_email
        return Identity(subject=claims.sub, email=claims.email if is_email_usable else None)

    def exchange_apple_code(self, authorization_code: str) -> str | None:
        return self.apple_token_client.exchange_code(authorization_code)

    def revoke_apple_token(self, refresh_token: str) -> None:
        self.apple_token_client.revoke_token(refresh_token)
