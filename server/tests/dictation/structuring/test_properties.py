from dataclasses import asdict, replace

from hypothesis import given, settings
from hypothesis import strategies as st

from aussitot.dictation.schemas import DictationResult
from aussitot.dictation.structuring.lexing.number_words import NUMBER_WORDS
from aussitot.dictation.structuring.vocabulary.tables import PHRASE_TAGS
from tests.dictation.structuring.helpers import build_library_entry, list_amounts, structure_text

SMALL_NUMBER_TEXT = (
    "zéro un deux trois quatre cinq six sept huit neuf dix onze douze treize quatorze quinze seize "
    "dix-sept dix-huit dix-neuf"
)
TENS = {20: "vingt", 30: "trente", 40: "quarante", 50: "cinquante", 60: "soixante", 80: "quatre-vingt"}
LIBRARY = [build_library_entry("Main d'œuvre", "h"), build_library_entry("Prise 16 A"), build_library_entry("?")]

fragments = st.one_of(
    st.sampled_from(sorted(PHRASE_TAGS)),
    st.sampled_from(sorted(NUMBER_WORDS)),
    st.sampled_from(["prises", "pose", "carrelage", "changer", "de", "à", "le", "euros", "m²", "non", "je", ",", "."]),
    st.from_regex(r"[0-9]{1,4}([.,][0-9]{1,4})?", fullmatch=True),
    st.integers(min_value=0).map(str),
)
texts = st.text() | st.lists(fragments, max_size=40).map(" ".join)


def spell_number(number):
    if number < 20:
        return SMALL_NUMBER_TEXT.split()[number]
    if number < 100:
        base = max(tens for tens in TENS if tens <= number)
        head = f"{TENS[base]}-et" if number - base in (1, 11) and base != 80 else TENS[base]
    else:
        scale, scale_word = (100, "cent") if number < 1000 else (1000, "mille")
        base = number - number % scale
        head = scale_word if base == scale else f"{spell_number(base // scale)}-{scale_word}"
    return head if number == base else f"{head}-{spell_number(number - base)}"


def list_unflagged_lines(quote):
    return [replace(line, review_reason=None) for line in quote.lines]


@settings(max_examples=500, deadline=None)
@given(number=st.integers(0, 999_999), separator=st.sampled_from("- "))
def test_number_in_words_reads_back(number, separator):
    words = spell_number(number).replace("-", separator)

    quote = structure_text(f"toiture à {words} euros")

    assert list_amounts(quote) == [("1", "forfait", number * 100)]


@settings(max_examples=500, deadline=None)
@given(text=texts)
def test_any_text_gives_a_result_that_the_api_schema_accepts(text):
    quote = structure_text(text, library=LIBRARY)

    fields = asdict(quote)
    result = DictationResult.model_validate({"transcript": fields.pop("display_text"), **fields})

    assert len(result.lines) == len(quote.lines)


@settings(max_examples=500, deadline=None)
@given(text=texts)
def test_display_text_gives_the_same_lines_again(text):
    quote = structure_text(text, library=LIBRARY)

    second_quote = structure_text(quote.display_text, library=LIBRARY)

    assert list_unflagged_lines(second_quote) == list_unflagged_lines(quote)
