from typing import TypeVar
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.clock import get_current_time
from lapel.database import Base
from lapel.event_editing.rescheduling import ScheduleShift
from lapel.event_editing.schemas import EventDuplication
from lapel.events.models import AgendaSession, Event, SessionSpeaker, Speaker, TicketType
from lapel.registrations.locking import lock_event

RowT = TypeVar("RowT", bound=Base)


def add_copy(db: AsyncSession, row: RowT, **overrides: object) -> RowT:
    """Add a copy of `row`, with a new id and the column values `overrides`, to `db`."""
    columns = [column for column in row.__table__.columns if not column.computed]
    values = {column.name: getattr(row, column.name) for column in columns}
    copy = type(row)(**values | {"id": uuid4()} | overrides)
    db.add(copy)
    return copy


async def copy_ticket_types(
    db: AsyncSession, source_id: UUID, target_id: UUID, schedule_shift: ScheduleShift
) -> None:
    for ticket_type in await db.scalars(select(TicketType).filter_by(event_id=source_id)):
        add_copy(
            db,
            ticket_type,
            event_id=target_id,
            sold=0,
            sales_start_at=schedule_shift.shift_optional_instant(ticket_type.sales_start_at),
            sales_end_at=schedule_shift.shift_optional_instant(ticket_type.sales_end_at),
        )


async def copy_agenda(
    db: AsyncSession, source_id: UUID, target_id: UUID, schedule_shift: ScheduleShift
) -> None:
    copy_ids = {}
    for speaker in await db.scalars(select(Speaker).filter_by(event_id=source_id)):
        copy_ids[speaker.id] = add_copy(db, speaker, event_id=target_id).id
    for session in await db.scalars(select(AgendaSession).filter_by(event_id=source_id)):
        session_copy = add_copy(db, session, event_id=target_id)
        schedule_shift.shift_time_range(session_copy)
        copy_ids[session.id] = session_copy.id

    links = await db.scalars(
        select(SessionSpeaker).join(AgendaSession).where(AgendaSession.event_id == source_id)
    )
    db.add_all(
        SessionSpeaker(
            session_id=copy_ids[link.session_id],
            speaker_id=copy_ids[link.speaker_id],
            position=link.position,
        )
        for link in links
    )


async def duplicate_event(db: AsyncSession, event_id: UUID, values: EventDuplication) -> Event:
    """Copy the event, its ticket types, sessions and speakers to a draft at `values.starts_at`."""
    source = await lock_event(db, event_id)
    schedule_shift = ScheduleShift(source, values.starts_at, source.timezone)
    event = add_copy(
        db,
        source,
        title=values.title,
        published=False,
        cancelled_at=None,
        created_at=get_current_time(),
        change_deadline=schedule_shift.shift_optional_instant(source.change_deadline),
        refund_deadline=schedule_shift.shift_optional_instant(source.refund_deadline),
    )
    schedule_shift.shift_time_range(event)
    await copy_ticket_types(db, source.id, event.id, schedule_shift)
    await copy_agenda(db, source.id, event.id, schedule_shift)
    return event
