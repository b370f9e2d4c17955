"""Finds the client that a dictated name designates."""

import re
from dataclasses import dataclass
from typing import Self
from uuid import UUID

from aussitot.text import normalize_search_text

TITLES = {
    **dict.fromkeys(("monsieur", "m", "mr"), "monsieur"),
    **dict.fromkeys(("madame", "mme", "mademoiselle", "mlle"), "madame"),
}
IGNORED_WORDS = {"et", "famille", "societe", "entreprise"}


@dataclass(frozen=True)
class ParsedName:
    titles: frozenset[str]
    words: frozenset[str]

    @classmethod
    def from_text(cls, name: str) -> Self:
        words = frozenset(re.findall(r"\w+", normalize_search_text(name))) - IGNORED_WORDS
        return cls(frozenset(TITLES[word] for word in words if word in TITLES), words.difference(TITLES))


def find_client_id(dictated_name: str, client_names: dict[UUID, ParsedName]) -> UUID | None:
    """Return the id of the only client whose name has every dictated word and no contradicting title."""
    dictated = ParsedName.from_text(dictated_name)
    client_ids = [client_id for client_id, name in client_names.items() if _is_match(dictated, name)]
    return client_ids[0] if len(client_ids) == 1 else None


def _is_match(dictated: ParsedName, name: ParsedName) -> bool:
    has_title_conflict = bool(dictated.titles and name.titles) and dictated.titles.isdisjoint(name.titles)
    return bool(dictated.words) and dictated.words <= name.words and not has_title_conflict
