from uuid import UUID

from sqlmodel import Session, select

from aussitot.api.dependencies import RequestContext
from aussitot.auth.models import User
from aussitot.companies.models import Company
from aussitot.companies.schemas import CompanyCreate
from aussitot.companies.trades import TRADES
from aussitot.errors import ConflictError, ErrorCode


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
