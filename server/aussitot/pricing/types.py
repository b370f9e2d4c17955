"""Value types and limits of priced lines."""

from decimal import Decimal
from enum import StrEnum

VAT_RATES = (Decimal("5.5"), Decimal(10), Decimal(20))
MAX_QUANTITY = Decimal(99_999)
MAX_UNIT_PRICE_CENTS = 999_999_999
MAX_TOTAL_CENTS = 99_999_999_999
MAX_LINE_COUNT = 200
MAX_LABEL_LENGTH = 2_000


class Unit(StrEnum):
    PIECE = "u"
    SQUARE_METRE = "m²"
    LINEAR_METRE = "ml"
    CUBIC_METRE = "m³"
    HOUR = "h"
    DAY = "j"
    FLAT_RATE = "forfait"


class LineKind(StrEnum):
    LABOUR = "labour"
    SUPPLY = "supply"


class VatRegime(StrEnum):
    STANDARD = "standard"
    EXEMPT = "exempt"
    REVERSE_CHARGE = "reverse_charge"


class ReviewReason(StrEnum):
    MISSING_PRICE = "missing_price"
    MISSING_QUANTITY = "missing_quantity"
    UNCERTAIN_NUMBER = "uncertain_number"
    UNCERTAIN_LIBRARY_MATCH = "uncertain_library_match"
    UNUSED_NUMBER = "unused_number"
