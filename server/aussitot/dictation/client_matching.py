"""Finds the client that a dictated name designates."""

import re
from dataclasses import dataclass
from functools import cached_property
from typing import Self
from uuid import UUID

from aussitot.text import normalize_search_text

TITLES = {
    **dict.fromkeys(("monsieur", "m", "mr"), "monsieur"),
    **dict.fromkeys(("madame", "mme", "mademoiselle", "mlle"), "madame"),
}
IGNORED_WORDS = {"et", "famille", "societe", "entreprise"}
# Applied in order, so that spellings of one sound become equal: Lefebvre and Lefèvre, Renault and Renaud.
SOUND_REWRITES = (
    (r"bv", "v"),
    (r"ph", "f"),
    (r"(?<![cs])h", ""),
    (r"y", "i"),
    (r"(.)\1", r"\1"),
    (r"e?au(l(?=[dt]$))?", "o"),
    (r"(?<=[ainoru])[dstx]$", ""),
)


@dataclass(frozen=True)
class ParsedName:
    titles: frozenset[str]
    words: frozenset[str]

    @classmethod
    def from_text(cls, name: str) -> Self:
        words = frozenset(re.findall(r"\w+", normalize_search_text(name))) - IGNORED_WORDS
        return cls(frozenset(TITLES[word] for word in words if word in TITLES), words.difference(TITLES))

    @cached_property
    def phonetic_keys(self) -> frozenset[str]:
        return frozenset(map(_compute_phonetic_key, self.words))


def find_client_id(dictated_name: str, client_names: dict[UUID, ParsedName], *, is_spoken: bool) -> UUID | None:
    """Return the id of the only client whose name has every dictated word and no contradicting title.

    A spoken name is compared by sound, because the recogniser chooses its spelling.
    """
    dictated = ParsedName.from_text(dictated_name)
    if not dictated.words:
        return None
    client_ids = [client_id for client_id, name in client_names.items() if _is_match(dictated, name, is_spoken)]
    return client_ids[0] if len(client_ids) == 1 else None


def _is_match(dictated: ParsedName, name: ParsedName, is_spoken: bool) -> bool:
    if dictated.titles and name.titles and dictated.titles.isdisjoint(name.titles):
        return False
    return dictated.phonetic_keys <= name.phonetic_keys if is_spoken else dictated.words <= name.words


def _compute_phonetic_key(word: str) -> str:
    for pattern, replacement in SOUND_REWRITES:
        word = re.sub(pattern, replacement, word)
    return word
