from lapel.errors import InvalidInputError
from lapel.imports.schemas import ImportLayout

MAX_ROW_COUNT = 100_000


class InvalidRowError(Exception):
    """One row cannot be imported. The message is for the user."""


class InvalidFileError(InvalidInputError):
    def __init__(self, message: str) -> None:
        super().__init__("invalid_file", message, field="file")


class TooManyRowsError(InvalidInputError):
    def __init__(self) -> None:
        message = f"This file has too many rows. The limit is {MAX_ROW_COUNT:,} rows."
        super().__init__("too_many_rows", message, field="file")


class OptionRequiredError(InvalidInputError):
    """The file is readable once staff supply the import option `field`."""

    def __init__(self, code: str, message: str, *, field: str, layout: ImportLayout) -> None:
        super().__init__(code, message, field=field)
        self.layout = layout
