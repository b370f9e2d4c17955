import pytest

from aussitot.dictation.client_matching import ParsedName, find_client_id


def find_client_name(dictated_name, names):
    return find_client_id(dictated_name, {name: ParsedName.from_text(name) for name in names})


@pytest.mark.parametrize("name", ["Claire Lefèvre", "LEFEVRE Claire", "Mme Lefèvre", "M. et Mme Lefèvre"])
def test_surname_matches_whatever_the_case_accents_and_word_order(name):
    assert find_client_name("Madame Lefèvre", [name, "Paul Martin"]) == name


def test_surname_of_two_clients_matches_neither():
    assert find_client_name("Madame Lefèvre", ["Claire Lefèvre", "Anne Lefèvre"]) is None


def test_title_separates_two_clients_of_the_same_surname():
    assert find_client_name("Madame Lefèvre", ["M. Lefèvre", "Mme Lefèvre"]) == "Mme Lefèvre"


def test_other_first_name_does_not_match():
    assert find_client_name("Anne Lefèvre", ["Claire Lefèvre"]) is None


def test_title_alone_does_not_match():
    assert find_client_name("Madame", ["Madame Lefèvre"]) is None
