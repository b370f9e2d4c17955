from sqlmodel import update

from aussitot.api.dependencies import RequestContext
from aussitot.auth.identity import Identity, IdentityProvider
from aussitot.auth.models import User
from aussitot.auth.service import upsert_user
from aussitot.clock import Clock
from aussitot.companies.service import find_company
from aussitot.config import Settings
from aussitot.database import create_database_engine, open_transaction
from dev.identity import TOKEN_PREFIX, DevIdentityVerifier
from dev.purchases import DevPurchaseVerifier
from dev.seed.account import seed_account

PRO_SUBJECT_PREFIX = f"{TOKEN_PREFIX}pro"


class SeedingIdentityVerifier(DevIdentityVerifier):
    """Gives each subject that starts with `pro` its own sample account at its first sign-in."""

    def __init__(self, settings: Settings, clock: Clock) -> None:
        super().__init__()
        self.settings = settings
        self.clock = clock
        self.engine = create_database_engine(settings.database_url)

    def verify_token(self, provider: IdentityProvider, identity_token: str) -> Identity:
        identity = super().verify_token(provider, identity_token)
        if identity.subject.startswith(PRO_SUBJECT_PREFIX):
            self.prepare_account(provider, identity)
        return identity

    def prepare_account(self, provider: IdentityProvider, identity: Identity) -> None:
        with open_transaction(self.engine) as session:
            context = RequestContext(session, self.settings, self.clock.get_time())
            # Both sign-in buttons open the same sample account.
            session.exec(update(User).filter_by(subject=identity.subject).values(provider=provider))
            user = upsert_user(context, provider, identity)
            if find_company(session, user.id) is None:
                seed_account(context, DevPurchaseVerifier(self.clock), user.id)
