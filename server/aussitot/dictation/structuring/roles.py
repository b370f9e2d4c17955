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
    BULK_MATERIAL_STEMS,
    PACKAGE_STEMS,
    SIZED_ITEM_STEMS,
    UNITS,
    stem_word,
)
from aussitot.dictation.structuring.vocabulary.words import OF_PREPOSITIONS, is_action, is_plural, is_trade_term
from aussitot.pricing.types import Unit

MAX_LIKELY_BARE_COUNT = 20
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
    following = elements[index + 1] if index + 1 < len(elements) else None
    is_adjacent = len(element.link_keys) == sum(chunk.tag is not Tag.FILLER for chunk in element.lead)
    is_adjacent = is_adjacent and not element.is_single_item
    described_item = previous if previous and previous.is_description and is_adjacent else None
    is_item_size = previous is not None and previous.is_description and _is_item_size(element, previous)
    if element.head.tag is Tag.PRICE:
        costs = RoleCosts(price=0)
    elif element.head.tag is Tag.NUMBER:
        noun = following.head if following and following.is_description and not following.lead else None
        costs = _score_bare_number(element, previous, following, noun, described_item)
    elif element.head.tag is Tag.AREA or is_item_size:
        costs = RoleCosts(quantity=0, specification=0.1)
    elif described_item:
        costs = RoleCosts(quantity=0, specification=1 if element.link_keys else 3)
    else:
        costs = RoleCosts(quantity=0)
    return Amount(element, _apply_price_basis(element), costs, described_item, is_item_size)


def _is_item_size(measure: Element, description: Element) -> bool:
    introduces_item = measure.following.key in OF_PREPOSITIONS and not measure.link_keys
    if introduces_item or "sur" in measure.link_keys or Tag.QUANTITY_CUE in measure.cue_tags:
        return False
    if measure.head.is_bulk:
        is_material = not BULK_MATERIAL_STEMS.isdisjoint(description.stems) and not measure.link_keys
        is_object = description.starts_with_action and measure.following.key in OF_PREPOSITIONS
        return not (is_material or is_object) or not PACKAGE_STEMS.isdisjoint(description.stems)
    nouns = (chunk.key for chunk in description.chunks if chunk.tag is Tag.WORD and not is_action(chunk.key))
    head_noun = next((noun for noun in nouns if is_trade_term(noun)), "")
    return stem_word(head_noun) in SIZED_ITEM_STEMS


def _score_bare_number(
    element: Element,
    previous: Element | None,
    following: Element | None,
    noun: Chunk | None,
    described_item: Element | None,
) -> RoleCosts:
    link = element.link_keys[-1] if element.link_keys else ""
    value = element.head.value
    counts_noun = noun is not None and (is_plural(noun.key) or value == 1)
    if link == "x":
        return RoleCosts(quantity=0.3, price=0)
    if link in ("a", "@", "=") or element.governor.tag is Tag.PRICE_CUE:
        return RoleCosts(quantity=4, price=0, specification=2 if counts_noun else inf)
    if counts_noun:
        return RoleCosts(quantity=0, price=3, specification=2 if described_item else 3)
    if link == "pour" or not element.cue_tags.isdisjoint({Tag.PRICE_CUE, Tag.FLAT_RATE}):
        return RoleCosts(quantity=4, price=0)
    if Tag.QUANTITY_CUE in element.cue_tags:
        return RoleCosts(quantity=0, price=4)
    if described_item and link in ("de", "en", "du"):
        return RoleCosts(
            quantity=0 if noun and is_action(described_item.chunks[-1].key) else 3, price=3, specification=0.1
        )
    if noun and (previous is None or element.lead or previous.head.tag is Tag.PRICE):
        return RoleCosts(quantity=0, price=1)
    follows_plural = previous is not None and any(
        is_plural(chunk.key) for chunk in previous.chunks if chunk.tag is Tag.WORD
    )
    precedes_unit_price = following is not None and following.link_keys in (("a",), ("x",))
    is_likely_count = value % 1 == 0 and (
        (follows_plural and (value <= MAX_LIKELY_BARE_COUNT or precedes_unit_price))
        or (following is not None and following.link_keys == ("x",))
    )
    return RoleCosts(quantity=0.25 if is_likely_count else 2, price=0.5, specification=1 if described_item else inf)


def _apply_price_basis(element: Element) -> Chunk:
    price = element.head
    if price.tag not in (Tag.PRICE, Tag.NUMBER) or price.unit or price.is_total:
        return price
    if Tag.FLAT_RATE in element.cue_tags:
        return replace(price, unit=Unit.FLAT_RATE)
    lead = element.sentence_lead
    for chunk in lead:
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
