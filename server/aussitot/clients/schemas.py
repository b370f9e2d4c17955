from datetime import datetime
from uuid import UUID, uuid4

from pydantic import Field

from aussitot.api.schemas import ApiModel, Name, ShortText
from aussitot.clients.models import ClientKind
from aussitot.validation.contacts import OptionalEmail, OptionalPhone
from aussitot.validation.identifiers import OptionalSiren, OptionalVatNumber


class ClientUpdate(ApiModel):
    """Omitted fields keep their value."""

    name: Name = Field(default_factory=str)
    kind: ClientKind = ClientKind.PERSON
    email: OptionalEmail = None
    phone: OptionalPhone = None
    address: ShortText = ""
    siren: OptionalSiren = None
    vat_number: OptionalVatNumber = None


class ClientCreate(ClientUpdate):
    id: UUID = Field(default_factory=uuid4)
    name: Name


class ClientRead(ApiModel):
    id: UUID
    name: str
    kind: ClientKind
    email: str | None
    phone: str | None
    address: str
    siren: str | None
    vat_number: str | None
    created_at: datetime
