import pytest

from aussitot.dictation.speech.merging import merge_passes
from tests.dictation.speech.words import build_words, join_words, list_uncertain_words


def merge_texts(open_text, phrase_text):
    return merge_passes(build_words(open_text), build_words(phrase_text))


def test_confident_open_pass_supplies_a_word_that_the_phrase_list_lacks():
    words = merge_texts("une pergola _ blanche", "une perle:0.5 là:0.6 blanche")

    assert join_words(words) == "une pergola blanche"


def test_trade_term_resists_a_slightly_more_confident_common_word():
    assert join_words(merge_texts("l'azur:0.9", "lasure:0.8")) == "lasure"


def test_amount_of_the_phrase_pass_is_kept_whatever_the_confidence():
    assert join_words(merge_texts("vinci _ heureux", "vingt:0.6 six:0.6 euros")) == "vingt six euros"


def test_word_that_only_the_open_pass_produced_is_dropped():
    assert join_words(merge_texts("dix euros au", "dix euros")) == "dix euros"


def test_number_that_both_passes_produced_is_certain_whatever_its_spelling():
    words = merge_texts("quatre-vingts:0.5 _ euros", "quatre:0.5 vingt:0.5 euros")

    assert list_uncertain_words(words) == []


def test_number_on_which_the_passes_conflict_is_uncertain():
    assert list_uncertain_words(merge_texts("seize euros", "treize euros")) == ["treize"]


def test_number_without_a_unit_is_uncertain_unless_both_passes_produced_it():
    assert list_uncertain_words(merge_texts("douce porte", "douze portes")) == ["douze"]


@pytest.mark.parametrize(("phrase_text", "expected_words"), [("sept portes", []), ("sept:0.8 portes", ["sept"])])
def test_number_against_its_usual_homophone_is_certain_only_when_confident(phrase_text, expected_words):
    assert list_uncertain_words(merge_texts("cette:0.5 porte", phrase_text)) == expected_words


def test_common_word_replaces_the_number_that_it_is_usually_mistaken_for():
    assert join_words(merge_texts("son:0.6 volet", "cent volet")) == "son volet"


@pytest.mark.parametrize("phrase_number", ["quarante", "quarante-et-un", "quarante-deux"])
def test_open_pass_supplies_a_short_last_digit_as_uncertain(phrase_number):
    words = merge_texts("quarante-huit euros", f"{phrase_number} euros")

    assert list_uncertain_words(words) == ["quarante-huit"]


@pytest.mark.parametrize(("number", "expected_words"), [("trente-deux", []), ("trente", ["euros"])])
def test_zero_in_place_of_euros_is_a_conflict_only_without_a_liaison(number, expected_words):
    assert list_uncertain_words(merge_texts(f"{number} zéro", f"{number} euros")) == expected_words


def test_amount_cue_resists_a_slightly_more_confident_common_word():
    assert join_words(merge_texts("cv:0.9", "tva:0.7")) == "tva"
