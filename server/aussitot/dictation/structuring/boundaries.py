"""Scores the gap between two elements: positive where a line tends to end, negative where it tends to go on."""

from aussitot.dictation.structuring.chunks import Tag
from aussitot.dictation.structuring.elements import Element
from aussitot.dictation.structuring.vocabulary.words import INDEFINITE_ARTICLES, OF_PREPOSITIONS, is_action, is_plural

BOUNDARY_STRENGTHS = {
    Tag.LINE_BREAK: 7.0,
    Tag.CONTACT_DETAIL: 4.0,
    Tag.TRANSITION: 4.0,
    Tag.PERIOD: 3.0,
    Tag.CORRECTION: 1.0,
    Tag.CONJUNCTION: 1.0,
    Tag.COMMA: 0.9,
    Tag.INSTRUCTION: 0.6,
    Tag.FILLER: 0.3,
}
TIGHT_LINK = -4.0


def score_boundary(previous: Element, element: Element, is_punctuated: bool) -> float:
    """`is_punctuated` says that the text marks its sentences, so that a gap with no mark is rarely a boundary."""
    strength = max((BOUNDARY_STRENGTHS.get(chunk.tag, 0) for chunk in element.lead), default=0)
    if strength == BOUNDARY_STRENGTHS[Tag.PERIOD] and _refers_back(element):
        strength = BOUNDARY_STRENGTHS[Tag.COMMA]
    is_marked = strength >= BOUNDARY_STRENGTHS[Tag.COMMA]
    if is_punctuated and not is_marked:
        strength -= 1.5
    if element.is_description:
        return strength + _score_description_start(previous, element, is_marked)
    return strength + _score_value_start(previous, element, is_marked)


def _refers_back(element: Element) -> bool:
    """Whether the element's sentence goes on about the same item, as in "Je les fais à 90"."""
    if not element.is_description:
        return element.following.tag is not Tag.WORD and bool(element.sentence_lead)
    return element.is_incidental and element.governor.key != "y a"


def _score_description_start(previous: Element, element: Element, is_marked: bool) -> float:
    first_link = element.link_keys[0] if element.link_keys else ""
    if element.is_complement:
        return -1
    if previous.head.tag is Tag.NUMBER and not element.lead:
        return -1 if is_plural(element.head.key) and previous.link_keys != ("a",) else 0
    if not previous.is_description and not is_marked and first_link in OF_PREPOSITIONS:
        return TIGHT_LINK
    if not previous.is_description:
        return -0.5 if first_link == "pour" and not is_marked else 1
    if element.is_incidental or element.governor.tag in (Tag.INSTRUCTION, Tag.ACTION_VERB):
        return 0
    if first_link in (*INDEFINITE_ARTICLES, "des"):
        return 1.5 if is_marked else 2.3
    if first_link in ("le", "la", "l'", "les"):
        return 0.7 if element.governor.tag is Tag.CONJUNCTION else 1.5
    return 0


def _score_value_start(previous: Element, element: Element, is_marked: bool) -> float:
    if element.head.tag in (Tag.VAT_RATE, Tag.UNKNOWN_PRICE) or Tag.QUANTITY_CUE in element.cue_tags:
        return -1
    is_price = element.head.tag is Tag.PRICE
    if previous.head.tag is Tag.PRICE:
        return 0 if element.link_keys else 1
    if is_marked:
        return -0.5 if is_price else 0
    if element.link_keys and element.link_keys[0] not in ("les", "des", *INDEFINITE_ARTICLES):
        return TIGHT_LINK
    if is_price:
        return -1
    if previous.is_description and element.head.tag is Tag.NUMBER and element.following.tag is Tag.WORD:
        return -1 if is_action(previous.chunks[-1].key) else 1
    return -0.5 if previous.is_description else 0
