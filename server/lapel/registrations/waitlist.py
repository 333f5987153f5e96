from collections import Counter
from uuid import UUID

from sqlalchemy import and_, bindparam, func, or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from lapel.accounts.models import User
from lapel.clock import get_current_time
from lapel.errors import InvalidInputError
from lapel.events.models import Event, TicketType
from lapel.organization.service import CURRENT_TIME
from lapel.registrations.availability import IS_ACTIVE_OFFER, IS_WAITING
from lapel.registrations.locking import lock_ticket_type, lock_waitlisted_events
from lapel.registrations.models import WaitlistEntry
from lapel.registrations.sales import find_sale_restriction, prepare_sale, require_no_restriction
from lapel.registrations.schemas import WaitlistEntryDetail
from lapel.registrations.seats import release_seats

EarlierEntry = aliased(WaitlistEntry)
POSITION = select(func.count() + 1).where(
    EarlierEntry.ticket_type_id == WaitlistEntry.ticket_type_id,
    EarlierEntry.sequence_number < WaitlistEntry.sequence_number,
    EarlierEntry.offer_expires_at.is_(None),
)
SELECT_OPEN_ENTRIES = (
    select(WaitlistEntry, Event, TicketType.name, POSITION.scalar_subquery())
    .join_from(WaitlistEntry, TicketType)
    .join(Event)
    .where(
        WaitlistEntry.user_id == bindparam("user_id"),
        or_(IS_ACTIVE_OFFER, and_(IS_WAITING, Event.starts_at > CURRENT_TIME)),
    )
    .order_by(Event.starts_at)
)


async def list_waitlist_entries(db: AsyncSession, user: User) -> list[WaitlistEntryDetail]:
    rows = await db.execute(SELECT_OPEN_ENTRIES, {"user_id": user.id})
    return [
        WaitlistEntryDetail.build_from(entry, event=event, ticket_type_name=name, position=position)
        for entry, event, name, position in rows
    ]


async def join_waitlist(db: AsyncSession, user: User, ticket_type_id: UUID) -> None:
    sale = await prepare_sale(db, user, ticket_type_id)
    require_no_restriction(find_sale_restriction(sale))
    if sale.event.starts_at <= get_current_time():
        raise InvalidInputError("waitlist_closed", "The waitlist closed when the event started.")
    ticket_type = await lock_ticket_type(db, ticket_type_id)
    if ticket_type.sold < ticket_type.capacity:
        raise InvalidInputError("seats_available", "A seat is available. You can register now.")
    await db.execute(
        insert(WaitlistEntry)
        .values(ticket_type_id=ticket_type_id, user_id=user.id)
        .on_conflict_do_nothing()
    )


async def leave_waitlist(db: AsyncSession, user: User, ticket_type_id: UUID) -> None:
    is_own_entry = and_(
        WaitlistEntry.user_id == user.id, WaitlistEntry.ticket_type_id == ticket_type_id
    )
    await release_seats(db, Counter(), obsolete_entries=is_own_entry)


async def leave_all_waitlists(db: AsyncSession, user_id: UUID) -> None:
    await lock_waitlisted_events(db, user_id)
    await release_seats(db, Counter(), obsolete_entries=WaitlistEntry.user_id == user_id)
