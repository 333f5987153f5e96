from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from lapel.accounts.models import NotificationCategory
from lapel.database import Base, CreatedAt, FalseByDefault, PrimaryKey


class Notification(Base):
    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        Index(None, "user_id", postgresql_where=text("NOT is_read")),
        Index(None, "created_at"),
    )

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    category: Mapped[NotificationCategory]
    title: Mapped[str]
    body: Mapped[str]
    # The app link that a tap opens, such as `/events/<id>/view`.
    path: Mapped[str] = mapped_column(index=True)
    is_read: Mapped[FalseByDefault]
    created_at: Mapped[CreatedAt]


class DeviceToken(Base):
    """The push address of one installation. Revoking its session deletes it."""

    __tablename__ = "device_tokens"

    token: Mapped[str] = mapped_column(primary_key=True)
    platform: Mapped[str]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    auth_session_id: Mapped[UUID] = mapped_column(
        ForeignKey("auth_sessions.id", ondelete="CASCADE"), unique=True
    )


class PushClaim(Base):
    """The worker that inserts the row sends the pushes of that message or notification."""

    __tablename__ = "push_claims"

    push_id: Mapped[str] = mapped_column(primary_key=True)
    created_at: Mapped[CreatedAt]
