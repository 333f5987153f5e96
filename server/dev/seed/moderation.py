from datetime import timedelta

from sqlalchemy import select

from dev.seed.context import SeedContext
from lapel.accounts.models import Block
from lapel.messaging.models import Message
from lapel.moderation.models import Report, ReportReason


async def seed_reports(seed: SeedContext) -> None:
    """Farid reports and blocks the sender of an advertisement, and Helen reports a profile."""
    sender_id = seed.users["Marcus Bell"].id
    recipient_id = seed.users["Farid Rahimi"].id
    message_report = Report(
        reporter_id=recipient_id,
        reported_user_id=sender_id,
        message_id=await seed.db.scalar(select(Message.id).filter_by(sender_id=sender_id)),
        reason=ReportReason.SPAM,
        details="We’ve never met, and two colleagues got the same message.",
        created_at=seed.now - timedelta(hours=3),
    )
    profile_report = Report(
        reporter_id=seed.users["Helen Varga"].id,
        reported_user_id=seed.users["Owen Gallagher"].id,
        reason=ReportReason.IMPERSONATION,
        details="I don’t think he works at the company on his profile.",
        created_at=seed.now - timedelta(minutes=50),
    )
    block = Block(blocker_id=recipient_id, blocked_id=sender_id)
    seed.db.add_all([message_report, profile_report, block])
