from datetime import datetime
from uuid import UUID

from lapel.audit.models import AuditCategory
from lapel.schemas import ResponseSchema


class AuditEntryDetail(ResponseSchema):
    id: UUID
    category: AuditCategory
    summary: str
    actor_name: str | None
    subject_name: str | None
    created_at: datetime
