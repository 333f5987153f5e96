"""Declarative base, shared column types and engine construction."""

from collections.abc import Iterable, Mapping
from datetime import datetime
from enum import StrEnum
from typing import Annotated, Any, ClassVar
from uuid import UUID, uuid4

from sqlalchemy import (
    ColumnElement,
    DateTime,
    Enum,
    MetaData,
    SQLColumnExpression,
    Text,
    Uuid,
    any_,
    literal,
    literal_column,
    text,
)
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)
from sqlalchemy.orm import DeclarativeBase, mapped_column

from lapel.clock import get_current_time

POOL_SIZE = 10
POOL_TIMEOUT_SECONDS = 14
CONNECT_TIMEOUT_SECONDS = 10
# The app gives up after 15 s. A longer wait would only keep a connection from other requests.
LOCK_TIMEOUT_SECONDS = 14
# The service has more distinct statements than the default sizes of 100 and 500 hold.
PREPARED_STATEMENT_CACHE_SIZE = 300
COMPILED_STATEMENT_CACHE_SIZE = 1500

SessionFactory = async_sessionmaker[AsyncSession]

# The server defaults serve bulk statements such as INSERT ... SELECT and COPY.
PrimaryKey = Annotated[
    UUID, mapped_column(primary_key=True, default=uuid4, server_default=text("gen_random_uuid()"))
]
CreatedAt = Annotated[
    datetime, mapped_column(default=get_current_time, server_default=text("now()"))
]
RandomToken = Annotated[
    str,
    mapped_column(unique=True, server_default=text("replace(gen_random_uuid()::text, '-', '')")),
]
FalseByDefault = Annotated[bool, mapped_column(default=False, server_default="false")]
EmptyText = Annotated[str, mapped_column(default="", server_default="")]
TextArray = Annotated[list[str], mapped_column(ARRAY(Text), default=list, server_default="{}")]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar = {
        str: Text,
        datetime: DateTime(timezone=True),
        dict[str, Any]: JSONB,
        StrEnum: Enum(
            StrEnum,
            native_enum=False,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


def assign_columns(row: Base, values: Mapping[str, object]) -> None:
    for column_name, value in values.items():
        setattr(row, column_name, value)


def create_database_engine(database_url: str) -> AsyncEngine:
    # asyncpg parses the URL itself, so that libpq parameters such as `sslmode` apply.
    return create_async_engine(
        "postgresql+asyncpg://",
        connect_args={
            "dsn": database_url,
            "timeout": CONNECT_TIMEOUT_SECONDS,
            "server_settings": {"jit": "off", "lock_timeout": f"{LOCK_TIMEOUT_SECONDS}s"},
            "prepared_statement_cache_size": PREPARED_STATEMENT_CACHE_SIZE,
        },
        pool_size=POOL_SIZE,
        max_overflow=0,
        # The connection that was used last is the likeliest to have a statement prepared.
        pool_use_lifo=True,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        query_cache_size=COMPILED_STATEMENT_CACHE_SIZE,
        hide_parameters=True,
    )


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    return async_sessionmaker(engine, expire_on_commit=False)


def match_ids(column: SQLColumnExpression[UUID], ids: Iterable[UUID]) -> ColumnElement[bool]:
    """Like `column.in_(ids)`, but with one parameter, because a statement takes at most 32,767."""
    return column == any_(literal(list(ids), ARRAY(Uuid)))


def inline_constant(value: int | StrEnum) -> ColumnElement[Any]:
    """Write `value` into the SQL text instead of binding it.

    PostgreSQL cannot estimate a bound limit or status, so it would plan each execution anew.
    """
    return literal_column(f"'{value}'" if isinstance(value, StrEnum) else f"{value:d}")
