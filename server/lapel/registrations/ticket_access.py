"""What one user may see of a ticket and do with it."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.accounts.models import User
from lapel.clock import get_current_time
from lapel.errors import InvalidInputError, NotAllowedError, NotFoundError
from lapel.registrations.locking import lock_registrations, lock_users
from lapel.registrations.models import Registration, Ticket, TicketStatus

STATUS_REFUSALS = {
    TicketStatus.HELD: ("ticket_unpaid", "This ticket hasn’t been paid for yet."),
    TicketStatus.CHECKED_IN: ("ticket_checked_in", "This ticket was already used at the door."),
    TicketStatus.CANCELLED: ("ticket_cancelled", "This ticket was cancelled."),
}


@dataclass(frozen=True)
class TicketAccess:
    user: User
    registration: Registration
    ticket: Ticket

    @property
    def is_holder(self) -> bool:
        return self.ticket.holder_user_id == self.user.id

    @property
    def is_buyer(self) -> bool:
        return self.registration.user_id == self.user.id and not self.registration.is_staff_issued

    @property
    def is_owner(self) -> bool:
        """The buyer owns a seat, also a guest's, unless staff issued it or it is transferred."""
        is_assigned = self.ticket.is_transferred or self.registration.is_staff_issued
        return self.is_holder if is_assigned else self.is_buyer

    @property
    def can_see_code(self) -> bool:
        return self.is_holder or self.is_owner

    @property
    def can_manage(self) -> bool:
        return self.is_owner and self.ticket.status == TicketStatus.CONFIRMED

    @property
    def change_deadline(self) -> datetime | None:
        """The last moment to rename or transfer the seat. None if the user never can."""
        event = self.registration.event
        return (event.change_deadline or event.starts_at) if self.can_manage else None

    @property
    def cancellation_deadline(self) -> datetime | None:
        """The last moment to cancel the seat. Only its buyer can cancel a paid one."""
        if self.registration.total_cents == 0:
            return self.change_deadline
        is_refundable = self.can_manage and not self.ticket.is_transferred
        return self.registration.event.refund_deadline if is_refundable else None


async def lock_ticket(
    db: AsyncSession, user: User, ticket_id: UUID, *, recipient_email: str | None = None
) -> TicketAccess:
    await lock_users(db, user, recipient_email)
    registration_id = select(Ticket.registration_id).where(Ticket.id == ticket_id)
    for registration in await lock_registrations(db, Registration.id.in_(registration_id)):
        ticket = next(ticket for ticket in registration.tickets if ticket.id == ticket_id)
        access = TicketAccess(user, registration, ticket)
        if access.is_buyer or access.is_holder:
            return access
    raise NotFoundError("ticket")


def require_self_service(access: TicketAccess, deadline: datetime | None) -> None:
    """Refuse unless the user owns the confirmed ticket and `deadline` is in the future."""
    if not access.is_owner and access.ticket.is_transferred:
        raise NotAllowedError("ticket_transferred", "This ticket now belongs to someone else.")
    if not access.is_owner:
        raise NotAllowedError("buyer_only", "Ask the person who bought this ticket.")
    if access.ticket.status != TicketStatus.CONFIRMED:
        raise InvalidInputError(*STATUS_REFUSALS[access.ticket.status])
    if deadline is None:
        raise InvalidInputError("refund_unavailable", "Contact us to cancel this ticket.")
    if deadline <= get_current_time():
        raise InvalidInputError("deadline_passed", "The deadline for this change has passed.")
