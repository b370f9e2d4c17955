"""Outgoing messages and their senders. Senders are called from jobs, which retry every error but a refusal."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Protocol
from uuid import UUID

from aussitot.jobs.runner import PermanentJobError


class MessageRefusedError(PermanentJobError):
    """The provider refused the message or its recipient for good."""


@dataclass(frozen=True)
class Link:
    label: str
    url: str


@dataclass(frozen=True)
class Attachment:
    file_name: str
    media_type: str
    content: bytes
    url: str | None = None
    """Linked in place of the content when the e-mail would be too large."""


@dataclass(frozen=True, kw_only=True)
class Email:
    """Every string is plain text."""

    message_id: UUID
    """The same on each attempt, so that mailboxes can drop a duplicate."""
    company_name: str
    reply_to: str | None
    recipient: str
    subject: str
    heading: str
    paragraphs: tuple[str, ...]
    """From the greeting on. The closing and the company's name are added."""
    summary_rows: tuple[tuple[str, str], ...] = ()
    """Labels and values, shown in a card. The first row is the prominent one."""
    button: Link | None = None
    attachments: tuple[Attachment, ...] = ()


@dataclass(frozen=True, kw_only=True)
class Sms:
    message_id: UUID
    recipient: str
    """An E.164 number."""
    text: str


@dataclass(frozen=True, kw_only=True)
class PushNotification:
    token: str
    title: str
    body: str
    data: dict[str, str]


@dataclass(frozen=True)
class PushTicket:
    receipt_id: str | None = None
    is_unregistered: bool = False


class EmailSender(Protocol):
    def send_email(self, email: Email) -> None: ...


class SmsSender(Protocol):
    def send_sms(self, sms: Sms) -> None: ...


class PushSender(Protocol):
    def send_notifications(self, notifications: Sequence[PushNotification]) -> list[PushTicket]:
        """Return one ticket a notification, in the same order."""

    def is_device_unregistered(self, receipt_id: str) -> bool:
        """Tell whether the receipt of a notification says that its token is no longer valid."""
