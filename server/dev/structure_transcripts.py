"""Reads one JSON dictation case a line on standard input, and prints one JSON result a line."""

import json
import sys
from decimal import Decimal
from typing import Any
from uuid import uuid4

from aussitot.dictation.structuring.structurer import RuleBasedStructurer
from aussitot.dictation.structuring.types import LibraryEntry, StructuredQuote, StructuringContext
from aussitot.dictation.transcript import Transcript
from aussitot.pricing.types import LineKind, Unit

JsonObject = dict[str, Any]


def build_context(case: JsonObject) -> StructuringContext:
    library = tuple(
        LibraryEntry(
            id=uuid4(),
            label=item["label"],
            unit=Unit(item["unit"]),
            unit_price_ht=item["unit_price_cents"],
            vat_rate=Decimal(item["vat_rate"]),
            kind=LineKind.SUPPLY,
        )
        for item in case["library"]
    )
    return StructuringContext(case["trade"], Decimal(case["default_vat_rate"]), library=library)


def serialize_quote(quote: StructuredQuote) -> str:
    lines = [
        {
            "label": line.label,
            "quantity": line.qty,
            "unit": line.unit,
            "unit_price_cents": line.unit_price_ht,
            "vat_rate": line.vat_rate,
            "needs_review": line.review_reason is not None,
        }
        for line in quote.lines
    ]
    result = {
        "lines": lines,
        "client_name": quote.client_name,
        "discount_percent": quote.discount_percent,
        "deposit_percent": quote.deposit_percent,
        "validity_days": quote.validity_days,
    }
    return json.dumps(result, default=str)


def main() -> None:
    structurer = RuleBasedStructurer()
    for input_line in sys.stdin:
        case = json.loads(input_line)
        quote = structurer.structure_transcript(Transcript(case["transcript"]), build_context(case))
        print(serialize_quote(quote))


if __name__ == "__main__":
    main()
