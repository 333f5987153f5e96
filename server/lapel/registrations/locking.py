"""Row locks on seats and money.

Every transaction takes them in one order: user, event, registration, ticket, payment, ticket type,
waitlist entry. Rows of one table are locked by ascending id. A registration's lock covers its
tickets and payments, and a ticket type's lock covers its waitlist. The event lock is shared,
except when staff edit or cancel the event. The user lock is shared too, and excludes the deletion
of that account.
"""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import BindParameter, ColumnElement, Select, and_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload, selectinload

from lapel.accounts.models import User
from lapel.accounts.sessions import SignInRequiredError
from lapel.errors import NotFoundError
from lapel.events.models import Event, TicketType
from lapel.registrations.models import Registration, WaitlistEntry

SELECT_REGISTRATIONS = select(Registration).options(
    joinedload(Registration.event, innerjoin=True),
    joinedload(Registration.ticket_type, innerjoin=True),
    selectinload(Registration.tickets),
)
LOCK_ACTIVE_USERS = (
    select(User.id).where(User.is_active).order_by(User.id).with_for_update(read=True)
)


def build_buyer_condition(user_id: UUID | BindParameter[UUID]) -> ColumnElement[bool]:
    return and_(Registration.user_id == user_id, ~Registration.is_staff_issued)


async def lock_users(db: AsyncSession, actor: User, recipient_email: str | None) -> None:
    """Lock `actor` and the account of `recipient_email`. Raise if `actor` is no longer active."""
    is_involved = User.id == actor.id
    if recipient_email:
        is_involved |= User.email == recipient_email
    if actor.id not in (await db.scalars(LOCK_ACTIVE_USERS.where(is_involved))).all():
        raise SignInRequiredError


async def lock_event(db: AsyncSession, event_id: UUID) -> Event:
    """Lock the event exclusively, which waits for the registrations that are in progress."""
    event = await db.get(Event, event_id, with_for_update=True, populate_existing=True)
    if event is None:
        raise NotFoundError("event")
    return event


async def lock_events(db: AsyncSession, event_ids: Select[UUID]) -> None:
    await db.execute(
        select(Event.id)
        .where(Event.id.in_(event_ids))
        .order_by(Event.id)
        .with_for_update(read=True, key_share=True)
    )


async def lock_waitlisted_events(db: AsyncSession, user_id: UUID) -> None:
    await lock_events(
        db, select(TicketType.event_id).join(WaitlistEntry).where(WaitlistEntry.user_id == user_id)
    )


async def lock_registrations(
    db: AsyncSession, *conditions: ColumnElement[bool]
) -> Sequence[Registration]:
    """Lock the matching registrations, and load their event, ticket type and tickets."""
    await lock_events(db, select(Registration.event_id).where(*conditions))
    registrations = await db.scalars(
        SELECT_REGISTRATIONS.where(*conditions)
        .order_by(Registration.id)
        .with_for_update(of=Registration, key_share=True)
        .execution_options(populate_existing=True)
    )
    return registrations.all()


async def lock_registration(db: AsyncSession, registration_id: UUID) -> Registration:
    registrations = await lock_registrations(db, Registration.id == registration_id)
    if not registrations:
        raise NotFoundError("registration")
    return registrations[0]


async def lock_own_registration(
    db: AsyncSession, buyer: User, registration_id: UUID
) -> Registration:
    registrations = await lock_registrations(
        db, Registration.id == registration_id, build_buyer_condition(buyer.id)
    )
    if not registrations:
        raise NotFoundError("registration")
    return registrations[0]


async def lock_ticket_type(db: AsyncSession, ticket_type_id: UUID) -> TicketType:
    await lock_events(db, select(TicketType.event_id).where(TicketType.id == ticket_type_id))
    # FOR UPDATE would conflict with the foreign key lock of each registration being inserted.
    ticket_type = await db.get(
        TicketType, ticket_type_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if ticket_type is None:
        raise NotFoundError("ticket")
    return ticket_type
