from datetime import timedelta
from itertools import zip_longest
from uuid import UUID

from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.accounts.models import User
from lapel.clock import get_current_time
from lapel.errors import InvalidInputError, NotFoundError
from lapel.registrations.confirmation import confirm_registration, mark_confirmed
from lapel.registrations.locking import (
    SELECT_REGISTRATIONS,
    build_buyer_condition,
    lock_ticket_type,
)
from lapel.registrations.models import (
    ONE_FREE_REGISTRATION_INDEX,
    ONE_HOLD_INDEX,
    Registration,
    RegistrationStatus,
    Ticket,
    TicketStatus,
    WaitlistEntry,
)
from lapel.registrations.sales import (
    Sale,
    SaleRestriction,
    find_event_restriction,
    find_sale_restriction,
    prepare_sale,
    require_no_restriction,
)
from lapel.registrations.schemas import AttendeeDetails, RegistrationRequest
from lapel.registrations.seats import delete_waitlist_entries, reserve_seats

HOLD_DURATION = timedelta(minutes=15)


def build_ticket(
    buyer: User, seat_number: int, attendee: AttendeeDetails | None, *, is_listed: bool
) -> Ticket:
    """The first seat is the buyer's, unless `attendee` has another email address."""
    email = attendee.email if attendee else None
    is_buyer_seat = email == buyer.email or (seat_number == 1 and email is None)
    default_name = buyer.name if is_buyer_seat else ""
    return Ticket(
        seat_number=seat_number,
        holder_user_id=buyer.id if is_buyer_seat else None,
        holder_name=attendee.name if attendee else default_name or "Guest",
        holder_email=buyer.email if is_buyer_seat else email,
        is_listed=is_listed and is_buyer_seat,
    )


def build_registration(sale: Sale, buyer: User, tickets: list[Ticket]) -> Registration:
    """Return an unsaved hold of `tickets` at the current price."""
    for ticket in tickets:
        ticket.event_id = sale.event.id
        ticket.status = TicketStatus.HELD
    return Registration(
        event=sale.event,
        ticket_type=sale.ticket_type,
        user_id=buyer.id,
        tickets=tickets,
        quantity=len(tickets),
        total_cents=sale.ticket_type.price_cents * len(tickets),
        currency=sale.ticket_type.currency,
        status=RegistrationStatus.PENDING_PAYMENT,
        hold_expires_at=get_current_time() + HOLD_DURATION,
    )


def validate_free_tickets(buyer: User, tickets: list[Ticket]) -> None:
    if len(tickets) > 1:
        message = "Free tickets are limited to one per person."
        raise InvalidInputError("free_ticket_limit", message, field="quantity")
    if tickets[0].holder_user_id != buyer.id:
        message = "A free ticket goes to your own email address."
        raise InvalidInputError("free_ticket_limit", message, field="attendees.0.email")


async def insert_registration(db: AsyncSession, registration: Registration) -> None:
    db.add(registration)
    try:
        await db.flush()
    except IntegrityError as error:
        if ONE_FREE_REGISTRATION_INDEX in str(error.orig):
            require_no_restriction(SaleRestriction.ALREADY_REGISTERED)
        if ONE_HOLD_INDEX in str(error.orig):
            message = "You already have an unpaid order for this event. Pay or cancel it first."
            raise InvalidInputError("hold_exists", message) from None
        raise


async def create_registration(
    db: AsyncSession, buyer: User, request: RegistrationRequest
) -> Registration:
    sale = await prepare_sale(db, buyer, request.ticket_type_id)
    require_no_restriction(find_sale_restriction(sale))
    tickets = [
        build_ticket(buyer, seat_number, attendee, is_listed=request.is_listed)
        for seat_number, attendee in zip_longest(range(1, request.quantity + 1), request.attendees)
    ]
    registration = build_registration(sale, buyer, tickets)
    is_free = registration.total_cents == 0
    if is_free:
        validate_free_tickets(buyer, tickets)
        registration.counts_toward_free_limit = True
        # Inserted as a hold, it would conflict with the buyer's unpaid order for the same event.
        mark_confirmed(registration)
    await insert_registration(db, registration)
    if is_free:
        await confirm_registration(db, registration)

    # Every buyer waits for the ticket type's lock, so it is taken just before the commit.
    if sale.is_on_waitlist:
        ticket_type = await lock_ticket_type(db, request.ticket_type_id)
        await delete_waitlist_entries(db, ticket_type, WaitlistEntry.user_id == buyer.id)
    await reserve_seats(db, request.ticket_type_id, request.quantity)
    return registration


async def get_registration(db: AsyncSession, buyer: User, registration_id: UUID) -> Registration:
    registration = await db.scalar(
        SELECT_REGISTRATIONS.where(
            Registration.id == registration_id, build_buyer_condition(buyer.id)
        )
    )
    if registration is None:
        raise NotFoundError("registration")
    return registration


def require_active_hold(registration: Registration) -> None:
    if registration.hold_expires_at is None or registration.hold_expires_at <= get_current_time():
        raise InvalidInputError("hold_expired", "These seats are no longer held.")
    require_no_restriction(find_event_restriction(registration.event))
