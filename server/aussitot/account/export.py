from sqlalchemy import ColumnElement
from sqlmodel import String, cast, col, select

from aussitot.account.csv_tables import CSV_BUILDERS
from aussitot.account.schemas import ExportCsvFile, ExportDocument, ExportRead
from aussitot.companies.context import CompanyContext
from aussitot.files.models import StoredFile
from aussitot.invoices.models import Invoice, InvoiceKind
from aussitot.quotes.models import Quote, SignatureMode
from aussitot.signing.models import Signature


def list_files(
    context: CompanyContext, model: type[Quote] | type[Invoice], name_pattern: str, *conditions: ColumnElement[bool]
) -> list[ExportDocument]:
    """Return the files that `conditions` join to `model`. The document's number fills `name_pattern`."""
    statement = select(
        col(model.number), col(model.issue_date), cast(StoredFile.id, String), col(StoredFile.byte_count)
    ).where(col(model.company_id) == context.company.id, *conditions)
    return [
        ExportDocument(
            path=f"/export/files/{file_id}",
            file_name=name_pattern.format(number),
            year=issue_date.year,
            byte_count=byte_count,
        )
        for number, issue_date, file_id, byte_count in context.session.exec(statement)
        if issue_date
    ]


def list_documents(context: CompanyContext) -> list[ExportDocument]:
    file_id = col(StoredFile.id)
    is_paper_signature = (col(Signature.quote_id) == Quote.id) & (col(Signature.mode) == SignatureMode.PAPER)
    is_credit_note = col(Invoice.kind) == InvoiceKind.CREDIT_NOTE
    documents = [
        *list_files(context, Quote, "Devis/{}.pdf", file_id == Quote.pdf_file_id),
        *list_files(context, Quote, "Devis/{}-signe.pdf", file_id == Quote.signed_pdf_file_id),
        *list_files(
            context, Quote, "Devis/{}-signature-papier.jpg", file_id == Signature.image_file_id, is_paper_signature
        ),
        *list_files(context, Invoice, "Factures/{}.pdf", file_id == Invoice.pdf_file_id, ~is_credit_note),
        *list_files(context, Invoice, "Avoirs/{}.pdf", file_id == Invoice.pdf_file_id, is_credit_note),
    ]
    return sorted(documents, key=lambda document: (document.year, document.file_name))


def build_export(context: CompanyContext) -> ExportRead:
    csv_files = [ExportCsvFile(file_name=name, content=build_csv(context)) for name, build_csv in CSV_BUILDERS.items()]
    return ExportRead(csv_files=csv_files, documents=list_documents(context))
