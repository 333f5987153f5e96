"""The member directory, in name order.

No single plan is fast for every search, and PostgreSQL cannot estimate a prefix well enough to
choose one. So a search first scans the next `SCAN_ROW_COUNT` names, which fills the page if matches
are common. Otherwise matches are rare, and it reads all of them from the GIN index and sorts them.

The statements are built once, because building one costs more than executing it.
"""

from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, Subquery, Text, any_, bindparam, func, select, tuple_
from sqlalchemy.dialects.postgresql import TSQUERY
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.accounts.models import User
from lapel.connections.schemas import DirectoryEntry
from lapel.connections.visibility import (
    SELECT_DIRECTORY_IDS,
    build_not_blocked_condition,
    can_browse_directory,
)
from lapel.errors import NotAllowedError
from lapel.pagination import Page, PageRequest, decode_cursor, encode_cursor

# Balances the two strategies for 100,000 members: the square root of page size times row count.
SCAN_ROW_COUNT = 1500
FIRST_PAGE_KEY = ("", UUID(int=0))

RowStatement = Select[*tuple[Any, ...]]

# As a subquery it is evaluated once, also in a generic plan.
SEARCH_QUERY = select(
    func.to_search_query(bindparam("query", type_=Text), type_=TSQUERY)
).scalar_subquery()
SELECT_VISIBLE_KEYS = select(User.sort_name, User.id).where(User.directory_visible)
SELECT_LISTED_IDS = SELECT_DIRECTORY_IDS.where(build_not_blocked_condition(bindparam("viewer_id")))
ENTRY_COLUMNS = (
    User.sort_name,
    User.name,
    User.title,
    User.company,
    User.photo_image_id,
    User.interests,
)


def sort_after_cursor(statement: RowStatement) -> RowStatement:
    sort_key = statement.selected_columns.sort_name, statement.selected_columns.id
    cursor_key = tuple_(bindparam("last_sort_name"), bindparam("last_id"))
    return statement.where(tuple_(*sort_key) > cursor_key).order_by(*sort_key)


def select_listed_page(candidates: Subquery, *conditions: ColumnElement[bool]) -> RowStatement:
    """Select a page of the listed members among `candidates`, which are in name order."""
    # A scalar subquery runs only until the page is full, whereas a join may read every membership.
    listed_id = SELECT_LISTED_IDS.where(User.id == candidates.c.id).scalar_subquery()
    page_ids = (
        select(candidates.c.id)
        .where(*conditions, listed_id.is_not(None))
        .order_by(candidates.c.sort_name, candidates.c.id)
        .limit(bindparam("row_count"))
    )
    return (
        select(User.id, *ENTRY_COLUMNS)
        .where(User.id == any_(func.array(page_ids.scalar_subquery())))
        .order_by(User.sort_name, User.id)
    )


@cache
def build_unfiltered_scan() -> RowStatement:
    return sort_after_cursor(SELECT_LISTED_IDS.add_columns(*ENTRY_COLUMNS)).limit(
        bindparam("row_count")
    )


@cache
def build_name_scan(*, has_query: bool, has_interest: bool) -> RowStatement:
    statement = SELECT_VISIBLE_KEYS.add_columns(User.search_vector, User.interests)
    candidates = sort_after_cursor(statement).limit(SCAN_ROW_COUNT).subquery()
    conditions: list[ColumnElement[bool]] = []
    if has_query:
        conditions.append(candidates.c.search_vector.bool_op("@@")(SEARCH_QUERY))
    if has_interest:
        conditions.append(candidates.c.interests.contains(bindparam("interests")))
    return select_listed_page(candidates, *conditions)


@cache
def build_index_lookup(*, has_query: bool, has_interest: bool) -> RowStatement:
    statement = SELECT_VISIBLE_KEYS
    if has_query:
        prefixes = func.expand_prefixes(User.search_vector)
        statement = statement.where(prefixes.bool_op("@@")(func.to_exact_query(SEARCH_QUERY)))
    if has_interest:
        statement = statement.where(User.interests.contains(bindparam("interests")))
    # MATERIALIZED hides the order and the cursor, which would make the planner read the name index.
    matches = statement.cte("matches").prefix_with("MATERIALIZED")
    # OFFSET 0 keeps the membership check after the sort.
    return select_listed_page(sort_after_cursor(select(matches)).offset(0).subquery())


async def search_directory(
    db: AsyncSession, viewer: User, page_request: PageRequest, query: str, interest: str | None
) -> Page[DirectoryEntry]:
    if not await can_browse_directory(db, viewer):
        raise NotAllowedError("membership_required", "The directory is for members.")

    cursor, limit = page_request.cursor, page_request.limit
    last_sort_name, last_id = decode_cursor(cursor, (str, UUID)) if cursor else FIRST_PAGE_KEY
    filters = {"has_query": bool(query.strip()), "has_interest": bool(interest)}
    parameters = {
        "viewer_id": viewer.id,
        "query": query,
        "interests": [interest.lower()] if interest else [],
        "last_sort_name": last_sort_name,
        "last_id": last_id,
        "row_count": limit + 1,
    }

    if any(filters.values()):
        rows = (await db.execute(build_name_scan(**filters), parameters)).all()
        if len(rows) <= limit:
            rows = (await db.execute(build_index_lookup(**filters), parameters)).all()
    else:
        rows = (await db.execute(build_unfiltered_scan(), parameters)).all()

    last_row = rows[limit - 1] if len(rows) > limit else None
    return Page(
        items=[DirectoryEntry.model_validate(row._asdict()) for row in rows[:limit]],
        next_cursor=encode_cursor([last_row.sort_name, last_row.id]) if last_row else None,
    )
