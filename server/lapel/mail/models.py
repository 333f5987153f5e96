from datetime import datetime
from enum import IntEnum
from typing import Any

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from lapel.clock import get_current_time
from lapel.database import Base, PrimaryKey


class MailPriority(IntEnum):
    URGENT = 0
    NORMAL = 1
    BULK = 2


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
