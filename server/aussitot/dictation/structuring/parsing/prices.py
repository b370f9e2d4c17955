"""Merges numbers into prices, percentages and VAT rates, with the words that qualify them."""

from collections.abc import Sequence
from dataclasses import replace
from decimal import Decimal
from itertools import pairwise

from aussitot.dictation.structuring.chunks import (
    AMOUNT_TAGS,
    BOUNDARY_TAGS,
    CONTENT_TAGS,
    FUNCTION_TAGS,
    LINK_TAGS,
    TEXT_EDGE,
    Chunk,
    Cursor,
    RuleTable,
    Tag,
    apply_rules,
)
from aussitot.dictation.structuring.vocabulary.tables import BULK_UNIT_STEMS, PACKAGE_STEMS, UNITS, stem_word
from aussitot.dictation.structuring.vocabulary.words import OF_PREPOSITIONS, is_plural
from aussitot.pricing.types import VAT_RATES, Unit

PER_UNIT_WORDS = ("le", "la", "l'", "du", "au", "par", "/", "chaque")
COUNTED_NOUN_SEARCH_DISTANCE = 25
MIN_BARE_PRICE = 100


def merge_prices(chunks: Sequence[Chunk]) -> list[Chunk]:
    for rules in (VALUE_RULES, QUALIFIER_RULES, CONTEXT_RULES):
        chunks = apply_rules(chunks, rules)
    return list(chunks)


def _read_money(cursor: Cursor) -> Chunk | None:
    if cursor.accept_tag(Tag.CENT):
        return cursor.merge_as(Tag.PRICE, cursor.first.value / 100)
    if not cursor.accept_tag(Tag.CURRENCY):
        return None
    offset = int(cursor.peek().key in ("et", "virgule"))
    cents = cursor.peek(offset)
    is_candidate = cents.tag is Tag.NUMBER and cents.key.isdigit() and cents.value < 100 and cursor.first.value % 1 == 0
    if not is_candidate or not _is_cents(Cursor(cursor.chunks, cursor.index + offset)):
        return cursor.merge_as(Tag.PRICE)
    cursor.advance(offset + 1)
    cursor.accept_tag(Tag.CENT)
    return cursor.merge_as(Tag.PRICE, cursor.first.value + cents.value / 100)


def _is_cents(cursor: Cursor) -> bool:
    """Tell the cents of "9 euros 50 peinture 12 m²" from the count of "9 euros 50 tuiles à 4 euros"."""
    following = cursor.peek()
    if following.tag is Tag.CENT or not cursor.first.prefix:
        return True
    if cursor.peek_behind().tag is not Tag.CURRENCY:
        return following.tag in BOUNDARY_TAGS
    if following.tag not in CONTENT_TAGS:
        return following.tag not in (Tag.CURRENCY, Tag.PERCENT_SIGN)
    if cursor.first.value < 10 or cursor.first.value % 5:
        return False
    has_own_count = (
        cursor.find_next(CONTENT_TAGS).tag is Tag.NUMBER
        and cursor.find_next(CONTENT_TAGS | LINK_TAGS | {Tag.NUMBER}).tag is Tag.PRICE
    )
    next_tag = cursor.find_next(CONTENT_TAGS | FUNCTION_TAGS).tag
    return not is_plural(following.key) or has_own_count or next_tag in (Tag.MEASURE, Tag.QUANTITY_CUE, Tag.FLAT_RATE)


def _read_percentage(cursor: Cursor) -> Chunk | None:
    """Match "10 %", and the rate of "10 % de TVA" or "5,5 de TVA"."""
    has_sign = cursor.accept_tag(Tag.PERCENT_SIGN)
    if cursor.peek().key == "de" and cursor.accept_tag(Tag.VAT_CUE, skipping=LINK_TAGS):
        return cursor.merge_as(Tag.VAT_RATE)
    return cursor.merge_as(Tag.PERCENTAGE) if has_sign else None


def _read_vat_rate(cursor: Cursor) -> Chunk | None:
    skipped_tags = FUNCTION_TAGS | {Tag.COMMA, Tag.WHOLE_QUOTE, Tag.TOTAL, Tag.VAT_CUE, Tag.CLIENT_CUE}
    rate = cursor.accept_tag(Tag.NUMBER, skipping=skipped_tags)
    if (
        rate is None
        or cursor.peek().tag is Tag.CURRENCY
        or (cursor.first.key == "taux" and rate.value > max(VAT_RATES))
    ):
        return None
    is_spelled_in_two_numbers = rate.value == 5 and cursor.accept_key("5", "50")
    cursor.accept_tag(Tag.PERCENT_SIGN)
    merged = cursor.merge_as(Tag.VAT_RATE, Decimal("5.5") if is_spelled_in_two_numbers else rate.value)
    consumed_tags = {chunk.tag for chunk in cursor.list_consumed()}
    return replace(merged, is_total=not consumed_tags.isdisjoint({Tag.WHOLE_QUOTE, Tag.TOTAL}))


def _read_free_price(cursor: Cursor) -> Chunk:
    is_small_talk = cursor.peek_behind().key in ("devis", "a", "cette", "notre", "une")
    return cursor.merge_as(Tag.STOPWORD if is_small_talk else Tag.PRICE)


def _accept_per_unit(cursor: Cursor) -> Unit | None:
    """Consume "le mètre", "de l'heure", "/m2", "le sac", or "la marche" after a count of steps."""
    offset = int(cursor.peek().key in ("de", "a", "pour") and cursor.peek(1).key in ("l'", "la", "chaque"))
    marker, noun, following = cursor.peek(offset), cursor.peek(offset + 1), cursor.peek(offset + 2)
    if marker.tag is Tag.UNIT and cursor.first.tag is Tag.PRICE:
        cursor.advance()
        return UNITS[marker.key]
    if marker.key == "chaque" and not _was_counted(cursor, stem_word(noun.key)):
        cursor.advance()
        return Unit.PIECE
    if marker.key not in PER_UNIT_WORDS:
        return None
    stem = stem_word(noun.key)
    starts_description = following.key in (*OF_PREPOSITIONS, "du", "a", "au", "aux", "en") or following.tag is Tag.PRICE
    is_piece = noun.tag in (Tag.WORD, Tag.EACH, Tag.CALENDAR_UNIT) and (
        marker.key in ("par", "/", "chaque")
        or stem in BULK_UNIT_STEMS
        or (stem in PACKAGE_STEMS and following.tag not in (Tag.WORD, Tag.PREPOSITION))
        or (not starts_description and _was_counted(cursor, stem))
    )
    if noun.tag is not Tag.UNIT and not is_piece:
        return None
    cursor.advance(offset + 2)
    return UNITS.get(noun.key, Unit.PIECE)


def _was_counted(cursor: Cursor, stem: str) -> bool:
    """Whether `stem` occurs in the plural before the price, or just after it as in "15 euros le lit, 24 lits"."""
    neighbours = (*cursor.list_preceding(COUNTED_NOUN_SEARCH_DISTANCE), cursor.peek(3), cursor.peek(4))
    return any(is_plural(chunk.key) and stem_word(chunk.key) == stem for chunk in neighbours)


def _accept_group_total(cursor: Cursor) -> bool:
    """Consume "les 2" of "170 euros les 2", but not of "170 euros les 2 portes à 80 euros"."""
    offset = int(cursor.peek().key == "pour")
    is_match = cursor.peek(offset).key == "les" and cursor.peek(offset + 1).tag is Tag.NUMBER
    if not is_match or (cursor.peek(offset + 2).tag is Tag.WORD and is_plural(cursor.peek(offset + 2).key)):
        return False
    cursor.advance(offset + 2)
    return True


def _accept_qualifier(cursor: Cursor, price: Chunk) -> Chunk | None:
    """Consume one qualifier, and return `price` with it applied."""
    if unit := _accept_per_unit(cursor):
        return replace(price, unit=unit, is_bulk=stem_word(cursor.peek(-1).key) in BULK_UNIT_STEMS)
    if _accept_group_total(cursor):
        return replace(price, is_total=True, item_count=cursor.peek(-1).value)
    if (
        cursor.peek().key == "la"
        and cursor.peek(1).key.startswith("demi")
        and cursor.peek(2).key not in OF_PREPOSITIONS
    ):
        cursor.advance(2)
        return replace(price, value=price.value * 2, unit=cursor.peek(-1).unit)
    offset = int(cursor.peek().tag is Tag.COMMA and cursor.peek(2).tag in BOUNDARY_TAGS)
    qualifier, following = cursor.peek(offset), cursor.peek(offset + 1)
    if qualifier.tag is Tag.EACH:
        price = replace(price, unit=Unit.PIECE)
    elif qualifier.tag in (Tag.INCLUDING_VAT, Tag.EXCLUDING_VAT):
        price = replace(price, includes_vat=qualifier.tag is Tag.INCLUDING_VAT)
    elif qualifier.tag is Tag.TOTAL and price.unit is None and following.key != "en" and following.tag is not Tag.PRICE:
        price = replace(price, is_total=True)
    elif qualifier.tag is Tag.FLAT_RATE and (qualifier.key != "forfait" or following.tag in BOUNDARY_TAGS):
        price = replace(price, unit=Unit.FLAT_RATE)
    else:
        return None
    cursor.advance(offset + 1)
    return price


def _read_qualified_price(cursor: Cursor) -> Chunk | None:
    is_bare_number = cursor.first.tag is Tag.NUMBER
    if is_bare_number and cursor.find_previous(FUNCTION_TAGS - LINK_TAGS).tag is Tag.QUANTITY_CUE:
        return None
    price = cursor.first
    while qualified_price := _accept_qualifier(cursor, price):
        price = qualified_price
    return None if price is cursor.first else replace(price, tag=Tag.PRICE, end=cursor.peek(-1).end)


def _read_purchase_cost(cursor: Cursor) -> Chunk | None:
    """Match the amount of "il me coûte 400" and of "400 euros chez le grossiste"."""
    previous = cursor.find_previous({Tag.FILLER, Tag.PREPOSITION, Tag.STOPWORD, Tag.EXCLUDING_VAT})
    if cursor.peek_behind().key == ":":
        previous = cursor.peek_behind(2)
    is_count = cursor.first.tag is Tag.NUMBER and cursor.peek().tag is Tag.WORD and is_plural(cursor.peek().key)
    following = cursor.accept_tag(Tag.SUPPLIER, Tag.COST_CUE, skipping=LINK_TAGS | {Tag.CLIENT_CUE})
    if following and following.tag is Tag.COST_CUE and cursor.find_next(LINK_TAGS).tag in AMOUNT_TAGS:
        return None
    is_cost = following is not None or previous.tag in (Tag.COST_CUE, Tag.SUPPLIER)
    return cursor.merge_as(Tag.UNKNOWN_PRICE) if is_cost and not is_count else None


def _read_total_before_quantity(cursor: Cursor) -> Chunk | None:
    """Match the price of "130 euros pour les 5 mètres", unless that quantity has a price of its own."""
    lookahead = Cursor(cursor.chunks, cursor.start_index)
    if cursor.first.unit or not (lookahead.accept_key("pour") and lookahead.accept_key("les")):
        return None
    quantity = lookahead.accept_tag(Tag.NUMBER, Tag.MEASURE)
    has_own_price = lookahead.find_next(CONTENT_TAGS | FUNCTION_TAGS | {Tag.COMMA}).tag in (Tag.NUMBER, Tag.PRICE)
    return replace(cursor.first, is_total=True) if quantity and not has_own_price else None


def _read_implicit_vat_rate(cursor: Cursor) -> Chunk | None:
    """Match a rate said without "TVA", after a price ("à 90 euros, à 5,5") or a scope ("tout à 10")."""
    stands_alone = cursor.first.key == "5,5" and cursor.find_next({Tag.FILLER}).tag in BOUNDARY_TAGS
    if cursor.first.value not in VAT_RATES or not (stands_alone or cursor.peek_behind().key in ("a", "en", "du")):
        return None
    previous = cursor.find_previous(FUNCTION_TAGS | {Tag.COMMA, Tag.CONJUNCTION, Tag.PERIOD})
    is_scoped = Tag.WHOLE_QUOTE in (previous.tag, cursor.find_next(LINK_TAGS).tag) and previous.tag is not Tag.MEASURE
    # As a price, this value would be said "5,50".
    is_reduced_rate = cursor.first.key == "5,5" and (
        cursor.peek_behind().key == "en"
        or "ca" in (cursor.peek_behind(3).key, cursor.peek_behind(4).key)
        or (
            previous.tag is Tag.NUMBER and any(chunk.key == "a" or chunk.unit for chunk in cursor.list_preceding(5)[2:])
        )
    )
    is_exception = any(chunk.key == "sauf" for chunk in cursor.list_preceding(5)) and previous.tag is Tag.WORD
    if previous.tag is Tag.PRICE or is_scoped or is_reduced_rate or is_exception:
        return cursor.merge_as(Tag.VAT_RATE)
    # "Thermostat 160 à 5,5" is more likely a price and a rate than a count and a price.
    item = cursor.peek_behind(3)
    follows_bare_price = previous.tag is Tag.NUMBER and previous.value >= MIN_BARE_PRICE and not is_plural(item.key)
    is_likely_rate = cursor.first.key == "5,5" and follows_bare_price and item.tag in CONTENT_TAGS
    return replace(cursor.merge_as(Tag.VAT_RATE), is_uncertain=True) if is_likely_rate else None


def _read_price_mention(cursor: Cursor) -> Chunk | None:
    """The word "prix" with no amount after it says that the price is not known yet."""
    skipped_tags = FUNCTION_TAGS | {Tag.COMMA, Tag.UNIT, Tag.EACH, Tag.FLAT_RATE, Tag.INCLUDING_VAT, Tag.EXCLUDING_VAT}
    if cursor.peek().tag in (Tag.INCLUDING_VAT, Tag.EXCLUDING_VAT):
        return None
    amount = cursor.accept_tag(Tag.PRICE, Tag.NUMBER, skipping=skipped_tags)
    is_negated = cursor.find_previous(LINK_TAGS | {Tag.FILLER}).tag in (Tag.STOPWORD, Tag.INSTRUCTION)
    is_count = amount is not None and amount.tag is Tag.NUMBER and cursor.peek().tag is Tag.WORD and is_negated
    cursor.index = cursor.start_index + 1
    return cursor.merge_as(Tag.UNKNOWN_PRICE) if amount is None or is_count else None


def _introduces_price(chunk: Chunk) -> bool:
    return chunk.tag is Tag.PREPOSITION and chunk.key in ("a", "x")


def _read_repeated_value(cursor: Cursor) -> Chunk | None:
    """Replace "même surface" and "même prix" with the last value of that kind."""
    tags = (Tag.PRICE,) if cursor.first.tag is Tag.SAME_PRICE else (Tag.MEASURE, Tag.AREA)
    values = (
        replace(chunk, tag=Tag.PRICE) if chunk.tag is Tag.NUMBER and _introduces_price(link) else chunk
        for chunk, link in pairwise([*cursor.list_preceding(), TEXT_EDGE])
    )
    source = next((value for value in values if value.tag in tags), None)
    if source is None or cursor.find_next(FUNCTION_TAGS | {Tag.COMMA}).tag in tags:
        return None
    return replace(source, start=cursor.first.start, end=cursor.first.end)


VALUE_RULES: RuleTable = {
    Tag.NUMBER: (_read_money, _read_percentage),
    Tag.VAT_CUE: (_read_vat_rate,),
    Tag.FREE: (_read_free_price,),
}
QUALIFIER_RULES: RuleTable = dict.fromkeys((Tag.NUMBER, Tag.PRICE), (_read_qualified_price,))
CONTEXT_RULES: RuleTable = {
    Tag.NUMBER: (_read_purchase_cost, _read_implicit_vat_rate),
    Tag.PRICE: (_read_purchase_cost, _read_total_before_quantity),
    Tag.PRICE_CUE: (_read_price_mention,),
    Tag.SAME_PRICE: (_read_repeated_value,),
    Tag.SAME_QUANTITY: (_read_repeated_value,),
}
