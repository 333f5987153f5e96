"""Parses an agenda that has one row for each session."""

import re
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from zoneinfo import ZoneInfo

from lapel.imports.agenda.records import SessionRecord, SpeakerRecord
from lapel.imports.columns import ImportField
from lapel.imports.dates import parse_date, split_date_and_time
from lapel.imports.errors import InvalidRowError
from lapel.imports.parsing import ParsedFile
from lapel.imports.schemas import DateOrder, ImportOptions
from lapel.imports.tables import determine_date_order, read_table
from lapel.imports.text import quote_text
from lapel.imports.times import TIME_OF_DAY, build_instant, parse_duration, split_time_range

AGENDA_FIELDS = [
    ImportField(
        "title",
        "Title",
        ["session title", "title", "proposal title", "session name", "session", "topic", "name"],
        is_required=True,
    ),
    ImportField("date", "Date", ["date", "start date", "session date", "day"]),
    ImportField(
        "start",
        "Start",
        ["start", "starts at", "start time", "time start", "starts", "begin", "from", "time"],
        is_required=True,
    ),
    ImportField("end", "End", ["end", "ends at", "end time", "time end", "ends", "finish", "to"]),
    ImportField("duration", "Duration", ["duration", "duration minutes", "length", "minutes"]),
    ImportField("room", "Room", ["room", "room name", "location", "room/location", "venue"]),
    ImportField(
        "speakers",
        "Speakers",
        ["speakers", "speaker names", "speaker", "speaker name", "presenters", "presenter"],
        is_multiline=True,
    ),
    ImportField(
        "description", "Description", ["description", "abstract", "summary"], is_multiline=True
    ),
    ImportField("id", "Session ID", ["session id", "id", "guid", "code"]),
]
SPEAKER_SEPARATOR = re.compile(r"[;|\n]")
PROSE_SEPARATOR = re.compile(r",? (?:and|&) |, ?")
# A longer span, such as 11:30 to 1:00, is more likely a missing "PM" than an overnight session.
MAX_OVERNIGHT_DURATION = timedelta(hours=12)


@dataclass(frozen=True)
class RowContext:
    time_zone: ZoneInfo
    date_orders: dict[str, DateOrder]
    # The date of a one-day event, whose agenda needs no dates.
    default_date: date | None
    has_speakers: bool


def split_speaker_names(text: str) -> list[str]:
    """Split at semicolons or, if every part is a full name, at commas and "and"."""
    names = SPEAKER_SEPARATOR.split(text)
    if len(names) == 1 and all(" " in name for name in PROSE_SEPARATOR.split(text)):
        names = PROSE_SEPARATOR.split(text)
    return [name.strip() for name in names if name.strip()]


def parse_date_and_time(text: str, field_name: str, context: RowContext) -> datetime:
    date_text, time_text = split_date_and_time(text)
    if not date_text or not time_text:
        raise InvalidRowError(f"{quote_text(text)} isn’t a time")
    day = parse_date(date_text, context.date_orders[field_name])
    return build_instant(day, time_text, context.time_zone)


def parse_start(text: str, date_text: str, context: RowContext) -> datetime:
    if not text:
        raise InvalidRowError("The start time is missing")
    if not TIME_OF_DAY.fullmatch(text):
        return parse_date_and_time(text, "start", context)
    day = parse_date(date_text, context.date_orders["date"]) if date_text else context.default_date
    if day is None:
        raise InvalidRowError("The date is missing")
    return build_instant(day, text, context.time_zone)


def parse_end(text: str, starts_at: datetime, context: RowContext) -> datetime:
    if not TIME_OF_DAY.fullmatch(text):
        return parse_date_and_time(text, "end", context)
    time_text = "00:00" if text == "24:00" else text
    day = starts_at.astimezone(context.time_zone).date()
    next_day_end = build_instant(day + timedelta(days=1), time_text, context.time_zone)
    if next_day_end - starts_at <= MAX_OVERNIGHT_DURATION:
        return next_day_end
    return build_instant(day, time_text, context.time_zone)


def parse_row(values: dict[str, str], context: RowContext) -> SessionRecord:
    start_text, range_end_text = split_time_range(values["start"])
    starts_at = parse_start(start_text, values["date"], context)
    if end_text := values["end"] or range_end_text:
        ends_at = parse_end(end_text, starts_at, context)
    else:
        ends_at = starts_at + parse_duration(values["duration"])
    speakers = [SpeakerRecord(name) for name in split_speaker_names(values["speakers"])]
    return SessionRecord(
        source_id=values["id"],
        title=values["title"],
        description=values["description"],
        starts_at=starts_at,
        ends_at=ends_at,
        room=values["room"],
        speakers=speakers if context.has_speakers else None,
    )


def parse_spreadsheet(
    content: bytes, time_zone: ZoneInfo, default_date: date | None, options: ImportOptions
) -> ParsedFile[SessionRecord]:
    table = read_table(content, AGENDA_FIELDS, options)
    context = RowContext(
        time_zone=time_zone,
        date_orders={
            name: determine_date_order(table, name, options) for name in ("date", "start", "end")
        },
        default_date=default_date,
        has_speakers=table.get_column_name("speakers") is not None,
    )
    agenda_file: ParsedFile[SessionRecord] = ParsedFile([], table.row_errors, table.layout)
    for row in table.rows:
        try:
            agenda_file.records.append(parse_row(row.values, context))
        except InvalidRowError as error:
            agenda_file.reject_row(row.number, str(error))
    return agenda_file
