"""Applies "annule ça" and "enlève X" to the lines dictated before them."""

from collections.abc import Sequence

from aussitot.dictation.structuring.chunks import AMOUNT_TAGS, CONTENT_TAGS, LINK_TAGS, Chunk, Cursor, Tag
from aussitot.dictation.structuring.library import LibraryIndex, extract_search_terms
from aussitot.dictation.structuring.segmentation.amendments import collect_stems, find_line_index
from aussitot.dictation.structuring.segmentation.elements import build_elements
from aussitot.dictation.structuring.segmentation.interpretation import Segment
from aussitot.dictation.structuring.segmentation.segmenter import segment_elements
from aussitot.dictation.structuring.segmentation.text_style import detect_text_style
from aussitot.dictation.structuring.vocabulary.tables import ACTION_NOUNS_BY_VERB, LINE_NOUNS
from aussitot.dictation.structuring.vocabulary.words import DEFINITE_ARTICLES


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
        new_segments = segment_elements(build_elements(chunks[start_index:index], style), library)
        segments += new_segments
        if line_number:
            numbered_lines = [segment for segment in segments if segment.is_line][line_number - 1 : line_number]
            segments = [segment for segment in segments if segment not in numbered_lines]
        elif new_segments or target_stems:  # "Laisse tomber, annule ça" is one instruction.
            _remove_segment(segments, target_stems)
        start_index = cursor.index
    segments += segment_elements(build_elements(chunks[start_index:], style), library)
    return segments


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
    if cursor.peek().key not in (*DEFINITE_ARTICLES, "ce", "cet", "cette", "ces") and cursor.peek().tag is not Tag.WORD:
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
    has_own_price = may_be_work and following.tag is Tag.PRICE and cursor.peek().key != "a"
    return None if has_unknown_object or has_own_price else frozenset(stems)


def _remove_segment(segments: list[Segment], target_stems: frozenset[str]) -> None:
    if target_stems:
        index = find_line_index(segments, target_stems)
    elif _is_bare_mention(segments[-1]):
        # In "la fontaine, tu l'enlèves", the words before the instruction name its target.
        index = find_line_index(segments, collect_stems(segments.pop()))
    else:
        index = next((index for index in reversed(range(len(segments))) if segments[index].is_line), None)
    if index is not None:
        del segments[index]


def _is_bare_mention(segment: Segment) -> bool:
    names_known_item = any(item.names_work and not item.is_single_item for item in segment.descriptions)
    names_dropped_item = not segment.is_line and any(item.names_work for item in segment.descriptions)
    return (names_known_item or names_dropped_item) and not (segment.price or segment.quantity)
