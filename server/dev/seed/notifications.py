from datetime import timedelta

from sqlalchemy import select

from dev.seed.context import SeedContext
from lapel.accounts.models import NotificationCategory
from lapel.news.models import Post
from lapel.notifications.models import Notification

NOTIFIED_POST_COUNT = 3


async def seed_notifications(seed: SeedContext) -> None:
    user_id = seed.users["Amara Okafor"].id
    summit = seed.events["Annual Finance Summit"]
    posts = await seed.db.scalars(
        select(Post)
        .where(Post.published_at <= seed.now)
        .order_by(Post.published_at.desc())
        .limit(NOTIFIED_POST_COUNT)
    )
    seed.db.add_all(
        Notification(
            user_id=user_id,
            category=NotificationCategory.NEWS,
            title=post.title,
            body=post.excerpt,
            path=f"/posts/{post.id}/view",
            is_read=index > 0,
            created_at=post.published_at,
        )
        for index, post in enumerate(posts)
    )
    event_notification = Notification(
        user_id=user_id,
        category=NotificationCategory.EVENTS,
        title=f"{summit.title}: new entrance",
        body="Badge pick-up has moved to the north entrance. Doors open at 8:00.",
        path=f"/events/{summit.id}/view",
        created_at=seed.now - timedelta(minutes=40),
    )
    renewal_notification = Notification(
        user_id=user_id,
        category=NotificationCategory.MEMBERSHIP,
        title="Time to renew",
        body="Your membership expires in 30 days.",
        path="/membership",
        is_read=True,
        created_at=seed.now - timedelta(days=10),
    )
    seed.db.add_all([event_notification, renewal_notification])
