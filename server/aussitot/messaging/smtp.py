"""E-mail and SMS through the operator's SMTP server."""

import smtplib
import ssl
from contextlib import closing, suppress
from dataclasses import dataclass
from email.headerregistry import Address
from email.message import EmailMessage
from typing import Literal

from pydantic import EmailStr, Field, SecretStr

from aussitot.config import EnvironmentSettings
from aussitot.messaging.email_builder import build_email_message, create_message
from aussitot.messaging.types import Email, MessageRefusedError, Sms

TIMEOUT_SECONDS = 30
FIRST_PERMANENT_REPLY_CODE = 500


class SmtpSettings(EnvironmentSettings):
    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
    smtp_sender_address: EmailStr


class SmsGatewaySettings(SmtpSettings):
    sms_address_pattern: str = Field(pattern=r"^[^@\s]*\{number\}[^@\s]*@[^@\s]+$")
    """Such as `{number}@sms.example.com`, where `{number}` is the international number without its plus sign."""


def connect_to_server(settings: SmtpSettings) -> smtplib.SMTP:
    host, port = settings.smtp_host, settings.smtp_port
    if settings.smtp_security == "tls":
        return smtplib.SMTP_SSL(host, port, timeout=TIMEOUT_SECONDS, context=ssl.create_default_context())
    return smtplib.SMTP(host, port, timeout=TIMEOUT_SECONDS)


def is_permanent_refusal(error: smtplib.SMTPException) -> bool:
    if isinstance(error, smtplib.SMTPRecipientsRefused):
        return all(code >= FIRST_PERMANENT_REPLY_CODE for code, _reply in error.recipients.values())
    if isinstance(error, smtplib.SMTPDataError):
        return error.smtp_code >= FIRST_PERMANENT_REPLY_CODE
    return isinstance(error, smtplib.SMTPNotSupportedError)


def submit_message(settings: SmtpSettings, message: EmailMessage) -> None:
    with closing(connect_to_server(settings)) as connection:
        if settings.smtp_security == "starttls":
            # Without a context, smtplib does not verify the certificate.
            connection.starttls(context=ssl.create_default_context())
        if settings.smtp_username:
            connection.login(settings.smtp_username, settings.smtp_password.get_secret_value())
        try:
            connection.send_message(message)
        except smtplib.SMTPException as error:
            if is_permanent_refusal(error):
                raise MessageRefusedError(f"SMTP server refused Message-ID={message['Message-ID']}") from error
            raise
        # The message is accepted: a failed QUIT must not make the job send it again.
        with suppress(OSError):
            connection.quit()


@dataclass(frozen=True)
class SmtpEmailSender:
    settings: SmtpSettings

    def send_email(self, email: Email) -> None:
        submit_message(self.settings, build_email_message(email, self.settings.smtp_sender_address))


@dataclass(frozen=True)
class SmtpSmsSender:
    """Sends the text as the body of a plain e-mail to an e-mail-to-SMS gateway."""

    settings: SmsGatewaySettings

    def send_sms(self, sms: Sms) -> None:
        gateway_address = self.settings.sms_address_pattern.replace("{number}", sms.recipient.removeprefix("+"))
        message = create_message(sms.message_id, Address(addr_spec=self.settings.smtp_sender_address), gateway_address)
        message.set_content(sms.text)
        submit_message(self.settings, message)
