"""Moves the uncertainty of ordinary words to the numbers that depend on them, since numbers are what flags a line."""

from collections.abc import Iterator
from dataclasses import replace
from itertools import pairwise, starmap, takewhile

from aussitot.dictation.speech.word_classes import WORD_CLASSES, is_number_word
from aussitot.dictation.transcript import TranscriptWord

UNCERTAIN_CONFIDENCE = 0.5
MIN_UNIT_CONFIDENCE = 0.7
MIN_DESCRIPTION_CONFIDENCE = 0.95
MIN_PRECEDING_CONFIDENCE = 0.5
PRECEDING_WORD_COUNT = 2


def propagate_uncertainty(words: list[TranscriptWord]) -> list[TranscriptWord]:
    indexes = {
        *_find_numbers_with_uncertain_unit(words),
        *_find_numbers_after_uncertain_word(words),
        *_find_tens_before_possible_two(words),
        *_find_prices_with_uncertain_quantity(words),
    }
    return [
        replace(word, confidence=min(word.confidence, UNCERTAIN_CONFIDENCE)) if index in indexes else word
        for index, word in enumerate(words)
    ]


def _find_numbers_with_uncertain_unit(words: list[TranscriptWord]) -> Iterator[int]:
    """An uncertain unit may have absorbed the end of its number, as in "cinquante (deux) euros"."""
    for index, (word, next_word) in enumerate(pairwise(words)):
        has_uncertain_unit = next_word.text in WORD_CLASSES["unit"] and next_word.confidence < MIN_UNIT_CONFIDENCE
        if has_uncertain_unit and is_number_word(word.text):
            yield index


def _find_numbers_after_uncertain_word(words: list[TranscriptWord]) -> Iterator[int]:
    """A very uncertain word may be the start of the next number, its quantity, or the "non" of a correction."""
    for index, word in enumerate(words):
        preceding_words = words[max(index - PRECEDING_WORD_COUNT, 0) : index]
        if is_number_word(word.text) and any(
            item.confidence < MIN_PRECEDING_CONFIDENCE and not _is_amount_word(item) for item in preceding_words
        ):
            yield index


def _find_tens_before_possible_two(words: list[TranscriptWord]) -> Iterator[int]:
    """Match "vingt de joints", which may be "vingt-deux, joints"."""
    for index, (word, link, noun) in enumerate(zip(words, words[1:], words[2:], strict=False)):
        if word.text in WORD_CLASSES["tens"] and _may_be_count_of_two(link, noun):
            yield index


def _find_prices_with_uncertain_quantity(words: list[TranscriptWord]) -> Iterator[int]:
    """A price after "à" usually has a quantity. When its line has none, another word may have replaced it."""
    line_start_index = 0
    for index, word in enumerate(words):
        if word.text in WORD_CLASSES["currency"]:
            line_start_index = index + 1
        elif index > 0 and words[index - 1].text == "à" and is_number_word(word.text):
            if _may_hide_quantity(words[line_start_index : index - 1]):
                yield index
            line_start_index = index + len(list(takewhile(_is_amount_word, words[index:])))


def _may_hide_quantity(description: list[TranscriptWord]) -> bool:
    if any(is_number_word(word.text) for word in description):
        return False
    has_uncertain_word = any(word.confidence < MIN_DESCRIPTION_CONFIDENCE for word in description)
    return has_uncertain_word or any(starmap(_may_be_count_of_two, pairwise(description)))


def _may_be_count_of_two(word: TranscriptWord, next_word: TranscriptWord) -> bool:
    return word.text in WORD_CLASSES["of"] and next_word.text in WORD_CLASSES["count_noun"]


def _is_amount_word(word: TranscriptWord) -> bool:
    return is_number_word(word.text) or word.text in WORD_CLASSES["unit"]
