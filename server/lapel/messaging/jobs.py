from datetime import timedelta

from lapel.clock import get_current_time
from lapel.context import AppContext
from lapel.files.models import Image
from lapel.messaging.attachments import delete_pending_attachments

PENDING_ATTACHMENT_LIFETIME = timedelta(days=7)


async def delete_expired_attachments(context: AppContext) -> None:
    cutoff_time = get_current_time() - PENDING_ATTACHMENT_LIFETIME
    async with context.session_factory.begin() as db:
        await delete_pending_attachments(db, Image.created_at < cutoff_time)
