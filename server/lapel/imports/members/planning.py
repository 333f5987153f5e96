"""Decides what a member file changes. The preview and the import share this plan."""

from dataclasses import dataclass, field
from datetime import date
from typing import NamedTuple
from uuid import UUID, uuid4

from lapel.imports.errors import InvalidRowError
from lapel.imports.members.parsing import LIFETIME, MemberRecord, MembershipRecord, Profile
from lapel.imports.parsing import ChangeCounts, ParsedFile
from lapel.imports.text import clean_line, normalize_name

DEFAULT_TIER_NAME = "Member"
# More new tiers than this indicate a wrongly mapped column.
MAX_NEW_TIER_COUNT = 100


class MembershipValues(NamedTuple):
    email: str
    # Empty until a number is allocated.
    member_number: str
    tier_id: UUID
    start_date: date | None
    # None for a lifetime membership.
    expiry_date: date | None


class StoredPerson(NamedTuple):
    profile: Profile
    is_claimed: bool
    membership: MembershipValues | None
    is_pending: bool


@dataclass
class MemberPlan:
    """The stored state that a file concerns, followed by the changes to it."""

    people_by_email: dict[str, StoredPerson]
    # This and `tier_ids_by_name` also receive the planned rows.
    emails_by_member_number: dict[str, str]
    tier_ids_by_name: dict[str, UUID]

    counts: ChangeCounts = field(default_factory=ChangeCounts)
    non_member_count: int = 0
    new_tier_names: dict[UUID, str] = field(default_factory=dict)
    profiles: list[Profile] = field(default_factory=list)
    new_memberships: list[MembershipValues] = field(default_factory=list)
    changed_memberships: list[MembershipValues] = field(default_factory=list)


def merge_text(stored_text: str | None, imported_text: str | None) -> str | None:
    is_different = imported_text and imported_text != clean_line(stored_text or "")
    return imported_text if is_different else stored_text


def merge_profile(person: StoredPerson, record: MemberRecord) -> Profile:
    stored, imported = person.profile, record.profile
    if person.is_claimed or stored == imported:
        return stored
    full_name = imported.name if record.has_full_name else None
    return stored._replace(
        name=merge_text(stored.name, full_name) or imported.name,
        title=merge_text(stored.title, imported.title),
        company=merge_text(stored.company, imported.company),
        phone=merge_text(stored.phone, imported.phone),
    )


def resolve_tier_id(plan: MemberPlan, tier_name: str) -> UUID:
    key = normalize_name(tier_name)
    if key not in plan.tier_ids_by_name:
        if len(plan.new_tier_names) == MAX_NEW_TIER_COUNT:
            raise InvalidRowError(f"One file can add at most {MAX_NEW_TIER_COUNT} tiers")
        plan.tier_ids_by_name[key] = uuid4()
        plan.new_tier_names[plan.tier_ids_by_name[key]] = tier_name
    return plan.tier_ids_by_name[key]


def build_membership(plan: MemberPlan, email: str, record: MembershipRecord) -> MembershipValues:
    if record.expiry_date is None:
        raise InvalidRowError("The expiry date is missing. For a lifetime member, enter “Never”")
    owner_email = plan.emails_by_member_number.get(record.member_number, email)
    if owner_email != email:
        raise InvalidRowError(f"Member number {record.member_number} belongs to {owner_email}")

    tier_id = resolve_tier_id(plan, record.tier_name or DEFAULT_TIER_NAME)
    if record.member_number:
        plan.emails_by_member_number[record.member_number] = email
    expiry_date = None if record.expiry_date == LIFETIME else record.expiry_date
    return MembershipValues(email, record.member_number, tier_id, record.start_date, expiry_date)


def merge_membership(
    plan: MemberPlan, stored: MembershipValues, record: MembershipRecord
) -> MembershipValues:
    """Widen the stored dates. A record that expires earlier is outdated, and so is its tier."""
    start_date = min(filter(None, [stored.start_date, record.start_date]), default=None)
    stored_expiry_date = stored.expiry_date or LIFETIME
    expiry_date = record.expiry_date or stored_expiry_date
    if expiry_date < stored_expiry_date:
        return stored._replace(start_date=start_date)
    return stored._replace(
        tier_id=resolve_tier_id(plan, record.tier_name) if record.tier_name else stored.tier_id,
        start_date=start_date,
        expiry_date=None if expiry_date == LIFETIME else expiry_date,
    )


def plan_membership(plan: MemberPlan, person: StoredPerson | None, record: MemberRecord) -> bool:
    """Add the record's membership change to `plan`, and return whether there is one."""
    stored = person.membership if person else None
    if record.membership is None:
        plan.non_member_count += stored is None
        return False
    if person and stored and not person.is_pending:
        membership = merge_membership(plan, stored, record.membership)
        if membership == stored:
            return False
    else:
        membership = build_membership(plan, record.profile.email, record.membership)
    (plan.changed_memberships if stored else plan.new_memberships).append(membership)
    return True


def plan_profile(plan: MemberPlan, person: StoredPerson | None, record: MemberRecord) -> bool:
    """Add the record's profile change to `plan`, and return whether there is one."""
    profile = merge_profile(person, record) if person else record.profile
    if person and profile == person.profile:
        return False
    plan.profiles.append(profile)
    return True


def plan_changes(plan: MemberPlan, member_file: ParsedFile[MemberRecord]) -> None:
    for record in member_file.records:
        person = plan.people_by_email.get(record.profile.email)
        try:
            is_membership_changed = plan_membership(plan, person, record)
        except InvalidRowError as error:
            member_file.reject_row(record.row_number, str(error))
            continue
        is_profile_changed = plan_profile(plan, person, record)
        plan.counts.count_record(
            is_new=person is None, is_changed=is_membership_changed or is_profile_changed
        )
