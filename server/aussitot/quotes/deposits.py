"""How a quote divides into its deposit and its balance."""

from collections.abc import Sequence
from datetime import date, timedelta

from sqlmodel import Session, col, select

from aussitot.clock import to_business_date
from aussitot.companies.models import Company
from aussitot.invoices.models import Invoice, InvoiceKind
from aussitot.pricing.adjustments import add_totals, negate_totals
from aussitot.pricing.totals import Totals, compute_deposit
from aussitot.quotes.models import Quote
from aussitot.quotes.transitions import SIGNED_STATUSES, create_status_error

# Code de la consommation, L221-10. The period starts on the day after the signature.
NO_PAYMENT_DAY_COUNT = 7


def compute_quote_deposit(quote: Quote, company: Company) -> Totals:
    return compute_deposit(quote.totals, quote.get_vat_regime(company), quote.deposit_percent)


def get_first_deposit_date(quote: Quote) -> date:
    """Return the first day on which the deposit of a signed quote may be invoiced."""
    if quote.signed_at is None:
        raise create_status_error(quote)
    delay = timedelta(days=NO_PAYMENT_DAY_COUNT + 1 if quote.has_withdrawal_right else 0)
    return to_business_date(quote.signed_at) + delay


def list_quote_invoices(session: Session, quote: Quote) -> Sequence[Invoice]:
    """Return the quote's invoices and their credit notes, oldest first."""
    if quote.status not in SIGNED_STATUSES:
        return []
    statement = select(Invoice).where(Invoice.quote_id == quote.id)
    return session.exec(statement.order_by(col(Invoice.created_at), col(Invoice.number))).all()


def find_invoice(quote_invoices: Sequence[Invoice], kind: InvoiceKind) -> Invoice | None:
    return next((invoice for invoice in quote_invoices if invoice.kind is kind), None)


def list_credit_notes(quote_invoices: Sequence[Invoice], invoice: Invoice) -> list[Invoice]:
    return [candidate for candidate in quote_invoices if candidate.credited_invoice_id == invoice.id]


def compute_net_totals(quote_invoices: Sequence[Invoice], invoice: Invoice) -> Totals:
    """Return the stored amounts of `invoice` less those of its credit notes."""
    return add_totals(invoice.totals, *(note.totals for note in list_credit_notes(quote_invoices, invoice)))


def compute_balance(quote_invoices: Sequence[Invoice], quote_totals: Totals) -> Totals:
    """Return the amounts of a final invoice issued now. Subtraction makes the two invoices add up to the quote."""
    deposit_invoice = find_invoice(quote_invoices, InvoiceKind.DEPOSIT)
    if deposit_invoice is None:
        return quote_totals
    return add_totals(quote_totals, negate_totals(compute_net_totals(quote_invoices, deposit_invoice)))
