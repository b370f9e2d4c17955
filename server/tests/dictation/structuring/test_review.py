import pytest

from aussitot.dictation.transcript import Transcript, TranscriptWord
from aussitot.pricing.types import MAX_LINE_COUNT
from tests.dictation.structuring.helpers import (
    list_amounts,
    list_review_reasons,
    structure_text,
    structure_transcript,
)


@pytest.mark.parametrize("text", ["2 stores", "2 stores, j'ai pas le prix", "stores, prix à confirmer", "parafoudre"])
def test_item_with_no_price_is_flagged(text):
    quote = structure_text(text)

    assert list_review_reasons(quote) == ["missing_price"]


@pytest.mark.parametrize("text", ["carrelage à 45 euros le mètre carré", "les prises à 45 euros"])
def test_price_per_unit_with_no_quantity_is_flagged(text):
    quote = structure_text(text)

    assert list_review_reasons(quote) == ["missing_quantity"]


@pytest.mark.parametrize(
    "text",
    [
        "peinture du salon, 30 m², 900 euros",
        "les volets, il y en a 5, ça fait 450 euros",
        "une demi-journée de pose à 200 euros",
    ],
)
def test_price_that_may_cover_the_whole_line_is_flagged(text):
    quote = structure_text(text)

    assert list_review_reasons(quote) == ["uncertain_number"]


def test_price_in_another_unit_than_the_quantity_is_flagged():
    quote = structure_text("2 jours de pose à 50 euros de l'heure")

    assert list_review_reasons(quote) == ["uncertain_number"]


def test_dot_before_three_digits_is_flagged():
    quote = structure_text("benne 1.200 euros")

    assert list_amounts(quote) == [("1", "forfait", 120000)]
    assert list_review_reasons(quote) == ["uncertain_number"]


def test_number_that_runs_into_the_next_quantity_is_split_and_flagged():
    quote = structure_text("six prises à quarante deux spots à trente")

    assert list_amounts(quote) == [("6", "u", 4000), ("2", "u", 3000)]
    assert list_review_reasons(quote)[0] == "uncertain_number"


def test_amount_outside_every_line_flags_the_previous_line():
    quote = structure_text("pose 100 euros. Ensuite 250 euros.")

    assert list_review_reasons(quote) == ["unused_number"]
    assert quote.lines[0].source_text == "pose 100 euros. Ensuite 250 euros"


@pytest.mark.parametrize("text", ["100000 vis à 2 euros", "0 prises à 2 euros"])
def test_quantity_outside_the_limits_is_reset_and_flagged(text):
    quote = structure_text(text)

    assert list_amounts(quote) == [("1", "u", 200)]
    assert list_review_reasons(quote) == ["uncertain_number"]


def test_price_over_the_limit_is_reset_and_flagged():
    quote = structure_text("toiture 10 000 000 euros")

    assert list_amounts(quote) == [("1", "forfait", 0)]
    assert list_review_reasons(quote) == ["uncertain_number"]


def test_lines_over_the_limit_flag_the_last_line():
    quote = structure_text("pose 10 euros\n" * (MAX_LINE_COUNT + 1))

    assert list_review_reasons(quote) == [None] * (MAX_LINE_COUNT - 1) + ["unused_number"]


def test_number_with_low_confidence_flags_only_its_line():
    words = [
        TranscriptWord(text, 0.3 if text == "trente" else 1)
        for text in ["siphon", "trente", "euros", "pose", "cent", "euros"]
    ]

    quote = structure_transcript(Transcript.from_words(words))

    assert list_review_reasons(quote) == ["uncertain_number", None]


@pytest.mark.parametrize(
    "text",
    ["la benne entre 300 et 350 euros", "les spots, il y en a 4 dans la cuisine et 3 dans le couloir, à 40 euros"],
)
def test_range_or_sum_is_flagged(text):
    quote = structure_text(text)

    assert list_review_reasons(quote) == ["unused_number"]


@pytest.mark.parametrize("text", ["marches trois cent dix euros", "pvc de cent six mètres à vingt euros"])
def test_number_words_that_may_be_two_numbers_are_flagged(text):
    quote = structure_text(text)

    assert list_review_reasons(quote) == ["uncertain_number"]


def test_count_of_another_noun_is_flagged():
    quote = structure_text("y a deux chiens dans le jardin tonte cinquante euros")

    assert list_review_reasons(quote) == ["uncertain_number"]


def test_item_directly_after_the_measure_of_another_item_is_flagged():
    quote = structure_text("plinthes douze mètres seuil vingt euros")

    assert list_review_reasons(quote) == ["uncertain_number"]


def test_price_after_an_equals_sign_is_flagged():
    quote = structure_text("prise x3 = 135e")

    assert list_review_reasons(quote) == ["uncertain_number"]


def test_format_that_may_hide_the_quantity_is_flagged():
    quote = structure_text("rail 48 x 14 3,9")

    assert list_review_reasons(quote) == ["uncertain_number"]


def test_large_count_at_a_large_price_is_flagged():
    quote = structure_text("60 fenêtres à 900 euros")

    assert list_review_reasons(quote) == ["uncertain_number"]


def test_length_of_one_item_with_a_bare_price_is_flagged():
    quote = structure_text("montage d'un muret de 8 m : 180 €")

    assert list_review_reasons(quote) == ["uncertain_number"]


def test_bare_price_of_an_unknown_item_in_talk_is_flagged():
    quote = structure_text("Je suis passé, il était là. Le bidule, c'est 45.")

    assert list_review_reasons(quote) == ["uncertain_number"]


def test_amounts_beyond_the_capacity_of_a_quote_flag_the_last_line():
    quote = structure_text("tube de 16, 2 m à 10 euros\n" * (MAX_LINE_COUNT + 1))

    assert list_review_reasons(quote)[-1] == "unused_number"


def test_late_quantity_with_no_link_to_its_price_is_flagged():
    quote = structure_text("silicone 15 euros, 3 mètres")

    assert list_review_reasons(quote) == ["uncertain_number"]


def test_amount_that_a_third_party_charged_is_flagged():
    quote = structure_text("la toiture, il a pris 300 euros")

    assert list_review_reasons(quote) == ["uncertain_number"]


def test_size_that_may_be_the_quantity_is_flagged():
    quote = structure_text("linteau, 3m a 140")

    assert list_review_reasons(quote) == ["uncertain_number"]
