import re
from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, func, literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.clock import get_current_time
from lapel.database import assign_columns
from lapel.errors import InvalidInputError, NotFoundError
from lapel.files.models import Image
from lapel.news.markdown import build_excerpt
from lapel.news.models import Post, PostImage
from lapel.news.schemas import NewPost, PostInput, PostStatus, StaffPostSummary
from lapel.news.service import SELECT_SUMMARIES, build_post_path
from lapel.notifications.models import Notification
from lapel.organization.service import CURRENT_TIME
from lapel.pagination import Page, PageRequest, fetch_page

IMAGE_ID_PATTERN = re.compile(r"/images/([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})")
CONTENT_FIELDS = {"kind", "audience", "title", "body", "sends_mail"}
STATUS_CONDITIONS = {
    PostStatus.DRAFT: Post.published_at.is_(None),
    PostStatus.SCHEDULED: Post.published_at > CURRENT_TIME,
    PostStatus.PUBLISHED: Post.published_at <= CURRENT_TIME,
}


async def list_staff_posts(
    db: AsyncSession, page_request: PageRequest, status: PostStatus | None
) -> Page[StaffPostSummary]:
    statement = SELECT_SUMMARIES.add_columns(Post.sends_mail, Post.mail_recipient_count)
    if status:
        statement = statement.where(STATUS_CONDITIONS[status])
    return await fetch_page(
        db,
        statement,
        page_request,
        item_schema=StaffPostSummary,
        sort_key=[func.coalesce(Post.published_at, Post.created_at), Post.id],
        is_descending=True,
    )


def compute_publication_time(post: Post, values: PostInput) -> datetime | None:
    now = get_current_time()
    if values.status == PostStatus.DRAFT:
        return None
    if values.status == PostStatus.PUBLISHED:
        return min(post.published_at or now, now)
    if values.scheduled_at is None or values.scheduled_at <= now:
        raise InvalidInputError(
            "invalid_schedule", "Choose a time in the future.", field="scheduledAt"
        )
    return values.scheduled_at


async def update_derived_data(db: AsyncSession, post: Post) -> None:
    """Set the excerpt, the cover and the `PostImage` rows from `post.body`."""
    image_ids = [UUID(text) for text in IMAGE_ID_PATTERN.findall(post.body)]
    rows = select(literal(post.id), Image.id).where(Image.id.in_(image_ids), Image.is_public)
    await db.execute(delete(PostImage).where(PostImage.post_id == post.id))
    insertion = insert(PostImage).from_select(["post_id", "image_id"], rows)
    public_ids = await db.scalars(insertion.returning(PostImage.image_id))
    post.cover_image_id = min(public_ids, key=image_ids.index, default=None)
    post.excerpt = build_excerpt(post.body)


async def delete_notifications(db: AsyncSession, post_id: UUID) -> None:
    await db.execute(delete(Notification).where(Notification.path == build_post_path(post_id)))


async def update_post(db: AsyncSession, post_id: UUID, values: PostInput) -> Post:
    """Apply `values`. The job `deliver_due_posts` notifies readers once the post is published."""
    post = await db.get(Post, post_id, with_for_update=True)
    if post is None:
        raise NotFoundError("post")
    if post.published_at and values.status != PostStatus.PUBLISHED:
        await delete_notifications(db, post_id)
    post.published_at = compute_publication_time(post, values)
    assign_columns(post, values.model_dump(include=CONTENT_FIELDS))
    await update_derived_data(db, post)
    return post


async def create_post(db: AsyncSession, values: NewPost) -> Post:
    """Insert a post, or update the one that a request with the same `client_id` inserted."""
    post_ids = await db.scalars(
        insert(Post)
        .values(
            **values.model_dump(include=CONTENT_FIELDS),
            client_id=values.client_id,
            needs_notification=True,
        )
        .on_conflict_do_update(index_elements=[Post.client_id], set_={"title": values.title})
        .returning(Post.id)
    )
    return await update_post(db, post_ids.one(), values)


async def delete_post(db: AsyncSession, post_id: UUID) -> None:
    await db.execute(delete(Post).where(Post.id == post_id))
    await delete_notifications(db, post_id)
