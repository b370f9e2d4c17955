"""Loads the French vocabulary from the TOML files of this package."""

import tomllib
from functools import lru_cache
from importlib.resources import files
from typing import Any

from aussitot.dictation.structuring.chunks import Tag
from aussitot.dictation.structuring.tokenizer import normalize_word, split_keys
from aussitot.pricing.types import Unit

MIN_STEM_LENGTH = 3
# "Passer", "mener" and "rouler" seldom name work.
NOUNS_OF_COMMON_VERBS = ("passage", "repassage", "ménage", "roulage")


@lru_cache(maxsize=20_000)
def stem_word(key: str) -> str:
    """Remove the plural and feminine endings of a normalized word."""
    for endings in ("sx", "e", "e"):
        if len(key) > MIN_STEM_LENGTH and key[-1] in endings:
            key = key[:-1]
    return key


def _load_table(file_name: str) -> dict[str, Any]:
    return tomllib.loads(files(__package__).joinpath(file_name).read_text(encoding="utf-8"))


def _build_key(phrase: str) -> str:
    return " ".join(split_keys(phrase.strip()))


def _load_keys(name: str) -> frozenset[str]:
    return frozenset(_build_key(word) for word in _TERMS[name].split())


def _load_stems(name: str) -> frozenset[str]:
    return frozenset(stem_word(key) for key in _load_keys(name))


_PHRASES = _load_table("phrases.toml")
_TERMS = _load_table("terms.toml")
_MAPPINGS = _load_table("mappings.toml")

UNITS = {_build_key(phrase): Unit(unit) for unit, text in _MAPPINGS["units"].items() for phrase in text.split(",")}
CALENDAR_DAYS: dict[str, int] = _MAPPINGS["calendar_days"]
COLLECTIVE_NUMBERS: dict[str, int] = _MAPPINGS["collective_numbers"]
ORDINALS: dict[str, int] = _MAPPINGS["ordinals"]
PHRASE_TAGS = {
    # A recogniser writes compound terms such as "sous-couche" with no hyphen.
    **{key: Tag.WORD for key in _load_keys("items") | _load_keys("places") | _load_keys("streets") if " " in key},
    **{_build_key(phrase): Tag[name.upper()] for name, text in _PHRASES.items() for phrase in text.split(",")},
    **dict.fromkeys(UNITS, Tag.UNIT),
    **dict.fromkeys(CALENDAR_DAYS, Tag.CALENDAR_UNIT),
    ",": Tag.COMMA,
    "\n": Tag.LINE_BREAK,
}

SPELLINGS: dict[str, str] = {_build_key(word): spelling for word, spelling in _MAPPINGS["spellings"].items()}
STANDARD_SPELLINGS: dict[str, str] = {
    _build_key(word + ending): word + ending
    for name in ("actions", "items", "trees", "places", "accented_words")
    for word in _TERMS[name].split()
    for ending in ("", "s")
    if not word.isascii() or "-" in word
}
ACTION_NOUNS_BY_VERB: dict[str, str] = {
    **{
        normalize_word(noun.removesuffix("age") + ending): noun
        for noun in _TERMS["actions"].split()
        for ending in ("er", "e")
        if noun.endswith("age") and noun not in NOUNS_OF_COMMON_VERBS
    },
    **{normalize_word(verb): noun for noun, verbs in _MAPPINGS["action_verbs"].items() for verb in verbs.split()},
}
SYNONYM_STEMS = {
    stem_word(normalize_word(synonym)): stem_word(normalize_word(word))
    for word, synonyms in _MAPPINGS["synonyms"].items()
    for synonym in synonyms.split()
}

ACTION_STEMS = _load_stems("actions")
ITEM_STEMS = _load_stems("items") | _load_stems("trees")
SIZED_ITEM_STEMS = _load_stems("sized_items") | _load_stems("trees")
MATERIAL_STEMS = _load_stems("materials")
FEATURE_STEMS = _load_stems("features")
BULK_UNIT_STEMS = _load_stems("bulk_units")
PIPE_STEMS = _load_stems("pipes")
PACKAGE_STEMS = _load_stems("packages")
PLACE_STEMS = _load_stems("places")
HEADING_STEMS = _load_stems("headings")
COMPLEMENT_STEMS = _load_stems("complements")
GENERIC_STEMS = _load_stems("generic_words")

SPECIFICATION_NAMES = _load_keys("specification_names")
ACRONYMS = _load_keys("acronyms")
INVARIABLE_WORDS = _load_keys("invariable_words")
ORGANIZATIONS = _load_keys("organizations")
NAME_PARTICLES = _load_keys("name_particles")
FIRST_NAMES = _load_keys("first_names")
STREETS = _load_keys("streets")
AMBIGUOUS_STREETS = _load_keys("ambiguous_streets")
MONTHS = _load_keys("months")
LINE_NOUNS = _load_keys("line_nouns")
APPOINTMENT_WORDS = _load_keys("appointment_words")
QUOTE_NOUNS = _load_keys("quote_nouns")
