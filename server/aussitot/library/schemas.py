from decimal import Decimal
from uuid import UUID, uuid4

from pydantic import Field

from aussitot.api.schemas import ApiModel
from aussitot.pricing.schemas import Label, UnitPrice, VatRate
from aussitot.pricing.types import LineKind, Unit


class LibraryItemCreate(ApiModel):
    id: UUID = Field(default_factory=uuid4)
    label: Label
    unit: Unit
    unit_price_ht: UnitPrice
    vat_rate: VatRate
    kind: LineKind = LineKind.LABOUR


class LibraryItemUpdate(ApiModel):
    """Omitted fields keep their value."""

    label: Label = Field(default_factory=str)
    unit: Unit = Unit.PIECE
    unit_price_ht: UnitPrice = Field(default_factory=int)
    vat_rate: VatRate = Field(default_factory=Decimal)
    kind: LineKind = LineKind.LABOUR


class LibraryItemRead(ApiModel):
    id: UUID
    label: str
    unit: Unit
    unit_price_ht: int
    vat_rate: VatRate
    kind: LineKind
    usage_count: int
