from collections.abc import Callable, Sequence
from typing import Any

from sqlalchemy import ColumnElement, Row, SQLColumnExpression, func
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.csv_writing import serialize_csv, serialize_csv_rows
from lapel.pagination import RowStatement

BATCH_SIZE = 500

ExportRow = Row[*tuple[Any, ...]]


def format_local_time(instant: SQLColumnExpression[Any], time_zone_name: str) -> ColumnElement[str]:
    """Format `instant` without an offset, because Excel reads a time that has one as text."""
    return func.to_char(func.timezone(time_zone_name, instant), "YYYY-MM-DD HH24:MI:SS")


async def serialize_query(
    db: AsyncSession,
    header: Sequence[str],
    statement: RowStatement,
    build_cells: Callable[[ExportRow], Sequence[object]] = tuple,
) -> str:
    """Return the rows of `statement` as CSV. Other requests run between the batches.

    The file is completed before it is sent, so that a slow download holds no connection.
    """
    parts = [serialize_csv(header, [])]
    result = await db.stream(statement.execution_options(yield_per=BATCH_SIZE))
    async for rows in result.partitions():
        parts.append(serialize_csv_rows(map(build_cells, rows)))
    return "".join(parts)
