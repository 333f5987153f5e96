"""What a viewer may read of another user."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from lapel.accounts.models import User
from lapel.connections.models import Connection
from lapel.connections.schemas import Contact
from lapel.errors import NotFoundError

# What `build_contact` reads.
CONTACT_COLUMNS = [
    *(getattr(User, name) for name in Contact.model_fields if name != "is_deleted"),
    User.shares_contact_details,
    User.deleted_at,
]


def can_see_contact_details(viewer: User, user: User, connection: Connection | None) -> bool:
    """`connection` is the entry for `user` in the contact list of `viewer`."""
    if viewer.is_staff or viewer.id == user.id:
        return True
    return connection is not None and (connection.has_card or user.shares_contact_details)


def build_contact(viewer: User, user: User, connection: Connection | None) -> Contact:
    has_details = can_see_contact_details(viewer, user, connection)
    return Contact.build_from(
        user,
        email=user.email if has_details else None,
        phone=user.phone if has_details else None,
        is_deleted=user.deleted_at is not None,
    )


async def get_active_user(db: AsyncSession, user_id: UUID) -> User:
    user = await db.get(User, user_id)
    if user is None or not user.is_active:
        raise NotFoundError("profile")
    return user
