from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.accounts.models import User
from lapel.errors import InvalidInputError


async def require_not_last_staff(db: AsyncSession, user_id: UUID) -> None:
    """Call before `user_id` is demoted, suspended or deleted, in the same transaction."""
    # The locks keep two staff users from removing each other simultaneously.
    staff_ids = await db.scalars(
        select(User.id)
        .where(User.is_staff, User.is_active)
        .order_by(User.id)
        .with_for_update(key_share=True)
    )
    if list(staff_ids) == [user_id]:
        raise InvalidInputError("last_staff", "Give someone else the staff role first.")
