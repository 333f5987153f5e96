"""The list of every person, with or without a membership, that staff search."""

from sqlalchemy import ColumnElement, any_, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from lapel.accounts.models import User
from lapel.memberships.member_numbers import parse_member_number
from lapel.memberships.models import Membership, MembershipTier
from lapel.memberships.renewal_dates import RENEWAL_PERIOD
from lapel.memberships.staff_schemas import MemberFilter, MemberSummary
from lapel.memberships.status import MEMBERSHIP_STATUS, STATUS_CONDITIONS
from lapel.organization.service import CURRENT_DATE
from lapel.pagination import Page, PageRequest, fetch_page
from lapel.search import match_search_query

FILTER_CONDITIONS: dict[MemberFilter, ColumnElement[bool]] = {
    **{MemberFilter(status): condition for status, condition in STATUS_CONDITIONS.items()},
    MemberFilter.RENEWAL_DUE: Membership.expiry_date.between(
        CURRENT_DATE, CURRENT_DATE + RENEWAL_PERIOD.days
    ),
    MemberFilter.NON_MEMBER: Membership.user_id.is_(None),
    MemberFilter.STAFF: User.has_staff_role.is_(True),
    MemberFilter.SUSPENDED: User.suspended_at.is_not(None),
}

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
    .where(User.deleted_at.is_(None))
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


async def list_members(
    db: AsyncSession, page_request: PageRequest, query: str, member_filter: MemberFilter | None
) -> Page[MemberSummary]:
    statement = SELECT_SUMMARIES
    if query.strip():
        statement = statement.where(build_search_condition(query.strip()))
    if member_filter:
        statement = statement.where(FILTER_CONDITIONS[member_filter])
    return await fetch_page(
        db, statement, page_request, item_schema=MemberSummary, sort_key=[User.sort_name, User.id]
    )
