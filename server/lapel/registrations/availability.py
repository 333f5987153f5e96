"""SQL expressions for how many seats remain and for what a user has at an event."""

from enum import StrEnum
from uuid import UUID

from sqlalchemy import BindParameter, ColumnElement, and_, case, exists, func, select
from sqlalchemy.orm import aliased

from lapel.database import inline_constant
from lapel.events.models import Event, TicketType
from lapel.organization.service import CURRENT_TIME
from lapel.payments.service import build_pending_payment_condition
from lapel.registrations.holders import IS_VALID_TICKET
from lapel.registrations.models import Registration, RegistrationStatus, Ticket, WaitlistEntry


class ViewerState(StrEnum):
    REGISTERED = "registered"
    HELD = "held"
    INVOICED = "invoiced"
    OFFERED = "offered"
    WAITLISTED = "waitlisted"


IS_HOLD = Registration.hold_expires_at.is_not(None)
# The subquery hides the time from the planner, which would otherwise plan each execution anew.
IS_EXPIRED_HOLD = and_(
    IS_HOLD,
    Registration.hold_expires_at <= select(CURRENT_TIME).scalar_subquery(),
    ~build_pending_payment_condition(Registration.id),
)
IS_ACTIVE_HOLD = and_(IS_HOLD, ~IS_EXPIRED_HOLD)

IS_WAITING = WaitlistEntry.offer_expires_at.is_(None)
IS_ACTIVE_OFFER = WaitlistEntry.offer_expires_at > CURRENT_TIME
IS_EXPIRED_OFFER = WaitlistEntry.offer_expires_at <= CURRENT_TIME


def build_remaining_count() -> ColumnElement[int]:
    """Count the seats of `TicketType` that a newcomer gets once expired ones are released."""
    expired_seat_count = (
        select(func.coalesce(func.sum(Registration.quantity), 0))
        .where(Registration.ticket_type_id == TicketType.id, IS_EXPIRED_HOLD)
        .correlate(TicketType)
    )
    entry_count = (
        select(func.count())
        .where(WaitlistEntry.ticket_type_id == TicketType.id)
        .correlate(TicketType)
    )
    event = aliased(Event)
    is_waitlist_open = (
        exists()
        .where(event.id == TicketType.event_id, event.starts_at > CURRENT_TIME)
        .correlate(TicketType)
    )
    return func.greatest(
        0,
        TicketType.capacity
        - TicketType.sold
        + expired_seat_count.scalar_subquery()
        + entry_count.where(IS_EXPIRED_OFFER).scalar_subquery()
        - entry_count.where(IS_WAITING, is_waitlist_open).scalar_subquery(),
    )


REMAINING_COUNT = build_remaining_count()


def build_viewer_state(user_id: UUID | BindParameter[UUID]) -> ColumnElement[str | None]:
    """Return the `ViewerState` of `user_id` at `Event`, or null."""
    has_ticket = exists().where(Ticket.holder_user_id == user_id, Ticket.event_id == Event.id)
    has_hold = exists().where(
        Registration.user_id == user_id, Registration.event_id == Event.id, IS_ACTIVE_HOLD
    )
    has_entry = exists().where(
        WaitlistEntry.user_id == user_id,
        WaitlistEntry.ticket_type_id == TicketType.id,
        TicketType.event_id == Event.id,
    )
    conditions = {
        ViewerState.REGISTERED: has_ticket.where(IS_VALID_TICKET),
        ViewerState.INVOICED: has_hold.where(
            Registration.status == inline_constant(RegistrationStatus.INVOICED)
        ),
        ViewerState.HELD: has_hold,
        ViewerState.OFFERED: has_entry.where(IS_ACTIVE_OFFER),
        ViewerState.WAITLISTED: has_entry.where(IS_WAITING, Event.starts_at > CURRENT_TIME),
    }
    return case(
        *((condition.correlate(Event), state.value) for state, condition in conditions.items())
    )
