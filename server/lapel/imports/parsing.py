"""What the parsers of both imports share."""

from dataclasses import dataclass
from typing import Generic, TypeVar

from lapel.imports.schemas import ImportLayout, ImportReport, RowError

RecordT = TypeVar("RecordT")


@dataclass
class ChangeCounts:
    created_count: int = 0
    updated_count: int = 0
    unchanged_count: int = 0

    def count_record(self, *, is_new: bool, is_changed: bool) -> None:
        if is_new:
            self.created_count += 1
        elif is_changed:
            self.updated_count += 1
        else:
            self.unchanged_count += 1


@dataclass(frozen=True)
class ParsedFile(Generic[RecordT]):
    records: list[RecordT]
    row_errors: list[RowError]
    layout: ImportLayout | None

    def reject_row(self, row_number: int, message: str) -> None:
        self.row_errors.append(RowError(row_number=row_number, message=message))

    def build_report(self, counts: ChangeCounts, notes: list[str]) -> ImportReport:
        row_errors = sorted(self.row_errors, key=lambda error: error.row_number)
        return ImportReport.build_from(
            counts, row_errors=row_errors, notes=notes, layout=self.layout
        )
