"""Tagged spans of text, and the cursor with which the grammar rules merge them."""

from collections.abc import Callable, Container, Iterable, Mapping, Sequence
from dataclasses import dataclass
from decimal import Decimal
from enum import IntEnum, auto

from aussitot.pricing.types import Unit


class Tag(IntEnum):
    # Label content
    WORD = auto()
    SPECIFICATION = auto()
    # Function words
    ARTICLE = auto()
    PREPOSITION = auto()
    CONJUNCTION = auto()
    SUBJECT = auto()
    STOPWORD = auto()
    FILLER = auto()
    HESITATION = auto()
    INSTRUCTION = auto()
    ACTION_VERB = auto()
    # Boundaries
    COMMA = auto()
    PERIOD = auto()
    TRANSITION = auto()
    LINE_BREAK = auto()
    CONTACT_DETAIL = auto()
    # Words that qualify a number
    UNIT = auto()
    MINUTE = auto()
    FRACTION = auto()
    SPECIFICATION_UNIT = auto()
    CALENDAR_UNIT = auto()
    EXTENT = auto()
    CURRENCY = auto()
    CENT = auto()
    PERCENT_SIGN = auto()
    EACH = auto()
    TOTAL = auto()
    FLAT_RATE = auto()
    INCLUDING_VAT = auto()
    EXCLUDING_VAT = auto()
    WHOLE_QUOTE = auto()
    # Cues
    QUANTITY_CUE = auto()
    PRICE_CUE = auto()
    COST_CUE = auto()
    SUPPLIER = auto()
    FREE = auto()
    SAME_QUANTITY = auto()
    SAME_PRICE = auto()
    VAT_CUE = auto()
    DISCOUNT_CUE = auto()
    DEPOSIT_CUE = auto()
    VALIDITY_CUE = auto()
    HEADING_CUE = auto()
    CLIENT_CUE = auto()
    TITLE = auto()
    CORRECTION = auto()
    CANCELLATION = auto()
    REMOVAL = auto()
    # Values
    NUMBER = auto()
    MEASURE = auto()
    AREA = auto()
    PRICE = auto()
    UNKNOWN_PRICE = auto()
    PERCENTAGE = auto()
    VAT_RATE = auto()
    UNUSED_NUMBER = auto()
    CLIENT_NAME = auto()


CONTENT_TAGS = frozenset({Tag.WORD, Tag.SPECIFICATION})
LINK_TAGS = frozenset({Tag.ARTICLE, Tag.PREPOSITION})
SENTENCE_BOUNDARY_TAGS = frozenset({Tag.PERIOD, Tag.TRANSITION, Tag.LINE_BREAK, Tag.CONTACT_DETAIL})
BOUNDARY_TAGS = SENTENCE_BOUNDARY_TAGS | {Tag.COMMA}
FUNCTION_TAGS = LINK_TAGS | {Tag.SUBJECT, Tag.STOPWORD, Tag.FILLER, Tag.INSTRUCTION}
AMOUNT_TAGS = frozenset({Tag.NUMBER, Tag.MEASURE, Tag.AREA, Tag.PRICE})
# Bounds every search around a chunk, which keeps the rules linear in the length of the transcript.
MAX_LOOKAROUND = 40


@dataclass(frozen=True, slots=True)
class Chunk:
    tag: Tag
    text: str
    key: str
    """The keys of its tokens, joined by spaces."""
    start: int
    end: int
    prefix: str = " "
    is_uncertain: bool = False
    value: Decimal = Decimal(0)
    """In euros for a price."""
    unit: Unit | None = None
    """The unit of a measure, or the unit that a price was explicitly given for."""
    is_bulk: bool = False
    """Whether `unit` stands for a unit that lines lack: kilograms, litres, tonnes, weeks or months."""
    is_total: bool = False
    """Whether a price covers the whole line, or a VAT rate the whole quote."""
    item_count: Decimal = Decimal(1)
    """The quantity that a price states itself, as in "170 euros les 2"."""
    includes_vat: bool | None = None


TEXT_EDGE = Chunk(Tag.LINE_BREAK, "", "", 0, 0)


def join_text(chunks: Iterable[Chunk]) -> str:
    return "".join(chunk.prefix + chunk.text for chunk in chunks).lstrip(" -")


def join_keys(chunks: Iterable[Chunk]) -> str:
    return " ".join(chunk.key for chunk in chunks)


class Cursor:
    """Reads `chunks` from a trigger chunk, `first`, which is already consumed."""

    def __init__(self, chunks: Sequence[Chunk], start_index: int) -> None:
        self.chunks = chunks
        self.first = chunks[start_index]
        self.start_index = start_index
        self.index = start_index + 1

    def peek(self, offset: int = 0) -> Chunk:
        index = self.index + offset
        return self.chunks[index] if 0 <= index < len(self.chunks) else TEXT_EDGE

    def peek_behind(self, distance: int = 1) -> Chunk:
        return self.peek(self.start_index - self.index - distance)

    def list_preceding(self, count: int = MAX_LOOKAROUND) -> Sequence[Chunk]:
        """List up to `count` chunks before `first`, nearest first."""
        return self.chunks[max(self.start_index - count, 0) : self.start_index][::-1]

    def list_consumed(self) -> Sequence[Chunk]:
        return self.chunks[self.start_index : self.index]

    def find_previous(self, skipped_tags: Container[Tag]) -> Chunk:
        return next((chunk for chunk in self.list_preceding() if chunk.tag not in skipped_tags), TEXT_EDGE)

    def find_next(self, skipped_tags: Container[Tag]) -> Chunk:
        return self.peek(self._count_skipped(skipped_tags))

    def advance(self, count: int = 1) -> None:
        self.index += count

    def accept_tag(self, *tags: Tag, skipping: Container[Tag] = ()) -> Chunk | None:
        """Consume through the first chunk that is not in `skipping`, provided that it has one of `tags`."""
        offset = self._count_skipped(skipping)
        chunk = self.peek(offset)
        if chunk.tag not in tags:
            return None
        self.advance(offset + 1)
        return chunk

    def accept_key(self, *keys: str) -> bool:
        is_match = self.peek().key in keys
        self.advance(is_match)
        return is_match

    def merge_as(self, tag: Tag, value: Decimal | None = None, unit: Unit | None = None) -> Chunk:
        """Return one chunk for everything consumed. `value` defaults to that of `first`."""
        consumed = self.list_consumed()
        return Chunk(
            tag=tag,
            text=join_text(consumed),
            key=join_keys(consumed),
            start=self.first.start,
            end=consumed[-1].end,
            prefix=self.first.prefix,
            is_uncertain=any(chunk.is_uncertain for chunk in consumed),
            value=self.first.value if value is None else value,
            unit=unit,
        )

    def _count_skipped(self, skipped_tags: Container[Tag]) -> int:
        max_offset = min(MAX_LOOKAROUND, len(self.chunks) - self.index)
        offset = 0
        while offset < max_offset and self.peek(offset).tag in skipped_tags:
            offset += 1
        return offset


Rule = Callable[[Cursor], Chunk | None]
RuleTable = Mapping[Tag, Sequence[Rule]]


def apply_rules(chunks: Sequence[Chunk], rules: RuleTable) -> list[Chunk]:
    """Replace each span that a rule matches with the rule's result. The first matching rule of a tag wins."""
    output: list[Chunk] = []
    index = 0
    while index < len(chunks):
        chunk = chunks[index]
        chunk, index = _apply_first_rule(Cursor(chunks, index), rules) if chunk.tag in rules else (chunk, index + 1)
        output.append(chunk)
    return output


def _apply_first_rule(cursor: Cursor, rules: RuleTable) -> tuple[Chunk, int]:
    for rule in rules[cursor.first.tag]:
        if merged := rule(cursor):
            return merged, cursor.index
        cursor.index = cursor.start_index + 1
    return cursor.first, cursor.index
