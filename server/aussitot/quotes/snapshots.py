"""The two parties of a quote or an invoice, as they were when it was issued."""

from pydantic import BaseModel

from aussitot.clients.models import ClientKind
from aussitot.companies.models import LegalForm


class CompanySnapshot(BaseModel, frozen=True, from_attributes=True):
    name: str
    legal_form: LegalForm | None
    siret: str | None
    vat_number: str | None
    address: str
    phone: str | None
    email: str | None
    iban: str | None
    bic: str | None


class ClientSnapshot(BaseModel, frozen=True, from_attributes=True):
    name: str
    kind: ClientKind
    address: str
    siren: str | None
    vat_number: str | None
