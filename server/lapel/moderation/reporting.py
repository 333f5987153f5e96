"""Files reports. A user can report only a person or a message that they can see."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.accounts.attempts import AttemptLimit, count_attempt
from lapel.accounts.models import User
from lapel.accounts.service import get_email
from lapel.connections.visibility import can_see_user
from lapel.errors import InvalidInputError, NotFoundError
from lapel.mail.service import enqueue_notice
from lapel.messaging.access import shares_conversation
from lapel.messaging.history import get_message
from lapel.moderation.models import IS_OPEN_REPORT, Report
from lapel.moderation.report_queue import list_reviewers
from lapel.moderation.schemas import ReportReceipt, ReportRequest

REPORT_LIMIT = AttemptLimit(
    "too_many_reports",
    max_count=20,
    window=timedelta(hours=1),
    message_template="You can send {} reports an hour. Try again later.",
)
STAFF_MAIL_BODY = "Open the app and go to Me, Staff tools, then Reports."
REPORTER_MAIL_BODY = (
    "You reported the only staff member. They can’t see your name or what you reported, and we"
    " asked them to appoint a second staff member to review it. Meanwhile, you can block them."
)


def require_other_user(viewer: User, user_id: UUID) -> None:
    if user_id == viewer.id:
        raise InvalidInputError("own_account", "You can’t block or report yourself.")


async def require_other_visible_user(db: AsyncSession, viewer: User, user_id: UUID) -> None:
    """Raise unless `viewer` may block or report `user_id`, who can be a suspended user."""
    require_other_user(viewer, user_id)
    user = await db.get(User, user_id)
    if user is None or user.deleted_at:
        raise NotFoundError("profile")
    if not (
        await can_see_user(db, viewer, user_id) or await shares_conversation(db, viewer.id, user_id)
    ):
        raise NotFoundError("profile")


async def require_reportable(db: AsyncSession, reporter: User, request: ReportRequest) -> None:
    if request.message_id is None:
        await require_other_visible_user(db, reporter, request.user_id)
        return
    # The sender need not be visible, because a message can outlive its sender's account.
    require_other_user(reporter, request.user_id)
    message = await get_message(db, reporter.id, request.message_id)
    if message.sender_id != request.user_id:
        raise NotFoundError("message")


async def announce_missing_reviewer(
    db: AsyncSession, reporter: User, reported_user_id: UUID
) -> None:
    reported_user = await db.get_one(User, reported_user_id)
    if reported_user.is_staff:
        subject = "A report needs a second staff member"
        enqueue_notice(db, get_email(reported_user), subject, STAFF_MAIL_BODY)
    if reporter.is_email_verified:
        subject = "Your report is waiting for a reviewer"
        enqueue_notice(db, get_email(reporter), subject, REPORTER_MAIL_BODY)


async def create_report(db: AsyncSession, reporter: User, request: ReportRequest) -> ReportReceipt:
    """Store the report and mail staff, unless an identical one is open."""
    await require_reportable(db, reporter, request)
    reviewers = await list_reviewers(db, request.user_id)

    # The counter's lock also makes the duplicate check exact.
    await count_attempt(db, REPORT_LIMIT, str(reporter.id))
    values = {
        "reporter_id": reporter.id,
        "reported_user_id": request.user_id,
        "message_id": request.message_id,
        "reason": request.reason,
        "details": request.details,
    }
    if not await db.scalar(select(Report.id).filter_by(**values).where(IS_OPEN_REPORT)):
        db.add(Report(**values))
        for reviewer in reviewers:
            subject = "A new report needs your review"
            enqueue_notice(db, get_email(reviewer), subject, STAFF_MAIL_BODY)
        if not reviewers:
            await announce_missing_reviewer(db, reporter, request.user_id)
    return ReportReceipt(has_reviewer=bool(reviewers))
