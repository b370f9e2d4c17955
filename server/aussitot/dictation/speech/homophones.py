"""Repairs words that sound like part of an amount, from their context."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass, replace
from itertools import chain, dropwhile, repeat

from pydantic import TypeAdapter

from aussitot.dictation.speech.data_files import load_data_file
from aussitot.dictation.speech.uncertainty import UNCERTAIN_CONFIDENCE
from aussitot.dictation.speech.word_classes import WORD_CLASSES, is_number_word
from aussitot.dictation.transcript import TranscriptWord

EDGE_MARKER = "<edge>"
PRICE_PREPOSITIONS = ("à", "pour")


def _starts_price(texts: Sequence[str]) -> bool:
    return next(dropwhile(is_number_word, texts), "") in WORD_CLASSES["currency"]


def _precedes_unit_price(texts: Sequence[str]) -> bool:
    """Whether a price comes before any other quantity or amount."""
    for index, text in enumerate(texts):
        if text in WORD_CLASSES["unit"]:
            return False
        if text in PRICE_PREPOSITIONS and _starts_price(texts[index + 1 :]):
            return True
    return False


CONDITIONS: dict[str, Callable[[Sequence[str]], bool]] = {
    "starts_price": _starts_price,
    "precedes_unit_price": _precedes_unit_price,
}


@dataclass(frozen=True)
class HomophoneRule:
    words: tuple[str, ...]
    replacement: str
    preceded_by: tuple[str, ...] = ()
    followed_by: tuple[str, ...] = ()
    condition: str | None = None
    """A key of `CONDITIONS`, tested on the following words."""
    is_uncertain: bool = False
    """Whether the original words remain a possible reading, so that the user must check the line."""

    def accepts_context(self, preceding_texts: Sequence[str], following_texts: Sequence[str]) -> bool:
        return (
            _matches_classes(preceding_texts[::-1], self.preceded_by[::-1])
            and _matches_classes(following_texts, self.followed_by)
            and (self.condition is None or CONDITIONS[self.condition](following_texts))
        )


RULES = TypeAdapter(dict[str, HomophoneRule]).validate_python(load_data_file("homophones"))
RULE_PATTERNS = [(words.split(), rule) for rule in RULES.values() for words in rule.words]


def repair_homophones(words: list[TranscriptWord]) -> list[TranscriptWord]:
    texts = [word.text for word in words]
    repaired_words: list[TranscriptWord] = []
    index = 0
    while index < len(words):
        rule, end_index = _find_rule(texts, index)
        repaired_words += _apply_rule(rule, words[index]) if rule else [words[index]]
        index = end_index
    return repaired_words


def _find_rule(texts: list[str], index: int) -> tuple[HomophoneRule | None, int]:
    """Return the first rule that applies at `index`, and the index after the words that it consumes."""
    for pattern, rule in RULE_PATTERNS:
        end_index = index + len(pattern)
        if texts[index:end_index] == pattern and rule.accepts_context(texts[:index], texts[end_index:]):
            return rule, end_index
    return None, index + 1


def _apply_rule(rule: HomophoneRule, first_word: TranscriptWord) -> list[TranscriptWord]:
    confidence = UNCERTAIN_CONFIDENCE if rule.is_uncertain else 1.0
    first_replacement, *other_replacements = (TranscriptWord(text, confidence) for text in rule.replacement.split())
    return [replace(first_replacement, pause_seconds=first_word.pause_seconds), *other_replacements]


def _matches_classes(texts: Sequence[str], class_names: Sequence[str]) -> bool:
    return all(
        (text in WORD_CLASSES[name.removeprefix("!")]) != name.startswith("!")
        for text, name in zip(chain(texts, repeat(EDGE_MARKER)), class_names, strict=False)
    )
