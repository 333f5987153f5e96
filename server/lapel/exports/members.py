from sqlalchemy import case, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.accounts.models import User
from lapel.exports.serialization import serialize_query
from lapel.memberships.member_list import HAS_ACCOUNT, SORT_KEY
from lapel.memberships.models import Membership, MembershipTier
from lapel.memberships.status import MEMBERSHIP_STATUS

EXPIRY_TEXT = case(
    (~Membership.is_pending & Membership.expiry_date.is_(None), "Never"),
    else_=func.to_char(Membership.expiry_date, "YYYY-MM-DD"),
)
# The names are those of `GET /staff/members`, and the member import recognizes each.
COLUMNS = {
    "name": User.name,
    "email": User.email,
    "company": User.company,
    "memberNumber": Membership.member_number,
    "tier": MembershipTier.name,
    "status": MEMBERSHIP_STATUS,
    "expiryDate": EXPIRY_TEXT,
    "startDate": Membership.start_date,
    "title": User.title,
    "phone": User.phone,
}


async def serialize_members(db: AsyncSession) -> str:
    statement = (
        select(*COLUMNS.values())
        .outerjoin_from(User, Membership)
        .outerjoin(MembershipTier)
        .where(HAS_ACCOUNT)
        .order_by(*SORT_KEY)
    )
    return await serialize_query(db, list(COLUMNS), statement)
