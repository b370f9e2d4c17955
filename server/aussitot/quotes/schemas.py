from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field, field_validator
from pydantic_core import PydanticCustomError

from aussitot.api.pagination import PageQuery
from aussitot.api.schemas import ApiModel, ShortText
from aussitot.clients.schemas import ClientRead
from aussitot.companies.models import ComplianceDocumentType
from aussitot.companies.schemas import Conditions, ValidityDays, WasteManagement
from aussitot.pricing.schemas import Label, Percent, Quantity, TotalsRead, UnitPrice, VatRate
from aussitot.pricing.types import MAX_LABEL_LENGTH, MAX_LINE_COUNT, LineKind, ReviewReason, Unit, VatRegime
from aussitot.quotes.models import DeliveryChannel, DeliveryState, QuoteStatus, SignatureMode

Revision = Annotated[int, Field(ge=0, lt=2**31)]


class QuoteLineWrite(ApiModel):
    id: UUID = Field(default_factory=uuid4)
    """Unique within the quote."""
    label: Label
    qty: Quantity
    unit: Unit
    unit_price_ht: UnitPrice
    vat_rate: VatRate
    kind: LineKind = LineKind.LABOUR
    source_text: str | None = Field(default=None, max_length=MAX_LABEL_LENGTH)
    review_reason: ReviewReason | None = None
    library_item_id: UUID | None = None
    """Stored as null unless the company has this item."""
    dictation_id: UUID | None = None


class QuoteLineRead(ApiModel):
    id: UUID
    position: int
    label: str
    qty: Quantity
    unit: Unit
    unit_price_ht: int
    vat_rate: VatRate
    line_ht: int
    kind: LineKind
    source_text: str | None
    review_reason: ReviewReason | None
    library_item_id: UUID | None
    dictation_id: UUID | None


class DraftContent(ApiModel):
    client_id: UUID | None = None
    """Stored as null unless the company has this client."""
    dictated_client_name: ShortText | None = None
    lines: list[QuoteLineWrite] = Field(default_factory=list, max_length=MAX_LINE_COUNT)
    title: ShortText = ""
    site_address: ShortText = ""
    work_start: ShortText = Field(default_factory=str)
    work_duration: ShortText = Field(default_factory=str)
    waste_management: WasteManagement = Field(default_factory=str)
    urgent_repair: bool = False
    validity_days: ValidityDays = Field(default_factory=int)
    conditions: Conditions = Field(default_factory=str)
    discount_percent: Percent = Field(default_factory=Decimal)
    deposit_percent: Percent = Field(default_factory=Decimal)
    reverse_charge: bool = False

    @field_validator("lines")
    @classmethod
    def reject_duplicate_line_ids(cls, lines: list[QuoteLineWrite]) -> list[QuoteLineWrite]:
        if len({line.id for line in lines}) < len(lines):
            raise PydanticCustomError("duplicate_id", "line ids must be unique within the quote")
        return lines


class QuoteCreate(DraftContent):
    """Omitted fields take the company's defaults."""

    id: UUID = Field(default_factory=uuid4)


class QuoteUpdate(DraftContent):
    """Omitted fields keep their value. `lines` replaces every line."""

    revision: Revision


class QuoteSend(ApiModel):
    channel: DeliveryChannel
    revision: Revision


class QuoteRefusal(ApiModel):
    reason: ShortText = ""


class DeliveryRead(ApiModel):
    id: UUID
    channel: DeliveryChannel
    recipient: str
    state: DeliveryState
    created_at: datetime


class AttachmentRead(ApiModel):
    id: UUID
    type: ComplianceDocumentType
    file_name: str
    media_type: str
    byte_count: int


class QuoteEventType(StrEnum):
    CREATED = auto()
    SENT = auto()
    VIEWED = auto()
    SIGNED = auto()
    REFUSED = auto()
    EXPIRED = auto()
    SUPERSEDED = auto()
    DEPOSIT_INVOICED = auto()
    INVOICED = auto()
    WITHDRAWN = auto()


class QuoteEvent(ApiModel):
    type: QuoteEventType
    occurred_at: datetime
    delivery: DeliveryRead | None
    """Set on a `sent` event, whose message may be pending or failed."""


class QuoteState(ApiModel):
    """The fields that a list row and the detail have in common."""

    id: UUID
    number: str | None
    status: QuoteStatus
    revision: int
    client_id: UUID | None
    dictated_client_name: str | None
    title: str
    issue_date: date | None
    valid_until: date | None
    created_at: datetime
    updated_at: datetime
    revoked_at: datetime | None
    withdrawn_at: datetime | None
    has_unseen_answer: bool


class QuoteRead(TotalsRead, QuoteState):
    client: ClientRead | None
    """The client's current record, to which messages go."""
    lines: list[QuoteLineRead]
    site_address: str
    work_start: str
    work_duration: str
    waste_management: str
    urgent_repair: bool
    validity_days: int
    conditions: str
    discount_percent: Percent
    deposit_percent: Percent
    deposit_ttc: int
    reverse_charge: bool
    vat_regime: VatRegime

    sent_at: datetime | None
    viewed_at: datetime | None
    signed_at: datetime | None
    signature_mode: SignatureMode | None
    signer_name: str | None
    refusal_reason: str
    superseded_by_id: UUID | None

    events: list[QuoteEvent]
    """Newest first."""
    deliveries: list[DeliveryRead]
    """Newest first."""
    attachments: list[AttachmentRead]
    page_count: int | None
    """Of the file that `GET /quotes/{id}/pdf` returns; null for a draft."""
    sign_url: str | None
    invoice_id: UUID | None
    deposit_invoice_id: UUID | None
    deposit_invoice_allowed_from: date | None
    """Null unless the quote is signed and its deposit is still to invoice."""
    balance_ttc: int
    """The amount of the final invoice: the total less the invoiced deposit, net of its credit notes."""


class DocumentListQuery(PageQuery):
    client_id: UUID | None = None
    search: str = Field(default="", max_length=100)
    """Words to find in the number, the client's name, the title or the labels. Case and accents are ignored."""


class QuoteListQuery(DocumentListQuery):
    status: QuoteStatus | None = None
    """Replaced and withdrawn quotes match no status."""


class QuoteRow(QuoteState):
    client_name: str | None
    first_labels: list[str]
    total_ttc: int
    has_failed_delivery: bool
    """The latest send failed."""


class QuoteStatusCounts(ApiModel):
    draft: int
    sent: int
    viewed: int
    signed: int
    refused: int
    expired: int
    invoiced: int


class QuoteSummary(ApiModel):
    """Replaced and withdrawn quotes are in no status count and no sum."""

    total_count: int
    status_counts: QuoteStatusCounts
    awaiting_signature_ttc: int
    signed_this_month_ttc: int
    unseen_answer_count: int
