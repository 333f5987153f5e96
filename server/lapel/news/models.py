from datetime import datetime
from enum import StrEnum

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from lapel.database import Base, CreatedAt, PrimaryKey


class PostKind(StrEnum):
    NEWSLETTER = "newsletter"
    ANNOUNCEMENT = "announcement"


class PostAudience(StrEnum):
    EVERYONE = "everyone"
    MEMBERS = "members"


class Post(Base):
    __tablename__ = "posts"
    __table_args__ = (Index(None, "published_at", "id"),)

    id: Mapped[PrimaryKey]
    kind: Mapped[PostKind]
    audience: Mapped[PostAudience] = mapped_column(default=PostAudience.EVERYONE)
    title: Mapped[str]
    # Markdown.
    body: Mapped[str]
    # Null for a draft, and in the future for a scheduled post.
    published_at: Mapped[datetime | None]
    created_at: Mapped[CreatedAt]
