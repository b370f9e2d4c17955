from datetime import UTC, datetime
from decimal import Decimal

import pytest

from aussitot.account.csv_format import format_cell, format_csv, to_euros


def test_file_has_the_format_of_french_excel():
    content = format_csv(["Nom", "Prix"], [("Société Exemple", to_euros(2250))])

    assert content.encode() == b"\xef\xbb\xbf" + "Nom;Prix\r\nSociété Exemple;22,50\r\n".encode()


@pytest.mark.parametrize("text", ["=1+1", "+33639981234", "-2+3", "@SOMME(A1)", "\t=1+1", "012345678", "1/2", "1E5"])
def test_text_that_a_spreadsheet_would_interpret_is_escaped(text):
    assert format_cell(text) == f"'{text}"


@pytest.mark.parametrize(
    ("cell", "expected"),
    [
        ("8 rue des Tanneurs", "8 rue des Tanneurs"),
        (to_euros(-123456), "-1234,56"),
        (to_euros(0), "0,00"),
        (Decimal("100.000").normalize(), "100"),
        (datetime(2026, 12, 31, 23, 30, tzinfo=UTC), "01/01/2027"),
        (None, ""),
    ],
)
def test_cell_is_written_in_french_notation(cell, expected):
    assert format_cell(cell) == expected
