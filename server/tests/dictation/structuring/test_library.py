import pytest

from tests.dictation.structuring.helpers import (
    build_library_entry,
    list_amounts,
    list_labels,
    list_review_reasons,
    list_vat_rates,
    structure_text,
)


@pytest.mark.parametrize("text", ["3 heures de main d'œuvre", "trois heures de main d'oeuvre", "MO 3h", "3 heures"])
def test_unpriced_line_takes_the_library_price(text):
    library = [build_library_entry("Main d'œuvre", "h", 5500)]

    quote = structure_text(text, library=library)

    assert list_amounts(quote) == [("3", "h", 5500)]
    assert list_review_reasons(quote) == [None]


def test_matched_line_takes_the_id_and_vat_rate_of_the_item():
    entry = build_library_entry("Thermostat connecté", vat_rate="5.5")

    quote = structure_text("deux thermostats connectés", library=[entry])

    assert [(line.library_item_id, line.vat_rate) for line in quote.lines] == [(entry.id, entry.vat_rate)]


def test_dictated_price_takes_nothing_from_the_library():
    library = [build_library_entry("Thermostat", "u", 18900, "5.5")]

    quote = structure_text("un thermostat à 150 euros", library=library)

    assert list_amounts(quote) == [("1", "u", 15000)]
    assert list_vat_rates(quote) == ["10"]
    assert quote.lines[0].library_item_id is None


def test_different_specification_is_no_match():
    library = [build_library_entry("Ballon 200 L")]

    quote = structure_text("un ballon de 300 litres", library=library)

    assert list_review_reasons(quote) == ["missing_price"]


@pytest.mark.parametrize("text", ["un ballon de 300 litres", "ballon 300L", "un ballon 300"])
def test_specification_selects_among_similar_items(text):
    library = [build_library_entry("Ballon 200 L", "u", 60000), build_library_entry("Ballon 300 L", "u", 80000)]

    quote = structure_text(text, library=library)

    assert list_amounts(quote) == [("1", "u", 80000)]


def test_different_action_is_no_match():
    library = [build_library_entry("Pose de faïence", "m²"), build_library_entry("Faïence", "m²")]

    quote = structure_text("dépose de la faïence 17 m²", library=library)

    assert list_review_reasons(quote) == ["missing_price"]


def test_different_material_is_no_match():
    library = [build_library_entry("Gouttière PVC", "ml")]

    quote = structure_text("9 mètres de gouttière en cuivre", library=library)

    assert list_review_reasons(quote) == ["missing_price"]


def test_part_of_an_item_is_no_match():
    library = [build_library_entry("Radiateur")]

    quote = structure_text("2 robinets de radiateur", library=library)

    assert list_review_reasons(quote) == ["missing_price"]


def test_measured_item_with_no_quantity_is_flagged():
    library = [build_library_entry("Démoussage", "m²", 1100)]

    quote = structure_text("le démoussage", library=library)

    assert list_amounts(quote) == [("1", "m²", 1100)]
    assert list_review_reasons(quote) == ["missing_quantity"]


def test_description_that_fits_two_items_is_flagged():
    library = [build_library_entry("Mitigeur lavabo"), build_library_entry("Mitigeur douche")]

    quote = structure_text("2 mitigeurs", library=library)

    assert list_review_reasons(quote) == ["uncertain_library_match"]


def test_item_priced_in_another_unit_is_flagged():
    library = [build_library_entry("Main d'œuvre", "h", 5500)]

    quote = structure_text("2 jours de main d'œuvre", library=library)

    assert list_review_reasons(quote) == ["uncertain_library_match"]


def test_action_said_as_a_verb_is_compared():
    library = [build_library_entry("Pose de faïence", "m²")]

    quote = structure_text("la faïence, je la dépose, 12 m²", library=library)

    assert list_review_reasons(quote) == ["missing_price"]


def test_misspelled_word_gives_a_flagged_match():
    library = [build_library_entry("Carrelage", "m²")]

    quote = structure_text("carelage 12m2", library=library)

    assert list_review_reasons(quote) == ["uncertain_library_match"]


def test_item_that_is_discussed_and_then_dictated_makes_one_line():
    library = [build_library_entry("Mitigeur")]

    quote = structure_text("le mitigeur, il est mort, donc je mets un mitigeur", library=library)

    assert list_labels(quote) == ["Mitigeur"]


def test_library_items_with_no_word_between_them_are_separate_lines():
    library = [build_library_entry("Siphon"), build_library_entry("Flexible")]

    quote = structure_text("siphon flexible", library=library)

    assert list_labels(quote) == ["Siphon", "Flexible"]


def test_noun_that_qualifies_a_library_item_starts_no_line():
    library = [build_library_entry("Mitigeur")]

    quote = structure_text("mitigeur douche cent euros", library=library)

    assert list_amounts(quote) == [("1", "forfait", 10000)]


def test_material_alone_matches_its_item():
    library = [build_library_entry("Parquet stratifié", "m²")]

    quote = structure_text("stratifié 42 m2", library=library)

    assert list_labels(quote) == ["Parquet stratifié"]


def test_compound_with_sous_matches_its_item():
    library = [build_library_entry("Sous-couche acoustique", "m²")]

    quote = structure_text("sous couche 42 m2", library=library)

    assert list_labels(quote) == ["Sous-couche acoustique"]


def test_talk_about_an_item_before_its_line_takes_no_library_price():
    library = [build_library_entry("Pompe")]

    quote = structure_text(
        "La pompe elle fait un bruit pas possible, les roulements sont morts. Je lui mets une pompe à 540 euros.",
        library=library,
    )

    assert list_amounts(quote) == [("1", "u", 54000)]


def test_small_number_after_a_counted_item_is_its_quantity():
    library = [build_library_entry("Lavage de vitres")]

    quote = structure_text("Vitres 10.", library=library)

    assert list_amounts(quote) == [("10", "u", 5000)]
