from collections import Counter
from collections.abc import Iterable, Mapping, Sequence
from itertools import chain
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.accounts.models import User
from lapel.errors import InvalidInputError
from lapel.payments.service import require_no_pending_payment
from lapel.registrations.holders import publish_access_change
from lapel.registrations.locking import lock_own_registration
from lapel.registrations.models import Registration, RegistrationStatus, Ticket, TicketStatus
from lapel.registrations.seats import release_seats

TicketsByRegistration = Mapping[Registration, Sequence[Ticket]]


def collect_active_tickets(registrations: Iterable[Registration]) -> TicketsByRegistration:
    return {registration: registration.active_tickets for registration in registrations}


async def cancel_tickets(
    db: AsyncSession,
    tickets_by_registration: TicketsByRegistration,
    *,
    obsolete_entries: ColumnElement[bool] | None = None,
) -> None:
    """Cancel active tickets of locked registrations, and pass their seats to `release_seats`."""
    seat_counts: Counter[UUID] = Counter()
    for registration, tickets in tickets_by_registration.items():
        for ticket in tickets:
            ticket.status = TicketStatus.CANCELLED
            seat_counts[registration.ticket_type_id] += 1
        if not registration.active_tickets:
            registration.status = RegistrationStatus.CANCELLED
            registration.hold_expires_at = None
    await publish_access_change(db, list(chain(*tickets_by_registration.values())))
    await release_seats(db, seat_counts, obsolete_entries=obsolete_entries)


async def cancel_hold(db: AsyncSession, buyer: User, registration_id: UUID) -> None:
    registration = await lock_own_registration(db, buyer, registration_id)
    if registration.status == RegistrationStatus.CANCELLED:
        return
    if not registration.is_unpaid:
        raise InvalidInputError(
            "already_paid", "This order is confirmed. Open your ticket instead."
        )
    await require_no_pending_payment(db, registration.id)
    await cancel_tickets(db, collect_active_tickets([registration]))
