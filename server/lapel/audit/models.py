from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from lapel.database import Base, CreatedAt, PrimaryKey


class AuditCategory(StrEnum):
    MONEY = "money"
    MEMBERSHIP = "membership"
    ROLE = "role"
    MODERATION = "moderation"
    EVENT = "event"


class AuditEntry(Base):
    __tablename__ = "audit_entries"
    __table_args__ = (Index(None, "created_at", "id"),)

    id: Mapped[PrimaryKey]
    category: Mapped[AuditCategory]
    summary: Mapped[str]
    # Null for a change made on the command line.
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    subject_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    created_at: Mapped[CreatedAt]
