"""Sessions. They expire in real time, whatever `Clock` says."""

from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

import jwt
import structlog
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import func

from aussitot.api.dependencies import RequestContext
from aussitot.auth.identity import Identity, IdentityProvider, IdentityVerifier
from aussitot.auth.models import User, UserSession
from aussitot.auth.schemas import SessionCreate, SessionRead
from aussitot.config import Settings
from aussitot.errors import ErrorCode, ServiceUnavailableError, UnauthorizedError

logger = structlog.get_logger(__name__)

SESSION_LIFETIME = timedelta(days=180)
SESSION_TOKEN_ALGORITHM = "HS256"


def load_session_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.session_secret.get_secret_value(), SESSION_TOKEN_ALGORITHM)


def upsert_user(context: RequestContext, provider: IdentityProvider, identity: Identity) -> User:
    statement = (
        insert(User)
        .values(id=uuid4(), provider=provider, subject=identity.subject, email=identity.email, created_at=context.now)
        .on_conflict_do_update(
            index_elements=["provider", "subject"], set_={"email": func.coalesce(identity.email, User.email)}
        )
        .returning(User)
    )
    return context.session.scalars(statement).one()


def fetch_apple_refresh_token(identity_verifier: IdentityVerifier, body: SessionCreate) -> str | None:
    """The identity is already verified, so a failed exchange does not prevent the sign-in."""
    if body.provider is not IdentityProvider.APPLE or not body.authorization_code:
        return None
    try:
        return identity_verifier.exchange_apple_code(body.authorization_code)
    except ServiceUnavailableError:
        logger.exception("apple_code_exchange_failed")
        return None


def create_session(context: RequestContext, identity_verifier: IdentityVerifier, body: SessionCreate) -> SessionRead:
    identity = identity_verifier.verify_token(body.provider, body.identity_token)
    apple_refresh_token = fetch_apple_refresh_token(identity_verifier, body)
    user = upsert_user(context, body.provider, identity)
    user.apple_refresh_token = apple_refresh_token or user.apple_refresh_token
    user_session = UserSession(user_id=user.id, expires_at=datetime.now(UTC) + SESSION_LIFETIME)
    context.session.add(user_session)
    claims = {"sub": str(user.id), "jti": str(user_session.id), "exp": user_session.expires_at}
    session_token = jwt.encode(claims, load_session_key(context.settings))
    return SessionRead(session_token=session_token, user_id=user.id)


def authenticate_session(context: RequestContext, session_token: str) -> UserSession:
    try:
        claims = jwt.decode(session_token, load_session_key(context.settings), algorithms=[SESSION_TOKEN_ALGORITHM])
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError(ErrorCode.INVALID_SESSION, "session token is invalid or expired") from error
    user_session = context.session.get(UserSession, UUID(claims["jti"]))
    if user_session is None:
        # The app keeps its local data after `invalid_session`, and deletes it after `account_deleted`.
        user = context.session.get(User, UUID(claims["sub"]))
        if user is None or user.subject is None:
            raise UnauthorizedError(ErrorCode.ACCOUNT_DELETED, f"user_id={claims['sub']} is deleted")
        raise UnauthorizedError(ErrorCode.INVALID_SESSION, "session is revoked")
    return user_session
