from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.clock import get_current_time
from lapel.errors import InvalidInputError, NotFoundError
from lapel.messaging.erasure import erase_message
from lapel.moderation.models import IS_OPEN_REPORT, Report, Resolution
from lapel.moderation.report_queue import build_reviewer_condition
from lapel.moderation.suspensions import record_moderation, suspend_user


async def lock_related_reports(
    db: AsyncSession, staff_user_id: UUID, report_id: UUID
) -> Sequence[Report]:
    """Lock every open report about the user whom `report_id` names."""
    reported_user_id = await db.scalar(
        select(Report.reported_user_id).where(
            Report.id == report_id, build_reviewer_condition(staff_user_id)
        )
    )
    if reported_user_id is None:
        raise NotFoundError("report")
    reports = await db.scalars(
        select(Report)
        .where(Report.reported_user_id == reported_user_id, IS_OPEN_REPORT)
        .order_by(Report.id)
        .with_for_update()
    )
    return reports.all()


async def apply_resolution(
    db: AsyncSession, staff_user_id: UUID, report: Report, resolution: Resolution
) -> None:
    user_id = report.reported_user_id
    if resolution == Resolution.DISMISSED:
        # Without a subject, because a reported staff user can read the audit log.
        record_moderation(db, staff_user_id, None, "Dismissed a report")
        return
    if resolution == Resolution.USER_SUSPENDED:
        await suspend_user(db, staff_user_id, user_id)
    if report.message_id:
        await erase_message(db, report.message_id)
        record_moderation(db, staff_user_id, user_id, "Removed a reported message")


async def resolve_report(
    db: AsyncSession, staff_user_id: UUID, report_id: UUID, resolution: Resolution
) -> None:
    """A removal or suspension also resolves the other reports of the same message or profile."""
    open_reports = await lock_related_reports(db, staff_user_id, report_id)
    report = next((item for item in open_reports if item.id == report_id), None)
    if report is None:
        raise InvalidInputError("report_resolved", "This report has already been resolved.")
    if resolution == Resolution.MESSAGE_REMOVED and report.message_id is None:
        raise InvalidInputError("no_reported_message", "This report isn’t about a message.")

    await apply_resolution(db, staff_user_id, report, resolution)
    same_target_reports = [item for item in open_reports if item.message_id == report.message_id]
    for resolved_report in [report] if resolution == Resolution.DISMISSED else same_target_reports:
        resolved_report.resolution = resolution
        resolved_report.resolved_at = get_current_time()
