"""What staff read. A private message is visible to them only while a report of it is open."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from lapel.accounts.models import User
from lapel.errors import NotFoundError
from lapel.messaging.models import Message
from lapel.moderation.models import IS_OPEN_REPORT, Report
from lapel.moderation.schemas import ReportDetail, ReportedMessage, ReportStatus, ReportSummary
from lapel.pagination import Page, PageRequest, fetch_page_rows

SELECT_REPORTS = select(Report).options(
    joinedload(Report.reporter, innerjoin=True),
    joinedload(Report.reported_user, innerjoin=True),
    joinedload(Report.message).options(joinedload(Message.conversation), joinedload(Message.image)),
)


def build_reviewer_condition(staff_user_id: UUID) -> ColumnElement[bool]:
    """Exclude the reports about `staff_user_id`, who must not see the reporter or dismiss them."""
    return Report.reported_user_id != staff_user_id


async def list_reviewers(db: AsyncSession, reported_user_id: UUID) -> Sequence[User]:
    reviewers = await db.scalars(
        select(User).where(User.is_staff, User.is_active, User.id != reported_user_id)
    )
    return reviewers.all()


def build_report_detail(report: Report) -> ReportDetail:
    message = None
    if report.message and not report.resolution:
        conversation_type = report.message.conversation.type
        message = ReportedMessage.build_from(report.message, conversation_type=conversation_type)
    return ReportDetail.build_from(report, message=message)


async def list_reports(
    db: AsyncSession, staff_user_id: UUID, page_request: PageRequest, status: ReportStatus
) -> Page[ReportDetail]:
    """Return open reports oldest first, or resolved reports latest first."""
    is_open = status == ReportStatus.OPEN
    statement = SELECT_REPORTS.where(
        build_reviewer_condition(staff_user_id), IS_OPEN_REPORT if is_open else ~IS_OPEN_REPORT
    )
    rows, next_cursor = await fetch_page_rows(
        db,
        statement,
        page_request,
        sort_key=[Report.created_at if is_open else Report.resolved_at, Report.id],
        is_descending=not is_open,
    )
    return Page(items=[build_report_detail(row.Report) for row in rows], next_cursor=next_cursor)


async def get_report_summary(db: AsyncSession, staff_user_id: UUID) -> ReportSummary:
    """Reports about `staff_user_id` count only while there is nobody else to review them."""
    is_reviewer = build_reviewer_condition(staff_user_id)
    result = await db.execute(
        select(func.count().filter(is_reviewer), func.count().filter(~is_reviewer)).where(
            IS_OPEN_REPORT
        )
    )
    listed_count, hidden_count = result.one()
    if hidden_count and not await list_reviewers(db, staff_user_id):
        return ReportSummary(
            open_count=listed_count + hidden_count, unreviewable_count=hidden_count
        )
    return ReportSummary(open_count=listed_count, unreviewable_count=0)


async def get_reported_image_id(db: AsyncSession, staff_user_id: UUID, report_id: UUID) -> UUID:
    image_id = await db.scalar(
        select(Message.image_id)
        .join(Report)
        .where(Report.id == report_id, IS_OPEN_REPORT, build_reviewer_condition(staff_user_id))
    )
    if image_id is None:
        raise NotFoundError("image")
    return image_id
