from lapel.errors import InvalidInputError
from lapel.imports.schemas import ImportLayout


class InvalidRowError(Exception):
    """One row cannot be imported. The message is for the user."""


class InvalidFileError(InvalidInputError):
    def __init__(self, message: str) -> None:
        super().__init__("invalid_file", message, field="file")


class OptionRequiredError(InvalidInputError):
    """The file is readable once staff supply the import option `field`."""

    def __init__(self, code: str, message: str, *, field: str, layout: ImportLayout) -> None:
        super().__init__(code, message, field=field)
        self.layout = layout
