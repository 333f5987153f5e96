"""The list of every person, with or without a membership, that staff search."""

from collections.abc import Iterator
from uuid import UUID

from sqlalchemy import ColumnElement, Select, any_, func, or_, select, true, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from lapel.accounts.models import User
from lapel.memberships.member_numbers import parse_member_number
from lapel.memberships.models import Membership, MembershipTier
from lapel.memberships.renewal_dates import RENEWAL_PERIOD
from lapel.memberships.staff_schemas import MemberFilter, MemberSummary
from lapel.memberships.status import MEMBERSHIP_STATUS, STATUS_CONDITIONS
from lapel.organization.service import CURRENT_DATE
from lapel.pagination import Page, PageRequest, SortKey, decode_cursor, fetch_page
from lapel.search import match_search_query

SCAN_ROW_COUNT = 2000
SORT_KEY: SortKey = [User.sort_name, User.id]
# Ordering by an expression keeps the planner from scanning the whole name index.
UNINDEXED_NAME = (User.sort_name + "").label("unindexed_name")
# Excludes deleted users, and guests whom staff admitted without an address.
HAS_ACCOUNT = User.email.is_not(None)

FILTER_CONDITIONS: dict[MemberFilter, ColumnElement[bool]] = {
    **{MemberFilter(status): condition for status, condition in STATUS_CONDITIONS.items()},
    MemberFilter.RENEWAL_DUE: Membership.expiry_date.between(
        CURRENT_DATE, CURRENT_DATE + RENEWAL_PERIOD.days
    ),
    MemberFilter.NON_MEMBER: Membership.user_id.is_(None),
    MemberFilter.STAFF: User.has_staff_role == true(),
    MemberFilter.SUSPENDED: User.suspended_at.is_not(None),
}
RARE_FILTERS = {MemberFilter.PENDING, MemberFilter.STAFF, MemberFilter.SUSPENDED}

SELECT_SUMMARIES = (
    select(
        User.id,
        User.name,
        User.title,
        User.company,
        User.photo_image_id,
        User.email,
        User.has_staff_role,
        User.suspended_at,
        Membership.member_number,
        Membership.expiry_date,
        MembershipTier.name.label("tier"),
        MEMBERSHIP_STATUS.label("status"),
    )
    .outerjoin_from(User, Membership)
    .outerjoin(MembershipTier)
)


def build_search_condition(query: str) -> ColumnElement[bool]:
    """Match words of the name, company or email, or a whole member number."""
    membership = aliased(Membership)
    number = parse_member_number(query)
    has_number = (
        membership.member_number.in_([query, query.upper(), query.lower()])
        if number is None
        else membership.numeric_member_number == number
    )
    # Unlike IN with a subquery, = ANY with an array can use an index inside an OR.
    user_ids = func.array(select(membership.user_id).where(has_number).scalar_subquery())
    return or_(match_search_query(User.staff_search_vector, query), User.id == any_(user_ids))


def select_remaining_ids(cursor: str | None) -> Select[UUID]:
    statement = select(User.id).outerjoin(Membership).where(HAS_ACCOUNT).correlate(None)
    if cursor:
        statement = statement.where(tuple_(*SORT_KEY) > decode_cursor(cursor, (str, UUID)))
    return statement


def select_nearby_matches(condition: ColumnElement[bool], cursor: str | None) -> Select[UUID]:
    """Select the matches among the next `SCAN_ROW_COUNT` names."""
    candidates = (
        select_remaining_ids(cursor)
        .add_columns(User.sort_name, condition.label("is_match"))
        .order_by(*SORT_KEY)
        .limit(SCAN_ROW_COUNT)
        .subquery()
    )
    return (
        select(candidates.c.id)
        .where(candidates.c.is_match)
        .order_by(candidates.c.sort_name, candidates.c.id)
    )


def select_all_matches(condition: ColumnElement[bool], cursor: str | None) -> Select[UUID]:
    return select_remaining_ids(cursor).where(condition).order_by(UNINDEXED_NAME, User.id)


def filter_sorted_matches(matches: Select[UUID], condition: ColumnElement[bool]) -> Select[UUID]:
    """Test `condition` only until the page is full, whereas a join reads every membership."""
    candidates = matches.add_columns(UNINDEXED_NAME).offset(0).subquery()
    accepted_id = select_remaining_ids(None).where(User.id == candidates.c.id, condition)
    return (
        select(candidates.c.id)
        .where(accepted_id.correlate(candidates).scalar_subquery().is_not(None))
        .order_by(candidates.c.unindexed_name, candidates.c.id)
    )


def list_search_strategies(
    query: str, member_filter: MemberFilter | None, cursor: str | None
) -> Iterator[Select[UUID]]:
    """Common matches fill the page from nearby names. Rare ones are few enough to sort."""
    search_condition = build_search_condition(query) if query else true()
    filter_condition = FILTER_CONDITIONS[member_filter] if member_filter else true()
    yield select_nearby_matches(search_condition & filter_condition, cursor)
    if query and member_filter and member_filter not in RARE_FILTERS:
        yield filter_sorted_matches(select_all_matches(search_condition, cursor), filter_condition)
    elif query or member_filter:
        yield select_all_matches(search_condition & filter_condition, cursor)


async def list_members(
    db: AsyncSession, page_request: PageRequest, query: str, member_filter: MemberFilter | None
) -> Page[MemberSummary]:
    for user_ids in list_search_strategies(query.strip(), member_filter, page_request.cursor):
        statement = SELECT_SUMMARIES.where(User.id.in_(user_ids.limit(page_request.limit + 1)))
        page = await fetch_page(
            db, statement, page_request, item_schema=MemberSummary, sort_key=SORT_KEY
        )
        if page.next_cursor:
            break
    return page
