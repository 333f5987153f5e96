from uuid import UUID

from sqlalchemy import ColumnElement, and_, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.accounts.models import User
from lapel.clock import get_current_time
from lapel.errors import NotFoundError
from lapel.memberships.status import SELECT_MEMBER_IDS
from lapel.news.models import Post, PostAudience, PostKind
from lapel.news.schemas import PostSummary
from lapel.pagination import Page, PageRequest, fetch_page

SELECT_SUMMARIES = select(
    Post.id,
    Post.kind,
    Post.audience,
    Post.title,
    Post.excerpt,
    Post.cover_image_id,
    Post.published_at,
)


class PostNotFoundError(NotFoundError):
    def __init__(self) -> None:
        super().__init__("post")
        self.message = "This post is for members only, or it was removed."


def build_post_path(post_id: UUID) -> str:
    return f"/posts/{post_id}/view"


def build_readable_condition(reader: User) -> ColumnElement[bool]:
    """Match the published posts whose audience includes `reader`."""
    is_published = Post.published_at <= get_current_time()
    if reader.is_staff:
        return is_published
    is_member = SELECT_MEMBER_IDS.where(User.id == reader.id).exists()
    return and_(is_published, or_(Post.audience == PostAudience.EVERYONE, is_member))


async def list_posts(
    db: AsyncSession, reader: User, page_request: PageRequest, kind: PostKind | None
) -> Page[PostSummary]:
    statement = SELECT_SUMMARIES.where(build_readable_condition(reader))
    if kind:
        statement = statement.where(Post.kind == kind)
    return await fetch_page(
        db,
        statement,
        page_request,
        item_schema=PostSummary,
        sort_key=[Post.published_at, Post.id],
        is_descending=True,
    )


async def get_post(db: AsyncSession, reader: User, post_id: UUID) -> Post:
    statement = select(Post).where(Post.id == post_id)
    if not reader.is_staff:
        statement = statement.where(build_readable_condition(reader))
    post = await db.scalar(statement)
    if post is None:
        raise PostNotFoundError
    return post


async def find_public_post(db: AsyncSession, post_id: UUID) -> Post | None:
    return await db.scalar(
        select(Post).where(
            Post.id == post_id,
            Post.audience == PostAudience.EVERYONE,
            Post.published_at <= get_current_time(),
        )
    )
