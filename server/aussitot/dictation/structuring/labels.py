"""Writes the label of a line from its descriptions, without amounts, fillers or small talk."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import replace
from itertools import pairwise
from math import inf

from aussitot.dictation.structuring.chunks import LINK_TAGS, Chunk, Tag, join_text
from aussitot.dictation.structuring.elements import Element
from aussitot.dictation.structuring.interpretation import DEFAULT_LABOUR_LABEL, Segment
from aussitot.dictation.structuring.roles import TIME_UNITS
from aussitot.dictation.structuring.tokenizer import normalize_word
from aussitot.dictation.structuring.vocabulary.tables import (
    ACTION_NOUNS_BY_VERB,
    BULK_UNIT_STEMS,
    PACKAGE_STEMS,
    SPELLINGS,
    STANDARD_SPELLINGS,
    stem_word,
)
from aussitot.dictation.structuring.vocabulary.words import is_action, is_action_infinitive, is_trade_term
from aussitot.pricing.types import MAX_LABEL_LENGTH

DEFAULT_LABEL = "Prestation"
CONTRACTIONS = {"le": "du", "les": "des", "des": "de", "du": "de", "tous les": "des", "toutes les": "des"}
PRESENTING_VERBS = frozenset({"est", "y a", "a", "plus", "manque", "fais", "faire"})
ELIDING_INITIALS = tuple("aeiou")


def build_label(segment: Segment, includes_quantity: bool = False) -> str:
    parts = _select_parts(segment, includes_quantity)
    if not parts:
        return _build_default_label(segment)
    notes = [part for part in parts if _is_note(part, parts)]
    parts = [part for part in parts if part not in notes]
    action_nouns = _assign_action_nouns(segment, parts)
    parts = [part for part in parts if part is parts[0] or not (action_nouns and _is_lone_infinitive(part))]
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
    return is_package and parts[0].is_description and not parts[0].is_place and not is_action(parts[0].chunks[-1].key)


def _select_parts(segment: Segment, includes_quantity: bool) -> list[Element]:
    """Keep the descriptions that name the item and add a word, and the amounts that describe it."""
    descriptions = [element for element in segment.descriptions if not _is_aside(element, segment)]
    descriptions = descriptions or list(segment.descriptions[-1:])
    parts = [element for element in descriptions if not _is_repeated(element, descriptions)]
    parts += [amount.element for amount in segment.other_amounts if amount.costs.specification < inf]
    if segment.quantity and includes_quantity and descriptions:
        parts.append(segment.quantity.element)
    return [element for element in segment.elements if element in parts]


def _is_aside(element: Element, segment: Segment) -> bool:
    """Whether it is talk about the item, like "les fils" in "le chêne, il touche les fils"."""
    preceding = segment.elements[: segment.elements.index(element)]
    is_introduced = element.link_keys[-1:] in (("un",), ("une",), ("du",), ("des",)) or element.link_keys == (
        "de",
        "la",
    )
    if not element.names_work:
        return _is_remark(element, segment, is_introduced) or any(
            other.head.tag is Tag.UNKNOWN_PRICE for other in preceding
        )
    if not element.is_incidental or (element.starts_with_action and element.governor.key != "pas"):
        return False
    stated_items = [other for other in segment.descriptions if other.names_work and not other.is_incidental]
    if stated_items and segment.price and segment.price.element in preceding and element is segment.elements[-1]:
        return True
    if any(other in preceding for other in stated_items):
        return not is_introduced and element.governor.key not in PRESENTING_VERBS
    return any(_is_self_contained(other) for other in stated_items)


def _is_self_contained(description: Element) -> bool:
    """Whether it names the item with no help from earlier words, unlike "pour le montage" or "faut le poncer"."""
    is_lone_action = description.starts_with_action and len(description.chunks) == 1
    is_prepositional = bool(description.lead) and description.link_keys[:1] in (
        ("pour",),
        ("sur",),
        ("dans",),
        ("a",),
        ("au",),
        ("du",),
    )
    return not (is_lone_action or is_prepositional or description.is_complement or not description.lead)


def _is_remark(element: Element, segment: Segment, is_introduced: bool) -> bool:
    """Judge words outside the trade vocabulary by their position: amid talk, only a noun phrase names an item."""
    has_specification = any(chunk.tag is Tag.SPECIFICATION for chunk in element.chunks)
    if element.is_incidental:
        return not (has_specification and is_introduced)
    is_amid_talk = any(Tag.SUBJECT in other.cue_tags for other in segment.elements)
    if not is_amid_talk or not any(other.names_work for other in segment.descriptions):
        return False
    is_topic = element is segment.descriptions[0] and bool(element.link_keys)
    return not (is_topic or is_introduced or has_specification or element.is_complement or not element.lead)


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


def _assign_action_nouns(segment: Segment, parts: Sequence[Element]) -> dict[Element, str]:
    """Map "le siphon" to "remplacement" in "je change le siphon", "le siphon, je le change" or "faut le changer"."""
    items = [part for part in parts if part.is_description and not part.starts_with_action and not part.is_complement]
    if not items or parts[0].starts_with_action:
        return {}
    nouns_by_item: dict[Element, list[str]] = defaultdict(list)
    topic = items[0]
    for element in segment.elements:
        infinitives = element.chunks if _is_lone_infinitive(element) else ()
        for verb in (*element.action_verbs, *infinitives):
            if verb is element.governor and (element in items or element.following.tag is Tag.WORD):
                topic = next((item for item in items if item.head.start > verb.start), topic)
            elif element is segment.elements[0]:
                continue
            nouns_by_item[topic].append(ACTION_NOUNS_BY_VERB[verb.key])
        if element in items and not element.is_incidental:
            topic = element
    return {item: " et ".join(dict.fromkeys(nouns)) for item, nouns in nouns_by_item.items()}


def _format_part(part: Element, action_noun: str | None) -> str:
    text = join_text(_restore_spelling(chunk) for chunk in part.chunks)
    return _append_text(action_noun, _build_complement_connector(part), text) if action_noun else text


def _restore_spelling(chunk: Chunk) -> Chunk:
    text = chunk.text.replace("'", "’")
    if chunk.tag is Tag.PREPOSITION and text == "a":
        text = "à"
    elif chunk.tag is Tag.WORD and (text.isascii() or " " in text):
        text = STANDARD_SPELLINGS.get(chunk.key, text)
    if chunk.tag is Tag.WORD and text.istitle() and is_trade_term(chunk.key) and chunk.key not in SPELLINGS:
        text = text.lower()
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
    if lead and lead[0].tag is Tag.ARTICLE and link != "des":
        return ", "
    if not link:
        return " " if is_linked else ", "
    return f" {link}" if link.endswith("’") else f" {link} "


def _append_text(label: str, connector: str, text: str) -> str:
    if connector.endswith(" de ") and normalize_word(text[0]).startswith(ELIDING_INITIALS):
        connector = connector.removesuffix("de ") + "d’"
    return label + connector + text
