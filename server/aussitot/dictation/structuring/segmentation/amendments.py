"""Resolves the segments that refer to an earlier line: late corrections, and "pareil" for its quantity."""

from collections.abc import Sequence
from dataclasses import replace

from aussitot.dictation.structuring.chunks import BOUNDARY_TAGS, Tag
from aussitot.dictation.structuring.parsing.corrections import WEAK_CORRECTIONS
from aussitot.dictation.structuring.segmentation.interpretation import Segment
from aussitot.dictation.structuring.segmentation.roles import SIZE_UNITS
from aussitot.dictation.structuring.vocabulary.words import OF_PREPOSITIONS

REQUEST_TAGS = frozenset({Tag.INSTRUCTION, Tag.ACTION_VERB, Tag.QUANTITY_CUE})
MAX_ANNOUNCEMENT_DISTANCE = 2
DITTO_WORDS = frozenset({"pareil", "pareille", "idem", "autant"})


def apply_amendments(segments: Sequence[Segment]) -> list[Segment]:
    output: list[Segment] = []
    for segment in segments:
        index = _find_amended_line_index(output, segment)
        if index is not None and _is_retraction(segment):
            del output[index]
        elif index is not None:
            output[index] = _amend_line(output[index], segment)
        elif output and output[-1].is_line and _is_vat_remark(segment):
            output[-1] = replace(_amend_line(output[-1], segment), is_ambiguous=True)
        elif output and output[-1].is_line and _replaces_previous_line(segment):
            output[-1] = replace(segment, is_ambiguous=True)
        elif output and _continues_topic(segment, output[-1]):
            topics = output[-1].descriptions
            output[-1] = replace(
                segment, elements=topics + segment.elements, descriptions=topics + segment.descriptions
            )
        else:
            output[-MAX_ANNOUNCEMENT_DISTANCE:] = [
                previous for previous in output[-MAX_ANNOUNCEMENT_DISTANCE:] if not _is_announced_by(segment, previous)
            ]
            output.append(_inherit_quantity(segment, output))
    return _demote_opening_narrative(output)


def _demote_opening_narrative(segments: Sequence[Segment]) -> list[Segment]:
    """Speakers describe the site before they list the work: "il y a 3 pins malades. L'élagage, 300 euros"."""
    first_priced_index = next((index for index, segment in enumerate(segments) if segment.price), 0)
    return [
        replace(segment, is_line=False) if index < first_priced_index and _is_narrative(segment) else segment
        for index, segment in enumerate(segments)
    ]


def _is_narrative(segment: Segment) -> bool:
    if segment.library_match or segment.is_price_deferred or not segment.elements[0].style.is_conversational:
        return False
    if segment.quantity and segment.quantity.element.following.key in OF_PREPOSITIONS:
        return False  # "J'ai 30 m² de carrelage" measures an item.
    cue_tags = {tag for element in segment.elements for tag in element.cue_tags}
    is_requested = not cue_tags.isdisjoint(REQUEST_TAGS) or any(
        element.is_conclusion or (element.starts_with_action and element.following.tag is not Tag.STOPWORD)
        for element in segment.elements
    )
    return any(element.is_incidental for element in segment.elements) and not is_requested


def find_line_index(segments: Sequence[Segment], stems: frozenset[str]) -> int | None:
    """Return the line that has all of `stems` and the fewest other words; the latest one if several do."""
    indexes = [
        index for index, segment in enumerate(segments) if stems and segment.is_line and stems <= segment.search_stems
    ]
    return min(reversed(indexes), key=lambda index: len(segments[index].search_stems), default=None)


def _list_correction_keys(segment: Segment) -> set[str]:
    """Leave out "enfin": before an item, it means "lastly"."""
    return {chunk.key for element in segment.elements for chunk in element.lead if chunk.tag is Tag.CORRECTION} - {
        "enfin"
    }


def _find_amended_line_index(lines: Sequence[Segment], segment: Segment) -> int | None:
    """Match "finalement les prises, mets-en 8", and a mere second mention such as "TVA 5,5 sur l'isolation"."""
    is_new_item = any(description.is_single_item for description in segment.descriptions)
    is_own_line = segment.quantity or segment.price or segment.is_price_deferred or is_new_item
    if is_own_line and not _list_correction_keys(segment):
        return None if is_new_item else _find_unpriced_line_index(lines, segment)
    index = find_line_index(lines, segment.search_stems)
    is_other_library_item = (
        index is not None
        and segment.library_match
        and segment.search_stems != lines[index].search_stems
        and segment.library_match.is_exact
    )
    return None if is_other_library_item else index


def _find_unpriced_line_index(lines: Sequence[Segment], segment: Segment) -> int | None:
    """Match prices that follow the whole list: "6 prises et 8 spots. Les prises à 40, les spots à 30"."""
    if segment.quantity or not (segment.price and segment.search_stems):
        return None
    unpriced_indexes = (index for index, line in enumerate(lines) if line.is_line and line.quantity and not line.price)
    return next((index for index in unpriced_indexes if lines[index].search_stems == segment.search_stems), None)


def _is_retraction(segment: Segment) -> bool:
    """Match "ah non, pas de benne"."""
    is_negated = any(chunk.key == "pas" for chunk in segment.elements[0].sentence_lead)
    return is_negated and bool(_list_correction_keys(segment)) and not (segment.quantity or segment.price)


def _is_vat_remark(segment: Segment) -> bool:
    """Match a rate that only talk separates from its line, as in "…, logement ancien, TVA à 10"."""
    has_rate = any(element.head.tag is Tag.VAT_RATE for element in segment.elements)
    return has_rate and not (segment.is_line or segment.quantity or segment.price)


def _amend_line(line: Segment, amendment: Segment) -> Segment:
    values = (element for element in amendment.elements if element.head.tag in (Tag.VAT_RATE, Tag.UNUSED_NUMBER))
    # "Finalement les prises, 8" and "la benne, finalement, on s'en passe".
    may_replace_either_amount = bool(line.price and amendment.price and amendment.price.costs.price > 0)
    may_retract_line = amendment.elements[-1].is_description and amendment.elements[-1].following.tag is Tag.CORRECTION
    return replace(
        line,
        elements=(*line.elements, *values),
        quantity=amendment.quantity or line.quantity,
        price=amendment.price or line.price,
        library_match=None if amendment.price else line.library_match,
        is_ambiguous=line.is_ambiguous or may_replace_either_amount or may_retract_line,
    )


def _replaces_previous_line(segment: Segment) -> bool:
    """Match the second item of "une sonnette à 60 euros, non, plutôt un interphone à 200 euros"."""
    lead_tags = {chunk.tag for chunk in segment.elements[0].lead} - BOUNDARY_TAGS - {Tag.FILLER, Tag.CONJUNCTION}
    is_explicit = not _list_correction_keys(segment) <= WEAK_CORRECTIONS - {"non"}
    return segment.is_line and is_explicit and lead_tags == {Tag.CORRECTION, Tag.ARTICLE}


def _continues_topic(segment: Segment, previous: Segment) -> bool:
    """Match a line that leaves its item to the talk before it: "le robinet est grippé. Je le change, 68 euros"."""
    has_only_verbs = all(item.is_lone_infinitive or item.is_complement for item in segment.descriptions)
    has_verb = bool(segment.descriptions or segment.elements[0].action_verbs)
    is_talk = not previous.is_line and previous.descriptions == previous.elements
    return segment.is_line and has_verb and has_only_verbs and is_talk and previous.descriptions[0].is_stated_item


def _is_announced_by(segment: Segment, previous: Segment) -> bool:
    """Match "le mitigeur est mort, donc un mitigeur", whose first half would also find a library item."""
    is_bare_mention = not (previous.quantity or previous.price or previous.is_price_deferred)
    is_talk = any(item.style.is_conversational and not item.is_single_item for item in previous.descriptions[:1])
    if not (is_bare_mention and is_talk and previous.is_line and segment.is_line):
        return False
    return previous.descriptions[0].search_stems <= segment.search_stems


def _inherit_quantity(segment: Segment, previous_segments: Sequence[Segment]) -> Segment:
    """Give "la peinture, pareil, à 22 euros" the measure of the line before it."""
    keys = (chunk.key for element in segment.elements for chunk in (*element.lead, element.following))
    if segment.quantity or not segment.is_line or DITTO_WORDS.isdisjoint(keys):
        return segment
    quantity = next((previous.quantity for previous in reversed(previous_segments) if previous.is_line), None)
    if quantity is None or quantity.chunk.unit not in SIZE_UNITS:
        return segment
    may_be_flat_price = segment.price is not None and segment.price.chunk.unit is None
    return replace(segment, quantity=quantity, is_ambiguous=may_be_flat_price)
