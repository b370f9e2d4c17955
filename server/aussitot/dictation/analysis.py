"""The step from a transcript to a result, which typed text, uploads and streams share."""

from dataclasses import dataclass
from uuid import UUID

from sqlmodel import Session, col, select

from aussitot.clients.models import Client
from aussitot.companies.models import Company
from aussitot.dictation.client_matching import ParsedName, find_client_id
from aussitot.dictation.schemas import DictationResult
from aussitot.dictation.speech.types import RecognitionHints
from aussitot.dictation.structuring.types import LibraryEntry, StructuredQuote, Structurer, StructuringContext
from aussitot.dictation.transcript import Transcript
from aussitot.library.service import list_library_items

MAX_HINT_COUNT = 300
"""More library labels or client names would outweigh the rest of the phrase list."""


@dataclass(frozen=True)
class TranscriptAnalyzer:
    """Analyses recognised speech. It holds a copy of the company's data, so it needs no database connection."""

    structurer: Structurer
    structuring_context: StructuringContext
    client_names: dict[UUID, ParsedName]
    recognition_hints: RecognitionHints

    def analyze_transcript(self, transcript: Transcript) -> DictationResult:
        quote = self.structurer.structure_transcript(transcript, self.structuring_context)
        return _build_result(quote, find_client_id(quote.client_name or "", self.client_names, is_spoken=True))


def load_analyzer(session: Session, company: Company, structurer: Structurer) -> TranscriptAnalyzer:
    context = _load_structuring_context(session, company)
    client_names = _load_client_names(session, company)
    return TranscriptAnalyzer(
        structurer=structurer,
        structuring_context=context,
        client_names=_parse_names(client_names),
        recognition_hints=RecognitionHints(
            trade=company.trade,
            library_labels=tuple(entry.label for entry in context.library[:MAX_HINT_COUNT]),
            client_names=tuple(client_names.values())[:MAX_HINT_COUNT],
        ),
    )


def analyze_text(session: Session, company: Company, structurer: Structurer, text: str) -> DictationResult:
    """Analyse typed text. The company's clients are read only if it names one."""
    quote = structurer.structure_transcript(Transcript(text), _load_structuring_context(session, company))
    if not quote.client_name:
        return _build_result(quote, client_id=None)
    client_names = _parse_names(_load_client_names(session, company))
    return _build_result(quote, find_client_id(quote.client_name, client_names, is_spoken=False))


def _load_structuring_context(session: Session, company: Company) -> StructuringContext:
    library = tuple(
        LibraryEntry(item.id, item.label, item.unit, item.unit_price_ht, item.vat_rate, item.kind)
        for item in list_library_items(session, company.id)
    )
    return StructuringContext(company.default_vat_rate, company.vat_exempt, library)


def _load_client_names(session: Session, company: Company) -> dict[UUID, str]:
    """Return the names by client id, newest first."""
    statement = select(Client.id, Client.name).where(Client.company_id == company.id)
    return dict(session.exec(statement.order_by(col(Client.created_at).desc())).all())


def _parse_names(client_names: dict[UUID, str]) -> dict[UUID, ParsedName]:
    return {client_id: ParsedName.from_text(name) for client_id, name in client_names.items()}


def _build_result(quote: StructuredQuote, client_id: UUID | None) -> DictationResult:
    return DictationResult(
        transcript=quote.display_text,
        lines=quote.lines,
        client_name=quote.client_name,
        client_id=client_id,
        discount_percent=quote.discount_percent,
        deposit_percent=quote.deposit_percent,
        validity_days=quote.validity_days,
    )
