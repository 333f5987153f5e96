"""Describes a registration or a membership term for the `Payment` table."""

from lapel.memberships.models import MembershipTerm
from lapel.payments.models import PurchaseType
from lapel.payments.service import Purchase
from lapel.registrations.models import Registration


def describe_registration(registration: Registration) -> Purchase:
    seats = f"{registration.quantity} × {registration.ticket_type.name}"
    return Purchase(
        type=PurchaseType.REGISTRATION,
        id=registration.id,
        user_id=registration.user_id,
        description=f"{seats}, {registration.event.title}",
        amount_cents=registration.total_cents,
        currency=registration.currency,
    )


def describe_term(term: MembershipTerm) -> Purchase:
    return Purchase(
        type=PurchaseType.MEMBERSHIP_TERM,
        id=term.id,
        user_id=term.user_id,
        description=term.description,
        amount_cents=term.amount_cents,
        currency=term.currency,
    )
