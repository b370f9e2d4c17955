"""Merges the open-vocabulary pass with the phrase-list pass.

The phrase-list pass is the more accurate on amounts and trade terms, but it turns any word outside its list into a
plausible wrong one. The open-vocabulary pass supplies those words, and its disagreement marks uncertain numbers.
"""

from dataclasses import dataclass, field, replace
from statistics import fmean

from aussitot.dictation.speech.decoding_pass import TimedWord
from aussitot.dictation.speech.word_classes import WORD_CLASSES, is_number_word

MAX_BOUNDARY_SHIFT_SECONDS = 0.07
"""The passes place the same word boundary up to this far apart."""
OPEN_PASS_MARGIN = 0.05
"""The lead in confidence that the open-vocabulary pass needs in order to win a segment."""
TRADE_TERM_MARGIN = 0.25
"""The lead that it needs against a trade term, which its language model underrates."""

# Factors on the confidence of a word that only one pass produced.
UNCONFIRMED_WORD_FACTOR = 0.9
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
        word for segment in _align_passes(open_words, phrase_words) for word in _choose_words(segment, amount_words)
    ]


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


def _is_open_pass_better(segment: Segment) -> bool:
    open_stems = _collect_stems(segment.open_words)
    replaces_trade_term = any(
        word.text in WORD_CLASSES["trade_term"] and not _collect_stems([word]) <= open_stems
        for word in segment.phrase_words
    )
    margin = TRADE_TERM_MARGIN if replaces_trade_term else OPEN_PASS_MARGIN
    return _average_confidence(segment.open_words) > _average_confidence(segment.phrase_words) + margin


def _rescore_words(
    chosen_words: list[TimedWord], rejected_words: list[TimedWord], amount_words: set[TimedWord]
) -> list[TimedWord]:
    rejected_stems = _collect_stems(rejected_words)
    has_conflicting_number = any(map(is_number_word, rejected_stems - _collect_stems(chosen_words)))

    def compute_confidence(word: TimedWord) -> float:
        if has_conflicting_number:
            return word.confidence * CONFLICTING_NUMBER_FACTOR
        if _collect_stems([word]) <= rejected_stems:
            return 1.0
        is_bare_number = is_number_word(word.text) and word not in amount_words
        return word.confidence * (UNCONFIRMED_BARE_NUMBER_FACTOR if is_bare_number else UNCONFIRMED_WORD_FACTOR)

    return [replace(word, confidence=compute_confidence(word)) for word in chosen_words]


def _collect_stems(words: list[TimedWord]) -> set[str]:
    """Drop what is not pronounced: hyphens and plural endings."""
    parts = [part for word in words for part in word.text.lower().split("-")]
    return {part if part == "trois" else part.removesuffix("s") for part in parts}


def _average_confidence(words: list[TimedWord]) -> float:
    return fmean(word.confidence for word in words) if words else 0.0
