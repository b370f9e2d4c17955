"""A real SMTP server on loopback that keeps what it receives."""

import socket
from email import message_from_bytes, policy
from email.message import EmailMessage
from typing import Self

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

from aussitot.messaging.smtp import SmtpSettings

HOST = "127.0.0.1"


def find_free_port() -> int:
    with socket.create_server((HOST, 0)) as probe:
        return int(probe.getsockname()[1])


def create_sink_settings(port: int) -> SmtpSettings:
    return SmtpSettings(
        smtp_host=HOST,
        smtp_port=port,
        smtp_security="none",
        smtp_username=None,
        smtp_sender_address="envoi@example.com",
    )


def read_body(message: EmailMessage, subtype: str = "plain") -> str:
    body = message.get_body((subtype,))
    return body.get_content().replace("\r\n", "\n") if body else ""


def list_attachment_names(message: EmailMessage) -> list[str]:
    return [attachment.get_filename("") for attachment in message.iter_attachments()]


class SmtpSink:
    def __init__(self) -> None:
        self.messages: list[EmailMessage] = []
        self.refusal: str | None = None
        """An SMTP reply, such as `550 No such user`, given instead of accepting a message."""
        self.controller: Controller | None = None
        self.settings = create_sink_settings(find_free_port())

    def __enter__(self) -> Self:
        self.start()
        return self

    def __exit__(self, *_exception_info: object) -> None:
        self.stop()

    def start(self) -> None:
        self.controller = Controller(self, hostname=HOST, port=self.settings.smtp_port, server_hostname="localhost")
        self.controller.start()

    def stop(self) -> None:
        if self.controller:
            self.controller.stop()
            self.controller = None

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        if self.refusal:
            return self.refusal
        self.messages.append(message_from_bytes(envelope.original_content or b"", policy=policy.default))
        return "250 OK"
