import re
from datetime import date
from typing import Annotated

from pydantic import BaseModel, ConfigDict, Field, field_validator
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticCustomError

Name = Annotated[str, Field(min_length=1, max_length=200)]
ShortText = Annotated[str, Field(max_length=500)]
# A mistyped year would be frozen into an issued document.
InputDate = Annotated[date, Field(ge=date(2000, 1, 1), le=date(2099, 12, 31))]


def to_json_name(field_name: str) -> str:
    """Return the camelCase name with its tax suffix in upper case: `unit_price_ht` gives `unitPriceHT`."""
    return re.sub(r"(Ht|Ttc|Vat)$", lambda match: match[0].upper(), to_camel(field_name))


class ApiModel(BaseModel):
    """Base of every request and response body."""

    model_config = ConfigDict(
        alias_generator=to_json_name,
        validate_by_name=True,
        from_attributes=True,
        str_strip_whitespace=True,
    )

    @field_validator("*")
    @classmethod
    def reject_nul_character(cls, value: object) -> object:
        # PostgreSQL cannot store U+0000 in text.
        if isinstance(value, str) and "\0" in value:
            raise PydanticCustomError("invalid_character", "text must not contain U+0000")
        return value
