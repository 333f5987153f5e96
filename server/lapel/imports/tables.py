"""Turns a spreadsheet into rows of cleaned text, keyed by field name."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from typing import NamedTuple

from lapel.csv_writing import unescape_cell
from lapel.formatting import format_date
from lapel.imports.columns import Header, ImportField, build_layout, find_header, map_columns
from lapel.imports.dates import find_date_candidates
from lapel.imports.errors import InvalidFileError, OptionRequiredError
from lapel.imports.limits import MAX_ROW_COUNT, TooManyRowsError
from lapel.imports.schemas import DateOrder, ImportLayout, ImportOptions, RowError
from lapel.imports.sheets import open_sheets
from lapel.imports.text import clean_line, clean_paragraphs, quote_text

# The last row of an Excel sheet. It bounds the scan of empty rows, which `MAX_ROW_COUNT` ignores.
MAX_ROW_NUMBER = 1_048_576
EXTRA_CELLS_MESSAGE = "This row has more cells than the header. Check its commas and quotes"


class TableRow(NamedTuple):
    number: int
    # The value of a field without a column is empty.
    values: dict[str, str]


@dataclass(frozen=True)
class Table:
    layout: ImportLayout
    rows: list[TableRow]
    row_errors: list[RowError]

    def get_column_name(self, field_name: str) -> str | None:
        return next(field.column_name for field in self.layout.fields if field.name == field_name)


def require_columns(layout: ImportLayout) -> None:
    labels = [field.label for field in layout.fields if field.is_required and not field.column_name]
    if labels:
        message = f"No column was recognized for {' or '.join(map(quote_text, labels))}."
        raise OptionRequiredError("column_required", message, field="columnMapping", layout=layout)


def read_data_rows(header: Header) -> Iterator[tuple[int, list[str]]]:
    """Yield the number and cells of each non-empty row below `header`."""
    row_count = 0
    for row_number, cells in enumerate(header.sheet.read_rows(), 1):
        if row_number > header.row_number and any(map(str.strip, cells)):
            row_count += 1
            yield row_number, cells
        if row_count > MAX_ROW_COUNT or row_number > MAX_ROW_NUMBER:
            raise TooManyRowsError
    if row_count == 0:
        raise InvalidFileError("This file has column names but no rows.")


def clean_column(rows: list[TableRow], field: ImportField) -> None:
    clean_text = clean_paragraphs if field.is_multiline else clean_line
    for row in rows:
        text = row.values.get(field.name)
        row.values[field.name] = clean_text(unescape_cell(text)) if text else ""


def read_table(content: bytes, fields: Sequence[ImportField], options: ImportOptions) -> Table:
    header = find_header(open_sheets(content), fields)
    indexes = map_columns(header.columns, fields, options.column_mapping)
    table = Table(build_layout(header.columns, fields, indexes), rows=[], row_errors=[])
    require_columns(table.layout)

    for row_number, cells in read_data_rows(header):
        # An unquoted delimiter shifts the row's later values into the wrong columns.
        if header.sheet.is_delimited and any(cells[header.cell_count :]):
            table.row_errors.append(RowError(row_number=row_number, message=EXTRA_CELLS_MESSAGE))
        else:
            values = {name: cells[index] for name, index in indexes.items() if index < len(cells)}
            table.rows.append(TableRow(row_number, values))
    for field in fields:
        clean_column(table.rows, field)
    return table


def determine_date_order(table: Table, field_name: str, options: ImportOptions) -> DateOrder:
    """Return the order that a date such as 31/01/2027 proves for its column, or the chosen one."""
    proven_orders = set()
    question = None
    for row in table.rows:
        text = row.values[field_name]
        day_first, month_first = find_date_candidates(text)
        if day_first == month_first:
            continue
        if day_first is None or month_first is None:
            proven_orders.add(DateOrder.DAY_FIRST if day_first else DateOrder.MONTH_FIRST)
        elif question is None:
            question = (
                f"The dates in “{table.get_column_name(field_name)}” could be day-first or "
                f"month-first: {quote_text(text)} in row {row.number:,} is either "
                f"{format_date(day_first)} or {format_date(month_first)}."
            )

    if len(proven_orders) == 1:
        return proven_orders.pop()
    if question and options.date_order is None:
        raise OptionRequiredError(
            "date_order_required", question, field="dateOrder", layout=table.layout
        )
    return options.date_order or DateOrder.DAY_FIRST
