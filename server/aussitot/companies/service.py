from uuid import UUID

from sqlmodel import Session, select

from aussitot.api.dependencies import RequestContext
from aussitot.auth.models import User
from aussitot.companies.identity import list_missing_identity_fields
from aussitot.companies.models import Company
from aussitot.companies.schemas import CompanyCreate, CompanyRead, CompanyUpdate
from aussitot.companies.trades import TRADES
from aussitot.errors import ConflictError, ErrorCode
from aussitot.numbering.models import NumberSeries
from aussitot.numbering.service import is_series_started

SERIES_BY_FIELD_NAME = {"first_quote_sequence": NumberSeries.QUOTE, "first_invoice_sequence": NumberSeries.INVOICE}


def find_company(session: Session, owner_user_id: UUID) -> Company | None:
    return session.exec(select(Company).where(Company.owner_user_id == owner_user_id)).first()


def create_company(context: RequestContext, user_id: UUID, body: CompanyCreate) -> Company:
    # The lock orders concurrent requests, so the second one sees the first one's company.
    user = context.session.get_one(User, user_id, with_for_update={"key_share": True})
    if find_company(context.session, user_id) is not None:
        raise ConflictError(ErrorCode.COMPANY_EXISTS, f"user_id={user_id} already has a company")
    company = Company(
        owner_user_id=user_id,
        created_at=context.now,
        name=body.name,
        email=user.email,
        trade=body.trade,
        default_vat_rate=TRADES[body.trade].default_vat_rate,
    )
    context.session.add(company)
    context.session.flush()
    return company


def lock_company(session: Session, company: Company) -> None:
    """Read `company` again and make other changes to its settings wait until the transaction ends."""
    session.refresh(company, with_for_update={"key_share": True})


def update_company(session: Session, company: Company, body: CompanyUpdate) -> None:
    lock_company(session, company)
    values = body.model_dump(exclude_unset=True)
    changed_names = {name for name, value in values.items() if value != getattr(company, name)}
    for name, series in SERIES_BY_FIELD_NAME.items():
        if name in changed_names and is_series_started(session, company.id, series):
            raise ConflictError(ErrorCode.NUMBERING_STARTED, f"{name} is fixed once series={series} has a number")
    if "trade" in changed_names:
        values.setdefault("default_vat_rate", TRADES[body.trade].default_vat_rate)
    company.sqlmodel_update(values)
    if company.siret:
        company.siret_pending = False


def build_company_read(session: Session, company: Company) -> CompanyRead:
    return CompanyRead(
        **company.model_dump(),
        missing_identity_fields=list_missing_identity_fields(company),
        is_first_quote_sequence_editable=not is_series_started(session, company.id, NumberSeries.QUOTE),
        is_first_invoice_sequence_editable=not is_series_started(session, company.id, NumberSeries.INVOICE),
    )
