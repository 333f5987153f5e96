from collections import defaultdict
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.accounts.models import User
from lapel.events.agenda_schemas import Agenda, AgendaSessionDetail, SpeakerDetail
from lapel.events.models import AgendaSession, Presentation, SessionSpeaker, Speaker
from lapel.events.schemas import EventSummary
from lapel.events.service import get_event

SELECT_SESSION_SUMMARIES = select(
    AgendaSession.id,
    AgendaSession.event_id,
    AgendaSession.title,
    AgendaSession.starts_at,
    AgendaSession.ends_at,
    AgendaSession.room,
).order_by(AgendaSession.starts_at, AgendaSession.room, AgendaSession.id)

SPEAKER_IDS = func.array(
    select(SessionSpeaker.speaker_id)
    .where(SessionSpeaker.session_id == AgendaSession.id)
    .order_by(SessionSpeaker.position)
    .scalar_subquery()
).label("speaker_ids")


async def list_sessions(db: AsyncSession, event_id: UUID) -> list[AgendaSessionDetail]:
    is_in_event = AgendaSession.event_id == event_id
    presentations = await db.scalars(
        select(Presentation)
        .join(AgendaSession)
        .where(is_in_event)
        .order_by(Presentation.created_at)
    )
    presentations_by_session_id = defaultdict(list)
    for presentation in presentations:
        presentations_by_session_id[presentation.session_id].append(presentation)

    statement = SELECT_SESSION_SUMMARIES.add_columns(AgendaSession.description, SPEAKER_IDS)
    return [
        AgendaSessionDetail.build_from(row, presentations=presentations_by_session_id[row.id])
        for row in await db.execute(statement.where(is_in_event))
    ]


async def list_speakers(db: AsyncSession, event_id: UUID) -> list[SpeakerDetail]:
    speakers = await db.scalars(
        select(Speaker)
        .where(Speaker.event_id == event_id)
        .order_by(func.normalize_search_text(Speaker.name), Speaker.id)
    )
    return [SpeakerDetail.model_validate(speaker) for speaker in speakers]


async def get_agenda(db: AsyncSession, viewer: User, event_id: UUID) -> Agenda:
    return Agenda(
        event=EventSummary.model_validate(await get_event(db, viewer, event_id)),
        sessions=await list_sessions(db, event_id),
        speakers=await list_speakers(db, event_id),
    )
