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
    def verify_token(self, provider: IdentityProvider, identity_token: str) -> Identity:
        """Return the token's identity, or raise `UnauthorizedError` if the provider did not issue it for this app."""
