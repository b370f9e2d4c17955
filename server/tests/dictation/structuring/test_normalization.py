import pytest

from aussitot.dictation.transcript import Transcript, TranscriptWord
from tests.dictation.structuring.helpers import (
    structure_text,
    structure_transcript,
)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("douze mètres carrés à quarante-cinq euros", "12 mètres carrés à 45 euros"),
        ("un ballon neuf à neuf cents euros", "un ballon neuf à 900 euros"),
        ("remise de sept virgule cinq pour cent", "remise de 7,5 pour cent"),
        ("abri deux-roues", "abri deux-roues"),
        ("tube de quarante cent vingt euros", "tube de 40, 120 euros"),
    ],
)
def test_display_text_has_numbers_as_digits(text, expected):
    quote = structure_text(text)

    assert quote.display_text == expected


def test_source_text_is_the_part_of_the_display_text_behind_the_line():
    quote = structure_text("alors un siphon à trente euros et puis la pose cent euros")

    assert [line.source_text for line in quote.lines] == ["un siphon à 30 euros", "la pose 100 euros"]


def test_pause_separates_two_numbers():
    words = [TranscriptWord(text, pause_seconds=text == "cinq") for text in ["gaine", "de", "vingt", "cinq", "mètres"]]

    quote = structure_transcript(Transcript.from_words(words))

    assert quote.display_text == "gaine de 20, 5 mètres"


def test_pause_inside_an_amount_is_ignored():
    words = [TranscriptWord(text, pause_seconds=1) for text in ["à", "cent", "vingt", "euros"]]

    quote = structure_transcript(Transcript.from_words(words))

    assert quote.display_text == "à 120 euros"
