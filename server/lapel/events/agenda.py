from collections import defaultdict
from typing import Any
from uuid import UUID

from sqlalchemy import Executable, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.events.agenda_schemas import (
    Agenda,
    AgendaSessionDetail,
    PresentationDetail,
    SpeakerDetail,
)
from lapel.events.models import AgendaSession, Event, Presentation, SessionSpeaker, Speaker
from lapel.events.schemas import EventSummary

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
# An agenda has hundreds of rows, and loading them as entities would double its response time.
SELECT_PRESENTATIONS = (
    select(*(getattr(Presentation, name) for name in PresentationDetail.model_fields))
    .join(AgendaSession)
    .order_by(Presentation.created_at)
)
SELECT_SPEAKERS = select(*(getattr(Speaker, name) for name in SpeakerDetail.model_fields)).order_by(
    func.normalize_search_text(Speaker.name), Speaker.id
)
SELECT_SESSIONS = SELECT_SESSION_SUMMARIES.add_columns(AgendaSession.description, SPEAKER_IDS)


async def fetch_dicts(db: AsyncSession, statement: Executable) -> list[dict[str, Any]]:
    result = await db.execute(statement)
    column_names = list(result.keys())
    return [dict(zip(column_names, row, strict=True)) for row in result.all()]


async def list_sessions(db: AsyncSession, event_id: UUID) -> list[AgendaSessionDetail]:
    is_in_event = AgendaSession.event_id == event_id
    presentations_by_session_id = defaultdict(list)
    for presentation in await fetch_dicts(db, SELECT_PRESENTATIONS.where(is_in_event)):
        presentations_by_session_id[presentation["session_id"]].append(presentation)

    return [
        AgendaSessionDetail(**session, presentations=presentations_by_session_id[session["id"]])
        for session in await fetch_dicts(db, SELECT_SESSIONS.where(is_in_event))
    ]


async def list_speakers(db: AsyncSession, event_id: UUID) -> list[SpeakerDetail]:
    speakers = await fetch_dicts(db, SELECT_SPEAKERS.where(Speaker.event_id == event_id))
    return [SpeakerDetail(**speaker) for speaker in speakers]


async def build_agenda(db: AsyncSession, event: Event) -> Agenda:
    return Agenda(
        event=EventSummary.model_validate(event),
        sessions=await list_sessions(db, event.id),
        speakers=await list_speakers(db, event.id),
    )
