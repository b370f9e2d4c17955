"""Detects how the speaker talks, which changes how much each sign of a boundary weighs."""

from collections.abc import Sequence
from typing import NamedTuple

from aussitot.dictation.structuring.chunks import Chunk, Tag

MIN_CONVERSATIONAL_SUBJECT_RATIO = 0.04


class TextStyle(NamedTuple):
    is_punctuated: bool
    """Sentences or lines are marked, so a gap with no mark is rarely a boundary."""
    is_conversational: bool
    """The speaker talks about each item, so consecutive descriptions tend to belong to one line."""


def detect_text_style(chunks: Sequence[Chunk]) -> TextStyle:
    subject_count = sum(chunk.tag is Tag.SUBJECT and chunk.key != "tu" for chunk in chunks)
    return TextStyle(
        is_punctuated=any(chunk.key == "." or chunk.tag is Tag.LINE_BREAK for chunk in chunks),
        is_conversational=subject_count >= max(2, len(chunks) * MIN_CONVERSATIONAL_SUBJECT_RATIO),
    )
