"""Renewal reminders: 60, 30 and 7 days before expiry, and once in the grace period."""

from collections import defaultdict
from datetime import date
from uuid import UUID

from sqlalchemy import Date, cast, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from lapel.accounts.models import NotificationCategory, User
from lapel.accounts.preferences import build_subscribed_condition, build_unsubscribe_path
from lapel.accounts.service import get_email
from lapel.clock import get_current_time
from lapel.formatting import format_date, format_money
from lapel.mail.models import MailPriority
from lapel.mail.service import enqueue_mail
from lapel.memberships.models import Membership
from lapel.memberships.renewal_dates import RENEWAL_PERIOD
from lapel.memberships.status import (
    EARLIEST_GRACE_EXPIRY_DATE,
    GRACE_PERIOD,
    is_awaiting_verification,
)
from lapel.notifications.service import notify_users
from lapel.organization.models import Organization
from lapel.organization.service import CURRENT_DATE, get_current_date

# Days from the expiry date to the date on which each reminder becomes due.
REMINDER_OFFSETS = (-60, -30, -7, 1)
BATCH_SIZE = 200

CHECKPOINT_DATE = cast(
    func.timezone(
        select(Organization.timezone).scalar_subquery(), Membership.reminder_checkpoint_at
    ),
    Date,
)

SELECT_DUE_BATCH = (
    select(Membership, User)
    .join(User)
    .options(joinedload(Membership.tier, innerjoin=True))
    .where(
        Membership.expiry_date.between(
            EARLIEST_GRACE_EXPIRY_DATE, CURRENT_DATE + RENEWAL_PERIOD.days
        ),
        or_(
            *(
                (Membership.expiry_date + offset).between(CHECKPOINT_DATE + 1, CURRENT_DATE)
                for offset in REMINDER_OFFSETS
            )
        ),
        build_subscribed_condition(NotificationCategory.MEMBERSHIP),
    )
    .limit(BATCH_SIZE)
    .with_for_update(of=Membership, skip_locked=True)
)


def build_reminder_title(expiry_date: date, today: date) -> str:
    verb = "expired" if expiry_date < today else "expires"
    return f"Your membership {verb} on {format_date(expiry_date)}"


def build_reminder_body(expiry_date: date, today: date) -> str:
    if expiry_date < today:
        return f"Renew by {format_date(expiry_date + GRACE_PERIOD)} to keep your benefits."
    return "Renew now and the new year starts when this one ends, so you lose no days."


def enqueue_reminder_mail(
    db: AsyncSession, user: User, membership: Membership, *, title: str, body: str
) -> None:
    tier = membership.tier
    enqueue_mail(
        db,
        recipient=get_email(user),
        subject=title,
        template_name="renewal_reminder",
        variables={
            "body": body,
            "member_number": membership.member_number,
            "tier": tier.name,
            "dues": format_money(tier.price_cents, tier.currency) if tier.price_cents else None,
            "is_claimed": user.is_claimed,
        },
        priority=MailPriority.BULK,
        unsubscribe_path=build_unsubscribe_path(
            user.unsubscribe_token, NotificationCategory.MEMBERSHIP
        ),
    )


async def send_reminder_batch(db: AsyncSession) -> int:
    """Remind up to `BATCH_SIZE` members, and return their count.

    A member for whom several reminders became due since the checkpoint receives one.
    """
    rows = (await db.execute(SELECT_DUE_BATCH)).all()
    today = await get_current_date(db)
    user_ids_by_text: dict[tuple[str, str], list[UUID]] = defaultdict(list)
    for membership, user in rows:
        assert membership.expiry_date, "SELECT_DUE_BATCH requires an expiry_date."
        title = build_reminder_title(membership.expiry_date, today)
        body = build_reminder_body(membership.expiry_date, today)
        enqueue_reminder_mail(db, user, membership, title=title, body=body)
        if not is_awaiting_verification(membership, user):
            user_ids_by_text[title, body].append(user.id)
        membership.reminder_checkpoint_at = get_current_time()

    category = NotificationCategory.MEMBERSHIP
    for (title, body), user_ids in user_ids_by_text.items():
        await notify_users(db, user_ids, category, title=title, body=body, path="/membership")
    return len(rows)
