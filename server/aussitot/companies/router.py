from dataclasses import asdict

from fastapi import APIRouter, Depends, Response, UploadFile
from stdnum.fr.siret import to_tva

from aussitot.api.dependencies import RequestContextDep
from aussitot.api.error_responses import describe_errors
from aussitot.auth.dependencies import UserSessionDep, get_user_session
from aussitot.companies import logo, service
from aussitot.companies.context import CompanyContextDep
from aussitot.companies.document_router import router as document_router
from aussitot.companies.images import JPEG_MEDIA_TYPE
from aussitot.companies.schemas import CompanyCreate, CompanyRead, CompanyUpdate, TradeRead, VatNumberProposal
from aussitot.companies.trades import TRADES
from aussitot.files.responses import create_file_response, describe_file_response
from aussitot.files.uploads import MULTIPART_OVERHEAD_BYTES, read_upload
from aussitot.validation.identifiers import OptionalSiret

router = APIRouter(tags=["company"], responses=describe_errors(401, 404), dependencies=[Depends(get_user_session)])
router.include_router(document_router)


@router.get("/trades")
def list_trades() -> list[TradeRead]:
    return [TradeRead(code=code, **asdict(trade)) for code, trade in TRADES.items()]


@router.post("/company", status_code=201, responses=describe_errors(409))
def create_company(body: CompanyCreate, context: RequestContextDep, user_session: UserSessionDep) -> CompanyRead:
    return service.build_company_read(context.session, service.create_company(context, user_session.user_id, body))


@router.get("/company")
def get_company(context: CompanyContextDep) -> CompanyRead:
    return service.build_company_read(context.session, context.company)


@router.patch("/company", responses=describe_errors(409))
def update_company(body: CompanyUpdate, context: CompanyContextDep) -> CompanyRead:
    service.update_company(context.session, context.company, body)
    return service.build_company_read(context.session, context.company)


@router.get("/company/vat-number-proposal")
def propose_vat_number(siret: OptionalSiret) -> VatNumberProposal:
    """Validate a SIRET as typed, and return the VAT number that derives from it. Nothing is saved."""
    return VatNumberProposal(vat_number=f"FR{to_tva(siret)}" if siret else None)


@router.put(
    "/company/logo", responses=describe_errors(413), max_body_size=logo.MAX_LOGO_BYTES + MULTIPART_OVERHEAD_BYTES
)
def replace_logo(file: UploadFile, context: CompanyContextDep) -> CompanyRead:
    logo.replace_logo(context, read_upload(file, logo.MAX_LOGO_BYTES))
    return service.build_company_read(context.session, context.company)


@router.get("/company/logo", response_class=Response, responses=describe_file_response(JPEG_MEDIA_TYPE))
def get_logo(context: CompanyContextDep) -> Response:
    return create_file_response(logo.get_logo(context).content, JPEG_MEDIA_TYPE, "logo.jpg")


@router.delete("/company/logo")
def delete_logo(context: CompanyContextDep) -> CompanyRead:
    logo.delete_logo(context)
    return service.build_company_read(context.session, context.company)
