from collections.abc import Awaitable, Callable
from typing import Annotated
from uuid import UUID

import typer
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.commands import run_in_transaction
from lapel.errors import InvalidInputError
from lapel.imports.agenda.service import import_agenda
from lapel.imports.errors import OptionRequiredError
from lapel.imports.members.service import import_members
from lapel.imports.schemas import DateOrder, ImportOptions, ImportReport
from lapel.settings import load_settings

FileArgument = Annotated[typer.FileBinaryRead, typer.Argument()]
DryRunOption = Annotated[bool, typer.Option("--dry-run", help="Preview without saving.")]
DateOrderOption = Annotated[
    DateOrder | None, typer.Option(help="How to read a date such as 01/04/2027.")
]
ColumnOption = Annotated[
    list[str] | None,
    typer.Option(
        "--column",
        metavar="FIELD=COLUMN",
        help="Read FIELD from COLUMN, or leave it out if COLUMN is empty. Repeatable.",
    ),
]


def build_options(
    dry_run: bool, date_order: DateOrder | None, assignments: list[str] | None
) -> ImportOptions:
    column_mapping = {}
    for assignment in assignments or []:
        field_name, separator, column_name = assignment.partition("=")
        if not separator:
            raise typer.BadParameter(f"{assignment!r} is not FIELD=COLUMN", param_hint="--column")
        column_mapping[field_name] = column_name
    return ImportOptions(dry_run=dry_run, date_order=date_order, column_mapping=column_mapping)


def suggest_option(error: OptionRequiredError) -> str:
    if error.field == "dateOrder":
        return "Pass --date-order day_first or --date-order month_first."
    options = [
        f"--column {field.name}=COLUMN"
        for field in error.layout.fields
        if field.is_required and not field.column_name
    ]
    column_names = ", ".join(column.name for column in error.layout.columns)
    return f"Pass {' '.join(options)}, with one of: {column_names}"


def run_import(
    operation: Callable[[AsyncSession], Awaitable[ImportReport]], *, dry_run: bool
) -> None:
    """Run `operation` and print its report. Skipped rows do not change the exit status."""

    async def run_operation(db: AsyncSession) -> ImportReport:
        try:
            return await operation(db)
        except OptionRequiredError as error:
            message = f"{error.message}\n{suggest_option(error)}"
            raise InvalidInputError(error.code, message) from None

    settings = load_settings()
    typer.echo("Checking the file..." if dry_run else "Importing the file...", err=True)
    report = run_in_transaction(settings, run_operation)
    for row_error in report.row_errors:
        typer.echo(f"Row {row_error.row_number}: {row_error.message}")
    for note in report.notes:
        typer.echo(note)
    outcome = "Dry run, nothing saved" if dry_run else "Imported"
    typer.echo(f"{outcome}: {report.describe_counts()}.")


def import_member_file(
    file: FileArgument,
    dry_run: DryRunOption = False,
    date_order: DateOrderOption = None,
    assignments: ColumnOption = None,
) -> None:
    """Import members from a CSV, XLSX or XLS file."""
    options = build_options(dry_run, date_order, assignments)
    run_import(lambda db: import_members(db, file, options, actor_id=None), dry_run=dry_run)


def import_agenda_file(
    event_id: UUID,
    file: FileArgument,
    dry_run: DryRunOption = False,
    date_order: DateOrderOption = None,
    assignments: ColumnOption = None,
) -> None:
    """Import an event's sessions from a frab or pretalx schedule.json, or a spreadsheet."""
    options = build_options(dry_run, date_order, assignments)
    run_import(
        lambda db: import_agenda(db, event_id, file, options, actor_id=None), dry_run=dry_run
    )
