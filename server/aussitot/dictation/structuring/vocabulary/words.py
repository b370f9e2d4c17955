"""Predicates on normalized words."""

from functools import lru_cache

from aussitot.dictation.structuring.vocabulary.tables import (
    ACTION_NOUNS_BY_VERB,
    ACTION_STEMS,
    INVARIABLE_WORDS,
    ITEM_STEMS,
    stem_word,
)

INFINITIVE_ENDINGS = ("er", "ir", "dre", "ire", "ttre")
INDEFINITE_ARTICLES = ("un", "une")
DEFINITE_ARTICLES = ("le", "la", "l'", "les")
OF_PREPOSITIONS = ("de", "d'")


@lru_cache(maxsize=20_000)
def is_plural(key: str) -> bool:
    """Whether the word, or a part of the compound word, has a plural ending."""
    return any(word.endswith(("s", "x")) and word not in INVARIABLE_WORDS for word in key.split())


def is_action_infinitive(key: str) -> bool:
    # "Tire" and "cire" end like infinitives, but are forms of "tirer" and "cirer".
    return key in ACTION_NOUNS_BY_VERB and key.endswith(INFINITIVE_ENDINGS) and f"{key}r" not in ACTION_NOUNS_BY_VERB


def may_be_infinitive(key: str) -> bool:
    has_verb_ending = key.endswith("er") and not key.endswith("ier") and not is_trade_term(key)
    return has_verb_ending or is_action_infinitive(key)


@lru_cache(maxsize=20_000)
def is_action(key: str) -> bool:
    if " " in key:
        return key.startswith(("remise", "reduction")) or any(is_action(word) for word in key.split())
    return stem_word(key) in ACTION_STEMS or is_action_infinitive(key)


@lru_cache(maxsize=20_000)
def is_trade_term(key: str) -> bool:
    """Whether the word names work or a material. French nouns in "-age" mostly name work."""
    stems = [stem_word(word) for word in (key, *key.split())]
    return is_action(key) or not ITEM_STEMS.isdisjoint(stems) or (len(key) > 7 and key.endswith(("age", "ages")))
