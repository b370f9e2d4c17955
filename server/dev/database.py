"""Creates, migrates and drops development and test databases on the server that DATABASE_URL names."""

import os
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import make_url

DEFAULT_DATABASE_URL = "postgresql:///aussitot_dev"
ALEMBIC_CONFIG_PATH = Path(__file__).parent.parent / "alembic.ini"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def connect_to_server(database_url: str) -> psycopg.Connection:
    try:
        return psycopg.connect(database_url, dbname="postgres", autocommit=True, connect_timeout=5)
    except psycopg.OperationalError as error:
        reason = str(error).splitlines()[0]
        sys.exit(f"PostgreSQL is unreachable at DATABASE_URL={make_url(database_url)}: {reason}")


def get_database_name(database_url: str) -> str:
    return make_url(database_url).database or ""


def create_database(database_url: str) -> None:
    """Create the database unless it exists."""
    name = get_database_name(database_url)
    with connect_to_server(database_url) as connection:
        if connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone() is None:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


def drop_database(database_url: str) -> None:
    name = sql.Identifier(get_database_name(database_url))
    with connect_to_server(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE {} WITH (FORCE)").format(name))


def create_alembic_config(database_url: str) -> Config:
    return Config(ALEMBIC_CONFIG_PATH, attributes={"database_url": database_url})


def prepare_database(database_url: str) -> None:
    create_database(database_url)
    command.upgrade(create_alembic_config(database_url), "head")


@contextmanager
def open_temporary_database() -> Iterator[str]:
    """Yield the address of a new migrated database, and drop it afterwards."""
    url = make_url(get_database_url()).set(database=f"aussitot_temporary_{uuid4().hex}")
    database_url = url.render_as_string(hide_password=False)
    prepare_database(database_url)
    try:
        yield database_url
    finally:
        drop_database(database_url)
