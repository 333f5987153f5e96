from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ColumnElement, Computed, ForeignKey, Index, Text, and_
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column, relationship

from lapel.database import (
    Base,
    CreatedAt,
    EmptyText,
    FalseByDefault,
    PrimaryKey,
    RandomToken,
    TextArray,
)
from lapel.search import create_search_column


class NotificationCategory(StrEnum):
    MESSAGES = "messages"
    EVENTS = "events"
    NEWS = "news"
    MEMBERSHIP = "membership"


class User(Base):
    """A person. Deletion clears the profile and keeps the row for messages and payments."""

    __tablename__ = "users"
    __table_args__ = (
        Index(None, "sort_name", "id"),
        Index(None, "search_vector", postgresql_using="gin"),
    )

    id: Mapped[PrimaryKey]
    email: Mapped[str | None] = mapped_column(unique=True)
    is_email_verified: Mapped[FalseByDefault]
    password_hash: Mapped[str | None]
    name: Mapped[EmptyText]
    photo_image_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("images.id", ondelete="SET NULL"), index=True
    )
    title: Mapped[str | None]
    company: Mapped[str | None]
    bio: Mapped[str | None]
    phone: Mapped[str | None]
    interests: Mapped[TextArray]
    directory_visible: Mapped[FalseByDefault]
    # Reveals `email` and `phone` to someone who used Connect without scanning the card.
    shares_contact_details: Mapped[FalseByDefault]
    has_staff_role: Mapped[FalseByDefault]
    # False for an imported or invited account until its owner first signs in.
    is_claimed: Mapped[FalseByDefault]
    # Values of `NotificationCategory`.
    muted_categories: Mapped[TextArray]
    card_token: Mapped[RandomToken]
    unsubscribe_token: Mapped[RandomToken]
    created_at: Mapped[CreatedAt]
    suspended_at: Mapped[datetime | None]
    deleted_at: Mapped[datetime | None]
    sort_name: Mapped[str] = mapped_column(
        Text(collation="C"),
        Computed("normalize_search_text(name)", persisted=True),
        deferred_raiseload=True,
    )
    search_vector: Mapped[str] = create_search_column("name", "company", "join_words(interests)")

    @hybrid_property
    def is_staff(self) -> bool:
        """The role is assigned by address, so it counts only once that address is verified."""
        return self.has_staff_role & self.is_email_verified

    @hybrid_property
    def is_active(self) -> bool:
        return self.suspended_at is None and self.deleted_at is None

    @is_active.inplace.expression
    @classmethod
    def build_active_condition(cls) -> ColumnElement[bool]:
        return and_(cls.suspended_at.is_(None), cls.deleted_at.is_(None))


class AuthSession(Base):
    """One sign-in on one device. Deleting the row revokes its bearer token."""

    __tablename__ = "auth_sessions"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    last_used_at: Mapped[CreatedAt]

    user: Mapped[User] = relationship(lazy="raise")


class Block(Base):
    __tablename__ = "blocks"

    blocker_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    blocked_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)
    created_at: Mapped[CreatedAt]
