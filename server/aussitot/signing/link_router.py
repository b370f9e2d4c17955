"""The routes behind a signing link. No GET or HEAD changes anything, because link previews and scanners send them."""

from uuid import UUID

from fastapi import APIRouter, Response
from fastapi.responses import HTMLResponse

from aussitot.api.dependencies import RequestContextDep
from aussitot.api.error_responses import describe_errors
from aussitot.companies.images import JPEG_MEDIA_TYPE
from aussitot.companies.models import Company
from aussitot.errors import ErrorCode, NotFoundError
from aussitot.files.responses import create_file_response, describe_file_response
from aussitot.messaging.types import Attachment
from aussitot.pdf.page_images import PAGE_IMAGE_MEDIA_TYPE, render_page_image
from aussitot.pdf.types import PDF_MEDIA_TYPE
from aussitot.quotes.attachments import load_attachment
from aussitot.quotes.documents import load_issued_pdf
from aussitot.quotes.parties import load_logo
from aussitot.signing import link_service
from aussitot.signing.dependencies import IpAddressDep, ReadableQuoteDep
from aussitot.signing.messages import build_withdrawal_receipt
from aussitot.signing.pages import PRIVACY_HEADERS, render_link_page
from aussitot.signing.schemas import RemoteRefusalCreate, RemoteSignatureCreate

router = APIRouter(prefix="/sign/{token}", tags=["signing page"], responses=describe_errors(404))
file_router = APIRouter(default_response_class=Response, responses=describe_errors(303))


def send_file(file: Attachment) -> Response:
    response = create_file_response(file.content, file.media_type, file.file_name)
    response.headers.update(PRIVACY_HEADERS)
    return response


@router.head("", include_in_schema=False)
@router.get("", response_class=HTMLResponse)
def get_signing_page(token: str, context: RequestContextDep) -> HTMLResponse:
    return render_link_page(context, link_service.find_linked_quote(context.session, token))


@router.post("/view", status_code=204)
def record_quote_view(token: str, context: RequestContextDep) -> None:
    link_service.record_view(context, token)


@router.post("/signature", status_code=204, responses=describe_errors(409, 413))
def sign_quote_remotely(
    token: str, body: RemoteSignatureCreate, context: RequestContextDep, ip_address: IpAddressDep
) -> None:
    link_service.sign_remotely(context, token, body, ip_address)


@router.post("/refusal", status_code=204, responses=describe_errors(409))
def refuse_quote_remotely(token: str, body: RemoteRefusalCreate, context: RequestContextDep) -> None:
    link_service.refuse_remotely(context, token, body.reason)


@router.post("/withdrawal", status_code=204, responses=describe_errors(409))
def withdraw_from_quote(token: str, context: RequestContextDep) -> None:
    link_service.withdraw_remotely(context, token)


@file_router.get("/logo", responses=describe_file_response(JPEG_MEDIA_TYPE))
def get_linked_logo(token: str, context: RequestContextDep) -> Response:
    quote = link_service.get_linked_quote(context.session, token)
    logo = load_logo(context.session, context.session.get_one(Company, quote.company_id))
    if logo is None:
        raise NotFoundError(ErrorCode.NOT_FOUND, "the company has no logo")
    return send_file(Attachment("Logo.jpg", JPEG_MEDIA_TYPE, logo))


@file_router.get("/pdf", responses=describe_file_response(PDF_MEDIA_TYPE))
def get_linked_pdf(quote: ReadableQuoteDep, context: RequestContextDep) -> Response:
    return send_file(load_issued_pdf(context.session, quote))


@file_router.get("/pages/{number}", responses=describe_file_response(PAGE_IMAGE_MEDIA_TYPE))
def get_linked_page_image(number: int, quote: ReadableQuoteDep, context: RequestContextDep) -> Response:
    if not 1 <= number <= (quote.page_count or 0):
        raise NotFoundError(ErrorCode.NOT_FOUND, f"page number is outside page_count={quote.page_count}")
    image = render_page_image(load_issued_pdf(context.session, quote).content, page_index=number - 1)
    return send_file(Attachment(f"Devis-{quote.number}-page-{number}.webp", PAGE_IMAGE_MEDIA_TYPE, image))


@file_router.get("/attachments/{id}", responses=describe_file_response(PDF_MEDIA_TYPE, JPEG_MEDIA_TYPE))
def get_linked_attachment(id: UUID, quote: ReadableQuoteDep, context: RequestContextDep) -> Response:
    return send_file(load_attachment(context.session, quote.attachment_ids, id))


@file_router.get("/withdrawal-receipt", responses=describe_file_response(PDF_MEDIA_TYPE) | describe_errors(409))
def get_withdrawal_receipt(quote: ReadableQuoteDep, context: RequestContextDep) -> Response:
    return send_file(build_withdrawal_receipt(context.session, quote))


router.include_router(file_router)
