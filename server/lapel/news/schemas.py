from datetime import datetime
from uuid import UUID

from lapel.news.models import PostAudience, PostKind
from lapel.schemas import ResponseSchema


class PostSummary(ResponseSchema):
    id: UUID
    kind: PostKind
    audience: PostAudience
    title: str
    published_at: datetime | None


class PostDetail(PostSummary):
    body: str
