from datetime import date
from itertools import pairwise

from dateutil.relativedelta import relativedelta
from sqlalchemy import ColumnElement, and_, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.dashboard.months import list_month_boundaries
from lapel.dashboard.schemas import MemberStatistics, MonthlyValue
from lapel.memberships.models import Membership
from lapel.memberships.status import STATUS_CONDITIONS, MembershipStatus

IS_ACTIVE = STATUS_CONDITIONS[MembershipStatus.ACTIVE]


def build_count(*conditions: ColumnElement[bool]) -> ColumnElement[int]:
    return func.count().filter(and_(*conditions))


async def count_renewals_due(db: AsyncSession, today: date) -> list[MonthlyValue]:
    """Count the active memberships that expire in this month and in each following one."""
    boundaries = list_month_boundaries(today, first_month_offset=0)
    monthly_counts = [
        build_count(Membership.expiry_date >= start, Membership.expiry_date < end)
        for start, end in pairwise(boundaries)
    ]
    result = await db.execute(
        select(*monthly_counts).where(Membership.expiry_date.between(today, boundaries[-1]))
    )
    return [
        MonthlyValue(month=month, value=count)
        for month, count in zip(boundaries[:-1], result.one(), strict=True)
    ]


async def compute_member_statistics(db: AsyncSession, today: date) -> MemberStatistics:
    """The renewal rate is the active share of the annual memberships of one year ago.

    It reads dates and not payments, so it also covers renewals made before an import.
    """
    year_ago = today - relativedelta(years=1)
    was_due = and_(Membership.start_date <= year_ago, Membership.expiry_date >= year_ago)
    result = await db.execute(
        select(
            build_count(IS_ACTIVE),
            build_count(Membership.start_date.between(today.replace(day=1), today), IS_ACTIVE),
            build_count(STATUS_CONDITIONS[MembershipStatus.GRACE]),
            build_count(was_due),
            build_count(was_due, IS_ACTIVE),
        )
    )
    active_count, new_count, grace_count, due_count, renewed_count = result.one()
    return MemberStatistics(
        active_count=active_count,
        new_count=new_count,
        grace_count=grace_count,
        renewal_rate=renewed_count / due_count if due_count else None,
        renewals_due=await count_renewals_due(db, today),
    )
