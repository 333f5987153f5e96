import asyncio
from collections.abc import Sequence
from concurrent.futures import ThreadPoolExecutor
from dataclasses import asdict
from pathlib import Path
from typing import BinaryIO
from uuid import UUID, uuid4

from sqlalchemy import Select, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.accounts.models import User
from lapel.errors import NotFoundError
from lapel.events.models import AgendaSession, Event, Presentation
from lapel.events.presentation_files import write_presentation_files
from lapel.events.service import build_visible_condition
from lapel.files.service import delete_directory_on_failure, schedule_directory_deletion

# Rendering a PDF takes up to 1 GB, so the thread count bounds the memory of the subprocesses.
presentation_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="presentation")


def get_presentation_directory(presentation_id: UUID) -> Path:
    return Path("presentations", str(presentation_id))


async def lock_session(db: AsyncSession, session_id: UUID) -> None:
    """Prevent the deletion of the session until the transaction ends, or raise NotFoundError."""
    statement = select(AgendaSession.id).where(AgendaSession.id == session_id)
    if await db.scalar(statement.with_for_update(read=True, key_share=True)) is None:
        raise NotFoundError("session")


async def store_presentation(
    db: AsyncSession,
    upload_directory: Path,
    source: BinaryIO,
    *,
    session_id: UUID,
    title: str,
    file_name: str,
) -> Presentation:
    """Store `source` and its page images. Commits first, so that rendering holds no connection."""
    await db.commit()
    presentation_id = uuid4()
    directory = upload_directory / get_presentation_directory(presentation_id)
    async with delete_directory_on_failure(directory):
        stored_file = await asyncio.get_running_loop().run_in_executor(
            presentation_executor, write_presentation_files, source, file_name, directory
        )
        await lock_session(db, session_id)
        presentation = Presentation(
            id=presentation_id, session_id=session_id, title=title, **asdict(stored_file)
        )
        db.add(presentation)
        await db.flush()
    return presentation


async def get_presentation(db: AsyncSession, viewer: User, presentation_id: UUID) -> Presentation:
    presentation = await db.scalar(
        select(Presentation)
        .join(AgendaSession)
        .join(Event)
        .where(Presentation.id == presentation_id, build_visible_condition(viewer))
    )
    if presentation is None:
        raise NotFoundError("presentation")
    return presentation


async def delete_presentation(db: AsyncSession, presentation_id: UUID) -> None:
    await db.execute(delete(Presentation).where(Presentation.id == presentation_id))
    schedule_directory_deletion(db, get_presentation_directory(presentation_id))


async def delete_session_presentations(
    db: AsyncSession, session_ids: Sequence[UUID] | Select[UUID]
) -> None:
    """Call this before deleting `session_ids`, because the cascade leaves the files on disk."""
    presentation_ids = await db.scalars(
        delete(Presentation)
        .where(Presentation.session_id.in_(session_ids))
        .returning(Presentation.id)
    )
    for presentation_id in presentation_ids:
        schedule_directory_deletion(db, get_presentation_directory(presentation_id))
