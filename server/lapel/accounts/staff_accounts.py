from uuid import UUID

from sqlalchemy import and_, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.accounts.models import User
from lapel.errors import InvalidInputError


async def require_not_last_staff(db: AsyncSession, user_id: UUID) -> None:
    """Call before `user_id` is demoted, suspended or deleted, in the same transaction."""
    # The locks keep two staff users from removing each other simultaneously. They include
    # `user_id`, because locking it afterwards would break the ascending order.
    is_active_staff = and_(User.is_staff, User.is_active)
    rows = await db.execute(
        select(User.id, is_active_staff.label("is_active_staff"))
        .where(or_(is_active_staff, User.id == user_id))
        .order_by(User.id)
        .with_for_update(key_share=True)
    )
    if [row.id for row in rows if row.is_active_staff] == [user_id]:
        raise InvalidInputError("last_staff", "Give someone else the staff role first.")
