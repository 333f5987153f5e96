"""Decides what an agenda file changes. The preview and the import share this plan."""

from collections import Counter
from collections.abc import Iterable
from dataclasses import dataclass, field
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from lapel.imports.agenda.matching import (
    SessionValues,
    SpeakerValues,
    match_sessions,
    match_speakers,
)
from lapel.imports.agenda.records import SessionRecord, SpeakerRecord
from lapel.imports.parsing import ChangeCounts
from lapel.imports.text import normalize_name

SpeakerKey = tuple[str, str]


@dataclass
class AgendaPlan:
    """An event's stored agenda, followed by the changes to it."""

    stored_sessions: list[SessionValues]
    stored_speakers: list[SpeakerValues]

    counts: ChangeCounts = field(default_factory=ChangeCounts)
    speaker_ids: dict[SpeakerKey, UUID] = field(default_factory=dict)
    changed_sessions: list[SessionValues] = field(default_factory=list)
    changed_speakers: list[SpeakerValues] = field(default_factory=list)


def get_speaker_key(speaker: SpeakerRecord) -> SpeakerKey:
    """Two people in one file can share an id or a name, but not both."""
    return speaker.source_id, normalize_name(speaker.name)


def build_import_keys(records: Iterable[SessionRecord | SpeakerRecord]) -> list[str | None]:
    """Return the id of each record, or None where it is missing or not unique."""
    source_ids = [record.source_id for record in records]
    counts = Counter(source_ids)
    return [source_id if source_id and counts[source_id] == 1 else None for source_id in source_ids]


def collect_speakers(records: list[SessionRecord]) -> dict[SpeakerKey, SpeakerValues]:
    speakers: dict[SpeakerKey, SpeakerRecord] = {}
    for record in records:
        for speaker in record.speakers or []:
            key = get_speaker_key(speaker)
            if key not in speakers or speaker.bio:
                speakers[key] = speaker
    import_keys = build_import_keys(speakers.values())
    return {
        key: SpeakerValues(uuid4(), import_key, speaker.name, speaker.bio)
        for (key, speaker), import_key in zip(speakers.items(), import_keys, strict=True)
    }


def merge_speaker(stored: SpeakerValues, imported: SpeakerValues) -> SpeakerValues:
    return imported._replace(
        id=stored.id,
        import_key=imported.import_key or stored.import_key,
        bio=imported.bio or stored.bio,
    )


def plan_speakers(plan: AgendaPlan, records: list[SessionRecord]) -> None:
    speakers = collect_speakers(records)
    matches = match_speakers(list(speakers.values()), plan.stored_speakers)
    for key, imported in speakers.items():
        stored = matches.get(imported.id)
        speaker = merge_speaker(stored, imported) if stored else imported
        plan.speaker_ids[key] = speaker.id
        if speaker != stored:
            plan.changed_speakers.append(speaker)


def build_session(plan: AgendaPlan, record: SessionRecord, import_key: str | None) -> SessionValues:
    speaker_ids = [plan.speaker_ids[get_speaker_key(speaker)] for speaker in record.speakers or []]
    return SessionValues(
        id=uuid4(),
        import_key=import_key,
        title=record.title,
        description=record.description,
        starts_at=record.starts_at,
        ends_at=record.ends_at,
        room=record.room,
        speaker_ids=None if record.speakers is None else list(dict.fromkeys(speaker_ids)),
    )


def merge_session(stored: SessionValues, imported: SessionValues) -> SessionValues:
    return imported._replace(
        id=stored.id,
        import_key=imported.import_key or stored.import_key,
        description=imported.description or stored.description,
        room=imported.room or stored.room,
        speaker_ids=stored.speaker_ids if imported.speaker_ids is None else imported.speaker_ids,
    )


def plan_changes(plan: AgendaPlan, records: list[SessionRecord], time_zone: ZoneInfo) -> None:
    records = sorted(records, key=lambda record: record.starts_at)
    plan_speakers(plan, records)
    changed_speaker_ids = {speaker.id for speaker in plan.changed_speakers}
    sessions = [
        build_session(plan, record, import_key)
        for record, import_key in zip(records, build_import_keys(records), strict=True)
    ]
    matches = match_sessions(sessions, plan.stored_sessions, time_zone)
    for imported in sessions:
        stored = matches.get(imported.id)
        session = merge_session(stored, imported) if stored else imported
        if session != stored:
            plan.changed_sessions.append(session)
        has_changed_speaker = not changed_speaker_ids.isdisjoint(session.speaker_ids or [])
        plan.counts.count_record(
            is_new=stored is None, is_changed=session != stored or has_changed_speaker
        )
