"""JSON forms of pricing values: money is integer cents and a VAT rate is a number."""

from decimal import Decimal
from typing import Annotated

from pydantic import AfterValidator, Field, PlainSerializer, WithJsonSchema
from pydantic_core import PydanticCustomError, PydanticKnownError

from aussitot.api.schemas import ApiModel
from aussitot.pricing.types import MAX_LABEL_LENGTH, MAX_QUANTITY, MAX_UNIT_PRICE_CENTS, VAT_RATES


def validate_vat_rate(rate: Decimal) -> Decimal:
    if rate not in VAT_RATES:
        raise PydanticCustomError("invalid_vat_rate", "VAT rate must be 5.5, 10 or 20")
    return VAT_RATES[VAT_RATES.index(rate)]


def fix_decimal_scale(decimal_place_count: int) -> AfterValidator:
    """Pydantic's `decimal_places` lets through any number of trailing zeros, and exponents that underflow."""

    def rescale_decimal(value: Decimal) -> Decimal:
        rescaled_value = abs(round(value, decimal_place_count))
        if rescaled_value != value:
            raise PydanticKnownError("decimal_max_places", {"decimal_places": decimal_place_count})
        return rescaled_value

    return AfterValidator(rescale_decimal)


def format_decimal(value: Decimal) -> str:
    """Write `value` without exponent or trailing zeros."""
    return f"{value.normalize():f}"


DECIMAL_STRING_SERIALIZER = PlainSerializer(format_decimal, when_used="json")

Label = Annotated[str, Field(min_length=1, max_length=MAX_LABEL_LENGTH)]
UnitPrice = Annotated[int, Field(ge=0, le=MAX_UNIT_PRICE_CENTS, strict=True)]
Quantity = Annotated[
    Decimal,
    Field(gt=0, le=MAX_QUANTITY),
    fix_decimal_scale(3),
    DECIMAL_STRING_SERIALIZER,
    WithJsonSchema({"type": "string", "pattern": r"^[0-9]{1,5}(\.[0-9]{1,3})?$"}),
]
Percent = Annotated[
    Decimal,
    Field(ge=0, le=100),
    fix_decimal_scale(2),
    DECIMAL_STRING_SERIALIZER,
    WithJsonSchema({"type": "string", "pattern": r"^[0-9]{1,3}(\.[0-9]{1,2})?$"}),
]
VatRate = Annotated[
    Decimal,
    AfterValidator(validate_vat_rate),
    PlainSerializer(float, when_used="json"),
    WithJsonSchema({"type": "number", "enum": [float(rate) for rate in VAT_RATES]}),
]


class VatSubtotalRead(ApiModel):
    rate: VatRate
    base: int
    vat: int


class TotalsRead(ApiModel):
    vat_breakdown: list[VatSubtotalRead]
    discount_ht: int
    total_ht: int
    """Net of the discount."""
    total_vat: int
    total_ttc: int
