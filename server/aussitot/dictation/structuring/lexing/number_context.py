"""Decides from their neighbours whether number words are a number, and where that number ends."""

from decimal import Decimal
from itertools import takewhile
from typing import NamedTuple

from aussitot.dictation.structuring.chunks import LINK_TAGS, Tag
from aussitot.dictation.structuring.lexing.number_words import (
    HUNDRED_WORDS,
    NUMBER_WORDS,
    SMALL_NUMBERS,
    ParsedNumber,
    is_eighty,
    parse_number,
)
from aussitot.dictation.structuring.vocabulary.tables import (
    BULK_UNIT_STEMS,
    GENERIC_STEMS,
    LINE_NOUNS,
    ORDINALS,
    PHRASE_TAGS,
    PIPE_STEMS,
    UNITS,
    stem_word,
)
from aussitot.dictation.structuring.vocabulary.words import INDEFINITE_ARTICLES, is_plural, is_trade_term
from aussitot.pricing.types import VAT_RATES, Unit

MEASURE_TAGS = frozenset({Tag.UNIT, Tag.CURRENCY, Tag.CENT, Tag.CALENDAR_UNIT, Tag.PERCENT_SIGN})
RATE_CUE_TAGS = frozenset({Tag.VAT_CUE, Tag.DISCOUNT_CUE, Tag.DEPOSIT_CUE})
WORDS_BEFORE_ADJECTIVE = frozenset({"un", "du", "tout", "est", "en", "le", "comme"})
# After these, "a" or "à" introduces a quantity and not a price.
WORDS_BEFORE_QUANTITY = frozenset({"y", "en", "il", "elle", "on", "arrive", "estime", "estimee", "evalue"})
RENOVATION_WORDS = frozenset({"remise", "remis", "remettre", "refaire", "refait", "refais", "refection"})
PRODUCT_CODES = frozenset({"ba 10", "ba 13", "ba 15", "ba 18", "ba 25", "rj 45"})
MAX_LINE_NUMBER = 20
COMMON_CENTS = (50, 80, 90)


class NumberContext(NamedTuple):
    """Both lists are padded with empty strings."""

    preceding_keys: list[str]
    """Nearest first."""
    keys: list[str]
    """From the first number word on."""


class ResolvedNumber(NamedTuple):
    value: Decimal
    word_count: int
    is_ambiguous: bool = False


def get_word_tag(key: str) -> Tag:
    if key[:1].isdigit() or (key in NUMBER_WORDS and key not in INDEFINITE_ARTICLES):
        return Tag.NUMBER
    return PHRASE_TAGS.get(key, Tag.WORD) if key else Tag.LINE_BREAK


def resolve_number(context: NumberContext) -> ResolvedNumber | None:
    """Return the number that starts `context.keys`, or None for a homonym such as the adjective "neuf"."""
    number = parse_number(context.keys)
    if number is None or _is_percent_sign(context) or (number.word_count == 1 and _is_homonym(context)):
        return None
    if _starts_with_line_number(context, number):
        return ResolvedNumber(Decimal(SMALL_NUMBERS[context.keys[0]]), 1)
    for head in _list_heads(context.keys, number):
        if _is_complete_value(context, head):
            return ResolvedNumber(*head)
        if _is_followed_by_quantity(context, head, number) or _is_followed_by_price(context, head, number):
            return ResolvedNumber(*head, is_ambiguous=True)
    return ResolvedNumber(*number, is_ambiguous=_has_second_reading(context, number))


def _has_second_reading(context: NumberContext, number: ParsedNumber) -> bool:
    """Detect "ballon neuf | mille euros", "deux mille cinq" for 2,500, and two numbers that may have fused."""
    may_start_with_adjective = context.keys[:2] == ["neuf", "mille"] and _is_singular_noun(context.preceding_keys[0])
    may_omit_hundreds = number.value > 1000 and 0 < number.value % 1000 < 10
    may_be_fused = _may_start_with_size(context, number) or _may_start_with_count(context, number)
    return may_start_with_adjective or may_omit_hundreds or may_be_fused


def _may_start_with_size(context: NumberContext, number: ParsedNumber) -> bool:
    """Match "PVC de cent | six mètres" and "bûches de cinquante | trois heures"."""
    previous_key, noun = context.preceding_keys[:2]
    unit = UNITS.get(context.keys[number.word_count])
    if previous_key != "de" or unit is None or number.word_count == 1 or number.value <= 20:
        return False
    return stem_word(noun) in PIPE_STEMS or (unit is Unit.HOUR and get_word_tag(noun) is Tag.WORD)


def _may_start_with_count(context: NumberContext, number: ParsedNumber) -> bool:
    """Match a terse "marches trois | cent dix"."""
    noun, previous_key = context.preceding_keys[:2]
    is_countable = is_plural(noun) and is_trade_term(noun) and stem_word(noun) not in GENERIC_STEMS
    opens_line = get_word_tag(previous_key) not in LINK_TAGS | {Tag.WORD}
    has_unit = get_word_tag(context.keys[number.word_count]) in (Tag.UNIT, Tag.SPECIFICATION_UNIT)
    return is_countable and opens_line and not has_unit and context.keys[1] in HUNDRED_WORDS and number.word_count > 2


def _starts_with_line_number(context: NumberContext, number: ParsedNumber) -> bool:
    """Match "poste deux | cent mètres de câble"."""
    noun, determiner = [key for key in context.preceding_keys if key != "numero"][:2]
    has_determiner = get_word_tag(determiner) in LINK_TAGS or determiner in (*ORDINALS, "nouvelle", "nouveau", "autre")
    if noun not in LINE_NOUNS or noun == "point" or has_determiner:
        return False
    is_money = get_word_tag(context.keys[number.word_count]) is Tag.CURRENCY
    return number.value > MAX_LINE_NUMBER and context.keys[0] in SMALL_NUMBERS and not is_money


def _is_singular_noun(key: str) -> bool:
    return get_word_tag(key) in (Tag.WORD, Tag.FLAT_RATE) and not is_plural(key)


def _is_percent_sign(context: NumberContext) -> bool:
    """Tell "dix pour cent" from "j'en mets dix pour cent vingt euros"."""
    previous_key, second_previous_key = context.preceding_keys[:2]
    if context.keys[0] not in HUNDRED_WORDS or previous_key != "pour":
        return False
    next_key = next(key for key in context.keys if key not in NUMBER_WORDS)
    follows_number = get_word_tag(second_previous_key) is Tag.NUMBER or second_previous_key in ("demi", "un")
    is_rate_expected = any(get_word_tag(key) in RATE_CUE_TAGS for key in context.preceding_keys)
    return follows_number and (is_rate_expected or get_word_tag(next_key) is not Tag.CURRENCY)


def _is_homonym(context: NumberContext) -> bool:
    key, next_key = context.keys[:2]
    previous_key = context.preceding_keys[0]
    if get_word_tag(next_key) in MEASURE_TAGS or (len(next_key) > 1 and stem_word(next_key) in BULK_UNIT_STEMS):
        return next_key == "unite" and get_word_tag(context.keys[2]) is Tag.WORD
    if key in INDEFINITE_ARTICLES:
        return previous_key != "quantite"
    if key != "neuf" or (get_word_tag(next_key) is Tag.WORD and is_plural(next_key)):
        return False
    if {"j'", "en"} <= set(context.preceding_keys[:4]) and previous_key != "un":
        return False
    if previous_key == "a":
        return not RENOVATION_WORDS.isdisjoint(context.preceding_keys[:4])
    # The adjective would be "neufs" or "neuves" after a plural such as "douilles DCL".
    nouns = list(takewhile(lambda word: get_word_tag(word) is Tag.WORD, context.preceding_keys))
    return previous_key in WORDS_BEFORE_ADJECTIVE or (bool(nouns) and not any(map(is_plural, nouns)))


def _list_heads(keys: list[str], number: ParsedNumber) -> list[ParsedNumber]:
    """List, shortest first, each prefix of `number` that could be a number of its own."""
    prefixes = (parse_number(keys[:word_count]) for word_count in range(1, number.word_count))
    return [head for head in prefixes if head and not is_eighty(keys, head.word_count - 1)]


def _is_complete_value(context: NumberContext, head: ParsedNumber) -> bool:
    """Match "TVA à vingt | deux prises", "BA treize | cent mètres" and "à quarante | deux couches"."""
    previous_key = next(key for key in context.preceding_keys if key not in ("a", "de"))
    if previous_key == "tva":
        return head.value in VAT_RATES
    precedes_coat_count = context.keys[head.word_count + 1] in ("couches", "passes", "faces")
    return precedes_coat_count or f"{previous_key} {head.value}" in PRODUCT_CODES


def _is_followed_by_quantity(context: NumberContext, head: ParsedNumber, number: ParsedNumber) -> bool:
    """Whether `number` is more likely `head` and then a quantity, as in "à soixante | deux heures de pose"."""
    previous_key, second_previous_key = context.preceding_keys[:2]
    tail_key = context.keys[head.word_count]
    following_keys = context.keys[number.word_count :]
    next_tag = get_word_tag(following_keys[0])
    has_quantity = any(get_word_tag(key) in (Tag.NUMBER, Tag.UNIT) for key in context.preceding_keys)
    follows_price_word = previous_key == "a" and second_previous_key not in WORDS_BEFORE_QUANTITY and has_quantity
    if tail_key == "et":
        return _is_singular_noun(following_keys[0]) and (follows_price_word or previous_key.startswith("euro"))
    is_counted = next_tag is Tag.WORD and is_plural(following_keys[0]) and not _has_own_quantity(following_keys)
    if head.value < 20 or tail_key in ("virgule", "mille") or not (is_counted or next_tag is Tag.UNIT):
        return False
    if previous_key in ("par", "diametre"):
        return True
    if get_word_tag(previous_key) is Tag.CURRENCY:
        euros = parse_number([second_previous_key])
        is_small_price = euros is not None and get_word_tag(context.preceding_keys[2]) is not Tag.NUMBER
        is_rarely_large = is_counted or not following_keys[0].startswith("m")
        return is_small_price and is_rarely_large and head.value in COMMON_CENTS and number.value - head.value < 10
    return follows_price_word and head.word_count == number.word_count - 1


def _is_followed_by_price(context: NumberContext, head: ParsedNumber, number: ParsedNumber) -> bool:
    """Whether an announced quantity runs into the price, as in "il y en a deux | cent cinquante euros"."""
    is_announced = context.preceding_keys[0] == "quantite" or context.preceding_keys[:2] == ["a", "en"]
    is_money = get_word_tag(context.keys[number.word_count]) is Tag.CURRENCY
    return is_announced and is_money and context.keys[head.word_count] in NUMBER_WORDS


def _has_own_quantity(keys: list[str]) -> bool:
    """Whether the first number of `keys` is a quantity, as in "plinthes douze mètres", rather than a price."""
    for index, key in enumerate(keys):
        if get_word_tag(key) is Tag.NUMBER:
            return keys[index - 1] not in ("a", "pour", "de")
    return False
