import pkgutil
from importlib import import_module
from typing import Literal

from alembic import context
from alembic.autogenerate.api import AutogenContext
from sqlalchemy import TypeDecorator

import aussitot
from aussitot.config import DatabaseSettings
from aussitot.database import Table, create_database_engine


def import_table_models() -> None:
    for module in pkgutil.walk_packages(aussitot.__path__, prefix="aussitot."):
        if module.name.endswith(".models"):
            import_module(module.name)


def is_application_object(name: str | None, object_type: str, _parent_names: object) -> bool:
    """Leave procrastinate's tables to its own migration scripts."""
    return not (object_type == "table" and name is not None and name.startswith("procrastinate_"))


def render_column_type(item_type: str, item: object, _context: AutogenContext) -> str | Literal[False]:
    """Write decorated column types as the SQLAlchemy types under them, so that migrations outlive the decorators."""
    if item_type == "type" and isinstance(item, TypeDecorator):
        return f"sa.{item.impl!r}"
    return False


import_table_models()
database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
engine = create_database_engine(database_url)
with engine.connect() as connection:
    context.configure(
        connection=connection,
        target_metadata=Table.metadata,
        include_name=is_application_object,
        render_item=render_column_type,
    )
    with context.begin_transaction():
        context.run_migrations()
engine.dispose()
