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
    "six_before_a_side_or_a_price": ("dalle si sur quatre", "dalle six sur quatre"),
    "eight_after_tens": ("à trente fit euros", "à trente huit euros"),
    "eight_in_a_length": ("un mur devis mètres", "un mur de huit mètres"),
    "eighteen_before_a_unit": ("plinthes d'ici mètres", "plinthes dix huit mètres"),
    "eighteen_as_one_word": ("quantité dixie", "quantité dix huit"),
    "new_after_a_feminine_article": ("j'en pose une neuf en chêne", "j'en pose une neuve en chêne"),
    "sixteen_before_a_currency": ("siphon c'est euros", "siphon seize euros"),
    "one_as_the_second_side": ("trois mètres sera mètre vingt", "trois mètres sur un mètre vingt"),
    "metres_before_a_unit_price": ("haie vingt mettra six euros", "haie vingt mètres à six euros"),
    "vat_after_an_article": ("avec la tv à vingt", "avec la tva à vingt"),
    "full_stop_before_an_ordinal": ("dix euros points troisième poste", "dix euros point troisième poste"),
    "spelled_toilet": ("un w c suspendu", "un WC suspendu"),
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
        "la tv à vingt euros",
        "si possible",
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


def test_number_after_a_very_uncertain_word_is_uncertain():
    transcript = assemble_transcript(build_words("jardinières vain:0.4 quatre euros"))

    assert "quatre" in list_uncertain_words(transcript.words)


def test_tens_before_de_and_a_counted_item_are_uncertain():
    transcript = assemble_transcript(build_words("quatre mètres vingt de joints"))

    assert list_uncertain_words(transcript.words) == ["vingt"]


def test_unit_price_is_uncertain_when_de_may_be_its_quantity():
    transcript = assemble_transcript(build_words("cinq rosiers à dix galets de bacs à trente"))

    assert list_uncertain_words(transcript.words) == ["trente"]


def test_pause_goes_to_the_first_part_of_a_hyphenated_number():
    transcript = assemble_transcript([TimedWord("euros", 0, 1, 1), TimedWord("vingt-deux", 3, 4, 1)])

    assert [(word.text, word.pause_seconds) for word in transcript.words] == [("euros", 0), ("vingt", 2), ("deux", 0)]
