from dataclasses import dataclass

from aussitot.auth.identity import IdentityVerifier
from aussitot.billing.purchases import PurchaseVerifier
from aussitot.clock import Clock
from aussitot.dictation.speech.types import Transcriber
from aussitot.dictation.structuring.types import Structurer
from aussitot.messaging.types import EmailSender, PushSender, SmsSender


@dataclass(frozen=True)
class Services:
    """The adapters that an entry point hands to the API and the worker."""

    clock: Clock
    identity_verifier: IdentityVerifier
    purchase_verifier: PurchaseVerifier
    transcriber: Transcriber
    structurer: Structurer
    email_sender: EmailSender
    sms_sender: SmsSender
    push_sender: PushSender
