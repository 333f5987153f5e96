from datetime import datetime
from enum import StrEnum
from typing import TypedDict
from uuid import UUID

from sqlalchemy import ColumnElement, Computed, ForeignKey, Index, Text, and_, text
from sqlalchemy.dialects.postgresql import JSONB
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

DELETED_USER_NAME = "Deleted user"


class NotificationCategory(StrEnum):
    MESSAGES = "messages"
    EVENTS = "events"
    NEWS = "news"
    MEMBERSHIP = "membership"


class ChallengePurpose(StrEnum):
    SIGN_IN = "sign_in"
    PASSWORD_RESET = "password_reset"
    VERIFICATION = "verification"
    INVITATION = "invitation"
    EMAIL_CHANGE = "email_change"
    IDENTITY_CONFIRMATION = "identity_confirmation"


class WithheldSharing(TypedDict):
    """What an account shared before its sign-up review began."""

    card_connection_ids: list[str]
    directory_visible: bool
    shares_contact_details: bool


class User(Base):
    """A person. Deletion clears the profile and keeps the row for messages and payments."""

    __tablename__ = "users"
    __table_args__ = (
        Index(None, "sort_name", "id"),
        Index(None, "search_vector", postgresql_using="gin"),
        Index(None, "staff_search_vector", postgresql_using="gin"),
        Index(None, "has_staff_role", postgresql_where=text("has_staff_role")),
        Index(None, "suspended_at", postgresql_where=text("suspended_at IS NOT NULL")),
        Index(None, "deleted_at", postgresql_where=text("deleted_at IS NOT NULL")),
    )

    id: Mapped[PrimaryKey]
    email: Mapped[str | None] = mapped_column(unique=True)
    is_email_verified: Mapped[FalseByDefault]
    # Replaces `email` once it is verified.
    pending_email: Mapped[str | None]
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
    needs_profile_setup: Mapped[FalseByDefault]
    withheld_sharing: Mapped[WithheldSharing | None] = mapped_column(JSONB(none_as_null=True))
    terms_accepted_at: Mapped[datetime | None]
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
    # Only staff may search by email address.
    staff_search_vector: Mapped[str] = create_search_column("name", "company", "email")

    @property
    def needs_sign_up_review(self) -> bool:
        return self.withheld_sharing is not None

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
    # When this session last consumed a sign-in link or its code.
    link_verified_at: Mapped[datetime | None]

    user: Mapped[User] = relationship(lazy="raise")


class EmailChallenge(Base):
    """A mailed link and code, either of which proves control of `email`. Use deletes the row."""

    __tablename__ = "email_challenges"

    id: Mapped[PrimaryKey]
    email: Mapped[str] = mapped_column(index=True)
    purpose: Mapped[ChallengePurpose]
    token_hash: Mapped[str] = mapped_column(unique=True)
    code_hash: Mapped[str | None]
    failed_attempt_count: Mapped[int] = mapped_column(default=0)
    expires_at: Mapped[datetime]


class AttemptCounter(Base):
    """The attempts of one email or IP address against one limit, in the current window."""

    __tablename__ = "attempt_counters"

    key: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


class Block(Base):
    __tablename__ = "blocks"

    blocker_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    blocked_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)
    created_at: Mapped[CreatedAt]
