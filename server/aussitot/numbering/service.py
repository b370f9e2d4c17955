from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, select

from aussitot.numbering.models import NumberCounter, NumberSeries


def is_series_started(session: Session, company_id: UUID, series: NumberSeries) -> bool:
    statement = select(NumberCounter.year).where(NumberCounter.company_id == company_id, NumberCounter.series == series)
    return session.exec(statement).first() is not None


def allocate_number(
    session: Session, company_id: UUID, series: NumberSeries, year: int, first_sequence: int = 1
) -> str:
    """Return the next number of the series, such as `D-2027-0042`.

    The counter row stays locked until the transaction ends, so a rollback leaves no gap. `first_sequence`
    applies to the company's very first number of the series; later years start at 1.
    """
    initial_sequence = 1 if is_series_started(session, company_id, series) else first_sequence
    statement = (
        insert(NumberCounter)
        .values(company_id=company_id, series=series, year=year, last_sequence=initial_sequence)
        .on_conflict_do_update(
            index_elements=["company_id", "series", "year"], set_={"last_sequence": NumberCounter.last_sequence + 1}
        )
        .returning(col(NumberCounter.last_sequence))
    )
    sequence = session.scalars(statement).one()
    return f"{series}-{year}-{sequence:04d}"
