"""Scores each reading of an amount: quantity, price, or specification that stays in the label.

A cost is 0 for the usual reading and grows as the reading gets less likely. The segmenter minimizes their sum.
"""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from math import inf
from typing import NamedTuple

from aussitot.dictation.structuring.chunks import Chunk, Tag
from aussitot.dictation.structuring.elements import Element
from aussitot.dictation.structuring.vocabulary.tables import (
    PACKAGE_STEMS,
    SIZED_ITEM_STEMS,
    UNITS,
    stem_word,
)
from aussitot.dictation.structuring.vocabulary.words import OF_PREPOSITIONS, is_action, is_plural, is_trade_term
from aussitot.pricing.types import Unit

TIME_UNITS = (Unit.HOUR, Unit.DAY)
SIZE_UNITS = (Unit.LINEAR_METRE, Unit.SQUARE_METRE, Unit.CUBIC_METRE)
LIKELY_SPECIFICATION_COST = 0.1
MAX_LIKELY_BARE_COUNT = 20
MAX_BASIS_DISTANCE = 4
UNITS_BY_RATE_ADJECTIVE = {"horaire": Unit.HOUR, "journalier": Unit.DAY}


class RoleCosts(NamedTuple):
    quantity: float = inf
    price: float = inf
    specification: float = inf


@dataclass(frozen=True, eq=False)
class Amount:
    element: Element
    chunk: Chunk
    """The element's chunk, with the price basis that its lead states ("pour", "forfait", "le mètre à")."""
    costs: RoleCosts
    described_item: Element | None
    """The description that it directly follows."""
    is_item_size: bool
    """Whether it follows an item that is sold by the piece, as in "chêne de 15 mètres"."""


def build_amount(elements: Sequence[Element], index: int) -> Amount:
    element = elements[index]
    previous = elements[index - 1] if index else None
    is_adjacent = len(element.link_keys) == sum(chunk.tag is not Tag.FILLER for chunk in element.lead)
    is_adjacent = is_adjacent and not element.is_single_item
    described_item = previous if previous and previous.is_description and is_adjacent else None
    is_item_size = previous is not None and previous.is_description and _is_item_size(element, previous)
    if element.head.tag is Tag.PRICE:
        costs = RoleCosts(price=0)
    elif element.head.tag is Tag.NUMBER:
        costs = _score_bare_number(element, previous, elements[index + 1 : index + 3], described_item)
    elif element.head.tag is Tag.AREA or is_item_size:
        costs = RoleCosts(quantity=0, specification=LIKELY_SPECIFICATION_COST)
    elif described_item:
        costs = RoleCosts(quantity=0, specification=1 if element.link_keys or element.head.is_bulk else 3)
    else:
        costs = RoleCosts(quantity=0)
    return Amount(element, _apply_price_basis(element), costs, described_item, is_item_size)


def _is_item_size(measure: Element, description: Element) -> bool:
    if measure.head.unit not in SIZE_UNITS and not measure.head.is_bulk:
        return False
    introduces_item = measure.following.key in OF_PREPOSITIONS and not measure.link_keys
    if introduces_item or "sur" in measure.link_keys or Tag.QUANTITY_CUE in measure.cue_tags:
        return False
    is_object = description.starts_with_action and measure.following.key in OF_PREPOSITIONS
    if (
        measure.head.is_bulk
        and not is_object
        and (measure.link_keys or not PACKAGE_STEMS.isdisjoint(description.stems))
    ):
        return True
    nouns = (chunk.key for chunk in description.chunks if chunk.tag is Tag.WORD and not is_action(chunk.key))
    head_noun = next((noun for noun in nouns if is_trade_term(noun)), "")
    return stem_word(head_noun) in SIZED_ITEM_STEMS


def _score_bare_number(
    element: Element, previous: Element | None, following: Sequence[Element], described_item: Element | None
) -> RoleCosts:
    link = element.link_keys[-1] if element.link_keys else ""
    noun = following[0] if following and following[0].is_description and not following[0].lead else None
    counts_noun = noun is not None and (is_plural(noun.head.key) or element.head.value == 1)
    if link == "x":
        return RoleCosts(quantity=0.3, price=0)
    if link in ("a", "@", "=") or element.governor.tag is Tag.PRICE_CUE:
        return RoleCosts(quantity=4, price=0, specification=2 if counts_noun else inf)
    if counts_noun:
        return _score_count(element, previous, following)
    if link == "pour" or not element.cue_tags.isdisjoint({Tag.PRICE_CUE, Tag.FLAT_RATE}):
        return RoleCosts(quantity=4, price=0)
    if Tag.QUANTITY_CUE in element.cue_tags and not element.is_single_item:
        return RoleCosts(quantity=0, price=4)
    if described_item and link in ("de", "en", "du"):
        # A recogniser often drops the plural ending, as in "pose de 3 fenêtre".
        is_object = noun is not None and is_action(described_item.chunks[-1].key)
        return RoleCosts(
            quantity=0 if is_object else 3, price=3, specification=2 if is_object else LIKELY_SPECIFICATION_COST
        )
    if noun and not element.is_single_item and (previous is None or element.lead or previous.head.tag is Tag.PRICE):
        return RoleCosts(quantity=0, price=1)
    if noun and not (element.head.value < 10 and previous and previous.has_plural_noun):
        return RoleCosts(quantity=2.5, price=0.25, specification=1.5 if described_item else inf)
    return _score_unqualified_number(element, previous, following, described_item)


def _score_count(element: Element, previous: Element | None, following: Sequence[Element]) -> RoleCosts:
    """Score a number that precedes a plural noun."""
    if following[0].is_place and element.link_keys:
        return RoleCosts(quantity=0, specification=0.5)
    is_unlinked = not element.lead or element.link_keys == ("pour",)
    follows_size = previous is not None and previous.head.tag is Tag.NUMBER and bool(previous.link_keys)
    if (
        not (previous and is_unlinked)
        or follows_size
        or not (previous.names_work or previous.head.tag in (Tag.MEASURE, Tag.NUMBER))
    ):
        return RoleCosts(
            quantity=0, price=3, specification=2 if previous and previous.is_description and element.link_keys else 3
        )
    # With no word around it, the number may end a line ("bâche 450 flotteurs 8 à 7") or not ("pose 2 stores à 45").
    has_own_quantity = any(
        other.head.tag in (Tag.NUMBER, Tag.MEASURE) and not other.link_keys for other in following[1:]
    )
    is_large = element.head.value > MAX_LIKELY_BARE_COUNT
    if has_own_quantity:
        return RoleCosts(quantity=1.5 if is_large else 0, price=0.5 if is_large else 1, specification=3)
    return RoleCosts(quantity=0, price=1 if is_large else 2, specification=3)


def _score_unqualified_number(
    element: Element, previous: Element | None, following: Sequence[Element], described_item: Element | None
) -> RoleCosts:
    follows_plural = previous is not None and previous.has_plural_noun
    precedes_unit_price = any(
        other.link_keys in (("a",), ("x",)) or (other.head.tag is Tag.PRICE and element.head.value < 10)
        for other in following[:1]
    )
    is_small = element.head.value <= MAX_LIKELY_BARE_COUNT and element.head.value % 1 == 0
    costs = RoleCosts(quantity=0.8 if precedes_unit_price else 2, price=0.5)
    if follows_plural + is_small + precedes_unit_price >= 2:
        costs = costs._replace(quantity=0.25)
    if described_item:
        ends_phrase = element.following.tag in (Tag.CONJUNCTION, Tag.PERIOD, Tag.TRANSITION)
        return costs._replace(specification=1 if described_item.names_work and not ends_phrase else 3)
    # The second half of a spoken code, as in "cloison 72 48, 11 m²".
    is_code_suffix = not element.lead and any(other.head.tag is Tag.MEASURE for other in following[:1])
    return costs._replace(specification=1) if is_code_suffix and previous and previous.head.tag is Tag.NUMBER else costs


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
