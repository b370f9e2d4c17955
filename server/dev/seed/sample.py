"""Reads sample.toml into the API's own input types."""

import tomllib
from decimal import Decimal
from pathlib import Path

from pydantic import BaseModel

from aussitot.clients.schemas import ClientUpdate
from aussitot.companies.models import ComplianceDocumentType
from aussitot.companies.schemas import CompanyUpdate, ComplianceDocumentUpdate
from aussitot.library.schemas import LibraryItemUpdate
from aussitot.quotes.schemas import DraftContent, QuoteLineWrite


class SampleCertificate(BaseModel):
    type: ComplianceDocumentType
    title: str
    expires_in_days: int | None = None
    details: ComplianceDocumentUpdate = ComplianceDocumentUpdate()


class SampleQuote(BaseModel):
    client: str
    options: DraftContent = DraftContent()
    quantities: dict[str, Decimal]
    """By key of `Sample.library`."""
    vat_rate: Decimal | None = None
    """Replaces the rate of the library items."""
    extra_lines: tuple[QuoteLineWrite, ...] = ()
    steps: list[tuple[int, str]]


class Sample(BaseModel):
    company: CompanyUpdate
    certificates: list[SampleCertificate]
    clients: list[ClientUpdate]
    library: dict[str, LibraryItemUpdate]
    quotes: list[SampleQuote]


SAMPLE = Sample.model_validate(tomllib.loads(Path(__file__).with_suffix(".toml").read_text(encoding="utf-8")))
