import pytest

from tests.dictation.structuring.helpers import (
    list_amounts,
    list_labels,
    list_review_reasons,
    structure_text,
)


@pytest.mark.parametrize(
    "text",
    [
        "4 prises à 45 euros",
        "4 prises 45 euros pièce",
        "4 prises, 45 € l'unité",
        "4 prises 45 balles chacune",
        "4 prises x 45",
        "prises 4u 45",
    ],
)
def test_price_after_a_quantity_is_a_unit_price(text):
    quote = structure_text(text)

    assert list_amounts(quote) == [("4", "u", 4500)]


@pytest.mark.parametrize(
    "text", ["siphon douze euros cinquante", "siphon 12 € 50", "siphon 12,50 €", "siphon 12.50e", "siphon 12e50"]
)
def test_cents_are_read_in_every_notation(text):
    quote = structure_text(text)

    assert list_amounts(quote) == [("1", "forfait", 1250)]


@pytest.mark.parametrize(
    "text", ["benne douze cents euros", "benne mille deux cents euros", "benne 1 200 €", "benne 1.200,00 €"]
)
def test_thousands_are_read_in_every_notation(text):
    quote = structure_text(text)

    assert list_amounts(quote) == [("1", "forfait", 120000)]


def test_quatre_vingt_dix_neuf_is_one_number():
    quote = structure_text("un mitigeur à quatre vingt dix neuf euros")

    assert list_amounts(quote) == [("1", "u", 9900)]


def test_adjective_neuf_stays_in_the_label():
    quote = structure_text("un ballon neuf à neuf cents euros")

    assert list_amounts(quote) == [("1", "u", 90000)]
    assert list_labels(quote) == ["Ballon neuf"]


def test_count_after_a_price_is_not_its_cents():
    quote = structure_text("vidange quatre vingt dix euros sept robinets à trente euros")

    assert list_amounts(quote) == [("1", "forfait", 9000), ("7", "u", 3000)]


@pytest.mark.parametrize(
    "text",
    [
        "4 volets pour 600 euros",
        "4 volets, 600 euros le tout",
        "4 volets 600 euros au total",
        "4 volets, 600 euros les quatre",
    ],
)
def test_total_is_divided_by_the_quantity(text):
    quote = structure_text(text)

    assert list_amounts(quote) == [("4", "u", 15000)]


def test_indivisible_total_becomes_a_flat_rate_that_names_the_quantity():
    quote = structure_text("remplacement de 7 carreaux pour 200 euros")

    assert list_amounts(quote) == [("1", "forfait", 20000)]
    assert list_labels(quote) == ["Remplacement de 7 carreaux"]


def test_forfait_overrides_the_quantity():
    quote = structure_text("peinture des murs 30 m², forfait 600 euros")

    assert list_amounts(quote) == [("1", "forfait", 60000)]


def test_free_item_has_a_stated_price_of_zero():
    quote = structure_text("déplacement offert")

    assert list_amounts(quote) == [("1", "forfait", 0)]
    assert list_review_reasons(quote) == [None]


@pytest.mark.parametrize(
    "text", ["un ballon, il me coûte 400 chez le grossiste", "un ballon, 400 euros chez le fournisseur"]
)
def test_purchase_cost_is_not_a_price(text):
    quote = structure_text(text)

    assert list_amounts(quote) == [("1", "u", 0)]
    assert list_review_reasons(quote) == ["missing_price"]


def test_selling_price_after_a_purchase_cost_is_kept():
    quote = structure_text("une pompe, elle me coûte 400, je la vends 650 euros")

    assert list_amounts(quote) == [("1", "u", 65000)]


def test_cents_are_read_without_the_currency_word():
    quote = structure_text("trente mètres de câble à deux cinquante")

    assert list_amounts(quote) == [("30", "ml", 250)]


@pytest.mark.parametrize(
    ("text", "expected"),
    [("jambages 240 les deux", [("2", "u", 12000)]), ("profilés, 130 euros pour les 5 mètres", [("5", "ml", 2600)])],
)
def test_total_that_names_its_quantity_is_divided(text, expected):
    quote = structure_text(text)

    assert list_amounts(quote) == expected


def test_same_price_repeats_a_price_with_no_currency():
    quote = structure_text("doublage 34 m2 à 43\nplafond 16 m2 même prix")

    assert quote.lines[1].unit_price_ht == 4300


def test_cents_stop_before_the_article_of_the_next_item():
    quote = structure_text("dix plots à trois euros vingt et un forfait de livraison de cent euros")

    assert quote.lines[0].unit_price_ht == 320


def test_small_rate_takes_the_measure_said_before_its_item():
    quote = structure_text("Le sol fait 200 mètres carrés, le lavage je le mets à 1,50.")

    assert list_amounts(quote) == [("200", "m²", 150)]
