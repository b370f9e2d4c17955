"""Phone numbers and e-mail addresses, normalized from what users type. A blank value becomes None."""

from typing import Annotated

import phonenumbers
from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, Field
from pydantic_core import PydanticCustomError

# Overseas numbers are dialled like mainland ones but have their own country codes.
FRENCH_PHONE_REGIONS = ("FR", "RE", "GP", "MQ", "GF", "YT", "PM")


def normalize_phone(value: str | None) -> str | None:
    if not value:
        return None
    invalid_phone_error = PydanticCustomError("invalid_phone", "value is not a phone number")
    try:
        candidates = [phonenumbers.parse("".join(value.split()), region) for region in FRENCH_PHONE_REGIONS]
    except phonenumbers.NumberParseException as error:
        raise invalid_phone_error from error
    # A range that the library does not know, such as a newly opened one, is read as mainland.
    number = next(filter(phonenumbers.is_valid_number, candidates), candidates[0])
    if not phonenumbers.is_possible_number(number):
        raise invalid_phone_error
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


def normalize_email(value: str | None) -> str | None:
    if not value:
        return None
    try:
        address = validate_email(value, check_deliverability=False, allow_smtputf8=False)
    except EmailNotValidError as error:
        raise PydanticCustomError("invalid_email", "value is not a valid e-mail address") from error
    return address.normalized.lower()


OptionalPhone = Annotated[str | None, Field(max_length=40), AfterValidator(normalize_phone)]
OptionalEmail = Annotated[str | None, Field(max_length=254), AfterValidator(normalize_email)]
