from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from lapel.accounts.models import User
from lapel.accounts.sessions import revoke_sessions
from lapel.accounts.staff_accounts import require_not_last_staff
from lapel.audit.models import AuditCategory
from lapel.audit.service import record_audit_entry
from lapel.clock import get_current_time
from lapel.errors import NotFoundError
from lapel.registrations.waitlist import leave_all_waitlists


def record_moderation(
    db: AsyncSession, staff_user_id: UUID, user_id: UUID | None, summary: str
) -> None:
    record_audit_entry(
        db, AuditCategory.MODERATION, summary, actor_id=staff_user_id, subject_user_id=user_id
    )


async def lock_account(db: AsyncSession, user_id: UUID) -> User:
    user = await db.get(User, user_id, with_for_update={"key_share": True}, populate_existing=True)
    if user is None or user.deleted_at:
        raise NotFoundError("account")
    return user


async def suspend_user(db: AsyncSession, staff_user_id: UUID, user_id: UUID) -> None:
    """Sign `user_id` out everywhere and refuse further sign-ins. Idempotent."""
    await require_not_last_staff(db, user_id)
    user = await lock_account(db, user_id)
    if user.suspended_at is None:
        user.suspended_at = get_current_time()
        await revoke_sessions(db, user_id)
        await leave_all_waitlists(db, user_id)
        record_moderation(db, staff_user_id, user_id, "Suspended the account")


async def lift_suspension(db: AsyncSession, staff_user_id: UUID, user_id: UUID) -> None:
    user = await lock_account(db, user_id)
    if user.suspended_at:
        user.suspended_at = None
        record_moderation(db, staff_user_id, user_id, "Lifted the suspension")
