"""The classes of `data/word_classes.toml`, and those that derive from other tables."""

from aussitot.companies.trades import TradeCode
from aussitot.dictation.speech.data_files import load_term_lists
from aussitot.dictation.structuring.lexing.number_words import NUMBER_WORDS

MIN_TRADE_TERM_LENGTH = 5
"""A shorter term fits too many sounds to be evidence of itself."""


def _collect_nouns(*list_names: str, min_length: int = 1) -> frozenset[str]:
    """Return the first word of each term in the named lists of every trade, in the singular and the plural."""
    lexicons = [load_term_lists(f"trades/{trade}") for trade in TradeCode]
    nouns = {term.split()[0] for lexicon in lexicons for name in list_names for term in lexicon[name]}
    return frozenset(noun + ending for noun in nouns if len(noun) >= min_length for ending in ("", "s", "x"))


WORD_CLASSES = {name: frozenset(words) for name, words in load_term_lists("word_classes").items()} | {
    "number": frozenset({*NUMBER_WORDS, "zéro"}),
    "count_noun": _collect_nouns("items"),
    "trade_term": _collect_nouns("works", "items", "materials", min_length=MIN_TRADE_TERM_LENGTH),
}


def is_number_word(text: str) -> bool:
    """Whether `text` is one number word, or several joined by hyphens."""
    return WORD_CLASSES["number"].issuperset(text.replace("-et-", "-").split("-"))
