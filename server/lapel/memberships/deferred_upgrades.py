"""An import's change to a membership that was bought with an unverified address.

The purchase keeps working, and the change waits for the verification.
"""

from datetime import date
from uuid import UUID

from sqlalchemy import and_, select
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.accounts.models import User
from lapel.memberships.models import DeferredUpgrade, Membership
from lapel.memberships.service import lock_membership
from lapel.memberships.terms import delete_unneeded_terms

# Applies to a statement that joins `Membership` and `User`.
IS_UNVERIFIED_PURCHASE = and_(
    ~Membership.is_pending, ~Membership.requires_verification, ~User.is_email_verified
)


async def revise_deferred_upgrade(
    db: AsyncSession, membership: Membership, tier_id: UUID, expiry_date: date | None
) -> None:
    """Copy each value that differs from `membership`, so that the upgrade does not revert it."""
    upgrade = await db.get(DeferredUpgrade, membership.id)
    if upgrade is None:
        return
    if tier_id != membership.tier_id:
        upgrade.tier_id = tier_id
    if expiry_date != membership.expiry_date:
        upgrade.expiry_date = expiry_date


async def apply_deferred_upgrade(db: AsyncSession, user_id: UUID) -> None:
    membership = await lock_membership(db, user_id)
    upgrade = await db.get(DeferredUpgrade, membership.id) if membership else None
    if membership is None or upgrade is None:
        return

    start_dates = filter(None, [membership.start_date, upgrade.start_date])
    membership.start_date = min(start_dates, default=None)
    # The member may have renewed past the imported date.
    if (upgrade.expiry_date or date.max) >= (membership.expiry_date or date.max):
        membership.tier_id = upgrade.tier_id
        membership.expiry_date = upgrade.expiry_date
    await db.delete(upgrade)
    await delete_unneeded_terms(db, select(User.id).where(User.id == user_id))
