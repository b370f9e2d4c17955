from collections.abc import Iterator
from datetime import date
from typing import NamedTuple
from uuid import UUID

from sqlmodel import col, select

from aussitot.account.csv_tables import CSV_BUILDERS
from aussitot.account.schemas import ExportCsvFile, ExportDocument, ExportRead
from aussitot.companies.context import CompanyContext
from aussitot.files.models import StoredFile
from aussitot.invoices.models import Invoice, InvoiceKind
from aussitot.quotes.models import Quote, SignatureMode
from aussitot.signing.models import Signature


class DocumentFile(NamedTuple):
    file_id: UUID
    file_name: str
    issue_date: date


def list_quote_files(context: CompanyContext) -> Iterator[DocumentFile]:
    statement = select(
        col(Quote.number), col(Quote.issue_date), col(Quote.pdf_file_id), col(Quote.signed_pdf_file_id)
    ).where(Quote.company_id == context.company.id)
    for number, issue_date, pdf_file_id, signed_pdf_file_id in context.session.exec(statement):
        if issue_date and pdf_file_id:
            yield DocumentFile(pdf_file_id, f"Devis/{number}.pdf", issue_date)
        if issue_date and signed_pdf_file_id:
            yield DocumentFile(signed_pdf_file_id, f"Devis/{number}-signe.pdf", issue_date)


def list_paper_signature_files(context: CompanyContext) -> Iterator[DocumentFile]:
    statement = (
        select(col(Quote.number), col(Quote.issue_date), Signature.image_file_id)
        .join(Signature)
        .where(Signature.company_id == context.company.id, Signature.mode == SignatureMode.PAPER)
    )
    for number, issue_date, image_file_id in context.session.exec(statement):
        if issue_date:
            yield DocumentFile(image_file_id, f"Devis/{number}-signature-papier.jpg", issue_date)


def list_invoice_files(context: CompanyContext) -> Iterator[DocumentFile]:
    statement = select(Invoice.number, col(Invoice.issue_date), Invoice.pdf_file_id, col(Invoice.kind)).where(
        Invoice.company_id == context.company.id
    )
    for number, issue_date, pdf_file_id, kind in context.session.exec(statement):
        directory = "Avoirs" if kind is InvoiceKind.CREDIT_NOTE else "Factures"
        yield DocumentFile(pdf_file_id, f"{directory}/{number}.pdf", issue_date)


def list_documents(context: CompanyContext) -> list[ExportDocument]:
    files = [*list_quote_files(context), *list_paper_signature_files(context), *list_invoice_files(context)]
    statement = select(StoredFile.id, StoredFile.byte_count).where(StoredFile.company_id == context.company.id)
    byte_counts = dict(context.session.exec(statement).all())
    documents = (
        ExportDocument(
            path=f"/export/files/{file.file_id}",
            file_name=file.file_name,
            year=file.issue_date.year,
            byte_count=byte_counts[file.file_id],
        )
        for file in files
    )
    return sorted(documents, key=lambda document: (document.year, document.file_name))


def build_export(context: CompanyContext) -> ExportRead:
    csv_files = [ExportCsvFile(file_name=name, content=build_csv(context)) for name, build_csv in CSV_BUILDERS.items()]
    return ExportRead(csv_files=csv_files, documents=list_documents(context))
