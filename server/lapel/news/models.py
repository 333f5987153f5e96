from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from lapel.database import Base, CreatedAt, EmptyText, FalseByDefault, PrimaryKey

IS_UNDELIVERED = text("(needs_notification OR (sends_mail AND mail_recipient_count IS NULL))")


class PostKind(StrEnum):
    NEWSLETTER = "newsletter"
    ANNOUNCEMENT = "announcement"


class PostAudience(StrEnum):
    EVERYONE = "everyone"
    MEMBERS = "members"


class Post(Base):
    __tablename__ = "posts"
    __table_args__ = (
        Index(None, "published_at", "id"),
        Index("ix_posts_undelivered", "published_at", postgresql_where=IS_UNDELIVERED),
    )

    id: Mapped[PrimaryKey]
    kind: Mapped[PostKind]
    audience: Mapped[PostAudience] = mapped_column(default=PostAudience.EVERYONE)
    title: Mapped[str]
    # Markdown.
    body: Mapped[str]
    # The first paragraph and the first uploaded image of `body`, for lists and link previews.
    excerpt: Mapped[EmptyText]
    cover_image_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("images.id", ondelete="SET NULL"), index=True
    )
    # Null for a draft, and in the future for a scheduled post.
    published_at: Mapped[datetime | None]
    created_at: Mapped[CreatedAt]
    # Deduplicates a retried creation request, which would otherwise mail the audience twice.
    client_id: Mapped[str | None] = mapped_column(unique=True)
    needs_notification: Mapped[FalseByDefault]
    sends_mail: Mapped[FalseByDefault]
    # Null until the mail is enqueued.
    mail_recipient_count: Mapped[int | None]


class PostImage(Base):
    """An image that `Post.body` embeds. The reference keeps `delete_unused_images` from it."""

    __tablename__ = "post_images"

    post_id: Mapped[UUID] = mapped_column(
        ForeignKey("posts.id", ondelete="CASCADE"), primary_key=True
    )
    image_id: Mapped[UUID] = mapped_column(
        ForeignKey("images.id", ondelete="CASCADE"), primary_key=True, index=True
    )
