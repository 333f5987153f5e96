"""Notification preferences, which apply to mail, push and the in-app inbox."""

from sqlalchemy import ColumnElement, and_

from lapel.accounts.models import NotificationCategory, User


def build_subscribed_condition(category: NotificationCategory) -> ColumnElement[bool]:
    """Match the active users who have not muted `category`."""
    return and_(User.is_active, ~User.muted_categories.contains([category]))


def build_unsubscribe_path(unsubscribe_token: str, category: NotificationCategory) -> str:
    return f"/unsubscribe/{category}/{unsubscribe_token}"
