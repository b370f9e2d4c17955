import pytest

from aussitot.companies.trades import TradeCode
from aussitot.dictation.speech.data_files import load_corpus
from aussitot.dictation.speech.model_vocabulary import respell_phrases, restore_trade_terms
from aussitot.dictation.speech.phrase_list import generate_hint_phrases, generate_trade_phrases
from aussitot.dictation.speech.types import RecognitionHints
from tests.dictation.speech.words import build_words, join_words

MODEL_WORDS = {"pose", "le", "solives", "bloc", "porte", "enrochement"}


def test_terms_of_the_trade_outweigh_those_of_other_trades():
    words = " ".join(generate_trade_phrases(TradeCode.ROOFER)).split()

    assert words.count("gouttière") > 10 * words.count("skimmer") > 0


def test_corpus_of_the_trade_outweighs_that_of_other_trades():
    phrases = [phrase.replace("-", " ") for phrase in generate_trade_phrases(TradeCode.ROOFER)]

    own_count, other_count = (
        phrases.count(load_corpus(trade)[0].replace("-", " ")) for trade in (TradeCode.ROOFER, TradeCode.TILER)
    )

    assert own_count > other_count > 0


@pytest.mark.parametrize("expected_text", ["main d'œuvre", "lefèvre"])
def test_library_labels_and_client_names_are_spelled_as_the_model_spells(expected_text):
    hints = RecognitionHints(TradeCode.PAINTER, ("Main d’œuvre (2 h)",), ("Claire LEFÈVRE",))

    assert any(expected_text in phrase for phrase in generate_hint_phrases(hints))


@pytest.mark.parametrize(
    ("phrase", "expected_phrase"),
    [
        pytest.param("pose solin", "pose sot lin", id="sound_alike"),
        pytest.param("solive", "solives", id="plural"),
        pytest.param("bloc-porte", "bloc porte", id="compound"),
        pytest.param("l'enrochement", "le enrochement", id="elision"),
        pytest.param("pose zzz", "pose", id="no_equivalent"),
    ],
)
def test_word_that_the_model_lacks_is_respelled(phrase, expected_phrase):
    assert respell_phrases([phrase], MODEL_WORDS.__contains__) == [expected_phrase]


def test_longest_sound_alike_is_restored_to_its_term():
    words = restore_trade_terms(build_words("lit tôt nage et sot lin"))

    assert join_words(words) == "liteaunage et solin"
