"""The step from a transcript to a result, which typed text, uploads and streams share."""

from dataclasses import dataclass
from functools import cached_property
from uuid import UUID

from sqlmodel import Session, col, select

from aussitot.clients.models import Client
from aussitot.companies.models import Company
from aussitot.dictation.client_matching import ParsedName, find_client_id
from aussitot.dictation.schemas import DictationResult
from aussitot.dictation.speech.types import RecognitionHints
from aussitot.dictation.structuring.types import LibraryEntry, Structurer, StructuringContext
from aussitot.dictation.transcript import Transcript
from aussitot.library.service import list_library_items

MAX_HINT_COUNT = 300
"""More library labels or client names would outweigh the rest of the phrase list."""


@dataclass(frozen=True)
class TranscriptAnalyzer:
    """Holds a copy of the company's data, so it needs no database connection."""

    structurer: Structurer
    structuring_context: StructuringContext
    client_names: dict[UUID, str]
    recognition_hints: RecognitionHints

    @cached_property
    def parsed_client_names(self) -> dict[UUID, ParsedName]:
        return {client_id: ParsedName.from_text(name) for client_id, name in self.client_names.items()}

    def analyze_transcript(self, transcript: Transcript) -> DictationResult:
        quote = self.structurer.structure_transcript(transcript, self.structuring_context)
        client_id = None
        if quote.client_name:
            client_id = find_client_id(quote.client_name, self.parsed_client_names, is_spoken=bool(transcript.words))
        return DictationResult(
            transcript=quote.display_text,
            lines=quote.lines,
            client_name=quote.client_name,
            client_id=client_id,
            discount_percent=quote.discount_percent,
            deposit_percent=quote.deposit_percent,
            validity_days=quote.validity_days,
        )


def load_analyzer(session: Session, company: Company, structurer: Structurer) -> TranscriptAnalyzer:
    library = tuple(
        LibraryEntry(item.id, item.label, item.unit, item.unit_price_ht, item.vat_rate, item.kind)
        for item in list_library_items(session, company.id)
    )
    client_statement = select(Client.id, Client.name).where(Client.company_id == company.id)
    client_names = dict(session.exec(client_statement.order_by(col(Client.created_at).desc())).all())
    return TranscriptAnalyzer(
        structurer=structurer,
        structuring_context=StructuringContext(company.default_vat_rate, company.vat_exempt, library),
        client_names=client_names,
        recognition_hints=RecognitionHints(
            trade=company.trade,
            library_labels=tuple(entry.label for entry in library[:MAX_HINT_COUNT]),
            client_names=tuple(client_names.values())[:MAX_HINT_COUNT],
        ),
    )
