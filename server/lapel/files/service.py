import asyncio
import os
import shutil
from collections.abc import AsyncIterator
from concurrent.futures import ThreadPoolExecutor
from contextlib import asynccontextmanager
from pathlib import Path
from typing import BinaryIO
from uuid import UUID, uuid4

import aiofiles
import aiofiles.os
from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.errors import InvalidInputError, NotFoundError
from lapel.files.encoding import ImageVariant, reencode_image
from lapel.files.models import FileDeletion, Image

image_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="image")


def get_image_directory(image_id: UUID) -> Path:
    return Path("images", str(image_id))


def get_image_path(upload_directory: Path, image_id: UUID, variant: ImageVariant) -> Path:
    return upload_directory / get_image_directory(image_id) / f"{variant}.jpg"


async def write_file(path: Path, content: bytes) -> None:
    await aiofiles.os.makedirs(path.parent, exist_ok=True)
    async with aiofiles.open(path, "wb") as file:
        await file.write(content)
        await file.flush()
        await asyncio.to_thread(os.fsync, file.fileno())


@asynccontextmanager
async def delete_directory_on_failure(directory: Path) -> AsyncIterator[None]:
    try:
        yield
    except Exception:
        await asyncio.to_thread(shutil.rmtree, directory, ignore_errors=True)
        raise


async def store_image(
    db: AsyncSession,
    upload_directory: Path,
    source: BinaryIO,
    *,
    uploader_id: UUID,
    is_public: bool,
) -> Image:
    """Re-encode and store `source`. Commits first, so that decoding holds no connection."""
    await db.commit()
    loop = asyncio.get_running_loop()
    encoded_image = await loop.run_in_executor(image_executor, reencode_image, source)
    image = Image(
        id=uuid4(),
        uploader_id=uploader_id,
        is_public=is_public,
        width=encoded_image.width,
        height=encoded_image.height,
    )
    async with delete_directory_on_failure(upload_directory / get_image_directory(image.id)):
        for variant, content in encoded_image.variants.items():
            await write_file(get_image_path(upload_directory, image.id, variant), content)
        db.add(image)
        await db.flush()
    return image


async def get_public_image(db: AsyncSession, image_id: UUID) -> Image:
    image = await db.get(Image, image_id)
    if image is None or not image.is_public:
        raise NotFoundError("image")
    return image


async def lock_public_image(db: AsyncSession, image_id: UUID | None, *, field: str) -> None:
    """Keep `image_id`, if given, from deletion while the transaction stores a reference to it."""
    statement = select(Image.id).where(Image.id == image_id, Image.is_public)
    if image_id and not await db.scalar(statement.with_for_update(read=True, key_share=True)):
        raise InvalidInputError("unknown_image", "Add this image again.", field=field)


def schedule_directory_deletion(db: AsyncSession, relative_path: Path) -> None:
    """Delete `relative_path` from the upload directory after the transaction commits."""
    db.add(FileDeletion(relative_path=str(relative_path)))


async def delete_image(db: AsyncSession, image_id: UUID) -> None:
    await db.execute(delete(Image).where(Image.id == image_id))
    schedule_directory_deletion(db, get_image_directory(image_id))
