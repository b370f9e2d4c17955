"""Scores each reading of an amount: quantity, price, or specification that stays in the label."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from itertools import takewhile
from math import inf
from typing import NamedTuple

from aussitot.dictation.structuring.chunks import MAX_LOOKAROUND, Chunk, Tag
from aussitot.dictation.structuring.segmentation import costs
from aussitot.dictation.structuring.segmentation.elements import Element
from aussitot.dictation.structuring.vocabulary.tables import PACKAGE_STEMS, SIZED_ITEM_STEMS, UNITS, stem_word
from aussitot.dictation.structuring.vocabulary.words import OF_PREPOSITIONS, is_action, is_plural, is_trade_term
from aussitot.pricing.types import Unit

TIME_UNITS = (Unit.HOUR, Unit.DAY)
SIZE_UNITS = (Unit.LINEAR_METRE, Unit.SQUARE_METRE, Unit.CUBIC_METRE)
MAX_LIKELY_BARE_COUNT = 20
MAX_BASIS_DISTANCE = 4
UNITS_BY_RATE_ADJECTIVE = {"horaire": Unit.HOUR, "journalier": Unit.DAY}


class RoleCosts(NamedTuple):
    quantity: float = inf
    price: float = inf
    specification: float = inf


class Neighbours(NamedTuple):
    previous: Element | None
    described_item: Element | None
    """`previous`, if it is a description and only prepositions stand between."""
    noun: Element | None
    """The description that follows with no word between."""
    next_value: Element | None
    """The value that follows, directly or after `noun`."""


@dataclass(frozen=True, eq=False)
class Amount:
    element: Element
    chunk: Chunk
    """The element's chunk, with the price basis that its lead states ("pour", "forfait", "le mètre à")."""
    costs: RoleCosts
    described_item: Element | None
    is_item_size: bool
    """Whether it follows an item that is sold by the piece, as in "chêne de 15 mètres"."""


def build_amount(elements: Sequence[Element], index: int) -> Amount:
    element = elements[index]
    neighbours = _find_neighbours(elements, index)
    preceding = reversed(elements[max(index - MAX_LOOKAROUND, 0) : index])
    descriptions = takewhile(lambda other: other.is_description, preceding)
    items = (other for other in descriptions if other.names_work and not other.is_complement)
    item = neighbours.described_item or next(items, None)
    is_item_size = _is_item_size(element, item)
    if element.head.tag is Tag.PRICE:
        role_costs = RoleCosts(price=0)
    elif element.head.tag is Tag.NUMBER:
        role_costs = _score_bare_number(element, neighbours)
    elif element.head.tag is Tag.AREA or is_item_size:
        role_costs = RoleCosts(quantity=0, specification=costs.NEGLIGIBLE)
    elif neighbours.described_item:
        may_be_size = bool(element.link_keys) or element.head.is_bulk
        role_costs = RoleCosts(quantity=0, specification=costs.UNUSUAL if may_be_size else costs.IMPLAUSIBLE)
    else:
        role_costs = RoleCosts(quantity=0)
    return Amount(element, _apply_price_basis(element), role_costs, neighbours.described_item, is_item_size)


def _find_neighbours(elements: Sequence[Element], index: int) -> Neighbours:
    element = elements[index]
    previous = elements[index - 1] if index else None
    has_only_links = len(element.link_keys) == sum(chunk.tag is not Tag.FILLER for chunk in element.lead)
    is_attached = previous is not None and previous.is_description and has_only_links and not element.is_single_item
    following = list(elements[index + 1 : index + 3])
    noun = following.pop(0) if following and following[0].is_description and not following[0].lead else None
    next_value = following[0] if following and not following[0].is_description else None
    return Neighbours(previous, previous if is_attached else None, noun, next_value)


def _is_item_size(measure: Element, item: Element | None) -> bool:
    if item is None or not item.is_description or not (measure.head.unit in SIZE_UNITS or measure.head.is_bulk):
        return False
    if measure.link_keys[-2:] in (("un", "de"), ("une", "de")):
        return True
    introduces_item = measure.following.key in OF_PREPOSITIONS and (item.ends_with_action or not measure.link_keys)
    if measure.head.key.endswith((" ml", "lineaire", "lineaires")):
        return False
    if introduces_item or "sur" in measure.link_keys or Tag.QUANTITY_CUE in measure.cue_tags:
        return False
    if measure.head.is_bulk and (measure.link_keys or not PACKAGE_STEMS.isdisjoint(item.stems)):
        return True
    nouns = (chunk.key for chunk in item.chunks if chunk.tag is Tag.WORD and not is_action(chunk.key))
    return stem_word(next(filter(is_trade_term, nouns), "")) in SIZED_ITEM_STEMS


def _score_bare_number(number: Element, neighbours: Neighbours) -> RoleCosts:
    """Score a number that has neither unit nor currency, from the word that introduces it."""
    noun, item = neighbours.noun, neighbours.described_item
    counts_package = noun is not None and PACKAGE_STEMS.issuperset(noun.stems) and bool(noun.stems)
    counts_noun = noun is not None and (is_plural(noun.head.key) or number.head.value == 1 or counts_package)
    if number.last_link == "x":
        return RoleCosts(quantity=costs.SLIGHT, price=0)
    if number.last_link in ("a", "@", "=") or number.governor.tag is Tag.PRICE_CUE:
        return RoleCosts(quantity=costs.IMPLAUSIBLE, price=0, specification=costs.UNLIKELY if counts_noun else inf)
    if counts_noun:
        return _score_number_before_plural(number, neighbours)
    if number.last_link == "pour" or not number.cue_tags.isdisjoint({Tag.PRICE_CUE, Tag.FLAT_RATE}):
        return RoleCosts(quantity=costs.IMPLAUSIBLE, price=0)
    is_added_count = not noun and number.governor.tag is Tag.CONJUNCTION and number.head.value < 10
    if number.last_link == "entre" or is_added_count:
        return RoleCosts()  # Ranges and sums are left to the user: "entre 300 et 350", "4 ici et 3 là".
    if Tag.QUANTITY_CUE in number.cue_tags and not number.is_single_item:
        return RoleCosts(quantity=0, price=costs.UNLIKELY if Tag.COMMA in number.cue_tags else costs.IMPLAUSIBLE)
    if number.last_link == "en" or (item and number.last_link in ("de", "du")):
        # A recogniser often drops the plural ending, as in "pose de 3 fenêtre".
        if noun and item and item.ends_with_action:
            return RoleCosts(quantity=0, price=costs.DOUBTFUL, specification=costs.UNLIKELY)
        return RoleCosts(quantity=costs.DOUBTFUL, price=costs.DOUBTFUL, specification=costs.NEGLIGIBLE)
    return _score_number_before_singular(number, neighbours) if noun else _score_lone_number(number, neighbours)


def _score_number_before_plural(number: Element, neighbours: Neighbours) -> RoleCosts:
    """It counts the noun ("pose 2 stores à 45"), unless it ends a terse line ("bâche 450 flotteurs 8 à 7")."""
    previous, item, noun, next_value = neighbours
    has_own_quantity = (
        next_value is not None and next_value.head.tag in (Tag.NUMBER, Tag.MEASURE) and not next_value.link_keys
    )
    if noun and noun.is_place and number.link_keys:
        return RoleCosts(quantity=0, specification=costs.SMALL)
    if item and item.is_place and next_value and next_value.head.tag is Tag.MEASURE:
        return RoleCosts(
            quantity=costs.UNUSUAL,
            price=costs.UNUSUAL,
            specification=costs.NEGLIGIBLE if number.head.value < 10 else inf,
        )
    if previous is None or not _may_end_line(number, previous):
        specification_cost = costs.UNLIKELY if item and number.link_keys else costs.DOUBTFUL
        return RoleCosts(quantity=0, price=costs.DOUBTFUL, specification=specification_cost)
    is_large = number.head.value > MAX_LIKELY_BARE_COUNT
    if has_own_quantity and is_large:
        return RoleCosts(quantity=costs.UNLIKELY, price=costs.SMALL, specification=costs.DOUBTFUL)
    price_cost = costs.UNUSUAL if has_own_quantity or is_large else costs.UNLIKELY
    follows_other_item = is_large and previous.is_description and not previous.ends_with_action
    return RoleCosts(costs.UNUSUAL if follows_other_item else 0, price_cost, specification=costs.DOUBTFUL)


def _may_end_line(number: Element, previous: Element) -> bool:
    is_unlinked = not number.lead or number.link_keys == ("pour",)
    follows_quantity = previous.head.tag is Tag.MEASURE or (previous.head.tag is Tag.NUMBER and not previous.link_keys)
    return is_unlinked and ((previous.is_description and previous.is_deliberate) or follows_quantity)


def _score_number_before_singular(number: Element, neighbours: Neighbours) -> RoleCosts:
    previous = neighbours.previous
    opens_line = previous is None or bool(number.lead) or previous.head.tag is Tag.PRICE
    if opens_line and not number.is_single_item:
        is_large = number.head.value > MAX_LIKELY_BARE_COUNT
        return RoleCosts(quantity=costs.UNLIKELY if is_large else 0, price=costs.SMALL if is_large else costs.UNUSUAL)
    if previous and previous.is_description and number.head.value < 10:
        return _score_lone_number(number, neighbours._replace(next_value=None))
    specification_cost = costs.UNLIKELY if neighbours.described_item else inf
    return RoleCosts(quantity=costs.DOUBTFUL, price=costs.SLIGHT, specification=specification_cost)


def _score_lone_number(number: Element, neighbours: Neighbours) -> RoleCosts:
    """Score the numbers of "prises, 6, 45". Two of three signs make one a count."""
    previous, _, _, next_value = neighbours
    value = number.head.value
    follows_plural = previous is not None and previous.has_plural_noun
    is_small = value <= MAX_LIKELY_BARE_COUNT and value % 1 == 0
    precedes_unit_price = next_value is not None and (
        next_value.last_link in ("a", "x", "pour") or (next_value.head.tag is Tag.PRICE and value < 10)
    )
    is_too_small_for_price = previous is not None and previous.is_description and is_small and value < 5
    if follows_plural + is_small + precedes_unit_price >= 2 or is_too_small_for_price:
        quantity_cost = costs.SLIGHT
    elif precedes_unit_price:
        quantity_cost = costs.SMALL + costs.SLIGHT
    else:
        quantity_cost = costs.DOUBTFUL if value % 1 else costs.UNLIKELY
    return RoleCosts(quantity_cost, costs.SMALL, _score_lone_specification(number, neighbours))


def _score_lone_specification(number: Element, neighbours: Neighbours) -> float:
    """Score the 16 of "PER 16, 12 ml" and the 48 of a spoken "cloison 72 48, 11 m²"."""
    previous, item, _, next_value = neighbours
    if item:
        ends_phrase = number.following.tag in (Tag.CONJUNCTION, Tag.PERIOD, Tag.TRANSITION)
        return costs.UNUSUAL if item.names_work and not ends_phrase else costs.DOUBTFUL
    follows_number = previous is not None and previous.head.tag is Tag.NUMBER and not number.lead
    precedes_quantity = next_value is not None and next_value.head.tag in (Tag.MEASURE, Tag.AREA)
    precedes_complement = number.following.key in ("avec", "en")
    return costs.UNUSUAL if follows_number and (precedes_quantity or precedes_complement) else inf


def _apply_price_basis(element: Element) -> Chunk:
    price = element.head
    if price.tag not in (Tag.PRICE, Tag.NUMBER) or price.unit or price.is_total:
        return price
    if Tag.FLAT_RATE in element.cue_tags:
        return replace(price, unit=Unit.FLAT_RATE)
    lead = element.sentence_lead
    for chunk in lead[-MAX_BASIS_DISTANCE:]:
        if chunk.tag is Tag.UNIT:
            return replace(price, unit=UNITS[chunk.key])
        if unit := UNITS_BY_RATE_ADJECTIVE.get(chunk.key.rpartition(" ")[2]):
            return replace(price, unit=unit)
        if chunk.tag is Tag.EACH or chunk.key.endswith("unitaire"):
            return price
    # In "40 m² en tout, à 25 euros", "en tout" qualifies the quantity.
    qualifies_quantity = len(element.lead) > 1 and element.lead[0].key in ("en tout", "au total")
    has_total_cue = Tag.TOTAL in element.cue_tags and not qualifies_quantity
    follows_pour = "pour" in element.link_keys or (
        element.governor.tag is Tag.PRICE_CUE and "pour" in [chunk.key for chunk in lead[-4:-2]]
    )
    return replace(price, is_total=True) if has_total_cue or follows_pour else price
