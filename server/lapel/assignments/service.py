"""What is assigned to an email address, which an account can use only once it verifies that."""

from sqlalchemy import exists, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.accounts.models import User
from lapel.errors import NotAllowedError
from lapel.memberships.deferred_upgrades import apply_deferred_upgrade
from lapel.memberships.models import DeferredUpgrade, Membership
from lapel.registrations.holders import claim_assigned_tickets
from lapel.registrations.models import Registration


async def claim_assignments(db: AsyncSession, user: User) -> None:
    """Mark `user.email` as verified, and give `user` what was assigned to it."""
    user.is_email_verified = True
    await apply_deferred_upgrade(db, user.id)
    await claim_assigned_tickets(db, user)


async def require_verified_assignments(db: AsyncSession, user: User) -> None:
    """Refuse if something on the account awaits the verification of `user.email`.

    The address may be another person's, so `user` must not move, export or delete that.
    """
    if user.is_email_verified:
        return
    memberships = select(Membership.id).where(Membership.user_id == user.id)
    has_assignment = or_(
        memberships.where(Membership.requires_verification).exists(),
        memberships.join(DeferredUpgrade).exists(),
        exists().where(Registration.user_id == user.id, Registration.is_staff_issued),
    )
    if user.has_staff_role or await db.scalar(select(has_assignment)):
        raise NotAllowedError("verification_required", "Verify your current email address first.")
