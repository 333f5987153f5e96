"""Checks that precede every command. A failure exits with one line that names the cause."""

from ipaddress import ip_address
from pathlib import Path
from tempfile import TemporaryFile
from urllib.parse import urlsplit

import asyncpg

from lapel.errors import is_disk_full
from lapel.migrations import HEAD_REVISION
from lapel.settings import Settings

CONNECT_TIMEOUT_SECONDS = 10
# Alembic's name for the state before the first migration.
BASE_REVISION = "base"
DEVELOPMENT_KEY_PREFIX = "development-only"


def is_loopback_host(host: str) -> bool:
    try:
        return ip_address(host).is_loopback
    except ValueError:
        return host.rpartition(".")[2] == "localhost"


def check_production_settings(settings: Settings) -> None:
    """Refuse the values that are valid only in development."""
    if settings.secret_key.startswith(DEVELOPMENT_KEY_PREFIX):
        raise SystemExit("SECRET_KEY: The development key is public. Use `openssl rand -hex 32`.")
    public_url = urlsplit(settings.public_url)
    if public_url.scheme == "http" and not is_loopback_host(public_url.hostname or ""):
        raise SystemExit("PUBLIC_URL: Use https://, unless the host is a loopback address.")


def check_upload_directory(upload_directory: Path) -> None:
    try:
        upload_directory.mkdir(parents=True, exist_ok=True)
        TemporaryFile(dir=upload_directory).close()
    except OSError as error:
        # Everything except uploads works on a full disk.
        if not is_disk_full(error):
            message = f"UPLOAD_DIRECTORY: Cannot write to {upload_directory}: {error.strerror}."
            raise SystemExit(message) from None


async def connect_to_database(database_url: str) -> asyncpg.Connection:
    try:
        return await asyncpg.connect(database_url, timeout=CONNECT_TIMEOUT_SECONDS)
    except TimeoutError:
        reason = f"The database did not answer within {CONNECT_TIMEOUT_SECONDS} s"
    except OSError as error:
        reason = f"The database is unreachable: {error}"
    except asyncpg.PostgresError as error:
        reason = f"The database refused the connection: {error.args[0]}"
    except (ValueError, OverflowError):
        # The parser's message can quote the password.
        reason = "The URL is malformed. Percent-encode special characters in its password"
    raise SystemExit(f"DATABASE_URL: {reason}.")


async def fetch_schema_revision(database_url: str) -> str:
    connection = await connect_to_database(database_url)
    try:
        return await connection.fetchval("SELECT version_num FROM alembic_version") or BASE_REVISION
    except asyncpg.UndefinedTableError:
        return BASE_REVISION
    except asyncpg.PostgresError as error:
        raise SystemExit(f"DATABASE_URL: Cannot read the schema: {error.args[0]}.") from None
    finally:
        await connection.close()


async def check_database(database_url: str) -> None:
    revision = await fetch_schema_revision(database_url)
    if revision != HEAD_REVISION:
        raise SystemExit(
            f"The database schema is at revision {revision}, and this release needs "
            f"{HEAD_REVISION}. Run `lapel migrate`."
        )
