"""Notifies and mails the audience of a post, once, when it is published."""

from sqlalchemy import SelectBase, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.accounts.models import NotificationCategory, User
from lapel.accounts.preferences import build_subscribed_condition, build_unsubscribe_path
from lapel.clock import get_current_time
from lapel.context import AppContext
from lapel.mail.service import enqueue_bulk_mail
from lapel.memberships.models import Membership
from lapel.memberships.status import HAS_MEMBER_RIGHTS, STATUS_CONDITIONS, MembershipStatus
from lapel.news.markdown import render_markdown
from lapel.news.models import IS_UNDELIVERED, Post, PostAudience
from lapel.news.service import build_post_path
from lapel.notifications.service import notify_users

# `notify_users` reads back an id for each recipient, which blocks the event loop in a large batch.
NOTIFICATION_BATCH_SIZE = 1000
UNSUBSCRIBE_PATH = build_unsubscribe_path("", NotificationCategory.NEWS) + User.unsubscribe_token
# Mail goes to the address itself, so an imported member need not have verified it.
IS_CURRENT_MEMBERSHIP = or_(
    STATUS_CONDITIONS[MembershipStatus.ACTIVE], STATUS_CONDITIONS[MembershipStatus.GRACE]
)


async def notify_audience(db: AsyncSession, post: Post) -> None:
    user_ids = select(User.id).where(User.is_claimed)
    if post.audience == PostAudience.MEMBERS:
        user_ids = user_ids.outerjoin(Membership).where(or_(HAS_MEMBER_RIGHTS, User.is_staff))
    result = await db.stream_scalars(user_ids)
    async for batch in result.partitions(NOTIFICATION_BATCH_SIZE):
        await notify_users(
            db,
            batch,
            NotificationCategory.NEWS,
            title=post.title,
            body=post.excerpt or f"Read the new {post.kind}.",
            path=build_post_path(post.id),
        )


async def mail_post(db: AsyncSession, post: Post, recipients: SelectBase, public_url: str) -> int:
    return await enqueue_bulk_mail(
        db,
        recipients,
        subject=post.title,
        template_name="post",
        variables={
            "post_id": post.id,
            "excerpt": post.excerpt,
            "body_html": str(render_markdown(post.body, public_url)),
        },
    )


async def mail_audience(db: AsyncSession, post: Post, public_url: str) -> int:
    """Enqueue `post` for each subscriber in its audience, and return their number."""
    recipients = select(User.email, UNSUBSCRIBE_PATH).where(
        build_subscribed_condition(NotificationCategory.NEWS)
    )
    if post.audience == PostAudience.MEMBERS:
        recipients = recipients.outerjoin_from(User, Membership).where(
            or_(IS_CURRENT_MEMBERSHIP, User.is_staff)
        )
    return await mail_post(db, post, recipients, public_url)


async def deliver_due_posts(context: AppContext) -> None:
    """One transaction enqueues the deliveries and marks the posts, so none is lost or repeated."""
    async with context.session_factory.begin() as db:
        posts = await db.scalars(
            select(Post)
            .where(IS_UNDELIVERED, Post.published_at <= get_current_time())
            .order_by(Post.published_at)
            .with_for_update(skip_locked=True)
        )
        for post in posts:
            if post.needs_notification:
                await notify_audience(db, post)
                post.needs_notification = False
            if post.sends_mail and post.mail_recipient_count is None:
                public_url = context.settings.public_url
                post.mail_recipient_count = await mail_audience(db, post, public_url)
