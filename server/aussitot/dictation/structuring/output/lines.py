"""Turns segments into priced lines that respect the line limits."""

from collections.abc import Sequence
from dataclasses import replace
from decimal import ROUND_HALF_UP, Decimal

from aussitot.dictation.structuring.chunks import Tag
from aussitot.dictation.structuring.library import LABOUR_STEM, SUPPLY_ACTIONS, extract_search_terms
from aussitot.dictation.structuring.output.labels import build_label
from aussitot.dictation.structuring.output.review import find_review_reason, has_unused_number
from aussitot.dictation.structuring.parsing.quote_fields import QuoteFields
from aussitot.dictation.structuring.segmentation.interpretation import Segment
from aussitot.dictation.structuring.segmentation.roles import SIZE_UNITS, TIME_UNITS
from aussitot.dictation.structuring.types import StructuredLine, StructuringContext
from aussitot.dictation.structuring.vocabulary.words import is_action, is_plural
from aussitot.pricing.rounding import round_cents
from aussitot.pricing.types import (
    MAX_LABEL_LENGTH,
    MAX_LINE_COUNT,
    MAX_QUANTITY,
    MAX_TOTAL_CENTS,
    MAX_UNIT_PRICE_CENTS,
    LineKind,
    ReviewReason,
    Unit,
)

STANDARD_VAT_RATE = Decimal(20)
BOILER_STEM = "chaudier"
FOSSIL_FUEL_STEMS = frozenset({"gaz", "fioul", "fuel", "mazout", "condensation", "propan"})
# "Bloc-porte 3 à 160" is a count, although the noun is singular.
MAX_SINGULAR_COUNT = 6


def build_lines(
    segments: Sequence[Segment], fields: QuoteFields, context: StructuringContext, display_text: str
) -> tuple[StructuredLine, ...]:
    """A number outside every line flags the line before it, or the first line, and joins its source text."""
    line_segments = [segment for segment in segments if segment.is_line][:MAX_LINE_COUNT]
    groups = [[segment] for segment in line_segments]
    quantities = {segment.quantity.chunk.key for segment in line_segments if segment.quantity}
    line_count = 0
    for segment in segments if groups else ():
        line_count += segment.is_line
        is_restated = segment.quantity is not None and not segment.price and segment.quantity.chunk.key in quantities
        if line_count > MAX_LINE_COUNT or (not (segment.is_line or is_restated) and has_unused_number(segment)):
            groups[min(max(line_count, 1), MAX_LINE_COUNT) - 1].append(segment)
    lines: list[StructuredLine] = []
    for group in groups:
        line = _build_line(group[0], fields, context, _extract_source_text(group, display_text))
        if len(group) > 1 and line.review_reason is None:
            line = replace(line, review_reason=ReviewReason.UNUSED_NUMBER)
        if lines and lines[-1].unit in SIZE_UNITS and _omits_unit(group[0]):
            line = replace(line, unit=lines[-1].unit)
        lines.append(line)
    return _enforce_limits(lines)


def _omits_unit(segment: Segment) -> bool:
    """Whether the quantity counts nothing, like the 18 of "doublage 42 m² à 40, plafond 18 à 45"."""
    quantity = segment.quantity
    if quantity is None or quantity.chunk.unit or quantity.chunk.value <= MAX_SINGULAR_COUNT:
        return False
    has_plural = any(is_plural(chunk.key) for element in segment.descriptions for chunk in element.chunks)
    return (
        not has_plural
        and segment.price is not None
        and segment.price.chunk.unit is None
        and quantity.element.following.tag is not Tag.WORD
    )


def _extract_source_text(segments: Sequence[Segment], display_text: str) -> str:
    elements = [element for segment in segments for element in segment.elements]
    first = min(elements, key=lambda element: element.head.start)
    start = first.lead[-len(first.link_keys)].start if first.link_keys else first.head.start
    end = max(element.chunks[-1].end for element in elements)
    return display_text[start:end][:MAX_LABEL_LENGTH]


def _build_line(segment: Segment, fields: QuoteFields, context: StructuringContext, source_text: str) -> StructuredLine:
    match = segment.library_match
    label = build_label(segment)
    label_terms = extract_search_terms(label)
    if match and set(label_terms.stems) <= set(extract_search_terms(match.entry.label).stems):
        label = match.entry.label if label_terms.numbers <= extract_search_terms(match.entry.label).numbers else label
    unit = _resolve_unit(segment)
    is_labour = unit in TIME_UNITS or LABOUR_STEM in label_terms.stems or any(map(is_action, label_terms.stems[:1]))
    line = StructuredLine(
        label=label,
        qty=_resolve_quantity(segment),
        unit=unit,
        unit_price_ht=match.entry.unit_price_ht if match else 0,
        vat_rate=_resolve_vat_rate(segment, label, fields, context),
        kind=match.entry.kind if match else LineKind.LABOUR if is_labour else LineKind.SUPPLY,
        source_text=source_text,
        review_reason=find_review_reason(segment),
        library_item_id=match.entry.id if match else None,
    )
    if segment.price is None:
        return line
    price = segment.price.chunk
    includes_vat = fields.includes_vat if price.includes_vat is None else price.includes_vat
    divisor = 1 + line.vat_rate / 100 if includes_vat and not context.is_vat_exempt else 1
    return _apply_price(line, segment, round_cents(price.value * 100 / divisor), price.is_total)


def _resolve_quantity(segment: Segment) -> Decimal:
    """Return the quantity with at most 3 decimals and no trailing zeros."""
    implied_quantity = segment.price.chunk.item_count if segment.price else Decimal(1)
    quantity = segment.quantity.chunk.value if segment.quantity else implied_quantity
    return Decimal(int((quantity * 1000).to_integral_value(ROUND_HALF_UP))) / 1000


def _is_flat_rate(segment: Segment) -> bool:
    price_unit = segment.price.chunk.unit if segment.price else None
    has_flat_rate_word = any(Tag.FLAT_RATE in element.cue_tags for element in segment.elements)
    return price_unit is Unit.FLAT_RATE or (has_flat_rate_word and price_unit is None)


def _resolve_unit(segment: Segment) -> Unit:
    quantity_unit = segment.quantity.element.head.unit if segment.quantity else None
    price_unit = segment.price.chunk.unit if segment.price else None
    library_unit = segment.library_match.entry.unit if segment.library_match else None
    is_single_item = any(element.is_single_item for element in segment.descriptions)
    is_counted = segment.quantity is not None or is_single_item or _resolve_quantity(segment) != 1
    return quantity_unit or price_unit or library_unit or (Unit.PIECE if is_counted else Unit.FLAT_RATE)


def _resolve_vat_rate(segment: Segment, label: str, fields: QuoteFields, context: StructuringContext) -> Decimal:
    dictated_rates = [element.head.value for element in segment.elements if element.head.tag is Tag.VAT_RATE]
    if dictated_rate := dictated_rates[-1] if dictated_rates else fields.vat_rate:
        return dictated_rate
    if _is_new_fossil_fuel_boiler(label):
        return STANDARD_VAT_RATE
    return segment.library_match.entry.vat_rate if segment.library_match else context.default_vat_rate


def _is_new_fossil_fuel_boiler(label: str) -> bool:
    """Supplying or fitting such a boiler has no reduced rate; servicing or removing one does."""
    new_equipment = label.rpartition(" par ")[2]
    phrase_stems = (extract_search_terms(phrase).stems for phrase in new_equipment.split(", "))
    subjects = [next((stem for stem in stems if stem not in SUPPLY_ACTIONS), "") for stems in phrase_stems]
    burns_fossil_fuel = not FOSSIL_FUEL_STEMS.isdisjoint(extract_search_terms(new_equipment).stems)
    return BOILER_STEM in subjects and burns_fossil_fuel and not any(map(is_action, subjects))


def _apply_price(line: StructuredLine, segment: Segment, cents: int, is_total: bool) -> StructuredLine:
    if not _is_flat_rate(segment):
        if not is_total:
            return replace(line, unit_price_ht=cents)
        if 0 < line.qty <= MAX_QUANTITY and cents % line.qty == 0:
            return replace(line, unit_price_ht=int(cents / line.qty))
    # The quantity leaves its column, so the label keeps it for the client.
    label = build_label(segment, includes_quantity=line.qty != 1)
    return replace(line, label=label, qty=Decimal(1), unit=Unit.FLAT_RATE, unit_price_ht=cents)


def _enforce_limits(lines: Sequence[StructuredLine]) -> tuple[StructuredLine, ...]:
    """Reset and flag each quantity or price that the quote could not store."""
    valid_lines = []
    total_cents = Decimal(0)
    for line in lines:
        if not 0 < line.qty <= MAX_QUANTITY:
            line = replace(line, qty=Decimal(1), review_reason=ReviewReason.UNCERTAIN_NUMBER)
        line_cents = line.qty * line.unit_price_ht * (1 + line.vat_rate / 100)
        if line.unit_price_ht > MAX_UNIT_PRICE_CENTS or total_cents + line_cents > MAX_TOTAL_CENTS:
            line = replace(line, unit_price_ht=0, review_reason=ReviewReason.UNCERTAIN_NUMBER)
        else:
            total_cents += line_cents
        valid_lines.append(line)
    return tuple(valid_lines)
