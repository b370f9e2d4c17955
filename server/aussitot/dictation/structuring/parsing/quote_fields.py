"""Extracts what applies to the whole quote: discount, deposit, validity, VAT rate and prices including VAT."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass, replace
from decimal import Decimal

from aussitot.dictation.structuring.chunks import (
    AMOUNT_TAGS,
    CONTENT_TAGS,
    FUNCTION_TAGS,
    LINK_TAGS,
    SENTENCE_BOUNDARY_TAGS,
    Chunk,
    Cursor,
    Tag,
)
from aussitot.dictation.structuring.vocabulary.tables import CALENDAR_DAYS
from aussitot.dictation.structuring.vocabulary.words import OF_PREPOSITIONS, is_trade_term
from aussitot.pricing.types import VAT_RATES, Unit

MAX_VALIDITY_DAYS = 365
MAX_CUE_DISTANCE = 12
CLAUSE_TAGS = FUNCTION_TAGS | {Tag.COMMA, Tag.CLIENT_CUE, Tag.PRICE_CUE, Tag.UNKNOWN_PRICE, Tag.WHOLE_QUOTE, Tag.TOTAL}
GRANTING_VERBS = frozenset({"fais", "fait", "ferai", "faire", "faites", "accorde", "accordez"})
NAMED_PERCENTAGES = {"moitie": Decimal(50), "quart": Decimal(25)}


@dataclass
class QuoteFields:
    discount_percent: Decimal | None = None
    deposit_percent: Decimal | None = None
    validity_days: int | None = None
    vat_rate: Decimal | None = None
    includes_vat: bool = False


def extract_quote_fields(source_chunks: Sequence[Chunk]) -> tuple[list[Chunk], QuoteFields]:
    """Return the chunks that are left for the lines, and the fields. The last value dictated for a field wins."""
    chunks = list(source_chunks)
    fields = QuoteFields()
    for index in range(len(chunks)):
        if chunks[index].tag is Tag.DISCOUNT_CUE:
            fields.discount_percent = _take_percentage(chunks, index) or fields.discount_percent
        elif _is_implicit_discount(Cursor(chunks, index)):
            fields.discount_percent = _round_percentage(chunks[index].value)
            _erase_span(chunks, index, index)
        elif chunks[index].tag is Tag.DEPOSIT_CUE:
            fields.deposit_percent = _take_percentage(chunks, index) or fields.deposit_percent
        elif chunks[index].tag is Tag.VALIDITY_CUE:
            fields.validity_days = _take_validity_days(chunks, index) or fields.validity_days
    first_amount_index = next((index for index, chunk in enumerate(chunks) if chunk.tag in AMOUNT_TAGS), len(chunks))
    for index in range(len(chunks)):
        if chunks[index].tag in (Tag.VAT_RATE, Tag.PERCENTAGE):
            fields.vat_rate = _take_quote_vat_rate(chunks, index, first_amount_index) or fields.vat_rate
        elif chunks[index].tag is Tag.INCLUDING_VAT:
            fields.includes_vat |= _resolve_including_vat(chunks, index, first_amount_index)
    return chunks, fields


def _iterate_clause(chunks: Sequence[Chunk], origin_index: int, step: int) -> Iterator[int]:
    """Yield the indexes on one side of `origin_index`, through the first chunk that is not small talk."""
    for index in range(origin_index + step, origin_index + step * MAX_CUE_DISTANCE, step):
        if not 0 <= index < len(chunks):
            return
        yield index
        chunk = chunks[index]
        if chunk.tag not in CLAUSE_TAGS and (chunk.tag is not Tag.WORD or is_trade_term(chunk.key)):
            return


def _list_neighbours(chunks: Sequence[Chunk], index: int) -> list[int]:
    """List the indexes in the clause of `index`: those after it first, unless "de" ties it to what precedes."""
    before, after = list(_iterate_clause(chunks, index, -1)), list(_iterate_clause(chunks, index, 1))
    is_postposed = chunks[index].key.startswith(("a la", "d'")) or Cursor(chunks, index).peek_behind().key in (
        "de",
        "d'",
    )
    return before + after if is_postposed else after + before


def _erase_span(chunks: list[Chunk], first_index: int, second_index: int) -> None:
    for index in range(min(first_index, second_index), max(first_index, second_index) + 1):
        chunks[index] = replace(chunks[index], tag=Tag.TRANSITION)


def _round_percentage(percent: Decimal) -> Decimal:
    return round(percent, 2) if percent % 1 else percent


def _is_implicit_discount(cursor: Cursor) -> bool:
    """Match "je lui fais 5 %" and "-5 %", unless a complement such as "d'acompte" names the percentage."""
    if cursor.first.tag is not Tag.PERCENTAGE or not 0 < cursor.first.value < 100:
        return False
    keys = [chunk.key for chunk in cursor.list_preceding(4) if chunk.key not in ("-", "moins", "un")]
    is_granted = len(keys) > 1 and keys[0] in GRANTING_VERBS and keys[1] in ("lui", "leur", "vous")
    is_negative = cursor.peek_behind().key == "-" and not cursor.first.prefix
    return (
        (is_granted or is_negative)
        and cursor.peek().key not in OF_PREPOSITIONS
        and cursor.peek().tag is not Tag.DEPOSIT_CUE
    )


def _take_percentage(chunks: list[Chunk], cue_index: int) -> Decimal | None:
    for index in _list_neighbours(chunks, cue_index):
        chunk = chunks[index]
        percent = chunk.value if chunk.tag is Tag.PERCENTAGE else NAMED_PERCENTAGES.get(chunk.key)
        if percent is not None and 0 < percent < 100:
            _erase_span(chunks, cue_index, index)
            return _round_percentage(percent)
    cursor = Cursor(chunks, cue_index)
    is_noun_complement = cursor.peek_behind().key == "la" and cursor.peek_behind(2).tag is Tag.PREPOSITION
    if is_noun_complement:  # "toiture de la remise" is a shed.
        chunks[cue_index] = replace(cursor.first, tag=Tag.WORD)
        return None
    amount = cursor.accept_tag(Tag.NUMBER, Tag.PRICE, skipping=LINK_TAGS)
    if amount and amount.tag is Tag.NUMBER and 0 < amount.value < 100 and not cursor.first.key.startswith("a la"):
        _erase_span(chunks, cue_index, cursor.index - 1)
        return _round_percentage(amount.value)
    # A quote holds only percentages, so an amount in euros is reported instead of becoming a line.
    if amount and amount.tag is Tag.PRICE:
        chunks[cursor.index - 1] = replace(amount, tag=Tag.UNUSED_NUMBER)
    elif cursor.peek_behind().key in ("de", "d'") and cursor.peek_behind(2).tag is Tag.PRICE:
        chunks[cue_index - 2] = replace(chunks[cue_index - 2], tag=Tag.UNUSED_NUMBER)
    return None


def _take_validity_days(chunks: list[Chunk], cue_index: int) -> int | None:
    for index in _list_neighbours(chunks, cue_index):
        day_count = _count_days(chunks[index])
        if 1 <= day_count <= MAX_VALIDITY_DAYS:
            _erase_span(chunks, cue_index, index)
            return day_count
    return None


def _count_days(chunk: Chunk) -> int:
    if chunk.key in ("an", "1 an"):
        return MAX_VALIDITY_DAYS
    unit_days = 1 if chunk.unit is Unit.DAY else sum(CALENDAR_DAYS.get(word, 0) for word in chunk.key.split())
    return int(chunk.value * unit_days) if chunk.tag is Tag.MEASURE else 0


def _has_whole_quote_scope(chunks: Sequence[Chunk], index: int) -> bool:
    cursor = Cursor(chunks, index)
    if cursor.peek_behind().key == "\n" and cursor.peek().tag is Tag.LINE_BREAK:
        return True
    return any(chunks[neighbour].tag in (Tag.WHOLE_QUOTE, Tag.TOTAL) for neighbour in _list_neighbours(chunks, index))


def _is_inside_first_line(chunks: Sequence[Chunk], index: int) -> bool:
    """Whether a rate stands between the first item and its amounts, as in "isolation, TVA 5,5, 50 m² à 30"."""
    cursor = Cursor(chunks, index)
    item = cursor.find_previous(FUNCTION_TAGS | {Tag.COMMA})
    amount = cursor.accept_tag(*AMOUNT_TAGS, skipping=FUNCTION_TAGS | {Tag.COMMA, Tag.QUANTITY_CUE, Tag.PRICE_CUE})
    starts_item = cursor.peek().key in OF_PREPOSITIONS or (
        cursor.peek(-1).tag is Tag.NUMBER and cursor.peek().tag is Tag.WORD
    )
    return item.tag in CONTENT_TAGS and amount is not None and not starts_item


def _is_closing_sentence(chunks: Sequence[Chunk], index: int) -> bool:
    """Whether `index` is in a sentence of its own after the last amount, and so may be meant for every line."""
    cursor = Cursor(chunks, index)
    is_own_sentence = (
        cursor.find_previous(FUNCTION_TAGS - {Tag.FILLER}).tag is Tag.PERIOD
        and cursor.peek().tag in SENTENCE_BOUNDARY_TAGS
    )
    is_only_mention = sum(chunk.tag is cursor.first.tag for chunk in chunks) == 1 if is_own_sentence else False
    return is_only_mention and not any(chunk.tag in AMOUNT_TAGS for chunk in chunks[index:])


def _take_quote_vat_rate(chunks: list[Chunk], index: int, first_amount_index: int) -> Decimal | None:
    """Return the rate at `index` if it is the quote's. Otherwise leave it for a line, or as an unused number."""
    rate = chunks[index]
    if rate.value not in VAT_RATES:
        chunks[index] = replace(rate, tag=Tag.UNUSED_NUMBER)
        return None
    precedes_lines = index < first_amount_index and not _is_inside_first_line(chunks, index)
    if precedes_lines or rate.is_total or _has_whole_quote_scope(chunks, index):
        _erase_span(chunks, index, index)
        return rate.value
    # "Je fais 10 %" may be a discount.
    may_be_discount = rate.tag is Tag.PERCENTAGE and Cursor(chunks, index).peek_behind().tag is Tag.STOPWORD
    is_uncertain = rate.is_uncertain or may_be_discount or _is_closing_sentence(chunks, index)
    chunks[index] = replace(rate, tag=Tag.VAT_RATE, is_uncertain=is_uncertain)
    return None


def _resolve_including_vat(chunks: list[Chunk], index: int, first_amount_index: int) -> bool:
    """Return whether the "TTC" at `index` covers the quote. Otherwise apply it to the nearest price."""
    cursor = Cursor(chunks, index)
    if _has_whole_quote_scope(chunks, index):
        return True
    if cursor.accept_tag(Tag.PRICE, skipping=LINK_TAGS | {Tag.COMMA}) or cursor.accept_tag(Tag.NUMBER):
        price_index = cursor.index - 1
    elif index < first_amount_index:
        return True
    else:
        price_index = next(candidate for candidate in reversed(range(index)) if chunks[candidate].tag in AMOUNT_TAGS)
    if cursor.peek_behind().key == "prix" and price_index < index and cursor.peek_behind(2).tag is not Tag.ARTICLE:
        return True
    price = chunks[price_index]
    chunks[price_index] = replace(
        price, includes_vat=True, is_uncertain=price.is_uncertain or _is_closing_sentence(chunks, index)
    )
    return False
