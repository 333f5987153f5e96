"""Who can see whom."""

from uuid import UUID

from sqlalchemy import Select, exists, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.accounts.blocks import build_block_condition
from lapel.accounts.models import User
from lapel.connections.models import Connection
from lapel.memberships.status import SELECT_MEMBER_IDS, has_member_rights
from lapel.registrations.holders import IS_VALID_TICKET
from lapel.registrations.models import Ticket

SELECT_DIRECTORY_IDS = SELECT_MEMBER_IDS.where(User.directory_visible, User.is_active)


def select_ticketed_event_ids(user_id: UUID) -> Select[UUID]:
    return (
        select(Ticket.event_id)
        .where(Ticket.holder_user_id == user_id, IS_VALID_TICKET)
        .correlate(None)
    )


async def is_in_directory(db: AsyncSession, user_id: UUID) -> bool:
    return await db.scalar(SELECT_DIRECTORY_IDS.where(User.id == user_id)) is not None


async def can_browse_directory(db: AsyncSession, user: User) -> bool:
    return user.is_staff or await has_member_rights(db, user.id)


async def can_see_user(db: AsyncSession, viewer: User, user_id: UUID) -> bool:
    """Return whether `user_id` is in the contacts, the directory or an attendee list of `viewer`.

    Conversations belong to a higher layer, so the router checks them.
    """
    if viewer.is_staff or viewer.id == user_id:
        return True

    is_contact = exists().where(
        Connection.owner_id == viewer.id, Connection.contact_user_id == user_id
    )
    is_listed_attendee = exists().where(
        Ticket.holder_user_id == user_id,
        Ticket.is_listed,
        IS_VALID_TICKET,
        Ticket.event_id.in_(select_ticketed_event_ids(viewer.id)),
    )
    is_listed_member = (
        SELECT_MEMBER_IDS.where(User.id == viewer.id).exists()
        & SELECT_DIRECTORY_IDS.where(User.id == user_id).exists()
    )
    is_listed = ~build_block_condition(User.id, viewer.id) & or_(
        is_listed_member, is_listed_attendee
    )
    return bool(await db.scalar(select(User.id).where(User.id == user_id, is_contact | is_listed)))
