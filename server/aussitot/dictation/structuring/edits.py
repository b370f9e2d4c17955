"""Applies the instructions that act on lines already dictated: "annule ça", "enlève X" and late corrections."""

from collections.abc import Sequence
from dataclasses import replace

from aussitot.dictation.structuring.boundaries import detect_text_style
from aussitot.dictation.structuring.chunks import AMOUNT_TAGS, CONTENT_TAGS, LINK_TAGS, Chunk, Cursor, Tag
from aussitot.dictation.structuring.elements import build_elements
from aussitot.dictation.structuring.interpretation import Segment
from aussitot.dictation.structuring.library import LibraryIndex, extract_search_terms
from aussitot.dictation.structuring.roles import SIZE_UNITS
from aussitot.dictation.structuring.segmenter import segment_elements
from aussitot.dictation.structuring.vocabulary.tables import ACTION_NOUNS_BY_VERB, LINE_NOUNS
from aussitot.dictation.structuring.vocabulary.words import DEFINITE_ARTICLES

DITTO_WORDS = frozenset({"pareil", "pareille", "idem", "autant"})


def build_segments(chunks: Sequence[Chunk], library: LibraryIndex) -> list[Segment]:
    """Segment the text between removal instructions, and apply each instruction to the segments before it."""
    style = detect_text_style(chunks)
    segments: list[Segment] = []
    dictated_stems: set[str] = set()
    start_index = 0
    for index, chunk in enumerate(chunks):
        if chunk.tag is Tag.WORD:
            dictated_stems.update(extract_search_terms(chunk.key).stems)
        if chunk.tag not in (Tag.CANCELLATION, Tag.REMOVAL):
            continue
        cursor = Cursor(chunks, index)
        line_number = _accept_line_number(cursor)
        target_stems = frozenset() if line_number else _accept_removal_target(cursor, dictated_stems)
        if target_stems is None:
            continue
        new_segments = segment_elements(build_elements(chunks[start_index:index]), library, style)
        segments += new_segments
        if line_number:
            numbered_lines = [segment for segment in segments if segment.is_line][line_number - 1 : line_number]
            segments = [segment for segment in segments if segment not in numbered_lines]
        elif new_segments or target_stems:  # "Laisse tomber, annule ça" is one instruction.
            _remove_segment(segments, target_stems)
        start_index = cursor.index
    segments += segment_elements(build_elements(chunks[start_index:]), library, style)
    return _apply_amendments(segments)


def _accept_line_number(cursor: Cursor) -> int:
    """Consume "le poste 2" or "la deuxième ligne". Return 0 if there is no such reference."""
    reference = cursor.peek(1)
    if cursor.peek().tag is not Tag.ARTICLE or reference.tag is not Tag.LINE_BREAK:
        return 0
    cursor.advance(2 if reference.value else 1)
    return int(reference.value)


def _accept_removal_target(cursor: Cursor, dictated_stems: set[str]) -> frozenset[str] | None:
    """Return the stems of the line to remove, an empty set for the last line, or None if the verb describes work."""
    if cursor.first.tag is Tag.CANCELLATION:
        return frozenset()
    may_be_work = cursor.first.key in ACTION_NOUNS_BY_VERB
    if cursor.peek().key not in (*DEFINITE_ARTICLES, "ce", "cette") and cursor.peek().tag is not Tag.WORD:
        has_object = (
            cursor.peek().tag in AMOUNT_TAGS | {Tag.ARTICLE} and cursor.peek_behind().key not in DEFINITE_ARTICLES
        )
        return None if may_be_work and has_object else frozenset()
    cursor.accept_tag(Tag.NUMBER, Tag.MEASURE, skipping=LINK_TAGS)
    stems: set[str] = set()
    while (word := cursor.find_next(LINK_TAGS)).tag in CONTENT_TAGS:
        word_stems = extract_search_terms(word.key).stems
        starts_other_item = bool(stems) and cursor.peek().tag is Tag.ARTICLE and cursor.peek().key != "des"
        if starts_other_item or not (dictated_stems.issuperset(word_stems) or word.key in LINE_NOUNS):
            break
        cursor.accept_tag(*CONTENT_TAGS, skipping=LINK_TAGS)
        stems.update(dictated_stems.intersection(word_stems))
    following = cursor.find_next(LINK_TAGS)
    has_unknown_object = not stems and following.tag is Tag.WORD and (may_be_work or cursor.peek().tag is Tag.ARTICLE)
    return (
        None
        if has_unknown_object or (may_be_work and following.tag is Tag.PRICE and cursor.peek().key != "a")
        else frozenset(stems)
    )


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


def _inherit_quantity(segment: Segment, previous_segments: Sequence[Segment]) -> Segment:
    """Give "la peinture, pareil, à 22 euros" the measure of the line before it."""
    quantity = next((previous.quantity for previous in reversed(previous_segments) if previous.is_line), None)
    if segment.quantity or quantity is None or quantity.chunk.unit not in SIZE_UNITS or not segment.is_line:
        return segment
    if not any(
        chunk.key in DITTO_WORDS for element in segment.elements for chunk in (*element.lead, element.following)
    ):
        return segment
    return replace(
        segment, quantity=quantity, is_ambiguous=segment.price is not None and segment.price.chunk.unit is None
    )


def _apply_amendments(segments: Sequence[Segment]) -> list[Segment]:
    """Fold into an earlier line each segment that names it again, as in "finalement les prises, mets-en 8"."""
    output: list[Segment] = []
    for dictated_segment in segments:
        segment = _inherit_quantity(dictated_segment, output)
        is_corrective = any(chunk.tag is Tag.CORRECTION for element in segment.elements for chunk in element.lead)
        has_amount = segment.quantity is not None or segment.price is not None
        index = _find_line_index(output, _collect_stems(segment)) if is_corrective or not has_amount else None
        if index is None or (not is_corrective and segment.descriptions[0].is_single_item):
            output.append(segment)
            continue
        if is_corrective and not has_amount and any(chunk.key == "pas" for chunk in segment.elements[0].sentence_lead):
            del output[index]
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
