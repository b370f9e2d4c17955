"""Rewrites a transcript as display text: pauses become commas and number words become digits.

Later stages read only the display text, so structuring that text again gives the same lines.
"""

import unicodedata
from collections.abc import Sequence
from dataclasses import dataclass

from aussitot.dictation.structuring.chunks import LINK_TAGS, Tag
from aussitot.dictation.structuring.lexing.number_context import NumberContext, get_word_tag, resolve_number
from aussitot.dictation.structuring.lexing.number_words import HUNDRED_WORDS, NUMBER_WORDS, SCALES
from aussitot.dictation.structuring.tokenizer import Token, normalize_word, tokenize_text
from aussitot.dictation.transcript import Transcript, TranscriptWord

MIN_CERTAIN_CONFIDENCE = 0.7
MIN_BOUNDARY_PAUSE_SECONDS = 0.5
CONTEXT_TOKEN_COUNT = 6
MAX_NUMBER_TOKEN_COUNT = 30
NUMBER_SUFFIX_TAGS = frozenset({Tag.UNIT, Tag.CURRENCY, Tag.CENT, Tag.SPECIFICATION_UNIT})


@dataclass(frozen=True)
class DisplayText:
    text: str
    uncertain_offsets: frozenset[int] = frozenset()
    """Offsets in `text` of characters that have low confidence or more than one reading."""


def normalize_transcript(transcript: Transcript) -> DisplayText:
    source = _join_words(transcript.words) if transcript.words else DisplayText(_clean_text(transcript.text))
    tokens = tokenize_text(source.text, source.uncertain_offsets)
    text = ""
    uncertain_offsets: set[int] = set()
    index = copied_offset = 0
    while index < len(tokens):
        number = resolve_number(_build_context(tokens, index)) if tokens[index].key in NUMBER_WORDS else None
        if number is None or _is_in_compound_word(tokens, index, index + number.word_count):
            index += number.word_count if number else 1
            continue
        number_tokens = tokens[index : index + number.word_count]
        digits = f"{number.value:f}".replace(".", ",")
        text += source.text[copied_offset : number_tokens[0].start]
        if 100 <= number.value < 1000 and text.rstrip(" -")[-1:].isdigit():
            # Without a comma, "16 120" would be read as one number with a thousands separator.
            text = text.rstrip(" -") + ", "
        if number.is_ambiguous or any(token.is_uncertain for token in number_tokens):
            uncertain_offsets.add(len(text))
        text += digits
        index, copied_offset = index + number.word_count, number_tokens[-1].end
    return DisplayText(text + source.text[copied_offset:], frozenset(uncertain_offsets))


def _clean_text(text: str) -> str:
    lines = unicodedata.normalize("NFC", text).splitlines()
    return "\n".join("".join(char if char.isprintable() else " " for char in line) for line in lines).strip()


def _join_words(words: Sequence[TranscriptWord]) -> DisplayText:
    text = ""
    uncertain_offsets: set[int] = set()
    for index, word in enumerate(words):
        if index:
            text += ", " if _is_boundary_pause(words[index - 1], word) else " "
        if word.confidence < MIN_CERTAIN_CONFIDENCE:
            uncertain_offsets.update(range(len(text), len(text) + len(word.text)))
        text += word.text
    return DisplayText(text, frozenset(uncertain_offsets))


def _is_boundary_pause(previous_word: TranscriptWord, word: TranscriptWord) -> bool:
    """A pause in the middle of a phrase or of an amount is a hesitation."""
    previous_key, key = normalize_word(previous_word.text), normalize_word(word.text)
    is_inside_number = (previous_key in HUNDRED_WORDS or previous_key in SCALES) and key.split("-")[0] in NUMBER_WORDS
    return (
        word.pause_seconds >= MIN_BOUNDARY_PAUSE_SECONDS
        and get_word_tag(previous_key) not in LINK_TAGS
        and get_word_tag(key) not in NUMBER_SUFFIX_TAGS
        and "virgule" not in (previous_key, key)
        and not is_inside_number
    )


def _build_context(tokens: Sequence[Token], index: int) -> NumberContext:
    preceding_keys = [token.key for token in reversed(tokens[max(index - CONTEXT_TOKEN_COUNT, 0) : index])]
    keys = [token.key for token in tokens[index : index + MAX_NUMBER_TOKEN_COUNT]]
    padding = [""] * CONTEXT_TOKEN_COUNT
    return NumberContext(preceding_keys + padding, keys + padding)


def _is_in_compound_word(tokens: Sequence[Token], start_index: int, end_index: int) -> bool:
    """Whether a hyphen ties the number to an ordinary word, as in "deux-roues"."""
    if tokens[start_index].prefix == "-" and tokens[start_index - 1].key not in NUMBER_WORDS:
        return True
    following = tokens[end_index : end_index + 1]
    return any(token.prefix == "-" and token.key not in NUMBER_WORDS | {"et", "quarts"} for token in following)
