"""Tells the items of a quote from the talk around them."""

from collections.abc import Sequence

from aussitot.dictation.structuring.chunks import AMOUNT_TAGS, Tag
from aussitot.dictation.structuring.segmentation.elements import CLAUSE_TAGS, Element
from aussitot.dictation.structuring.segmentation.roles import Amount

ANNOUNCING_TAGS = frozenset({Tag.INSTRUCTION, Tag.ACTION_VERB, Tag.TRANSITION, Tag.CONJUNCTION})

# The cost of leaving a description out of every line. Each is set against the gap scores of `boundaries.py`.
DROPPED_REMARK_COST = 0.15
DROPPED_WORD_COST = 0.95
DROPPED_INCIDENTAL_ITEM_COST = 1.25
DROPPED_ITEM_COST = 2.05
DROPPED_TOPIC_COST = 2.9
DROPPED_SPECIFICATION_COST = 5.0


def score_dropped_description(description: Element) -> float:
    if description.is_single_item and not description.stems:
        return DROPPED_SPECIFICATION_COST
    if description.is_incidental:
        return DROPPED_INCIDENTAL_ITEM_COST if description.names_work else DROPPED_REMARK_COST
    if description.names_work and description.following.tag is Tag.SUBJECT:
        return DROPPED_TOPIC_COST
    is_item = description.names_work or description.following.tag in AMOUNT_TAGS | {Tag.CONJUNCTION}
    return DROPPED_ITEM_COST if is_item else DROPPED_WORD_COST


def describes_line(
    descriptions: Sequence[Element], quantity: Amount | None, price: Amount | None, has_price_source: bool
) -> bool:
    """`has_price_source` says that the library has a price, or that the speaker will give one later."""
    if not descriptions:
        return quantity is not None and (price is not None or has_price_source)
    is_deliberate = any(description.is_deliberate for description in descriptions)
    if price:
        return is_deliberate or price.chunk.value > 0
    if quantity:
        is_remark = (quantity.element.is_incidental or descriptions[0].is_place) and quantity.chunk.unit is None
        return any(description.names_work for description in descriptions) or (is_deliberate and not is_remark)
    return is_deliberate if has_price_source else is_unpriced_item(descriptions)


def is_unpriced_item(descriptions: Sequence[Element]) -> bool:
    """Whether descriptions with no amount are an item of the list, rather than a heading or a topic of talk."""
    return (
        bool(descriptions and descriptions[0].stems)
        and any(map(_is_listed_item, descriptions))
        and not _is_topic_of_talk(descriptions[-1])
    )


def _is_topic_of_talk(description: Element) -> bool:
    is_commented = description.following.tag in CLAUSE_TAGS or description.following.tag is Tag.CORRECTION
    return is_commented and description.governor.tag is not Tag.INSTRUCTION


def _is_listed_item(description: Element) -> bool:
    is_attached = description.is_complement and description.governor.tag is not Tag.LINE_BREAK
    has_no_object = description.is_lone_infinitive and not description.has_pronoun_object
    is_subordinate = description.is_incidental or description.is_circumstantial or is_attached or has_no_object
    if description.is_heading or is_subordinate or _is_topic_of_talk(description):
        return False
    # Amid talk, an item with no amount has to be announced: "rajoute un siphon", "et puis le siphon".
    is_listed = description.governor.tag in ANNOUNCING_TAGS or description.is_single_item
    is_announced = description.governor.tag is Tag.INSTRUCTION or (is_listed and description.names_work)
    if description.style.is_conversational and not is_announced:
        return False
    is_own_typed_line = description.governor.key == "\n" and description.following.key in ("\n", "")
    return description.names_work or description.is_single_item or (is_own_typed_line and not description.is_place)
