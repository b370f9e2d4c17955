"""Tags line headings, list markers and spoken punctuation."""

from collections.abc import Sequence
from decimal import Decimal

from aussitot.dictation.structuring.chunks import LINK_TAGS, Chunk, Cursor, RuleTable, Tag, apply_rules
from aussitot.dictation.structuring.vocabulary.tables import (
    LINE_NOUNS,
    ORDINALS,
)
from aussitot.dictation.structuring.vocabulary.words import (
    INDEFINITE_ARTICLES,
    OF_PREPOSITIONS,
)


def tag_separators(chunks: Sequence[Chunk]) -> list[Chunk]:
    return apply_rules(chunks, RULES)


def _accept_spoken_colon(cursor: Cursor) -> None:
    if cursor.peek().key == "2" and cursor.peek(1).key == "points":
        cursor.advance(2)


def _read_ordinal_heading(cursor: Cursor) -> Chunk | None:
    """Match "premier poste" and "dernière ligne"."""
    if cursor.first.key not in ORDINALS or not cursor.accept_key(*LINE_NOUNS):
        return None
    _accept_spoken_colon(cursor)
    return cursor.merge_as(Tag.LINE_BREAK, Decimal(ORDINALS[cursor.first.key]))


def _read_numbered_heading(cursor: Cursor) -> Chunk | None:
    """Match "poste 2" and "ligne numéro 3"."""
    if cursor.first.key not in LINE_NOUNS - {"point"} or cursor.peek_behind().key in INDEFINITE_ARTICLES:
        return None
    cursor.accept_key("numero", "n")
    cursor.accept_key("°")
    if not (cursor.accept_tag(Tag.NUMBER) or cursor.accept_key(*INDEFINITE_ARTICLES)):
        return None
    if cursor.peek().tag in (Tag.UNIT, Tag.SPECIFICATION_UNIT, Tag.CURRENCY) or cursor.peek().key == "a":
        return None
    line_number = cursor.peek(-1).value or Decimal(1)
    _accept_spoken_colon(cursor)
    return cursor.merge_as(Tag.LINE_BREAK, line_number)


def _read_list_marker(cursor: Cursor) -> Chunk | None:
    """Match "1." and "2)" at the start of a typed line, and "1er poste"."""
    is_fraction = cursor.peek().key == "/" and cursor.peek(1).tag is Tag.NUMBER and not cursor.peek(1).prefix
    if cursor.peek_behind().key in ("", "\n") and not is_fraction and cursor.accept_key(".", ")", "-", "–", "/"):
        return cursor.merge_as(Tag.LINE_BREAK)
    is_heading = cursor.accept_key("er", "ere", "e", "eme") and cursor.accept_key(*LINE_NOUNS)
    return cursor.merge_as(Tag.LINE_BREAK) if is_heading else None


def _read_letter_marker(cursor: Cursor) -> Chunk | None:
    """Match "b)" and "N° 2" at the start of a typed line."""
    if len(cursor.first.key) > 1 or cursor.peek_behind().key not in ("", "\n"):
        return None
    is_match = cursor.accept_key(")") or (cursor.accept_key("°") and cursor.accept_tag(Tag.NUMBER))
    return cursor.merge_as(Tag.LINE_BREAK) if is_match else None


def _read_spoken_list_marker(cursor: Cursor) -> Chunk | None:
    """Match the "Deux," or "En deux," that opens a sentence, once an earlier sentence has opened with "Un,"."""
    if not _opens_enumerated_sentence(cursor):
        return None
    previous_marker = "un" if cursor.first.value == 2 else str(cursor.first.value - 1)
    is_list = any(
        chunk.key == previous_marker
        and _opens_enumerated_sentence(Cursor(cursor.chunks, cursor.start_index - distance))
        for distance, chunk in enumerate(cursor.list_preceding(), start=1)
    )
    return cursor.merge_as(Tag.LINE_BREAK) if is_list else None


def _opens_enumerated_sentence(cursor: Cursor) -> bool:
    return cursor.peek().tag is Tag.COMMA and cursor.find_previous({Tag.PREPOSITION}).tag in (
        Tag.PERIOD,
        Tag.LINE_BREAK,
    )


def _read_spoken_colon(cursor: Cursor) -> Chunk | None:
    """Tell the punctuation "deux points" from "verrou 2 points" and "2 points d'eau"."""
    if cursor.first.key != "2" or not cursor.accept_key("points"):
        return None
    is_noun = cursor.peek().tag is Tag.PREPOSITION or cursor.peek_behind().key.startswith(("serrure", "verrou"))
    return None if is_noun else cursor.merge_as(Tag.COMMA)


def _read_spoken_period(cursor: Cursor) -> Chunk | None:
    previous = cursor.peek_behind()
    is_noun = previous.tag in LINK_TAGS or previous.key == "1" or cursor.peek().key in OF_PREPOSITIONS
    return cursor.merge_as(Tag.TRANSITION) if cursor.first.key == "point" and not is_noun else None


RULES: RuleTable = {
    Tag.WORD: (_read_ordinal_heading, _read_numbered_heading, _read_letter_marker, _read_spoken_period),
    Tag.NUMBER: (_read_list_marker, _read_spoken_list_marker, _read_spoken_colon),
}
