from datetime import datetime
from enum import StrEnum, auto

from sqlmodel import Field

from aussitot.database import create_enum_type
from aussitot.records import CompanyRecord


class ClientKind(StrEnum):
    PERSON = auto()
    BUSINESS = auto()


class Client(CompanyRecord, table=True):
    __tablename__ = "clients"

    name: str
    kind: ClientKind = Field(sa_type=create_enum_type(ClientKind))
    email: str | None
    phone: str | None
    address: str
    siren: str | None
    vat_number: str | None
    created_at: datetime
    search_text: str = ""
    """The name without case or accents, which searches of quotes and invoices match."""
