from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from lapel.database import Base, CreatedAt, EmptyText, FalseByDefault, PrimaryKey, TextArray


class Connection(Base):
    """One entry of the owner's contact list. The contact does not see it."""

    __tablename__ = "connections"
    __table_args__ = (
        UniqueConstraint("owner_id", "contact_user_id"),
        CheckConstraint("owner_id <> contact_user_id", name="distinct_users"),
    )

    id: Mapped[PrimaryKey]
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    contact_user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    # The owner scanned or opened the contact's card, which reveals email and phone.
    has_card: Mapped[FalseByDefault]
    notes: Mapped[EmptyText]
    tags: Mapped[TextArray]
    met_at_event_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("events.id", ondelete="SET NULL")
    )
    follow_up_at: Mapped[datetime | None]
    created_at: Mapped[CreatedAt]
