"""What staff change in a person's membership. Each change is recorded in the audit log."""

from datetime import date
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.accounts.models import User
from lapel.audit.models import AuditCategory
from lapel.audit.service import record_audit_entry
from lapel.errors import InvalidInputError, NotFoundError
from lapel.formatting import format_date
from lapel.memberships.deferred_upgrades import revise_deferred_upgrade
from lapel.memberships.invoices import cancel_invoice
from lapel.memberships.models import Membership, MembershipTerm
from lapel.memberships.service import create_pending_membership, lock_membership
from lapel.memberships.staff_schemas import (
    MembershipInput,
    MembershipUpdate,
    NewMember,
    RecordedDuesPayment,
)
from lapel.memberships.terms import (
    delete_unneeded_terms,
    end_membership,
    find_editable_term,
    require_not_lifetime,
    save_term,
)
from lapel.memberships.tiers import get_selected_tier
from lapel.organization.service import get_current_date


async def get_person(db: AsyncSession, user_id: UUID) -> User:
    user = await db.get(User, user_id)
    if user is None or user.email is None:
        raise NotFoundError("person")
    return user


def describe_membership(membership: Membership) -> str:
    if membership.expiry_date:
        validity = f"through {format_date(membership.expiry_date)}"
    else:
        validity = "pending" if membership.is_pending else "lifetime"
    return f"{membership.tier.name} (No. {membership.member_number}, {validity})"


async def lock_unchanged_membership(
    db: AsyncSession, user_id: UUID, expected_expiry_date: date | None
) -> Membership | None:
    """Like `lock_membership`, but refuse a repeated request, or one that would undo a renewal."""
    membership = await lock_membership(db, user_id)
    if (membership.expiry_date if membership else None) != expected_expiry_date:
        raise InvalidInputError(
            "membership_changed", "This membership has just changed. Go back and check it first."
        )
    return membership


async def save_membership(
    db: AsyncSession,
    actor: User,
    user: User,
    membership: Membership | None,
    values: MembershipInput,
) -> None:
    tier = await get_selected_tier(db, values.tier_id)
    previous_description = describe_membership(membership) if membership else None
    membership = membership or await create_pending_membership(db, user.id, tier.id)
    if membership.is_pending:
        membership.start_date = await get_current_date(db)
        membership.is_pending = False
        membership.requires_verification = True
    else:
        await revise_deferred_upgrade(db, membership, tier.id, values.expiry_date)
    membership.tier = tier
    membership.expiry_date = values.expiry_date
    membership.member_number = values.member_number or membership.member_number
    try:
        await db.flush()
    except IntegrityError:
        raise InvalidInputError(
            "member_number_taken", "Another member has this number.", field="memberNumber"
        ) from None
    await delete_unneeded_terms(db, select(User.id).where(User.id == user.id))

    description = describe_membership(membership)
    if description != previous_description:
        summary = (
            f"Changed a membership from {previous_description} to {description}"
            if previous_description
            else f"Added a membership: {description}"
        )
        record_audit_entry(
            db, AuditCategory.MEMBERSHIP, summary, actor_id=actor.id, subject_user_id=user.id
        )


async def add_member(db: AsyncSession, actor: User, new_member: NewMember) -> User:
    """Give a membership to the account of `new_member.email`. An existing profile is kept."""
    await db.execute(
        insert(User)
        .values(email=new_member.email, name=new_member.name, company=new_member.company or None)
        .on_conflict_do_nothing(index_elements=[User.email])
    )
    user = (await db.scalars(select(User).where(User.email == new_member.email))).one()
    membership = await lock_membership(db, user.id)
    if membership and not membership.is_pending:
        raise InvalidInputError(
            "already_member",
            f"This address already belongs to member No. {membership.member_number}.",
            field="email",
        )
    await save_membership(db, actor, user, membership, new_member)
    return user


async def update_membership(
    db: AsyncSession, actor: User, user: User, values: MembershipUpdate
) -> None:
    membership = await lock_unchanged_membership(db, user.id, values.expected_expiry_date)
    await save_membership(db, actor, user, membership, values)


async def end_membership_as_staff(db: AsyncSession, actor: User, user_id: UUID) -> None:
    if membership := await end_membership(db, user_id):
        summary = f"Ended a membership: {describe_membership(membership)}"
        record_audit_entry(
            db, AuditCategory.MEMBERSHIP, summary, actor_id=actor.id, subject_user_id=user_id
        )


async def cancel_invoice_as_staff(db: AsyncSession, actor: User, user_id: UUID) -> None:
    if term := await cancel_invoice(db, user_id):
        summary = f"Cancelled the dues invoice {term.invoice_reference}"
        record_audit_entry(
            db, AuditCategory.MONEY, summary, actor_id=actor.id, subject_user_id=user_id
        )


async def prepare_recorded_term(
    db: AsyncSession, user: User, payment: RecordedDuesPayment
) -> MembershipTerm:
    """Like `prepare_term`, but for any tier and amount, and also before renewal opens."""
    membership = await lock_unchanged_membership(db, user.id, payment.expected_expiry_date)
    tier = await get_selected_tier(db, payment.tier_id)
    membership = membership or await create_pending_membership(db, user.id, tier.id)
    require_not_lifetime(membership)
    term = await find_editable_term(db, user.id) or MembershipTerm(user_id=user.id)
    # Without an invoice, staff have matched the money to the account only by its address.
    if membership.is_pending and term.invoice_reference is None:
        membership.requires_verification = True
    return await save_term(db, term, tier, payment.amount_cents)
