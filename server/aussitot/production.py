"""Composes the real adapters for the production entries, `main.py` and `worker.py`."""

import sys

from pydantic import DirectoryPath, ValidationError

from aussitot.auth.provider_verifier import IdentitySettings, ProviderIdentityVerifier
from aussitot.billing.app_store import AppStoreClient, AppStoreSettings
from aussitot.billing.google_play import GooglePlayClient, GooglePlaySettings
from aussitot.billing.store_verifier import StorePurchaseVerifier
from aussitot.clock import SystemClock
from aussitot.config import Settings
from aussitot.dictation.speech.vosk_transcriber import VoskTranscriber
from aussitot.dictation.structuring.structurer import RuleBasedStructurer
from aussitot.messaging.expo_push import ExpoPushSender, ExpoPushSettings
from aussitot.messaging.smtp import SmsGatewaySettings, SmtpEmailSender, SmtpSmsSender
from aussitot.services import Services


class ProductionSettings(
    Settings, IdentitySettings, AppStoreSettings, GooglePlaySettings, SmsGatewaySettings, ExpoPushSettings
):
    """Every setting in one model, so that one start-up reports all the faulty variables."""

    speech_model_path: DirectoryPath
    bind_address: str = "127.0.0.1"
    port: int = 8000
    forwarded_allow_ips: str = "127.0.0.1"


def load_settings() -> ProductionSettings:
    try:
        return ProductionSettings()
    except ValidationError as error:
        lines = sorted(f"  {str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors())
        sys.exit("\n".join(["Missing or invalid environment variables (see docs/deployment.md):", *lines]))


def create_services(settings: ProductionSettings) -> Services:
    return Services(
        clock=SystemClock(),
        identity_verifier=ProviderIdentityVerifier(settings),
        purchase_verifier=StorePurchaseVerifier(AppStoreClient(settings), GooglePlayClient(settings)),
        transcriber=VoskTranscriber(settings.speech_model_path),
        structurer=RuleBasedStructurer(),
        email_sender=SmtpEmailSender(settings),
        sms_sender=SmtpSmsSender(settings),
        push_sender=ExpoPushSender(settings),
    )
