"""Splits text into numbers, words and symbols."""

import re
import unicodedata
from collections.abc import Container
from dataclasses import dataclass
from functools import lru_cache

TOKEN_PATTERN = re.compile(
    r"""
    (?P<hyphen>(?<=[^\W\d_])-(?=[^\W\d_]))?
    (?P<text>
        [0-9]+(?:[.,][0-9]+)*
      | m?m[23²³](?![0-9])
      | (?<=[0-9])(?:ml|[hjmu])(?=x)  # the unit of "3hx55"
      | [^\W\d_]+['’]?
      | \S
      | \n
    )
    """,
    re.VERBOSE | re.IGNORECASE,
)
CHARACTER_REPLACEMENTS = str.maketrans({"œ": "oe", "’": "'", "×": "x", "*": "x"})
# Without its accent, each of these would collide with an unrelated word.
ACCENT_SENSITIVE_WORDS = frozenset({"là", "où", "sûr", "dès", "dû"})


@dataclass(frozen=True, slots=True)
class Token:
    text: str
    key: str
    """The form that vocabulary lookups use: see `normalize_word`."""
    start: int
    end: int
    prefix: str = " "
    """What separates the token from the previous one: a space, a hyphen or nothing."""
    is_uncertain: bool = False

    @property
    def is_numeric(self) -> bool:
        return "0" <= self.text[:1] <= "9"


@lru_cache(maxsize=20_000)
def normalize_word(word: str) -> str:
    """Return `word` in lower case, without accents or typographic variants."""
    lowered = word.casefold().translate(CHARACTER_REPLACEMENTS)
    if lowered in ACCENT_SENSITIVE_WORDS:
        return lowered
    return "".join(char for char in unicodedata.normalize("NFKD", lowered) if not unicodedata.combining(char))


def tokenize_text(text: str, uncertain_offsets: Container[int] = ()) -> list[Token]:
    tokens: list[Token] = []
    for match in TOKEN_PATTERN.finditer(text):
        start, end = match.span("text")
        prefix = match["hyphen"] or ("" if tokens and tokens[-1].end == start else " ")
        tokens.append(
            Token(match["text"], normalize_word(match["text"]), start, end, prefix, start in uncertain_offsets)
        )
    return tokens


def split_keys(text: str) -> tuple[str, ...]:
    """Return the `Token.key` of each token of `text`."""
    return tuple(normalize_word(word) for _, word in TOKEN_PATTERN.findall(text))
