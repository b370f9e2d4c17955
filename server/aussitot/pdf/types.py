"""What a document prints, as plain data. Money is in cents.

`Issuer` and `Recipient` hold JSON types only, so an issued document can store them as its snapshot.
"""

from dataclasses import dataclass
from datetime import date
from decimal import Decimal

from aussitot.pricing.totals import Totals
from aussitot.pricing.types import Unit, VatRegime

PDF_MEDIA_TYPE = "application/pdf"


@dataclass(frozen=True, kw_only=True)
class Insurance:
    insurer_name: str
    policy_number: str
    coverage_area: str


@dataclass(frozen=True, kw_only=True)
class Mediator:
    name: str
    address: str
    website: str


@dataclass(frozen=True, kw_only=True)
class Issuer:
    name: str
    legal_form: str | None
    is_sole_trader: bool
    siret: str | None
    siret_pending: bool
    vat_number: str | None
    share_capital: int | None
    rcs_city: str
    address: str
    phone: str | None
    email: str | None
    iban: str | None
    bic: str | None
    payment_terms_days: int
    insurance: Insurance | None
    mediator: Mediator | None


@dataclass(frozen=True, kw_only=True)
class Recipient:
    name: str
    is_business: bool
    address: str
    siren: str | None
    vat_number: str | None


@dataclass(frozen=True, kw_only=True)
class DocumentLine:
    label: str
    qty: Decimal
    unit: Unit
    unit_price_ht: int
    vat_rate: Decimal


@dataclass(frozen=True, kw_only=True)
class BaseDocument:
    number: str | None
    """None marks a draft."""
    issue_date: date
    issuer: Issuer
    logo: bytes | None
    recipient: Recipient | None
    """None only in a draft."""
    lines: tuple[DocumentLine, ...]
    vat_regime: VatRegime
    totals: Totals
    """The stored amounts of this document, after any discount and deduction. They are printed as given."""
    discount_percent: Decimal = Decimal(0)
    title: str = ""
    site_address: str = ""


@dataclass(frozen=True, kw_only=True)
class QuoteDocument(BaseDocument):
    valid_until: date
    deposit_percent: Decimal = Decimal(0)
    conditions: str = ""
    work_start: str = ""
    work_duration: str = ""
    waste_management: str = ""
    is_urgent_repair: bool = False


@dataclass(frozen=True, kw_only=True)
class DepositDeduction:
    invoice_number: str
    invoice_date: date
    deposit_totals: Totals
    """Positive, and net of the deposit invoice's credit notes."""
    work_totals: Totals
    """The quote's totals, from which the deposit is deducted."""


@dataclass(frozen=True, kw_only=True)
class InvoiceDocument(BaseDocument):
    number: str
    quote_number: str
    due_date: date
    completed_on: date | None
    is_deposit: bool = False
    deduction: DepositDeduction | None = None


@dataclass(frozen=True, kw_only=True)
class CreditNoteDocument(BaseDocument):
    number: str
    invoice_number: str
    invoice_date: date
    reason: str


Document = QuoteDocument | InvoiceDocument | CreditNoteDocument
