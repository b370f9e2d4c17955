from uuid import UUID

from pydantic import Field

from aussitot.api.schemas import ApiModel
from aussitot.auth.identity import IdentityProvider


class SessionCreate(ApiModel):
    provider: IdentityProvider
    identity_token: str = Field(min_length=1, max_length=10_000)
    authorization_code: str | None = Field(default=None, max_length=2_000)


class SessionRead(ApiModel):
    session_token: str
    user_id: UUID
