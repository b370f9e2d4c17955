"""Generates the phrases from which Vosk estimates a bigram language model of dictated quotes.

Vosk counts word pairs, so the phrases are a random sample of a weighted grammar: a frequent pattern occurs often.
A corpus of whole dictations adds the word pairs of conversation, which the grammar lacks.
"""

import random
import re
from collections import Counter
from collections.abc import Iterable, Mapping
from itertools import accumulate, chain

from aussitot.companies.trades import TRADES, TradeCode
from aussitot.dictation.speech.data_files import load_corpus, load_data_file, load_term_lists
from aussitot.dictation.speech.types import RecognitionHints
from aussitot.dictation.speech.word_classes import is_number_word

SAMPLE_COUNTS = {"quote": 1_100, "trade_term": 1_500}
EMPTY_PHRASE_COUNT = 170_000
"""Vosk gives unseen word pairs half of the probability. Empty phrases absorb most of that share."""
OWN_CORPUS_EXTRA_COPIES = 2
SAMPLES_PER_HINT = 3
SPLIT_NUMBER_SHARE = 0.4
PLACEHOLDER_PATTERN = re.compile(r"\{(\w+)\}")
ELISION_PATTERN = re.compile(r"(?:\b(d)e|\b(l)[ea]) (?=[aeiouéèâœ]|h(?:ab|iv|om|or|uil|uis|y))")
PLURAL_NOUN_PATTERN = re.compile(r"(?<=\b[dl]es )\S+")
WORD_PATTERN = re.compile(r"[^\W\d_]+(?:['-][^\W\d_]+)*")


class PhraseSampler:
    def __init__(self, trade: TradeCode) -> None:
        # The seed is fixed so that a recording always meets the same language model.
        self._random = random.Random(0)
        rules: dict[str, Mapping[str, float]] = {name: Counter(terms) for name, terms in _load_lexicon(trade).items()}
        self._rules = {
            name: (list(weights), list(accumulate(weights.values())))
            for name, weights in (rules | load_data_file("grammar")).items()
        }

    def sample_phrase(self, rule_name: str, hint: str = "") -> str:
        phrase = ELISION_PATTERN.sub(r"\1\2'", self._expand_rule(rule_name, hint))
        phrase = PLURAL_NOUN_PATTERN.sub(lambda match: _pluralize_term(match[0]), phrase)
        return self.vary_hyphenation(phrase)

    def vary_hyphenation(self, phrase: str) -> str:
        return " ".join(self._choose_spelling(word) for word in phrase.split())

    def _choose_spelling(self, word: str) -> str:
        # The model pronounces "quatre-vingt-dix" in one way and its parts in several, and speakers need both.
        is_split = "-" in word and is_number_word(word) and self._random.random() < SPLIT_NUMBER_SHARE
        return word.replace("-", " ") if is_split else word

    def _expand_rule(self, rule_name: str, hint: str) -> str:
        if rule_name == "hint":
            return hint
        templates, cumulative_weights = self._rules[rule_name]
        [template] = self._random.choices(templates, cum_weights=cumulative_weights)
        return PLACEHOLDER_PATTERN.sub(lambda match: self._expand_rule(match[1], hint), template)


def generate_trade_phrases(trade: TradeCode) -> list[str]:
    """Return sample phrases of `trade`, the corpus, and every term of every trade once, so that none is impossible."""
    sampler = PhraseSampler(trade)
    terms = {term for code in TradeCode for term in chain(*_load_lexicon(code).values()) if "{" not in term}
    samples = [sampler.sample_phrase(rule_name) for rule_name, count in SAMPLE_COUNTS.items() for _ in range(count)]
    corpus_trades = [*TradeCode, *[trade] * OWN_CORPUS_EXTRA_COPIES]
    dictations = [sampler.vary_hyphenation(text) for code in corpus_trades for text in load_corpus(code)]
    return samples + dictations + sorted(terms) + [""] * EMPTY_PHRASE_COUNT


def generate_hint_phrases(hints: RecognitionHints) -> list[str]:
    sampler = PhraseSampler(hints.trade)
    # A client is usually called by one word of the stored name.
    name_words = sorted({word for name in hints.client_names for word in name.split()})
    return [
        sampler.sample_phrase(rule_name, hint)
        for rule_name, texts in (("library_line", hints.library_labels), ("client_opening", name_words))
        for hint in _normalize_terms(texts)
        for _ in range(SAMPLES_PER_HINT)
    ]


def _load_lexicon(trade: TradeCode) -> dict[str, list[str]]:
    lexicon = load_term_lists("patterns") | load_term_lists("common") | load_term_lists(f"trades/{trade}")
    lexicon["works"] += _normalize_terms(TRADES[trade].vocabulary_hints)
    lexicon["plural_items"] = [_pluralize_term(term) for term in lexicon["items"]]
    return lexicon


def _normalize_terms(texts: Iterable[str]) -> list[str]:
    return [" ".join(WORD_PATTERN.findall(text.lower().replace("’", "'"))) for text in texts]


def _pluralize_term(term: str) -> str:
    noun, separator, complement = term.partition(" ")
    if noun.endswith(("s", "x", "z")) or "-" in noun:
        return term
    return noun + ("x" if noun.endswith("au") else "s") + separator + complement
