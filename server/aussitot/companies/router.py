from fastapi import APIRouter

from aussitot.api.dependencies import RequestContextDep
from aussitot.api.error_responses import describe_errors
from aussitot.auth.dependencies import UserSessionDep
from aussitot.companies import service
from aussitot.companies.context import CompanyContextDep
from aussitot.companies.schemas import CompanyCreate, CompanyRead

router = APIRouter(tags=["company"], responses=describe_errors(401, 404))


@router.post("/company", status_code=201, responses=describe_errors(409))
def create_company(body: CompanyCreate, context: RequestContextDep, user_session: UserSessionDep) -> CompanyRead:
    return CompanyRead.model_validate(service.create_company(context, user_session.user_id, body))


@router.get("/company")
def get_company(context: CompanyContextDep) -> CompanyRead:
    return CompanyRead.model_validate(context.company)
