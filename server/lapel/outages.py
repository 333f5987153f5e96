"""Distinguishes the failure of a dependency, which a retry can outlast, from a defect."""

import logging

import asyncpg
from sqlalchemy.exc import DBAPIError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

OUTAGE_SQLSTATE_PREFIXES = (
    "08",  # Connection exception.
    "25006",  # Read-only transaction, during a failover.
    "28",  # Login refused.
    "3D",  # No such database, during a restore.
    "40",  # Deadlock or serialization failure.
    "53",  # Out of disk space, memory or connections.
    "55P03",  # Lock timeout.
    "57",  # Shutdown, startup or statement timeout.
    "58",  # I/O error.
)


def get_sqlstate(error: DBAPIError) -> str:
    return getattr(error.orig, "sqlstate", None) or ""


def is_outage(error: Exception) -> bool:
    # A LISTEN connection uses asyncpg without SQLAlchemy.
    if isinstance(error, asyncpg.PostgresError):
        return str(error.sqlstate).startswith(OUTAGE_SQLSTATE_PREFIXES)
    if not isinstance(error, DBAPIError):
        return isinstance(error, OSError | PoolTimeoutError)
    sqlstate = get_sqlstate(error)
    # The driver's own errors, such as "connection is closed", have no SQLSTATE.
    is_connection_lost = error.connection_invalidated or not sqlstate
    return is_connection_lost or sqlstate.startswith(OUTAGE_SQLSTATE_PREFIXES)


def get_log_level(error: Exception) -> int:
    return logging.WARNING if is_outage(error) else logging.ERROR
