"""The CSV files of the export."""

from collections.abc import Iterable

from sqlalchemy.orm import class_mapper, load_only
from sqlalchemy.orm.interfaces import LoaderOption
from sqlmodel import String, cast, col, func, literal_column, select

from aussitot.account import csv_labels
from aussitot.account.csv_format import Cell, format_cell, format_csv, to_euros
from aussitot.clients.models import Client
from aussitot.clients.service import list_clients
from aussitot.companies.context import CompanyContext
from aussitot.formatting import format_phone
from aussitot.invoices.models import Invoice
from aussitot.library.models import LibraryItem
from aussitot.pricing.totals import Totals, compute_line_total
from aussitot.pricing.types import VAT_RATES, VatRegime
from aussitot.quotes.models import Quote, QuoteLine

# Rows are read in batches, so only the CSV text grows with the account.
BATCH_ROW_COUNT = 1_000
# A draft has no number, yet its lines must refer to it.
DRAFT_REFERENCE = func.concat(literal_column("'Brouillon-'"), func.right(cast(Quote.id, String), 8))
QUOTE_REFERENCE = func.coalesce(Quote.number, DRAFT_REFERENCE).label("quote_reference")
QUOTE_ORDER = (col(Quote.number), col(Quote.id))
QUOTE_COLUMN_NAMES = (
    *("number", "status", "revoked_at", "withdrawn_at", "recipient", "title", "site_address", "issue_date"),
    *("valid_until", "signed_at", "discount_percent", "deposit_percent", "vat_regime", "reverse_charge", "totals"),
)
INVOICE_COLUMN_NAMES = (
    *("number", "kind", "status", "recipient", "credited_invoice_id", "issue_date", "due_date", "vat_regime"),
    *("totals", "total_ttc", "credited_ttc", "paid_at", "payment_method"),
)
TOTALS_HEADER = [
    *(f"{name} {format_cell(rate)} %" for rate in VAT_RATES for name in ("Base HT", "TVA")),
    *("Total HT", "Total TVA", "Total TTC"),
]


def load_columns(model: type, column_names: Iterable[str]) -> LoaderOption:
    """Decoding the columns that a file does not print would take most of the export's time."""
    return load_only(*(class_mapper(model).attrs[name].class_attribute for name in column_names), raiseload=True)


def list_totals_cells(totals: Totals, vat_regime: VatRegime) -> list[Cell]:
    """A sale without VAT has no taxable base, so that each column sums to the figure of the VAT return."""
    subtotals = {item.rate: item for item in totals.vat_breakdown} if vat_regime is VatRegime.STANDARD else {}
    amounts: list[int] = []
    for rate in VAT_RATES:
        amounts += (subtotals[rate].base, subtotals[rate].vat) if rate in subtotals else (0, 0)
    return [to_euros(cents) for cents in (*amounts, totals.total_ht, totals.total_vat, totals.total_ttc)]


def build_clients_csv(context: CompanyContext) -> str:
    header = ["Nom", "Type", "E-mail", "Téléphone", "Adresse", "SIREN", "Numéro de TVA", "Date de création"]
    rows = (
        (
            client.name,
            csv_labels.CLIENT_KIND_LABELS[client.kind],
            client.email,
            client.phone and format_phone(client.phone),
            client.address,
            client.siren,
            client.vat_number,
            client.created_at,
        )
        for client in list_clients(context.session, context.company.id)
    )
    return format_csv(header, rows)


def build_library_csv(context: CompanyContext) -> str:
    statement = select(LibraryItem).where(LibraryItem.company_id == context.company.id).order_by(LibraryItem.label)
    header = ["Désignation", "Type", "Unité", "Prix unitaire HT", "Taux de TVA", "Utilisations"]
    rows = (
        (
            item.label,
            csv_labels.LINE_KIND_LABELS[item.kind],
            item.unit,
            to_euros(item.unit_price_ht),
            item.vat_rate.normalize(),
            item.usage_count,
        )
        for item in context.session.exec(statement)
    )
    return format_csv(header, rows)


def build_quotes_csv(context: CompanyContext) -> str:
    company = context.company
    statement = (
        select(Quote, QUOTE_REFERENCE, Client.name)
        .options(load_columns(Quote, QUOTE_COLUMN_NAMES))
        .outerjoin(Client)
        .where(Quote.company_id == company.id)
        .order_by(*QUOTE_ORDER)
        .execution_options(yield_per=BATCH_ROW_COUNT)
    )
    header = [
        *("Numéro", "Statut", "Client", "Objet", "Adresse du chantier", "Date", "Fin de validité"),
        *("Date de signature", "Remise (%)", "Acompte (%)", "Régime de TVA", *TOTALS_HEADER),
    ]
    rows = (
        (
            quote_reference,
            csv_labels.get_quote_status_label(quote),
            quote.recipient.name if quote.recipient else client_name,
            quote.title,
            quote.site_address,
            quote.issue_date,
            quote.valid_until,
            quote.signed_at,
            quote.discount_percent.normalize(),
            quote.deposit_percent.normalize(),
            csv_labels.VAT_REGIME_LABELS[quote.get_vat_regime(company)],
            *list_totals_cells(quote.get_totals(company), quote.get_vat_regime(company)),
        )
        for quote, quote_reference, client_name in context.session.exec(statement)
    )
    return format_csv(header, rows)


def build_lines_csv(context: CompanyContext) -> str:
    statement = (
        select(QUOTE_REFERENCE, col(QuoteLine.label), col(QuoteLine.kind), col(QuoteLine.unit))
        .add_columns(col(QuoteLine.qty), col(QuoteLine.unit_price_ht), col(QuoteLine.vat_rate))
        .join_from(QuoteLine, Quote)
        .where(col(Quote.company_id) == context.company.id)
        .order_by(*QUOTE_ORDER, col(QuoteLine.position))
        .execution_options(yield_per=BATCH_ROW_COUNT)
    )
    header = ["Devis", "Désignation", "Type", "Quantité", "Unité", "Prix unitaire HT", "Taux de TVA", "Total HT"]
    rows = (
        (
            line.quote_reference,
            line.label,
            csv_labels.LINE_KIND_LABELS[line.kind],
            line.qty.normalize(),
            line.unit,
            to_euros(line.unit_price_ht),
            line.vat_rate.normalize(),
            to_euros(compute_line_total(line)),
        )
        for line in context.session.connection().execute(statement)
    )
    return format_csv(header, rows)


def build_invoices_csv(context: CompanyContext) -> str:
    is_company_invoice = Invoice.company_id == context.company.id
    numbers_by_id = dict(context.session.exec(select(Invoice.id, Invoice.number).where(is_company_invoice)).all())
    statement = (
        select(Invoice, Quote.number)
        .options(load_columns(Invoice, INVOICE_COLUMN_NAMES))
        .join(Quote)
        .where(is_company_invoice)
        .order_by(col(Invoice.issue_date), Invoice.number)
        .execution_options(yield_per=BATCH_ROW_COUNT)
    )
    header = [
        *("Numéro", "Type", "Statut", "Client", "Devis", "Facture corrigée", "Date", "Échéance", "Régime de TVA"),
        *(*TOTALS_HEADER, "Reste dû", "Date de paiement", "Moyen de paiement"),
    ]
    rows = (
        (
            invoice.number,
            csv_labels.INVOICE_KIND_LABELS[invoice.kind],
            csv_labels.INVOICE_STATUS_LABELS[invoice.status],
            invoice.recipient.name,
            quote_number,
            numbers_by_id[invoice.credited_invoice_id] if invoice.credited_invoice_id else None,
            invoice.issue_date,
            invoice.due_date,
            csv_labels.VAT_REGIME_LABELS[invoice.vat_regime],
            *list_totals_cells(invoice.totals, invoice.vat_regime),
            to_euros(invoice.amount_due),
            invoice.paid_at,
            csv_labels.PAYMENT_METHOD_LABELS[invoice.payment_method],
        )
        for invoice, quote_number in context.session.exec(statement)
    )
    return format_csv(header, rows)


CSV_BUILDERS = {
    "clients.csv": build_clients_csv,
    "bibliotheque.csv": build_library_csv,
    "devis.csv": build_quotes_csv,
    "lignes.csv": build_lines_csv,
    "factures.csv": build_invoices_csv,
}
