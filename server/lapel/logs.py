"""Formats each log record as one line of JSON.

The text of an exception is never logged, because it can quote a row, a request body or a
credential. Pass an exception as `exc_info`, never as an argument of the message.
"""

import json
import logging
from contextvars import ContextVar
from datetime import UTC, datetime
from traceback import walk_tb

# The attributes of OSError, smtplib and asyncpg exceptions that identify a failure without data.
EXCEPTION_ATTRIBUTES = ("errno", "smtp_code", "sqlstate", "constraint_name")
MAX_EXCEPTION_CHAIN_LENGTH = 5

current_request_id: ContextVar[str | None] = ContextVar("current_request_id", default=None)


def describe_exception(error: BaseException, *, includes_stack: bool) -> dict[str, object]:
    description: dict[str, object] = {"type": type(error).__name__}
    for name in EXCEPTION_ATTRIBUTES:
        if value := getattr(error, name, None):
            description[name] = value
    if includes_stack:
        description["stack"] = [
            f"{frame.f_globals.get('__name__')}:{line_number} {frame.f_code.co_name}"
            for frame, line_number in walk_tb(error.__traceback__)
        ]
    return description


def list_exception_chain(error: BaseException | None) -> list[BaseException]:
    chain: list[BaseException] = []
    while error is not None and len(chain) < MAX_EXCEPTION_CHAIN_LENGTH:
        chain.append(error)
        error = error.__cause__ or error.__context__
    return chain


class JsonFormatter(logging.Formatter):
    """Adds the items of `extra={"fields": ...}` to the entry. Only errors have a stack."""

    def format(self, record: logging.LogRecord) -> str:
        entry = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(timespec="milliseconds"),
            "level": record.levelname,
            "logger": record.name,
            "process_id": record.process,
            # asyncio and uvicorn append the text of an exception on further lines.
            "message": record.getMessage().partition("\n")[0],
            **getattr(record, "fields", {}),
        }
        if request_id := current_request_id.get():
            entry["request_id"] = request_id
        if record.exc_info:
            entry["exceptions"] = [
                describe_exception(error, includes_stack=record.levelno >= logging.ERROR)
                for error in list_exception_chain(record.exc_info[1])
            ]
        return json.dumps(entry, default=str)


JSON_LOGGING_CONFIG = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"json": {"()": JsonFormatter}},
    "handlers": {
        "stdout": {
            "class": "logging.StreamHandler",
            "formatter": "json",
            "stream": "ext://sys.stdout",
        }
    },
    # At INFO, uvicorn and HTTP clients log whole URLs.
    "root": {"handlers": ["stdout"], "level": "WARNING"},
    "loggers": {"lapel": {"level": "INFO"}},
}
