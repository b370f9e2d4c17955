"""Company and bank identifiers, normalized from what users type. A blank value becomes None."""

from collections.abc import Callable
from typing import Annotated

from pydantic import AfterValidator, Field
from pydantic_core import PydanticCustomError
from stdnum import bic, iban
from stdnum.eu import vat
from stdnum.exceptions import InvalidChecksum, ValidationError
from stdnum.fr import siren, siret

SIREN_LENGTH = 9


def create_identifier_validator(validate: Callable[[str], str]) -> AfterValidator:
    """Wrap a python-stdnum `validate` function so that its errors carry a field error code."""

    def normalize_identifier(value: str | None) -> str | None:
        if not value:
            return None
        try:
            return validate("".join(value.split()))
        except InvalidChecksum as error:
            raise PydanticCustomError("invalid_checksum", "identifier has a wrong checksum") from error
        except ValidationError as error:
            raise PydanticCustomError("invalid_format", "identifier has a wrong length or format") from error

    return AfterValidator(normalize_identifier)


def validate_siren(value: str) -> str:
    """Accept a SIRET too, since business cards print it in place of the SIREN that it starts with."""
    if len(siren.compact(value)) > SIREN_LENGTH:
        return siret.validate(value)[:SIREN_LENGTH]
    return siren.validate(value)


OptionalIdentifier = Annotated[str | None, Field(max_length=60)]
OptionalSiren = Annotated[OptionalIdentifier, create_identifier_validator(validate_siren)]
OptionalSiret = Annotated[OptionalIdentifier, create_identifier_validator(siret.validate)]
OptionalIban = Annotated[OptionalIdentifier, create_identifier_validator(iban.validate)]
OptionalBic = Annotated[OptionalIdentifier, create_identifier_validator(bic.validate)]
OptionalVatNumber = Annotated[OptionalIdentifier, create_identifier_validator(vat.validate)]
