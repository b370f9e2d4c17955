"""Finds verbs by their position, since the vocabulary cannot list them all."""

from collections.abc import Sequence
from dataclasses import replace

from aussitot.dictation.structuring.chunks import Chunk, Cursor, Tag
from aussitot.dictation.structuring.vocabulary.tables import (
    ACTION_NOUNS_BY_VERB,
)
from aussitot.dictation.structuring.vocabulary.words import (
    DEFINITE_ARTICLES,
    is_trade_term,
)

OBJECT_PRONOUNS = frozenset({*DEFINITE_ARTICLES, "lui", "leur", "me", "m'", "te", "se", "s'", "ne", "n'", "en", "y"})
STRESSED_PRONOUNS = frozenset({"ca", "cela", "elle", "elles", "nous", "vous"})
WORKER_SUBJECTS = frozenset({"je", "j'", "on", "nous", "j' en", "on en"})


def tag_verbs(chunks: Sequence[Chunk]) -> list[Chunk]:
    """The first word after a subject and its object pronouns is a verb."""
    output: list[Chunk] = []
    subject: Chunk | None = None
    for index, chunk in enumerate(chunks):
        if subject and chunk.key in OBJECT_PRONOUNS:
            output.append(replace(chunk, tag=Tag.STOPWORD))
            continue
        is_verb = subject is not None and (chunk.tag is Tag.WORD or chunk.text == "a")
        is_reported = subject is not None and subject.key in ("il", "elle") and chunk.key in ("met", "compte", "note")
        is_negation = chunk.key == "plus" and bool(output) and output[-1].tag is Tag.STOPWORD
        if subject and subject.key in WORKER_SUBJECTS and chunk.key in ACTION_NOUNS_BY_VERB:
            chunk = replace(chunk, tag=Tag.ACTION_VERB)
        elif is_verb or is_reported or is_negation:
            chunk = replace(chunk, tag=Tag.STOPWORD)
        subject = chunk if _is_subject(Cursor(chunks, index)) else None
        output.append(chunk)
    return output


def _is_subject(cursor: Cursor) -> bool:
    """Some pronouns also end a clause, as in "j'avais jamais vu ça | le tableau"."""
    if cursor.first.key in STRESSED_PRONOUNS:
        word = cursor.find_next({Tag.ARTICLE})
        may_be_verb = word is cursor.peek() and word.key.endswith("e") and not word.key.endswith("age")
        return may_be_verb or not is_trade_term(word.key)
    return cursor.first.tag is Tag.SUBJECT or (
        cursor.first.tag is Tag.QUANTITY_CUE and cursor.first.key.endswith(" en")
    )
