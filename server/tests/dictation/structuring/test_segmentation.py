import pytest

from tests.dictation.structuring.helpers import (
    build_library_entry,
    list_amounts,
    list_labels,
    structure_text,
)


@pytest.mark.parametrize(
    "text",
    [
        "5 volets à 90 euros",
        "à 90 euros pièce, 5 volets",
        "les volets, j'en ai compté cinq, je les fais à 90",
        "Les volets. Il y en a 5. Je les fais à 90 euros.",
        "volets prix unitaire quatre vingt dix euros quantité cinq",
        "Volets, 5, 90.",
    ],
)
def test_quantity_and_price_come_in_any_order(text):
    quote = structure_text(text)

    assert list_amounts(quote) == [("5", "u", 9000)]
    assert list_labels(quote) == ["Volets"]


def test_prices_said_first_go_with_the_following_items():
    quote = structure_text("150 euros la recherche de fuite 70 euros la remise en eau")

    assert list_labels(quote) == ["Recherche de fuite", "Remise en eau"]
    assert list_amounts(quote) == [("1", "forfait", 15000), ("1", "forfait", 7000)]


@pytest.mark.parametrize(
    "text",
    [
        "premier poste dépose cent euros ligne suivante pose deux cents euros",
        "Poste 1 : dépose, 100 euros. À la ligne. Poste numéro 2 : pose, 200 euros.",
        "1) dépose 100\n2) pose 200",
    ],
)
def test_spoken_separators_stay_out_of_labels(text):
    quote = structure_text(text)

    assert list_labels(quote) == ["Dépose", "Pose"]
    assert list_amounts(quote) == [("1", "forfait", 10000), ("1", "forfait", 20000)]


def test_lines_need_neither_punctuation_nor_currency():
    quote = structure_text("prises huit à cinquante cinq tableau six cents déplacement trente")

    assert list_amounts(quote) == [("8", "u", 5500), ("1", "forfait", 60000), ("1", "forfait", 3000)]


def test_fillers_and_small_talk_stay_out_of_labels():
    quote = structure_text(
        "bon je sors de la cave il y a de l'eau partout alors euh tu me mets un siphon à trente euros voilà"
    )

    assert list_labels(quote) == ["Siphon"]


@pytest.mark.parametrize(
    "text",
    [
        "",
        "euh alors bon",
        "Allô, j'arrive dans 20 minutes, tu peux sortir le chien ?",
        "Je le rappelle demain à 9 heures.",
        "il fait beau aujourd’hui",
        "18 rue des Tanneurs, 29600 Morlaix, 06 39 98 12 34",
    ],
)
def test_talk_with_no_work_makes_no_line(text):
    quote = structure_text(text)

    assert quote.lines == ()


def test_unpriced_supply_does_not_take_the_hours_that_follow():
    quote = structure_text("il faudra un différentiel, et je compte 2 heures à 50")

    assert list_labels(quote) == ["Différentiel", "Main d’œuvre"]


def test_item_after_a_clause_that_ends_in_a_pronoun_is_kept():
    quote = structure_text("j'avais jamais vu ça le tableau mille euros")

    assert list_labels(quote) == ["Tableau"]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("poste deux cent mètres de câble à deux euros", [("100", "ml", 200)]),
        ("dégagement de ligne deux cents euros", [("1", "forfait", 20000)]),
    ],
)
def test_spoken_line_number_is_split_only_from_a_quantity(text, expected):
    quote = structure_text(text)

    assert list_amounts(quote) == expected


@pytest.mark.parametrize(
    "text",
    [
        "Le code, c'est le 4512. Tonte 50 euros.",
        "C'est au 3e. Tonte 50 euros.",
        "Devis numéro 42. Tonte 50 euros.",
        "La maison date de 1975. Tonte 50 euros.",
        "Le plombier passe le 20. Tonte 50 euros.",
        "Il est 18 heures. Tonte 50 euros.",
        "C'est à 30 kilomètres. Tonte 50 euros.",
        "C'est trois fois rien. Tonte 50 euros.",
    ],
)
def test_number_in_small_talk_is_neither_quantity_nor_price(text):
    quote = structure_text(text)

    assert list_amounts(quote) == [("1", "forfait", 5000)]


@pytest.mark.parametrize(
    "text", ["montage lit montage armoire quarante euros", "montage lit trois heures montage armoire quarante euros"]
)
def test_unpriced_task_does_not_merge_into_the_next_task(text):
    quote = structure_text(text)

    assert list_labels(quote) == ["Montage lit", "Montage armoire"]


def test_description_of_the_site_before_the_first_price_makes_no_line():
    quote = structure_text("Je suis passé, il y a 3 pins malades. Ensuite je fais la tonte, 50 euros.")

    assert list_amounts(quote) == [("1", "forfait", 5000)]


@pytest.mark.parametrize(
    "text", ["1/ dépose 100\n2/ pose 200", "a) dépose 100\nb) pose 200", "N° 1 - dépose 100\nN° 2 - pose 200"]
)
def test_typed_list_markers_stay_out_of_lines(text):
    quote = structure_text(text)

    assert list_labels(quote) == ["Dépose", "Pose"]


def test_adverb_does_not_start_a_line():
    quote = structure_text("Plinthes, 17 mètres, exceptionnellement à 8 euros.")

    assert list_labels(quote) == ["Plinthes"]


def test_hours_in_their_own_sentence_are_a_labour_line():
    library = [build_library_entry("Main d'œuvre", "h")]

    quote = structure_text("Silicone 15. 3 heures.", library=library)

    assert list_amounts(quote) == [("1", "forfait", 1500), ("3", "h", 5000)]


def test_prices_after_the_whole_list_go_to_their_items():
    quote = structure_text("Il y a 6 prises et 8 spots. Les prises, je les fais à 40. Les spots, à 30.")

    assert list_amounts(quote) == [("6", "u", 4000), ("8", "u", 3000)]
