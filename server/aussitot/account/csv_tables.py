"""The CSV files of the export."""

from uuid import UUID

from sqlalchemy.orm import class_mapper, defer
from sqlalchemy.orm.interfaces import LoaderOption
from sqlmodel import col, select

from aussitot.account import csv_labels
from aussitot.account.csv_format import Cell, format_cell, format_csv, to_euros
from aussitot.clients.models import Client
from aussitot.clients.service import list_clients
from aussitot.companies.context import CompanyContext
from aussitot.formatting import format_phone
from aussitot.invoices.models import Invoice
from aussitot.library.models import LibraryItem
from aussitot.pricing.totals import Totals
from aussitot.pricing.types import VAT_RATES, VatRegime
from aussitot.quotes.models import Quote, QuoteLine

# Rows are read in batches, so only the CSV text grows with the account.
BATCH_ROW_COUNT = 1_000
QUOTE_ORDER = (col(Quote.number), col(Quote.id))
TOTALS_HEADER = [
    *(f"{name} {format_cell(rate)} %" for rate in VAT_RATES for name in ("Base HT", "TVA")),
    *("Total HT", "Total TVA", "Total TTC"),
]


def defer_columns(model: type, *column_names: str) -> list[LoaderOption]:
    """Skip JSON and array columns that the file does not print, since they are slow to decode."""
    return [defer(class_mapper(model).attrs[name].class_attribute, raiseload=True) for name in column_names]


def list_totals_cells(totals: Totals, vat_regime: VatRegime) -> list[Cell]:
    """A sale without VAT has no taxable base, so that each column sums to the figure of the VAT return."""
    subtotals = {item.rate: item for item in totals.vat_breakdown} if vat_regime is VatRegime.STANDARD else {}
    amounts: list[int] = []
    for rate in VAT_RATES:
        amounts += (subtotals[rate].base, subtotals[rate].vat) if rate in subtotals else (0, 0)
    return [to_euros(cents) for cents in (*amounts, totals.total_ht, totals.total_vat, totals.total_ttc)]


def get_quote_reference(quote_id: UUID, number: str | None) -> str:
    """A draft has no number, yet its lines must refer to it."""
    return number or f"Brouillon-{quote_id.hex[-8:]}"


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
        select(Quote, Client.name)
        .options(*defer_columns(Quote, "issuer", "first_labels", "attachment_ids"))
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
            get_quote_reference(quote.id, quote.number),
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
        for quote, client_name in context.session.exec(statement)
    )
    return format_csv(header, rows)


def build_lines_csv(context: CompanyContext) -> str:
    statement = (
        select(QuoteLine, Quote.number)
        .join(Quote)
        .where(Quote.company_id == context.company.id)
        .order_by(*QUOTE_ORDER, col(QuoteLine.position))
        .execution_options(yield_per=BATCH_ROW_COUNT)
    )
    header = ["Devis", "Désignation", "Type", "Quantité", "Unité", "Prix unitaire HT", "Taux de TVA", "Total HT"]
    rows = (
        (
            get_quote_reference(line.quote_id, quote_number),
            line.label,
            csv_labels.LINE_KIND_LABELS[line.kind],
            line.qty.normalize(),
            line.unit,
            to_euros(line.unit_price_ht),
            line.vat_rate.normalize(),
            to_euros(line.line_ht),
        )
        for line, quote_number in context.session.exec(statement)
    )
    return format_csv(header, rows)


def build_invoices_csv(context: CompanyContext) -> str:
    is_company_invoice = Invoice.company_id == context.company.id
    numbers_by_id = dict(context.session.exec(select(Invoice.id, Invoice.number).where(is_company_invoice)).all())
    statement = (
        select(Invoice, Quote.number)
        .options(*defer_columns(Invoice, "issuer", "attachment_ids"))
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
