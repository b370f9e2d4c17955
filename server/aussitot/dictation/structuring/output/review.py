"""Decides whether the user should check a line, and why."""

from aussitot.dictation.structuring.chunks import Tag
from aussitot.dictation.structuring.segmentation import costs
from aussitot.dictation.structuring.segmentation.interpretation import MEASURED_UNITS, Segment
from aussitot.dictation.structuring.segmentation.plausibility import (
    are_units_compatible,
    is_restatement,
    is_too_small_for_flat_price,
    is_unit_price_unlikely,
)
from aussitot.dictation.structuring.segmentation.roles import SIZE_UNITS, TIME_UNITS, Amount
from aussitot.dictation.structuring.vocabulary.tables import GENERIC_STEMS, PACKAGE_STEMS, stem_word
from aussitot.dictation.structuring.vocabulary.words import is_plural
from aussitot.pricing.types import ReviewReason, Unit

MIN_CHECKED_UNKNOWN_ITEM_PRICE = 500
SUM_VERBS = frozenset({"fait", "fera", "ferait"})


def find_review_reason(segment: Segment) -> ReviewReason | None:
    """Return the most serious reason that applies."""
    quantity, price, match = segment.quantity, segment.price, segment.library_match
    if price is None and match is None:
        return ReviewReason.MISSING_PRICE
    if quantity is None and _expects_quantity(segment):
        return ReviewReason.MISSING_QUANTITY
    if segment.is_ambiguous or _has_uncertain_value(segment) or _has_doubtful_role(segment):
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


def _has_doubtful_role(segment: Segment) -> bool:
    quantity, price = segment.quantity, segment.price
    if quantity is None:
        is_named = any(description.is_deliberate for description in segment.descriptions)
        return not is_named or (price is not None and (_may_be_count(price) or _may_be_small_talk(price, segment)))
    if quantity.costs.quantity >= costs.DOUBTFUL or not (segment.descriptions or quantity.chunk.unit in TIME_UNITS):
        return True
    return price is not None and _is_price_basis_doubtful(quantity, price)


def _may_be_count(price: Amount) -> bool:
    """Whether a lone number taken as the price could be the quantity, as in "les volets, 12"."""
    is_round = price.chunk.value % 5 == 0
    return is_too_small_for_flat_price(price) or (price.costs.quantity < price.costs.price and not is_round)


def _may_be_small_talk(price: Amount, segment: Segment) -> bool:
    """Match "le code, c'est 4521": a large number in a clause that names no known work."""
    names_work = any(description.names_work for description in segment.descriptions)
    return not names_work and price.element.is_incidental and price.chunk.value >= MIN_CHECKED_UNKNOWN_ITEM_PRICE


def _is_price_basis_doubtful(quantity: Amount, price: Amount) -> bool:
    """Whether the price may be for the whole line, or for another unit than the quantity's."""
    if price.chunk.unit:
        may_price_one_side = quantity.chunk.tag is Tag.AREA and price.chunk.unit is not Unit.SQUARE_METRE
        return may_price_one_side or not are_units_compatible(quantity, price)
    if price.chunk.is_total or price.element.last_link == "x" or quantity.chunk.value == 1:
        return False
    if any("unitaire" in chunk.key or chunk.tag is Tag.EACH for chunk in price.element.sentence_lead):
        return False
    is_part_of_unit = quantity.chunk.unit in TIME_UNITS and quantity.chunk.value < 1
    # "Joint 5 kg 18 €" may be one bag.
    may_be_package = quantity.chunk.is_bulk and quantity.described_item is not None and not price.element.lead
    is_implicit_area = quantity.chunk.tag is Tag.AREA
    return (
        is_part_of_unit
        or may_be_package
        or is_implicit_area
        or _may_be_sum(quantity, price)
        or is_unit_price_unlikely(quantity, price)
    )


def _may_be_sum(quantity: Amount, price: Amount) -> bool:
    """Match "5 volets, ça fait 450 euros", "3 branches, je prends 550 euros" and "les 3 fenêtres, 1 500 euros"."""
    lead_keys = {chunk.key for chunk in price.element.sentence_lead}
    if "ca" in lead_keys and not SUM_VERBS.isdisjoint(lead_keys):
        return True
    if _may_count_parts(quantity) and not price.element.link_keys:
        return True
    is_about_group = Tag.SUBJECT in price.element.cue_tags or quantity.element.last_link == "les"
    return quantity.chunk.unit is None and is_about_group and lead_keys.isdisjoint({"a", "les"})


def _may_count_parts(quantity: Amount) -> bool:
    """Match "nourrice 6 départs", where the count may describe one item."""
    item, noun = quantity.described_item, quantity.element.following
    if item is None or quantity.chunk.unit or quantity.element.lead or noun.tag is not Tag.WORD:
        return False
    return not (item.starts_with_action or item.is_place or stem_word(noun.key) in PACKAGE_STEMS)
