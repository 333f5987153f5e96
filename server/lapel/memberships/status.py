"""The membership status rule, for one loaded row and as a SQL condition."""

from datetime import date, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ColumnElement, and_, bindparam, case, or_, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.accounts.models import User
from lapel.memberships.models import Membership
from lapel.organization.service import CURRENT_DATE

GRACE_PERIOD = timedelta(days=30)


class MembershipStatus(StrEnum):
    ACTIVE = "active"
    GRACE = "grace"
    EXPIRED = "expired"
    PENDING = "pending"


def compute_status(*, is_pending: bool, expiry_date: date | None, today: date) -> MembershipStatus:
    if is_pending:
        return MembershipStatus.PENDING
    if expiry_date is None or today <= expiry_date:
        return MembershipStatus.ACTIVE
    if today <= expiry_date + GRACE_PERIOD:
        return MembershipStatus.GRACE
    return MembershipStatus.EXPIRED


EARLIEST_GRACE_EXPIRY_DATE = CURRENT_DATE - GRACE_PERIOD.days

STATUS_CONDITIONS: dict[MembershipStatus, ColumnElement[bool]] = {
    MembershipStatus.PENDING: Membership.is_pending == true(),
    MembershipStatus.ACTIVE: and_(
        ~Membership.is_pending,
        or_(Membership.expiry_date.is_(None), Membership.expiry_date >= CURRENT_DATE),
    ),
    MembershipStatus.GRACE: and_(
        Membership.expiry_date < CURRENT_DATE, Membership.expiry_date >= EARLIEST_GRACE_EXPIRY_DATE
    ),
    MembershipStatus.EXPIRED: Membership.expiry_date < EARLIEST_GRACE_EXPIRY_DATE,
}

# Null for the missing `Membership` of an outer join.
MEMBERSHIP_STATUS = case(
    *((condition, status.value) for status, condition in STATUS_CONDITIONS.items())
)

# Matches an active or grace membership in a statement that joins `Membership` and `User`.
HAS_MEMBER_RIGHTS: ColumnElement[bool] = and_(
    ~Membership.is_pending,
    or_(Membership.expiry_date.is_(None), Membership.expiry_date >= EARLIEST_GRACE_EXPIRY_DATE),
    or_(~Membership.requires_verification, User.is_email_verified),
)

IS_LIFETIME = and_(~Membership.is_pending, Membership.expiry_date.is_(None))

SELECT_MEMBER_IDS = select(User.id).join(Membership).where(HAS_MEMBER_RIGHTS)
SELECT_MEMBER_ID = SELECT_MEMBER_IDS.where(User.id == bindparam("user_id"))


async def has_member_rights(db: AsyncSession, user_id: UUID) -> bool:
    return await db.scalar(SELECT_MEMBER_ID, {"user_id": user_id}) is not None


def is_awaiting_verification(membership: Membership, user: User) -> bool:
    return membership.requires_verification and not user.is_email_verified


def is_lifetime(membership: Membership) -> bool:
    return not membership.is_pending and membership.expiry_date is None
