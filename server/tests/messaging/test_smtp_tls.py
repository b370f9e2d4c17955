import ssl
from datetime import UTC, datetime, timedelta
from ipaddress import ip_address

import pytest
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult
from cryptography import x509
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

from aussitot.messaging.smtp import SmtpEmailSender, SmtpSettings
from dev.smtp_sink import HOST, SmtpSink
from tests.factories.emails import build_email


@pytest.fixture
def certificate_path(tmp_path):
    """A self-signed certificate for loopback, followed by its key."""
    key = ec.generate_private_key(ec.SECP256R1())
    name = x509.Name.from_rfc4514_string("CN=SMTP sink")
    now = datetime.now(UTC)
    certificate = (
        x509.CertificateBuilder()
        .subject_name(name)
        .issuer_name(name)
        .public_key(key.public_key())
        .serial_number(1)
        .not_valid_before(now - timedelta(days=1))
        .not_valid_after(now + timedelta(days=1))
        .add_extension(x509.SubjectAlternativeName([x509.IPAddress(ip_address(HOST))]), critical=False)
        .sign(key, SHA256())
    )
    path = tmp_path / "certificate.pem"
    key_pem = key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
    path.write_bytes(certificate.public_bytes(Encoding.PEM) + key_pem)
    return path


def check_credentials(_server, _session, _envelope, _mechanism, credentials):
    return AuthResult(success=credentials == (b"user", b"password"))


@pytest.fixture(params=["starttls", "tls"])
def tls_sink(request, certificate_path):
    sink = SmtpSink()
    overrides = {"smtp_security": request.param, "smtp_username": "user", "smtp_password": "password"}
    sink.settings = SmtpSettings(**dict(sink.settings) | overrides)
    context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    context.load_cert_chain(certificate_path)
    options = {
        "starttls": {"tls_context": context, "auth_required": True},
        # aiosmtpd counts only STARTTLS as encryption.
        "tls": {"ssl_context": context, "auth_require_tls": False},
    }[request.param]
    controller = Controller(sink, HOST, sink.settings.smtp_port, authenticator=check_credentials, **options)
    controller.start()
    yield sink
    controller.stop()


def test_email_goes_through_a_trusted_server(tls_sink, certificate_path, monkeypatch):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))

    SmtpEmailSender(tls_sink.settings).send_email(build_email())

    assert len(tls_sink.messages) == 1


def test_untrusted_certificate_is_refused(tls_sink):
    with pytest.raises(ssl.SSLCertVerificationError):
        SmtpEmailSender(tls_sink.settings).send_email(build_email())
