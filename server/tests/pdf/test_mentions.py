from dataclasses import replace
from datetime import date
from decimal import Decimal

import pytest

from aussitot.pdf.render import render_document
from aussitot.pdf.types import DepositDeduction
from aussitot.pricing.totals import Totals, VatSubtotal
from aussitot.pricing.types import VatRegime
from tests.factories.documents import (
    BUSINESS,
    ISSUER,
    build_credit_note_document,
    build_document_line,
    build_invoice_document,
    build_quote_document,
)
from tests.pdf.reading import read_pages, read_text

HOURLY_LINES = (build_document_line(unit="h", unit_price_ht=5500),)
MIXED_RATE_LINES = (
    build_document_line(qty="1", unit_price_ht=100_000),
    build_document_line(qty="1", unit_price_ht=200_000, vat_rate="20"),
)
DOCUMENTS = {
    "quote": build_quote_document(),
    "sole trader": build_quote_document(issuer=replace(ISSUER, is_sole_trader=True, siret=None, siret_pending=True)),
    "exempt": build_quote_document(vat_regime=VatRegime.EXEMPT),
    "reverse charge": build_quote_document(recipient=BUSINESS, vat_regime=VatRegime.REVERSE_CHARGE),
    "business quote": build_quote_document(recipient=BUSINESS, lines=HOURLY_LINES),
    "hourly work": build_quote_document(lines=HOURLY_LINES),
    "schedule": build_quote_document(work_start="en mars", work_duration="3 jours", waste_management="2 sacs"),
    "energy work": build_quote_document(lines=(build_document_line(vat_rate="5.5"),)),
    "full rate": build_quote_document(lines=(build_document_line(vat_rate="20"),)),
    "urgent repair": build_quote_document(is_urgent_repair=True),
    "discount": build_quote_document(discount_percent=Decimal(10)),
    "deposit": build_quote_document(lines=MIXED_RATE_LINES, deposit_percent=Decimal(30)),
    "invoice": build_invoice_document(),
    "business invoice": build_invoice_document(recipient=BUSINESS),
    "deposit invoice": build_invoice_document(is_deposit=True),
    "final invoice": build_invoice_document(
        totals=Totals((VatSubtotal(Decimal(10), 37_800, 3_780),)),
        deduction=DepositDeduction(
            invoice_number="F-2027-0002",
            invoice_date=date(2027, 1, 1),
            deposit_totals=Totals((VatSubtotal(Decimal(10), 16_200, 1_620),)),
            work_totals=build_quote_document().totals,
        ),
    ),
    "credit note": build_credit_note_document(),
}
REQUIRED_MENTIONS = {
    "quote": [
        "SIRET 123 456 782 00010 · TVA FR11123456782",
        "SARL au capital de 5 000,00 € · RCS Nantes",
        "06 39 98 00 01 · atelier@example.com",
        "Claire Lefèvre 8 rue des Tanneurs",
        "Valable jusqu’au 10 février 2027",
        "Devis gratuit",
        "Bon pour accord",
        "10 % 540,00 € 54,00 €",
        "sous 30 jours",
        "Mutuelle Exemple, contrat n° DEC-4521, zone couverte : France entière",
        "Médiation Exemple",
        "Je soussigné(e) Claire Lefèvre certifie",
        "Vous disposez de 14 jours",
    ],
    "sole trader": ["Atelier Rousseau EI", "SIRET en cours d’attribution"],
    "exempt": ["TVA non applicable, art. 293 B du CGI"],
    "reverse charge": ["Autoliquidation", "SIREN 987 654 324 · TVA FR14987654324"],
    "hourly work": ["Taux horaire : 60,50 € TTC"],
    "schedule": ["Début des travaux : en mars", "Durée estimée : 3 jours", "Gestion des déchets : 2 sacs"],
    "energy work": ["et qu’ils ont la nature de travaux de rénovation énergétique"],
    "urgent repair": ["dépannage urgent"],
    "discount": ["Remise de 10 % −54,00 €", "Total TTC 534,60 €"],
    "deposit": ["Acompte de 30 % 1 050,00 €", "Solde à la fin des travaux 2 450,00 €"],
    "invoice": [
        "Échéance le 10 février 2027",
        "Fin des travaux : 8 janvier 2027",
        "devis D-2027-0012",
        "FR76 3000 6000 0112 3456 7890 189",
        "AGRIFRPP",
        "Escompte pour paiement anticipé : néant",
        "Par le règlement de la présente facture, le client certifie",
        "n’ont pas eu pour effet",
    ],
    "business invoice": ["majoré de 10 points", "40 € pour frais de recouvrement"],
    "deposit invoice": ["Facture d’acompte"],
    "final invoice": ["F-2027-0002 du 1er janvier 2027", "Acompte déjà facturé −178,20 €", "Solde TTC 415,80 €"],
    "credit note": ["Avoir A-2027-0001", "facture F-2027-0004 du 4 janvier 2027", "Geste commercial"],
}
EXCLUDED_MENTIONS = {
    "quote": ["rénovation énergétique", "Acompte", "Remise", "Brouillon"],
    "sole trader": ["capital"],
    "exempt": ["FR11123456782", "certifie", "TTC"],
    "reverse charge": ["certifie", "Total TVA"],
    "business quote": ["rétract", "Médiateur", "Taux horaire"],
    "full rate": ["certifie"],
    "urgent repair": ["14 jours", "Formulaire"],
    "invoice": ["recouvrement", "Bon pour accord"],
}


@pytest.mark.parametrize("case", REQUIRED_MENTIONS)
def test_document_carries_the_mentions_that_apply(case):
    text = read_text(render_document(DOCUMENTS[case]))

    assert [mention for mention in REQUIRED_MENTIONS[case] if mention not in text] == []


@pytest.mark.parametrize("case", EXCLUDED_MENTIONS)
def test_document_omits_the_mentions_that_do_not_apply(case):
    text = read_text(render_document(DOCUMENTS[case]))

    assert [mention for mention in EXCLUDED_MENTIONS[case] if mention in text] == []


def test_withdrawal_form_has_its_own_page():
    pages = read_pages(render_document(DOCUMENTS["quote"]))

    assert pages[-1].startswith("Formulaire de rétractation")
