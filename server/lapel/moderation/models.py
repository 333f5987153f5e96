from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from lapel.accounts.models import User
from lapel.database import Base, CreatedAt, EmptyText, PrimaryKey
from lapel.messaging.models import Message


class ReportReason(StrEnum):
    SPAM = "spam"
    HARASSMENT = "harassment"
    OFFENSIVE_CONTENT = "offensive_content"
    IMPERSONATION = "impersonation"
    OTHER = "other"


class Resolution(StrEnum):
    DISMISSED = "dismissed"
    MESSAGE_REMOVED = "message_removed"
    USER_SUSPENDED = "user_suspended"


class Report(Base):
    """A complaint about a user, or about one of their messages. It holds no copy of the message."""

    __tablename__ = "reports"
    __table_args__ = (
        CheckConstraint("(resolution IS NULL) = (resolved_at IS NULL)", name="resolution_has_time"),
        Index(None, "created_at", "id", postgresql_where=text("resolved_at IS NULL")),
        Index(None, "resolved_at", "id"),
    )

    id: Mapped[PrimaryKey]
    reporter_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    reported_user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    message_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("messages.id", ondelete="SET NULL"), index=True
    )
    reason: Mapped[ReportReason]
    details: Mapped[EmptyText]
    created_at: Mapped[CreatedAt]
    resolution: Mapped[Resolution | None]
    resolved_at: Mapped[datetime | None]

    reporter: Mapped[User] = relationship(foreign_keys=reporter_id, lazy="raise")
    reported_user: Mapped[User] = relationship(foreign_keys=reported_user_id, lazy="raise")
    message: Mapped[Message | None] = relationship(lazy="raise")


IS_OPEN_REPORT = Report.resolved_at.is_(None)
