"""Applies "non", "pardon", "plutôt" and the like to the value that was just said."""

from collections.abc import Sequence
from dataclasses import replace
from decimal import Decimal

from aussitot.dictation.structuring.chunks import (
    AMOUNT_TAGS,
    CONTENT_TAGS,
    FUNCTION_TAGS,
    LINK_TAGS,
    Chunk,
    Cursor,
    Tag,
    apply_rules,
)
from aussitot.dictation.structuring.vocabulary.tables import stem_word
from aussitot.dictation.structuring.vocabulary.words import OF_PREPOSITIONS, is_plural, is_trade_term

CORRECTABLE_TAGS = AMOUNT_TAGS | {Tag.SPECIFICATION, Tag.PERCENTAGE, Tag.VAT_RATE}
INTERJECTION_TAGS = FUNCTION_TAGS | {
    Tag.COMMA,
    Tag.PERIOD,
    Tag.CORRECTION,
    Tag.QUANTITY_CUE,
    Tag.PRICE_CUE,
    Tag.FLAT_RATE,
}
# These also open a last item or a remark, so alone they never replace a word.
WEAK_CORRECTIONS = frozenset({"enfin", "finalement", "non"})
MAX_SEARCH_DISTANCE = 20
MAX_CANDIDATE_COUNT = 3


def apply_corrections(chunks: Sequence[Chunk]) -> list[Chunk]:
    chunks = apply_rules(chunks, {Tag.STOPWORD: (_read_negated_value,)})
    output: list[Chunk] = []
    index = 0
    while index < len(chunks):
        next_index = None
        if chunks[index].tag is Tag.CORRECTION:
            next_index = _correct_value(output, Cursor(chunks, index)) or _correct_word(output, Cursor(chunks, index))
        if next_index is None:
            output.append(chunks[index])
        index = next_index or index + 1
    return output


def _read_negated_value(cursor: Cursor) -> Chunk | None:
    """In "c'est pas 6, c'est 8", "pas 6" is a correction whose value names its target."""
    negated = cursor.accept_tag(*AMOUNT_TAGS) if cursor.first.key == "pas" else None
    was_dictated = negated and any(chunk.value == negated.value for chunk in cursor.list_preceding())
    return cursor.merge_as(Tag.CORRECTION, negated.value) if negated and was_dictated else None


def _accept_new_value(cursor: Cursor) -> Chunk | None:
    """Consume through the value that follows the correction, across a remark that names no work."""
    for _ in range(MAX_SEARCH_DISTANCE):
        chunk = cursor.peek()
        is_remark = chunk.tag is Tag.WORD and not is_trade_term(chunk.key) and cursor.peek(-1).tag not in LINK_TAGS
        cursor.advance()
        if chunk.tag not in INTERJECTION_TAGS and not (is_remark and cursor.peek(-2).tag in FUNCTION_TAGS):
            return chunk if chunk.tag in CORRECTABLE_TAGS else None
    return None


def _correct_value(output: list[Chunk], cursor: Cursor) -> int | None:
    """Replace a value of `output` with the one after the correction. Return the index at which to resume."""
    new_value = _accept_new_value(cursor)
    if new_value is None:
        return None
    target_index = _find_target_index(output, cursor, new_value)
    if target_index is None:
        return None
    repeated_count = _count_repeated_words(output, cursor)
    introduces_item = (
        not repeated_count
        and new_value.tag is not Tag.PRICE
        and (
            (cursor.peek().key in OF_PREPOSITIONS and cursor.peek(1).tag is Tag.WORD)
            or (new_value.tag is Tag.NUMBER and cursor.peek().tag is Tag.WORD and is_plural(cursor.peek().key))
        )
    )
    is_priced = any(chunk.tag is Tag.PRICE for chunk in output[target_index:])
    cues = cursor.list_consumed()
    is_addition = all(cue.key in WEAK_CORRECTIONS for cue in cues if cue.tag is Tag.CORRECTION) or any(
        "oubli" in cue.key for cue in cues
    )
    is_awaiting_item = (
        output[target_index].tag is Tag.MEASURE and new_value.tag is Tag.NUMBER and cursor.peek().key in OF_PREPOSITIONS
    )
    if introduces_item and is_addition and (is_priced or not (cursor.first.key == "non" or is_awaiting_item)):
        return None
    if introduces_item and output[target_index].tag is new_value.tag and _may_be_quantity(Cursor(output, target_index)):
        # "3 prises à 40 euros, pardon, 3 interrupteurs" starts the line again.
        output[target_index:] = [replace(new_value, is_uncertain=is_priced)]
        return cursor.index
    output[target_index] = _merge_values(output[target_index], new_value)
    while output[-1].tag in INTERJECTION_TAGS | {Tag.CONJUNCTION}:
        output.pop()
    cursor.advance(repeated_count)
    # In "12 m² à 45 euros, non, 15 m² à 42 euros" the price is corrected too.
    has_later_price = target_index < len(output) - 1 and (
        output[-1].tag is Tag.PRICE or (output[-1].tag is Tag.NUMBER and output[-2].key == "a")
    )
    if (
        has_later_price
        and cursor.peek().key == "a"
        and (price := cursor.accept_tag(Tag.PRICE, Tag.NUMBER, skipping=LINK_TAGS))
    ):
        output[-1] = _merge_values(output[-1], price)
    return cursor.index


def _merge_values(target: Chunk, new_value: Chunk) -> Chunk:
    """The new value keeps whatever it does not restate: kind, unit, basis and VAT inclusion."""
    is_untyped = new_value.tag in (Tag.NUMBER, Tag.PERCENTAGE) and target.tag is not Tag.NUMBER
    is_bare_amount = new_value.tag is Tag.NUMBER and target.tag in AMOUNT_TAGS
    may_have_other_target = is_bare_amount and not _is_same_magnitude(target.value, new_value.value)
    return replace(
        new_value,
        tag=target.tag if is_untyped else new_value.tag,
        start=target.start,
        is_uncertain=new_value.is_uncertain or may_have_other_target,
        unit=new_value.unit or (None if new_value.is_total else target.unit),
        is_total=new_value.is_total or (target.is_total and new_value.unit is None),
        includes_vat=target.includes_vat if new_value.includes_vat is None else new_value.includes_vat,
    )


def _find_target_index(output: Sequence[Chunk], cursor: Cursor, new_value: Chunk) -> int | None:
    cues = cursor.list_consumed()
    if negated_value := max(cue.value for cue in cues if cue.tag is Tag.CORRECTION):
        return next((index for index in reversed(range(len(output))) if output[index].value == negated_value), None)
    candidates = _list_candidate_indexes(output)
    cue_tags = {cue.tag for cue in cues}
    if new_value.tag is not Tag.NUMBER:
        tags = {Tag.PERCENTAGE, Tag.VAT_RATE} if new_value.tag is Tag.PERCENTAGE else {new_value.tag}
        same_kind = [index for index in candidates if output[index].tag in tags]
        bare_numbers = [index for index in candidates[:1] if output[index].tag is Tag.NUMBER]
        return next(iter(bare_numbers + same_kind if new_value.tag is Tag.PRICE else same_kind + bare_numbers), None)
    for index in reversed(range(max(len(output) - MAX_SEARCH_DISTANCE, 0), len(output) - 1)):
        count, noun = output[index : index + 2]
        if count.tag is Tag.NUMBER and noun.tag is Tag.WORD and stem_word(noun.key) == stem_word(cursor.peek().key):
            return index
    if Tag.QUANTITY_CUE in cue_tags:
        candidates = [index for index in candidates if _may_be_quantity(Cursor(output, index))]
    elif Tag.PRICE_CUE in cue_tags or cursor.peek(-2).key == "a":
        candidates = candidates[:1]
    # A bare number replaces the last value, unless only an earlier one has its order of magnitude.
    similar = [index for index in candidates if _is_same_magnitude(output[index].value, new_value.value)]
    return next(iter(similar + candidates), None)


def _may_be_quantity(cursor: Cursor) -> bool:
    previous = cursor.find_previous({Tag.COMMA})
    return cursor.first.tag in (Tag.NUMBER, Tag.MEASURE) and previous.tag is not Tag.PRICE_CUE and previous.key != "a"


def _is_same_magnitude(first: Decimal, second: Decimal) -> bool:
    return max(first, second) <= 3 * min(first, second)


def _list_candidate_indexes(output: Sequence[Chunk]) -> list[int]:
    """List the values of the current line, nearest first."""
    indexes: list[int] = []
    has_crossed_item = False
    for index in reversed(range(max(len(output) - MAX_SEARCH_DISTANCE, 0), len(output))):
        chunk = output[index]
        starts_item = chunk.tag not in CONTENT_TAGS | CORRECTABLE_TAGS | LINK_TAGS or (
            chunk.tag is Tag.ARTICLE and output[index - 1].key not in OF_PREPOSITIONS
        )
        if (chunk.tag in (Tag.LINE_BREAK, Tag.TRANSITION) and indexes) or (has_crossed_item and starts_item):
            break
        if chunk.tag is Tag.PRICE and (has_crossed_item or any(output[found].tag in AMOUNT_TAGS for found in indexes)):
            break
        has_crossed_item = has_crossed_item or (chunk.tag is Tag.WORD and is_trade_term(chunk.key))
        if chunk.tag in CORRECTABLE_TAGS:
            indexes.append(index)
    return indexes[:MAX_CANDIDATE_COUNT]


def _count_repeated_words(output: Sequence[Chunk], cursor: Cursor) -> int:
    """Count the chunks after the new value that only say the item again, as in "3 vannes, non 4 vannes"."""
    recent_stems = {stem_word(chunk.key) for chunk in output[-MAX_SEARCH_DISTANCE:] if chunk.tag in CONTENT_TAGS}
    if cursor.peek(-1).tag is Tag.PRICE or cursor.peek().tag is Tag.ARTICLE:
        return 0
    repeated_count = offset = 0
    while (chunk := cursor.peek(offset)).tag is Tag.PREPOSITION or stem_word(chunk.key) in recent_stems:
        offset += 1
        if chunk.tag in CONTENT_TAGS:
            repeated_count = offset
    return repeated_count


def _correct_word(output: list[Chunk], cursor: Cursor) -> int | None:
    """Drop the word replaced in "un lavabo, pardon, une vasque" or "en chêne, non, en hêtre"."""
    word_index = len(output) - 1 - (bool(output) and output[-1].tag is Tag.COMMA)
    if word_index < 0 or output[word_index].tag is not Tag.WORD:
        return None
    while cursor.accept_tag(Tag.CORRECTION, Tag.COMMA):
        pass
    start_index = word_index
    while start_index and output[start_index - 1].tag in LINK_TAGS:
        start_index -= 1
    replacement = cursor.peek()
    is_recount = replacement.tag is Tag.NUMBER and stem_word(cursor.peek(1).key) == stem_word(output[word_index].key)
    cue_keys = {chunk.key for chunk in cursor.list_consumed() if chunk.tag is Tag.CORRECTION}
    is_parallel = (replacement.tag in LINK_TAGS) == (start_index < word_index) and cursor.find_next(
        LINK_TAGS
    ).tag is Tag.WORD
    is_explicit = not cue_keys <= WEAK_CORRECTIONS or ("non" in cue_keys and replacement.tag in LINK_TAGS)
    if not is_recount and not (is_parallel and is_explicit):
        return None
    del output[start_index:]
    return cursor.index
