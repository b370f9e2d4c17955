from aussitot.clients.models import ClientKind
from aussitot.invoices.models import InvoiceKind, InvoiceStatus, PaymentMethod
from aussitot.pricing.types import LineKind, VatRegime
from aussitot.quotes.models import Quote, QuoteStatus

CLIENT_KIND_LABELS = {ClientKind.PERSON: "Particulier", ClientKind.BUSINESS: "Professionnel"}
LINE_KIND_LABELS = {LineKind.LABOUR: "Main-d’œuvre", LineKind.SUPPLY: "Fourniture"}
VAT_REGIME_LABELS = {
    VatRegime.STANDARD: "TVA facturée",
    VatRegime.EXEMPT: "Franchise en base",
    VatRegime.REVERSE_CHARGE: "Autoliquidation",
}
QUOTE_STATUS_LABELS = {
    QuoteStatus.DRAFT: "Brouillon",
    QuoteStatus.SENT: "Envoyé",
    QuoteStatus.VIEWED: "Consulté",
    QuoteStatus.SIGNED: "Signé",
    QuoteStatus.REFUSED: "Refusé",
    QuoteStatus.EXPIRED: "Expiré",
    QuoteStatus.INVOICED: "Facturé",
}
INVOICE_KIND_LABELS = {
    InvoiceKind.FINAL: "Facture",
    InvoiceKind.DEPOSIT: "Facture d’acompte",
    InvoiceKind.CREDIT_NOTE: "Avoir",
}
INVOICE_STATUS_LABELS = {
    InvoiceStatus.DRAFT: "À envoyer",
    InvoiceStatus.SENT: "Envoyée",
    InvoiceStatus.OVERDUE: "En retard",
    InvoiceStatus.PAID: "Payée",
    InvoiceStatus.CANCELLED: "Annulée",
}
PAYMENT_METHOD_LABELS = {
    None: "",
    PaymentMethod.TRANSFER: "Virement",
    PaymentMethod.CHEQUE: "Chèque",
    PaymentMethod.CASH: "Espèces",
    PaymentMethod.CARD: "Carte",
}


def get_quote_status_label(quote: Quote) -> str:
    if quote.withdrawn_at:
        return "Rétracté"
    if quote.revoked_at:
        return "Remplacé"
    return QUOTE_STATUS_LABELS[quote.status]
