"""The `Structurer` interface, its input context and its result."""

from dataclasses import dataclass
from decimal import Decimal
from typing import Protocol
from uuid import UUID

from aussitot.dictation.transcript import Transcript
from aussitot.pricing.types import LineKind, ReviewReason, Unit


@dataclass(frozen=True)
class LibraryEntry:
    id: UUID
    label: str
    unit: Unit
    unit_price_ht: int
    vat_rate: Decimal
    kind: LineKind


@dataclass(frozen=True, eq=False)
class StructuringContext:
    """Company data that structuring depends on.

    Instances hash by identity and the library is indexed once per instance, so reuse one for all calls of a stream.
    """

    default_vat_rate: Decimal
    is_vat_exempt: bool = False
    library: tuple[LibraryEntry, ...] = ()


@dataclass(frozen=True)
class StructuredLine:
    """A quote line that satisfies the limits of `aussitot.pricing.types`."""

    label: str
    qty: Decimal
    unit: Unit
    unit_price_ht: int
    vat_rate: Decimal
    kind: LineKind
    source_text: str
    """The part of `StructuredQuote.display_text` that produced the line, at most `MAX_LABEL_LENGTH` long."""
    review_reason: ReviewReason | None = None
    library_item_id: UUID | None = None


@dataclass(frozen=True)
class StructuredQuote:
    lines: tuple[StructuredLine, ...]
    """Empty when the transcript describes no work."""
    display_text: str
    """The transcript with numbers as digits. Structuring it again gives the same lines."""
    client_name: str | None = None
    """Includes the title when one was dictated ("Madame Lefèvre")."""
    discount_percent: Decimal | None = None
    deposit_percent: Decimal | None = None
    validity_days: int | None = None


class Structurer(Protocol):
    def structure_transcript(self, transcript: Transcript, context: StructuringContext) -> StructuredQuote:
        """Return the quote that `transcript` describes. No transcript raises an exception."""
        ...
