from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlmodel import ARRAY, BigInteger, CheckConstraint, Column, Field, Index, UniqueConstraint, Uuid, text

from aussitot.database import create_enum_type
from aussitot.json_column import create_json_type
from aussitot.pdf.types import Issuer, Recipient
from aussitot.pricing.totals import Totals
from aussitot.pricing.types import VatRegime
from aussitot.records import CompanyRecord


class InvoiceKind(StrEnum):
    FINAL = auto()
    DEPOSIT = auto()
    CREDIT_NOTE = auto()


class InvoiceStatus(StrEnum):
    DRAFT = auto()
    """Issued and not yet sent."""
    SENT = auto()
    OVERDUE = auto()
    PAID = auto()
    CANCELLED = auto()
    """Fully credited."""


UNPAID_STATUSES = (InvoiceStatus.DRAFT, InvoiceStatus.SENT, InvoiceStatus.OVERDUE)


class PaymentMethod(StrEnum):
    TRANSFER = auto()
    CHEQUE = auto()
    CASH = auto()
    CARD = auto()


class Invoice(CompanyRecord, table=True):
    """An invoice or a credit note. The lines of a final invoice are those of its quote, which are locked."""

    __tablename__ = "invoices"
    __table_args__ = (
        UniqueConstraint("company_id", "number"),
        CheckConstraint("credited_ttc BETWEEN 0 AND GREATEST(total_ttc, 0)", name="credited_ttc"),
        Index(None, "quote_id", "kind", unique=True, postgresql_where=text("kind <> 'credit_note'")),
        Index(None, "company_id", "created_at", "id"),
        Index(None, "company_id", "status", "created_at", "id"),
        Index(None, "client_id", "created_at", "id"),
        Index(None, "due_date", postgresql_where=text("status IN ('draft', 'sent')")),
    )

    created_at: datetime
    kind: InvoiceKind = Field(sa_type=create_enum_type(InvoiceKind))
    status: InvoiceStatus = Field(default=InvoiceStatus.DRAFT, sa_type=create_enum_type(InvoiceStatus))
    quote_id: UUID = Field(foreign_key="quotes.id", ondelete="CASCADE", index=True)
    client_id: UUID = Field(foreign_key="clients.id", ondelete="CASCADE")
    credited_invoice_id: UUID | None = Field(default=None, foreign_key="invoices.id", ondelete="CASCADE", index=True)
    credit_reason: str = ""

    number: str
    issue_date: date
    due_date: date | None
    """None on a credit note."""
    completed_on: date | None
    """Set on a final invoice."""
    vat_regime: VatRegime = Field(sa_type=create_enum_type(VatRegime))
    total_ttc: int = Field(sa_type=BigInteger)
    credited_ttc: int = Field(default=0, sa_type=BigInteger)
    """The positive sum of this invoice's credit notes."""
    totals: Totals = Field(sa_type=create_json_type(Totals))
    """Net of the deposit on a final invoice, and negative on a credit note."""
    search_text: str

    sent_at: datetime | None = None
    paid_at: date | None = None
    payment_method: PaymentMethod | None = Field(default=None, sa_type=create_enum_type(PaymentMethod))
    reminders_paused: bool = False

    issuer: Issuer = Field(sa_type=create_json_type(Issuer))
    recipient: Recipient = Field(sa_type=create_json_type(Recipient))
    attachment_ids: list[UUID] = Field(sa_column=Column(ARRAY(Uuid), nullable=False))
    """Ids of `ComplianceDocument` rows."""
    pdf_file_id: UUID = Field(foreign_key="files.id", ondelete="CASCADE", index=True)
    page_count: int

    @property
    def amount_due(self) -> int:
        if self.kind is InvoiceKind.CREDIT_NOTE or self.status not in UNPAID_STATUSES:
            return 0
        return self.total_ttc - self.credited_ttc


class ReminderState(StrEnum):
    SCHEDULED = auto()
    SENT = auto()
    FAILED = auto()
    CANCELLED = auto()


class Reminder(CompanyRecord, table=True):
    __tablename__ = "reminders"
    __table_args__ = (
        UniqueConstraint("invoice_id", "level"),
        Index(None, "scheduled_for", "id", postgresql_where=text("state = 'scheduled' AND NOT is_queued")),
    )

    invoice_id: UUID = Field(foreign_key="invoices.id", ondelete="CASCADE")
    level: int
    """1, 2 or 3: each is firmer than the last."""
    scheduled_for: date
    state: ReminderState = Field(default=ReminderState.SCHEDULED, sa_type=create_enum_type(ReminderState))
    is_queued: bool = False
    """A job for this reminder is in the queue and has not been reported as failed."""
    sent_at: datetime | None = None
