import pytest

from aussitot.dictation.client_matching import ParsedName, find_client_id


def find_client_name(dictated_name, names, is_spoken=False):
    return find_client_id(dictated_name, {name: ParsedName.from_text(name) for name in names}, is_spoken=is_spoken)


@pytest.mark.parametrize("name", ["Claire Lefèvre", "LEFEVRE Claire", "Mme Lefèvre", "M. et Mme Lefèvre"])
def test_surname_matches_whatever_the_case_accents_and_word_order(name):
    assert find_client_name("Madame Lefèvre", [name, "Paul Martin"]) == name


def test_surname_of_two_clients_matches_neither():
    assert find_client_name("Madame Lefèvre", ["Claire Lefèvre", "Anne Lefèvre"]) is None


def test_title_separates_two_clients_of_the_same_surname():
    assert find_client_name("Madame Lefèvre", ["M. Lefèvre", "Mme Lefèvre"]) == "Mme Lefèvre"


def test_other_first_name_does_not_match():
    assert find_client_name("Anne Lefèvre", ["Claire Lefèvre"]) is None


@pytest.mark.parametrize(
    ("dictated_name", "name"), [("lefebvre", "Lefèvre"), ("renault", "Renaud"), ("henri", "Henry")]
)
def test_spoken_name_matches_another_spelling_of_its_sound(dictated_name, name):
    assert find_client_name(dictated_name, [name], is_spoken=True) == name


def test_spoken_name_of_two_homophones_matches_neither():
    assert find_client_name("dupont", ["Dupont", "Dupond"], is_spoken=True) is None


def test_typed_name_does_not_match_a_homophone():
    assert find_client_name("Dupont", ["Dupond"]) is None


def test_title_alone_does_not_match():
    assert find_client_name("Madame", ["Madame Lefèvre"]) is None
