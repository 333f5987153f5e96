"""Whether a user may buy a ticket type now."""

from dataclasses import dataclass
from enum import StrEnum
from uuid import UUID

from sqlalchemy import bindparam, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.accounts.models import User
from lapel.accounts.sessions import SignInRequiredError
from lapel.clock import get_current_time
from lapel.errors import InvalidInputError, NotAllowedError, NotFoundError
from lapel.events.models import Event, TicketType
from lapel.memberships.status import SELECT_MEMBER_ID
from lapel.registrations.availability import IS_ACTIVE_OFFER
from lapel.registrations.expiry import SELECT_EVENT_IDS_WITH_EXPIRED_SEATS, release_expired_seats
from lapel.registrations.locking import LOCK_ACTIVE_USERS
from lapel.registrations.models import Registration, RegistrationStatus, WaitlistEntry


class SaleRestriction(StrEnum):
    EVENT_CANCELLED = "event_cancelled"
    REGISTRATION_CLOSED = "registration_closed"
    SALES_NOT_STARTED = "sales_not_started"
    SALES_ENDED = "sales_ended"
    MEMBERS_ONLY = "members_only"
    ALREADY_REGISTERED = "already_registered"


RESTRICTION_MESSAGES = {
    SaleRestriction.EVENT_CANCELLED: "This event was cancelled.",
    SaleRestriction.REGISTRATION_CLOSED: "This event has ended.",
    SaleRestriction.SALES_NOT_STARTED: "This ticket isn’t on sale yet.",
    SaleRestriction.SALES_ENDED: "This ticket is no longer on sale.",
    SaleRestriction.MEMBERS_ONLY: "This ticket is for members only.",
    SaleRestriction.ALREADY_REGISTERED: "You already have a free ticket for this event.",
}


@dataclass(frozen=True)
class Sale:
    """A ticket type as one user finds it."""

    ticket_type: TicketType
    event: Event
    is_member: bool
    is_on_waitlist: bool
    has_offer: bool
    has_free_registration: bool


IS_ON_WAITLIST = exists().where(
    WaitlistEntry.ticket_type_id == TicketType.id, WaitlistEntry.user_id == bindparam("user_id")
)
HAS_FREE_REGISTRATION = exists().where(
    Registration.user_id == bindparam("user_id"),
    Registration.event_id == Event.id,
    Registration.counts_toward_free_limit,
    Registration.status != RegistrationStatus.CANCELLED,
)
# The columns are the fields of `Sale`.
SELECT_SALES = select(
    TicketType,
    Event,
    SELECT_MEMBER_ID.exists().label("is_member"),
    IS_ON_WAITLIST.label("is_on_waitlist"),
    IS_ON_WAITLIST.where(IS_ACTIVE_OFFER).label("has_offer"),
    HAS_FREE_REGISTRATION.label("has_free_registration"),
).join_from(TicketType, Event)
# PostgreSQL evaluates the columns of a row before it locks the row, so the user is locked first.
LOCK_SALE = (
    SELECT_SALES.add_columns(
        LOCK_ACTIVE_USERS.where(User.id == bindparam("user_id")).exists().label("is_user_active"),
        Event.id.in_(SELECT_EVENT_IDS_WITH_EXPIRED_SEATS),
    )
    .where(TicketType.id == bindparam("ticket_type_id"))
    .with_for_update(of=Event, read=True, key_share=True)
    .execution_options(populate_existing=True)
)


async def prepare_sale(db: AsyncSession, user: User, ticket_type_id: UUID) -> Sale:
    """Lock `user` and the event, after committing the release of the event's expired seats."""
    while True:
        result = await db.execute(LOCK_SALE, {"user_id": user.id, "ticket_type_id": ticket_type_id})
        row = result.one_or_none()
        if row is None or not (row.Event.published or user.is_staff):
            raise NotFoundError("ticket")
        *sale_fields, is_user_active, has_expired_seats = row
        if not is_user_active:
            raise SignInRequiredError
        if not has_expired_seats:
            return Sale(*sale_fields)
        await release_expired_seats(db, row.Event.id)
        await db.commit()


def find_event_restriction(event: Event) -> SaleRestriction | None:
    if event.cancelled_at:
        return SaleRestriction.EVENT_CANCELLED
    if event.ends_at <= get_current_time():
        return SaleRestriction.REGISTRATION_CLOSED
    if not event.published:
        return SaleRestriction.SALES_NOT_STARTED
    return None


def find_sale_restriction(sale: Sale) -> SaleRestriction | None:
    now = get_current_time()
    ticket_type = sale.ticket_type
    if event_restriction := find_event_restriction(sale.event):
        return event_restriction
    if ticket_type.sales_start_at and now < ticket_type.sales_start_at:
        return SaleRestriction.SALES_NOT_STARTED
    if ticket_type.sales_end_at and ticket_type.sales_end_at <= now and not sale.has_offer:
        return SaleRestriction.SALES_ENDED
    if ticket_type.member_only and not sale.is_member:
        return SaleRestriction.MEMBERS_ONLY
    if ticket_type.price_cents == 0 and sale.has_free_registration:
        return SaleRestriction.ALREADY_REGISTERED
    return None


def require_no_restriction(restriction: SaleRestriction | None) -> None:
    if restriction == SaleRestriction.MEMBERS_ONLY:
        raise NotAllowedError(restriction, RESTRICTION_MESSAGES[restriction])
    if restriction:
        raise InvalidInputError(restriction, RESTRICTION_MESSAGES[restriction])
