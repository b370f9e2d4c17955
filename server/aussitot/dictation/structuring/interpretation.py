"""Reads a run of elements as one line: picks its quantity and its price, and scores how well they fit."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal
from math import inf

from aussitot.dictation.structuring.chunks import Tag
from aussitot.dictation.structuring.elements import CLAUSE_TAGS, Element
from aussitot.dictation.structuring.library import LibraryMatch
from aussitot.dictation.structuring.roles import Amount
from aussitot.dictation.structuring.vocabulary.tables import HEADING_STEMS
from aussitot.pricing.types import Unit

DEFAULT_LABOUR_LABEL = "Main d’œuvre"
UNUSED_NUMBER_COST = 5.0
UNUSED_PRICE_COST = 9.0
MISSING_DESCRIPTION_COST = 7.0
MISSING_PRICE_COST = 2.5
TIME_UNITS = (Unit.HOUR, Unit.DAY)
SIZE_UNITS = (Unit.LINEAR_METRE, Unit.SQUARE_METRE, Unit.CUBIC_METRE)
# In euros. Above these, a price that names no unit is more likely the price of the whole item.
MAX_LIKELY_UNIT_PRICES = {Unit.LINEAR_METRE: 200, Unit.SQUARE_METRE: 200, Unit.CUBIC_METRE: 300, Unit.HOUR: 130}
MIN_LIKELY_SIZED_ITEM_PRICE = 60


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
    cost: float


def interpret_elements(
    elements: Sequence[Element], amounts: Sequence[Amount], library_match: LibraryMatch | None
) -> Segment:
    descriptions = tuple(element for element in elements if element.is_description)
    is_price_deferred = any(element.head.tag is Tag.UNKNOWN_PRICE for element in elements)
    best_cost, best_quantity, best_price = inf, None, None
    for quantity in (*(amount for amount in amounts if amount.costs.quantity < inf), None):
        for price in (*(amount for amount in amounts if amount.costs.price < inf and amount is not quantity), None):
            cost = sum(score_leftover(amount, quantity, price) for amount in amounts if amount not in (quantity, price))
            cost += _score_quantity(quantity, price, library_match)
            if price:
                cost += price.costs.price + _score_order(elements, price.element, quantity)
            elif not is_price_deferred:
                cost += _score_missing_price(quantity, descriptions, library_match)
            if cost < best_cost:
                best_cost, best_quantity, best_price = cost, quantity, price
    if is_price_deferred and best_price is None:
        marker = next(element for element in elements if element.head.tag is Tag.UNKNOWN_PRICE)
        best_cost += _score_order(elements, marker, best_quantity)
    elif is_price_deferred:
        best_cost += 1
    return Segment(
        elements=tuple(elements),
        descriptions=descriptions,
        quantity=best_quantity,
        price=best_price,
        other_amounts=tuple(amount for amount in amounts if amount not in (best_quantity, best_price)),
        library_match=None if best_price else library_match,
        is_line=_is_line(descriptions, best_quantity, best_price, is_price_deferred or library_match is not None),
        cost=best_cost + _score_descriptions(elements, descriptions, best_quantity, best_price),
    )


def is_restatement(amount: Amount, quantity: Amount | None, price: Amount | None) -> bool:
    """Whether `amount` only repeats the line's quantity or price, or gives their product."""
    values = [chosen.chunk.value for chosen in (quantity, price) if chosen]
    is_product = len(values) == 2 and amount.chunk.value == values[0] * values[1] and amount.costs.price < inf
    return is_product or (amount.chunk.value in values and amount.described_item is None)


def score_leftover(amount: Amount, quantity: Amount | None, price: Amount | None) -> float:
    if amount.chunk.tag is Tag.PRICE:
        return 1 if is_restatement(amount, quantity, price) else UNUSED_PRICE_COST
    return min(amount.costs.specification, UNUSED_NUMBER_COST)


def compute_unit_price(quantity: Amount, price: Amount) -> Decimal:
    return (
        price.chunk.value / quantity.chunk.value if price.chunk.is_total and quantity.chunk.value else price.chunk.value
    )


def is_unit_price_unlikely(quantity: Amount, price: Amount) -> bool:
    if price.chunk.unit or quantity.chunk.unit is None or price.element.link_keys == ("x",):
        return False
    return compute_unit_price(quantity, price) > MAX_LIKELY_UNIT_PRICES.get(quantity.chunk.unit, inf)


def are_units_compatible(quantity: Amount, price: Amount) -> bool:
    """Tradespeople say "du mètre" for square and cubic metres too."""
    quantity_unit, price_unit = quantity.element.head.unit, price.chunk.unit
    is_short_for_metre = price_unit is Unit.LINEAR_METRE and quantity_unit in SIZE_UNITS
    is_bare_count = quantity_unit is None and quantity.element.following.tag is not Tag.WORD
    return price_unit in (None, Unit.FLAT_RATE, quantity_unit or Unit.PIECE) or is_short_for_metre or is_bare_count


def _score_quantity(quantity: Amount | None, price: Amount | None, match: LibraryMatch | None) -> float:
    price_unit = price.chunk.unit if price else match and match.entry.unit
    if quantity is None:
        return 2 if price_unit in (*SIZE_UNITS, Unit.HOUR) else 0
    cost = quantity.costs.quantity
    if price and not are_units_compatible(quantity, price):
        return cost + 3
    if quantity.chunk.tag is Tag.AREA:
        # An area that the speaker worked out is preferred to the product of its sides.
        is_likely = price is not None and price_unit is None and not is_unit_price_unlikely(quantity, price)
        return 0.05 if price_unit in SIZE_UNITS or (is_likely and not quantity.is_item_size) else inf
    if quantity.chunk.is_bulk:
        return cost + (2 if quantity.is_item_size and not (price and price.chunk.is_bulk) else 0)
    if quantity.element.head.unit in SIZE_UNITS and price_unit not in SIZE_UNITS:
        is_expensive = price is not None and quantity.described_item and is_unit_price_unlikely(quantity, price)
        is_cheap = price is not None and compute_unit_price(quantity, price) < MIN_LIKELY_SIZED_ITEM_PRICE
        is_cheap = is_cheap and not _is_single_product(quantity.described_item)
        return cost + (2 if is_expensive or (quantity.is_item_size and not is_cheap) else 0)
    is_part_count = quantity.element.head.unit is None and quantity.described_item is not None
    return cost + (2.5 if is_part_count and _is_single_product(quantity.described_item) and not price_unit else 0)


def _is_single_product(description: Element | None) -> bool:
    """Whether a count after it describes it, as in "un escalier de 14 marches"."""
    return description is not None and description.is_single_item and not description.starts_with_action


def _score_missing_price(quantity: Amount | None, descriptions: Sequence[Element], match: LibraryMatch | None) -> float:
    if match and match.is_exact:
        return -0.5
    if match:
        return 1
    if quantity:
        return MISSING_PRICE_COST
    # Nothing but words: the cost is that of an unpriced line, or of dropping them as small talk.
    if any(_is_listed_item(description) for description in descriptions):
        return 2
    return sum(
        0.8 * (not description.is_incidental) + 1.1 * description.names_work + 0.15 for description in descriptions
    )


def _score_order(elements: Sequence[Element], price: Element, quantity: Amount | None) -> float:
    """The usual order is item, quantity, price."""
    price_index = elements.index(price)
    leading = [element for element in elements[:price_index] if element.is_description]
    trailing = [element for element in elements[price_index:] if element.is_description and not element.is_complement]
    cost = 0.5 if quantity and elements.index(quantity.element) > price_index else 0
    if not leading:
        return cost + 1
    return cost + sum(2.5 if element.names_work and not element.is_incidental else 0 for element in trailing)


def _score_descriptions(
    elements: Sequence[Element], descriptions: Sequence[Element], quantity: Amount | None, price: Amount | None
) -> float:
    cost = 1.0 if elements[0].head.tag is Tag.VAT_RATE else 0.0
    if not descriptions and (quantity or price):
        return cost + (3 if quantity and price and quantity.chunk.unit in TIME_UNITS else MISSING_DESCRIPTION_COST)
    if not descriptions:
        return cost + (4 if cost else 1.5)
    if (quantity or price) and not any(description.names_work for description in descriptions):
        cost += 3 if all(description.is_incidental for description in descriptions) else 1
    return cost


def _is_listed_item(description: Element) -> bool:
    """Whether a description with no amount is an item of the list, rather than a heading or a topic of talk."""
    is_location = bool(description.link_keys) and description.link_keys[0] in ("dans", "pour", "sur", "a", "au", "cote")
    is_topic = description.following.tag in CLAUSE_TAGS and description.governor.tag is not Tag.INSTRUCTION
    is_heading = bool(description.stems) and description.stems[0] in HEADING_STEMS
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
        is_remark = quantity.element.is_incidental and quantity.chunk.unit is None
        return any(description.names_work for description in descriptions) or (is_deliberate and not is_remark)
    return is_deliberate if has_price_source else any(_is_listed_item(description) for description in descriptions)
