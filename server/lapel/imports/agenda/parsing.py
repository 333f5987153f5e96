"""Turns an agenda file into validated records, without the database."""

from datetime import date
from zoneinfo import ZoneInfo

from lapel.imports.agenda.records import SessionRecord
from lapel.imports.agenda.schedule_json import is_json, parse_schedule
from lapel.imports.agenda.spreadsheet import parse_spreadsheet
from lapel.imports.limits import MAX_ROW_COUNT, TooManyRowsError
from lapel.imports.parsing import ParsedFile
from lapel.imports.schemas import ImportOptions
from lapel.imports.sheets import normalize_encoding


def parse_agenda_file(
    content: bytes, time_zone: ZoneInfo, default_date: date | None, options: ImportOptions
) -> ParsedFile[SessionRecord]:
    content = normalize_encoding(content)
    if is_json(content):
        agenda_file = parse_schedule(content, time_zone)
    else:
        agenda_file = parse_spreadsheet(content, time_zone, default_date, options)
    speakers = {speaker for record in agenda_file.records for speaker in record.speakers or []}
    if len(speakers) > MAX_ROW_COUNT:
        raise TooManyRowsError("speakers")
    return agenda_file
