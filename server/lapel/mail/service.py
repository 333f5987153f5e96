from collections.abc import Mapping, Sequence
from datetime import timedelta
from uuid import UUID

from pydantic_core import to_jsonable_python
from sqlalchemy import SelectBase, delete, func, insert, literal, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from lapel.clock import get_current_time
from lapel.database import match_ids
from lapel.mail.models import BulkMailContent, MailPriority, OutgoingMail

DEFAULT_LIFETIME = timedelta(days=7)
BATCH_SIZE = 20
# A claimed mail is sent again after this time if its worker dies.
CLAIM_DURATION = timedelta(minutes=1)
MAX_RETRY_DELAY_SECONDS = 300


def enqueue_mail(
    db: AsyncSession,
    *,
    recipient: str,
    subject: str,
    template_name: str,
    variables: Mapping[str, object],
    priority: MailPriority = MailPriority.NORMAL,
    unsubscribe_path: str | None = None,
    lifetime: timedelta = DEFAULT_LIFETIME,
) -> None:
    """Send `templates/mail/<template_name>.html` after the transaction commits.

    `variables` are stored as JSON, so dates must already be formatted. Delivery is retried until
    `lifetime` has passed.
    """
    db.add(
        OutgoingMail(
            recipient=recipient,
            subject=subject,
            template_name=template_name,
            variables=to_jsonable_python(variables),
            priority=priority,
            unsubscribe_path=unsubscribe_path,
            expires_at=get_current_time() + lifetime,
        )
    )


def enqueue_notice(db: AsyncSession, recipient: str, subject: str, body: str) -> None:
    enqueue_mail(
        db, recipient=recipient, subject=subject, template_name="notice", variables={"body": body}
    )


async def enqueue_bulk_mail(
    db: AsyncSession,
    recipients: SelectBase,
    *,
    subject: str,
    template_name: str,
    variables: Mapping[str, object],
) -> int:
    """Enqueue one mail for each row of `recipients`, at bulk priority, and return their number.

    `recipients` selects an email address and an unsubscribe path or null. A null address is
    skipped. The rows never leave PostgreSQL, so their number does not affect the worker.
    """
    now = get_current_time()
    content = BulkMailContent(
        variables=to_jsonable_python(variables), expires_at=now + DEFAULT_LIFETIME
    )
    db.add(content)
    await db.flush()

    address, unsubscribe_path = recipients.subquery().columns
    values = {
        "recipient": address,
        "unsubscribe_path": unsubscribe_path,
        "subject": literal(subject),
        "template_name": literal(template_name),
        "variables": func.jsonb_build_object(),
        "bulk_content_id": literal(content.id),
        "priority": literal(MailPriority.BULK.value),
        "attempt_count": literal(0),
        "next_attempt_at": literal(now),
        "expires_at": literal(content.expires_at),
    }
    rows = select(*values.values()).where(address.is_not(None))
    insertion = insert(OutgoingMail).from_select(list(values), rows, include_defaults=False)
    inserted_rows = insertion.returning(OutgoingMail.id).cte()
    return (await db.scalars(select(func.count()).select_from(inserted_rows))).one()


async def claim_due_mail(db: AsyncSession, lowest_priority: MailPriority) -> Sequence[OutgoingMail]:
    now = get_current_time()
    await db.execute(delete(OutgoingMail).where(OutgoingMail.expires_at <= now))
    result = await db.scalars(
        select(OutgoingMail)
        .options(selectinload(OutgoingMail.bulk_content))
        .where(OutgoingMail.priority <= lowest_priority, OutgoingMail.next_attempt_at <= now)
        .order_by(OutgoingMail.priority, OutgoingMail.next_attempt_at)
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    mails = result.all()
    for mail in mails:
        mail.attempt_count += 1
        mail.next_attempt_at = now + CLAIM_DURATION
    return mails


async def schedule_retry(db: AsyncSession, mail: OutgoingMail) -> None:
    delay = timedelta(seconds=min(2**mail.attempt_count, MAX_RETRY_DELAY_SECONDS))
    await db.execute(
        update(OutgoingMail)
        .where(OutgoingMail.id == mail.id)
        .values(next_attempt_at=get_current_time() + delay)
    )


async def record_attempts(
    db: AsyncSession, mails: Sequence[OutgoingMail], finished_ids: set[UUID]
) -> None:
    """Delete the mails of `finished_ids`, and schedule a retry of the rest of `mails`."""
    await db.execute(delete(OutgoingMail).where(match_ids(OutgoingMail.id, finished_ids)))
    for mail in mails:
        if mail.id not in finished_ids:
            await schedule_retry(db, mail)
