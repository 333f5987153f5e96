from fastapi import APIRouter

from lapel.accounts.dependencies import StaffUser
from lapel.audit import service
from lapel.audit.models import AuditCategory
from lapel.audit.schemas import AuditEntryDetail
from lapel.http.dependencies import Database, Paging
from lapel.pagination import Page

router = APIRouter(tags=["audit"])


@router.get("/staff/audit-entries")
async def list_audit_entries(
    db: Database, staff_user: StaffUser, paging: Paging, category: AuditCategory | None = None
) -> Page[AuditEntryDetail]:
    return await service.list_audit_entries(db, paging, category)
