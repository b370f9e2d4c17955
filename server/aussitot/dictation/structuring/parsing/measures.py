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
    SIZED_ITEM_STEMS,
    SPECIFICATION_NAMES,
    UNITS,
    stem_word,
)
from aussitot.dictation.structuring.vocabulary.words import (
    INDEFINITE_ARTICLES,
    OF_PREPOSITIONS,
    is_action,
    is_plural,
    is_trade_term,
)
from aussitot.pricing.types import Unit

HALF = Decimal("0.5")
QUARTER = Decimal("0.25")
MINUTES_PER_HOUR = 60
MAX_DAY_OF_MONTH = 31
MIN_YEAR = 1800
MAX_YEAR = 2099
MAX_INTRODUCED_FEATURE_COUNT = 9
PRICE_INTRODUCTION_TAGS = frozenset({Tag.PREPOSITION, Tag.PRICE_CUE, Tag.SUBJECT})
TIME_PREPOSITIONS = frozenset({"dans", "depuis", "vers", "avant", "dès", "sous", "tous les"})


def merge_measures(chunks: Sequence[Chunk]) -> list[Chunk]:
    return apply_rules(chunks, RULES)


def _read_product_code(cursor: Cursor) -> Chunk | None:
    """Match letters and digits with no space between them: "BA13", "3G2,5", "C25/30", "72/48"."""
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
    if cursor.peek().key in ("que", "qu'"):
        return cursor.merge_as(Tag.STOPWORD)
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
    number = cursor.peek()
    subunit_count = MINUTES_PER_HOUR if unit is Unit.HOUR else 100
    is_divisible = unit not in (Unit.DAY, Unit.PIECE) and cursor.first.value % 1 == 0
    is_candidate = number.key.isdigit() and (len(number.key) == 2 or number.key == "5") and number.value < subunit_count
    if not (is_divisible and is_candidate) or _is_separate_amount(Cursor(cursor.chunks, cursor.index)):
        return Decimal(0)
    is_size = cursor.peek_behind().key in ("sur", "par", *OF_PREPOSITIONS, *SPECIFICATION_NAMES)
    is_usual_duration = unit is Unit.HOUR and number.value in (15, 30) and cursor.peek(-1).prefix == " "
    if number.prefix and not (is_size or is_usual_duration or _precedes_price(Cursor(cursor.chunks, cursor.index))):
        return Decimal(0)
    cursor.advance()
    cursor.accept_tag(Tag.MINUTE)
    return number.value / (10 if unit is not Unit.HOUR and number.key == "5" else subunit_count)


def _is_separate_amount(cursor: Cursor) -> bool:
    """Whether the number has its own unit, as in "45 euros", "45 de l'heure" or "45 le mètre"."""
    if cursor.peek().tag in (Tag.CURRENCY, Tag.CENT, Tag.UNIT):
        return True
    return cursor.first.prefix == " " and cursor.find_next(LINK_TAGS).tag is Tag.UNIT


def _precedes_price(cursor: Cursor) -> bool:
    """Whether the line goes on after the number, which therefore is not its price."""
    if cursor.accept_tag(Tag.COMMA):
        is_unit_price = cursor.peek(1).tag in LINK_TAGS and Tag.UNIT in (cursor.peek(2).tag, cursor.peek(3).tag)
        is_price = cursor.peek().tag is Tag.NUMBER and cursor.peek(1).tag in (Tag.CURRENCY, Tag.PERIOD, Tag.LINE_BREAK)
        return cursor.peek().tag in PRICE_INTRODUCTION_TAGS or is_price or is_unit_price
    is_next_quantity = cursor.peek(1).tag is Tag.UNIT or (
        cursor.peek(1).tag is Tag.WORD and is_plural(cursor.peek(1).key)
    )
    is_bare_price = cursor.peek().tag is Tag.NUMBER and not is_next_quantity
    return is_bare_price or cursor.peek().tag in PRICE_INTRODUCTION_TAGS | {Tag.EXTENT, Tag.MINUTE}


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
    if (unit is Unit.LINEAR_METRE and _is_distance(cursor)) or (
        unit in (Unit.HOUR, Unit.DAY) and _is_time_reference(cursor)
    ):
        return cursor.merge_as(Tag.STOPWORD)
    return cursor.merge_as(Tag.MEASURE, value, unit)


def _is_distance(cursor: Cursor) -> bool:
    return cursor.peek_behind().key == "a" and cursor.peek_behind(2).key in ("est", "sont", "habite")


def _is_time_reference(cursor: Cursor) -> bool:
    """Tell a billed duration from "dans 10 minutes", "demain à 8 heures" and "ça fait 3 jours que"."""
    previous = cursor.peek_behind()
    is_clock_time = cursor.peek_behind(2 if previous.key == "a" else 1).key in APPOINTMENT_WORDS
    is_current_time = (cursor.peek_behind(2).key, previous.key) == ("il", "est")
    return previous.key in TIME_PREPOSITIONS or cursor.peek().key in ("que", "qu'") or is_clock_time or is_current_time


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
    is_date = unit.tag is Tag.CALENDAR_UNIT and (_is_time_reference(cursor) or cursor.peek_behind().key == "y a")
    if is_date or _is_distance(cursor):
        return cursor.merge_as(Tag.STOPWORD)
    return replace(cursor.merge_as(Tag.MEASURE, value, Unit.PIECE), is_bulk=True)


def _read_date(cursor: Cursor) -> Chunk | None:
    if cursor.accept_key(*MONTHS):
        cursor.advance(cursor.peek().tag is Tag.NUMBER and len(cursor.peek().key) == 4)
        return cursor.merge_as(Tag.STOPWORD)
    previous = cursor.peek_behind()
    is_year = MIN_YEAR <= cursor.first.value <= MAX_YEAR and cursor.peek().tag not in (
        Tag.CURRENCY,
        Tag.SPECIFICATION_UNIT,
    )
    is_dated = previous.key == "en" or (
        previous.key == "de" and stem_word(cursor.peek_behind(2).key) in PLACE_STEMS | {"dat", "datent"}
    )
    ends_clause = cursor.peek().tag in BOUNDARY_TAGS | {Tag.FILLER, Tag.SUBJECT}
    is_day = previous.key == "le" and cursor.first.value <= MAX_DAY_OF_MONTH and ends_clause
    is_date = previous.key in ("annees", "depuis") or (is_dated and is_year) or is_day
    return cursor.merge_as(Tag.STOPWORD) if is_date else None


def _read_frequency(cursor: Cursor) -> Chunk | None:
    """Tell "il est venu 2 fois" and "3 fois rien" from "2 fois 120 euros" and "4 fois à 45"."""
    is_talk = cursor.peek_behind().text.rstrip("es").endswith(("é", "venu")) or cursor.peek(1).tag is Tag.STOPWORD
    is_match = is_talk and cursor.accept_key("fois") and cursor.find_next(LINK_TAGS | {Tag.COMMA}).tag is not Tag.NUMBER
    return cursor.merge_as(Tag.STOPWORD) if is_match else None


def _read_specification(cursor: Cursor) -> Chunk | None:
    """Match "20 ampères", "16 A", "2R", "4e étage" and the "5 points" of "serrure 5 points"."""
    unit = cursor.peek()
    is_electrical = unit.text in ("A", "mA") or (unit.key in ("a", "ma") and not unit.prefix and unit.text != "à")
    is_floor = unit.key == "e" and cursor.peek(1).key == "etage"
    is_suffix = unit.tag is Tag.WORD and not unit.prefix and len(unit.key) <= 2
    if not (unit.tag is Tag.SPECIFICATION_UNIT or is_electrical or is_floor or is_suffix or _counts_feature(cursor)):
        return None
    cursor.advance()
    cursor.accept_tag(Tag.EXTENT)
    return cursor.merge_as(Tag.SPECIFICATION)


def _counts_feature(cursor: Cursor) -> bool:
    previous, noun = cursor.peek_behind(), cursor.peek()
    if noun.tag is not Tag.WORD or stem_word(noun.key) not in FEATURE_STEMS or is_action(previous.key):
        return False
    if previous.key in INDEFINITE_ARTICLES:
        return True
    if is_trade_term(noun.key):
        # Doors are a feature of "une armoire 3 portes", and items of their own anywhere else.
        owner_stems = (stem_word(cursor.peek_behind(distance).key) for distance in range(1, 4))
        return previous.tag in CONTENT_TAGS and not SIZED_ITEM_STEMS.isdisjoint(owner_stems)
    if previous.key == "a":
        return cursor.first.value <= MAX_INTRODUCED_FEATURE_COUNT and cursor.peek_behind(2).tag is Tag.WORD
    follows_item = previous.tag in CONTENT_TAGS | {Tag.SPECIFICATION_UNIT}
    return follows_item and (stem_word(previous.key) not in PLACE_STEMS or noun.key == "pieces")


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
        _read_frequency,
        _read_specification,
    ),
}
