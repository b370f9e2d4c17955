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
        "3 prises à 40 euros, non 45 euros",
        "3 prises à 40 euros pardon 45",
        "3 prises à 40 euros, enfin plutôt 45",
        "3 prises à 40 je veux dire 45 euros",
    ],
)
def test_correction_replaces_the_price(text):
    quote = structure_text(text)

    assert list_amounts(quote) == [("3", "u", 4500)]


@pytest.mark.parametrize(
    "text",
    [
        "3 prises, non 4 prises, à 45 euros",
        "3 prises à 45 euros, pardon, 4 prises",
        "prises, quantité 3, prix unitaire 45. Pardon, quantité 4.",
    ],
)
def test_correction_replaces_the_quantity(text):
    quote = structure_text(text)

    assert list_amounts(quote) == [("4", "u", 4500)]
    assert list_labels(quote) == ["Prises"]


def test_correction_replaces_the_item():
    quote = structure_text("un lavabo, pardon, une vasque à 200 euros")

    assert list_labels(quote) == ["Vasque"]


def test_corrected_price_still_includes_vat():
    quote = structure_text("pose 99 euros TTC, non 110")

    assert list_amounts(quote) == [("1", "forfait", 10000)]


def test_enfin_before_a_new_item_is_no_correction():
    quote = structure_text("4 prises à 45 euros. Enfin, 2 spots à 30 euros.")

    assert list_amounts(quote) == [("4", "u", 4500), ("2", "u", 3000)]


@pytest.mark.parametrize(
    "text",
    [
        "4 prises à 45 euros, benne 300 euros. Les prises c'est pas 4, c'est 6.",
        "4 prises à 45 euros, benne 300 euros. Finalement les prises, mets-en 6.",
    ],
)
def test_late_correction_changes_the_line_that_it_names(text):
    quote = structure_text(text)

    assert list_amounts(quote) == [("6", "u", 4500), ("1", "forfait", 30000)]


@pytest.mark.parametrize(
    "text",
    [
        "siphon 30 euros, bonde 20 euros, annule ça, pose 50 euros",
        "siphon 30 euros, bonde 20 euros, non laisse tomber, annule ça, pose 50 euros",
        "siphon 30 euros, bonde 20 euros. Supprimez la dernière ligne. Pose 50 euros.",
    ],
)
def test_cancellation_removes_the_last_line(text):
    quote = structure_text(text)

    assert list_labels(quote) == ["Siphon", "Pose"]


@pytest.mark.parametrize(
    "text",
    [
        "siphon 30 euros, pose 50 euros, enlève le siphon",
        "siphon 30 euros, pose 50 euros. Le siphon, tu l'enlèves.",
        "siphon 30 euros, pose 50 euros. Annulez le poste 1.",
    ],
)
def test_removal_deletes_the_line_that_it_names(text):
    quote = structure_text(text)

    assert list_labels(quote) == ["Pose"]


def test_removal_verb_with_a_price_describes_work():
    quote = structure_text("carrelage 900 euros, on enlève l'ancien carrelage 300 euros")

    assert list_amounts(quote) == [("1", "forfait", 90000), ("1", "forfait", 30000)]


def test_enfin_before_a_similar_item_does_not_amend_the_earlier_line():
    quote = structure_text("Peinture des murs 900 euros. Enfin, peinture 200 euros.")

    assert list_amounts(quote) == [("1", "forfait", 90000), ("1", "forfait", 20000)]


def test_correction_replaces_quantity_and_price_together():
    quote = structure_text("12 m² de carrelage à 45 euros, non, 15 m² à 42 euros")

    assert list_amounts(quote) == [("15", "m²", 4200)]


def test_negated_item_is_removed():
    quote = structure_text("La benne 300 euros, la pose 100 euros. Finalement on ne fait pas la benne.")

    assert list_labels(quote) == ["Pose"]


def test_item_after_plutot_replaces_the_previous_line():
    quote = structure_text("une sonnette à 60 euros, non, plutôt un interphone à 200 euros")

    assert list_labels(quote) == ["Interphone"]


def test_removal_covers_coordinated_items():
    quote = structure_text("Siphon 20 euros. Robinet 40 euros. Pose 50 euros. Enlève le siphon et le robinet.")

    assert list_labels(quote) == ["Pose"]


def test_price_restated_in_a_removal_goes_to_no_line():
    quote = structure_text("un évier 200 euros, enlève l'évier à 200 euros, un siphon 20")

    assert list_amounts(quote) == [("1", "u", 2000)]


def test_quantity_is_corrected_before_its_item():
    quote = structure_text("12 m² enfin 15 de faïence à 50 euros")

    assert list_amounts(quote) == [("15", "m²", 5000)]


def test_item_after_non_replaces_the_previous_line():
    quote = structure_text("un lavabo à 150, non une vasque à 200")

    assert list_labels(quote) == ["Vasque"]


def test_une_seule_corrects_the_count():
    quote = structure_text("2 trappes à 45 euros. Non, une seule trappe.")

    assert list_amounts(quote) == [("1", "u", 4500)]


def test_bare_correction_of_another_magnitude_is_flagged():
    quote = structure_text("tableau 600 euros, non, 20")

    assert list_review_reasons(quote) == ["uncertain_number"]
