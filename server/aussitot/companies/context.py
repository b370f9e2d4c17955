from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends

from aussitot.api.dependencies import RequestContext, RequestContextDep
from aussitot.auth.dependencies import UserSessionDep
from aussitot.billing.dependencies import PurchaseVerifierDep
from aussitot.billing.purchases import PurchaseVerifier
from aussitot.billing.service import require_entitlement
from aussitot.companies.models import Company
from aussitot.companies.service import find_company
from aussitot.errors import ErrorCode, NotFoundError
from aussitot.records import RecordT, get_company_record


@dataclass(frozen=True)
class CompanyContext(RequestContext):
    """A request made by the owner of `company`."""

    company: Company
    purchase_verifier: PurchaseVerifier

    def get_record(self, model: type[RecordT], record_id: UUID, *, lock: bool = False) -> RecordT:
        return get_company_record(self.session, model, self.company.id, record_id, lock=lock)

    def require_entitlement(self) -> None:
        """Raise `PaymentRequiredError` unless the owner has a running trial or subscription."""
        require_entitlement(self, self.purchase_verifier, self.company.owner_user_id)


def get_company_context(
    context: RequestContextDep, user_session: UserSessionDep, purchase_verifier: PurchaseVerifierDep
) -> CompanyContext:
    company = find_company(context.session, user_session.user_id)
    if company is None:
        raise NotFoundError(ErrorCode.COMPANY_NOT_FOUND, f"user_id={user_session.user_id} has no company")
    return CompanyContext(context.session, context.settings, context.now, company, purchase_verifier)


CompanyContextDep = Annotated[CompanyContext, Depends(get_company_context)]
