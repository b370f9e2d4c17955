import pytest

from tests.dictation.structuring.helpers import (
    list_amounts,
    list_labels,
    structure_text,
)


@pytest.mark.parametrize(
    "text",
    [
        "pose de 12 m² de carrelage à 45 euros, fourniture 300 euros",
        "pose de douze mètres carrés de carrelage à quarante cinq euros fourniture trois cents euros",
        "pose de carrelage 12m2 x 45\nfourniture 300e",
    ],
)
def test_measured_line_and_flat_line_get_their_units(text):
    quote = structure_text(text)

    assert list_amounts(quote) == [("12", "m²", 4500), ("1", "forfait", 30000)]
    assert list_labels(quote) == ["Pose de carrelage", "Fourniture"]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("3 prises à 40 euros", ("3", "u", 4000)),
        ("un ballon à 40 euros", ("1", "u", 4000)),
        ("plinthes 8 mètres à 40 euros", ("8", "ml", 4000)),
        ("2 mètres cubes de sable à 40 euros", ("2", "m³", 4000)),
        ("bétonnière 2 jours à 40 euros", ("2", "j", 4000)),
        ("la benne 40 euros", ("1", "forfait", 4000)),
    ],
)
def test_unit_follows_the_dictated_word(text, expected):
    quote = structure_text(text)

    assert list_amounts(quote)[0] == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("une heure et demie de pose", ("1.5", "h", 0)),
        ("pose 1h30", ("1.5", "h", 0)),
        ("trois quarts d'heure de pose", ("0.75", "h", 0)),
        ("pose 20 min", ("0.333", "h", 0)),
        ("une demi-journée de pose", ("0.5", "j", 0)),
    ],
)
def test_duration_becomes_a_decimal_quantity(text, expected):
    quote = structure_text(text)

    assert list_amounts(quote)[0] == expected


def test_spoken_decimal_is_a_quantity():
    quote = structure_text("zéro virgule cinq heure à soixante euros")

    assert list_amounts(quote) == [("0.5", "h", 6000)]


def test_centimetres_after_the_unit_are_decimals():
    quote = structure_text("deux mètres cinquante de solin à soixante dix euros")

    assert list_amounts(quote) == [("2.5", "ml", 7000)]


def test_collective_noun_is_a_quantity():
    quote = structure_text("une dizaine de spots à 40 euros")

    assert list_amounts(quote) == [("10", "u", 4000)]


def test_bulk_unit_is_counted_and_named_in_the_label():
    quote = structure_text("3 tonnes de gravier à 42 euros la tonne")

    assert list_amounts(quote) == [("3", "u", 4200)]
    assert list_labels(quote) == ["Gravier (tonnes)"]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("un ballon de 200 litres à 600 euros", ["Ballon de 200 litres"]),
        ("carrelage 60 par 60, 12 m² à 45 euros", ["Carrelage 60 par 60"]),
        ("placo BA13 24m2 38e", ["Placo BA13"]),
        ("3 disjoncteurs 20 ampères à 15 euros", ["Disjoncteurs 20 ampères"]),
        ("8 mètres de tube de 16 à 9 euros", ["Tube de 16"]),
        ("serrure 5 points 280 euros", ["Serrure 5 points"]),
    ],
)
def test_specification_stays_in_the_label(text, expected):
    quote = structure_text(text)

    assert list_labels(quote) == expected


def test_size_of_an_item_is_not_its_quantity():
    quote = structure_text("abattage d'un chêne de 15 mètres 900 euros")

    assert list_amounts(quote) == [("1", "u", 90000)]


def test_dimensions_priced_per_square_metre_are_multiplied():
    quote = structure_text("dalle de 4 mètres sur 3 à 80 euros le mètre carré")

    assert list_amounts(quote) == [("12", "m²", 8000)]


def test_dimensions_of_an_item_priced_whole_are_not_multiplied():
    quote = structure_text("une coque de 8 mètres sur 4 à 13 900 euros")

    assert list_amounts(quote) == [("1", "u", 1390000)]


def test_omitted_unit_is_that_of_the_previous_line():
    quote = structure_text("doublage 42 m² à 40, plafond 18 à 45")

    assert list_amounts(quote)[1] == ("18", "m²", 4500)


@pytest.mark.parametrize(
    "text",
    [
        "enduit 30 m² à 12 euros, peinture même surface à 22 euros",
        "enduit 30 m² à 12 euros, peinture, pareil, 22 euros le mètre",
    ],
)
def test_repeated_surface_is_that_of_the_previous_line(text):
    quote = structure_text(text)

    assert list_amounts(quote)[1] == ("30", "m²", 2200)


@pytest.mark.parametrize(
    "text",
    ["la haie, des mètres j'en ai 40, à 7 euros", "Haie. Unité : mètre. Quantité : 40. Prix unitaire : 7 euros."],
)
def test_unit_said_before_the_quantity_applies(text):
    quote = structure_text(text)

    assert list_amounts(quote) == [("40", "ml", 700)]


def test_weeks_are_counted_and_named_in_the_label():
    quote = structure_text("échafaudage, 3 semaines à 200 euros la semaine")

    assert list_amounts(quote) == [("3", "u", 20000)]
    assert list_labels(quote) == ["Échafaudage (semaines)"]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("armoire 3 portes à 180 euros", [("1", "forfait", 18000)]),
        ("fourniture 3 portes à 180 euros", [("3", "u", 18000)]),
    ],
)
def test_doors_are_a_feature_only_of_furniture(text, expected):
    quote = structure_text(text)

    assert list_amounts(quote) == expected


@pytest.mark.parametrize("text", ["dalles 60 x 60, 12 m² à 34 euros", "dalles 6x8 : 12 m² à 34 euros"])
def test_format_before_the_quantity_is_not_a_product(text):
    quote = structure_text(text)

    assert list_amounts(quote) == [("12", "m²", 3400)]


def test_duration_after_a_copula_is_not_a_crew_size():
    quote = structure_text("la pose, on sera dessus 2 jours à 480 euros")

    assert list_amounts(quote) == [("2", "j", 48000)]


def test_package_with_no_plural_ending_is_counted():
    quote = structure_text("pouzzolane 2 big bag 140")

    assert list_amounts(quote) == [("2", "u", 14000)]


def test_measure_after_the_pronoun_un_is_a_size():
    quote = structure_text("le ballon, j'en remets un de 200 litres à 640")

    assert list_amounts(quote) == [("1", "forfait", 64000)]


def test_parts_of_one_built_item_are_not_its_quantity():
    quote = structure_text("création d'un escalier de 5 marches pour 1300 euros")

    assert list_amounts(quote) == [("1", "u", 130000)]


@pytest.mark.parametrize("text", ["Plan de travail, 3 mètres 10, 140 le mètre.", "Plan de travail, 3 mètres 10, 140."])
def test_centimetres_before_a_bare_price_belong_to_the_length(text):
    quote = structure_text(text)

    assert list_amounts(quote) == [("3.1", "ml", 14000)]


def test_single_package_after_an_item_is_its_quantity():
    quote = structure_text("Suspentes, une boîte, 29.")

    assert list_amounts(quote) == [("1", "u", 2900)]
