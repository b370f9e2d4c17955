"""Turns tokens into tagged chunks by vocabulary lookup."""

from collections.abc import Sequence
from dataclasses import replace
from decimal import Decimal

from aussitot.dictation.structuring.chunks import Chunk, Tag
from aussitot.dictation.structuring.tokenizer import Token, split_keys
from aussitot.dictation.structuring.vocabulary.tables import ACRONYMS, PHRASE_TAGS, SPECIFICATION_NAMES, SPELLINGS
from aussitot.dictation.structuring.vocabulary.words import is_trade_term

MAX_ABBREVIATION_LENGTH = 5
MAX_DIGIT_COUNT = 15
# The pronouns of "enlève-la" and "dis-lui".
ENCLITIC_PRONOUNS = frozenset({"le", "la", "les", "lui", "leur", "moi", "ce", "il", "tu", "vous"})
PHRASE_PREFIXES = frozenset(
    " ".join(words[:word_count])
    for words in (phrase.split(" ") for phrase in PHRASE_TAGS)
    for word_count in range(1, len(words) + 1)
)


def tag_tokens(tokens: Sequence[Token]) -> list[Chunk]:
    chunks: list[Chunk] = []
    index = 0
    while index < len(tokens):
        chunk, index = _read_number(tokens, index) if tokens[index].is_numeric else _read_phrase(tokens, index)
        is_name_particle = chunk.key == "ben" and bool(chunks) and chunks[-1].tag is Tag.TITLE
        if chunk.tag is not Tag.HESITATION or is_name_particle:
            chunks.append(chunk)
    return chunks


def _build_chunk(tag: Tag, tokens: Sequence[Token]) -> Chunk:
    text = tokens[0].text + "".join(token.prefix + token.text for token in tokens[1:])
    key = " ".join(token.key for token in tokens)
    return Chunk(tag, text, key, tokens[0].start, tokens[-1].end, tokens[0].prefix)


def _is_hyphenated(tokens: Sequence[Token], index: int) -> bool:
    return index < len(tokens) and tokens[index].prefix == "-"


def _read_phrase(tokens: Sequence[Token], start_index: int) -> tuple[Chunk, int]:
    """Read the longest vocabulary phrase, or else one word with its hyphenated parts."""
    end_index = start_index + 1
    while _is_hyphenated(tokens, end_index):
        end_index += 1
    # Symbols outside the vocabulary carry no meaning, like hesitations.
    tag = Tag.WORD if tokens[start_index].text[0].isalpha() else Tag.HESITATION
    phrase = ""
    for index in range(start_index, len(tokens)):
        phrase = f"{phrase} {tokens[index].key}" if phrase else tokens[index].key
        if phrase not in PHRASE_PREFIXES:
            break
        if phrase in PHRASE_TAGS and (
            not _is_hyphenated(tokens, index + 1) or tokens[index + 1].key in ENCLITIC_PRONOUNS
        ):
            tag, end_index = PHRASE_TAGS[phrase], index + 1
    chunk = _build_chunk(tag, tokens[start_index:end_index])
    if chunk.key in ACRONYMS and chunk.text.isupper():
        chunk = replace(chunk, tag=Tag.WORD)
    if _has_abbreviation_dot(chunk, tokens[end_index : end_index + 2]):
        end_index += 1
    if spelling := SPELLINGS.get(chunk.key):
        chunk = replace(chunk, text=spelling, key=" ".join(split_keys(spelling)))
    return chunk, end_index


def _has_abbreviation_dot(chunk: Chunk, following: Sequence[Token]) -> bool:
    """Match "fourn.", "Mme.", and any short word whose dot is followed by lower case."""
    if not following or following[0].key != ".":
        return False
    is_listed = len(SPELLINGS.get(chunk.key, "")) > len(chunk.key) + 1
    is_mid_sentence = chunk.tag is Tag.WORD and following[-1].text.islower() and not is_trade_term(chunk.key)
    is_short = len(chunk.key) <= MAX_ABBREVIATION_LENGTH
    return is_listed or (is_short and (is_mid_sentence or chunk.tag in (Tag.TITLE, Tag.QUANTITY_CUE)))


def _read_number(tokens: Sequence[Token], start_index: int) -> tuple[Chunk, int]:
    end_index = start_index + 1
    while end_index < len(tokens) and _is_thousands_group(tokens, start_index, end_index):
        end_index += 1
    number_tokens = tokens[start_index:end_index]
    chunk = _build_chunk(Tag.NUMBER, number_tokens)
    digits = "".join(token.text for token in number_tokens)
    integer_part, *dotted_groups = digits.partition(",")[0].split(".")
    has_dotted_thousands = integer_part != "0" and {len(group) for group in dotted_groups} == {3}
    decimal_text = (digits.replace(".", "") if has_dotted_thousands else digits).replace(",", ".")
    if decimal_text.count(".") > 1 or len(decimal_text) > MAX_DIGIT_COUNT:
        return replace(chunk, tag=Tag.SPECIFICATION), end_index
    value = Decimal(decimal_text)
    # "1.200" may be a decimal, and "16 120" a diameter followed by a price.
    is_ambiguous = (has_dotted_thousands and "," not in digits) or (
        len(number_tokens) > 1 and value >= 10_000 and value % 100 != 0
    )
    is_uncertain = is_ambiguous or any(token.is_uncertain for token in number_tokens)
    return replace(chunk, value=value, is_uncertain=is_uncertain), end_index


def _is_thousands_group(tokens: Sequence[Token], start_index: int, index: int) -> bool:
    first, group = tokens[start_index], tokens[index]
    group_digits = group.text.replace(".", ",").partition(",")[0]
    if not (group.is_numeric and len(group_digits) == 3 and tokens[index - 1].text.isdigit() and len(first.text) <= 3):
        return False
    if group_digits.startswith("0"):
        return True
    previous_key = tokens[start_index - 1].key if start_index else ""
    is_code_suffix = first.prefix == "" and (previous_key.isalpha() or previous_key == "/")
    is_named_value = previous_key in SPECIFICATION_NAMES or PHRASE_TAGS.get(previous_key) is Tag.QUANTITY_CUE
    return len(first.text) < 3 and not first.text.startswith("0") and not is_code_suffix and not is_named_value
