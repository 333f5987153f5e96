"""Finds the stored session or speaker that an imported one revises."""

from collections import defaultdict, deque
from collections.abc import Callable, Hashable, Sequence
from datetime import datetime
from typing import NamedTuple, TypeVar
from uuid import UUID
from zoneinfo import ZoneInfo

from lapel.imports.text import normalize_name


class SpeakerValues(NamedTuple):
    id: UUID
    import_key: str | None
    name: str
    bio: str


class SessionValues(NamedTuple):
    id: UUID
    import_key: str | None
    title: str
    description: str
    starts_at: datetime
    ends_at: datetime
    room: str
    # None if the file does not list speakers.
    speaker_ids: list[UUID] | None


ValuesT = TypeVar("ValuesT", SpeakerValues, SessionValues)


def match_rows(
    imported_rows: Sequence[ValuesT],
    stored_rows: Sequence[ValuesT],
    key_functions: Sequence[Callable[[ValuesT], Hashable | None]],
) -> dict[UUID, ValuesT]:
    """Return stored rows by imported id. Each key function pairs, in order, the rows still left."""
    matches: dict[UUID, ValuesT] = {}
    for get_key in key_functions:
        matched_ids = {row.id for row in matches.values()}
        candidates: defaultdict[Hashable, deque[ValuesT]] = defaultdict(deque)
        for row in stored_rows:
            if row.id not in matched_ids and (key := get_key(row)) is not None:
                candidates[key].append(row)
        for row in imported_rows:
            if row.id not in matches and (queue := candidates.get(get_key(row))):
                matches[row.id] = queue.popleft()
    return matches


def match_speakers(
    imported: Sequence[SpeakerValues], stored: Sequence[SpeakerValues]
) -> dict[UUID, SpeakerValues]:
    key_functions: list[Callable[[SpeakerValues], Hashable | None]] = [
        lambda row: row.import_key,
        lambda row: row.name,
        lambda row: normalize_name(row.name),
    ]
    return match_rows(imported, stored, key_functions)


def is_revision(imported: Sequence[SessionValues], stored: Sequence[SessionValues]) -> bool:
    """Return whether most titles are known, unlike in a file that adds another day."""
    titles = {normalize_name(row.title) for row in imported}
    known_titles = titles.intersection(normalize_name(row.title) for row in stored)
    return len(known_titles) * 2 > len(titles)


def match_sessions(
    imported: Sequence[SessionValues], stored: Sequence[SessionValues], time_zone: ZoneInfo
) -> dict[UUID, SessionValues]:
    key_functions: list[Callable[[SessionValues], Hashable | None]] = [
        lambda row: row.import_key,
        lambda row: (row.title, row.starts_at, row.ends_at, row.room, row.description),
        lambda row: (normalize_name(row.title), row.starts_at, row.room),
        lambda row: (normalize_name(row.title), row.starts_at),
        lambda row: (normalize_name(row.title), row.starts_at.astimezone(time_zone).date()),
        lambda row: (normalize_name(row.title), *row.speaker_ids) if row.speaker_ids else None,
    ]
    # In a file that adds a day, "Lunch" is another lunch and not the stored one moved.
    if is_revision(imported, stored):
        key_functions.append(lambda row: normalize_name(row.title))
    # Without an id, only its time and room identify a renamed session.
    key_functions.append(
        lambda row: (row.starts_at, row.room) if row.room and not row.import_key else None
    )
    return match_rows(imported, stored, key_functions)
