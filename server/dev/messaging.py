"""Stand-ins that record SMS and push notifications, and the list behind `GET /dev/messages`."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from typing import Literal

from aussitot.api.schemas import ApiModel
from aussitot.messaging.types import PushNotification, PushTicket, Sms
from dev.smtp_sink import SmtpSink, list_attachment_names, read_body


@dataclass
class RecordingSmsSender:
    messages: list[Sms] = field(default_factory=list)
    error: Exception | None = None
    """Raised instead of recording."""

    def send_sms(self, sms: Sms) -> None:
        if self.error:
            raise self.error
        self.messages.append(sms)


@dataclass
class RecordingPushSender:
    """Uses each token as its own receipt id."""

    notifications: list[PushNotification] = field(default_factory=list)
    unregistered_tokens: set[str] = field(default_factory=set)

    def send_notifications(self, notifications: Sequence[PushNotification]) -> list[PushTicket]:
        self.notifications += notifications
        tokens = [notification.token for notification in notifications]
        return [PushTicket(token, self.is_device_unregistered(token)) for token in tokens]

    def is_device_unregistered(self, receipt_id: str) -> bool:
        return receipt_id in self.unregistered_tokens


class RecordedMessage(ApiModel):
    channel: Literal["email", "sms", "push"]
    recipient: str
    body: str
    subject: str | None = None
    html: str | None = None
    attachments: list[str] | None = None
    data: dict[str, str] | None = None


@dataclass(frozen=True)
class MessageLog:
    smtp_sink: SmtpSink = field(default_factory=SmtpSink)
    sms_sender: RecordingSmsSender = field(default_factory=RecordingSmsSender)
    push_sender: RecordingPushSender = field(default_factory=RecordingPushSender)

    def list_messages(self) -> list[RecordedMessage]:
        """Return the messages of each channel, oldest first."""
        emails = [
            RecordedMessage(
                channel="email",
                recipient=str(message["To"]),
                subject=str(message["Subject"]),
                body=read_body(message),
                html=read_body(message, "html"),
                attachments=list_attachment_names(message),
            )
            for message in self.smtp_sink.messages
        ]
        text_messages = [
            RecordedMessage(channel="sms", recipient=sms.recipient, body=sms.text) for sms in self.sms_sender.messages
        ]
        notifications = [
            RecordedMessage(channel="push", recipient=push.token, subject=push.title, body=push.body, data=push.data)
            for push in self.push_sender.notifications
        ]
        return emails + text_messages + notifications
