"""Joining and renewal. A user has at most one unpaid term, and paying it extends the membership."""

from uuid import UUID

from sqlalchemy import Select, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.accounts.models import User
from lapel.accounts.sessions import SignInRequiredError
from lapel.clock import get_current_time
from lapel.errors import InvalidInputError, NotAllowedError, NotFoundError
from lapel.formatting import format_date, format_money
from lapel.memberships.member_numbers import retire_member_number
from lapel.memberships.models import DeferredUpgrade, Membership, MembershipTerm, MembershipTier
from lapel.memberships.renewal_dates import compute_next_expiry_date, compute_renewal_start_date
from lapel.memberships.service import create_pending_membership, lock_membership
from lapel.memberships.status import IS_LIFETIME, is_awaiting_verification, is_lifetime
from lapel.memberships.tiers import get_selected_tier
from lapel.organization.service import get_current_date
from lapel.payments.service import build_pending_payment_condition, require_no_pending_payment


async def find_unpaid_term(db: AsyncSession, user_id: UUID) -> MembershipTerm | None:
    result = await db.scalars(
        select(MembershipTerm)
        .where(MembershipTerm.user_id == user_id, MembershipTerm.confirmed_at.is_(None))
        .execution_options(populate_existing=True)
    )
    return result.one_or_none()


async def find_editable_term(db: AsyncSession, user_id: UUID) -> MembershipTerm | None:
    """Like `find_unpaid_term`, but raise InvalidInputError if the term has a pending payment."""
    term = await find_unpaid_term(db, user_id)
    if term:
        await require_no_pending_payment(db, term.id)
    return term


def require_not_lifetime(membership: Membership) -> None:
    if is_lifetime(membership):
        raise InvalidInputError("renewal_not_open", "A lifetime membership needs no renewal.")


def require_unchanged_amount(term: MembershipTerm, expected_amount_cents: int | None) -> None:
    if expected_amount_cents not in (None, term.amount_cents):
        amount = format_money(term.amount_cents, term.currency)
        raise InvalidInputError("price_changed", f"The dues are now {amount}. You weren’t charged.")


async def require_open_renewal(db: AsyncSession, user: User, membership: Membership) -> None:
    # A deferred upgrade may already cover the year that a renewal would buy.
    upgrade = await db.get(DeferredUpgrade, membership.id)
    if upgrade or is_awaiting_verification(membership, user):
        raise NotAllowedError("verification_required", "Verify your email address first.")
    require_not_lifetime(membership)
    if membership.expiry_date:
        start_date = compute_renewal_start_date(membership.expiry_date)
        if await get_current_date(db) < start_date:
            raise InvalidInputError(
                "renewal_not_open",
                f"Your membership is paid up. You can renew from {format_date(start_date)}.",
            )


async def prepare_term(db: AsyncSession, user: User, tier_id: UUID | None) -> MembershipTerm:
    """Return the unpaid term with which `user` joins or renews. `tier_id` defaults to their tier.

    The membership stays locked, so the caller adds its pending payment in the same transaction.
    """
    membership = await lock_membership(db, user.id)
    # The account may have been deleted since the request was authenticated.
    await db.refresh(user)
    if not user.is_active:
        raise SignInRequiredError
    if membership:
        await require_open_renewal(db, user, membership)

    term = await find_editable_term(db, user.id)
    # The member may already have sent the money, so an invoice keeps its tier and price.
    if term and term.invoice_reference:
        if tier_id not in (None, term.tier_id):
            raise InvalidInputError("invoice_open", "Cancel your invoice to choose another tier.")
        return term

    current_tier_id = membership.tier_id if membership else None
    tier = await get_selected_tier(db, tier_id or current_tier_id)
    if tier.price_cents is None:
        raise InvalidInputError("tier_not_for_sale", "This membership tier isn’t for sale.")

    if membership is None:
        await create_pending_membership(db, user.id, tier.id)
    elif membership.is_pending:
        membership.tier_id = tier.id
    return await save_term(db, term or MembershipTerm(user_id=user.id), tier, tier.price_cents)


async def save_term(
    db: AsyncSession, term: MembershipTerm, tier: MembershipTier, amount_cents: int
) -> MembershipTerm:
    """Set the tier and amount of the unpaid `term`. An invoice for another tier is withdrawn."""
    if term.tier_id != tier.id:
        term.invoice_reference = term.invoiced_at = None
    term.tier_id = tier.id
    term.description = f"Membership dues: {tier.name}"
    term.amount_cents = amount_cents
    term.currency = tier.currency
    db.add(term)
    await db.flush()
    return term


async def lock_unpaid_term(db: AsyncSession, term_id: UUID) -> MembershipTerm:
    user_id = await db.scalar(select(MembershipTerm.user_id).where(MembershipTerm.id == term_id))
    if user_id:
        await lock_membership(db, user_id)
        term = await find_editable_term(db, user_id)
        if term and term.id == term_id:
            return term
    raise NotFoundError("invoice")


async def confirm_term(db: AsyncSession, term_id: UUID) -> None:
    """Extend the membership by the paid term `term_id`. A repeated call changes nothing."""
    term = await db.get_one(MembershipTerm, term_id)
    membership = await lock_membership(db, term.user_id)
    await db.refresh(term)
    if term.confirmed_at:
        return

    membership = membership or await create_pending_membership(db, term.user_id, term.tier_id)
    today = await get_current_date(db)
    term.expiry_date = compute_next_expiry_date(membership.expiry_date, today)
    term.confirmed_at = get_current_time()
    # Staff can grant a lifetime membership while a payment is pending.
    if not is_lifetime(membership):
        membership.tier_id = term.tier_id
        membership.start_date = membership.start_date or today
        membership.expiry_date = term.expiry_date
        membership.is_pending = False
    # The upgrade will replace the expiry date, so it needs the paid year too.
    upgrade = await db.get(DeferredUpgrade, membership.id)
    if upgrade and upgrade.expiry_date:
        upgrade.expiry_date = compute_next_expiry_date(upgrade.expiry_date, today)
    await db.flush()


async def start_free_term(db: AsyncSession, user: User, tier_id: UUID | None) -> None:
    term = await prepare_term(db, user, tier_id)
    if term.amount_cents > 0:
        raise InvalidInputError("payment_required", "This membership tier isn’t free.")
    await confirm_term(db, term.id)


async def delete_unneeded_terms(db: AsyncSession, user_ids: Select[UUID]) -> None:
    """Delete the unpaid term of each locked user of `user_ids` who is a lifetime member."""
    await db.execute(
        delete(MembershipTerm).where(
            MembershipTerm.user_id.in_(user_ids.join(Membership).where(IS_LIFETIME)),
            MembershipTerm.confirmed_at.is_(None),
            ~build_pending_payment_condition(MembershipTerm.id),
        )
    )


async def end_membership(db: AsyncSession, user_id: UUID) -> Membership | None:
    """Delete the membership and unpaid term of `user_id`, and return the deleted membership."""
    membership = await lock_membership(db, user_id)
    if term := await find_editable_term(db, user_id):
        await db.delete(term)
    if membership:
        await retire_member_number(db, membership.member_number)
        await db.delete(membership)
    return membership
