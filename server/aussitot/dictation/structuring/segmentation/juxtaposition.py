"""Uses the library to separate items that unpunctuated speech runs together, as in "siphon mitigeur"."""

from collections.abc import Sequence

from aussitot.dictation.structuring.chunks import CONTENT_TAGS, Chunk, join_keys
from aussitot.dictation.structuring.library import LibraryIndex
from aussitot.dictation.structuring.vocabulary.tables import MATERIAL_STEMS, stem_word
from aussitot.dictation.structuring.vocabulary.words import is_trade_term

MAX_ITEM_CHUNK_COUNT = 8


def count_first_item_chunks(phrase: Sequence[Chunk], library: LibraryIndex) -> int:
    """Return the length of the library item that opens `phrase` if another item follows, or else `len(phrase)`."""
    for index in reversed(range(1, min(len(phrase), MAX_ITEM_CHUNK_COUNT))):
        first_item, second_item = phrase[:index], phrase[index : index + MAX_ITEM_CHUNK_COUNT]
        if not _may_start_item(phrase[index - 1], phrase[index]) or not _is_library_item(first_item, library):
            continue
        if _is_library_item(phrase[: index + 1], library) or _is_library_item([*first_item, *second_item], library):
            break
        # A single word is often qualified by the noun after it, as in "mitigeur douche".
        if index > 1 or library.find_match(join_keys(second_item), None):
            return index
    return len(phrase)


def _may_start_item(previous: Chunk, word: Chunk) -> bool:
    return previous.tag in CONTENT_TAGS and is_trade_term(word.key) and stem_word(word.key) not in MATERIAL_STEMS


def _is_library_item(chunks: Sequence[Chunk], library: LibraryIndex) -> bool:
    match = library.find_match(join_keys(chunks), None)
    return match is not None and match.is_exact
