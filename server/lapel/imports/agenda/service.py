from datetime import date
from typing import BinaryIO
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy.ext.asyncio import AsyncSession

from lapel.audit.models import AuditCategory
from lapel.audit.service import record_audit_entry
from lapel.errors import NotFoundError
from lapel.events.models import Event
from lapel.imports.agenda.parsing import parse_agenda_file
from lapel.imports.agenda.planning import AgendaPlan, plan_changes
from lapel.imports.agenda.records import SessionRecord
from lapel.imports.agenda.storage import load_stored_state, save_plan
from lapel.imports.execution import parse_file, run_in_import_thread
from lapel.imports.schemas import ImportOptions, ImportReport
from lapel.imports.text import format_count
from lapel.registrations.locking import lock_event


def find_single_date(event: Event, time_zone: ZoneInfo) -> date | None:
    start_date = event.starts_at.astimezone(time_zone).date()
    return start_date if event.ends_at.astimezone(time_zone).date() == start_date else None


def build_notes(plan: AgendaPlan, records: list[SessionRecord], event: Event) -> list[str]:
    speakers_text = format_count(len(plan.speaker_ids), "speaker")
    rooms_text = format_count(len({record.room for record in records if record.room}), "room")
    notes = [f"This file has {speakers_text} and {rooms_text}."]
    if outside_count := sum(
        record.ends_at < event.starts_at or record.starts_at > event.ends_at for record in records
    ):
        notes.append(f"It has {format_count(outside_count, 'session')} outside the event’s times.")
    matched_count = plan.counts.updated_count + plan.counts.unchanged_count
    if kept_count := len(plan.stored_sessions) - matched_count:
        notes.append(f"The agenda keeps {format_count(kept_count, 'session')} not in this file.")
    return notes


async def import_agenda(
    db: AsyncSession,
    event_id: UUID,
    source: BinaryIO,
    options: ImportOptions,
    *,
    actor_id: UUID | None,
) -> ImportReport:
    """Write the valid sessions of `source` in one transaction, which the caller commits."""
    event = await db.get(Event, event_id)
    if event is None:
        raise NotFoundError("event")
    time_zone = ZoneInfo(event.timezone)
    default_date = find_single_date(event, time_zone)
    # Releases the connection while the file is parsed.
    await db.commit()
    agenda_file = await parse_file(parse_agenda_file, source, time_zone, default_date, options)

    if not options.dry_run:
        await lock_event(db, event_id)
    plan = await load_stored_state(db, event_id)
    await run_in_import_thread(plan_changes, plan, agenda_file.records, time_zone)
    report = agenda_file.build_report(plan.counts, build_notes(plan, agenda_file.records, event))
    if options.dry_run:
        return report

    await save_plan(db, event_id, plan)
    summary = f"Imported the agenda of {event.title}: {report.describe_counts()}"
    record_audit_entry(db, AuditCategory.EVENT, summary, actor_id=actor_id)
    return report
