import pytest

from aussitot.dictation.speech.decoding_pass import TimedWord
from aussitot.dictation.speech.homophones import RULES
from aussitot.dictation.speech.transcript_assembly import assemble_transcript
from tests.dictation.speech.words import build_words, list_uncertain_words

RULE_EXAMPLES = {
    "euros_after_a_number": ("à neuf heureux", "à neuf euros"),
    "two_euros_after_tens": ("à vingt d'euros", "à vingt deux euros"),
    "two_before_a_currency": ("à trente de euros", "à trente deux euros"),
    "two_before_a_unit": ("tonte des heures", "tonte deux heures"),
    "two_before_hundred_or_thousand": ("benne de cent dix euros", "benne deux cent dix euros"),
    "two_after_of": ("pose de de luminaires", "pose de deux luminaires"),
    "two_at_the_start_of_a_line": ("et de prises à dix euros", "et deux prises à dix euros"),
    "two_as_the_first_word": ("de prises", "deux prises"),
    "two_after_a_bare_price": ("siphon quinze de prises à dix euros", "siphon quinze deux prises à dix euros"),
    "two_before_a_unit_price": ("prises de à dix euros", "prises deux à dix euros"),
    "two_as_a_line_number": ("poste numéro de lessivage", "poste numéro deux lessivage"),
    "seven_before_a_unit": ("gouttière cette mètres", "gouttière sept mètres"),
    "seven_before_a_counted_item": ("cette fenêtre à cent euros", "sept fenêtre à cent euros"),
    "hundred_inside_a_price": ("benne sans vingt euros", "benne cent vingt euros"),
    "at_before_a_unit_price": ("dix mètres et trente euros", "dix mètres à trente euros"),
    "at_between_two_numbers": ("il en faut vingt la six euros", "il en faut vingt à six euros"),
    "metres_after_a_number": ("haie vingt maître", "haie vingt mètres"),
    "per_metre_after_a_price": ("dix euros le mettre", "dix euros le mètre"),
    "vat_before_a_rate": ("dix euros ta à vingt", "dix euros tva à vingt"),
    "including_vat_after_a_price": ("dix euros été c'est", "dix euros ttc"),
}


@pytest.mark.parametrize("rule_name", RULES)
def test_homophone_rule_repairs_its_example(rule_name):
    text, expected_text = RULE_EXAMPLES[rule_name]

    assert assemble_transcript(build_words(text)).text == expected_text


@pytest.mark.parametrize(
    "text",
    [
        "un ballon de cent litres",
        "au prix de cent euros",
        "pose de prises à dix euros",
        "trois cents euros de tuiles",
        "il faut changer cette fenêtre",
        "à trente euros pas à vingt euros",
    ],
)
def test_homophone_in_its_ordinary_sense_is_kept(text):
    assert assemble_transcript(build_words(text)).text == text


def test_repair_with_another_possible_reading_is_uncertain():
    transcript = assemble_transcript(build_words("benne de cent euros"))

    assert list_uncertain_words(transcript.words) == ["deux"]


def test_number_before_an_uncertain_unit_is_uncertain():
    transcript = assemble_transcript(build_words("benne cinquante euros:0.5"))

    assert "cinquante" in list_uncertain_words(transcript.words)


@pytest.mark.parametrize(
    ("text", "expected_words"),
    [("cellier:0.9 à huit euros", ["huit"]), ("six lits:0.9 à huit euros", []), ("cellier à huit euros", [])],
)
def test_unit_price_is_uncertain_when_an_uncertain_word_may_hide_its_quantity(text, expected_words):
    assert list_uncertain_words(assemble_transcript(build_words(text)).words) == expected_words


def test_pause_goes_to_the_first_part_of_a_hyphenated_number():
    transcript = assemble_transcript([TimedWord("euros", 0, 1, 1), TimedWord("vingt-deux", 3, 4, 1)])

    assert [(word.text, word.pause_seconds) for word in transcript.words] == [("euros", 0), ("vingt", 2), ("deux", 0)]
