"""Finds a file's header row, and maps its columns to the fields of an import."""

from collections import Counter
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from itertools import islice, zip_longest

from lapel.errors import InvalidInputError
from lapel.imports.errors import InvalidFileError
from lapel.imports.schemas import FieldMapping, ImportColumn, ImportLayout
from lapel.imports.sheets import Sheet
from lapel.imports.text import build_excerpt, clean_line, normalize_keyword, quote_text

SAMPLE_ROW_COUNT = 50
MAX_COLUMN_COUNT = 1000


@dataclass(frozen=True)
class ImportField:
    name: str
    label: str
    # Whole column names, in order of preference.
    column_names: Sequence[str]
    is_required: bool = False
    is_multiline: bool = False


@dataclass(frozen=True)
class Header:
    sheet: Sheet
    # Zero if the sheet starts with data.
    row_number: int
    cell_count: int
    columns: list[ImportColumn]


def read_sample_rows(sheet: Sheet) -> tuple[list[list[str]], InvalidFileError | None]:
    """Return the first rows, and the error that ended them. A wrong delimiter can cause one."""
    rows = []
    try:
        for cells in islice(sheet.read_rows(), SAMPLE_ROW_COUNT):
            rows.append([build_excerpt(clean_line(cell)) for cell in cells[:MAX_COLUMN_COUNT]])
    except InvalidFileError as error:
        return rows, error
    return rows, None


def build_columns(names: list[str], data_rows: list[list[str]]) -> list[ImportColumn]:
    """Give each column a unique name, by which a column mapping can refer to it."""
    columns = []
    name_counts: Counter[str] = Counter()
    for number, (name, *values) in enumerate(zip_longest(names, *data_rows, fillvalue=""), 1):
        name = name or f"Column {number}"
        name_counts[name] += 1
        unique_name = name if name_counts[name] == 1 else f"{name} ({name_counts[name]})"
        columns.append(ImportColumn(name=unique_name, sample_value=next(filter(None, values), "")))
    return columns


def find_header(sheets: list[Sheet], fields: Sequence[ImportField]) -> Header:
    """Choose the first row with the most known column names or, without any, the most cells."""
    known_names = {normalize_keyword(name) for field in fields for name in field.column_names}
    candidates = []
    read_error = None
    for sheet in sheets:
        rows, read_error = read_sample_rows(sheet)
        for index, cells in enumerate(rows):
            if names := [normalize_keyword(cell) for cell in cells if cell]:
                score = (len(known_names.intersection(names)), len(names))
                candidates.append((score, sheet, rows, index))
    if not candidates:
        raise read_error or InvalidFileError("This file is empty.")

    (known_count, _), sheet, rows, index = max(candidates, key=lambda candidate: candidate[0])
    cells = rows[index]
    is_data_row = known_count == 0 and any("@" in cell for cell in cells)
    if is_data_row:
        return Header(sheet, 0, len(cells), build_columns([], rows))
    return Header(sheet, index + 1, len(cells), build_columns(cells, rows[index + 1 :]))


def find_column_index(columns: list[ImportColumn], names: Sequence[str]) -> int | None:
    """Return the index of the column that has the first of `names`, in any spelling."""
    exact_names = [column.name for column in columns]
    keywords = [normalize_keyword(name) for name in exact_names]
    for name in names:
        if name in exact_names:
            return exact_names.index(name)
        if normalize_keyword(name) in keywords:
            return keywords.index(normalize_keyword(name))
    return None


def map_columns(
    columns: list[ImportColumn], fields: Sequence[ImportField], overrides: Mapping[str, str]
) -> dict[str, int]:
    """Return column indexes by field name. An empty name in `overrides` leaves its field out."""
    field_names = [field.name for field in fields]
    indexes = {}
    for field_name, column_name in overrides.items():
        if field_name not in field_names:
            message = f"{quote_text(field_name)} isn’t one of {', '.join(field_names)}."
            raise InvalidInputError("unknown_field", message, field="columnMapping")
        if not column_name:
            continue
        index = find_column_index(columns, [column_name])
        if index is None:
            message = f"This file has no column {quote_text(column_name)}."
            raise InvalidInputError("unknown_column", message, field="columnMapping")
        indexes[field_name] = index

    for field in fields:
        index = find_column_index(columns, field.column_names)
        if field.name not in overrides and index is not None and index not in indexes.values():
            indexes[field.name] = index
    return indexes


def build_layout(
    columns: list[ImportColumn], fields: Sequence[ImportField], indexes: Mapping[str, int]
) -> ImportLayout:
    column_names = {field_name: columns[index].name for field_name, index in indexes.items()}
    mappings = [
        FieldMapping.build_from(field, column_name=column_names.get(field.name)) for field in fields
    ]
    return ImportLayout(columns=columns, fields=mappings)
