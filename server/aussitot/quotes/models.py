from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from sqlmodel import (
    ARRAY,
    BigInteger,
    CheckConstraint,
    Column,
    Field,
    Identity,
    Index,
    String,
    UniqueConstraint,
    Uuid,
    text,
)

from aussitot.companies.models import Company
from aussitot.database import Table, create_enum_type
from aussitot.json_column import create_json_type
from aussitot.pdf.mentions import has_withdrawal_right
from aussitot.pdf.types import Issuer, Recipient
from aussitot.pricing.totals import Totals, apply_vat_regime, compute_line_total
from aussitot.pricing.types import LineKind, ReviewReason, Unit, VatRegime
from aussitot.records import CompanyRecord


class QuoteStatus(StrEnum):
    DRAFT = auto()
    SENT = auto()
    VIEWED = auto()
    SIGNED = auto()
    REFUSED = auto()
    EXPIRED = auto()
    INVOICED = auto()


class SignatureMode(StrEnum):
    DEVICE = auto()
    REMOTE = auto()
    PAPER = auto()


class Quote(CompanyRecord, table=True):
    __tablename__ = "quotes"
    __table_args__ = (
        UniqueConstraint("company_id", "number"),
        CheckConstraint("(status = 'draft') = (number IS NULL)", name="number"),
        Index(None, "company_id", "updated_at", "id"),
        Index(None, "company_id", "status", "updated_at", "id"),
        Index(None, "client_id", "updated_at", "id"),
        Index(None, "valid_until", postgresql_where=text("status IN ('sent', 'viewed') AND revoked_at IS NULL")),
    )

    status: QuoteStatus = Field(default=QuoteStatus.DRAFT, sa_type=create_enum_type(QuoteStatus))
    revision: int = 1
    """Incremented by each save of the draft."""
    created_at: datetime
    updated_at: datetime
    """The last save of a draft, then the time of issue. Lists are sorted by it."""

    sent_at: datetime | None = None
    viewed_at: datetime | None = None
    signed_at: datetime | None = None
    signature_mode: SignatureMode | None = Field(default=None, sa_type=create_enum_type(SignatureMode))
    signer_name: str | None = None
    refused_at: datetime | None = None
    refusal_reason: str = ""
    withdrawn_at: datetime | None = None
    revoked_at: datetime | None = None
    superseded_by_id: UUID | None = Field(default=None, foreign_key="quotes.id", ondelete="SET NULL", index=True)
    has_unseen_answer: bool = False
    """The client signed, refused or withdrew remotely, and the owner has not opened the quote since."""

    # Derived from the lines at each save. A draft's amounts assume the standard VAT regime: use `get_totals`.
    total_ttc: int = Field(default=0, sa_type=BigInteger)
    totals: Totals = Field(default=Totals(()), sa_type=create_json_type(Totals))
    first_labels: list[str] = Field(default_factory=list, sa_column=Column(ARRAY(String), nullable=False))
    search_text: str = ""

    client_id: UUID | None = Field(default=None, foreign_key="clients.id", ondelete="SET NULL")
    dictated_client_name: str | None = None
    title: str = ""
    site_address: str = ""
    work_start: str
    work_duration: str
    waste_management: str
    urgent_repair: bool = False
    validity_days: int
    conditions: str
    discount_percent: Decimal = Field(default=Decimal(0), max_digits=5, decimal_places=2)
    deposit_percent: Decimal = Field(default=Decimal(0), max_digits=5, decimal_places=2)
    reverse_charge: bool = False

    # Set when the quote is issued.
    number: str | None = None
    issue_date: date | None = None
    valid_until: date | None = None
    vat_regime: VatRegime | None = Field(default=None, sa_type=create_enum_type(VatRegime))
    sign_link_token: str | None = Field(default=None, unique=True)
    issuer: Issuer | None = Field(default=None, sa_type=create_json_type(Issuer))
    recipient: Recipient | None = Field(default=None, sa_type=create_json_type(Recipient))
    attachment_ids: list[UUID] = Field(default_factory=list, sa_column=Column(ARRAY(Uuid), nullable=False))
    """Ids of `ComplianceDocument` rows."""
    pdf_file_id: UUID | None = Field(default=None, foreign_key="files.id", ondelete="CASCADE", index=True)
    page_count: int | None = None

    # Set when the quote is signed.
    signed_pdf_file_id: UUID | None = Field(default=None, foreign_key="files.id", ondelete="CASCADE", index=True)
    signed_page_count: int | None = None

    @property
    def has_withdrawal_right(self) -> bool:
        return has_withdrawal_right(self.recipient, self.urgent_repair)

    def get_vat_regime(self, company: Company) -> VatRegime:
        """Return the regime frozen at issue. A draft follows the current `company.vat_exempt`."""
        if self.vat_regime is not None:
            return self.vat_regime
        if company.vat_exempt:
            return VatRegime.EXEMPT
        return VatRegime.REVERSE_CHARGE if self.reverse_charge else VatRegime.STANDARD

    def get_totals(self, company: Company) -> Totals:
        return apply_vat_regime(self.totals, self.get_vat_regime(company))


class QuoteLine(Table, table=True):
    __tablename__ = "quote_lines"
    __table_args__ = (
        CheckConstraint("qty > 0", name="qty"),
        CheckConstraint("unit_price_ht >= 0", name="unit_price_ht"),
    )

    quote_id: UUID = Field(foreign_key="quotes.id", ondelete="CASCADE", primary_key=True)
    id: UUID = Field(primary_key=True)
    position: int
    label: str
    qty: Decimal = Field(max_digits=8, decimal_places=3)
    unit: Unit = Field(sa_type=create_enum_type(Unit))
    unit_price_ht: int = Field(sa_type=BigInteger)
    vat_rate: Decimal = Field(max_digits=3, decimal_places=1)
    kind: LineKind = Field(sa_type=create_enum_type(LineKind))
    source_text: str | None
    review_reason: ReviewReason | None = Field(sa_type=create_enum_type(ReviewReason))
    # No foreign keys: a line outlives its library item and its dictation.
    library_item_id: UUID | None
    dictation_id: UUID | None

    @property
    def line_ht(self) -> int:
        return compute_line_total(self)


class DeliveryChannel(StrEnum):
    SMS = auto()
    EMAIL = auto()
    SHARE = auto()


class DeliveryState(StrEnum):
    PENDING = auto()
    SENT = auto()
    FAILED = auto()
    """Refused for good, or still being retried: it becomes `SENT` when an outage ends."""
    CANCELLED = auto()
    """The quote was replaced, or could no longer be signed, before the message left."""


class Delivery(CompanyRecord, table=True):
    """One send of a quote or an invoice."""

    __tablename__ = "deliveries"
    __table_args__ = (
        CheckConstraint("(quote_id IS NULL) <> (invoice_id IS NULL)", name="document"),
        Index(None, "company_id", "created_at"),
    )

    sequence: int | None = Field(default=None, sa_column=Column(BigInteger, Identity(), nullable=False))
    """Insertion order, which does not depend on the clocks of the API processes."""
    quote_id: UUID | None = Field(default=None, foreign_key="quotes.id", ondelete="CASCADE", index=True)
    invoice_id: UUID | None = Field(default=None, foreign_key="invoices.id", ondelete="CASCADE", index=True)
    channel: DeliveryChannel = Field(sa_type=create_enum_type(DeliveryChannel))
    recipient: str
    """A phone number or an e-mail address; empty for the share sheet."""
    state: DeliveryState = Field(sa_type=create_enum_type(DeliveryState))
    created_at: datetime
