import asyncio
import shutil
from contextlib import suppress

from sqlalchemy import select

from lapel.context import AppContext
from lapel.files.models import FileDeletion

BATCH_SIZE = 500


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
