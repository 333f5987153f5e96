import asyncio
import logging
import smtplib
from collections.abc import Sequence
from time import monotonic, process_time, sleep
from uuid import UUID

from sqlalchemy import delete

from lapel.clock import get_current_time
from lapel.context import AppContext
from lapel.mail.models import BulkMailContent, MailPriority, OutgoingMail
from lapel.mail.rendering import render_message
from lapel.mail.service import BATCH_SIZE, CLAIM_DURATION, claim_due_mail, record_attempts
from lapel.mail.smtp import open_smtp_connection
from lapel.organization.models import Organization
from lapel.organization.service import get_organization
from lapel.outages import get_log_level

logger = logging.getLogger(__name__)

FIRST_PERMANENT_REPLY_CODE = 500
# A batch must end within its claim, or another worker sends it again.
MAX_BATCH_DURATION = CLAIM_DURATION / 4
BACKLOG_PAUSE_FACTOR = 3
MAX_BACKLOG_PAUSE_SECONDS = 0.5


def is_permanent_refusal(error: Exception) -> bool:
    return isinstance(error, smtplib.SMTPRecipientsRefused) and all(
        reply_code >= FIRST_PERMANENT_REPLY_CODE for reply_code, _ in error.recipients.values()
    )


def deliver_mail(
    connection: smtplib.SMTP, mail: OutgoingMail, organization: Organization, context: AppContext
) -> bool:
    """Send `mail`, and return whether it needs no retry."""
    try:
        message = render_message(mail, organization, context.settings)
        connection.send_message(message, to_addrs=[mail.recipient])
    except Exception as error:
        # One mail that cannot be rendered or sent must not block the batch.
        logger.log(get_log_level(error), "Delivery of mail %s failed", mail.id, exc_info=error)
        return is_permanent_refusal(error)
    return True


def pause_for_requests(cpu_seconds: float) -> None:
    """Release the GIL, which rendering holds, for a multiple of `cpu_seconds`.

    `cpu_seconds` is what the whole worker used during one delivery. So a backlog takes a quarter
    of an idle worker's time, and less of a busy one's.
    """
    sleep(min(cpu_seconds * BACKLOG_PAUSE_FACTOR, MAX_BACKLOG_PAUSE_SECONDS))


def deliver_batch(
    mails: Sequence[OutgoingMail], organization: Organization, context: AppContext
) -> set[UUID]:
    """Send `mails` over one connection, and return the ids of those that need no retry."""
    finished_ids = set()
    deadline = monotonic() + MAX_BATCH_DURATION.total_seconds()
    try:
        with open_smtp_connection(context.settings.smtp_url) as connection:
            for mail in mails:
                start_cpu_time = process_time()
                if deliver_mail(connection, mail, organization, context):
                    finished_ids.add(mail.id)
                if len(mails) == BATCH_SIZE and mail.priority != MailPriority.URGENT:
                    pause_for_requests(process_time() - start_cpu_time)
                if context.shutdown_event.is_set() or monotonic() >= deadline:
                    break
    except OSError as error:
        logger.warning("The SMTP connection failed", exc_info=error)
    return finished_ids


async def send_due_mail(
    context: AppContext, lowest_priority: MailPriority = MailPriority.BULK
) -> None:
    """Send batches, most urgent first, until none is due or a whole batch fails."""
    while not context.shutdown_event.is_set():
        async with context.session_factory.begin() as db:
            mails = await claim_due_mail(db, lowest_priority)
            if not mails:
                return
            organization = await get_organization(db)

        finished_ids = await asyncio.to_thread(deliver_batch, mails, organization, context)

        async with context.session_factory.begin() as db:
            await record_attempts(db, mails, finished_ids)
        if not finished_ids:
            return


async def delete_expired_bulk_content(context: AppContext) -> None:
    async with context.session_factory.begin() as db:
        is_expired = BulkMailContent.expires_at <= get_current_time()
        await db.execute(delete(BulkMailContent).where(is_expired))
