"""The consequences of a deletion, for the warning that precedes it."""

from sqlalchemy.ext.asyncio import AsyncSession

from lapel.account_deletion.schemas import CancelledSeat, DeletionPreview
from lapel.accounts.models import User
from lapel.accounts.staff_accounts import require_not_last_staff
from lapel.assignments.service import require_verified_assignments
from lapel.checkout.withdrawal import (
    build_involved_condition,
    find_withdrawn_tickets,
    is_refundable,
)
from lapel.errors import LapelError
from lapel.memberships.service import find_visible_membership
from lapel.payments.service import PaymentInProgressError, has_pending_payment
from lapel.registrations.locking import SELECT_REGISTRATIONS
from lapel.registrations.ticket_access import TicketAccess
from lapel.registrations.waitlist import list_waitlist_entries


async def find_refusal(db: AsyncSession, user: User) -> LapelError | None:
    try:
        if user.is_staff:
            await require_not_last_staff(db, user.id)
        await require_verified_assignments(db, user)
    except LapelError as error:
        return error
    return PaymentInProgressError() if await has_pending_payment(db, user.id) else None


async def list_cancelled_seats(db: AsyncSession, user: User) -> list[CancelledSeat]:
    registrations = await db.scalars(SELECT_REGISTRATIONS.where(build_involved_condition(user)))
    return [
        CancelledSeat(
            ticket_id=ticket.id,
            event_title=registration.event.title,
            paid_cents=0 if registration.is_unpaid else registration.seat_price_cents,
            currency=registration.currency,
            is_refunded=is_refundable(TicketAccess(user, registration, ticket)),
        )
        for registration in sorted(registrations, key=lambda item: item.event.starts_at)
        for ticket in find_withdrawn_tickets(user, registration)
    ]


async def build_deletion_preview(db: AsyncSession, user: User) -> DeletionPreview:
    refusal = await find_refusal(db, user)
    membership = await find_visible_membership(db, user)
    return DeletionPreview(
        membership_tier=membership.tier.name if membership else None,
        cancelled_seats=await list_cancelled_seats(db, user),
        waitlist_entry_count=len(await list_waitlist_entries(db, user)),
        refusal_message=refusal.message if refusal else None,
    )
