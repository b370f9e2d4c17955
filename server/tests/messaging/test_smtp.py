import smtplib
from uuid import uuid4

import pytest

from aussitot.messaging.smtp import SmsGatewaySettings, SmtpEmailSender, SmtpSmsSender
from aussitot.messaging.types import Attachment, Link, MessageRefusedError, Sms
from dev.smtp_sink import list_attachment_names, read_body
from tests.factories.emails import build_email


@pytest.fixture
def deliver_email(smtp_sink):
    """Return a function that sends an e-mail and returns it as the SMTP server received it."""

    def send_and_receive(email):
        SmtpEmailSender(smtp_sink.settings).send_email(email)
        return smtp_sink.messages[-1]

    return send_and_receive


def test_email_comes_from_the_company_and_replies_go_to_the_owner(deliver_email):
    message = deliver_email(build_email(company_name="Lebœuf, père & fils"))

    [sender] = message["From"].addresses
    assert (sender.display_name, sender.addr_spec) == ("Lebœuf, père & fils", "envoi@example.com")
    assert message["Reply-To"] == "atelier@example.com"


@pytest.mark.parametrize("subtype", ["plain", "html"])
def test_each_body_carries_the_button(deliver_email, subtype):
    message = deliver_email(build_email(button=Link("Signer", "https://example.com/sign/abc")))

    assert "https://example.com/sign/abc" in read_body(message, subtype)


def test_markup_in_a_paragraph_stays_text(deliver_email):
    message = deliver_email(build_email(paragraphs=("<b>A & B</b>",)))

    assert "&lt;b&gt;A &amp; B&lt;/b&gt;" in read_body(message, "html")
    assert "<b>A & B</b>" in read_body(message)


@pytest.mark.parametrize(
    "text", ["A\r\nCc: other@example.com", "A\u2028Cc: other@example.com", "=?utf-8?q?A=0D=0ACc:_other@example.com?="]
)
def test_user_text_adds_no_header(deliver_email, text):
    message = deliver_email(build_email(company_name=text, subject=text))

    assert message["Cc"] is None
    assert [sender.addr_spec for sender in message["From"].addresses] == ["envoi@example.com"]


def test_second_attempt_has_the_same_message_id(deliver_email):
    email = build_email()

    assert deliver_email(email)["Message-ID"] == deliver_email(email)["Message-ID"]


def test_file_that_would_exceed_15_megabytes_becomes_a_link(deliver_email):
    attachments = (
        Attachment("Devis.pdf", "application/pdf", b"0"),
        Attachment("Decennale.pdf", "application/pdf", bytes(11_000_000), "https://example.com/decennale"),
        Attachment("Kbis.pdf", "application/pdf", b"0", "https://example.com/kbis"),
    )

    message = deliver_email(build_email(attachments=attachments))

    assert list_attachment_names(message) == ["Devis.pdf", "Kbis.pdf"]
    assert "https://example.com/decennale" in read_body(message)


@pytest.mark.parametrize(
    ("reply", "error_class"), [("550 No such user", MessageRefusedError), ("451 Try later", smtplib.SMTPDataError)]
)
def test_only_a_5xx_reply_is_a_permanent_failure(deliver_email, smtp_sink, reply, error_class):
    smtp_sink.refusal = reply

    with pytest.raises(error_class):
        deliver_email(build_email())


def test_server_without_starttls_gets_no_message(smtp_sink):
    sender = SmtpEmailSender(smtp_sink.settings.model_copy(update={"smtp_security": "starttls"}))

    with pytest.raises(smtplib.SMTPNotSupportedError):
        sender.send_email(build_email())


def test_sms_is_a_plain_email_to_the_gateway(smtp_sink):
    settings = SmsGatewaySettings(**dict(smtp_sink.settings), sms_address_pattern="00{number}@sms.example.com")

    SmtpSmsSender(settings).send_sms(Sms(message_id=uuid4(), recipient="+33639981234", text="Devis à signer"))

    [message] = smtp_sink.messages
    assert (message["To"], read_body(message)) == ("0033639981234@sms.example.com", "Devis à signer\n")
