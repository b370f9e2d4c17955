from datetime import date, datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from aussitot.api.schemas import ApiModel, InputDate
from aussitot.clients.schemas import ClientRead
from aussitot.invoices.models import InvoiceKind, InvoiceStatus, PaymentMethod, ReminderState
from aussitot.pricing.schemas import Percent, Quantity, TotalsRead, VatRate
from aussitot.pricing.types import MAX_TOTAL_CENTS, Unit, VatRegime
from aussitot.quotes.models import DeliveryChannel
from aussitot.quotes.schemas import DeliveryRead, DocumentListQuery


class InvoiceCreate(ApiModel):
    completed_on: InputDate | None = None
    """Today by default."""


class CreditNoteCreate(ApiModel):
    reason: str = Field(min_length=1, max_length=500)
    amount_ttc: int | None = Field(default=None, gt=0, le=MAX_TOTAL_CENTS, strict=True)
    """All that remains of the invoice by default."""


class InvoiceUpdate(ApiModel):
    reminders_paused: bool


class InvoiceSend(ApiModel):
    channel: Literal[DeliveryChannel.EMAIL, DeliveryChannel.SHARE] = DeliveryChannel.EMAIL


class PaymentCreate(ApiModel):
    paid_at: InputDate | None = None
    """Today by default."""
    method: PaymentMethod | None = None


class InvoiceLineRead(ApiModel):
    label: str
    qty: Quantity
    unit: Unit
    unit_price_ht: int
    vat_rate: VatRate
    line_ht: int


class ReminderRead(ApiModel):
    id: UUID
    level: int
    scheduled_for: date
    state: ReminderState
    is_queued: bool
    sent_at: datetime | None
    is_retryable: bool


class InvoiceReference(ApiModel):
    id: UUID
    number: str
    issue_date: date
    total_ttc: int
    """Net of the deposit on a final invoice, and negative on a credit note."""
    credit_reason: str


class InvoiceState(InvoiceReference):
    """The fields that a list row and the detail have in common."""

    kind: InvoiceKind
    status: InvoiceStatus
    quote_id: UUID
    client_id: UUID
    created_at: datetime
    due_date: date | None
    amount_due: int
    """What the client still owes: zero once paid or cancelled, and on a credit note."""
    paid_at: date | None
    payment_method: PaymentMethod | None
    reminders_paused: bool


class InvoiceRead(TotalsRead, InvoiceState):
    client: ClientRead
    """The client's current record, to which messages go."""
    quote_number: str
    quote_withdrawn_at: datetime | None
    title: str
    completed_on: date | None
    sent_at: datetime | None
    iban: str | None
    bic: str | None
    page_count: int

    lines: list[InvoiceLineRead]
    vat_regime: VatRegime
    discount_percent: Percent
    line_totals: TotalsRead
    """The totals of `lines`, before the deposit is deducted."""
    deducted_deposit_ttc: int
    credited_ttc: int

    deposit_invoice: InvoiceReference | None
    """The deposit invoice that a final invoice cites."""
    credited_invoice: InvoiceReference | None
    """The invoice that a credit note corrects."""
    credit_notes: list[InvoiceReference]
    deliveries: list[DeliveryRead]
    """Newest first."""
    reminders: list[ReminderRead]


class InvoiceListQuery(DocumentListQuery):
    status: InvoiceStatus | None = None


class InvoiceRow(InvoiceState):
    client_name: str
    last_reminder_at: datetime | None
    has_failed_delivery: bool
    """The latest send or the latest attempted reminder failed."""


class InvoiceStatusCounts(ApiModel):
    draft: int
    sent: int
    overdue: int
    paid: int
    cancelled: int


class InvoiceSummary(ApiModel):
    """Sums are net of credit notes. The unpaid figures include overdue invoices."""

    total_count: int
    status_counts: InvoiceStatusCounts
    unpaid_count: int
    unpaid_ttc: int
    overdue_ttc: int
