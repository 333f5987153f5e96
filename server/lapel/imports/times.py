"""Times of day and durations as agendas spell them."""

import re
from contextlib import suppress
from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from lapel.imports.errors import InvalidRowError
from lapel.imports.text import quote_text

CLOCK_TIME = r"(\d{1,2})(?:[:.h](\d\d)(?::\d\d(?:\.\d+)?)?)? ?(?:([ap])\.?m\.?)?"
TIME_OF_DAY = re.compile(rf"{CLOCK_TIME} ?(Z|UTC|[+-]\d\d(?::?\d\d)?)?", re.IGNORECASE)
TIME_RANGE = re.compile(
    rf"(?P<start>{CLOCK_TIME}) ?(?:[-–—]|to) ?(?P<end>{CLOCK_TIME})", re.IGNORECASE
)
CLOCK_DURATION = re.compile(r"(\d{1,3}):(\d\d)(?::\d\d)?")
UNIT_DURATION = re.compile(
    r"(?:(\d{1,3}(?:\.\d+)?) ?h(?:ours?|rs?)?)? ?(?:(\d{1,4})(?:\.0+)? ?(?:m|mins?|minutes?)?)?",
    re.IGNORECASE,
)


def parse_time(text: str) -> time:
    """Return the time, which has a `tzinfo` only if `text` has an offset."""
    if match := TIME_OF_DAY.fullmatch(text.upper()):
        hour_text, minute_text, meridiem, offset = match.groups(default="")
        hour = int(hour_text)
        if meridiem and hour <= 12:
            hour = hour % 12 + (12 if meridiem == "P" else 0)
        clock_text = f"{hour:02}:{minute_text or '00'}"
        with suppress(ValueError):
            return time.fromisoformat(clock_text + offset.replace("UTC", "Z"))
    raise InvalidRowError(f"{quote_text(text)} isn’t a time")


def split_time_range(text: str) -> tuple[str, str]:
    """Split "1:00-2:30 PM" into "1:00 PM" and "2:30 PM". Other text has an empty end."""
    match = TIME_RANGE.fullmatch(text.upper())
    if match is None:
        return text, ""
    start_text, end_text = match["start"].strip(), match["end"]
    if "P" in end_text and "M" not in start_text:
        afternoon_text = f"{start_text} PM"
        if parse_time(afternoon_text) < parse_time(end_text):
            return afternoon_text, end_text
    return start_text, end_text


def build_instant(day: date, time_text: str, time_zone: ZoneInfo) -> datetime:
    """Return a UTC instant. `time_zone` applies unless `time_text` has an offset."""
    time_of_day = parse_time(time_text)
    return datetime.combine(day, time_of_day, time_of_day.tzinfo or time_zone).astimezone(UTC)


def parse_duration(text: str) -> timedelta:
    """Parse "1:30", "1 h 30 min" or a number of minutes."""
    if not text:
        raise InvalidRowError("The end time or duration is missing")
    match = CLOCK_DURATION.fullmatch(text) or UNIT_DURATION.fullmatch(text)
    if match is None:
        raise InvalidRowError(f"{quote_text(text)} isn’t a duration")
    hours, minutes = match.groups(default="0")
    return timedelta(hours=float(hours), minutes=int(minutes))
