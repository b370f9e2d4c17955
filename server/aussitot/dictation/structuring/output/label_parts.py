"""Selects the elements of a line that belong in its label."""

from collections.abc import Sequence
from math import inf

from aussitot.dictation.structuring.chunks import Tag
from aussitot.dictation.structuring.segmentation.elements import Element
from aussitot.dictation.structuring.segmentation.interpretation import Segment

PRESENTING_VERBS = frozenset({"est", "y a", "a", "plus", "manque", "fais", "faire"})


def select_label_parts(segment: Segment, includes_quantity: bool) -> list[Element]:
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
    if not element.names_work:
        follows_deferral = any(other.head.tag is Tag.UNKNOWN_PRICE for other in preceding)
        return follows_deferral or _is_remark(element, segment)
    if not element.is_incidental or (element.starts_with_action and element.governor.key != "pas"):
        return False
    stated_items = [other for other in segment.descriptions if other.is_stated_item]
    is_afterthought = (
        segment.price is not None and segment.price.element in preceding and element is segment.elements[-1]
    )
    if stated_items and is_afterthought:
        return True
    if any(other in preceding for other in stated_items):
        return not _is_newly_introduced(element) and element.governor.key not in PRESENTING_VERBS
    is_proposed = element.governor.key in ("fais", "faire") and _is_newly_introduced(element)
    return not is_proposed and any(map(_is_self_contained, stated_items))


def _is_newly_introduced(description: Element) -> bool:
    return description.last_link in ("un", "une", "du", "des") or description.link_keys == ("de", "la")


def _is_self_contained(description: Element) -> bool:
    """Whether it names the item with no help from earlier words, unlike "pour le montage" or "faut le poncer"."""
    is_lone_action = description.starts_with_action and len(description.chunks) == 1
    is_dependent = is_lone_action or description.is_circumstantial or description.is_complement
    return bool(description.lead) and not is_dependent


def _is_remark(element: Element, segment: Segment) -> bool:
    """Judge words outside the trade vocabulary by their position: amid talk, only a noun phrase names an item."""
    if element.is_incidental:
        is_diagnosis = (
            element.governor.key == "est"
            and element.last_link in ("le", "la", "l'")
            and element is segment.descriptions[-1]
        )
        return not (is_diagnosis or (element.has_specification and _is_newly_introduced(element)))
    is_amid_talk = any(Tag.SUBJECT in other.cue_tags for other in segment.elements)
    if not is_amid_talk or not any(other.names_work for other in segment.descriptions):
        return False
    is_topic = element is segment.descriptions[0] and bool(element.link_keys)
    is_object = element.governor.tag in (Tag.ACTION_VERB, Tag.INSTRUCTION) and bool(element.link_keys)
    is_attached = element.has_specification or element.is_complement or is_object or not element.lead
    is_coordinated = [chunk.tag for chunk in element.lead] == [Tag.CONJUNCTION, Tag.ARTICLE]
    return not (is_topic or is_attached or is_coordinated or _is_newly_introduced(element))


def _is_repeated(element: Element, descriptions: Sequence[Element]) -> bool:
    """Whether another description says the same words: with more words, or earlier."""
    return not element.has_specification and any(
        set(element.stems) < set(other.stems)
        or (element.stems == other.stems and other.head.start < element.head.start)
        for other in descriptions
    )
