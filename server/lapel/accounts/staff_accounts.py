from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.accounts.models import User
from lapel.accounts.passwords import hash_password
from lapel.accounts.schemas import StaffAccountRequest
from lapel.accounts.service import lock_or_create_user
from lapel.accounts.sign_in import clear_credentials
from lapel.errors import InvalidInputError


async def create_staff_account(db: AsyncSession, request: StaffAccountRequest) -> User:
    """Create a verified staff user. An existing account is promoted and signed out everywhere."""
    password_hash = await hash_password(request.password)
    user = await lock_or_create_user(db, request.email)
    await clear_credentials(db, user)
    user.name = request.name
    user.password_hash = password_hash
    user.has_staff_role = True
    user.is_email_verified = True
    user.is_claimed = True
    user.suspended_at = None
    return user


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
