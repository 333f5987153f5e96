"""Word-prefix search that ignores letter case, accents and punctuation.

The first migration defines the SQL functions `normalize_search_text`, `to_search_vector` and
`to_search_query`.
"""

from sqlalchemy import (
    ColumnElement,
    Computed,
    SQLColumnExpression,
    Text,
    bindparam,
    func,
    select,
    true,
)
from sqlalchemy.dialects.postgresql import TSQUERY, TSVECTOR
from sqlalchemy.orm import MappedColumn, mapped_column

# The parameter `query`, for a statement that is built once. As a subquery it is evaluated once,
# also in a generic plan.
SEARCH_QUERY = select(
    func.to_search_query(bindparam("query", type_=Text), type_=TSQUERY)
).scalar_subquery()


def create_search_column(*text_expressions: str) -> MappedColumn[str]:
    """Declare a generated `tsvector` column over the SQL expressions `text_expressions`."""
    expression = f"to_search_vector({', '.join(text_expressions)})"
    return mapped_column(TSVECTOR, Computed(expression, persisted=True), deferred_raiseload=True)


def match_search_query(search_vector: SQLColumnExpression[str], query: str) -> ColumnElement[bool]:
    """Require each word of `query` to be the prefix of a word. A blank `query` matches all rows."""
    if not query.strip():
        return true()
    return search_vector.bool_op("@@")(func.to_search_query(query))
