"""Scores the gap between two elements: positive where a line tends to end, negative where it tends to go on."""

from collections.abc import Sequence
from itertools import pairwise

from aussitot.dictation.structuring.chunks import LINK_TAGS, Tag
from aussitot.dictation.structuring.segmentation.elements import Element
from aussitot.dictation.structuring.segmentation.roles import TIME_UNITS
from aussitot.dictation.structuring.vocabulary.tables import PACKAGE_STEMS
from aussitot.dictation.structuring.vocabulary.words import (
    DEFINITE_ARTICLES,
    INDEFINITE_ARTICLES,
    OF_PREPOSITIONS,
    is_plural,
)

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
# Added to the strength of the gap's own marks, according to the elements on its two sides.
TIGHT_LINK = -4.0
UNMARKED_GAP = -1.5
LINK = -1.0
WEAK_LINK = -0.5
WEAK_BREAK = 0.3
COORDINATED_ITEM = 0.7
BREAK = 1.0
NEW_TOPIC = 1.2
DEFINITE_ITEM = 1.5
INDEFINITE_ITEM = 2.3
JUXTAPOSED_TASK = 3.0
LABOUR_AFTER_SUPPLY = 5.0

TOPIC_DETERMINERS = frozenset({*DEFINITE_ARTICLES, "du", "des", "son", "sa", "ses", "leur", "leurs"})
CONVERSATIONAL_WEIGHT = 0.4


def score_boundaries(elements: Sequence[Element]) -> list[float]:
    """Return the score of the gap after each element but the last."""
    scores = []
    pending_stems: set[str] = set()
    for index, (previous, element) in enumerate(pairwise(elements)):
        pending_stems = pending_stems.union(previous.stems) if previous.is_description else set()
        # "Il faut un drain. Le drain fait 14 mètres" names one item twice.
        is_named_again = element.last_link in DEFINITE_ARTICLES and pending_stems.issuperset(element.stems[:1])
        task = elements[index - 1] if index and previous.head.tag is Tag.MEASURE else previous
        score = JUXTAPOSED_TASK if _is_second_task(task, element) else _score_boundary(previous, element)
        scores.append(
            min(score, 0) if is_named_again and element.names_work and element.style.is_conversational else score
        )
    return scores


def _score_boundary(previous: Element, element: Element) -> float:
    strength = max((BOUNDARY_STRENGTHS.get(chunk.tag, 0) for chunk in element.lead), default=0)
    if strength == BOUNDARY_STRENGTHS[Tag.PERIOD] and _refers_back(previous, element):
        strength = BOUNDARY_STRENGTHS[Tag.COMMA]
    is_marked = strength >= BOUNDARY_STRENGTHS[Tag.COMMA]
    if element.style.is_punctuated and not is_marked:
        strength += UNMARKED_GAP
    if not element.is_description:
        return strength + _score_value_start(previous, element, is_marked)
    if element.is_complement or (previous.is_description and (element.has_pronoun_object or not element.stems)):
        return strength + LINK
    if _is_new_topic(element) and not _continues_phrase(previous, element):
        strength += NEW_TOPIC
    if not previous.is_description:
        return strength + _score_description_after_value(previous, element, is_marked)
    if previous.starts_with_action and len(previous.chunks) == len(element.lead) == 1 and element.is_single_item:
        return strength  # "Rognage une souche" omits its preposition.
    return strength + _score_second_description(element) * (
        CONVERSATIONAL_WEIGHT if element.style.is_conversational else 1
    )


def _is_second_task(previous: Element, element: Element) -> bool:
    """Match "montage lit | montage armoire": an action follows another action's object with no word between."""
    is_complete_task = previous.starts_with_action and not previous.ends_with_action and not previous.is_heading
    is_juxtaposed = not (element.lead or element.style.is_punctuated)
    return is_juxtaposed and is_complete_task and element.starts_with_action


def _is_new_topic(element: Element) -> bool:
    """Whether a pronoun takes the description up again, as in "les volets, j'en ai compté 5"."""
    is_fronted = element.first_link in ("pour", "de", element.last_link) and element.last_link in TOPIC_DETERMINERS
    is_object = element.governor.tag in (Tag.INSTRUCTION, Tag.ACTION_VERB)
    is_taken_up = element.following.tag in (Tag.SUBJECT, Tag.QUANTITY_CUE)
    return element.is_stated_item and is_fronted and is_taken_up and not is_object


def _continues_phrase(previous: Element, element: Element) -> bool:
    """Match "l'électrolyseur, pour son bassin" and "les murs et le plafond"."""
    has_only_links = all(chunk.tag in LINK_TAGS | {Tag.COMMA, Tag.CONJUNCTION} for chunk in element.lead)
    is_dependent = element.is_circumstantial or element.first_link == "du" or element.governor.tag is Tag.CONJUNCTION
    return previous.is_description and has_only_links and is_dependent


def _refers_back(previous: Element, element: Element) -> bool:
    """Whether the element's sentence goes on about the same item, as in "Je les fais à 90"."""
    if previous.head.tag is Tag.UNKNOWN_PRICE and not previous.head.value:
        return False
    if not element.is_description:
        return element.following.tag not in (Tag.WORD, Tag.ARTICLE) and bool(element.sentence_lead)
    is_remark = element.is_incidental and Tag.SUBJECT in element.cue_tags and element.governor.key != "y a"
    return is_remark or element.is_complement or element.has_pronoun_object


def _score_description_after_value(previous: Element, element: Element, is_marked: bool) -> float:
    if previous.head.tag is Tag.NUMBER and not element.lead:
        if not is_plural(element.head.key) or previous.last_link == "a":
            return WEAK_BREAK
        return TIGHT_LINK if previous.last_link in ("de", "des", "les") else LINK
    if is_marked:
        return BREAK
    if element.first_link in OF_PREPOSITIONS and not element.is_incidental:
        return TIGHT_LINK
    return WEAK_LINK if element.first_link == "pour" else BREAK


def _score_second_description(element: Element) -> float:
    is_package = len(element.chunks) == 1 and element.is_single_item and PACKAGE_STEMS.issuperset(element.stems)
    if element.is_incidental or is_package or element.governor.tag in (Tag.INSTRUCTION, Tag.ACTION_VERB):
        return 0
    if element.first_link in (*INDEFINITE_ARTICLES, "des"):
        return INDEFINITE_ITEM
    if element.first_link in DEFINITE_ARTICLES:
        return COORDINATED_ITEM if element.governor.tag is Tag.CONJUNCTION else DEFINITE_ITEM
    return 0


def _score_value_start(previous: Element, element: Element, is_marked: bool) -> float:
    tag = element.head.tag
    if tag is Tag.VAT_RATE and element.governor.tag is Tag.PERIOD and element.following.tag is Tag.ARTICLE:
        return BREAK  # "En TVA à 20, un adoucisseur" is about the next item.
    if tag in (Tag.VAT_RATE, Tag.UNKNOWN_PRICE) or Tag.QUANTITY_CUE in element.cue_tags:
        return LINK
    is_supply = previous.is_description and previous.is_single_item and not previous.starts_with_action
    if is_supply and element.head.unit in TIME_UNITS and Tag.CONJUNCTION in element.cue_tags:
        return LABOUR_AFTER_SUPPLY  # "Il faudra un siphon, et je compte 2 heures" is two lines.
    if previous.head.tag is Tag.PRICE:
        return 0 if element.link_keys else BREAK
    if is_marked:
        return WEAK_LINK if tag is Tag.PRICE else 0
    if element.first_link not in ("", "les", "des", *INDEFINITE_ARTICLES):
        return TIGHT_LINK
    if tag is Tag.PRICE:
        return LINK
    if previous.is_description and tag is Tag.NUMBER and element.following.tag is Tag.WORD:
        is_count = is_plural(element.following.key)
        return LINK if previous.ends_with_action else BREAK * is_count
    return WEAK_LINK if previous.is_description else 0
