"""Applies the instructions that act on lines already dictated: "annule ça", "enlève X" and late corrections."""

from collections.abc import Sequence
from dataclasses import replace

from aussitot.dictation.structuring.chunks import CONTENT_TAGS, LINK_TAGS, Chunk, Cursor, Tag
from aussitot.dictation.structuring.elements import build_elements
from aussitot.dictation.structuring.interpretation import Segment
from aussitot.dictation.structuring.library import LibraryIndex, extract_search_terms
from aussitot.dictation.structuring.segmenter import segment_elements


def build_segments(chunks: Sequence[Chunk], library: LibraryIndex) -> list[Segment]:
    """Segment the text between removal instructions, and apply each instruction to the segments before it."""
    is_punctuated = any(chunk.key in (".", "\n") for chunk in chunks)
    segments: list[Segment] = []
    dictated_stems: set[str] = set()
    start_index = 0
    for index, chunk in enumerate(chunks):
        if chunk.tag is Tag.WORD:
            dictated_stems.update(extract_search_terms(chunk.key).stems)
        if chunk.tag not in (Tag.CANCELLATION, Tag.REMOVAL):
            continue
        cursor = Cursor(chunks, index)
        target_stems = _accept_removal_target(cursor, dictated_stems)
        if target_stems is None:
            continue
        new_segments = segment_elements(build_elements(chunks[start_index:index]), library, is_punctuated)
        segments += new_segments
        # "Laisse tomber, annule ça" is one instruction.
        if new_segments or target_stems:
            _remove_segment(segments, target_stems)
        start_index = cursor.index
    segments += segment_elements(build_elements(chunks[start_index:]), library, is_punctuated)
    return _apply_amendments(segments)


def _accept_removal_target(cursor: Cursor, dictated_stems: set[str]) -> frozenset[str] | None:
    """Return the stems of the line to remove, an empty set for the last line, or None if the verb describes work."""
    if (
        cursor.first.tag is Tag.CANCELLATION
        or cursor.peek().tag is not Tag.ARTICLE
        or cursor.peek().key in ("un", "une")
    ):
        return frozenset()
    cursor.accept_tag(Tag.NUMBER, Tag.MEASURE, skipping=LINK_TAGS)
    stems: set[str] = set()
    while not (stems and cursor.peek().tag is Tag.ARTICLE) and cursor.find_next(LINK_TAGS).tag in CONTENT_TAGS:
        word_stems = extract_search_terms(cursor.find_next(LINK_TAGS).key).stems
        if not dictated_stems.issuperset(word_stems):
            break
        cursor.accept_tag(*CONTENT_TAGS, skipping=LINK_TAGS)
        stems.update(word_stems)
    following = cursor.find_next(LINK_TAGS | {Tag.COMMA})
    is_work = following.tag is Tag.PRICE or (
        not stems and following.tag is Tag.WORD and not following.key.startswith("derni")
    )
    return None if is_work else frozenset(stems)


def _collect_stems(segment: Segment) -> frozenset[str]:
    text = " ".join(chunk.key for description in segment.descriptions for chunk in description.chunks)
    return frozenset(extract_search_terms(text).stems)


def _find_line_index(segments: Sequence[Segment], stems: frozenset[str]) -> int | None:
    """Return the line that has all of `stems` and the fewest other words; the latest one if several do."""
    candidates = [
        (len(line_stems), -index)
        for index, segment in enumerate(segments)
        if segment.is_line and stems <= (line_stems := _collect_stems(segment))
    ]
    return -min(candidates)[1] if candidates and stems else None


def _remove_segment(segments: list[Segment], target_stems: frozenset[str]) -> None:
    if target_stems:
        index = _find_line_index(segments, target_stems)
    elif not (segments[-1].price or segments[-1].quantity) and any(
        item.names_work for item in segments[-1].descriptions
    ):
        # In "la fontaine, tu l'enlèves", the words before the instruction name its target.
        topic = segments.pop()
        index = _find_line_index(segments, _collect_stems(topic))
    else:
        index = next((index for index in reversed(range(len(segments))) if segments[index].is_line), None)
    if index is not None:
        del segments[index]


def _apply_amendments(segments: Sequence[Segment]) -> list[Segment]:
    """Fold into an earlier line each segment that names it again, as in "finalement les prises, mets-en 8"."""
    output: list[Segment] = []
    for segment in segments:
        is_corrective = any(chunk.tag is Tag.CORRECTION for element in segment.elements for chunk in element.lead)
        has_amount = segment.quantity is not None or segment.price is not None
        index = _find_line_index(output, _collect_stems(segment)) if is_corrective or not has_amount else None
        if index is None or (not is_corrective and segment.descriptions[0].is_single_item):
            output.append(segment)
            continue
        line = output[index]
        output[index] = replace(
            line,
            elements=(*line.elements, *(element for element in segment.elements if element.head.tag is Tag.VAT_RATE)),
            quantity=segment.quantity or line.quantity,
            price=segment.price or line.price,
            library_match=None if segment.price else line.library_match,
        )
    return output
