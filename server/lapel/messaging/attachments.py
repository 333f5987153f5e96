"""Chat images: uploaded first, attached to one message, and served to that message's readers."""

from pathlib import Path
from typing import BinaryIO
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.errors import InvalidInputError
from lapel.files.models import Image
from lapel.files.service import delete_image, store_image
from lapel.messaging.access import get_member
from lapel.messaging.models import PendingAttachment


async def store_attachment(
    db: AsyncSession, upload_directory: Path, user_id: UUID, conversation_id: UUID, source: BinaryIO
) -> Image:
    await get_member(db, user_id, conversation_id)
    image = await store_image(db, upload_directory, source, uploader_id=user_id, is_public=False)
    db.add(PendingAttachment(image_id=image.id))
    return image


async def claim_attachment(db: AsyncSession, user_id: UUID, image_id: UUID) -> None:
    """Consume the pending upload `image_id`, which must belong to `user_id`."""
    claimed_id = await db.scalar(
        delete(PendingAttachment)
        .where(PendingAttachment.image_id == Image.id)
        .where(Image.id == image_id, Image.uploader_id == user_id)
        .returning(PendingAttachment.image_id)
    )
    if claimed_id is None:
        raise InvalidInputError("upload_expired", "The photo needs uploading again.")


async def delete_pending_attachments(db: AsyncSession, condition: ColumnElement[bool]) -> None:
    """Delete the unattached uploads whose `Image` matches `condition`."""
    image_ids = await db.scalars(
        select(PendingAttachment.image_id)
        .join(Image)
        .where(condition)
        .with_for_update(of=PendingAttachment, skip_locked=True)
    )
    for image_id in image_ids:
        await delete_image(db, image_id)
