import csv
from io import StringIO

import pytest

from tests.factories.accounts import populate_account
from tests.factories.clients import create_client
from tests.factories.companies import build_image, complete_company_identity
from tests.factories.library import create_library_item
from tests.factories.quotes import build_flat_rate_line, build_line, create_draft, create_sent_quote
from tests.factories.requests import post_json
from tests.factories.signatures import sign_remotely


@pytest.fixture
def signed_quote(api_client):
    lines = [build_flat_rate_line(100_000, 10), build_flat_rate_line(200_000, 20)]
    quote = create_sent_quote(api_client, lines=lines, depositPercent="30", urgentRepair=True)
    sign_remotely(api_client, quote)
    return quote


def read_columns(api_client, file_name, *column_names):
    contents = {file["fileName"]: file["content"] for file in api_client.get("/export").json()["csvFiles"]}
    rows = csv.DictReader(StringIO(contents[file_name].removeprefix("\ufeff")), delimiter=";")
    return [tuple(row[name] for name in column_names) for row in rows]


def list_documents(api_client):
    return api_client.get("/export").json()["documents"]


def test_empty_account_exports_five_files_with_a_byte_order_mark(api_client):
    csv_files = api_client.get("/export").json()["csvFiles"]

    assert [file["content"][0] for file in csv_files] == ["\ufeff"] * 5


def test_client_name_and_phone_stay_text(api_client):
    create_client(api_client, name="Société Exemple", phone="+33639981234")

    assert read_columns(api_client, "clients.csv", "Nom", "Téléphone") == [("Société Exemple", "06 39 98 12 34")]


def test_formula_in_a_label_stays_text(api_client):
    create_library_item(api_client, label="=1+1", unitPriceHT=2250)

    assert read_columns(api_client, "bibliotheque.csv", "Désignation", "Prix unitaire HT") == [("'=1+1", "22,50")]


def test_label_with_separators_stays_in_its_cell(api_client):
    label = 'Tube 1/2" ; cuivre\nØ 16'
    create_draft(api_client, lines=[build_line(label=label, qty="1.5", unitPriceHT=4555)])

    assert read_columns(api_client, "lignes.csv", "Désignation", "Quantité", "Total HT") == [(label, "1,5", "68,33")]


def test_lines_refer_to_their_quote_even_without_a_number(api_client):
    create_sent_quote(api_client)
    create_draft(api_client, clientId=None)
    create_draft(api_client)

    references = read_columns(api_client, "devis.csv", "Numéro")

    assert (len(set(references)), read_columns(api_client, "lignes.csv", "Devis")) == (3, references)


def test_replaced_quote_is_not_listed_as_sent(api_client):
    post_json(api_client, f"/quotes/{create_sent_quote(api_client)['id']}/versions")

    rows = read_columns(api_client, "devis.csv", "Statut", "Client", "Total TTC")

    assert rows == [("Remplacé", "Claire Lefèvre", "594,00"), ("Brouillon", "Claire Lefèvre", "594,00")]


def test_deposit_and_final_invoices_share_the_vat_of_each_rate(api_client, signed_quote):
    post_json(api_client, f"/quotes/{signed_quote['id']}/deposit-invoice")
    post_json(api_client, f"/quotes/{signed_quote['id']}/invoice")

    rows = read_columns(api_client, "factures.csv", "Type", "TVA 5,5 %", "TVA 10 %", "TVA 20 %", "Total TTC")

    assert rows == [
        ("Facture d’acompte", "0,00", "30,00", "120,00", "1050,00"),
        ("Facture", "0,00", "70,00", "280,00", "2450,00"),
    ]


def test_credit_note_is_negative_and_cites_its_invoice(api_client, signed_quote):
    invoice = post_json(api_client, f"/quotes/{signed_quote['id']}/invoice")
    post_json(api_client, f"/invoices/{invoice['id']}/credit-notes", {"reason": "Erreur"})

    rows = read_columns(api_client, "factures.csv", "Numéro", "Facture corrigée", "Total TTC")

    assert rows == [("A-2027-0001", "F-2027-0001", "-3500,00"), ("F-2027-0001", "", "3500,00")]


def test_paid_invoice_has_its_payment_date(api_client, signed_quote, clock):
    invoice = post_json(api_client, f"/quotes/{signed_quote['id']}/invoice")
    clock.advance_days(10)
    post_json(api_client, f"/invoices/{invoice['id']}/payment", {"paidAt": "2027-01-15", "method": "cheque"})

    rows = read_columns(api_client, "factures.csv", "Reste dû", "Date de paiement", "Moyen de paiement")

    assert rows == [("0,00", "15/01/2027", "Chèque")]


def test_exempt_sale_has_no_taxable_base(api_client):
    complete_company_identity(api_client, vatExempt=True)
    create_sent_quote(api_client)

    rows = read_columns(api_client, "devis.csv", "Régime de TVA", "Base HT 10 %", "Total HT", "Total TTC")

    assert rows == [("Franchise en base", "0,00", "540,00", "540,00")]


def test_every_issued_document_is_listed(api_client):
    quote = populate_account(api_client).sent_quote
    path = f"/quotes/{quote['id']}/paper-signature"
    api_client.post(path, data={"signedOn": "2027-01-11"}, files={"file": ("photo", build_image())})

    assert [document["fileName"] for document in list_documents(api_client)] == [
        "Avoirs/A-2027-0001.pdf",
        "Devis/D-2027-0001.pdf",
        "Devis/D-2027-0002-signe.pdf",
        "Devis/D-2027-0002.pdf",
        "Devis/D-2027-0003-signature-papier.jpg",
        "Devis/D-2027-0003-signe.pdf",
        "Devis/D-2027-0003.pdf",
        "Factures/F-2027-0001.pdf",
    ]


def test_each_path_returns_the_announced_byte_count(api_client, signed_quote):
    documents = list_documents(api_client)

    byte_counts = [len(api_client.get(document["path"]).content) for document in documents]

    assert (len(set(byte_counts)), byte_counts) == (2, [document["byteCount"] for document in documents])


def test_document_has_the_year_of_its_issue(api_client, signed_quote, clock):
    clock.advance_days(365)

    post_json(api_client, f"/quotes/{signed_quote['id']}/invoice")

    assert [document["year"] for document in list_documents(api_client)] == [2027, 2027, 2028]
