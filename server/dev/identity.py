from aussitot.auth.identity import Identity, IdentityProvider
from aussitot.errors import ErrorCode, UnauthorizedError

TOKEN_PREFIX = "dev:"
MAX_TOKEN_LENGTH = 255


class DevIdentityVerifier:
    """Accepts `dev:<subject>`. The stored subject keeps the prefix, which tells test accounts from real ones."""

    def __init__(self) -> None:
        self.revoked_tokens: list[str] = []

    def verify_token(self, provider: IdentityProvider, identity_token: str) -> Identity:
        if not identity_token.startswith(TOKEN_PREFIX) or len(identity_token) > MAX_TOKEN_LENGTH:
            raise UnauthorizedError(ErrorCode.INVALID_IDENTITY_TOKEN, f"identity_token is not {TOKEN_PREFIX}<subject>")
        return Identity(subject=identity_token, email="artisan@example.com")

    def exchange_apple_code(self, authorization_code: str) -> str:
        return f"refresh-token-of-{authorization_code}"

    def revoke_apple_token(self, refresh_token: str) -> None:
        self.revoked_tokens.append(refresh_token)
