from collections import Counter
from datetime import date
from typing import NamedTuple

from dateutil.relativedelta import relativedelta
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.dashboard.months import list_month_boundaries
from lapel.dashboard.schemas import MemberStatistics, MonthlyValue
from lapel.memberships.models import Membership
from lapel.memberships.status import MembershipStatus, compute_status


class ExpiryGroup(NamedTuple):
    """The memberships that share `expiry_date`, which is None for lifetime ones."""

    status: MembershipStatus
    expiry_date: date | None
    total_count: int
    # Started in this month.
    new_count: int
    # Started at least one year ago.
    established_count: int


async def list_expiry_groups(db: AsyncSession, today: date) -> list[ExpiryGroup]:
    """Group the memberships that were active at some time within the last year."""
    year_ago = today - relativedelta(years=1)
    rows = await db.execute(
        select(
            Membership.expiry_date,
            func.count(),
            func.count().filter(Membership.start_date >= today.replace(day=1)),
            func.count().filter(Membership.start_date <= year_ago),
        )
        .where(~Membership.is_pending)
        .group_by(Membership.expiry_date)
        .order_by(Membership.expiry_date)
    )
    return [
        ExpiryGroup(
            compute_status(is_pending=False, expiry_date=row.expiry_date, today=today), *row
        )
        for row in rows
        if row.expiry_date is None or row.expiry_date >= year_ago
    ]


def compute_renewal_rate(groups: list[ExpiryGroup]) -> float | None:
    """Return the share of the annual memberships of one year ago that is active today.

    This reads dates and not payments, so it also covers renewals made before an import.
    """
    counts_by_status = Counter[MembershipStatus]()
    for group in groups:
        if group.expiry_date:
            counts_by_status[group.status] += group.established_count
    due_count = counts_by_status.total()
    return counts_by_status[MembershipStatus.ACTIVE] / due_count if due_count else None


def count_renewals_due(active_groups: list[ExpiryGroup], today: date) -> list[MonthlyValue]:
    counts_by_month = Counter[date]()
    for group in active_groups:
        if group.expiry_date:
            counts_by_month[group.expiry_date.replace(day=1)] += group.total_count
    months = list_month_boundaries(today, first_month_offset=0)[:-1]
    return [MonthlyValue(month=month, value=counts_by_month[month]) for month in months]


async def compute_member_statistics(db: AsyncSession, today: date) -> MemberStatistics:
    groups = await list_expiry_groups(db, today)
    active_groups = [group for group in groups if group.status == MembershipStatus.ACTIVE]
    grace_groups = [group for group in groups if group.status == MembershipStatus.GRACE]
    return MemberStatistics(
        active_count=sum(group.total_count for group in active_groups),
        new_count=sum(group.new_count for group in active_groups),
        grace_count=sum(group.total_count for group in grace_groups),
        renewal_rate=compute_renewal_rate(groups),
        renewals_due=count_renewals_due(active_groups, today),
    )
