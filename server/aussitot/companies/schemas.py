from datetime import date, datetime
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from fastapi import UploadFile
from pydantic import Field

from aussitot.api.schemas import ApiModel, InputDate, Name, ShortText
from aussitot.companies.identity import IdentityField
from aussitot.companies.models import ComplianceDocumentType, LegalForm
from aussitot.companies.trades import TradeCode
from aussitot.pricing.schemas import VatRate
from aussitot.pricing.types import MAX_TOTAL_CENTS, LineKind, Unit
from aussitot.validation.contacts import OptionalEmail, OptionalPhone
from aussitot.validation.identifiers import OptionalBic, OptionalIban, OptionalSiret, OptionalVatNumber

Conditions = Annotated[str, Field(max_length=10_000)]
WasteManagement = Annotated[str, Field(max_length=2_000)]
ValidityDays = Annotated[int, Field(ge=1, le=365)]
FirstSequence = Annotated[int, Field(ge=1, le=999_999)]


class UsualItemRead(ApiModel):
    label: str
    unit: Unit
    kind: LineKind


class TradeRead(ApiModel):
    code: TradeCode
    default_vat_rate: VatRate
    units: list[Unit]
    vocabulary_hints: list[str]
    example_phrase: str
    usual_items: list[UsualItemRead]


class CompanyCreate(ApiModel):
    name: Name
    trade: TradeCode


class CompanyUpdate(ApiModel):
    """Omitted fields keep their value. A new `trade` brings its VAT rate unless `defaultVatRate` is given."""

    name: Name = Field(default_factory=str)
    legal_form: LegalForm | None = None
    siret: OptionalSiret = None
    siret_pending: bool = False
    vat_number: OptionalVatNumber = None
    vat_exempt: bool = False
    share_capital: int | None = Field(default=None, ge=0, le=MAX_TOTAL_CENTS)
    rcs_city: ShortText = ""
    address: ShortText = ""
    phone: OptionalPhone = None
    email: OptionalEmail = None

    trade: TradeCode = TradeCode.HANDYMAN
    default_vat_rate: VatRate = Field(default_factory=Decimal)

    iban: OptionalIban = None
    bic: OptionalBic = None
    payment_terms_days: int = Field(default=30, ge=0, le=365)
    first_invoice_sequence: FirstSequence = 1

    validity_days: ValidityDays = 30
    conditions: Conditions = ""
    work_start: ShortText = ""
    work_duration: ShortText = ""
    waste_management: WasteManagement = ""
    mediator_name: ShortText = ""
    mediator_address: ShortText = ""
    mediator_website: ShortText = ""
    first_quote_sequence: FirstSequence = 1


class CompanyRead(ApiModel):
    id: UUID
    created_at: datetime

    name: str
    legal_form: LegalForm | None
    siret: str | None
    siret_pending: bool
    vat_number: str | None
    vat_exempt: bool
    share_capital: int | None
    rcs_city: str
    address: str
    phone: str | None
    email: str | None
    logo_file_id: UUID | None
    """Changes with each upload, so it can key a cache of `GET /company/logo`."""
    missing_identity_fields: list[IdentityField]

    trade: TradeCode
    default_vat_rate: VatRate

    iban: str | None
    bic: str | None
    payment_terms_days: int
    first_invoice_sequence: int
    is_first_invoice_sequence_editable: bool

    validity_days: int
    conditions: str
    work_start: str
    work_duration: str
    waste_management: str
    mediator_name: str
    mediator_address: str
    mediator_website: str
    first_quote_sequence: int
    is_first_quote_sequence_editable: bool


class VatNumberProposal(ApiModel):
    vat_number: str | None


class ComplianceDocumentUpdate(ApiModel):
    """Omitted fields keep their value."""

    expires_at: InputDate | None = None
    insurer_name: ShortText = ""
    policy_number: ShortText = ""
    coverage_area: ShortText = ""


class ComplianceDocumentCreate(ComplianceDocumentUpdate):
    """Replaces the current document of `type`, with its metadata."""

    type: ComplianceDocumentType
    file: UploadFile


class ComplianceDocumentRead(ApiModel):
    id: UUID
    type: ComplianceDocumentType
    expires_at: date | None
    is_expired: bool
    insurer_name: str
    policy_number: str
    coverage_area: str
    uploaded_at: datetime
    file_name: str
    media_type: str
    byte_count: int
