"""Renders the signing page and its outcome pages."""

from http import HTTPStatus

from fastapi.responses import HTMLResponse
from fastapi.staticfiles import StaticFiles
from jinja2 import Environment, PackageLoader, StrictUndefined

from aussitot import formatting
from aussitot.api.dependencies import RequestContext
from aussitot.companies.models import Company, ComplianceDocumentType
from aussitot.pdf import mentions
from aussitot.pdf.totals_block import list_subtotal_rows
from aussitot.pricing.totals import compute_line_total
from aussitot.quotes.attachments import list_attachments
from aussitot.quotes.documents import build_quote_document
from aussitot.quotes.models import Quote
from aussitot.signing.link_service import get_link_state
from aussitot.signing.withdrawal import find_withdrawal_deadline

# The address holds the token, so it must reach no other site, cache or search engine.
PRIVACY_HEADERS = {
    "Referrer-Policy": "no-referrer",
    "X-Robots-Tag": "noindex, nofollow",
    "Cache-Control": "private, no-store",
}
PAGE_HEADERS = PRIVACY_HEADERS | {
    "Content-Security-Policy": (
        "default-src 'none'; script-src 'self'; style-src 'self'; img-src 'self'; font-src 'self'; "
        "connect-src 'self'; base-uri 'none'; form-action 'none'; frame-ancestors 'none'"
    ),
    "X-Content-Type-Options": "nosniff",
}
ATTACHMENT_LABELS = {
    ComplianceDocumentType.DECENNALE: "Assurance décennale",
    ComplianceDocumentType.RCPRO: "Responsabilité civile",
    ComplianceDocumentType.RGE: "Certificat RGE",
    ComplianceDocumentType.KBIS: "Kbis ou extrait RNE",
}

static_files = StaticFiles(packages=[("aussitot.signing", "static")])

templates = Environment(
    loader=PackageLoader("aussitot.signing"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
templates.globals.update(mentions=mentions, attachment_labels=ATTACHMENT_LABELS)
templates.filters.update(
    money=formatting.format_money,
    quantity=formatting.format_quantity,
    percent=formatting.format_percent,
    date=formatting.format_date,
    date_time=formatting.format_date_time,
    phone=formatting.format_phone,
    line_total=compute_line_total,
)


def render_link_page(context: RequestContext, quote: Quote | None) -> HTMLResponse:
    if quote is None:
        return HTMLResponse(templates.get_template("unknown.html").render(), HTTPStatus.NOT_FOUND, PAGE_HEADERS)
    document = build_quote_document(context.session, quote)
    html = templates.get_template(f"{get_link_state(quote, context.today)}.html").render(
        token=quote.sign_link_token,
        quote=quote,
        document=document,
        company=context.session.get_one(Company, quote.company_id),
        tax_suffix=mentions.get_tax_suffix(document.vat_regime),
        subtotal_rows=list_subtotal_rows(document),
        attachments=list_attachments(context.session, quote.attachment_ids),
        withdrawal_deadline=find_withdrawal_deadline(quote, context.today),
    )
    return HTMLResponse(html, headers=PAGE_HEADERS)
