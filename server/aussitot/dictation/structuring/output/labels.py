"""Writes the label of a line from its descriptions, without amounts, fillers or small talk."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import replace
from itertools import pairwise

from aussitot.dictation.structuring.chunks import LINK_TAGS, Chunk, Tag, join_text
from aussitot.dictation.structuring.library import DEFAULT_LABOUR_LABEL
from aussitot.dictation.structuring.output.label_parts import select_label_parts
from aussitot.dictation.structuring.segmentation.elements import Element
from aussitot.dictation.structuring.segmentation.interpretation import Segment
from aussitot.dictation.structuring.segmentation.roles import TIME_UNITS
from aussitot.dictation.structuring.tokenizer import normalize_word
from aussitot.dictation.structuring.vocabulary.tables import (
    ACTION_NOUNS_BY_VERB,
    BULK_UNIT_STEMS,
    PACKAGE_STEMS,
    SPELLINGS,
    STANDARD_SPELLINGS,
    stem_word,
)
from aussitot.dictation.structuring.vocabulary.words import is_trade_term, may_be_infinitive
from aussitot.pricing.types import MAX_LABEL_LENGTH

DEFAULT_LABEL = "Prestation"
# The form of "de" that ties an action noun to an item, by the item's determiner.
COMPLEMENT_CONNECTORS = {
    **dict.fromkeys(("le", "son"), " du "),
    **dict.fromkeys(("la", "sa"), " de la "),
    **dict.fromkeys(("les", "ses", "leurs", "tous les", "toutes les"), " des "),
    "l'": " de l’",
    "un": " d’un ",
    "une": " d’une ",
}
ELIDED_CONNECTORS = {" de ": " d’", " du ": " de l’"}
MAX_ACRONYM_LENGTH = 4
ELIDING_INITIALS = tuple("aeiou")


def build_label(segment: Segment, includes_quantity: bool = False) -> str:
    parts = select_label_parts(segment, includes_quantity)
    if not parts:
        return _build_default_label(segment)
    notes = [part for part in parts if _is_note(part, parts)]
    parts = [part for part in parts if part not in notes]
    action_nouns = _assign_action_nouns(segment, parts)
    parts = [part for part in parts if part is parts[0] or not (action_nouns and part.is_lone_infinitive)]
    label = _format_part(parts[0], action_nouns.get(parts[0]))
    for previous, part in pairwise(parts):
        connector = ", " if part in action_nouns else _build_connector(segment.elements, previous, part)
        label = _append_text(label, connector, _format_part(part, action_nouns.get(part)))
    note_texts = [_format_part(note, None) for note in notes]
    if segment.quantity and segment.quantity.chunk.is_bulk and not includes_quantity:
        # The line's unit is `u`, so the label has to say "tonnes".
        note_texts += [word for word in segment.quantity.chunk.key.split() if stem_word(word) in BULK_UNIT_STEMS]
    if note_texts:
        label = f"{label} ({', '.join(note_texts)})"
    return (label if label[1:2].isupper() else label[0].upper() + label[1:])[:MAX_LABEL_LENGTH]


def _build_default_label(segment: Segment) -> str:
    if verbs := segment.elements[0].action_verbs:
        return ACTION_NOUNS_BY_VERB[verbs[-1].key].capitalize()
    return DEFAULT_LABOUR_LABEL if segment.quantity and segment.quantity.chunk.unit in TIME_UNITS else DEFAULT_LABEL


def _is_note(part: Element, parts: Sequence[Element]) -> bool:
    """Whether it reads best in parentheses: a room said before the item, or the package that was counted."""
    if part is parts[0]:
        return part.is_place and bool(part.link_keys) and any(other.names_work for other in parts)
    is_package = len(part.chunks) == 1 and not part.lead and stem_word(part.head.key) in PACKAGE_STEMS
    return is_package and parts[0].is_description and not parts[0].is_place and not parts[0].ends_with_action


def _assign_action_nouns(segment: Segment, parts: Sequence[Element]) -> dict[Element, str]:
    """Map "le siphon" to "remplacement" in "je change le siphon", "le siphon, je le change" or "faut le changer"."""
    items = [part for part in parts if part.is_description and not part.starts_with_action and not part.is_complement]
    if not items or parts[0].starts_with_action:
        return {}
    nouns_by_item: dict[Element, list[str]] = defaultdict(list)
    topic = items[0]
    for element in segment.elements:
        infinitives = element.chunks if element.is_lone_infinitive else ()
        for verb in (*element.action_verbs, *infinitives):
            is_object = (element in items or element.following.tag is Tag.WORD) and not element.is_circumstantial
            if verb is element.governor and is_object:
                topic = next((item for item in items if item.head.start > verb.start), topic)
            elif element is segment.elements[0]:
                continue
            nouns_by_item[topic].append(ACTION_NOUNS_BY_VERB[verb.key])
        if element in items and not element.is_incidental:
            topic = element
    return {item: " et ".join(dict.fromkeys(nouns)) for item, nouns in nouns_by_item.items()}


def _format_part(part: Element, action_noun: str | None) -> str:
    text = join_text(_restore_spelling(chunk) for chunk in part.chunks)
    return _append_text(action_noun, COMPLEMENT_CONNECTORS.get(part.last_link, " de "), text) if action_noun else text


def _restore_spelling(chunk: Chunk) -> Chunk:
    text = chunk.text.replace("'", "’")
    if chunk.tag is Tag.PREPOSITION and text == "a":
        text = "à"
    elif chunk.tag is Tag.WORD and (text.isascii() or " " in text):
        text = STANDARD_SPELLINGS.get(chunk.key, text)
    is_acronym = text.isupper() and len(text) <= MAX_ACRONYM_LENGTH
    if chunk.tag is Tag.WORD and not is_acronym and is_trade_term(chunk.key) and chunk.key not in SPELLINGS:
        text = text.lower()
    return chunk if text == chunk.text else replace(chunk, text=text)


def _build_connector(elements: Sequence[Element], previous: Element, part: Element) -> str:
    """Keep the dictated link between two parts ("et", "de", "sur les"), or else use a comma."""
    if len(part.chunks) == 1 and may_be_infinitive(part.head.key) and not previous.ends_with_action:
        return " à "
    spanned = elements[elements.index(previous) + 1 : elements.index(part) + 1]
    leads = [[chunk for chunk in element.lead if chunk.tag is not Tag.FILLER] for element in spanned]
    # In "pose de 12 m² de carrelage" the last link is kept, and in "pose de 6 prises" the first.
    lead = leads[-1] or leads[0]
    is_linked = spanned[0].head.tag is not Tag.PRICE and all(
        chunk.tag in LINK_TAGS or chunk.tag is Tag.CONJUNCTION for chunk in leads[0] + leads[-1]
    )
    if not is_linked:
        has_preposition = part.first_link in ("avec", "sans", "en", "dans", "sur", "pour")
        lead = list(part.lead[-len(part.link_keys) :]) if has_preposition else []
    link = join_text(_restore_spelling(chunk) for chunk in lead if chunk.tag is not Tag.FILLER).lower()
    if lead and lead[0].tag is Tag.ARTICLE and link != "des":
        return ", "
    if not link:
        return " " if is_linked else ", "
    if link == "d’" and not leads[-1]:
        # The elision was caused by the removed count, as in "pose d’une dizaine de tuiles".
        link = "de"
    return f" {link}" if link.endswith("’") else f" {link} "


def _append_text(label: str, connector: str, text: str) -> str:
    if normalize_word(text[0]).startswith(ELIDING_INITIALS):
        connector = ELIDED_CONNECTORS.get(connector, connector)
    return label + connector + text
