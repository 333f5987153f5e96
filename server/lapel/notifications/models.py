from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from lapel.accounts.models import NotificationCategory
from lapel.database import Base, CreatedAt, FalseByDefault, PrimaryKey


class Notification(Base):
    __tablename__ = "notifications"
    __table_args__ = (Index(None, "user_id", "created_at", "id"),)

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    category: Mapped[NotificationCategory]
    title: Mapped[str]
    body: Mapped[str]
    # The app link that a tap opens, such as `/events/<id>/view`.
    path: Mapped[str]
    is_read: Mapped[FalseByDefault]
    created_at: Mapped[CreatedAt]
