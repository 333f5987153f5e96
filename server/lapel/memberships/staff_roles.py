from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.accounts.models import User
from lapel.accounts.staff_accounts import require_not_last_staff
from lapel.audit.models import AuditCategory
from lapel.audit.service import record_audit_entry
from lapel.pubsub.service import Topic, publish_event


async def set_staff_role(db: AsyncSession, actor: User, user: User, *, is_granted: bool) -> None:
    """Grant or remove the staff role of `user`. A repeated call changes nothing."""
    if not is_granted:
        await require_not_last_staff(db, user.id)
    changed_user_id = await db.scalar(
        update(User)
        .where(User.id == user.id, User.has_staff_role != is_granted)
        .values(has_staff_role=is_granted)
        .returning(User.id)
    )
    if changed_user_id:
        summary = "Granted the staff role" if is_granted else "Removed the staff role"
        record_audit_entry(
            db, AuditCategory.ROLE, summary, actor_id=actor.id, subject_user_id=user.id
        )
        await publish_event(db, Topic.ACCESS_CHANGED, [user.id])
