"""A user's own tickets, unpaid orders and waitlist entries."""

from collections.abc import Sequence
from itertools import groupby
from uuid import UUID

from sqlalchemy import Row, bindparam, select, union
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager, joinedload

from lapel.accounts.models import User
from lapel.errors import NotFoundError
from lapel.events.models import Event
from lapel.events.schemas import EventSummary
from lapel.organization.service import CURRENT_TIME
from lapel.pagination import Page, PageRequest, fetch_page
from lapel.payments.models import IS_NOT_FAILED, Payment
from lapel.payments.service import find_payments
from lapel.registrations.availability import IS_ACTIVE_HOLD
from lapel.registrations.holders import IS_VALID_TICKET
from lapel.registrations.locking import SELECT_REGISTRATIONS, build_buyer_condition
from lapel.registrations.models import Registration, Ticket
from lapel.registrations.responses import build_registration_detail, build_ticket_detail
from lapel.registrations.schemas import EventTickets, MyTickets, RegistrationDetail
from lapel.registrations.ticket_access import TicketAccess
from lapel.registrations.waitlist import list_waitlist_entries

USER_ID = bindparam("user_id", type_=User.id.type)
# The rule of `TicketAccess.can_see_code`, for valid tickets.
SELECT_VISIBLE_TICKET_IDS = union(
    select(Ticket.id).where(Ticket.holder_user_id == USER_ID, IS_VALID_TICKET),
    select(Ticket.id)
    .join(Registration)
    .where(build_buyer_condition(USER_ID), ~Ticket.is_transferred, IS_VALID_TICKET),
)
OWN_PAYMENT_ID = select(Payment.id).where(
    Payment.purchase_id == Registration.id, Payment.user_id == USER_ID, IS_NOT_FAILED
)
SELECT_TICKETS = (
    select(Registration, Ticket, OWN_PAYMENT_ID.scalar_subquery())
    .join(Registration.tickets)
    .join(Registration.event)
    .options(
        contains_eager(Registration.event), joinedload(Registration.ticket_type, innerjoin=True)
    )
    .where(Ticket.id.in_(SELECT_VISIBLE_TICKET_IDS))
    .order_by(
        Event.starts_at,
        Event.id,
        Ticket.holder_user_id.is_distinct_from(USER_ID),
        Registration.created_at,
        Ticket.seat_number,
    )
)
SELECT_CURRENT_TICKETS = SELECT_TICKETS.where(Event.ends_at > CURRENT_TIME)
SELECT_EVENT_TICKETS = SELECT_TICKETS.where(Event.id == bindparam("event_id"))
SELECT_PAST_EVENTS = select(Event).where(
    Event.id.in_(select(Ticket.event_id).where(Ticket.id.in_(SELECT_VISIBLE_TICKET_IDS))),
    Event.ends_at <= CURRENT_TIME,
)
SELECT_UNPAID_REGISTRATIONS = SELECT_REGISTRATIONS.where(
    Registration.user_id == USER_ID, IS_ACTIVE_HOLD
).order_by(Registration.hold_expires_at)

TicketRow = Row[Registration, Ticket, UUID]


def build_event_tickets(user: User, rows: Sequence[TicketRow]) -> EventTickets:
    return EventTickets(
        event=EventSummary.model_validate(rows[0].Registration.event),
        tickets=[
            build_ticket_detail(TicketAccess(user, registration, ticket))
            for registration, ticket, _ in rows
        ],
        payment_ids={
            registration.id: payment_id for registration, _, payment_id in rows if payment_id
        },
    )


async def list_unpaid_registrations(db: AsyncSession, user: User) -> list[RegistrationDetail]:
    registrations = (await db.scalars(SELECT_UNPAID_REGISTRATIONS, {"user_id": user.id})).all()
    if not registrations:
        return []
    payments = await find_payments(db, [registration.id for registration in registrations])
    return [
        await build_registration_detail(db, user, registration, payments.get(registration.id))
        for registration in registrations
    ]


async def get_my_tickets(db: AsyncSession, user: User) -> MyTickets:
    # Read first, so that an order paid between the two statements is not missing from both.
    unpaid_registrations = await list_unpaid_registrations(db, user)
    rows = await db.execute(SELECT_CURRENT_TICKETS, {"user_id": user.id})
    return MyTickets(
        events=[
            build_event_tickets(user, list(event_rows))
            for _, event_rows in groupby(rows, key=lambda row: row.Ticket.event_id)
        ],
        unpaid_registrations=unpaid_registrations,
        waitlist_entries=await list_waitlist_entries(db, user),
    )


async def get_event_tickets(db: AsyncSession, user: User, event_id: UUID) -> EventTickets:
    result = await db.execute(SELECT_EVENT_TICKETS, {"user_id": user.id, "event_id": event_id})
    rows = result.all()
    if not rows:
        raise NotFoundError("ticket")
    return build_event_tickets(user, rows)


async def list_past_events(
    db: AsyncSession, user: User, page_request: PageRequest
) -> Page[EventSummary]:
    return await fetch_page(
        db,
        SELECT_PAST_EVENTS,
        page_request,
        item_schema=EventSummary,
        sort_key=[Event.starts_at, Event.id],
        is_descending=True,
        parameters={"user_id": user.id},
    )
