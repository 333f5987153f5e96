"""Each worker's serialized agendas. Every attendee loads the same hundreds of rows.

An entry is never stale: each request compares its checksum with that of the current rows.
"""

from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import Select, Text, bindparam, func, literal_column, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.accounts.models import User
from lapel.database import Base
from lapel.events.agenda import build_agenda
from lapel.events.models import AgendaSession, Event, Presentation, SessionSpeaker, Speaker
from lapel.events.service import get_event

MAX_ENTRY_COUNT = 32


class CacheEntry(NamedTuple):
    checksum: int
    agenda_json: bytes


entries_by_event_id: dict[UUID, CacheEntry] = {}


def select_row_versions(model: type[Base]) -> Select[Any]:
    """Select `xmin`, PostgreSQL's id of the transaction that last wrote each row."""
    xmin = literal_column(f"{model.__tablename__}.xmin", Text)
    return select(xmin.cast(Text).label("version")).select_from(model)


EVENT_ID = bindparam("event_id", type_=Event.id.type)
IS_EVENT_SESSION = AgendaSession.event_id == EVENT_ID
# Every row that `build_agenda` reads.
ROW_VERSIONS = union_all(
    select_row_versions(Event).where(Event.id == EVENT_ID),
    select_row_versions(Speaker).where(Speaker.event_id == EVENT_ID),
    select_row_versions(AgendaSession).where(IS_EVENT_SESSION),
    select_row_versions(SessionSpeaker).join(AgendaSession).where(IS_EVENT_SESSION),
    select_row_versions(Presentation).join(AgendaSession).where(IS_EVENT_SESSION),
).subquery()
SELECT_CHECKSUM = select(func.sum(func.hashtextextended(ROW_VERSIONS.c.version, 0)))


async def fetch_checksum(db: AsyncSession, event_id: UUID) -> int:
    return int(await db.scalar(SELECT_CHECKSUM, {"event_id": event_id}) or 0)


def store_entry(event_id: UUID, entry: CacheEntry) -> None:
    entries_by_event_id[event_id] = entry
    if len(entries_by_event_id) > MAX_ENTRY_COUNT:
        oldest_event_id = next(iter(entries_by_event_id))
        del entries_by_event_id[oldest_event_id]


async def get_agenda_json(db: AsyncSession, viewer: User, event_id: UUID) -> bytes:
    checksum = await fetch_checksum(db, event_id)
    event = await get_event(db, viewer, event_id)
    entry = entries_by_event_id.get(event_id)
    if entry and entry.checksum == checksum:
        return entry.agenda_json

    agenda_json = (await build_agenda(db, event)).model_dump_json().encode()
    # After a concurrent edit, the rows that were read may not be those of `checksum`.
    if await fetch_checksum(db, event_id) == checksum:
        store_entry(event_id, CacheEntry(checksum, agenda_json))
    return agenda_json
