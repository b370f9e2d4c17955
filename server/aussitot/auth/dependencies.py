from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from aussitot.api.dependencies import RequestContextDep
from aussitot.auth.identity import IdentityVerifier
from aussitot.auth.models import UserSession
from aussitot.auth.service import authenticate_session
from aussitot.errors import ErrorCode, UnauthorizedError

BearerCredentialsDep = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


def get_user_session(context: RequestContextDep, credentials: BearerCredentialsDep) -> UserSession:
    if credentials is None:
        raise UnauthorizedError(ErrorCode.INVALID_SESSION, "Authorization header has no bearer token")
    return authenticate_session(context, credentials.credentials)


async def get_identity_verifier(request: Request) -> IdentityVerifier:
    identity_verifier: IdentityVerifier = request.app.state.services.identity_verifier
    return identity_verifier


UserSessionDep = Annotated[UserSession, Depends(get_user_session)]
IdentityVerifierDep = Annotated[IdentityVerifier, Depends(get_identity_verifier)]
