from dataclasses import dataclass

from aussitot.auth.identity import IdentityVerifier
from aussitot.clock import Clock
from aussitot.messaging.types import EmailSender, PushSender, SmsSender


@dataclass(frozen=True)
class Services:
    """The adapters that an entry point hands to the API and the worker."""

    clock: Clock
    identity_verifier: IdentityVerifier
    email_sender: EmailSender
    sms_sender: SmsSender
    push_sender: PushSender
