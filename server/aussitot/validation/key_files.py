"""Settings that name a key file. A file in the wrong format stops the start-up, not the first purchase."""

from pathlib import Path
from typing import Annotated

from cryptography.hazmat.primitives.serialization import load_pem_private_key
from cryptography.x509 import load_der_x509_certificate
from pydantic import AfterValidator, FilePath


def validate_private_key(path: Path) -> Path:
    load_pem_private_key(path.read_bytes(), password=None)
    return path


def validate_certificate(path: Path) -> Path:
    load_der_x509_certificate(path.read_bytes())
    return path


PemPrivateKeyPath = Annotated[FilePath, AfterValidator(validate_private_key)]
DerCertificatePath = Annotated[FilePath, AfterValidator(validate_certificate)]
