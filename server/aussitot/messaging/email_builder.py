"""Builds the MIME form of a message."""

from collections.abc import Iterable
from datetime import UTC, datetime
from email.headerregistry import Address
from email.message import EmailMessage
from email.policy import SMTP
from uuid import UUID

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from aussitot.messaging.types import Attachment, Email, Link

# Base64 and its line breaks add 37 %, which keeps the whole message under 15 MB.
MAX_ATTACHED_BYTE_COUNT = 10_800_000
SEVEN_BIT_POLICY = SMTP.clone(cte_type="7bit")

templates = Environment(
    loader=PackageLoader("aussitot.messaging"),
    autoescape=select_autoescape(),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


def sanitize_header_text(text: str) -> str:
    """Remove line breaks, and break RFC 2047 markers, which the header parser would decode into any character."""
    return " ".join(text.split()).replace("=?", "= ?")


def create_message(message_id: UUID, sender: Address, recipient: str) -> EmailMessage:
    message = EmailMessage(SEVEN_BIT_POLICY)
    message["Message-ID"] = f"<{message_id}@{sender.domain}>"
    message["Date"] = datetime.now(UTC)
    message["From"] = sender
    message["To"] = recipient
    return message


def split_attachments(attachments: Iterable[Attachment]) -> tuple[list[Attachment], list[Link]]:
    """Return the files that fit in the message, in order, and links to the others."""
    attached_files: list[Attachment] = []
    links: list[Link] = []
    byte_count = 0
    for attachment in attachments:
        if attachment.url and byte_count + len(attachment.content) > MAX_ATTACHED_BYTE_COUNT:
            links.append(Link(attachment.file_name, attachment.url))
        else:
            attached_files.append(attachment)
            byte_count += len(attachment.content)
    return attached_files, links


def build_email_message(email: Email, sender_address: str) -> EmailMessage:
    sender = Address(sanitize_header_text(email.company_name), addr_spec=sender_address)
    message = create_message(email.message_id, sender, email.recipient)
    message["Subject"] = sanitize_header_text(email.subject)
    if email.reply_to:
        message["Reply-To"] = email.reply_to

    attached_files, links = split_attachments(email.attachments)
    message.set_content(templates.get_template("email.txt").render(email=email, links=links))
    message.add_alternative(templates.get_template("email.html").render(email=email, links=links), subtype="html")
    for attachment in attached_files:
        maintype, subtype = attachment.media_type.split("/")
        message.add_attachment(attachment.content, maintype=maintype, subtype=subtype, filename=attachment.file_name)
    return message
