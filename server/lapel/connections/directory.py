"""The member directory, in name order.

No single plan is fast for every search, and PostgreSQL cannot estimate a prefix well enough to
choose one. So a search first scans the next `SCAN_ROW_COUNT` names, which fills the page if matches
are common. Otherwise matches are rare, and it reads all of them from the GIN index and sorts them.
A first name is the exception: it can be common, yet absent from the scanned names. Its matches are
adjacent in name order, so a one-word search reads them from the name index instead.

The statements are built once, because building one costs more than executing it.
"""

import sys
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Subquery,
    Text,
    any_,
    bindparam,
    func,
    select,
    tuple_,
    union,
)
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.accounts.blocks import build_block_condition
from lapel.accounts.models import User
from lapel.connections.models import LATER_WORD_PREFIXES, WORD_PREFIXES
from lapel.connections.schemas import DirectoryEntry
from lapel.connections.visibility import (
    SELECT_DIRECTORY_IDS,
    can_browse_directory,
)
from lapel.errors import NotAllowedError
from lapel.pagination import Page, PageRequest, RowStatement, decode_cursor, encode_cursor
from lapel.search import SEARCH_QUERY

# Balances the two strategies for 100,000 members.
SCAN_ROW_COUNT = 1000
FIRST_PAGE_KEY = ("", UUID(int=0))
LAST_CHARACTER = chr(sys.maxunicode)

LAST_SORT_NAME = bindparam("last_sort_name", type_=Text)
CURSOR_KEY = tuple_(LAST_SORT_NAME, bindparam("last_id"))
QUERY_WORD = func.normalize_search_text(bindparam("query", type_=Text), type_=Text).collate("C")
HAS_INTEREST = User.interests.contains(bindparam("interests"))
SELECT_VISIBLE_KEYS = select(User.sort_name, User.id).where(User.directory_visible)
SELECT_LISTED_IDS = SELECT_DIRECTORY_IDS.where(
    ~build_block_condition(User.id, bindparam("viewer_id"))
)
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
    return statement.where(tuple_(*sort_key) > CURSOR_KEY).order_by(*sort_key)


def select_listed_ids(candidates: Subquery, *, requires_interest: bool = False) -> RowStatement:
    """Select a page of the listed members among `candidates`, which are in name order."""
    # A scalar subquery runs only until the page is full, whereas a join may read every membership.
    listed_id = SELECT_LISTED_IDS.where(User.id == candidates.c.id)
    if requires_interest:
        listed_id = listed_id.where(HAS_INTEREST)
    return (
        select(candidates.c.id)
        .where(listed_id.scalar_subquery().is_not(None))
        .order_by(candidates.c.sort_name, candidates.c.id)
        .limit(bindparam("row_count"))
    )


def select_entries(*id_statements: RowStatement) -> RowStatement:
    return (
        select(User.id, *ENTRY_COLUMNS)
        .where(User.id == any_(func.array(union(*id_statements).scalar_subquery())))
        .order_by(User.sort_name, User.id)
    )


def select_first_name_ids(*, has_interest: bool) -> RowStatement:
    """Select the names that start with the one word of the query."""
    start = func.greatest(QUERY_WORD, LAST_SORT_NAME)
    names = SELECT_VISIBLE_KEYS.where(User.sort_name.between(start, QUERY_WORD + LAST_CHARACTER))
    # OFFSET 0 keeps the index scan from starting at the cursor instead of at `start`.
    candidates = names.order_by(User.sort_name, User.id).offset(0).subquery()
    return select_listed_ids(candidates, requires_interest=has_interest).where(
        tuple_(*candidates.c) > CURSOR_KEY
    )


def select_indexed_ids(
    prefixes: ColumnElement[Any], *, has_query: bool, has_interest: bool
) -> RowStatement:
    statement = SELECT_VISIBLE_KEYS
    if has_query:
        statement = statement.where(prefixes.bool_op("@@")(func.to_exact_query(SEARCH_QUERY)))
    if has_interest:
        statement = statement.where(HAS_INTEREST)
    # MATERIALIZED hides the order and the cursor, which would make the planner read the name index.
    matches = statement.cte("matches").prefix_with("MATERIALIZED")
    # OFFSET 0 keeps the membership check after the sort.
    return select_listed_ids(sort_after_cursor(select(matches)).offset(0).subquery())


@cache
def build_unfiltered_scan() -> RowStatement:
    return sort_after_cursor(SELECT_LISTED_IDS.add_columns(*ENTRY_COLUMNS)).limit(
        bindparam("row_count")
    )


@cache
def build_name_scan(*, has_query: bool, has_interest: bool) -> RowStatement:
    names = SELECT_VISIBLE_KEYS.add_columns(User.search_vector, User.interests)
    candidates = sort_after_cursor(names).limit(bindparam("scan_row_count")).subquery()
    statement = select_listed_ids(candidates)
    if has_query:
        statement = statement.where(candidates.c.search_vector.bool_op("@@")(SEARCH_QUERY))
    if has_interest:
        statement = statement.where(candidates.c.interests.contains(bindparam("interests")))
    return select_entries(statement)


@cache
def build_index_lookup(*, is_one_word: bool, **filters: bool) -> RowStatement:
    """The result is empty if the name scan has reached the last name."""
    if is_one_word:
        statement = select_entries(
            select_first_name_ids(has_interest=filters["has_interest"]),
            select_indexed_ids(LATER_WORD_PREFIXES, **filters),
        )
    else:
        statement = select_entries(select_indexed_ids(WORD_PREFIXES, **filters))
    unscanned_names = sort_after_cursor(SELECT_VISIBLE_KEYS).offset(bindparam("scan_row_count"))
    return statement.where(unscanned_names.correlate(None).exists())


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
        "query": query.strip(),
        "interests": [interest.lower()] if interest else [],
        "last_sort_name": last_sort_name,
        "last_id": last_id,
        "row_count": limit + 1,
        "scan_row_count": SCAN_ROW_COUNT,
    }

    if any(filters.values()):
        rows = (await db.execute(build_name_scan(**filters), parameters)).all()
        if len(rows) <= limit:
            lookup = build_index_lookup(**filters, is_one_word=query.strip().isalpha())
            rows = (await db.execute(lookup, parameters)).all() or rows
    else:
        rows = (await db.execute(build_unfiltered_scan(), parameters)).all()

    last_row = rows[limit - 1] if len(rows) > limit else None
    return Page(
        items=[DirectoryEntry.model_validate(row._asdict()) for row in rows[:limit]],
        next_cursor=encode_cursor([last_row.sort_name, last_row.id]) if last_row else None,
    )
