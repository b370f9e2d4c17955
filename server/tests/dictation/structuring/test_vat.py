import pytest

from tests.dictation.structuring.helpers import (
    build_library_entry,
    list_amounts,
    list_review_reasons,
    list_vat_rates,
    structure_text,
)


@pytest.mark.parametrize(
    "text",
    [
        "siphon 30 euros, isolant 200 euros TVA à 5,5, pose 80 euros",
        "siphon 30 euros, isolant 200 euros à 5,5, pose 80 euros",
        "siphon trente euros isolant deux cents euros tva cinq et demi pose quatre vingts euros",
    ],
)
def test_rate_said_with_a_line_sets_only_that_line(text):
    quote = structure_text(text)

    assert list_vat_rates(quote) == ["10", "5.5", "10"]


@pytest.mark.parametrize(
    "text",
    [
        "TVA à 20. Dalle 900 euros, benne 300 euros",
        "dalle 900 euros, benne 300 euros, TVA 20 partout",
        "dalle 900 euros, benne 300 euros, tu mets tout à 20 %",
    ],
)
def test_quote_rate_sets_every_line(text):
    quote = structure_text(text)

    assert list_vat_rates(quote) == ["20", "20"]


def test_line_rate_overrides_the_quote_rate():
    quote = structure_text("Tout à 5,5. Fenêtre 600 euros. Store 100 euros TVA à 10.")

    assert list_vat_rates(quote) == ["5.5", "10"]


def test_quote_rate_overrides_the_library_rate():
    library = [build_library_entry("Thermostat", "u", 18900, "5.5")]

    quote = structure_text("un thermostat, TVA à 20 partout", library=library)

    assert list_vat_rates(quote) == ["20"]


def test_spoken_rate_does_not_absorb_the_next_quantity():
    quote = structure_text("tva à vingt deux portes à cent euros")

    assert list_amounts(quote) == [("2", "u", 10000)]
    assert list_vat_rates(quote) == ["20"]


@pytest.mark.parametrize(
    "text", ["une chaudière gaz à 2800 euros", "fourniture et pose d'une chaudière au fioul 5200 euros"]
)
def test_new_gas_or_oil_boiler_has_the_standard_rate(text):
    quote = structure_text(text)

    assert list_vat_rates(quote) == ["20"]


@pytest.mark.parametrize(
    "text",
    [
        "entretien de la chaudière gaz 130 euros",
        "dépose de la chaudière fioul 300 euros",
        "une chaudière à granulés 9000 euros",
    ],
)
def test_other_boiler_work_keeps_the_default_rate(text):
    quote = structure_text(text)

    assert list_vat_rates(quote) == ["10"]


def test_dictated_rate_overrides_the_boiler_rate():
    quote = structure_text("une chaudière gaz à 2800 euros TVA à 10")

    assert list_vat_rates(quote) == ["10"]


@pytest.mark.parametrize(
    ("text", "expected"),
    [("pose 110 euros TTC", [("1", "forfait", 10000)]), ("pose 200 euros TTC, TVA à 20", [("1", "forfait", 16667)])],
)
def test_price_including_vat_is_divided_by_the_line_rate(text, expected):
    quote = structure_text(text)

    assert list_amounts(quote) == expected


def test_quote_including_vat_spares_a_price_stated_without_vat():
    quote = structure_text("pose 110 euros, siphon 30 euros hors taxes. Tout est TTC.")

    assert list_amounts(quote) == [("1", "forfait", 10000), ("1", "forfait", 3000)]


def test_exempt_company_price_is_not_divided():
    quote = structure_text("pose 110 euros TTC", is_vat_exempt=True)

    assert list_amounts(quote) == [("1", "forfait", 11000)]


def test_unknown_rate_is_flagged_and_not_applied():
    quote = structure_text("pose 110 euros TVA à 19,6")

    assert list_vat_rates(quote) == ["10"]
    assert list_review_reasons(quote) == ["unused_number"]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("remplacement de la chaudière à bois par une chaudière gaz 3000 euros", ["20"]),
        ("remplacement de la chaudière fioul par une pompe à chaleur 9000 euros", ["10"]),
    ],
)
def test_boiler_rate_follows_the_replacement(text, expected):
    quote = structure_text(text)

    assert list_vat_rates(quote) == expected


def test_rate_said_later_sets_the_line_that_it_names():
    quote = structure_text("Isolation 900 euros, placo 500 euros. TVA 5,5 sur l'isolation.")

    assert list_vat_rates(quote) == ["5.5", "10"]


@pytest.mark.parametrize(
    "text", ["fenêtre sept cents euros en cinq cinq", "Fenêtre, 700 euros, 5,5 aussi.", "Fenêtre 700 à 5,5."]
)
def test_reduced_rate_needs_no_vat_word(text):
    quote = structure_text(text)

    assert list_vat_rates(quote) == ["5.5"]


def test_exception_to_the_quote_rate_sets_its_line():
    quote = structure_text("isolation 50 m2 à 30 euros, placo 50 m2 à 40, tout à 20 sauf l'isolation à 5,5")

    assert list_vat_rates(quote) == ["5.5", "20"]


def test_heat_pump_that_replaces_a_boiler_keeps_the_default_rate():
    quote = structure_text("remplacement chaudière fioul par pompe à chaleur 9000 euros")

    assert list_vat_rates(quote) == ["10"]


def test_rate_after_a_remark_goes_to_the_previous_line():
    quote = structure_text("Isolation 900 euros. Ensuite logement ancien, TVA 5,5. Pose 100 euros.")

    assert list_vat_rates(quote) == ["5.5", "10"]
