"""Who holds a valid ticket. Event rooms, attendee lists and announcements all use this rule."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam, exists, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.accounts.models import User
from lapel.database import inline_constant
from lapel.pubsub.service import Topic, publish_event
from lapel.registrations.models import Ticket, TicketStatus

IS_VALID_TICKET = Ticket.status.in_(
    [inline_constant(TicketStatus.CONFIRMED), inline_constant(TicketStatus.CHECKED_IN)]
)
SELECT_HAS_VALID_TICKET = select(
    exists().where(
        Ticket.holder_user_id == bindparam("user_id"),
        Ticket.event_id == bindparam("event_id"),
        IS_VALID_TICKET,
    )
)


async def has_valid_ticket(db: AsyncSession, user_id: UUID, event_id: UUID) -> bool:
    return bool(
        await db.scalar(SELECT_HAS_VALID_TICKET, {"user_id": user_id, "event_id": event_id})
    )


async def claim_assigned_tickets(db: AsyncSession, user: User) -> None:
    """Give `user`, who has just verified `user.email`, the seats assigned to that address."""
    await db.execute(
        update(Ticket)
        .where(Ticket.holder_email == user.email, Ticket.holder_user_id.is_(None))
        .values(holder_user_id=user.id)
    )
    await publish_event(db, Topic.ACCESS_CHANGED, [user.id])


async def update_holder_email(db: AsyncSession, user: User) -> None:
    """Copy the changed `user.email` to the tickets that `user` holds."""
    await db.execute(
        update(Ticket).where(Ticket.holder_user_id == user.id).values(holder_email=user.email)
    )


async def publish_access_change(db: AsyncSession, tickets: Sequence[Ticket]) -> None:
    holder_ids = {ticket.holder_user_id for ticket in tickets if ticket.holder_user_id}
    await publish_event(db, Topic.ACCESS_CHANGED, list(holder_ids))
