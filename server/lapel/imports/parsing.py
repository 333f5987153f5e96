"""What the parsers of both imports share."""

import asyncio
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from typing import Generic, TypeVar, TypeVarTuple

from lapel.imports.schemas import ImportLayout, ImportReport, RowError

RecordT = TypeVar("RecordT")
ResultT = TypeVar("ResultT")
ArgumentsT = TypeVarTuple("ArgumentsT")

import_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="import")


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


async def run_in_import_thread(
    function: Callable[[*ArgumentsT], ResultT], *arguments: *ArgumentsT
) -> ResultT:
    return await asyncio.get_running_loop().run_in_executor(import_executor, function, *arguments)
