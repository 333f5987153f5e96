import asyncio
import logging
import smtplib
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete

from lapel.clock import get_current_time
from lapel.context import AppContext
from lapel.mail.models import BulkMailContent, MailPriority, OutgoingMail
from lapel.mail.rendering import render_message
from lapel.mail.service import claim_due_mail, record_attempt
from lapel.mail.smtp import open_smtp_connection
from lapel.organization.models import Organization
from lapel.organization.service import get_organization
from lapel.settings import Settings

logger = logging.getLogger(__name__)

FIRST_PERMANENT_REPLY_CODE = 500


def is_permanent_refusal(error: Exception) -> bool:
    return isinstance(error, smtplib.SMTPRecipientsRefused) and all(
        reply_code >= FIRST_PERMANENT_REPLY_CODE for reply_code, _ in error.recipients.values()
    )


def deliver_batch(
    mails: Sequence[OutgoingMail], organization: Organization, settings: Settings
) -> set[UUID]:
    """Send `mails` over one connection, and return the ids of those that need no retry."""
    finished_ids = set()
    try:
        with open_smtp_connection(settings.smtp_url) as connection:
            for mail in mails:
                try:
                    message = render_message(mail, organization, settings)
                    connection.send_message(message, to_addrs=[mail.recipient])
                    finished_ids.add(mail.id)
                except Exception as error:
                    # One mail that cannot be rendered or sent must not block the batch.
                    logger.exception("Delivery of mail %s failed", mail.id)
                    if is_permanent_refusal(error):
                        finished_ids.add(mail.id)
    except OSError as error:
        logger.warning("The SMTP connection failed: %r", error)
    return finished_ids


async def send_due_mail(
    context: AppContext, lowest_priority: MailPriority = MailPriority.BULK
) -> None:
    """Send batches, most urgent first, until none is due or a whole batch fails."""
    while True:
        async with context.session_factory.begin() as db:
            mails = await claim_due_mail(db, lowest_priority)
            if not mails:
                return
            organization = await get_organization(db)

        finished_ids = await asyncio.to_thread(deliver_batch, mails, organization, context.settings)

        async with context.session_factory.begin() as db:
            for mail in mails:
                await record_attempt(db, mail, is_finished=mail.id in finished_ids)
        if not finished_ids:
            return


async def delete_expired_bulk_content(context: AppContext) -> None:
    async with context.session_factory.begin() as db:
        is_expired = BulkMailContent.expires_at <= get_current_time()
        await db.execute(delete(BulkMailContent).where(is_expired))
