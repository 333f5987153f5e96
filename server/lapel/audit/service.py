from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from lapel.audit.models import AuditCategory, AuditEntry


def record_audit_entry(
    db: AsyncSession,
    category: AuditCategory,
    summary: str,
    *,
    actor_id: UUID | None,
    subject_user_id: UUID | None = None,
) -> None:
    """Record a staff action. `summary` outlives account deletion, so it must name no person."""
    db.add(
        AuditEntry(
            category=category, summary=summary, actor_id=actor_id, subject_user_id=subject_user_id
        )
    )
