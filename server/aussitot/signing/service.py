"""Records signatures. The three modes share `record_signature`, and callers hold the lock of the quote's row."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from aussitot.api.dependencies import RequestContext
from aussitot.clock import get_day_start
from aussitot.companies.context import CompanyContext
from aussitot.companies.documents import MAX_DOCUMENT_BYTES, MAX_DOCUMENT_SIDE_PIXELS
from aussitot.companies.images import JPEG_MEDIA_TYPE, convert_to_jpeg
from aussitot.errors import ErrorCode, InvalidInputError
from aussitot.files.models import StoredFile
from aussitot.files.service import store_file
from aussitot.files.uploads import read_upload
from aussitot.jobs.queue import enqueue_job
from aussitot.pdf import mentions
from aussitot.pdf.page_images import count_pages
from aussitot.pdf.signed_copy import render_signed_copy
from aussitot.pdf.types import PDF_MEDIA_TYPE
from aussitot.quotes.documents import build_draft_document, build_quote_document
from aussitot.quotes.issuing import issue_quote
from aussitot.quotes.models import Quote, QuoteStatus, SignatureMode
from aussitot.quotes.transitions import change_status, check_not_expired, create_status_error
from aussitot.signing.drawing import DRAWING_MEDIA_TYPE, normalize_drawing
from aussitot.signing.evidence import build_evidence
from aussitot.signing.jobs import EMAIL_SIGNED_COPY_JOB
from aussitot.signing.models import Signature
from aussitot.signing.schemas import (
    ApprovalStatementsRead,
    DeviceSignatureCreate,
    PaperSignatureCreate,
    RemoteSignatureCreate,
)


@dataclass(frozen=True)
class SignatureInput:
    mode: SignatureMode
    signer_name: str
    image_file: StoredFile
    signed_at: datetime
    ip_address: str | None = None


def record_signature(context: RequestContext, quote: Quote, signature_input: SignatureInput) -> None:
    change_status(quote, QuoteStatus.SIGNED)
    issued_pdf = context.session.get_one(StoredFile, quote.pdf_file_id)
    signature = Signature(
        company_id=quote.company_id,
        quote_id=quote.id,
        signer_name=signature_input.signer_name,
        image_file_id=signature_input.image_file.id,
        mode=signature_input.mode,
        ip_address=signature_input.ip_address,
        signed_at=signature_input.signed_at,
        pdf_hash=issued_pdf.sha256,
    )
    context.session.add(signature)
    evidence = build_evidence(signature, signature_input.image_file.content, context.now)
    signed_copy = render_signed_copy(issued_pdf.content, f"Devis {quote.number}", evidence)
    quote.signed_pdf_file_id = store_file(context.session, quote.company_id, signed_copy, PDF_MEDIA_TYPE).id
    quote.signed_page_count = count_pages(signed_copy)
    quote.signed_at = signature.signed_at
    quote.signer_name = signature.signer_name
    quote.signature_mode = signature.mode


def record_drawn_signature(
    context: RequestContext, quote: Quote, body: RemoteSignatureCreate, mode: SignatureMode, ip_address: str | None
) -> None:
    check_not_expired(quote, context.today)
    drawing = store_file(context.session, quote.company_id, normalize_drawing(body.image_base64), DRAWING_MEDIA_TYPE)
    signer_name = " ".join(body.signer_name.split())
    record_signature(context, quote, SignatureInput(mode, signer_name, drawing, context.now, ip_address))
    enqueue_job(context.session, EMAIL_SIGNED_COPY_JOB, quote.company_id, quote.id)


def sign_on_device(
    context: CompanyContext, quote_id: UUID, body: DeviceSignatureCreate, ip_address: str | None
) -> Quote:
    quote = context.get_record(Quote, quote_id, lock=True)
    issue_quote(context, quote, body.revision)
    record_drawn_signature(context, quote, body, SignatureMode.DEVICE, ip_address)
    return quote


def record_paper_signature(context: CompanyContext, quote_id: UUID, body: PaperSignatureCreate) -> Quote:
    quote = context.get_record(Quote, quote_id, lock=True)
    if quote.issue_date is None or quote.recipient is None:
        raise create_status_error(quote)
    if body.signed_on > context.today:
        raise InvalidInputError(ErrorCode.DATE_IN_FUTURE, f"signed_on={body.signed_on} is after today={context.today}")
    if body.signed_on < quote.issue_date:
        detail = f"signed_on={body.signed_on} is before issue_date={quote.issue_date}"
        raise InvalidInputError(ErrorCode.DATE_BEFORE_ISSUE, detail)
    photo_content = convert_to_jpeg(read_upload(body.file, MAX_DOCUMENT_BYTES), MAX_DOCUMENT_SIDE_PIXELS)
    photo = store_file(context.session, quote.company_id, photo_content, JPEG_MEDIA_TYPE)
    # Only the day is known. The timeline must still show the signature after the issue, which `updated_at` holds.
    signed_at = context.now if body.signed_on == context.today else max(get_day_start(body.signed_on), quote.updated_at)
    record_signature(context, quote, SignatureInput(SignatureMode.PAPER, quote.recipient.name, photo, signed_at))
    return quote


def get_approval_statements(context: CompanyContext, quote_id: UUID) -> ApprovalStatementsRead:
    quote = context.get_record(Quote, quote_id)
    is_draft = quote.status is QuoteStatus.DRAFT
    document = build_draft_document(context, quote) if is_draft else build_quote_document(context.session, quote)
    can_withdraw = mentions.has_withdrawal_right(document.recipient, document.is_urgent_repair)
    return ApprovalStatementsRead(
        statements=mentions.list_approval_statements(document),
        withdrawal_notice=mentions.WITHDRAWAL_NOTICE if can_withdraw else None,
    )
