"""Decides whether the user should check a line, and why."""

from aussitot.dictation.structuring.chunks import Tag
from aussitot.dictation.structuring.interpretation import (
    Segment,
    are_units_compatible,
    is_restatement,
    is_too_small_for_flat_price,
    is_unit_price_unlikely,
)
from aussitot.dictation.structuring.roles import LIKELY_SPECIFICATION_COST, SIZE_UNITS, TIME_UNITS, Amount
from aussitot.dictation.structuring.vocabulary.tables import GENERIC_STEMS
from aussitot.dictation.structuring.vocabulary.words import is_plural
from aussitot.pricing.types import ReviewReason, Unit

# A reading with at least this role cost was chosen only for lack of a better one.
MIN_DOUBTFUL_COST = 3


def find_review_reason(segment: Segment) -> ReviewReason | None:
    """Return the most serious reason that applies."""
    quantity, price, match = segment.quantity, segment.price, segment.library_match
    if price is None and match is None:
        return ReviewReason.MISSING_PRICE
    if quantity is None and _expects_quantity(segment):
        return ReviewReason.MISSING_QUANTITY
    if _has_uncertain_number(segment) or (quantity and price and _is_price_basis_doubtful(quantity, price)):
        return ReviewReason.UNCERTAIN_NUMBER
    if has_unused_number(segment):
        return ReviewReason.UNUSED_NUMBER
    return ReviewReason.UNCERTAIN_LIBRARY_MATCH if match and not match.is_certain else None


def has_unused_number(segment: Segment) -> bool:
    if any(element.head.tag is Tag.UNUSED_NUMBER for element in segment.elements):
        return True
    if not segment.is_line:
        return bool(segment.quantity or segment.price) or any(
            item.head.tag is Tag.VAT_RATE for item in segment.elements
        )
    return any(
        _is_doubtful_specification(amount, segment) and not is_restatement(amount, segment.quantity, segment.price)
        for amount in segment.other_amounts
    )


def _is_doubtful_specification(amount: Amount, segment: Segment) -> bool:
    """A number left in the label may be the missing quantity, or the price of an item that the next word ends."""
    if amount.costs.specification <= LIKELY_SPECIFICATION_COST:
        return False
    may_end_line = amount.costs.price < amount.costs.specification and amount.element.following.tag is Tag.WORD
    return amount.costs.specification >= MIN_DOUBTFUL_COST or segment.quantity is None or may_end_line


def _expects_quantity(segment: Segment) -> bool:
    if segment.price is None:
        return segment.library_match is not None and segment.library_match.entry.unit in (*SIZE_UNITS, *TIME_UNITS)
    price = segment.price
    if price.chunk.unit in (*SIZE_UNITS, Unit.HOUR):
        return True
    if (
        price.chunk.is_total
        or price.chunk.unit is Unit.FLAT_RATE
        or any(item.is_single_item for item in segment.descriptions)
    ):
        return False
    is_plural_item = any(
        is_plural(item.head.key) and item.stems[0] not in GENERIC_STEMS
        for item in segment.descriptions[:1]
        if item.stems
    )
    link_keys = price.element.link_keys
    return price.chunk.unit is Unit.PIECE or link_keys == ("x",) or (is_plural_item and link_keys == ("a",))


def _has_uncertain_number(segment: Segment) -> bool:
    quantity, price = segment.quantity, segment.price
    chunks = [chunk for element in segment.elements for chunk in element.chunks if chunk.tag is not Tag.SPECIFICATION]
    is_named = any(element.names_work or not element.is_incidental for element in segment.descriptions)
    is_labour = quantity is not None and quantity.chunk.unit in TIME_UNITS
    return (
        segment.is_ambiguous
        or any(chunk.is_uncertain for chunk in chunks)
        or any(amount.chunk.is_uncertain for amount in (quantity, price) if amount)
        or not (is_named or is_labour or (quantity and segment.descriptions))
        or (quantity is not None and quantity.costs.quantity >= MIN_DOUBTFUL_COST)
        or (price is not None and quantity is None and _may_be_count(price))
    )


def _may_be_count(price: Amount) -> bool:
    """Whether a lone number taken as the price could be the quantity, as in "les volets, 12"."""
    return (price.costs.quantity < price.costs.price and price.chunk.value % 5 != 0) or is_too_small_for_flat_price(
        price
    )


def _is_price_basis_doubtful(quantity: Amount, price: Amount) -> bool:
    """Whether the price may be for the whole line, or for another unit than the quantity's."""
    if price.chunk.unit:
        may_price_one_side = quantity.chunk.tag is Tag.AREA and price.chunk.unit is not Unit.SQUARE_METRE
        return may_price_one_side or not are_units_compatible(quantity, price)
    if price.chunk.is_total or price.element.link_keys == ("x",) or Tag.PRICE_CUE in price.element.cue_tags:
        return False
    lead_keys = {chunk.key for chunk in price.element.sentence_lead}
    is_sum = "ca" in lead_keys and not lead_keys.isdisjoint({"fait", "fera", "ferait"})
    is_detached = (
        quantity.chunk.unit is None and Tag.SUBJECT in price.element.cue_tags and lead_keys.isdisjoint({"a", "les"})
    )
    if quantity.chunk.value != 1 and (is_sum or is_detached):
        return True
    # "Joint 5 kg 18 €" may be one bag.
    if quantity.chunk.is_bulk and quantity.described_item and not price.element.lead:
        return True
    is_part_of_unit = quantity.chunk.unit in TIME_UNITS and quantity.chunk.value < 1
    return is_part_of_unit or quantity.chunk.tag is Tag.AREA or is_unit_price_unlikely(quantity, price)
