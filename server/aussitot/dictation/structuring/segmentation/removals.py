"""Applies "annule ça" and "enlève X" to the lines dictated before them."""

from collections.abc import Sequence
from dataclasses import replace

from aussitot.dictation.structuring.chunks import (
    AMOUNT_TAGS,
    CONTENT_TAGS,
    LINK_TAGS,
    SENTENCE_BOUNDARY_TAGS,
    Chunk,
    Cursor,
    Tag,
)
from aussitot.dictation.structuring.library import LibraryIndex, extract_search_terms
from aussitot.dictation.structuring.segmentation.amendments import find_line_index
from aussitot.dictation.structuring.segmentation.elements import build_elements
from aussitot.dictation.structuring.segmentation.interpretation import Segment
from aussitot.dictation.structuring.segmentation.segmenter import segment_elements
from aussitot.dictation.structuring.segmentation.text_style import detect_text_style
from aussitot.dictation.structuring.vocabulary.tables import ACTION_NOUNS_BY_VERB, LINE_NOUNS
from aussitot.dictation.structuring.vocabulary.words import DEFINITE_ARTICLES
from aussitot.pricing.types import MAX_LINE_COUNT

MAX_QUOTE_AMOUNT_COUNT = 3 * MAX_LINE_COUNT


def build_segments(source_chunks: Sequence[Chunk], library: LibraryIndex) -> list[Segment]:
    """Segment the text between removal instructions, and apply each instruction to the segments before it."""
    chunks = _truncate_excess_amounts(source_chunks)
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
        new_segments = segment_elements(build_elements(chunks[start_index:index], style, library), library)
        segments += new_segments
        if line_number:
            numbered_lines = [segment for segment in segments if segment.is_line][line_number - 1 : line_number]
            segments = [segment for segment in segments if segment not in numbered_lines]
        elif new_segments or target_stems:  # "Laisse tomber, annule ça" is one instruction.
            _remove_segment(segments, target_stems)
        while target_stems and (target_stems := _accept_coordinated_target(cursor, dictated_stems)):
            _remove_segment(segments, target_stems)
        start_index = cursor.index
    segments += segment_elements(build_elements(chunks[start_index:], style, library), library)
    return segments


def _truncate_excess_amounts(chunks: Sequence[Chunk]) -> Sequence[Chunk]:
    """Replace what no quote could hold with one unused number: amounts are what makes segmentation slow."""
    amount_indexes = [index for index, chunk in enumerate(chunks) if chunk.tag in AMOUNT_TAGS]
    if len(amount_indexes) <= MAX_QUOTE_AMOUNT_COUNT:
        return chunks
    end_index = amount_indexes[MAX_QUOTE_AMOUNT_COUNT]
    return [*chunks[:end_index], replace(chunks[end_index], tag=Tag.UNUSED_NUMBER)]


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
    if stems and cursor.peek().key == "a":
        cursor.accept_tag(Tag.PRICE, skipping=LINK_TAGS)  # "Enlève l'évier à 200 euros" restates the line.
    return None if has_unknown_object or has_own_price else frozenset(stems)


def _accept_coordinated_target(cursor: Cursor, dictated_stems: set[str]) -> frozenset[str] | None:
    """Consume the "et le robinet" of "enlève le siphon et le robinet", provided that it ends the sentence."""
    start_index = cursor.index
    stems = _accept_removal_target(cursor, dictated_stems) if cursor.accept_key("et") else None
    if stems and cursor.peek().tag in SENTENCE_BOUNDARY_TAGS:
        return stems
    cursor.index = start_index
    return None


def _remove_segment(segments: list[Segment], target_stems: frozenset[str]) -> None:
    if target_stems:
        index = find_line_index(segments, target_stems)
    elif _is_bare_mention(segments[-1]):
        # In "la fontaine, tu l'enlèves", the words before the instruction name its target.
        index = find_line_index(segments, segments.pop().search_stems)
    else:
        index = next((index for index in reversed(range(len(segments))) if segments[index].is_line), None)
    if index is not None:
        del segments[index]


def _is_bare_mention(segment: Segment) -> bool:
    names_known_item = any(item.names_work and not item.is_single_item for item in segment.descriptions)
    names_dropped_item = not segment.is_line and any(
        item.names_work or item.governor.tag in SENTENCE_BOUNDARY_TAGS for item in segment.descriptions
    )
    return (names_known_item or names_dropped_item) and not (segment.price or segment.quantity)
