"""Notification preferences, which apply to mail, push and the in-app inbox."""

from sqlalchemy import ColumnElement, and_, select
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.accounts.models import NotificationCategory, User


def build_subscribed_condition(category: NotificationCategory) -> ColumnElement[bool]:
    """Match the active users who have not muted `category`."""
    return and_(User.is_active, ~User.muted_categories.contains([category]))


def build_unsubscribe_path(unsubscribe_token: str, category: NotificationCategory) -> str:
    return f"/unsubscribe/{category}/{unsubscribe_token}"


async def find_user_by_unsubscribe_token(db: AsyncSession, token: str) -> User | None:
    statement = select(User).where(User.unsubscribe_token == token, User.deleted_at.is_(None))
    return (await db.scalars(statement)).one_or_none()


async def set_category_enabled(
    db: AsyncSession, user: User, category: NotificationCategory, *, is_enabled: bool
) -> None:
    # Without the lock, simultaneous changes to two categories would overwrite each other.
    await db.refresh(user, with_for_update={"key_share": True})
    other_categories = [muted for muted in user.muted_categories if muted != category]
    user.muted_categories = other_categories if is_enabled else [*other_categories, category]
