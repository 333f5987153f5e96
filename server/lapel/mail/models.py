from datetime import datetime
from enum import IntEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from lapel.clock import get_current_time
from lapel.database import Base, PrimaryKey


class MailPriority(IntEnum):
    URGENT = 0
    NORMAL = 1
    BULK = 2


class BulkMailContent(Base):
    """The template variables of a bulk mail, stored once for all of its recipients."""

    __tablename__ = "bulk_mail_contents"

    id: Mapped[PrimaryKey]
    variables: Mapped[dict[str, Any]]
    expires_at: Mapped[datetime]


class OutgoingMail(Base):
    """A mail that is waiting to be sent. The row is deleted once the SMTP server accepts it."""

    __tablename__ = "outgoing_mail"
    __table_args__ = (Index(None, "priority", "next_attempt_at"),)

    id: Mapped[PrimaryKey]
    recipient: Mapped[str]
    subject: Mapped[str]
    template_name: Mapped[str]
    variables: Mapped[dict[str, Any]]
    unsubscribe_path: Mapped[str | None]
    priority: Mapped[int]
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(default=get_current_time)
    expires_at: Mapped[datetime] = mapped_column(index=True)
    bulk_content_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("bulk_mail_contents.id", ondelete="CASCADE"), index=True
    )

    bulk_content: Mapped[BulkMailContent | None] = relationship(lazy="raise")
