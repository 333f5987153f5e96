"""Reads and writes the rows of a member plan, a batch at a time."""

from collections.abc import Sequence

from sqlalchemy import case, literal, select, true, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.accounts.models import User
from lapel.clock import get_current_time
from lapel.imports.batches import (
    Columns,
    build_batch_tables,
    discard_query_plans,
    match_texts,
    split_batches,
)
from lapel.imports.members.parsing import Profile
from lapel.imports.members.planning import MemberPlan, MembershipValues, StoredPerson
from lapel.imports.text import normalize_name
from lapel.memberships.deferred_upgrades import IS_UNVERIFIED_PURCHASE
from lapel.memberships.member_numbers import allocate_member_numbers
from lapel.memberships.models import DeferredUpgrade, Membership, MembershipTier
from lapel.memberships.terms import delete_unneeded_terms
from lapel.organization.service import get_organization

PROFILE_COLUMNS: Columns = [User.name, User.title, User.company, User.phone]
MEMBERSHIP_COLUMNS: Columns = [
    Membership.member_number,
    Membership.tier_id,
    Membership.start_date,
    Membership.expiry_date,
]
UPGRADE_COLUMNS: Columns = [
    DeferredUpgrade.tier_id,
    DeferredUpgrade.start_date,
    DeferredUpgrade.expiry_date,
]
# A deferred upgrade counts as stored, so that a repeated import changes nothing.
UPGRADED_VALUES = [
    case((DeferredUpgrade.tier_id.is_(None), getattr(Membership, column.key)), else_=column)
    for column in UPGRADE_COLUMNS
]
SELECT_PEOPLE = (
    select(User.email, *PROFILE_COLUMNS, User.is_claimed)
    .add_columns(Membership.is_pending, Membership.member_number, *UPGRADED_VALUES)
    .outerjoin_from(User, Membership)
    .outerjoin(DeferredUpgrade)
)


async def lock_existing_users(db: AsyncSession, emails: Sequence[str]) -> None:
    """Block `lock_membership` and claims. The lock is shared, so ticket sales do not wait."""
    for batch in split_batches(emails):
        statement = select(User.email).where(match_texts(User.email, batch))
        await db.execute(statement.with_for_update(read=True))


async def load_people(db: AsyncSession, emails: Sequence[str]) -> dict[str, StoredPerson]:
    people = {}
    for batch in split_batches(emails):
        rows = await db.execute(SELECT_PEOPLE.where(match_texts(User.email, batch)))
        for email, name, title, company, phone, is_claimed, is_pending, *values in rows:
            profile = Profile(email, name, title, company, phone)
            membership = MembershipValues(email, *values) if any(values) else None
            people[email] = StoredPerson(profile, is_claimed, membership, bool(is_pending))
    return people


async def load_number_owners(db: AsyncSession, member_numbers: Sequence[str]) -> dict[str, str]:
    statement = select(Membership.member_number, User.email).join_from(Membership, User)
    owners = {}
    for batch in split_batches(member_numbers):
        rows = await db.execute(statement.where(match_texts(Membership.member_number, batch)))
        owners.update({row.member_number: row.email for row in rows})
    return owners


async def load_stored_state(
    db: AsyncSession, emails: Sequence[str], member_numbers: Sequence[str]
) -> MemberPlan:
    tiers = await db.execute(select(MembershipTier.id, MembershipTier.name))
    return MemberPlan(
        tier_ids_by_name={normalize_name(tier.name): tier.id for tier in tiers},
        people_by_email=await load_people(db, emails),
        emails_by_member_number=await load_number_owners(db, member_numbers),
    )


async def save_profiles(db: AsyncSession, profiles: Sequence[Profile]) -> None:
    for batch in build_batch_tables(profiles, [User.email, *PROFILE_COLUMNS]):
        statement = insert(User).from_select(batch.c.keys(), select(batch), include_defaults=False)
        await db.execute(
            statement.on_conflict_do_update(
                index_elements=[User.email],
                set_={column.key: statement.excluded[column.key] for column in PROFILE_COLUMNS},
                # The owner of a new address may have signed up since the plan was made.
                where=~User.is_claimed,
            )
        )


async def assign_member_numbers(db: AsyncSession, memberships: list[MembershipValues]) -> None:
    indexes = [index for index, values in enumerate(memberships) if not values.member_number]
    for batch in split_batches(indexes):
        for index, number in zip(batch, await allocate_member_numbers(db, len(batch)), strict=True):
            memberships[index] = memberships[index]._replace(member_number=number)


async def insert_memberships(db: AsyncSession, memberships: list[MembershipValues]) -> None:
    await assign_member_numbers(db, memberships)
    for batch in build_batch_tables(memberships, [User.email, *MEMBERSHIP_COLUMNS]):
        rows = select(
            User.id.label("user_id"),
            true().label("requires_verification"),
            literal(get_current_time()).label("reminder_checkpoint_at"),
            *(batch.c[column.key] for column in MEMBERSHIP_COLUMNS),
        ).where(User.email == batch.c.email)
        column_names = rows.selected_columns.keys()
        await db.execute(insert(Membership).from_select(column_names, rows, include_defaults=False))


async def defer_upgrades(db: AsyncSession, memberships: list[MembershipValues]) -> None:
    for batch in build_batch_tables(memberships, [User.email, *UPGRADE_COLUMNS]):
        rows = select(
            Membership.id.label("membership_id"),
            *(batch.c[column.key] for column in UPGRADE_COLUMNS),
        ).where(Membership.user_id == User.id, User.email == batch.c.email, IS_UNVERIFIED_PURCHASE)
        statement = insert(DeferredUpgrade).from_select(rows.selected_columns.keys(), rows)
        await db.execute(
            statement.on_conflict_do_update(
                index_elements=[DeferredUpgrade.membership_id],
                set_={column.key: statement.excluded[column.key] for column in UPGRADE_COLUMNS},
            )
        )


async def update_memberships(db: AsyncSession, memberships: list[MembershipValues]) -> None:
    await assign_member_numbers(db, memberships)
    for batch in build_batch_tables(memberships, [User.email, *MEMBERSHIP_COLUMNS]):
        await db.execute(
            update(Membership)
            .where(Membership.user_id == User.id, User.email == batch.c.email)
            .where(~IS_UNVERIFIED_PURCHASE)
            .values(
                is_pending=False,
                requires_verification=Membership.requires_verification | Membership.is_pending,
                # Otherwise the new expiry date could make a past reminder due.
                reminder_checkpoint_at=get_current_time(),
                **{column.key: batch.c[column.key] for column in MEMBERSHIP_COLUMNS},
            )
            .execution_options(synchronize_session=False)
        )

    lifetime_emails = [values.email for values in memberships if values.expiry_date is None]
    for emails in split_batches(lifetime_emails):
        await delete_unneeded_terms(db, select(User.id).where(match_texts(User.email, emails)))


async def save_plan(db: AsyncSession, plan: MemberPlan) -> None:
    organization = await get_organization(db)
    db.add_all(
        MembershipTier(id=tier_id, name=name, currency=organization.currency)
        for tier_id, name in plan.new_tier_names.items()
    )
    await db.flush()
    await save_profiles(db, plan.profiles)
    await discard_query_plans(db)
    await defer_upgrades(db, plan.changed_memberships)
    await update_memberships(db, plan.changed_memberships)
    await insert_memberships(db, plan.new_memberships)
