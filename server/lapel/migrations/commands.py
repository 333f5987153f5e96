import asyncio

import typer
from alembic.util import CommandError
from sqlalchemy.exc import DBAPIError

from lapel.migrations import HEAD_REVISION
from lapel.migrations.runner import apply_migrations
from lapel.settings import load_settings
from lapel.startup_checks import fetch_schema_revision


def migrate_database() -> None:
    """Apply the database migrations."""
    database_url = load_settings().database_url
    previous_revision = asyncio.run(fetch_schema_revision(database_url))
    try:
        apply_migrations(database_url)
    except CommandError as error:
        raise SystemExit(
            f"The migration from revision {previous_revision} failed: {error}"
        ) from None
    except DBAPIError as error:
        # Further lines hold PostgreSQL's detail, which can quote a row.
        reason = str(error.orig).partition("\n")[0]
        raise SystemExit(
            f"The migration from revision {previous_revision} failed: {reason}"
        ) from None
    typer.echo(f"The database schema is at revision {HEAD_REVISION}.")
