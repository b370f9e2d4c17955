from decimal import Decimal
from uuid import uuid4

from aussitot.dictation.structuring.structurer import RuleBasedStructurer
from aussitot.dictation.structuring.types import LibraryEntry, StructuringContext
from aussitot.dictation.transcript import Transcript
from aussitot.pricing.types import LineKind, Unit


def build_library_entry(label, unit="u", unit_price_ht=5000, vat_rate="10"):
    return LibraryEntry(uuid4(), label, Unit(unit), unit_price_ht, Decimal(vat_rate), LineKind.SUPPLY)


def structure_transcript(transcript, library=(), is_vat_exempt=False):
    context = StructuringContext(Decimal(10), is_vat_exempt, tuple(library))
    return RuleBasedStructurer().structure_transcript(transcript, context)


def structure_text(text, **context_fields):
    return structure_transcript(Transcript(text), **context_fields)


def list_amounts(quote):
    return [(str(line.qty), line.unit, line.unit_price_ht) for line in quote.lines]


def list_labels(quote):
    return [line.label for line in quote.lines]


def list_vat_rates(quote):
    return [str(line.vat_rate) for line in quote.lines]


def list_review_reasons(quote):
    return [line.review_reason for line in quote.lines]
