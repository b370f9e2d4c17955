import unicodedata

SEARCH_REPLACEMENTS = str.maketrans({"œ": "oe", "æ": "ae", "’": "'"})


def normalize_search_text(text: str) -> str:
    """Fold case, accents, ligatures and whitespace so that spellings of one French text compare equal."""
    decomposed = unicodedata.normalize("NFKD", text.casefold().translate(SEARCH_REPLACEMENTS))
    return " ".join("".join(character for character in decomposed if not unicodedata.combining(character)).split())
