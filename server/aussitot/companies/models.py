from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlmodel import BigInteger, Field, Index, text

from aussitot.companies.trades import TradeCode
from aussitot.database import Table, create_enum_type
from aussitot.records import CompanyRecord


class LegalForm(StrEnum):
    MICRO = "micro"
    """A sole trader under the micro-entrepreneur regime."""
    EI = "EI"
    EURL = "EURL"
    SARL = "SARL"
    SASU = "SASU"
    SAS = "SAS"
    SA = "SA"
    SNC = "SNC"
    SCOP = "SCOP"

    @property
    def is_sole_trader(self) -> bool:
        return self in {LegalForm.MICRO, LegalForm.EI}


class Company(Table, table=True):
    __tablename__ = "companies"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    owner_user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", unique=True)
    created_at: datetime

    name: str
    legal_form: LegalForm | None = Field(default=None, sa_type=create_enum_type(LegalForm))
    siret: str | None = None
    siret_pending: bool = False
    vat_number: str | None = None
    vat_exempt: bool = False
    share_capital: int | None = Field(default=None, sa_type=BigInteger)
    rcs_city: str = ""
    address: str = ""
    phone: str | None = None
    email: str | None = None
    # No foreign key: `files` already refers to this table.
    logo_file_id: UUID | None = None

    trade: TradeCode = Field(sa_type=create_enum_type(TradeCode))
    default_vat_rate: Decimal = Field(max_digits=3, decimal_places=1)

    iban: str | None = None
    bic: str | None = None
    payment_terms_days: int = 30
    first_invoice_sequence: int = 1

    validity_days: int = 30
    conditions: str = ""
    work_start: str = ""
    work_duration: str = ""
    waste_management: str = ""
    mediator_name: str = ""
    mediator_address: str = ""
    mediator_website: str = ""
    first_quote_sequence: int = 1


class ComplianceDocumentType(StrEnum):
    DECENNALE = auto()
    RCPRO = auto()
    RGE = auto()
    KBIS = auto()


class ComplianceDocument(CompanyRecord, table=True):
    __tablename__ = "compliance_documents"
    __table_args__ = (
        Index(
            "uq_compliance_documents_current_type",
            "company_id",
            "type",
            unique=True,
            postgresql_where=text("archived_at IS NULL"),
        ),
    )

    type: ComplianceDocumentType = Field(sa_type=create_enum_type(ComplianceDocumentType))
    file_id: UUID = Field(foreign_key="files.id", ondelete="CASCADE", index=True)
    expires_at: date | None = None
    insurer_name: str = ""
    policy_number: str = ""
    coverage_area: str = ""
    uploaded_at: datetime
    archived_at: datetime | None = None
    """Set when the document is replaced or removed. It stays attached to the quotes that carried it."""
