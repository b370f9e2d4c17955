"""Keys and certificates in the formats in which Apple and Google deliver them."""

import json
from base64 import b64encode
from datetime import UTC, datetime, timedelta
from functools import cache

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec, rsa
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

GOOGLE_TOKEN_URL = "https://oauth2.example.com/token"
APPLE_INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1"
APPLE_LEAF_OID = "1.2.840.113635.100.6.11.1"


@cache
def get_ec_key(key_name):
    return ec.generate_private_key(ec.SECP256R1())


@cache
def get_rsa_key(key_name):
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


def encode_private_key(private_key):
    return private_key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()).decode()


@cache
def get_certificate(subject, issuer, marker_oid=None):
    """Return, as DER, the certificate of the key named `subject`, signed by the key named `issuer`."""
    public_key = get_ec_key(subject).public_key()
    is_authority = marker_oid != APPLE_LEAF_OID
    key_usage = x509.KeyUsage(
        digital_signature=True,
        key_cert_sign=is_authority,
        crl_sign=is_authority,
        content_commitment=False,
        key_encipherment=False,
        data_encipherment=False,
        key_agreement=False,
        encipher_only=False,
        decipher_only=False,
    )
    builder = (
        x509.CertificateBuilder()
        .subject_name(x509.Name.from_rfc4514_string(f"CN={subject}"))
        .issuer_name(x509.Name.from_rfc4514_string(f"CN={issuer}"))
        .public_key(public_key)
        .serial_number(x509.random_serial_number())
        .not_valid_before(datetime.now(UTC) - timedelta(days=1))
        .not_valid_after(datetime.now(UTC) + timedelta(days=1))
        .add_extension(x509.BasicConstraints(ca=is_authority, path_length=None), critical=True)
        .add_extension(key_usage, critical=True)
        .add_extension(x509.SubjectKeyIdentifier.from_public_key(public_key), critical=False)
        .add_extension(x509.AuthorityKeyIdentifier.from_issuer_public_key(get_ec_key(issuer).public_key()), False)
    )
    if marker_oid:
        builder = builder.add_extension(x509.UnrecognizedExtension(x509.ObjectIdentifier(marker_oid), b"\5\0"), False)
    return builder.sign(get_ec_key(issuer), hashes.SHA256()).public_bytes(Encoding.DER)


def sign_app_store_payload(payload, root_name="root"):
    chain = [
        get_certificate("leaf", "intermediate", APPLE_LEAF_OID),
        get_certificate("intermediate", root_name, APPLE_INTERMEDIATE_OID),
        get_certificate(root_name, root_name),
    ]
    headers = {"x5c": [b64encode(certificate).decode() for certificate in chain]}
    return jwt.encode(payload, jwt.Key.load(get_ec_key("leaf"), "ES256"), headers=headers)


def write_apple_key(path):
    path.write_text(encode_private_key(get_ec_key("developer")))
    return path


def write_root_certificate(path):
    path.write_bytes(get_certificate("root", "root"))
    return path


def write_service_account(path):
    private_key = encode_private_key(get_rsa_key("service-account"))
    account = {"client_email": "billing@example.com", "token_uri": GOOGLE_TOKEN_URL, "private_key": private_key}
    path.write_text(json.dumps(account))
    return path
