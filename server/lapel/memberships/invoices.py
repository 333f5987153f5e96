"""Dues by invoice. An invoice is an unpaid term with a reference, and has no `Payment`."""

from uuid import UUID

from sqlalchemy import and_
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.accounts.models import User
from lapel.accounts.service import get_email
from lapel.clock import get_current_time
from lapel.errors import InvalidInputError
from lapel.formatting import format_money
from lapel.mail.service import enqueue_mail
from lapel.memberships.models import MembershipTerm
from lapel.memberships.service import lock_membership
from lapel.memberships.terms import find_editable_term, prepare_term
from lapel.organization.service import get_organization
from lapel.payments.invoice_references import generate_invoice_reference

IS_OPEN_INVOICE = and_(
    MembershipTerm.invoice_reference.is_not(None), MembershipTerm.confirmed_at.is_(None)
)


async def issue_invoice(db: AsyncSession, user: User, tier_id: UUID | None) -> None:
    """Invoice the next term of `user` and mail the instructions, unless it is already invoiced."""
    instructions = (await get_organization(db)).payment_instructions
    if not instructions:
        raise InvalidInputError("invoice_unavailable", "Payment by invoice isn’t available.")
    term = await prepare_term(db, user, tier_id)
    if term.amount_cents == 0:
        raise InvalidInputError("invoice_unavailable", "This membership tier is free.")
    if term.invoice_reference:
        return

    term.invoice_reference = generate_invoice_reference("M")
    term.invoiced_at = get_current_time()
    enqueue_mail(
        db,
        recipient=get_email(user),
        subject=f"Your membership invoice {term.invoice_reference}",
        template_name="dues_invoice",
        variables={
            "description": term.description,
            "amount": format_money(term.amount_cents, term.currency),
            "reference": term.invoice_reference,
            "instructions": instructions,
        },
    )


async def cancel_invoice(db: AsyncSession, user_id: UUID) -> MembershipTerm | None:
    """Delete and return the invoiced term of `user_id`. A pending membership is deleted with it."""
    membership = await lock_membership(db, user_id)
    term = await find_editable_term(db, user_id)
    if term is None or term.invoice_reference is None:
        return None
    await db.delete(term)
    if membership and membership.is_pending:
        await db.delete(membership)
    return term
