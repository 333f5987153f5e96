from uuid import UUID

from sqlalchemy import ScalarSelect, SQLColumnExpression, case, select
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.accounts.models import DELETED_USER_NAME, User
from lapel.audit.models import AuditCategory, AuditEntry
from lapel.audit.schemas import AuditEntryDetail
from lapel.pagination import Page, PageRequest, fetch_page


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


def select_display_name(user_id: SQLColumnExpression[UUID | None]) -> ScalarSelect[str]:
    display_name = case(
        (User.deleted_at.is_not(None), DELETED_USER_NAME),
        (User.name == "", User.email),
        else_=User.name,
    )
    return select(display_name).where(User.id == user_id).scalar_subquery()


async def list_audit_entries(
    db: AsyncSession, page_request: PageRequest, category: AuditCategory | None
) -> Page[AuditEntryDetail]:
    statement = select(
        AuditEntry.id,
        AuditEntry.category,
        AuditEntry.summary,
        AuditEntry.created_at,
        select_display_name(AuditEntry.actor_id).label("actor_name"),
        select_display_name(AuditEntry.subject_user_id).label("subject_name"),
    )
    if category:
        statement = statement.where(AuditEntry.category == category)
    return await fetch_page(
        db,
        statement,
        page_request,
        item_schema=AuditEntryDetail,
        sort_key=[AuditEntry.created_at, AuditEntry.id],
        is_descending=True,
    )
