import asyncio
import shutil
from contextlib import suppress
from datetime import timedelta

from sqlalchemy import exists, select

from lapel.clock import get_current_time
from lapel.context import AppContext
from lapel.database import Base
from lapel.files.models import FileDeletion, Image
from lapel.files.service import delete_image

BATCH_SIZE = 500
# A form uploads its image before it is saved.
MIN_UNUSED_IMAGE_AGE = timedelta(days=3)


async def delete_scheduled_files(context: AppContext) -> None:
    async with context.session_factory.begin() as db:
        deletions = await db.scalars(
            select(FileDeletion).limit(BATCH_SIZE).with_for_update(skip_locked=True)
        )
        for deletion in deletions:
            directory = context.settings.upload_directory / deletion.relative_path
            with suppress(FileNotFoundError):
                await asyncio.to_thread(shutil.rmtree, directory)
            await db.delete(deletion)


async def delete_unused_images(context: AppContext) -> None:
    """Delete the public images that no foreign key references: replaced or never attached."""
    is_unreferenced = [
        ~exists().where(foreign_key.parent == Image.id)
        for table in Base.metadata.tables.values()
        for foreign_key in table.foreign_keys
        if foreign_key.target_fullname == "images.id"
    ]
    created_before = get_current_time() - MIN_UNUSED_IMAGE_AGE
    async with context.session_factory.begin() as db:
        image_ids = await db.scalars(
            select(Image.id)
            .where(Image.is_public, Image.created_at < created_before, *is_unreferenced)
            .limit(BATCH_SIZE)
            .with_for_update(skip_locked=True)
        )
        for image_id in image_ids:
            await delete_image(db, image_id)
