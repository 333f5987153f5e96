"""Changes to sessions and speakers. The event's row lock serializes them."""

from typing import TypeVar
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.database import assign_columns
from lapel.errors import InvalidInputError, NotFoundError
from lapel.event_editing.schemas import SessionInput, SpeakerInput
from lapel.events.models import AgendaSession, SessionSpeaker, Speaker
from lapel.events.presentations import delete_session_presentations
from lapel.files.service import lock_public_image
from lapel.registrations.locking import lock_event

AgendaRowT = TypeVar("AgendaRowT", AgendaSession, Speaker)
RESOURCE_NAMES = {AgendaSession: "session", Speaker: "speaker"}


async def get_agenda_row(db: AsyncSession, model: type[AgendaRowT], row_id: UUID) -> AgendaRowT:
    row = await db.get(model, row_id, populate_existing=True)
    if row is None:
        raise NotFoundError(RESOURCE_NAMES[model])
    return row


async def lock_agenda_row(db: AsyncSession, model: type[AgendaRowT], row_id: UUID) -> AgendaRowT:
    """Lock the row's event, then read the row again, because it may have changed meanwhile."""
    row = await get_agenda_row(db, model, row_id)
    await lock_event(db, row.event_id)
    return await get_agenda_row(db, model, row_id)


async def set_session_speakers(
    db: AsyncSession, session: AgendaSession, speaker_ids: list[UUID]
) -> None:
    event_speaker_ids = await db.scalars(select(Speaker.id).filter_by(event_id=session.event_id))
    if not set(speaker_ids).issubset(event_speaker_ids):
        raise InvalidInputError(
            "unknown_speaker", "Choose from this event’s speakers.", field="speakerIds"
        )
    await db.execute(delete(SessionSpeaker).filter_by(session_id=session.id))
    db.add_all(
        SessionSpeaker(session_id=session.id, speaker_id=speaker_id, position=position)
        for position, speaker_id in enumerate(dict.fromkeys(speaker_ids))
    )


async def create_session(db: AsyncSession, event_id: UUID, values: SessionInput) -> AgendaSession:
    await lock_event(db, event_id)
    session = AgendaSession(event_id=event_id, **values.model_dump(exclude={"speaker_ids"}))
    db.add(session)
    await db.flush()
    await set_session_speakers(db, session, values.speaker_ids)
    return session


async def update_session(db: AsyncSession, session_id: UUID, values: SessionInput) -> AgendaSession:
    session = await lock_agenda_row(db, AgendaSession, session_id)
    assign_columns(session, values.model_dump(exclude={"speaker_ids"}))
    await set_session_speakers(db, session, values.speaker_ids)
    return session


async def delete_session(db: AsyncSession, session_id: UUID) -> None:
    session = await lock_agenda_row(db, AgendaSession, session_id)
    await delete_session_presentations(db, [session_id])
    await db.delete(session)


async def create_speaker(db: AsyncSession, event_id: UUID, values: SpeakerInput) -> Speaker:
    await lock_event(db, event_id)
    await lock_public_image(db, values.photo_image_id, field="photoImageId")
    speaker = Speaker(event_id=event_id, **values.model_dump())
    db.add(speaker)
    await db.flush()
    return speaker


async def update_speaker(db: AsyncSession, speaker_id: UUID, values: SpeakerInput) -> Speaker:
    speaker = await lock_agenda_row(db, Speaker, speaker_id)
    await lock_public_image(db, values.photo_image_id, field="photoImageId")
    assign_columns(speaker, values.model_dump())
    return speaker


async def delete_speaker(db: AsyncSession, speaker_id: UUID) -> None:
    await db.delete(await lock_agenda_row(db, Speaker, speaker_id))
