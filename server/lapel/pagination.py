"""Keyset pagination. A cursor is the sort key of the previous page's last row."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache
from types import GenericAlias
from typing import Any, Generic, TypeVar

from pydantic import TypeAdapter
from pydantic_core import to_json
from sqlalchemy import ColumnElement, Select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import QueryableAttribute

from lapel.errors import InvalidInputError
from lapel.schemas import ResponseSchema

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 100

ItemT = TypeVar("ItemT", bound=ResponseSchema)
SortKey = Sequence[ColumnElement[Any] | QueryableAttribute[Any]]


@dataclass(frozen=True)
class PageRequest:
    cursor: str | None = None
    limit: int = DEFAULT_PAGE_SIZE


class Page(ResponseSchema, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


def encode_cursor(sort_values: Sequence[object]) -> str:
    return urlsafe_b64encode(to_json(sort_values)).decode()


@cache
def get_cursor_adapter(value_types: tuple[type, ...]) -> TypeAdapter[tuple[Any, ...]]:
    return TypeAdapter(GenericAlias(tuple, value_types))


def decode_cursor(cursor: str, value_types: tuple[type, ...]) -> tuple[Any, ...]:
    try:
        return get_cursor_adapter(value_types).validate_json(urlsafe_b64decode(cursor))
    except ValueError:
        raise InvalidInputError("invalid_cursor", "Reload the list.", field="cursor") from None


async def fetch_page(
    db: AsyncSession,
    statement: Select[*tuple[Any, ...]],
    page_request: PageRequest,
    *,
    item_schema: type[ItemT],
    sort_key: SortKey,
    is_descending: bool = False,
) -> Page[ItemT]:
    """Return one page of `statement`, ordered by `sort_key`, which must be unique and not null.

    `statement` selects either one entity or columns named like the fields of `item_schema`.
    """
    if page_request.cursor:
        value_types = tuple(column.type.python_type for column in sort_key)
        cursor_values = decode_cursor(page_request.cursor, value_types)
        row_key = tuple_(*sort_key)
        statement = statement.where(
            row_key < cursor_values if is_descending else row_key > cursor_values
        )

    result = await db.execute(
        statement.add_columns(*sort_key)
        .order_by(*(column.desc() if is_descending else column for column in sort_key))
        .limit(page_request.limit + 1)
    )
    rows = result.all()
    page_rows = rows[: page_request.limit]
    has_next_page = len(rows) > len(page_rows)
    selects_entity = len(result.keys()) == len(sort_key) + 1
    return Page(
        items=[item_schema.model_validate(row[0] if selects_entity else row) for row in page_rows],
        next_cursor=encode_cursor(page_rows[-1][-len(sort_key) :]) if has_next_page else None,
    )
