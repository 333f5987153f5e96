from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from lapel.accounts.models import User
from lapel.memberships.member_numbers import allocate_member_numbers
from lapel.memberships.models import Membership, MembershipTier
from lapel.memberships.status import is_awaiting_verification
from lapel.payments.gateway import PaymentStatus
from lapel.payments.models import Payment, PurchaseType


async def find_membership(db: AsyncSession, user_id: UUID) -> Membership | None:
    """Return the membership of `user_id`, with its tier and benefits loaded."""
    result = await db.scalars(
        select(Membership)
        .options(joinedload(Membership.tier).joinedload(MembershipTier.benefits))
        .where(Membership.user_id == user_id)
        .execution_options(populate_existing=True)
    )
    return result.unique().one_or_none()


async def find_visible_membership(db: AsyncSession, user: User) -> Membership | None:
    """Like `find_membership`, but None while the membership awaits verification."""
    membership = await find_membership(db, user.id)
    return None if membership and is_awaiting_verification(membership, user) else membership


async def lock_membership(db: AsyncSession, user_id: UUID) -> Membership | None:
    """Serialize changes to the membership and terms of `user_id`, and return the membership."""
    # The lock is on the user's row, because a first membership has no row yet.
    await db.execute(select(User.id).where(User.id == user_id).with_for_update(key_share=True))
    return await find_membership(db, user_id)


async def create_pending_membership(db: AsyncSession, user_id: UUID, tier_id: UUID) -> Membership:
    [member_number] = await allocate_member_numbers(db, 1)
    membership = Membership(
        user_id=user_id, tier_id=tier_id, member_number=member_number, is_pending=True
    )
    db.add(membership)
    return membership


async def find_card_holder(
    db: AsyncSession, verification_token: str
) -> tuple[User, Membership] | None:
    result = await db.execute(
        select(User, Membership)
        .join(Membership)
        .options(joinedload(Membership.tier))
        .where(Membership.verification_token == verification_token, User.is_active)
    )
    row = result.one_or_none()
    if row is None or is_awaiting_verification(row.Membership, row.User):
        return None
    return row.User, row.Membership


async def list_dues_payments(db: AsyncSession, user_id: UUID) -> Sequence[Payment]:
    """Return the succeeded and pending dues payments of `user_id`, newest first."""
    result = await db.scalars(
        select(Payment)
        .where(
            Payment.user_id == user_id,
            Payment.purchase_type == PurchaseType.MEMBERSHIP_TERM,
            Payment.status != PaymentStatus.FAILED,
        )
        .order_by(Payment.created_at.desc())
        .execution_options(populate_existing=True)
    )
    return result.all()
