from typing import BinaryIO
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.audit.models import AuditCategory
from lapel.audit.service import record_audit_entry
from lapel.errors import InvalidInputError
from lapel.imports.execution import parse_file, run_in_import_thread
from lapel.imports.members.parsing import parse_member_file
from lapel.imports.members.planning import MemberPlan, plan_changes
from lapel.imports.members.storage import load_stored_state, lock_existing_users, save_plan
from lapel.imports.schemas import ImportOptions, ImportReport
from lapel.imports.text import format_count
from lapel.memberships.member_numbers import allocate_member_numbers

MAX_LISTED_TIER_COUNT = 10


def build_notes(plan: MemberPlan) -> list[str]:
    notes = []
    if tier_names := sorted(plan.new_tier_names.values()):
        ending = "…" if len(tier_names) > MAX_LISTED_TIER_COUNT else "."
        notes.append(
            f"{format_count(len(tier_names), 'new tier')}, not for sale until you set a price: "
            f"{', '.join(tier_names[:MAX_LISTED_TIER_COUNT])}{ending}"
        )
    if plan.non_member_count:
        notes.append(
            f"{format_count(plan.non_member_count, 'account')} without a membership: "
            "the file gives no tier or expiry date, or a status such as Pending."
        )
    return notes


async def lock_members(db: AsyncSession, emails: list[str], member_numbers: list[str]) -> None:
    """Wait for other member imports, then keep other requests from invalidating the plan."""
    # Committed at once, so that people who join meanwhile neither wait nor get a file's number.
    await allocate_member_numbers(db, 0, member_numbers)
    await db.commit()
    await db.execute(select(func.pg_advisory_xact_lock(func.hashtext("member_import"))))
    await lock_existing_users(db, emails)


async def import_members(
    db: AsyncSession, source: BinaryIO, options: ImportOptions, *, actor_id: UUID | None
) -> ImportReport:
    """Write the valid rows of `source` in one transaction, which the caller commits."""
    member_file = await parse_file(parse_member_file, source, options)
    emails = [record.profile.email for record in member_file.records]
    memberships = [record.membership for record in member_file.records if record.membership]
    member_numbers = [values.member_number for values in memberships if values.member_number]

    if not options.dry_run:
        await lock_members(db, emails, member_numbers)
    plan = await load_stored_state(db, emails, member_numbers)
    await run_in_import_thread(plan_changes, plan, member_file)
    report = member_file.build_report(plan.counts, build_notes(plan))
    if options.dry_run:
        return report

    try:
        await save_plan(db, plan)
    except IntegrityError as error:
        message = "A member or tier changed during the import, so nothing was saved. Try again."
        raise InvalidInputError("import_conflict", message) from error
    summary = f"Imported members: {report.describe_counts()}"
    record_audit_entry(db, AuditCategory.MEMBERSHIP, summary, actor_id=actor_id)
    return report
