"""The engine, transactions and column types."""

from collections.abc import Iterator
from contextlib import contextmanager
from enum import StrEnum
from typing import Any

from sqlalchemy import Engine, Enum, make_url
from sqlmodel import Session, SQLModel, create_engine

POOL_SIZE = 10

SQLModel.metadata.naming_convention = {
    "pk": "pk_%(table_name)s",
    "fk": "fk_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
}


class Table(SQLModel):
    """Base of every table model. Importing it guarantees that the naming convention is set first."""


def create_database_engine(database_url: str) -> Engine:
    return create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        pool_size=POOL_SIZE,
        pool_pre_ping=True,
        hide_parameters=True,
    )


@contextmanager
def open_transaction(engine: Engine) -> Iterator[Session]:
    """Yield a session that commits on success and rolls back on an exception."""
    with Session(engine, expire_on_commit=False) as session, session.begin():
        yield session


def create_enum_type(enum_class: type[StrEnum]) -> Any:
    """Return an `sa_type` that stores the values of `enum_class` as text under a check constraint."""
    return Enum(
        enum_class,
        native_enum=False,
        create_constraint=True,
        length=40,
        values_callable=lambda members: [member.value for member in members],
    )
