"""Decides whether the user should check a line, and why."""

from aussitot.dictation.structuring.chunks import Tag
from aussitot.dictation.structuring.output.second_readings import has_second_reading
from aussitot.dictation.structuring.segmentation import costs
from aussitot.dictation.structuring.segmentation.interpretation import MEASURED_UNITS, Segment
from aussitot.dictation.structuring.segmentation.plausibility import (
    is_restatement,
)
from aussitot.dictation.structuring.segmentation.roles import SIZE_UNITS, TIME_UNITS, Amount
from aussitot.dictation.structuring.vocabulary.tables import GENERIC_STEMS
from aussitot.dictation.structuring.vocabulary.words import is_plural
from aussitot.pricing.types import ReviewReason, Unit


def find_review_reason(segment: Segment) -> ReviewReason | None:
    """Return the most serious reason that applies."""
    quantity, price, match = segment.quantity, segment.price, segment.library_match
    if price is None and match is None:
        return ReviewReason.MISSING_PRICE
    if quantity is None and _expects_quantity(segment):
        return ReviewReason.MISSING_QUANTITY
    if segment.is_ambiguous or _has_uncertain_value(segment) or has_second_reading(segment):
        return ReviewReason.UNCERTAIN_NUMBER
    if has_unused_number(segment):
        return ReviewReason.UNUSED_NUMBER
    return ReviewReason.UNCERTAIN_LIBRARY_MATCH if match and not match.is_certain else None


def has_unused_number(segment: Segment) -> bool:
    tags = {element.head.tag for element in segment.elements}
    if Tag.UNUSED_NUMBER in tags:
        return True
    if not segment.is_line:
        return bool(segment.quantity or segment.price) or Tag.VAT_RATE in tags
    return any(_is_doubtful_leftover(amount, segment) for amount in segment.other_amounts)


def _is_doubtful_leftover(amount: Amount, segment: Segment) -> bool:
    """A number left in the label may be the missing quantity, or the price of an item that the next word ends."""
    if amount.costs.specification <= costs.NEGLIGIBLE or is_restatement(amount, segment.quantity, segment.price):
        return False
    may_end_line = amount.costs.price < amount.costs.specification and amount.element.following.tag is Tag.WORD
    rivals_count = 0 < amount.costs.quantity <= costs.SLIGHT
    may_be_quantity = segment.quantity is None or (rivals_count and segment.quantity.chunk.unit is None)
    return amount.costs.specification >= costs.DOUBTFUL or may_be_quantity or may_end_line


def _expects_quantity(segment: Segment) -> bool:
    price, match = segment.price, segment.library_match
    if price is None:
        return match is not None and match.entry.unit in (*SIZE_UNITS, *TIME_UNITS)
    if price.chunk.unit in MEASURED_UNITS:
        return True
    is_single_item = any(description.is_single_item for description in segment.descriptions)
    if is_single_item or price.chunk.is_total or price.chunk.unit is Unit.FLAT_RATE:
        return False
    is_plural_item = any(
        is_plural(item.head.key) and GENERIC_STEMS.isdisjoint(item.stems) for item in segment.descriptions[:1]
    )
    link = price.element.last_link
    return price.chunk.unit is Unit.PIECE or link == "x" or (is_plural_item and link == "a")


def _has_uncertain_value(segment: Segment) -> bool:
    values = [element.head for element in segment.elements if not element.is_description]
    values += [amount.chunk for amount in (segment.quantity, segment.price) if amount]
    return any(value.is_uncertain for value in values)
