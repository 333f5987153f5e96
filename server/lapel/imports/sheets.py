"""Reads CSV, XLSX and XLS files as rows of text. The content decides the format."""

import csv
import io
import math
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from functools import partial
from zipfile import ZipFile

import charset_normalizer
import openpyxl
import xlrd
from openpyxl.cell.read_only import ReadOnlyCell
from openpyxl.worksheet.worksheet import Worksheet

from lapel.errors import LapelError
from lapel.imports.errors import InvalidFileError
from lapel.imports.limits import validate_xlsx_archive

XLSX_SIGNATURE = b"PK\x03\x04"
XLS_SIGNATURE = b"\xd0\xcf\x11\xe0"
# In order of preference.
TEXT_ENCODINGS = ["utf_8", "utf_16", "cp1252"]
CSV_DELIMITERS = ",;\t|"
UNREADABLE_MESSAGE = "This file can’t be read. Save it as CSV UTF-8 or XLSX, without a password."


@dataclass(frozen=True)
class Sheet:
    """A worksheet, or a CSV file split at one delimiter. Each `read_rows` call starts at row 1."""

    read_rows: Callable[[], Iterator[list[str]]]
    is_delimited: bool = False


def is_workbook(content: bytes) -> bool:
    return content.startswith((XLSX_SIGNATURE, XLS_SIGNATURE))


def normalize_encoding(content: bytes) -> bytes:
    """Return a workbook unchanged, and a text file as UTF-8."""
    if is_workbook(content):
        return content
    # The library's scores are for prose: they reject a list of names, or misread it as cp1252.
    matches = charset_normalizer.from_bytes(
        content, cp_isolation=TEXT_ENCODINGS, threshold=math.inf, preemptive_behaviour=False
    )
    if not matches:
        raise InvalidFileError(UNREADABLE_MESSAGE)
    return min(matches, key=lambda match: TEXT_ENCODINGS.index(match.encoding)).output()


@contextmanager
def translate_workbook_errors() -> Iterator[None]:
    # For a damaged file, openpyxl and xlrd raise almost any built-in exception type.
    try:
        yield
    except (LapelError, MemoryError):
        raise
    except Exception as error:
        raise InvalidFileError(UNREADABLE_MESSAGE) from error


def format_value(value: object) -> str:
    if isinstance(value, float) and value.is_integer():
        return str(int(value))
    return "" if value is None else str(value)


def format_number(value: float, number_format: str) -> str:
    """Apply a format such as 00000, with which a spreadsheet shows leading zeros."""
    digit_count = len(number_format) if set(number_format) == {"0"} else 0
    return format_value(value).zfill(digit_count)


def format_xlsx_cell(cell: ReadOnlyCell) -> str:
    if isinstance(cell.value, int | float):
        return format_number(cell.value, cell.number_format)
    return format_value(cell.value)


def read_xlsx_rows(worksheet: Worksheet) -> Iterator[list[str]]:
    with translate_workbook_errors():
        # Some exporters declare the dimensions A1:A1, which would hide every other cell.
        worksheet.reset_dimensions()
        for cells in worksheet.iter_rows():
            yield [format_xlsx_cell(cell) for cell in cells]


def open_xlsx_sheets(content: bytes) -> list[Sheet]:
    with ZipFile(io.BytesIO(content)) as archive:
        validate_xlsx_archive(archive)
    workbook = openpyxl.load_workbook(
        io.BytesIO(content), read_only=True, data_only=True, keep_links=False
    )
    return [
        Sheet(partial(read_xlsx_rows, worksheet))
        for worksheet in workbook.worksheets
        if worksheet.sheet_state == "visible"
    ]


def format_xls_cell(cell: xlrd.sheet.Cell, workbook: xlrd.Book) -> str:
    if cell.ctype == xlrd.XL_CELL_DATE:
        value = xlrd.xldate_as_datetime(cell.value, workbook.datemode)
        return str(value.time() if cell.value < 1 else value)
    if cell.ctype == xlrd.XL_CELL_NUMBER:
        number_format = workbook.format_map[workbook.xf_list[cell.xf_index].format_key]
        return format_number(cell.value, number_format.format_str or "")
    return "" if cell.ctype == xlrd.XL_CELL_ERROR else format_value(cell.value)


def read_xls_rows(worksheet: xlrd.sheet.Sheet) -> Iterator[list[str]]:
    with translate_workbook_errors():
        for cells in worksheet.get_rows():
            yield [format_xls_cell(cell, worksheet.book) for cell in cells]


def open_xls_sheets(content: bytes) -> list[Sheet]:
    workbook = xlrd.open_workbook(
        file_contents=content, formatting_info=True, ragged_rows=True, logfile=io.StringIO()
    )
    return [
        Sheet(partial(read_xls_rows, worksheet))
        for worksheet in workbook.sheets()
        if worksheet.visibility == 0
    ]


def read_csv_rows(content: bytes, delimiter: str) -> Iterator[list[str]]:
    lines = io.TextIOWrapper(io.BytesIO(content), encoding="utf-8", newline="")
    # Without `strict`, an unclosed quotation mark would merge the following rows into one cell.
    rows = csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=True)
    row_number = 1
    try:
        for cells in rows:
            yield cells
            row_number += 1
    except csv.Error:
        raise InvalidFileError(
            f"Row {row_number:,} has a misplaced quotation mark, "
            f"or a cell of more than {csv.field_size_limit():,} characters."
        ) from None


def open_sheets(content: bytes) -> list[Sheet]:
    """Return every sheet that could hold the table. Text `content` must be UTF-8."""
    with translate_workbook_errors():
        if content.startswith(XLSX_SIGNATURE):
            return open_xlsx_sheets(content)
        if content.startswith(XLS_SIGNATURE):
            return open_xls_sheets(content)
    return [
        Sheet(partial(read_csv_rows, content, delimiter), is_delimited=True)
        for delimiter in CSV_DELIMITERS
    ]
