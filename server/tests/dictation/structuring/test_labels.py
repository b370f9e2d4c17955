import pytest

from tests.dictation.structuring.helpers import (
    list_labels,
    structure_text,
)


def test_typed_abbreviation_is_expanded():
    quote = structure_text("MO 3h x 55")

    assert list_labels(quote) == ["Main d’œuvre"]


def test_missing_accents_are_restored():
    quote = structure_text("depose faience 6m2 25e")

    assert list_labels(quote) == ["Dépose faïence"]


def test_preposition_is_elided_once_the_count_is_removed():
    quote = structure_text("dépose de 7 anciennes fenêtres à 70 euros")

    assert list_labels(quote) == ["Dépose d’anciennes fenêtres"]


def test_elision_is_undone_once_the_count_is_removed():
    quote = structure_text("remplacement d'une quinzaine de tuiles à 8 euros")

    assert list_labels(quote) == ["Remplacement de tuiles"]


@pytest.mark.parametrize(
    "text",
    [
        "je change le siphon, 35 euros",
        "le siphon il est mort, je le change, 35 euros",
        "le siphon, faut le changer, 35 euros",
    ],
)
def test_conjugated_verb_becomes_an_action_noun(text):
    quote = structure_text(text)

    assert list_labels(quote) == ["Remplacement du siphon"]


def test_room_said_first_moves_after_the_item():
    quote = structure_text("dans la cuisine, du carrelage, 12 m² à 45 euros")

    assert list_labels(quote) == ["Carrelage (cuisine)"]


def test_hours_with_no_description_are_labour():
    quote = structure_text("3 heures à 55 euros")

    assert list_labels(quote) == ["Main d’œuvre"]


def test_kind_tells_work_from_supplies():
    quote = structure_text("un lavabo à 160 euros, pose du lavabo 90 euros, 2 heures à 50 euros")

    assert [line.kind for line in quote.lines] == ["supply", "labour", "labour"]


@pytest.mark.parametrize(
    ("text", "expected"), [("12 PC x 52", "PC"), ("CE 520e", "CE"), ("montant 48, 30 à 4 euros", "Montant 48")]
)
def test_item_spelled_like_a_function_word_is_kept(text, expected):
    quote = structure_text(text)

    assert list_labels(quote) == [expected]


def test_unknown_object_of_an_action_verb_stays_in_the_label():
    quote = structure_text("Son escalier, je refais le gelcoat, c'est 680 euros.")

    assert "gelcoat" in quote.lines[0].label


def test_line_with_no_item_takes_it_from_the_talk_before():
    quote = structure_text("le robinet est grippé\nje le change 68e")

    assert list_labels(quote) == ["Remplacement du robinet"]
