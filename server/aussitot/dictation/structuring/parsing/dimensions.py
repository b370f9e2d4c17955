"""Merges sizes: "4 mètres sur 3", "60 par 60", "hauteur 1,53 m"."""

from collections.abc import Sequence

from aussitot.dictation.structuring.chunks import (
    AMOUNT_TAGS,
    CONTENT_TAGS,
    LINK_TAGS,
    Chunk,
    Cursor,
    RuleTable,
    Tag,
    apply_rules,
)
from aussitot.dictation.structuring.vocabulary.tables import (
    SPECIFICATION_NAMES,
)
from aussitot.dictation.structuring.vocabulary.words import OF_PREPOSITIONS
from aussitot.pricing.types import Unit

# Larger unitless dimensions are centimetres, as in "carrelage 30 par 60".
MAX_UNITLESS_SIDE_METRES = 15


def merge_dimensions(chunks: Sequence[Chunk]) -> list[Chunk]:
    return apply_rules(chunks, RULES)


def _read_dimensions(cursor: Cursor) -> Chunk | None:
    """Match "4 mètres sur 3", which may be an area to price, and "60 par 60", which is a format."""
    length = cursor.first
    has_extent = cursor.accept_tag(Tag.EXTENT) is not None
    cursor.advance(cursor.peek().tag is Tag.COMMA and cursor.peek(3).tag is Tag.EXTENT)
    operators = (
        ("sur", "par", "x", "et", ",") if has_extent and cursor.peek(2).tag is Tag.EXTENT else ("sur", "par", "x")
    )
    operator = cursor.peek()
    width = cursor.accept_tag(Tag.NUMBER, Tag.MEASURE, Tag.SPECIFICATION) if cursor.accept_key(*operators) else None
    if width is None or {length.unit, width.unit} - {None, Unit.LINEAR_METRE} or cursor.peek().tag is Tag.CURRENCY:
        return None
    is_format = max(length.value, width.value) > MAX_UNITLESS_SIDE_METRES and length.unit is None
    if operator.key == "sur" and is_format and width.unit and cursor.peek_behind().key in OF_PREPOSITIONS:
        return None  # "tube de 100 sur 12 mètres" is a diameter and then a length.
    if operator.key == "x" and width.tag is Tag.NUMBER:
        may_be_product = operator.prefix or length.unit or length.value <= MAX_UNITLESS_SIDE_METRES
        if may_be_product and not _precedes_own_amount(Cursor(cursor.chunks, cursor.index - 1)):
            return None
    has_depth = cursor.peek().key == operator.key and cursor.peek().prefix == "" and cursor.peek(1).tag is Tag.NUMBER
    cursor.advance(2 * has_depth)
    cursor.accept_tag(Tag.EXTENT)
    if has_depth or width.tag is Tag.SPECIFICATION or (is_format and width.unit is None and operator.key != "sur"):
        return cursor.merge_as(Tag.SPECIFICATION)
    return cursor.merge_as(Tag.AREA, length.value * width.value, Unit.SQUARE_METRE)


def _precedes_own_amount(cursor: Cursor) -> bool:
    """Tell the format in "dalles 60 x 60, 25 m² à 40" from the price in "prises 6 x 60, 25 m de câble"."""
    if cursor.find_next(LINK_TAGS | CONTENT_TAGS).tag in AMOUNT_TAGS:
        return True
    amount = cursor.accept_tag(Tag.MEASURE, Tag.PRICE, Tag.QUANTITY_CUE, Tag.NUMBER, skipping={Tag.COMMA})
    return amount is not None and cursor.peek().key not in OF_PREPOSITIONS and cursor.peek().tag is not Tag.WORD


def _read_grain_size(cursor: Cursor) -> Chunk | None:
    """Match the "0 20" of a spoken "concassé 0/20"."""
    return cursor.merge_as(Tag.SPECIFICATION) if cursor.first.key == "0" and cursor.accept_tag(Tag.NUMBER) else None


def _read_named_size(cursor: Cursor) -> Chunk | None:
    """Match "hauteur 1,53 m", "diamètre 80" and "1 mètre de large". A length may still be the quantity."""
    extent = cursor.accept_tag(Tag.EXTENT)
    if extent and extent.key.startswith("de long"):
        return cursor.merge_as(Tag.MEASURE, unit=Unit.LINEAR_METRE)
    name = cursor.peek_behind(2 if cursor.peek_behind().key in ("de", "=") else 1)
    is_named = (
        name.key in SPECIFICATION_NAMES
        and cursor.peek_behind(2).key not in ("/", "l'")
        and cursor.first.unit in (None, Unit.LINEAR_METRE, Unit.CUBIC_METRE)
        and not cursor.first.key.endswith(" ml")
    )
    return (
        cursor.merge_as(Tag.SPECIFICATION) if extent or (is_named and cursor.peek().tag is not Tag.CURRENCY) else None
    )


RULES: RuleTable = dict.fromkeys((Tag.NUMBER, Tag.MEASURE), (_read_dimensions, _read_grain_size, _read_named_size))
