"""Composes a user's membership with its invoice and payment history."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from lapel.accounts.models import User
from lapel.memberships.models import Membership, MembershipTier
from lapel.memberships.renewal_dates import compute_next_expiry_date, compute_renewal_start_date
from lapel.memberships.schemas import (
    DuesInvoice,
    MembershipDetail,
    MembershipState,
    NoMembership,
    PastDuesPayment,
)
from lapel.memberships.service import find_membership, list_dues_payments
from lapel.memberships.staff_schemas import MemberDetail
from lapel.memberships.status import (
    GRACE_PERIOD,
    compute_status,
    is_awaiting_verification,
    is_lifetime,
)
from lapel.memberships.terms import find_unpaid_term
from lapel.organization.service import get_current_date, get_organization
from lapel.settings import Settings


async def build_dues_payments(
    db: AsyncSession, user_id: UUID, membership: Membership | None
) -> list[PastDuesPayment]:
    return [
        PastDuesPayment.build_from(payment, membership_id=membership.id if membership else None)
        for payment in await list_dues_payments(db, user_id)
    ]


async def build_dues_invoice(
    db: AsyncSession, user_id: UUID, instructions: str | None
) -> DuesInvoice | None:
    term = await find_unpaid_term(db, user_id)
    if term is None or term.invoice_reference is None:
        return None
    tier = await db.get_one(MembershipTier, term.tier_id)
    return DuesInvoice.build_from(
        term, tier=tier.name, reference=term.invoice_reference, instructions=instructions
    )


async def build_membership_detail(
    db: AsyncSession, settings: Settings, user: User, membership: Membership
) -> MembershipDetail:
    organization = await get_organization(db)
    today = await get_current_date(db)
    tier, expiry_date = membership.tier, membership.expiry_date
    return MembershipDetail.build_from(
        membership,
        name=user.name,
        organization_name=organization.name,
        tier=tier.name,
        price_cents=tier.price_cents,
        currency=tier.currency,
        benefits=tier.benefits,
        status=compute_status(
            is_pending=membership.is_pending, expiry_date=expiry_date, today=today
        ),
        status_date=today,
        grace_end_date=expiry_date and expiry_date + GRACE_PERIOD,
        renewal_start_date=expiry_date and compute_renewal_start_date(expiry_date),
        next_expiry_date=(
            None if is_lifetime(membership) else compute_next_expiry_date(expiry_date, today)
        ),
        timezone=organization.timezone,
        verification_url=f"{settings.public_url}/memberships/{membership.verification_token}",
        invoice=await build_dues_invoice(db, user.id, organization.payment_instructions),
        payments=await build_dues_payments(db, user.id, membership),
    )


async def build_membership(db: AsyncSession, settings: Settings, user: User) -> MembershipState:
    """Return the membership of `user` as they may see it."""
    membership = await find_membership(db, user.id)
    if membership is None:
        return NoMembership(
            needs_verification=False, payments=await build_dues_payments(db, user.id, membership)
        )
    if is_awaiting_verification(membership, user):
        return NoMembership(needs_verification=True, payments=[])
    return await build_membership_detail(db, settings, user, membership)


async def build_member_detail(db: AsyncSession, settings: Settings, user: User) -> MemberDetail:
    """Return `user` as staff see them, which includes a membership that awaits verification."""
    membership = await find_membership(db, user.id)
    expiry_date = membership.expiry_date if membership else None
    return MemberDetail.build_from(
        user,
        membership=membership and await build_membership_detail(db, settings, user, membership),
        next_expiry_date=compute_next_expiry_date(expiry_date, await get_current_date(db)),
        payments=await build_dues_payments(db, user.id, membership),
    )
