"""Moves the uncertainty of ordinary words to the numbers that depend on them, since numbers are what flags a line."""

from collections.abc import Iterator
from dataclasses import replace
from itertools import pairwise

from aussitot.dictation.speech.word_classes import WORD_CLASSES, is_number_word
from aussitot.dictation.transcript import TranscriptWord

UNCERTAIN_CONFIDENCE = 0.5
MIN_UNIT_CONFIDENCE = 0.7
MIN_DESCRIPTION_CONFIDENCE = 0.95


def propagate_uncertainty(words: list[TranscriptWord]) -> list[TranscriptWord]:
    indexes = {*_find_numbers_with_uncertain_unit(words), *_find_prices_with_uncertain_quantity(words)}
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


def _find_prices_with_uncertain_quantity(words: list[TranscriptWord]) -> Iterator[int]:
    """A price after "à" usually has a quantity. When its line has none, an uncertain word may have replaced it."""
    line_start_index = 0
    for index, word in enumerate(words):
        if word.text in WORD_CLASSES["currency"]:
            line_start_index = index + 1
        elif index > 0 and words[index - 1].text == "à" and is_number_word(word.text):
            description = words[line_start_index : index - 1]
            has_quantity = any(is_number_word(item.text) for item in description)
            if not has_quantity and any(item.confidence < MIN_DESCRIPTION_CONFIDENCE for item in description):
                yield index
