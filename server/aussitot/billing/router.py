from fastapi import APIRouter

from aussitot.api.dependencies import RequestContextDep
from aussitot.api.error_responses import describe_errors
from aussitot.auth.dependencies import UserSessionDep
from aussitot.billing import service
from aussitot.billing.dependencies import PurchaseVerifierDep
from aussitot.billing.schemas import EntitlementRead, PurchaseCreate

router = APIRouter(prefix="/entitlement", tags=["billing"], responses=describe_errors(401))


@router.get("")
def get_entitlement(
    context: RequestContextDep, user_session: UserSessionDep, verifier: PurchaseVerifierDep
) -> EntitlementRead:
    return service.get_entitlement(context, verifier, user_session.user_id)


@router.post("/purchases")
def register_purchase(
    body: PurchaseCreate, context: RequestContextDep, user_session: UserSessionDep, verifier: PurchaseVerifierDep
) -> EntitlementRead:
    """Verify a new or restored purchase with its store. Repeating the request changes nothing."""
    service.register_purchase(context, verifier, user_session.user_id, body)
    return service.get_entitlement(context, verifier, user_session.user_id)
