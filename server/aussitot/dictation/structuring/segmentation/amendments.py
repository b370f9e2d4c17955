"""Resolves the segments that refer to an earlier line: late corrections, and "pareil" for its quantity."""

from collections.abc import Sequence
from dataclasses import replace

from aussitot.dictation.structuring.chunks import BOUNDARY_TAGS, Tag
from aussitot.dictation.structuring.library import extract_search_terms
from aussitot.dictation.structuring.parsing.corrections import WEAK_CORRECTIONS
from aussitot.dictation.structuring.segmentation.interpretation import Segment
from aussitot.dictation.structuring.segmentation.roles import SIZE_UNITS

DITTO_WORDS = frozenset({"pareil", "pareille", "idem", "autant"})


def apply_amendments(segments: Sequence[Segment]) -> list[Segment]:
    output: list[Segment] = []
    for segment in segments:
        index = _find_amended_line_index(output, segment)
        if index is not None and _is_retraction(segment):
            del output[index]
        elif index is not None:
            output[index] = _amend_line(output[index], segment)
        elif output and output[-1].is_line and _replaces_previous_line(segment):
            output[-1] = replace(segment, is_ambiguous=True)
        elif output and _is_announced_by(segment, output[-1]):
            output[-1] = segment
        else:
            output.append(_inherit_quantity(segment, output))
    return output


def collect_stems(segment: Segment) -> frozenset[str]:
    text = " ".join(chunk.key for description in segment.descriptions for chunk in description.chunks)
    return frozenset(extract_search_terms(text).stems)


def find_line_index(segments: Sequence[Segment], stems: frozenset[str]) -> int | None:
    """Return the line that has all of `stems` and the fewest other words; the latest one if several do."""
    indexes = [
        index for index, segment in enumerate(segments) if stems and segment.is_line and stems <= collect_stems(segment)
    ]
    return min(reversed(indexes), key=lambda index: len(collect_stems(segments[index])), default=None)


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
        return None
    index = find_line_index(lines, collect_stems(segment))
    is_other_library_item = (
        index is not None
        and segment.library_match
        and collect_stems(segment) != collect_stems(lines[index])
        and segment.library_match.is_exact
    )
    return None if is_other_library_item else index


def _is_retraction(segment: Segment) -> bool:
    """Match "ah non, pas de benne"."""
    is_negated = any(chunk.key == "pas" for chunk in segment.elements[0].sentence_lead)
    return is_negated and bool(_list_correction_keys(segment)) and not (segment.quantity or segment.price)


def _amend_line(line: Segment, amendment: Segment) -> Segment:
    vat_rates = (element for element in amendment.elements if element.head.tag is Tag.VAT_RATE)
    return replace(
        line,
        elements=(*line.elements, *vat_rates),
        quantity=amendment.quantity or line.quantity,
        price=amendment.price or line.price,
        library_match=None if amendment.price else line.library_match,
        # In "finalement les prises, 8" the number may replace either amount.
        is_ambiguous=line.is_ambiguous or (amendment.price is not None and amendment.price.costs.price > 0),
    )


def _replaces_previous_line(segment: Segment) -> bool:
    """Match the second item of "une sonnette à 60 euros, non, plutôt un interphone à 200 euros"."""
    lead_tags = {chunk.tag for chunk in segment.elements[0].lead} - BOUNDARY_TAGS - {Tag.FILLER, Tag.CONJUNCTION}
    is_explicit = not _list_correction_keys(segment) <= WEAK_CORRECTIONS
    return segment.is_line and is_explicit and lead_tags == {Tag.CORRECTION, Tag.ARTICLE}


def _is_announced_by(segment: Segment, previous: Segment) -> bool:
    """Match "le mitigeur est mort, donc un mitigeur", whose first half would also find a library item."""
    is_bare_mention = not (previous.quantity or previous.price or previous.is_price_deferred)
    is_talk = any(item.style.is_conversational and not item.is_single_item for item in previous.descriptions[:1])
    is_repeated = previous.is_line and segment.is_line and collect_stems(previous) <= collect_stems(segment)
    return is_bare_mention and is_talk and is_repeated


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
