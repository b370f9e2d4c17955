from dataclasses import dataclass
from enum import StrEnum, auto
from typing import Protocol


class IdentityProvider(StrEnum):
    APPLE = auto()
    GOOGLE = auto()


@dataclass(frozen=True)
class Identity:
    subject: str
    email: str | None


class IdentityVerifier(Protocol):
    """Each method raises `ServiceUnavailableError` if the provider gives no usable answer."""

    def verify_token(self, provider: IdentityProvider, identity_token: str) -> Identity:
        """Return the token's identity, or raise `UnauthorizedError` if the provider did not issue it for this app."""

    def exchange_apple_code(self, authorization_code: str) -> str | None:
        """Return the refresh token that account deletion revokes, or None if Apple refuses the code."""

    def revoke_apple_token(self, refresh_token: str) -> None: ...
