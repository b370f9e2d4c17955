from fastapi import APIRouter

from aussitot.api.dependencies import RequestContextDep
from aussitot.api.error_responses import describe_errors
from aussitot.auth import service
from aussitot.auth.dependencies import IdentityVerifierDep, UserSessionDep
from aussitot.auth.schemas import SessionCreate, SessionRead

router = APIRouter(prefix="/auth/session", tags=["auth"], responses=describe_errors(401))


@router.post("")
def create_session(
    body: SessionCreate, context: RequestContextDep, identity_verifier: IdentityVerifierDep
) -> SessionRead:
    return service.create_session(context, identity_verifier, body)


@router.delete("", status_code=204)
def delete_session(context: RequestContextDep, user_session: UserSessionDep) -> None:
    context.session.delete(user_session)
