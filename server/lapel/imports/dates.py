"""Dates as spreadsheets spell them.

`dateutil.parser.parse` is unsuitable: it completes a partial date, and reorders an impossible one
such as 31/04/31 until it fits.
"""

import re
from datetime import date, timedelta
from functools import lru_cache
from typing import NamedTuple

from dateutil.parser import parserinfo

from lapel.imports.errors import InvalidRowError
from lapel.imports.schemas import DateOrder
from lapel.imports.text import quote_text
from lapel.schemas import SUPPORTED_YEARS

DATE_WORDS = parserinfo()
DATE_TOKEN = re.compile(r"\d+|[^\W\d_]+")
TIME_START = re.compile(r"(?:^|[ T])(?=\d{1,2}(?::\d\d| ?[ap]\.?m\b))", re.IGNORECASE)
SERIAL_NUMBER = re.compile(r"\d{5}(\.\d+)?")
SERIAL_NUMBER_EPOCH = date(1899, 12, 30)
SECONDS_PER_DAY = 86_400
COMPACT_DATE = re.compile(r"(\d{4})(\d\d)(\d\d)")
# Two-digit years denote 1950 to 2049.
CENTURY_PIVOT = 50
MAX_DATE_LENGTH = 40


class DateCandidates(NamedTuple):
    """What a text means in each order. Both are equal if the order does not matter."""

    day_first: date | None
    month_first: date | None


def split_date_and_time(text: str) -> tuple[str, str]:
    if SERIAL_NUMBER.fullmatch(text):
        days, seconds = divmod(round(float(text) * SECONDS_PER_DAY), SECONDS_PER_DAY)
        return str(SERIAL_NUMBER_EPOCH + timedelta(days)), str(timedelta(seconds=seconds))
    date_text, *time_texts = TIME_START.split(text, maxsplit=1)
    return date_text, "".join(time_texts)


def build_date(year_text: str, month_text: str, day_text: str) -> date | None:
    try:
        year = int(year_text)
        if len(year_text) == 2:
            year += 2000 if year < CENTURY_PIVOT else 1900
        result = date(year, DATE_WORDS.month(month_text) or int(month_text), int(day_text))
    except (ValueError, OverflowError):
        return None
    return result if year in SUPPORTED_YEARS else None


def split_date_parts(text: str) -> list[str]:
    """Return the numbers and month name of `text`, without a weekday or an ordinal suffix."""
    if match := COMPACT_DATE.fullmatch(text):
        return list(match.groups())
    return [
        token
        for token in DATE_TOKEN.findall(text)
        if not DATE_WORDS.jump(token) and DATE_WORDS.weekday(token) is None
    ]


@lru_cache(maxsize=20_000)
def build_date_candidates(date_text: str) -> DateCandidates:
    match split_date_parts(date_text):
        case [year, month, day] if len(year) == 4 and year.isdigit():
            result = build_date(year, month, day)
        case [first, second, year] if first.isdigit() and second.isdigit():
            return DateCandidates(build_date(year, second, first), build_date(year, first, second))
        case [first, second, year]:
            result = build_date(year, second, first) or build_date(year, first, second)
        case _:
            result = None
    return DateCandidates(result, result)


def find_date_candidates(text: str) -> DateCandidates:
    date_text, _ = split_date_and_time(text)
    if len(date_text) > MAX_DATE_LENGTH:
        return DateCandidates(None, None)
    return build_date_candidates(date_text)


def parse_date(text: str, order: DateOrder) -> date:
    """Return the date as written, ignoring any time of day. `order` resolves an ambiguous one."""
    day_first, month_first = find_date_candidates(text)
    preferred = day_first if order == DateOrder.DAY_FIRST else month_first
    result = preferred or day_first or month_first
    if result is None:
        raise InvalidRowError(f"{quote_text(text)} isn’t a date")
    return result
