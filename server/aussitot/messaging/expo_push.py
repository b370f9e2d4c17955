"""Notifications through Expo's push service: https://docs.expo.dev/push-notifications/sending-notifications/"""

from collections.abc import Sequence
from typing import Any

import httpx
import structlog
from pydantic import BaseModel, HttpUrl, SecretStr

from aussitot.config import EnvironmentSettings
from aussitot.messaging.types import PushNotification, PushTicket

logger = structlog.get_logger(__name__)

TIMEOUT_SECONDS = 15
# The channel that the app creates before it asks for a token.
ANDROID_CHANNEL_ID = "default"


class ExpoPushSettings(EnvironmentSettings):
    expo_push_url: HttpUrl = HttpUrl("https://exp.host/--/api/v2/push/")
    expo_access_token: SecretStr | None = None
    """Required once enhanced push security is enabled for the Expo project."""


class ErrorDetails(BaseModel):
    error: str | None = None


class PushResult(BaseModel):
    """A ticket or a receipt. Only a successful ticket has an id."""

    status: str
    id: str | None = None
    details: ErrorDetails = ErrorDetails()

    @property
    def is_unregistered(self) -> bool:
        return self.details.error == "DeviceNotRegistered"


def parse_result(data: object) -> PushResult:
    result = PushResult.model_validate(data)
    if result.status != "ok" and not result.is_unregistered:
        logger.error("push_rejected", reason=result.details.error)
    return result


class ExpoPushSender:
    def __init__(self, settings: ExpoPushSettings) -> None:
        self.client = httpx.Client(base_url=str(settings.expo_push_url), timeout=TIMEOUT_SECONDS)
        if settings.expo_access_token:
            self.client.headers["Authorization"] = f"Bearer {settings.expo_access_token.get_secret_value()}"

    def post_request(self, path: str, body: object) -> Any:
        return self.client.post(path, json=body).raise_for_status().json()["data"]

    def send_notifications(self, notifications: Sequence[PushNotification]) -> list[PushTicket]:
        """Send 1 to 100 notifications, Expo's limit for one request."""
        messages = [
            {
                "to": notification.token,
                "title": notification.title,
                "body": notification.body,
                "data": notification.data,
                "sound": "default",
                "priority": "high",
                "channelId": ANDROID_CHANNEL_ID,
            }
            for notification in notifications
        ]
        results = map(parse_result, self.post_request("send", messages))
        return [PushTicket(result.id, result.is_unregistered) for result in results]

    def is_device_unregistered(self, receipt_id: str) -> bool:
        receipt = self.post_request("getReceipts", {"ids": [receipt_id]}).get(receipt_id)
        return receipt is not None and parse_result(receipt).is_unregistered
