"""Keyset pagination. A cursor is the sort key of the previous page's last row."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from functools import cache, lru_cache
from types import GenericAlias
from typing import Any, Generic, TypeVar

from pydantic import TypeAdapter
from pydantic_core import to_json
from sqlalchemy import ColumnElement, Row, Select, bindparam, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import QueryableAttribute

from lapel.database import inline_constant
from lapel.errors import InvalidInputError
from lapel.schemas import ResponseSchema

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 100

ItemT = TypeVar("ItemT", bound=ResponseSchema)
RowStatement = Select[*tuple[Any, ...]]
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


@lru_cache(maxsize=256)
def build_page_statement(
    statement: RowStatement, sort_key: SortKey, limit: int, *, is_descending: bool, has_cursor: bool
) -> RowStatement:
    """Add the order, the limit and the parameters `cursor_0`, `cursor_1`, ... to `statement`.

    SQLAlchemy traverses each new statement to derive its cache key, which can cost more than the
    query. A `statement` that is built once gets the same result here, and is traversed once.
    """
    if has_cursor:
        row_key = tuple_(*sort_key)
        cursor_key = tuple_(
            *(bindparam(f"cursor_{index}", type_=key.type) for index, key in enumerate(sort_key))
        )
        statement = statement.where(row_key < cursor_key if is_descending else row_key > cursor_key)
    return (
        statement.add_columns(*sort_key)
        .order_by(*(column.desc() if is_descending else column for column in sort_key))
        .limit(inline_constant(limit))
    )


async def fetch_page_rows(
    db: AsyncSession,
    statement: RowStatement,
    page_request: PageRequest,
    *,
    sort_key: SortKey,
    is_descending: bool = False,
    parameters: Mapping[str, object] | None = None,
) -> tuple[Sequence[Row[*tuple[Any, ...]]], str | None]:
    """Return one page of rows of `statement`, and the cursor of the next page.

    `sort_key` must be unique and not null. Its columns are appended to each row.
    """
    all_parameters = dict(parameters or {})
    if page_request.cursor:
        value_types = tuple(column.type.python_type for column in sort_key)
        for index, value in enumerate(decode_cursor(page_request.cursor, value_types)):
            all_parameters[f"cursor_{index}"] = value

    page_statement = build_page_statement(
        statement,
        tuple(sort_key),
        page_request.limit + 1,
        is_descending=is_descending,
        has_cursor=bool(page_request.cursor),
    )
    rows = (await db.execute(page_statement, all_parameters)).all()
    page_rows = rows[: page_request.limit]
    has_next_page = len(rows) > len(page_rows)
    return page_rows, encode_cursor(page_rows[-1][-len(sort_key) :]) if has_next_page else None


def validate_rows(
    rows: Sequence[Row[*tuple[Any, ...]]], item_schema: type[ItemT], sort_key_length: int
) -> list[ItemT]:
    column_names = rows[0]._fields if rows else ()
    if len(column_names) == sort_key_length + 1:
        return [item_schema.model_validate(row[0]) for row in rows]
    # `Row._asdict` takes three times as long as the validation.
    return [item_schema.model_validate(dict(zip(column_names, row, strict=True))) for row in rows]


async def fetch_page(
    db: AsyncSession,
    statement: RowStatement,
    page_request: PageRequest,
    *,
    item_schema: type[ItemT],
    sort_key: SortKey,
    is_descending: bool = False,
    parameters: Mapping[str, object] | None = None,
) -> Page[ItemT]:
    """Return the rows of `fetch_page_rows` as items of `item_schema`.

    `statement` selects either one entity or columns named like the fields of `item_schema`.
    """
    rows, next_cursor = await fetch_page_rows(
        db,
        statement,
        page_request,
        sort_key=sort_key,
        is_descending=is_descending,
        parameters=parameters,
    )
    return Page(items=validate_rows(rows, item_schema, len(sort_key)), next_cursor=next_cursor)
