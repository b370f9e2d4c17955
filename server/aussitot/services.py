from dataclasses import dataclass

from aussitot.auth.identity import IdentityVerifier
from aussitot.clock import Clock


@dataclass(frozen=True)
class Services:
    """The adapters that an entry point hands to the API and the worker."""

    clock: Clock
    identity_verifier: IdentityVerifier
