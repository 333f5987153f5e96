from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, computed_field

from lapel.clock import get_current_time
from lapel.files.urls import build_thumbnail_url
from lapel.news.models import PostAudience, PostKind
from lapel.schemas import ClientId, Instant, RequestSchema, ResponseSchema, Title


class PostStatus(StrEnum):
    DRAFT = "draft"
    SCHEDULED = "scheduled"
    PUBLISHED = "published"


class PostSummary(ResponseSchema):
    id: UUID
    kind: PostKind
    audience: PostAudience
    title: str
    excerpt: str
    cover_image_id: UUID | None = Field(exclude=True)
    published_at: datetime | None

    @computed_field
    def cover_thumbnail_url(self) -> str | None:
        return build_thumbnail_url(self.cover_image_id)


class PostDetail(PostSummary):
    body: str


class StaffPostSummary(PostSummary):
    sends_mail: bool
    mail_recipient_count: int | None

    @computed_field
    def status(self) -> PostStatus:
        if self.published_at is None:
            return PostStatus.DRAFT
        is_due = self.published_at <= get_current_time()
        return PostStatus.PUBLISHED if is_due else PostStatus.SCHEDULED


class StaffPostDetail(StaffPostSummary):
    body: str


class PostInput(RequestSchema):
    kind: PostKind
    audience: PostAudience = PostAudience.EVERYONE
    title: Title
    body: Annotated[str, Field(min_length=1, max_length=50_000)]
    status: PostStatus = PostStatus.DRAFT
    scheduled_at: Instant | None = None
    sends_mail: bool = False


class NewPost(PostInput):
    client_id: ClientId | None = None
