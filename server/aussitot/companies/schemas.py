from uuid import UUID

from aussitot.api.schemas import ApiModel, Name
from aussitot.companies.trades import TradeCode
from aussitot.pricing.schemas import VatRate


class CompanyCreate(ApiModel):
    name: Name
    trade: TradeCode


class CompanyRead(ApiModel):
    id: UUID
    name: str
    trade: TradeCode
    default_vat_rate: VatRate
