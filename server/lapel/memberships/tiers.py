from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from lapel.accounts.models import User
from lapel.audit.models import AuditCategory
from lapel.audit.service import record_audit_entry
from lapel.errors import InvalidInputError, NotFoundError
from lapel.formatting import format_money
from lapel.memberships.models import Benefit, MembershipTier
from lapel.memberships.schemas import TierInput

SELECT_TIERS = (
    select(MembershipTier)
    .options(joinedload(MembershipTier.benefits))
    .order_by(MembershipTier.price_cents, MembershipTier.name)
)


class TierNameTakenError(InvalidInputError):
    def __init__(self) -> None:
        super().__init__("tier_name_taken", "Another tier has this name.", field="name")


async def list_tiers(db: AsyncSession, *, for_sale_only: bool) -> Sequence[MembershipTier]:
    statement = SELECT_TIERS
    if for_sale_only:
        statement = statement.where(MembershipTier.price_cents.is_not(None))
    return (await db.scalars(statement)).unique().all()


async def get_tier(db: AsyncSession, tier_id: UUID) -> MembershipTier:
    result = await db.scalars(SELECT_TIERS.where(MembershipTier.id == tier_id))
    tier = result.unique().one_or_none()
    if tier is None:
        raise NotFoundError("tier")
    return tier


async def get_selected_tier(db: AsyncSession, tier_id: UUID | None) -> MembershipTier:
    """Return the tier that a request body names, or raise a field error."""
    tier = await db.get(MembershipTier, tier_id) if tier_id else None
    if tier is None:
        raise InvalidInputError("tier_required", "Choose a membership tier.", field="tierId")
    return tier


def describe_price(tier: MembershipTier) -> str:
    if tier.price_cents is None:
        return "not for sale"
    return format_money(tier.price_cents, tier.currency)


def describe_tier(tier: MembershipTier) -> str:
    return f"{tier.name} ({describe_price(tier)})"


async def save_tier(db: AsyncSession, tier: MembershipTier, tier_input: TierInput) -> None:
    has_same_name = func.lower(MembershipTier.name) == func.lower(tier_input.name)
    if await db.scalar(
        select(MembershipTier.id).where(has_same_name, MembershipTier.id != tier.id)
    ):
        raise TierNameTakenError

    tier.name = tier_input.name
    tier.price_cents = tier_input.price_cents
    tier.currency = tier_input.currency
    tier.benefits = [
        Benefit(position=position, **benefit.model_dump())
        for position, benefit in enumerate(tier_input.benefits)
    ]
    db.add(tier)
    try:
        await db.flush()
    except IntegrityError:
        raise TierNameTakenError from None


async def create_tier(db: AsyncSession, actor: User, tier_input: TierInput) -> MembershipTier:
    tier = MembershipTier()
    await save_tier(db, tier, tier_input)
    summary = f"Created the tier {describe_tier(tier)}"
    record_audit_entry(db, AuditCategory.MONEY, summary, actor_id=actor.id)
    return tier


async def update_tier(
    db: AsyncSession, actor: User, tier_id: UUID, tier_input: TierInput
) -> MembershipTier:
    # The lock keeps two simultaneous edits from each adding its own list of benefits.
    await db.execute(
        select(MembershipTier.id).filter_by(id=tier_id).with_for_update(key_share=True)
    )
    tier = await get_tier(db, tier_id)
    previous_description = describe_tier(tier)
    await save_tier(db, tier, tier_input)
    if describe_tier(tier) != previous_description:
        summary = f"Changed the tier {previous_description} to {describe_tier(tier)}"
        record_audit_entry(db, AuditCategory.MONEY, summary, actor_id=actor.id)
    return tier


async def delete_tier(db: AsyncSession, actor: User, tier_id: UUID) -> None:
    tier = await get_tier(db, tier_id)
    await db.delete(tier)
    try:
        await db.flush()
    except IntegrityError:
        raise InvalidInputError(
            "tier_in_use", "This tier has members or past payments. Take it off sale instead."
        ) from None
    summary = f"Deleted the tier {describe_tier(tier)}"
    record_audit_entry(db, AuditCategory.MONEY, summary, actor_id=actor.id)
