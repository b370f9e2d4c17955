import pytest
from sqlmodel import Session

from aussitot.database import open_transaction
from aussitot.numbering.models import NumberSeries
from aussitot.numbering.service import allocate_number


@pytest.fixture
def commit_number(engine, company_id):
    def commit_next_number(series=NumberSeries.QUOTE, year=2027, first_sequence=1):
        with open_transaction(engine) as session:
            return allocate_number(session, company_id, series, year, first_sequence)

    return commit_next_number


def test_numbers_are_consecutive(commit_number):
    assert [commit_number(), commit_number()] == ["D-2027-0001", "D-2027-0002"]


def test_each_series_has_its_own_sequence(commit_number):
    commit_number()

    assert commit_number(NumberSeries.INVOICE) == "F-2027-0001"


def test_first_sequence_applies_to_the_first_year_only(commit_number):
    numbers = [commit_number(year=year, first_sequence=42) for year in (2027, 2027, 2028)]

    assert numbers == ["D-2027-0042", "D-2027-0043", "D-2028-0001"]


def test_rollback_leaves_no_gap(engine, company_id, commit_number):
    with Session(engine) as session:
        allocate_number(session, company_id, NumberSeries.QUOTE, 2027)
        session.rollback()

    assert commit_number() == "D-2027-0001"
