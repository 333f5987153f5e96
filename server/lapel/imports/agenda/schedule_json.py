"""Parses the schedule.json that frab and pretalx export."""

import json
import re
from datetime import datetime, timedelta
from typing import Annotated, Any
from zoneinfo import ZoneInfo

from pydantic import AliasPath, BaseModel, BeforeValidator, Field, ValidationError

from lapel.imports.agenda.records import SessionRecord, SpeakerRecord
from lapel.imports.dates import parse_date, split_date_and_time
from lapel.imports.errors import InvalidFileError, InvalidRowError
from lapel.imports.limits import MAX_ROW_COUNT, TooManyRowsError
from lapel.imports.parsing import ParsedFile
from lapel.imports.schemas import DateOrder
from lapel.imports.sheets import format_value
from lapel.imports.text import clean_line, clean_paragraphs, quote_text
from lapel.imports.times import build_instant, parse_duration
from lapel.schemas import TIME_ZONE_NAMES

OBJECT_START = re.compile(rb'^[\s\[]*\{\s*"[^"]', re.MULTILINE)
PREFIX_BYTES = 256
# pretalx writes a duration of a day or more as D:HH:MM.
DURATION_WITH_DAYS = re.compile(r"([1-9]):(\d\d:\d\d)")


def format_scalar(value: object) -> str:
    if isinstance(value, dict | list):
        raise ValueError("Expected a string, a number or null")
    return format_value(value)


Line = Annotated[str, BeforeValidator(lambda value: clean_line(format_scalar(value)))]
Paragraphs = Annotated[str, BeforeValidator(lambda value: clean_paragraphs(format_scalar(value)))]


class SchedulePerson(BaseModel):
    id: Line = ""
    code: Line = ""
    guid: Line = ""
    public_name: Line = ""
    name: Line = ""
    biography: Paragraphs = ""


class ScheduleEntry(BaseModel):
    id: Line = ""
    guid: Line = ""
    title: Line = ""
    abstract: Paragraphs = ""
    description: Paragraphs = ""
    date: Line = ""
    start: Line = ""
    duration: Line = ""
    room: Line = ""
    persons: Annotated[list[SchedulePerson], Field(fail_fast=True)] | None = None


class ScheduleDay(BaseModel):
    date: Line = ""
    # Entries are validated one at a time, so that a malformed one is only a row error.
    rooms: dict[Line, list[Any]]


class Conference(BaseModel):
    time_zone_name: Line = ""
    days: Annotated[list[ScheduleDay], Field(fail_fast=True)]


class Schedule(BaseModel):
    conference: Conference = Field(validation_alias=AliasPath("schedule", "conference"))


def is_json(content: bytes) -> bool:
    """Also match JSON below a comment, so that its error is about JSON and not about columns."""
    return OBJECT_START.search(content[:PREFIX_BYTES]) is not None


def read_conference(content: bytes) -> Conference:
    try:
        # `model_validate_json` takes twice the memory.
        return Schedule.model_validate(json.loads(content)).conference
    except json.JSONDecodeError as error:
        raise InvalidFileError(f"This isn’t valid JSON. {error}.") from None
    except (ValueError, RecursionError):
        raise InvalidFileError("This isn’t a frab or pretalx schedule.json.") from None


def validate_entry(raw_entry: object) -> ScheduleEntry:
    try:
        return ScheduleEntry.model_validate(raw_entry)
    except ValidationError as error:
        path = ".".join(map(str, error.errors()[0]["loc"])) or "session"
        raise InvalidRowError(f"The value of {quote_text(path)} has the wrong type") from None


def parse_start(entry: ScheduleEntry, day: ScheduleDay, time_zone: ZoneInfo) -> datetime:
    date_text, time_text = split_date_and_time(entry.date or day.date)
    time_text = time_text or entry.start
    if not date_text or not time_text:
        raise InvalidRowError("The start time is missing")
    return build_instant(parse_date(date_text, DateOrder.DAY_FIRST), time_text, time_zone)


def parse_entry_duration(text: str) -> timedelta:
    if match := DURATION_WITH_DAYS.fullmatch(text):
        return timedelta(days=int(match[1])) + parse_duration(match[2])
    return parse_duration(text)


def build_speakers(persons: list[SchedulePerson]) -> list[SpeakerRecord]:
    return [
        SpeakerRecord(name, person.code or person.id or person.guid, person.biography)
        for person in persons
        if (name := person.public_name or person.name)
    ]


def parse_entry(
    raw_entry: object, day: ScheduleDay, room: str, time_zone: ZoneInfo
) -> SessionRecord:
    entry = validate_entry(raw_entry)
    abstract = "" if entry.abstract in entry.description else entry.abstract
    try:
        starts_at = parse_start(entry, day, time_zone)
        return SessionRecord(
            source_id=entry.guid or entry.id,
            title=entry.title,
            description=f"{abstract}\n\n{entry.description}".strip(),
            starts_at=starts_at,
            ends_at=starts_at + parse_entry_duration(entry.duration),
            room=entry.room or room,
            speakers=None if entry.persons is None else build_speakers(entry.persons),
        )
    except InvalidRowError as error:
        # A position alone is hard to find in a JSON file.
        raise InvalidRowError(f"{quote_text(entry.title or entry.date)}: {error}") from None


def parse_schedule(content: bytes, event_time_zone: ZoneInfo) -> ParsedFile[SessionRecord]:
    conference = read_conference(content)
    has_time_zone = conference.time_zone_name in TIME_ZONE_NAMES
    time_zone = ZoneInfo(conference.time_zone_name) if has_time_zone else event_time_zone
    entry_count = sum(len(entries) for day in conference.days for entries in day.rooms.values())
    if entry_count > MAX_ROW_COUNT:
        raise TooManyRowsError
    if entry_count == 0:
        raise InvalidFileError("This schedule has no sessions.")

    located_entries = (
        (raw_entry, day, room)
        for day in conference.days
        for room, raw_entries in day.rooms.items()
        for raw_entry in raw_entries
    )
    agenda_file: ParsedFile[SessionRecord] = ParsedFile([], [], layout=None)
    for position, (raw_entry, day, room) in enumerate(located_entries, 1):
        try:
            agenda_file.records.append(parse_entry(raw_entry, day, room, time_zone))
        except InvalidRowError as error:
            agenda_file.reject_row(position, str(error))
    return agenda_file
