import pytest

from tests.dictation.structuring.helpers import (
    list_amounts,
    list_labels,
    list_review_reasons,
    structure_text,
)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Devis pour Madame Lefèvre, pose 100 euros", "Madame Lefèvre"),
        ("chez monsieur et madame le goff pose cent euros", "Monsieur et Madame Le Goff"),
        ("devis pour monsieur paul renard pose cent euros", "Monsieur Paul Renard"),
        ("client : Dupont\npose 100e", "Dupont"),
        ("devis pour la sci des lilas pose cent euros", "SCI des Lilas"),
        ("devis pour madame Durand, pardon, madame Dupont", "Madame Dupont"),
        ("devis pour la cuisine, pose 100 euros", None),
    ],
)
def test_client_name_is_extracted(text, expected):
    quote = structure_text(text)

    assert quote.client_name == expected


def test_address_and_phone_number_leave_the_lines_intact():
    quote = structure_text(
        "devis pour monsieur delmas quatorze allée des cigales à uzès "
        "zéro six trente neuf quatre vingt dix huit douze quarante sept trois cyprès à cent euros"
    )

    assert list_amounts(quote) == [("3", "u", 10000)]
    assert list_labels(quote) == ["Cyprès"]
    assert list_review_reasons(quote) == [None]


@pytest.mark.parametrize(
    "text", ["pose 100 euros, remise de 10 %", "pose cent euros dix pour cent de remise", "pose 100e\nremise 10"]
)
def test_discount_is_extracted(text):
    quote = structure_text(text)

    assert quote.discount_percent == 10
    assert list_review_reasons(quote) == [None]


@pytest.mark.parametrize("text", ["pose 100 euros, acompte de 30 %", "pose cent euros trente pour cent à la commande"])
def test_deposit_is_extracted(text):
    quote = structure_text(text)

    assert quote.deposit_percent == 30
    assert list_review_reasons(quote) == [None]


@pytest.mark.parametrize(
    ("text", "expected"), [("valable deux mois", 60), ("devis valable quinze jours", 15), ("validité 3 semaines", 21)]
)
def test_validity_is_converted_to_days(text, expected):
    quote = structure_text(text)

    assert quote.validity_days == expected


def test_discount_in_euros_is_flagged_and_makes_no_line():
    quote = structure_text("pose 500 euros, remise de 50 euros")

    assert quote.discount_percent is None
    assert list_review_reasons(quote) == ["unused_number"]


@pytest.mark.parametrize("text", ["pose 100 euros, et je lui fais 5 %", "pose 100\n-5%"])
def test_discount_needs_no_discount_word(text):
    quote = structure_text(text)

    assert quote.discount_percent == 5


def test_organization_that_opens_the_text_is_the_client():
    quote = structure_text("Syndic Foncière du Port\nlavage 100")

    assert quote.client_name == "Syndic Foncière du Port"


def test_note_after_the_client_name_makes_no_line():
    quote = structure_text("Mme Roy (portail vert)\ntonte 50")

    assert list_labels(quote) == ["Tonte"]


def test_spoken_phone_number_may_contain_un():
    quote = structure_text("zéro six trente neuf quatre vingt dix huit zéro un zéro deux trois prises à quarante euros")

    assert list_amounts(quote) == [("3", "u", 4000)]


def test_adjective_after_devis_is_not_the_client():
    quote = structure_text("Devis annuel pour Monsieur Roche. Tonte 50 euros.")

    assert quote.client_name == "Monsieur Roche"
