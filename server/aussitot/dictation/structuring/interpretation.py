"""Reads a run of elements as one line: picks its quantity and its price, and scores how well they fit."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal
from math import inf
from typing import NamedTuple

from aussitot.dictation.structuring.chunks import AMOUNT_TAGS, Tag
from aussitot.dictation.structuring.elements import CLAUSE_TAGS, Element
from aussitot.dictation.structuring.library import LibraryMatch
from aussitot.dictation.structuring.roles import SIZE_UNITS, TIME_UNITS, Amount
from aussitot.dictation.structuring.vocabulary.tables import GENERIC_STEMS, HEADING_STEMS
from aussitot.pricing.types import Unit

DEFAULT_LABOUR_LABEL = "Main d’œuvre"
UNUSED_NUMBER_COST = 5.0
UNUSED_PRICE_COST = 9.0
MISSING_DESCRIPTION_COST = 7.0
MISSING_PRICE_COST = 2.5
# The only negative cost, and so the lower bound of a segment's cost.
EXACT_MATCH_COST = -0.6
MIN_DECISIVE_MARGIN = 0.45
# In euros. Above these, a price that names no unit is more likely the price of the whole item.
MAX_LIKELY_UNIT_PRICES = {Unit.LINEAR_METRE: 200, Unit.SQUARE_METRE: 200, Unit.CUBIC_METRE: 300, Unit.HOUR: 130}
MAX_LIKELY_BULK_PRICE = 150
MIN_LIKELY_SIZED_ITEM_PRICE = 60
MIN_LIKELY_FLAT_PRICE = 10


class Reading(NamedTuple):
    cost: float
    quantity: Amount | None
    price: Amount | None

    @property
    def values(self) -> tuple[Decimal | None, ...]:
        if self.price and (self.price.chunk.is_total or self.price.chunk.unit is Unit.FLAT_RATE):
            return (None, self.price.chunk.value)
        return tuple(amount.chunk.value if amount else None for amount in (self.quantity, self.price))


@dataclass(frozen=True)
class Segment:
    elements: tuple[Element, ...]
    descriptions: tuple[Element, ...]
    quantity: Amount | None
    price: Amount | None
    other_amounts: tuple[Amount, ...]
    library_match: LibraryMatch | None
    is_line: bool
    """False for small talk, and for values that belong to no item."""
    is_ambiguous: bool
    """Whether another reading of the amounts is almost as likely."""
    cost: float


def interpret_elements(
    elements: Sequence[Element], amounts: Sequence[Amount], library_match: LibraryMatch | None
) -> Segment:
    descriptions = tuple(element for element in elements if element.is_description)
    deferral = next((element for element in elements if element.head.tag is Tag.UNKNOWN_PRICE), None)
    readings: list[Reading] = []
    for quantity in (*(amount for amount in reversed(amounts) if amount.costs.quantity < inf), None):
        for price in (*(amount for amount in amounts if amount.costs.price < inf and amount is not quantity), None):
            leftovers = [amount for amount in amounts if amount not in (quantity, price)]
            cost = sum(_score_leftover(amount, elements, quantity, price) for amount in leftovers)
            cost += _score_quantity(quantity, price, library_match)
            if price:
                cost += price.costs.price + _score_order(elements, price.element, quantity)
                # A selling price often follows a purchase cost, and seldom "je sais pas".
                is_estimate = any(amount.element.is_conclusion for amount in amounts)
                cost += 3 if deferral and not deferral.head.value and not is_estimate else 0
            elif deferral:
                cost += _score_order(elements, deferral, quantity)
            else:
                cost += _score_missing_price(quantity, descriptions, library_match)
            readings.append(Reading(cost, quantity, price))
    readings.sort(key=lambda reading: reading.cost)
    cost, quantity, price = readings[0]
    rivals = [reading for reading in readings if reading.cost < cost + MIN_DECISIVE_MARGIN]
    return Segment(
        elements=tuple(elements),
        descriptions=descriptions,
        quantity=quantity,
        price=price,
        other_amounts=tuple(amount for amount in amounts if amount not in (quantity, price)),
        library_match=None if price else library_match,
        is_line=_is_line(descriptions, quantity, price, deferral is not None or library_match is not None)
        or (price is not None and bool(elements[0].action_verbs)),
        is_ambiguous=len({rival.values for rival in rivals}) > 1,
        cost=cost + _score_descriptions(elements, descriptions, quantity, price),
    )


def is_restatement(amount: Amount, quantity: Amount | None, price: Amount | None) -> bool:
    """Whether `amount` only repeats the line's quantity or price, or gives their product."""
    value = amount.chunk.value
    if (
        price
        and amount.costs.price < inf
        and value in (price.chunk.value, price.chunk.value * (quantity.chunk.value if quantity else 1))
    ):
        return True
    return quantity is not None and amount.costs.quantity < amount.costs.price and value == quantity.chunk.value


def _score_leftover(
    amount: Amount, elements: Sequence[Element], quantity: Amount | None, price: Amount | None
) -> float:
    if amount.costs.price == 0 and amount.costs.specification == inf:
        return 1 if is_restatement(amount, quantity, price) else UNUSED_PRICE_COST
    if quantity and price and amount.chunk.start > price.chunk.start and amount.element.is_conclusion:
        return 1 if is_restatement(amount, quantity, price) else UNUSED_NUMBER_COST
    if (
        quantity
        and price
        and amount.chunk.start < quantity.chunk.start < price.chunk.start
        and quantity.element.is_conclusion
    ):
        return min(amount.costs.specification, 1)
    if amount.element is elements[0]:
        return UNUSED_NUMBER_COST
    return min(amount.costs.specification, UNUSED_NUMBER_COST)


def compute_unit_price(quantity: Amount, price: Amount) -> Decimal:
    return (
        price.chunk.value / quantity.chunk.value if price.chunk.is_total and quantity.chunk.value else price.chunk.value
    )


def is_unit_price_unlikely(quantity: Amount, price: Amount) -> bool:
    if price.chunk.unit or quantity.chunk.unit is None or price.element.link_keys == ("x",):
        return False
    max_price = (
        MAX_LIKELY_BULK_PRICE if quantity.chunk.is_bulk else MAX_LIKELY_UNIT_PRICES.get(quantity.chunk.unit, inf)
    )
    return compute_unit_price(quantity, price) > max_price


def is_too_small_for_flat_price(price: Amount) -> bool:
    return price.chunk.tag is Tag.NUMBER and price.chunk.value < MIN_LIKELY_FLAT_PRICE and price.chunk.value % 1 == 0


def are_units_compatible(quantity: Amount, price: Amount) -> bool:
    """Tradespeople say "du mètre" for square and cubic metres too."""
    quantity_unit, price_unit = quantity.element.head.unit, price.chunk.unit
    is_short_for_metre = price_unit is Unit.LINEAR_METRE and quantity_unit in SIZE_UNITS
    is_bare_count = quantity_unit is None and quantity.element.following.tag is not Tag.WORD
    return price_unit in (None, Unit.FLAT_RATE, quantity_unit or Unit.PIECE) or is_short_for_metre or is_bare_count


def _score_quantity(quantity: Amount | None, price: Amount | None, match: LibraryMatch | None) -> float:
    price_unit = price.chunk.unit if price else match and match.entry.unit
    if quantity is None and price and is_too_small_for_flat_price(price):
        return 3
    if quantity is None:
        if price:
            return 3.5 if price_unit in (*SIZE_UNITS, Unit.HOUR, Unit.PIECE) else 0
        return 2 if price_unit in (*SIZE_UNITS, Unit.HOUR) else 0
    cost = quantity.costs.quantity
    if price and not are_units_compatible(quantity, price):
        return cost + 3
    if quantity.chunk.tag is Tag.AREA:
        # An area that the speaker worked out is preferred to the product of its sides.
        is_likely = price is not None and price_unit is None and not is_unit_price_unlikely(quantity, price)
        return 0.05 if price_unit in SIZE_UNITS or (is_likely and not quantity.is_item_size) else inf
    if quantity.chunk.is_bulk:
        return cost + (0 if price and price.chunk.is_bulk else 2 * _is_likely_size(quantity, price))
    if quantity.element.head.unit in SIZE_UNITS:
        return cost + (0 if price_unit in SIZE_UNITS else 2 * _is_likely_size(quantity, price))
    is_part_count = quantity.element.head.unit is None and quantity.described_item is not None
    return cost + (2.5 if is_part_count and _is_single_product(quantity.described_item) and not price_unit else 0)


def _is_likely_size(measure: Amount, price: Amount | None) -> bool:
    """Whether a measure is the size of one item rather than a quantity, judging by the item and its price."""
    if price is None or (measure.chunk.is_bulk and measure.is_item_size):
        return measure.is_item_size
    if is_unit_price_unlikely(measure, price):
        return measure.is_item_size or measure.described_item is not None
    is_expensive = compute_unit_price(measure, price) >= MIN_LIKELY_SIZED_ITEM_PRICE
    is_length = measure.chunk.unit is Unit.LINEAR_METRE
    return measure.is_item_size and is_length and (is_expensive or _is_single_product(measure.described_item))


def _is_single_product(description: Element | None) -> bool:
    """Whether a count after it describes it, as in "un escalier de 14 marches"."""
    return description is not None and description.is_single_item and not description.starts_with_action


def _score_missing_price(quantity: Amount | None, descriptions: Sequence[Element], match: LibraryMatch | None) -> float:
    if match and match.is_exact:
        return EXACT_MATCH_COST
    if match:
        return 1 if match.is_certain else MISSING_PRICE_COST
    if quantity:
        return MISSING_PRICE_COST
    # Nothing but words: the cost is that of an unpriced line, or of dropping them as small talk.
    if _is_unpriced_item(descriptions):
        return 2
    return sum(_score_dropped_description(description) for description in descriptions)


def _score_dropped_description(description: Element) -> float:
    if description.is_single_item and not description.stems:
        return UNUSED_NUMBER_COST  # "mais un 1000 watts" specifies the item before it.
    if description.is_incidental:
        return 1.25 if description.names_work else 0.15
    if description.names_work and description.following.tag is Tag.SUBJECT:
        return 2.9
    return 2.05 if description.names_work or description.following.tag in AMOUNT_TAGS else 0.95


def _score_order(elements: Sequence[Element], price: Element, quantity: Amount | None) -> float:
    """The usual order is item, quantity, price."""
    price_index = elements.index(price)
    leading = [element for element in elements[:price_index] if element.is_description]
    trailing = [element for element in elements[price_index:] if element.is_description and not element.is_complement]
    cost = 0.5 if quantity and elements.index(quantity.element) > price_index else 0
    if not leading:
        # A price said first is tied to its item by a word, as in "150 euros la recherche de fuite".
        is_tied = not trailing or bool(trailing[0].lead) or cost > 0
        return cost + (1 if is_tied else 3)
    return cost + sum(2.5 if element.names_work and not element.is_incidental else 0 for element in trailing)


def _score_descriptions(
    elements: Sequence[Element], descriptions: Sequence[Element], quantity: Amount | None, price: Amount | None
) -> float:
    cost = 1.0 if elements[0].head.tag is Tag.VAT_RATE else 0.0
    if not descriptions and (quantity or price):
        return cost + (2.4 if quantity and price and quantity.chunk.unit in TIME_UNITS else MISSING_DESCRIPTION_COST)
    if not descriptions:
        return cost + (4 if cost else 1.5)
    if (quantity or price) and not any(description.names_work for description in descriptions):
        cost += (
            3
            if all(
                description.is_incidental or description.is_complement or GENERIC_STEMS.issuperset(description.stems)
                for description in descriptions
            )
            else 1
        )
    return cost


def _is_unpriced_item(descriptions: Sequence[Element]) -> bool:
    is_topic_of_talk = any(
        description.following.tag in CLAUSE_TAGS | {Tag.CORRECTION} and description.governor.tag is not Tag.INSTRUCTION
        for description in descriptions[-1:]
    )
    return not is_topic_of_talk and any(_is_listed_item(description) for description in descriptions)


def _is_listed_item(description: Element) -> bool:
    """Whether a description with no amount is an item of the list, rather than a heading or a topic of talk."""
    is_location = bool(description.link_keys) and description.link_keys[0] in ("dans", "pour", "sur", "a", "au", "cote")
    is_topic = description.following.tag in CLAUSE_TAGS and description.governor.tag is not Tag.INSTRUCTION
    is_heading = not HEADING_STEMS.isdisjoint(description.stems[:1]) or Tag.HEADING_CUE in description.cue_tags
    is_own_typed_line = description.governor.key == "\n" and description.following.key in ("\n", "")
    is_item = description.names_work or description.is_single_item or (is_own_typed_line and not description.is_place)
    return is_item and not (
        description.is_incidental or description.is_complement or is_location or is_topic or is_heading
    )


def _is_line(
    descriptions: Sequence[Element], quantity: Amount | None, price: Amount | None, has_price_source: bool
) -> bool:
    if not descriptions:
        return quantity is not None and (price is not None or has_price_source)
    is_deliberate = any(description.names_work or not description.is_incidental for description in descriptions)
    if price:
        return is_deliberate or price.chunk.value > 0
    if quantity:
        is_remark = (quantity.element.is_incidental or descriptions[0].is_place) and quantity.chunk.unit is None
        return any(description.names_work for description in descriptions) or (is_deliberate and not is_remark)
    return is_deliberate if has_price_source else _is_unpriced_item(descriptions)
