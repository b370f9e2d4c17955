"""Writes the label of a line from its descriptions, without amounts, fillers or small talk."""

from collections.abc import Sequence
from dataclasses import replace
from math import inf

from aussitot.dictation.structuring.chunks import LINK_TAGS, Chunk, Tag, join_text
from aussitot.dictation.structuring.elements import Element
from aussitot.dictation.structuring.interpretation import DEFAULT_LABOUR_LABEL, TIME_UNITS, Segment
from aussitot.dictation.structuring.tokenizer import normalize_word
from aussitot.dictation.structuring.vocabulary.tables import (
    ACCENTED_SPELLINGS,
    ACTION_NOUNS_BY_VERB,
    BULK_UNIT_STEMS,
    stem_word,
)
from aussitot.dictation.structuring.vocabulary.words import is_action_infinitive
from aussitot.pricing.types import MAX_LABEL_LENGTH

DEFAULT_LABEL = "Prestation"
CONTRACTIONS = {"le": "du", "les": "des", "des": "de", "du": "de", "tous les": "des", "toutes les": "des"}
ELIDING_INITIALS = tuple("aeiou")


def build_label(segment: Segment) -> str:
    parts = _select_parts(segment)
    action_noun = _find_action_noun(segment, parts)
    if action_noun:
        parts = [part for part in parts if not _is_lone_infinitive(part)]
    label = action_noun or ""
    for index, part in enumerate(parts):
        if index:
            connector = _build_connector(segment.elements, parts[index - 1], part)
        else:
            connector = _build_complement_connector(part) if action_noun else ""
        label = _append_text(label, connector, join_text(_restore_spelling(chunk) for chunk in part.chunks))
    if not label:
        return DEFAULT_LABOUR_LABEL if segment.quantity and segment.quantity.chunk.unit in TIME_UNITS else DEFAULT_LABEL
    if segment.quantity and segment.quantity.chunk.is_bulk:
        # The line's unit is `u`, so the label has to say "tonnes".
        unit_name = next(word for word in segment.quantity.chunk.key.split() if stem_word(word) in BULK_UNIT_STEMS)
        label = f"{label} ({unit_name})"
    return (label[0].upper() + label[1:])[:MAX_LABEL_LENGTH]


def _select_parts(segment: Segment) -> list[Element]:
    """Keep the descriptions that were said deliberately and that add a word, and the amounts that describe them."""
    deliberate = [element for element in segment.descriptions if element.names_work or not element.is_incidental]
    descriptions = deliberate or list(segment.descriptions[-1:])
    sizes = [amount.element for amount in segment.other_amounts if amount.costs.specification < inf]
    return [
        element
        for element in segment.elements
        if element in sizes or (element in descriptions and not _is_repeated(element, descriptions))
    ]


def _is_repeated(element: Element, descriptions: Sequence[Element]) -> bool:
    """Whether another description says the same words: with more words, or earlier."""
    has_specification = any(chunk.tag is Tag.SPECIFICATION for chunk in element.chunks)
    return not has_specification and any(
        set(element.stems) < set(other.stems)
        or (element.stems == other.stems and other.head.start < element.head.start)
        for other in descriptions
    )


def _is_lone_infinitive(element: Element) -> bool:
    return len(element.chunks) == 1 and is_action_infinitive(element.head.key)


def _find_action_noun(segment: Segment, parts: Sequence[Element]) -> str | None:
    """Return "remplacement" for "le siphon, je le change" or "le siphon, faut le changer"."""
    if parts and parts[0].starts_with_action:
        return None
    verbs = [
        chunk.key for element in segment.elements for chunk in element.sentence_lead if chunk.tag is Tag.ACTION_VERB
    ]
    verbs += [part.head.key for part in parts if _is_lone_infinitive(part)]
    return " et ".join(dict.fromkeys(ACTION_NOUNS_BY_VERB[verb] for verb in verbs)) or None


def _restore_spelling(chunk: Chunk) -> Chunk:
    text = chunk.text.replace("'", "’")
    if chunk.tag is Tag.PREPOSITION and text == "a":
        text = "à"
    elif text.isascii():
        text = ACCENTED_SPELLINGS.get(chunk.key, text)
    return chunk if text == chunk.text else replace(chunk, text=text)


def _build_complement_connector(part: Element) -> str:
    """Return the form of "de" that ties an action noun to `part`."""
    article = part.link_keys[-1] if part.link_keys else ""
    if article in ("un", "une"):
        return f" d’{article} "
    if article in ("la", "l'"):
        return " de la " if article == "la" else " de l’"
    return f" {CONTRACTIONS.get(article, 'de')} "


def _build_connector(elements: Sequence[Element], previous: Element, part: Element) -> str:
    """Keep the dictated link between two parts ("et", "de", "sur les"), or else use a comma."""
    spanned = elements[elements.index(previous) + 1 : elements.index(part) + 1]
    leads = [[chunk for chunk in element.lead if chunk.tag is not Tag.FILLER] for element in spanned]
    # In "pose de 12 m² de carrelage" the last link is kept, and in "pose de 6 prises" the first.
    lead = leads[-1] or leads[0]
    is_linked = all(chunk.tag in LINK_TAGS or chunk.tag is Tag.CONJUNCTION for chunk in leads[0] + leads[-1])
    if not is_linked:
        has_preposition = bool(part.link_keys) and part.link_keys[0] in ("avec", "sans", "en", "dans", "sur", "pour")
        lead = list(part.lead[-len(part.link_keys) :]) if has_preposition else []
    link = join_text(_restore_spelling(chunk) for chunk in lead if chunk.tag is not Tag.FILLER).lower()
    if not link:
        return " " if is_linked else ", "
    return f" {link}" if link.endswith("’") else f" {link} "


def _append_text(label: str, connector: str, text: str) -> str:
    if connector.endswith(" de ") and normalize_word(text[0]).startswith(ELIDING_INITIALS):
        connector = connector.removesuffix("de ") + "d’"
    return label + connector + text
