from enum import StrEnum

from pydantic import Field

from lapel.schemas import RequestSchema, ResponseSchema


class DateOrder(StrEnum):
    DAY_FIRST = "day_first"
    MONTH_FIRST = "month_first"


class ImportOptions(RequestSchema):
    dry_run: bool = False
    date_order: DateOrder | None = Field(
        default=None, description="Applies to a column whose own dates do not determine the order."
    )
    column_mapping: dict[str, str] = Field(default_factory=dict)


class ImportColumn(ResponseSchema):
    name: str
    sample_value: str


class FieldMapping(ResponseSchema):
    name: str
    label: str
    is_required: bool
    column_name: str | None


class ImportLayout(ResponseSchema):
    """The columns of a file, and which of them supplies each field."""

    columns: list[ImportColumn]
    fields: list[FieldMapping]


class RowError(ResponseSchema):
    row_number: int = Field(description="In a schedule.json, the session's position in the file.")
    message: str


class ImportReport(ResponseSchema):
    created_count: int
    updated_count: int
    unchanged_count: int
    row_errors: list[RowError]
    notes: list[str] = Field(description="Consequences that the counts do not show.")
    layout: ImportLayout | None = Field(description="Null for a schedule.json.")

    def describe_counts(self) -> str:
        return (
            f"{self.created_count:,} new, {self.updated_count:,} updated, "
            f"{self.unchanged_count:,} unchanged, {len(self.row_errors):,} skipped"
        )
