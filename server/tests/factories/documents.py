"""Inputs of the PDF template."""

from dataclasses import replace
from datetime import date
from decimal import Decimal

from aussitot.pdf.types import (
    CreditNoteDocument,
    DocumentLine,
    Insurance,
    InvoiceDocument,
    Issuer,
    Mediator,
    QuoteDocument,
    Recipient,
)
from aussitot.pricing.totals import compute_totals
from aussitot.pricing.types import Unit, VatRegime

ISSUER = Issuer(
    name="Atelier Rousseau",
    legal_form="SARL",
    is_sole_trader=False,
    siret="12345678200010",
    siret_pending=False,
    vat_number="FR11123456782",
    share_capital=500_000,
    rcs_city="Nantes",
    address="12 quai de la Fosse, 44000 Nantes",
    phone="+33639980001",
    email="atelier@example.com",
    iban="FR7630006000011234567890189",
    bic="AGRIFRPP",
    payment_terms_days=30,
    insurance=Insurance(insurer_name="Mutuelle Exemple", policy_number="DEC-4521", coverage_area="France entière"),
    mediator=Mediator(name="Médiation Exemple", address="3 rue Neuve, 75011 Paris", website="mediation.example.com"),
)
CONSUMER = Recipient(
    name="Claire Lefèvre", is_business=False, address="8 rue des Tanneurs, 44000 Nantes", siren=None, vat_number=None
)
BUSINESS = replace(CONSUMER, name="Bâti Ouest", is_business=True, siren="987654324", vat_number="FR14987654324")


def build_document_line(label="Pose de carrelage", qty="12", unit="m²", unit_price_ht=4500, vat_rate="10"):
    return DocumentLine(
        label=label, qty=Decimal(qty), unit=Unit(unit), unit_price_ht=unit_price_ht, vat_rate=Decimal(vat_rate)
    )


def build_document(document_class, overrides):
    fields = {
        "issue_date": date(2027, 1, 11),
        "issuer": ISSUER,
        "logo": None,
        "recipient": CONSUMER,
        "lines": (build_document_line(),),
        "vat_regime": VatRegime.STANDARD,
        "discount_percent": Decimal(0),
    } | overrides
    totals = compute_totals(fields["lines"], fields["vat_regime"], fields["discount_percent"])
    return document_class(**{"totals": totals} | fields)


def build_quote_document(**overrides):
    return build_document(QuoteDocument, {"number": "D-2027-0012", "valid_until": date(2027, 2, 10)} | overrides)


def build_invoice_document(**overrides):
    defaults = {
        "number": "F-2027-0004",
        "quote_number": "D-2027-0012",
        "due_date": date(2027, 2, 10),
        "completed_on": date(2027, 1, 8),
    }
    return build_document(InvoiceDocument, defaults | overrides)


def build_credit_note_document(**overrides):
    defaults = {
        "number": "A-2027-0001",
        "invoice_number": "F-2027-0004",
        "invoice_date": date(2027, 1, 4),
        "reason": "Geste commercial",
    }
    return build_document(CreditNoteDocument, defaults | overrides)
