"""Registrations and tickets as one user may see them."""

from sqlalchemy.ext.asyncio import AsyncSession

from lapel.accounts.models import User
from lapel.organization.service import get_organization
from lapel.payments.gateway import PaymentStatus
from lapel.payments.models import Payment
from lapel.registrations.models import Registration, RegistrationStatus
from lapel.registrations.schemas import RegistrationDetail, TicketDetail, TicketInvoice
from lapel.registrations.ticket_access import TicketAccess


def build_ticket_detail(access: TicketAccess) -> TicketDetail:
    return TicketDetail.build_from(
        access.ticket,
        seat_count=access.registration.quantity,
        ticket_type_name=access.registration.ticket_type.name,
        ticket_code=access.ticket.ticket_code if access.can_see_code else None,
        is_holder=access.is_holder,
        price_cents=access.registration.seat_price_cents,
        currency=access.registration.currency,
        change_deadline=access.change_deadline,
        cancellation_deadline=access.cancellation_deadline,
    )


async def build_invoice(db: AsyncSession, registration: Registration) -> TicketInvoice | None:
    if registration.status != RegistrationStatus.INVOICED:
        return None
    return TicketInvoice.build_from(
        registration,
        reference=registration.invoice_reference,
        due_date=registration.invoice_due_date,
        amount_cents=registration.total_cents,
        instructions=(await get_organization(db)).payment_instructions,
    )


async def build_registration_detail(
    db: AsyncSession, buyer: User, registration: Registration, payment: Payment | None
) -> RegistrationDetail:
    tickets = [
        build_ticket_detail(TicketAccess(buyer, registration, ticket))
        for ticket in registration.tickets
    ]
    return RegistrationDetail.build_from(
        registration,
        ticket_type_name=registration.ticket_type.name,
        ticket_code=tickets[0].ticket_code,
        payment_ref=payment.id if payment else None,
        is_payment_pending=payment is not None and payment.status == PaymentStatus.PENDING,
        invoice=await build_invoice(db, registration),
        tickets=tickets,
    )
