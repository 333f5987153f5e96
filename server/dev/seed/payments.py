from datetime import time

from dev.seed.context import SeedContext
from dev.seed.registrations import build_registration
from lapel.checkout.purchases import describe_registration
from lapel.payments.gateway import PaymentStatus
from lapel.payments.invoice_references import generate_invoice_reference
from lapel.payments.models import Payment, PaymentMethod, Refund
from lapel.payments.service import create_pending_payment
from lapel.registrations.models import Registration, RegistrationStatus, TicketStatus, WaitlistEntry

SUMMIT_TITLE = "Annual Finance Summit"


async def add_payment(seed: SeedContext, registration: Registration) -> Payment:
    purchase = describe_registration(registration)
    payment = await create_pending_payment(seed.db, purchase, PaymentMethod.CARD)
    payment.status = PaymentStatus.SUCCEEDED
    payment.created_at = payment.paid_at = min(registration.created_at, seed.now)
    return payment


def add_summit_registration(seed: SeedContext, buyer_name: str) -> Registration:
    summit = seed.events[SUMMIT_TITLE]
    registration = build_registration(summit, summit.ticket_types[-1], seed.users[buyer_name])
    registration.created_at = seed.get_instant(-6, time(10, 20))
    seed.db.add(registration)
    return registration


def add_open_invoice(seed: SeedContext) -> None:
    registration = add_summit_registration(seed, "Priya Nair")
    registration.status = RegistrationStatus.INVOICED
    registration.tickets[0].status = TicketStatus.HELD
    registration.invoice_reference = generate_invoice_reference("T")
    registration.invoice_due_date = seed.get_date(3)
    registration.hold_expires_at = seed.get_instant(4, time())


async def add_refunded_registration(seed: SeedContext) -> None:
    registration = add_summit_registration(seed, "Owen Gallagher")
    registration.status = RegistrationStatus.CANCELLED
    registration.tickets[0].status = TicketStatus.CANCELLED
    registration.ticket_type.sold -= 1
    await seed.db.flush()
    payment = await add_payment(seed, registration)
    seed.db.add(
        Refund(
            payment_id=payment.id,
            amount_cents=payment.amount_cents,
            status=PaymentStatus.SUCCEEDED,
            created_at=seed.get_instant(-2, time(15, 5)),
        )
    )


async def seed_ticket_payments(seed: SeedContext) -> None:
    for registration in seed.registrations:
        if registration.total_cents:
            await add_payment(seed, registration)
    add_open_invoice(seed)
    await add_refunded_registration(seed)


async def seed_waitlist(seed: SeedContext) -> None:
    ticket_type = seed.events["CFO Dinner"].ticket_types[0]
    seed.db.add(WaitlistEntry(ticket_type_id=ticket_type.id, user_id=seed.users["Tomás Reyes"].id))
