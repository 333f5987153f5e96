"""Composes the signed-in user from the accounts and memberships domains."""

from sqlalchemy.ext.asyncio import AsyncSession

from lapel.accounts.models import User
from lapel.accounts.schemas import Account, Role
from lapel.memberships.status import has_member_rights


def derive_role(user: User, *, is_member: bool) -> Role:
    if user.is_staff:
        return Role.STAFF
    return Role.MEMBER if is_member else Role.ATTENDEE


async def build_account(db: AsyncSession, user: User) -> Account:
    is_member = await has_member_rights(db, user.id)
    return Account.build_from(
        user, role=derive_role(user, is_member=is_member), is_member=is_member
    )
