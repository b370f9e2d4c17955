"""Merges the open-vocabulary pass with the phrase-list pass.

The phrase-list pass is the more accurate on amounts and trade terms, but it turns any word outside its list into a
plausible wrong one. The open-vocabulary pass supplies those words, and its disagreement marks uncertain numbers.
"""

from dataclasses import dataclass, field, replace
from itertools import pairwise
from statistics import fmean

from aussitot.dictation.speech.decoding_pass import TimedWord
from aussitot.dictation.speech.word_classes import WORD_CLASSES, is_number_word

MAX_BOUNDARY_SHIFT_SECONDS = 0.07
"""The passes place the same word boundary up to this far apart."""
OPEN_PASS_MARGIN = 0.05
"""The lead in confidence that the open-vocabulary pass needs in order to win a segment."""
TRADE_TERM_MARGIN = 0.25
"""The lead that it needs against one of `PROTECTED_WORDS`, which its language model underrates."""
PROTECTED_WORDS = WORD_CLASSES["trade_term"] | WORD_CLASSES["amount_cue"]
LIAISON_SECONDS = 0.15
SHORT_DIGITS = ("deux", "huit")

# Factors on the confidence of a word that only one pass produced.
UNCONFIRMED_WORD_FACTOR = 0.9
HOMOPHONE_NUMBER_FACTOR = 0.8
UNCONFIRMED_BARE_NUMBER_FACTOR = 0.6
CONFLICTING_NUMBER_FACTOR = 0.5


@dataclass
class Segment:
    """The words that each pass placed in one interval of the recording."""

    open_words: list[TimedWord] = field(default_factory=list)
    phrase_words: list[TimedWord] = field(default_factory=list)


def merge_passes(open_words: list[TimedWord], phrase_words: list[TimedWord]) -> list[TimedWord]:
    amount_words = _find_amount_words(phrase_words)
    return [
        word
        for segment in _align_passes(_resolve_liaisons(open_words, phrase_words), phrase_words)
        for word in _complete_number(_choose_words(segment, amount_words), segment.open_words)
    ]


def _resolve_liaisons(open_words: list[TimedWord], phrase_words: list[TimedWord]) -> list[TimedWord]:
    """Replace each "zéro" of `open_words` that is the "euros" of "deux euros", so that it is not a conflict."""
    liaison_times = [
        currency.start_seconds
        for number, currency in pairwise(phrase_words)
        if currency.text == "euros" and number.text.split("-")[-1] in WORD_CLASSES["liaison_number"]
    ]

    def is_liaison(word: TimedWord) -> bool:
        return word.text == "zéro" and any(abs(word.start_seconds - time) < LIAISON_SECONDS for time in liaison_times)

    return [replace(word, text="euros") if is_liaison(word) else word for word in open_words]


def _align_passes(open_words: list[TimedWord], phrase_words: list[TimedWord]) -> list[Segment]:
    entries = [(word, True) for word in open_words] + [(word, False) for word in phrase_words]
    segments: list[Segment] = []
    segment_end = -1.0
    for word, is_open_word in sorted(entries, key=lambda entry: (entry[0].start_seconds, -entry[0].end_seconds)):
        min_overlap_seconds = min(MAX_BOUNDARY_SHIFT_SECONDS, (word.end_seconds - word.start_seconds) / 2)
        if segment_end - word.start_seconds < min_overlap_seconds:
            segments.append(Segment())
        segment_end = max(segment_end, word.end_seconds)
        (segments[-1].open_words if is_open_word else segments[-1].phrase_words).append(word)
    return segments


def _find_amount_words(words: list[TimedWord]) -> set[TimedWord]:
    """Return the words of each number that a unit or a currency follows, with that unit."""
    amount_words: set[TimedWord] = set()
    number_words: list[TimedWord] = []
    for word in words:
        if number_words and word.text in WORD_CLASSES["unit"]:
            amount_words.update([*number_words, word])
        number_words = [*number_words, word] if is_number_word(word.text) else []
    return amount_words


def _choose_words(segment: Segment, amount_words: set[TimedWord]) -> list[TimedWord]:
    if not segment.phrase_words:
        return []
    if amount_words.isdisjoint(segment.phrase_words) and _is_open_pass_better(segment):
        return _rescore_words(segment.open_words, segment.phrase_words, amount_words)
    return _rescore_words(segment.phrase_words, segment.open_words, amount_words)


def _complete_number(words: list[TimedWord], open_words: list[TimedWord]) -> list[TimedWord]:
    """Restore the short last digit of "quarante-huit", which the phrase-list pass often drops or replaces."""
    numbers = [word for word in words if is_number_word(word.text)]
    if len(numbers) != 1:
        return words
    prefix = numbers[0].text.removesuffix("-et-un").removesuffix("-deux").removesuffix("s")
    completions = [word.text for word in open_words if word.text in (f"{prefix}-{digit}" for digit in SHORT_DIGITS)]
    return [replace(word, text=completions[0]) if completions and word in numbers else word for word in words]


def _is_open_pass_better(segment: Segment) -> bool:
    if _has_only_class(segment.open_words, "false_number") and _has_only_class(segment.phrase_words, "number"):
        return True
    open_stems = _collect_stems(segment.open_words)
    replaces_trade_term = any(
        word.text in PROTECTED_WORDS and not _collect_stems([word]) <= open_stems for word in segment.phrase_words
    )
    margin = TRADE_TERM_MARGIN if replaces_trade_term else OPEN_PASS_MARGIN
    return _average_confidence(segment.open_words) > _average_confidence(segment.phrase_words) + margin


def _rescore_words(
    chosen_words: list[TimedWord], rejected_words: list[TimedWord], amount_words: set[TimedWord]
) -> list[TimedWord]:
    rejected_stems = _collect_stems(rejected_words)
    has_conflicting_number = any(map(is_number_word, rejected_stems - _collect_stems(chosen_words)))
    is_homophone = _has_only_class(rejected_words, "number_homophone")
    bare_number_factor = HOMOPHONE_NUMBER_FACTOR if is_homophone else UNCONFIRMED_BARE_NUMBER_FACTOR

    def compute_confidence(word: TimedWord) -> float:
        if has_conflicting_number:
            return word.confidence * CONFLICTING_NUMBER_FACTOR
        if _collect_stems([word]) <= rejected_stems:
            return 1.0
        is_bare_number = is_number_word(word.text) and word not in amount_words
        return word.confidence * (bare_number_factor if is_bare_number else UNCONFIRMED_WORD_FACTOR)

    return [replace(word, confidence=compute_confidence(word)) for word in chosen_words]


def _has_only_class(words: list[TimedWord], class_name: str) -> bool:
    return bool(words) and all(word.text in WORD_CLASSES[class_name] for word in words)


def _collect_stems(words: list[TimedWord]) -> set[str]:
    """Drop what is not pronounced: hyphens and plural endings."""
    parts = [part for word in words for part in word.text.lower().split("-")]
    return {part if part == "trois" else part.removesuffix("s") for part in parts}


def _average_confidence(words: list[TimedWord]) -> float:
    return fmean(word.confidence for word in words) if words else 0.0
