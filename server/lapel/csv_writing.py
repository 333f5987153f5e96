"""CSV files that a spreadsheet opens without evaluating any cell.

Text that starts like a formula gets a leading apostrophe. That includes an international phone
number, which Excel would otherwise compute: +1-202-555-0142 is -898. So do digits that Excel would
turn into another number: it drops leading zeros, and rounds 12 or more digits to 1.23457E+11.
"""

import csv
import io
import re
from collections.abc import Iterable, Sequence

CSV_MEDIA_TYPE = "text/csv; charset=utf-8"
# Without it, Excel decodes the file in the system's legacy code page.
BYTE_ORDER_MARK = "\ufeff"
# Matching existing apostrophes too makes the escape reversible.
EVALUATED_TEXT = re.compile(r"'*(?:[\t\r\n]|\s*[=+\-@＝＋－＠]|(?:0\d+|\d{12,})\Z)")


def escape_cell(text: str) -> str:
    return f"'{text}" if EVALUATED_TEXT.match(text) else text


def unescape_cell(text: str) -> str:
    """Invert `escape_cell`. An importer applies it to each cell before trimming whitespace."""
    return text.removeprefix("'") if EVALUATED_TEXT.match(text) else text


def serialize_csv_rows(rows: Iterable[Sequence[object]]) -> str:
    """Return the lines of `rows`. None is an empty cell, and only `str` values are escaped."""
    output = io.StringIO()
    # Quoting all text stops a locale whose separator is ";" from splitting a formula out of a cell.
    csv.writer(output, quoting=csv.QUOTE_NONNUMERIC).writerows(
        [escape_cell(value) if isinstance(value, str) else value for value in row] for row in rows
    )
    return output.getvalue()


def serialize_csv(header: Sequence[str], rows: Iterable[Sequence[object]]) -> str:
    """Return a complete file. A streamed export continues it with `serialize_csv_rows`."""
    header_line = io.StringIO()
    csv.writer(header_line).writerow(header)
    return BYTE_ORDER_MARK + header_line.getvalue() + serialize_csv_rows(rows)
