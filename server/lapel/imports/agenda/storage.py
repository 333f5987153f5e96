"""Reads and writes the rows of an agenda plan, a batch at a time."""

from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import delete, literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.database import match_ids
from lapel.events.agenda import SPEAKER_IDS
from lapel.events.models import AgendaSession, SessionSpeaker, Speaker
from lapel.imports.agenda.matching import SessionValues, SpeakerValues
from lapel.imports.agenda.planning import AgendaPlan
from lapel.imports.batches import Columns, build_batch_tables, discard_query_plans

SPEAKER_COLUMNS: Columns = [Speaker.id, Speaker.import_key, Speaker.name, Speaker.bio]
SESSION_COLUMNS: Columns = [
    AgendaSession.id,
    AgendaSession.import_key,
    AgendaSession.title,
    AgendaSession.description,
    AgendaSession.starts_at,
    AgendaSession.ends_at,
    AgendaSession.room,
]
LINK_COLUMNS: Columns = [
    SessionSpeaker.session_id,
    SessionSpeaker.speaker_id,
    SessionSpeaker.position,
]


class SpeakerLink(NamedTuple):
    session_id: UUID
    speaker_id: UUID
    position: int


async def load_stored_state(db: AsyncSession, event_id: UUID) -> AgendaPlan:
    sessions = await db.execute(
        select(*SESSION_COLUMNS, SPEAKER_IDS)
        .where(AgendaSession.event_id == event_id)
        .order_by(AgendaSession.starts_at, AgendaSession.id)
    )
    speakers = await db.execute(
        select(*SPEAKER_COLUMNS).where(Speaker.event_id == event_id).order_by(Speaker.id)
    )
    return AgendaPlan(
        stored_sessions=[SessionValues._make(row) for row in sessions],
        stored_speakers=[SpeakerValues._make(row) for row in speakers],
    )


async def upsert_rows(
    db: AsyncSession,
    event_id: UUID,
    model: type[AgendaSession | Speaker],
    columns: Columns,
    rows: Sequence[SessionValues | SpeakerValues],
) -> None:
    column_names = [column.key for column in columns]
    for batch in build_batch_tables(rows, columns):
        statement = insert(model).from_select(
            ["event_id", *column_names], select(literal(event_id), batch)
        )
        new_values = {name: statement.excluded[name] for name in column_names if name != "id"}
        await db.execute(statement.on_conflict_do_update(index_elements=["id"], set_=new_values))


async def replace_speaker_links(db: AsyncSession, sessions: list[SessionValues]) -> None:
    session_ids = [session.id for session in sessions]
    await db.execute(
        delete(SessionSpeaker).where(match_ids(SessionSpeaker.session_id, session_ids))
    )
    links = [
        SpeakerLink(session.id, speaker_id, position)
        for session in sessions
        for position, speaker_id in enumerate(session.speaker_ids or [])
    ]
    for batch in build_batch_tables(links, LINK_COLUMNS):
        await db.execute(insert(SessionSpeaker).from_select(batch.c.keys(), select(batch)))


async def save_plan(db: AsyncSession, event_id: UUID, plan: AgendaPlan) -> None:
    await upsert_rows(db, event_id, Speaker, SPEAKER_COLUMNS, plan.changed_speakers)
    await upsert_rows(db, event_id, AgendaSession, SESSION_COLUMNS, plan.changed_sessions)
    await discard_query_plans(db)
    await replace_speaker_links(db, plan.changed_sessions)
