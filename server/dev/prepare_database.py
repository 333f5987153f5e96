"""Creates the database of DATABASE_URL if it is missing, and applies the migrations."""

import asyncio

import asyncpg
from sqlalchemy import make_url

from dev.databases import execute_on_server
from dev.settings import load_development_settings
from lapel.migrations.runner import apply_migrations

CONNECT_TIMEOUT_SECONDS = 10


async def create_database_if_missing(database_url: str) -> None:
    try:
        connection = await asyncpg.connect(database_url, timeout=CONNECT_TIMEOUT_SECONDS)
    except asyncpg.InvalidCatalogNameError:
        name = make_url(database_url).database
        await execute_on_server(database_url, f'CREATE DATABASE "{name}"')
    else:
        await connection.close()


def prepare_database(database_url: str) -> None:
    """Exit with one line that names the remedy if PostgreSQL is unreachable or refuses."""
    try:
        url = make_url(database_url)
    except ValueError:
        raise SystemExit("DATABASE_URL has an invalid port.") from None
    try:
        asyncio.run(create_database_if_missing(database_url))
    except OSError:
        raise SystemExit(
            f"PostgreSQL is unreachable at {url}. Start it, or set DATABASE_URL."
        ) from None
    except asyncpg.InvalidAuthorizationSpecificationError:
        raise SystemExit(
            f"PostgreSQL refused the login of {url.username}. Set DATABASE_URL to a valid login, "
            f"or create the role with `createuser --createdb --pwprompt {url.username}`."
        ) from None
    except asyncpg.InsufficientPrivilegeError:
        raise SystemExit(
            f"{url.username} may not create or open {url.database}. Run "
            f"`createdb --owner {url.username} {url.database}`, or set DATABASE_URL."
        ) from None
    apply_migrations(database_url)


if __name__ == "__main__":
    prepare_database(load_development_settings().database_url)
