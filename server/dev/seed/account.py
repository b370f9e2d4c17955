"""Builds the sample Pro account, replaying its history in date order so that its numbers follow their dates."""

from dataclasses import dataclass, replace
from datetime import timedelta
from io import BytesIO
from uuid import UUID

from fastapi import UploadFile

from aussitot.api.dependencies import RequestContext
from aussitot.billing.purchases import PurchaseVerifier, Store
from aussitot.billing.schemas import PurchaseCreate
from aussitot.billing.service import register_purchase
from aussitot.clients.schemas import ClientCreate
from aussitot.clients.service import create_client
from aussitot.companies.context import CompanyContext
from aussitot.companies.documents import create_document
from aussitot.companies.schemas import CompanyCreate, ComplianceDocumentCreate
from aussitot.companies.service import create_company, update_company
from aussitot.jobs.queue import delete_company_jobs
from aussitot.library.models import LibraryItem
from aussitot.library.schemas import LibraryItemCreate
from aussitot.library.service import create_library_item
from aussitot.quotes.drafts import create_draft
from aussitot.quotes.models import Quote
from aussitot.quotes.schemas import QuoteCreate, QuoteLineWrite
from dev.seed.actions import ACTIONS
from dev.seed.files import draw_certificate
from dev.seed.sample import SAMPLE, SampleCertificate, SampleQuote

STEP_INTERVAL = timedelta(minutes=4)


@dataclass(frozen=True)
class Step:
    days_before_today: int
    quote_index: int
    action_name: str


def list_steps() -> list[Step]:
    steps = [
        Step(days_before_today, quote_index, action_name)
        for quote_index, sample_quote in enumerate(SAMPLE.quotes)
        for days_before_today, action_name in sample_quote.steps
    ]
    return sorted(steps, key=lambda step: -step.days_before_today)


def upload_certificate(context: CompanyContext, certificate: SampleCertificate) -> None:
    file = UploadFile(BytesIO(draw_certificate(certificate.title, context.company.name)))
    body = ComplianceDocumentCreate(type=certificate.type, file=file, **dict(certificate.details))
    if certificate.expires_in_days is not None:
        body.expires_at = context.today + timedelta(days=certificate.expires_in_days)
    create_document(context, body)


def build_draft(sample_quote: SampleQuote, client_ids: dict[str, UUID], library: dict[str, LibraryItem]) -> QuoteCreate:
    library_lines = [
        QuoteLineWrite(
            **library[key].model_dump(include={"label", "unit", "unit_price_ht", "kind"}),
            qty=quantity,
            vat_rate=sample_quote.vat_rate or library[key].vat_rate,
            library_item_id=library[key].id,
        )
        for key, quantity in sample_quote.quantities.items()
    ]
    return QuoteCreate(
        **sample_quote.options.model_dump(exclude_unset=True),
        client_id=client_ids[sample_quote.client],
        lines=[*library_lines, *sample_quote.extra_lines],
    )


def create_records(context: CompanyContext) -> None:
    client_ids = {body.name: create_client(context, ClientCreate(**dict(body))).id for body in SAMPLE.clients}
    library = {
        key: create_library_item(context, LibraryItemCreate(**dict(body))) for key, body in SAMPLE.library.items()
    }
    quotes: dict[int, Quote] = {}
    steps = list_steps()
    for step_index, step in enumerate(steps):
        age = timedelta(days=step.days_before_today) + (len(steps) - step_index) * STEP_INTERVAL
        step_context = replace(context, now=context.now - age)
        if step.quote_index not in quotes:
            body = build_draft(SAMPLE.quotes[step.quote_index], client_ids, library)
            quotes[step.quote_index] = create_draft(step_context, body)
        ACTIONS[step.action_name](step_context, quotes[step.quote_index])
        context.session.flush()


def seed_account(context: RequestContext, purchase_verifier: PurchaseVerifier, user_id: UUID) -> None:
    purchase = PurchaseCreate(store=Store.APPLE, transaction_id=f"dev:yearly:{user_id}")
    register_purchase(context, purchase_verifier, user_id, purchase)
    company = create_company(context, user_id, CompanyCreate(name=SAMPLE.company.name, trade=SAMPLE.company.trade))
    update_company(context.session, company, SAMPLE.company)
    company_context = CompanyContext(context.session, context.settings, context.now, company, purchase_verifier)
    for certificate in SAMPLE.certificates:
        upload_certificate(company_context, certificate)
    create_records(company_context)
    # The transaction is still open, so no worker has seen these jobs.
    delete_company_jobs(context.session, company.id)
