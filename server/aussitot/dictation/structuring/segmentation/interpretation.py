"""Reads a run of elements as one line: picks its quantity and its price, and scores how well they fit."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal
from functools import cached_property
from math import inf
from typing import NamedTuple

from aussitot.dictation.structuring.chunks import Tag
from aussitot.dictation.structuring.library import LibraryMatch
from aussitot.dictation.structuring.segmentation import costs
from aussitot.dictation.structuring.segmentation.elements import Element
from aussitot.dictation.structuring.segmentation.plausibility import (
    MIN_LIKELY_FLAT_PRICE,
    are_units_compatible,
    describes_single_product,
    is_likely_size,
    is_restatement,
    is_too_small_for_flat_price,
    is_unit_price_unlikely,
)
from aussitot.dictation.structuring.segmentation.roles import SIZE_UNITS, TIME_UNITS, Amount
from aussitot.dictation.structuring.segmentation.small_talk import (
    describes_line,
    is_unpriced_item,
    score_dropped_description,
)
from aussitot.dictation.structuring.vocabulary.tables import GENERIC_STEMS
from aussitot.pricing.types import Unit

MEASURED_UNITS = (*SIZE_UNITS, Unit.HOUR)


class Reading(NamedTuple):
    quantity: Amount | None
    price: Amount | None

    @property
    def line_total(self) -> Decimal:
        """Two readings with the same total need no review. Without a price, the quantity stands for it."""
        count = self.quantity.chunk.value if self.quantity else Decimal(1)
        if self.price is None:
            return count
        is_whole_price = self.price.chunk.is_total or self.price.chunk.unit is Unit.FLAT_RATE
        return self.price.chunk.value * (1 if is_whole_price else count)


@dataclass(frozen=True)
class Segment:
    elements: tuple[Element, ...]
    descriptions: tuple[Element, ...]
    quantity: Amount | None
    price: Amount | None
    other_amounts: tuple[Amount, ...]
    library_match: LibraryMatch | None
    is_price_deferred: bool
    """Whether the speaker says that the price is not known yet, or gives only a purchase cost."""
    is_line: bool
    """False for small talk, and for values that belong to no item."""
    is_ambiguous: bool
    """Whether another reading of the amounts is almost as likely."""
    cost: float

    @cached_property
    def search_stems(self) -> frozenset[str]:
        return frozenset(stem for description in self.descriptions for stem in description.search_stems)


def interpret_elements(elements: Sequence[Element], amounts: Sequence[Amount], match: LibraryMatch | None) -> Segment:
    # Among equal costs, `min` keeps the last quantity and the last price: a speaker's final word counts.
    quantities = [amount for amount in reversed(amounts) if amount.costs.quantity < inf]
    prices = [amount for amount in reversed(amounts) if amount.costs.price < inf]
    readings = [
        Reading(quantity, price)
        for price in (*prices, None)
        for quantity in (*quantities, None)
        if price is None or quantity is not price
    ]
    reading_costs = {reading: _score_reading(reading, elements, amounts, match) for reading in readings}
    best_reading = min(readings, key=reading_costs.__getitem__)
    best_cost = reading_costs[best_reading]
    rivals = [reading for reading in readings if reading_costs[reading] < best_cost + costs.DECISIVE_MARGIN]
    quantity, price = best_reading
    descriptions = tuple(element for element in elements if element.is_description)
    is_price_deferred = price is None and any(element.head.tag is Tag.UNKNOWN_PRICE for element in elements)
    is_priced_action = price is not None and bool(elements[0].action_verbs)
    return Segment(
        elements=tuple(elements),
        descriptions=descriptions,
        quantity=quantity,
        price=price,
        other_amounts=tuple(amount for amount in amounts if amount not in best_reading),
        library_match=None if price else match,
        is_price_deferred=is_price_deferred,
        is_line=is_priced_action or describes_line(descriptions, quantity, price, is_price_deferred or bool(match)),
        is_ambiguous=len({(rival.price is None, rival.line_total) for rival in rivals}) > 1,
        cost=best_cost + _score_descriptions(elements, descriptions, best_reading),
    )


def _score_reading(
    reading: Reading, elements: Sequence[Element], amounts: Sequence[Amount], match: LibraryMatch | None
) -> float:
    quantity, price = reading
    cost = sum(_score_leftover(amount, elements, reading) for amount in amounts if amount not in reading)
    cost += _score_quantity(quantity, price, match) if quantity else _score_missing_quantity(price, match)
    deferrals = [element for element in elements if element.head.tag is Tag.UNKNOWN_PRICE]
    if price is None and deferrals:
        return cost + _score_order(elements, deferrals[0], quantity)
    if price is None:
        return cost + _score_missing_price(elements, quantity, match)
    # A price often follows a purchase cost, which has a value, but follows "je sais pas" only as an estimate.
    is_unknown = any(not deferral.head.value for deferral in deferrals)
    if is_unknown and not any(amount.element.is_conclusion for amount in amounts):
        cost += costs.DOUBTFUL
    return cost + price.costs.price + _score_order(elements, price.element, quantity)


def _score_leftover(amount: Amount, elements: Sequence[Element], reading: Reading) -> float:
    """Score an amount that is neither the quantity nor the price."""
    quantity, price = reading
    is_before_price = price is not None and amount.chunk.start < price.chunk.start
    is_clearly_price = amount.costs.price == 0 and amount.costs.specification == inf
    if (is_clearly_price or amount.element.is_conclusion) and is_restatement(amount, quantity, price):
        return costs.UNUSUAL
    if is_clearly_price:
        # "D'habitude je suis à 6, mais là je mets 8 euros du mètre."
        is_superseded = (
            is_before_price and price is not None and price.chunk.unit is not None and amount.chunk.tag is Tag.NUMBER
        )
        return costs.UNUSED_NUMBER if is_superseded else costs.UNUSED_PRICE
    # "Il y en a 2 par étage, donc 8, à 95 euros."
    if (
        quantity
        and price
        and quantity.element.is_conclusion
        and amount.chunk.start < quantity.chunk.start < price.chunk.start
    ):
        return min(amount.costs.specification, costs.UNUSUAL)
    return min(inf if amount.element is elements[0] else amount.costs.specification, costs.UNUSED_NUMBER)


def _score_missing_quantity(price: Amount | None, match: LibraryMatch | None) -> float:
    if price is None:
        return costs.MISSING_LIBRARY_QUANTITY if match and match.entry.unit in MEASURED_UNITS else 0
    if is_too_small_for_flat_price(price):
        return costs.DOUBTFUL
    return costs.MISSING_QUANTITY if price.chunk.unit in (*MEASURED_UNITS, Unit.PIECE) else 0


def _score_quantity(quantity: Amount, price: Amount | None, match: LibraryMatch | None) -> float:
    price_unit = price.chunk.unit if price else match and match.entry.unit
    if price and not are_units_compatible(quantity, price):
        return quantity.costs.quantity + costs.DOUBTFUL
    if price is None and price_unit is Unit.FLAT_RATE and quantity.chunk.value >= MIN_LIKELY_FLAT_PRICE:
        return costs.IMPLAUSIBLE
    if quantity.chunk.tag is Tag.AREA:
        is_cheap = price is not None and price_unit is None and not is_unit_price_unlikely(quantity, price)
        # The cost is not 0, so that an area that the speaker worked out wins over the product of its sides.
        return costs.NEGLIGIBLE / 2 if price_unit in SIZE_UNITS or (is_cheap and not quantity.is_item_size) else inf
    if quantity.chunk.is_bulk:
        describes_item = not (price and price.chunk.is_bulk) and is_likely_size(quantity, price)
    elif quantity.element.head.unit in SIZE_UNITS:
        describes_item = price_unit not in SIZE_UNITS and is_likely_size(quantity, price)
    else:
        describes_item = not (quantity.element.head.unit or price_unit) and describes_single_product(quantity)
    return quantity.costs.quantity + (costs.SIZE_AS_QUANTITY if describes_item else 0)


def _score_missing_price(elements: Sequence[Element], quantity: Amount | None, match: LibraryMatch | None) -> float:
    if match and match.is_exact:
        return costs.EXACT_LIBRARY_MATCH
    if match and match.is_certain:
        is_counted = quantity is not None and quantity.chunk.unit is None and match.entry.unit is Unit.PIECE
        return costs.NEGLIGIBLE if is_counted else costs.UNUSUAL
    if match or quantity:
        return costs.MISSING_PRICE
    descriptions = [element for element in elements if element.is_description]
    return costs.UNLIKELY if is_unpriced_item(descriptions) else sum(map(score_dropped_description, descriptions))


def _score_order(elements: Sequence[Element], price: Element, quantity: Amount | None) -> float:
    """The usual order is item, quantity, price."""
    price_index = elements.index(price)
    is_quantity_late = quantity is not None and elements.index(quantity.element) > price_index
    cost = costs.SMALL if is_quantity_late else 0
    trailing = [element for element in elements[price_index:] if element.is_description and not element.is_complement]
    if any(element.is_description for element in elements[:price_index]):
        return cost + costs.ITEM_AFTER_PRICE * sum(element.is_stated_item for element in trailing)
    # A price said first is tied to its item by a word, as in "150 euros la recherche de fuite".
    is_tied = is_quantity_late or not trailing or bool(trailing[0].lead)
    return cost + (costs.UNUSUAL if is_tied else costs.DOUBTFUL)


def _score_descriptions(elements: Sequence[Element], descriptions: Sequence[Element], reading: Reading) -> float:
    quantity, price = reading
    opens_with_rate = elements[0].head.tag is Tag.VAT_RATE
    cost = costs.UNUSUAL if opens_with_rate else 0
    if not (quantity or price):
        orphan_cost = costs.UNUSED_NUMBER if opens_with_rate else costs.ORPHAN_MARKER
        return cost if descriptions else orphan_cost
    if not descriptions and quantity and price is None and quantity.element.is_incidental:
        return costs.IMPLAUSIBLE
    if not descriptions:
        if quantity and quantity.chunk.unit in TIME_UNITS:
            return cost + costs.MISSING_LABOUR_DESCRIPTION
        return cost + (costs.DOUBTFUL if price and elements[0].action_verbs else costs.MISSING_DESCRIPTION)
    if any(description.names_work and not description.has_pronoun_object for description in descriptions):
        return cost
    return cost + (costs.UNUSUAL if any(map(_may_name_item, descriptions)) else costs.DOUBTFUL)


def _may_name_item(description: Element) -> bool:
    """Whether words outside the trade vocabulary stand where an item's name would."""
    is_dependent = description.is_incidental or description.is_complement or description.has_pronoun_object
    return not (is_dependent or GENERIC_STEMS.issuperset(description.stems))
