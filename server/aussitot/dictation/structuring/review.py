"""Decides whether the user should check a line, and why."""

from aussitot.dictation.structuring.chunks import Tag
from aussitot.dictation.structuring.interpretation import (
    SIZE_UNITS,
    TIME_UNITS,
    Segment,
    are_units_compatible,
    is_restatement,
    is_unit_price_unlikely,
)
from aussitot.dictation.structuring.roles import Amount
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
        amount.costs.specification >= MIN_DOUBTFUL_COST and not is_restatement(amount, segment.quantity, segment.price)
        for amount in segment.other_amounts
    )


def _expects_quantity(segment: Segment) -> bool:
    if segment.price is None:
        return segment.library_match is not None and segment.library_match.entry.unit in (*SIZE_UNITS, *TIME_UNITS)
    if segment.price.chunk.unit is Unit.PIECE or segment.price.element.link_keys == ("x",):
        return not any(description.is_single_item for description in segment.descriptions)
    return segment.price.chunk.unit in (*SIZE_UNITS, Unit.HOUR)


def _has_uncertain_number(segment: Segment) -> bool:
    quantity, price = segment.quantity, segment.price
    chunks = [chunk for element in segment.elements for chunk in element.chunks if chunk.tag is not Tag.SPECIFICATION]
    is_named = any(element.names_work or not element.is_incidental for element in segment.descriptions)
    is_labour = quantity is not None and quantity.chunk.unit in TIME_UNITS
    return (
        any(chunk.is_uncertain for chunk in chunks)
        or any(amount.chunk.is_uncertain for amount in (quantity, price) if amount)
        or not (is_named or is_labour)
        or (quantity is not None and quantity.costs.quantity >= MIN_DOUBTFUL_COST)
        # In "les volets, 5" the number is more likely a count than a price.
        or (price is not None and quantity is None and price.costs.quantity < price.costs.price < MIN_DOUBTFUL_COST)
    )


def _is_price_basis_doubtful(quantity: Amount, price: Amount) -> bool:
    """Whether the price may be for the whole line, or for another unit than the quantity's."""
    if price.chunk.unit:
        return not are_units_compatible(quantity, price)
    if price.chunk.is_total or price.element.link_keys == ("x",) or Tag.PRICE_CUE in price.element.cue_tags:
        return False
    is_part_of_unit = quantity.chunk.unit in TIME_UNITS and quantity.chunk.value < 1
    return is_part_of_unit or quantity.chunk.tag is Tag.AREA or is_unit_price_unlikely(quantity, price)
