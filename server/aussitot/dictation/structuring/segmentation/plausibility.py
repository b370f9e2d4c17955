"""Judges whether a quantity and a price make sense together."""

from decimal import Decimal
from math import inf

from aussitot.dictation.structuring.chunks import Tag
from aussitot.dictation.structuring.segmentation.roles import SIZE_UNITS, Amount
from aussitot.dictation.structuring.vocabulary.tables import FEATURE_STEMS, stem_word
from aussitot.pricing.types import Unit

# Prices are in euros. Above a maximum, a price that names no unit is more likely that of the whole item.
MAX_LIKELY_UNIT_PRICES = {Unit.LINEAR_METRE: 200, Unit.SQUARE_METRE: 200, Unit.CUBIC_METRE: 300, Unit.HOUR: 130}
MAX_LIKELY_BULK_PRICE = 150
MIN_BULK_COUNT = 30
MIN_LIKELY_SIZED_ITEM_PRICE = 60
MIN_LIKELY_FLAT_PRICE = 10


def is_unit_price_unlikely(quantity: Amount, price: Amount) -> bool:
    unit = quantity.chunk.unit
    if price.chunk.unit or price.element.last_link == "x":
        return False
    if unit is None:
        return quantity.chunk.value >= MIN_BULK_COUNT and _compute_unit_price(quantity, price) > MAX_LIKELY_BULK_PRICE
    max_price = MAX_LIKELY_BULK_PRICE if quantity.chunk.is_bulk else MAX_LIKELY_UNIT_PRICES.get(unit, inf)
    return _compute_unit_price(quantity, price) > max_price


def is_too_small_for_flat_price(price: Amount) -> bool:
    is_count_or_rate = price.chunk.value % 1 == 0 or (
        price.element.last_link == "a" and Tag.SUBJECT in price.element.cue_tags
    )
    return price.chunk.tag is Tag.NUMBER and price.chunk.value < MIN_LIKELY_FLAT_PRICE and is_count_or_rate


def are_units_compatible(quantity: Amount, price: Amount) -> bool:
    """Tradespeople say "du mètre" for square and cubic metres too."""
    quantity_unit, price_unit = quantity.element.head.unit, price.chunk.unit
    is_short_for_metre = price_unit is Unit.LINEAR_METRE and quantity_unit in SIZE_UNITS
    is_bare_count = quantity_unit is None and quantity.element.following.tag is not Tag.WORD
    is_same_unit = price_unit is (quantity_unit or Unit.PIECE) and price.chunk.is_bulk == quantity.chunk.is_bulk
    return price_unit in (None, Unit.FLAT_RATE) or is_same_unit or is_short_for_metre or is_bare_count


def is_likely_size(measure: Amount, price: Amount | None) -> bool:
    """Whether a measure is the size of one item rather than a quantity, judging by the item and its price."""
    if price is None or (measure.chunk.is_bulk and measure.is_item_size):
        return measure.is_item_size
    if is_unit_price_unlikely(measure, price):
        return measure.is_item_size or measure.described_item is not None
    is_expensive = _compute_unit_price(measure, price) >= MIN_LIKELY_SIZED_ITEM_PRICE
    is_length = measure.chunk.unit is Unit.LINEAR_METRE
    return (
        measure.is_item_size
        and is_length
        and (is_expensive or price.chunk.is_total or describes_single_product(measure))
    )


def describes_single_product(amount: Amount) -> bool:
    """Match the 14 of "un escalier de 14 marches"."""
    item = amount.described_item
    counts_feature = stem_word(amount.element.following.key) in FEATURE_STEMS
    return item is not None and item.is_single_item and (counts_feature or not item.starts_with_action)


def is_restatement(amount: Amount, quantity: Amount | None, price: Amount | None) -> bool:
    """Whether `amount` only repeats the line's quantity or price, or gives their product."""
    count = quantity.chunk.value if quantity else 1
    if price and amount.costs.price < inf and amount.chunk.value in (price.chunk.value, price.chunk.value * count):
        return True
    return quantity is not None and amount.costs.quantity < amount.costs.price and amount.chunk.value == count


def _compute_unit_price(quantity: Amount, price: Amount) -> Decimal:
    is_divided = price.chunk.is_total and quantity.chunk.value > 0
    return price.chunk.value / quantity.chunk.value if is_divided else price.chunk.value
