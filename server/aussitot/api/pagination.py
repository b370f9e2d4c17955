"""Keyset pagination, newest first: the cost of a page does not depend on its depth."""

from collections.abc import Callable, Sequence
from datetime import UTC, datetime, timedelta
from typing import Any, Generic, TypeVar
from uuid import UUID

from pydantic import Field
from sqlalchemy import Select
from sqlalchemy.orm import Mapped
from sqlmodel import tuple_

from aussitot.api.schemas import ApiModel

EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
MICROSECOND = timedelta(microseconds=1)

SortKey = tuple[datetime, UUID]
ItemT = TypeVar("ItemT")
SelectT = TypeVar("SelectT", bound=Select[*tuple[Any, ...]])


class PageQuery(ApiModel):
    cursor: str | None = Field(default=None, pattern=r"^[0-9]{1,17}_[0-9a-f]{32}$")
    """The `nextCursor` of the previous page."""
    limit: int = Field(default=20, ge=1, le=100)


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


def encode_cursor(sort_key: SortKey) -> str:
    time, record_id = sort_key
    return f"{(time - EPOCH) // MICROSECOND}_{record_id.hex}"


def decode_cursor(cursor: str) -> SortKey:
    microsecond_count, record_id = cursor.split("_")
    return EPOCH + int(microsecond_count) * MICROSECOND, UUID(record_id)


def select_page(
    statement: SelectT, query: PageQuery, time_column: Mapped[datetime], id_column: Mapped[UUID]
) -> SelectT:
    """Restrict `statement` to one page plus one row, which tells `create_page` that another page follows."""
    if query.cursor is not None:
        statement = statement.where(tuple_(time_column, id_column) < decode_cursor(query.cursor))
    return statement.order_by(time_column.desc(), id_column.desc()).limit(query.limit + 1)


def create_page(items: Sequence[ItemT], query: PageQuery, get_sort_key: Callable[[ItemT], SortKey]) -> Page[ItemT]:
    page_items = list(items[: query.limit])
    next_cursor = encode_cursor(get_sort_key(page_items[-1])) if len(items) > query.limit else None
    return Page(items=page_items, next_cursor=next_cursor)
