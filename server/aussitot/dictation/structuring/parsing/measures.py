"""Merges numbers with their units: durations, lengths, areas, and specifications that stay in the label."""

from collections.abc import Sequence
from dataclasses import replace
from decimal import Decimal

from aussitot.dictation.structuring.chunks import (
    BOUNDARY_TAGS,
    CONTENT_TAGS,
    FUNCTION_TAGS,
    LINK_TAGS,
    Chunk,
    Cursor,
    RuleTable,
    Tag,
    apply_rules,
)
from aussitot.dictation.structuring.vocabulary.tables import (
    APPOINTMENT_WORDS,
    BULK_UNIT_STEMS,
    FEATURE_STEMS,
    MONTHS,
    PLACE_STEMS,
    SPECIFICATION_NAMES,
    UNITS,
    stem_word,
)
from aussitot.dictation.structuring.vocabulary.words import INDEFINITE_ARTICLES, OF_PREPOSITIONS, is_action
from aussitot.pricing.types import Unit

HALF = Decimal("0.5")
QUARTER = Decimal("0.25")
MINUTES_PER_HOUR = 60
TIME_PREPOSITIONS = frozenset({"dans", "depuis", "vers", "avant", "dès", "sous", "tous les"})


def merge_measures(chunks: Sequence[Chunk]) -> list[Chunk]:
    return apply_rules(chunks, RULES)


def _read_product_code(cursor: Cursor) -> Chunk | None:
    """Match letters and digits with no space between them: "BA13", "3G2,5", "C25/30", "72/48", "20A"."""
    second, third = cursor.peek(), cursor.peek(1)
    if cursor.first.tag is Tag.WORD:
        is_code = second.tag is Tag.NUMBER and not (third.prefix == "" and third.tag in (Tag.UNIT, Tag.CURRENCY))
    else:
        is_code = second.key in ("/", "g", "+") and third.tag is Tag.NUMBER and third.prefix == ""
    if second.prefix or not is_code:
        return None
    while cursor.peek().prefix == "" and cursor.peek().tag not in BOUNDARY_TAGS:
        cursor.advance()
    return cursor.merge_as(Tag.SPECIFICATION)


def _read_fraction(cursor: Cursor) -> Chunk | None:
    """Match "1/2 j"."""
    denominator = cursor.accept_tag(Tag.NUMBER) if cursor.accept_key("/") else None
    if denominator is None or denominator.value not in (2, 4) or not (unit := cursor.accept_tag(Tag.UNIT)):
        return None
    return cursor.merge_as(Tag.MEASURE, cursor.first.value / denominator.value, UNITS[unit.key])


def _read_spoken_fraction(cursor: Cursor) -> Chunk | None:
    """Match "une demi-journée" and "3 quarts d'heure"."""
    fraction = cursor.first if cursor.first.tag is Tag.FRACTION else cursor.accept_tag(Tag.FRACTION)
    if fraction is None:
        return None
    count = cursor.first.value if cursor.first.tag is Tag.NUMBER else 1
    size, _, unit_key = fraction.key.replace(" d' ", " ").partition(" ")
    value = count * (HALF if size.startswith("demi") else QUARTER)
    return replace(cursor.merge_as(Tag.MEASURE, value, UNITS.get(unit_key, Unit.PIECE)), is_bulk=unit_key not in UNITS)


def _accept_added_fraction(cursor: Cursor) -> Decimal:
    """Consume "et demie", "1/2", "et quart" or "trois quarts"."""
    if cursor.accept_key("et demi", "et demie"):
        return HALF
    if cursor.accept_key("et quart"):
        return QUARTER
    if [cursor.peek(offset).key for offset in range(3)] == ["1", "/", "2"] and cursor.peek(-1).tag is Tag.UNIT:
        cursor.advance(3)
        return HALF
    if cursor.peek().key in ("un", "3") and cursor.peek(1).key in ("quart", "quarts") and cursor.peek(3).key != "rond":
        cursor.advance(2)
        return QUARTER * (cursor.peek(-2).value or 1)
    return Decimal(0)


def _accept_subunits(cursor: Cursor, unit: Unit) -> Decimal:
    """Consume the minutes of "1 heure 30" or the centimetres of "2 mètres 50", unless that number is the price."""
    number, following = cursor.peek(), cursor.peek(1)
    subunit_count = MINUTES_PER_HOUR if unit is Unit.HOUR else 100
    if number.tag is not Tag.NUMBER or unit in (Unit.DAY, Unit.PIECE) or cursor.first.value % 1:
        return Decimal(0)
    if (
        not (number.key.isdigit() and (len(number.key) == 2 or number.key == "5"))
        or number.value >= subunit_count
        or following.tag in (Tag.CURRENCY, Tag.UNIT, Tag.CENT)
    ):
        return Decimal(0)
    after_following = cursor.peek(2)
    is_unit_price = following.key in ("de", "du", "par", "/", "au") and Tag.UNIT in (
        after_following.tag,
        cursor.peek(3).tag,
    )
    is_line_unfinished = (
        (following.tag is Tag.PREPOSITION and not (is_unit_price and after_following.tag is not Tag.NUMBER))
        or following.tag in (Tag.EXTENT, Tag.MINUTE, Tag.PRICE_CUE, Tag.SUBJECT)
        or (following.tag is Tag.NUMBER and after_following.tag not in (Tag.WORD, Tag.UNIT))
        or (following.tag is Tag.COMMA and after_following.tag in (Tag.PRICE_CUE, Tag.SUBJECT, Tag.PREPOSITION))
        or (following.tag is Tag.COMMA and cursor.peek(3).tag is Tag.CURRENCY)
    )
    is_size = cursor.peek_behind().key in ("sur", "par", *OF_PREPOSITIONS, *SPECIFICATION_NAMES)
    is_half_hour = unit is Unit.HOUR and number.value in (15, 30) and not is_unit_price and following.key != "l'"
    if number.prefix and not (is_line_unfinished or is_size or (is_half_hour and cursor.peek(-1).prefix)):
        return Decimal(0)
    cursor.advance()
    cursor.accept_tag(Tag.MINUTE)
    return number.value / (10 if unit is not Unit.HOUR and number.key == "5" else subunit_count)


def _read_measure(cursor: Cursor) -> Chunk | None:
    value = cursor.first.value + _accept_added_fraction(cursor)
    if cursor.accept_tag(Tag.MINUTE):
        return _merge_unless_small_talk(cursor, value / MINUTES_PER_HOUR, Unit.HOUR)
    if cursor.peek().tag in (Tag.COMMA, Tag.PERIOD) and cursor.peek(1).key == "unite":
        cursor.advance()
    unit_chunk = cursor.accept_tag(Tag.UNIT)
    if unit_chunk is None:
        return cursor.merge_as(Tag.NUMBER, value) if value != cursor.first.value else None
    if unit_chunk.key == "unite":
        unit_chunk = cursor.accept_tag(Tag.UNIT, skipping={Tag.COMMA, Tag.ARTICLE}) or unit_chunk
    unit = UNITS[unit_chunk.key]
    value += _accept_added_fraction(cursor) or _accept_subunits(cursor, unit)
    return _merge_unless_small_talk(cursor, value, unit)


def _read_unit_before_quantity(cursor: Cursor) -> Chunk | None:
    """Match "unité : mètre cube, quantité : 28" and "des mètres, il y en a 40"."""
    if cursor.first.key == "unite":
        unit = cursor.accept_tag(Tag.UNIT, skipping={Tag.COMMA, Tag.ARTICLE})
    else:
        unit = cursor.first if cursor.peek_behind().key in ("des", "en") else None
    if unit is None or not cursor.accept_tag(Tag.QUANTITY_CUE, skipping={Tag.COMMA, Tag.PERIOD, Tag.SUBJECT}):
        return None
    number = cursor.accept_tag(Tag.NUMBER, skipping=FUNCTION_TAGS | {Tag.COMMA})
    has_own_unit = cursor.peek().tag is Tag.UNIT
    return cursor.merge_as(Tag.MEASURE, number.value, UNITS[unit.key]) if number and not has_own_unit else None


def _merge_unless_small_talk(cursor: Cursor, value: Decimal, unit: Unit) -> Chunk:
    is_distance = (
        unit is Unit.LINEAR_METRE and cursor.peek_behind().key == "a" and cursor.peek_behind(2).key in ("est", "sont")
    )
    if is_distance or (unit in (Unit.HOUR, Unit.DAY) and _is_time_reference(cursor)):
        return cursor.merge_as(Tag.STOPWORD)
    return cursor.merge_as(Tag.MEASURE, value, unit)


def _is_time_reference(cursor: Cursor) -> bool:
    """Tell a billed duration from "dans 10 minutes", "demain à 8 heures" and "ça fait 3 jours que"."""
    previous = cursor.peek_behind()
    is_clock_time = cursor.peek_behind(2 if previous.key == "a" else 1).key in APPOINTMENT_WORDS
    return previous.key in TIME_PREPOSITIONS or cursor.peek().key in ("que", "qu'") or is_clock_time


def _read_piece_count(cursor: Cursor) -> Chunk | None:
    """Tell the unit in "spots, 6 pièces" from the rooms in "appartement 3 pièces"."""
    if not cursor.accept_key("pieces") or cursor.peek().key in OF_PREPOSITIONS:
        return None
    previous = cursor.peek_behind()
    is_room_count = previous.tag in LINK_TAGS or stem_word(previous.key) in PLACE_STEMS
    return None if is_room_count else cursor.merge_as(Tag.MEASURE, unit=Unit.PIECE)


def _read_bulk_measure(cursor: Cursor) -> Chunk | None:
    unit = cursor.peek()
    if unit.tag not in (Tag.WORD, Tag.CALENDAR_UNIT) or stem_word(unit.key) not in BULK_UNIT_STEMS:
        return None
    cursor.advance()
    value = cursor.first.value + _accept_added_fraction(cursor)
    if unit.tag is Tag.CALENDAR_UNIT and (_is_time_reference(cursor) or cursor.peek_behind().key == "y a"):
        return cursor.merge_as(Tag.STOPWORD)
    return replace(cursor.merge_as(Tag.MEASURE, value, Unit.PIECE), is_bulk=True)


def _read_date(cursor: Cursor) -> Chunk | None:
    if cursor.accept_key(*MONTHS):
        cursor.advance(cursor.peek().tag is Tag.NUMBER and len(cursor.peek().key) == 4)
        return cursor.merge_as(Tag.STOPWORD)
    return cursor.merge_as(Tag.STOPWORD) if cursor.peek_behind().key in ("annees", "depuis") else None


def _read_specification(cursor: Cursor) -> Chunk | None:
    """Match "20 ampères", "16 A", "4e étage" and the "5 points" of "serrure 5 points"."""
    previous, unit = cursor.peek_behind(), cursor.peek()
    is_electrical = unit.text in ("A", "mA") or (unit.key in ("a", "ma") and not unit.prefix)
    is_floor = unit.key == "e" and cursor.peek(1).key == "etage"
    follows_item = previous.key in INDEFINITE_ARTICLES or (
        previous.tag in CONTENT_TAGS | {Tag.SPECIFICATION_UNIT} and not is_action(previous.key)
    )
    is_feature = stem_word(unit.key) in FEATURE_STEMS and (
        (follows_item and (stem_word(previous.key) not in PLACE_STEMS or unit.key == "pieces"))
        or (previous.key == "a" and cursor.first.value < 10 and cursor.peek_behind(2).tag is Tag.WORD)
    )
    is_suffix = unit.tag is Tag.WORD and not unit.prefix and len(unit.key) <= 2
    if not (
        unit.tag is Tag.SPECIFICATION_UNIT
        or is_suffix
        or is_electrical
        or is_floor
        or (is_feature and unit.tag is Tag.WORD)
    ):
        return None
    cursor.advance()
    cursor.accept_tag(Tag.EXTENT)
    return cursor.merge_as(Tag.SPECIFICATION)


RULES: RuleTable = {
    Tag.WORD: (_read_product_code,),
    Tag.UNIT: (_read_unit_before_quantity,),
    Tag.FRACTION: (_read_spoken_fraction,),
    Tag.NUMBER: (
        _read_fraction,
        _read_product_code,
        _read_spoken_fraction,
        _read_measure,
        _read_piece_count,
        _read_bulk_measure,
        _read_date,
        _read_specification,
    ),
}
