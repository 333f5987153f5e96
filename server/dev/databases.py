"""Creates and drops databases on the PostgreSQL server that a database URL names."""

import asyncio
import secrets
from collections.abc import Iterator
from contextlib import contextmanager

import asyncpg
from sqlalchemy import make_url

from lapel.migrations.runner import apply_migrations


def replace_database_name(database_url: str, database_name: str) -> str:
    return make_url(database_url).set(database=database_name).render_as_string(hide_password=False)


async def execute_on_server(database_url: str, statement: str) -> object:
    """Execute `statement` in the maintenance database, and return its first value, if any."""
    connection = await asyncpg.connect(replace_database_name(database_url, "postgres"))
    try:
        return await connection.fetchval(statement)
    finally:
        await connection.close()


async def drop_database(server_url: str, name: str) -> None:
    try:
        await execute_on_server(server_url, f"DROP DATABASE {name} WITH (FORCE)")
    except asyncpg.InsufficientPrivilegeError:
        # An ordinary role's FORCE fails on an autovacuum worker, which a plain DROP stops.
        await execute_on_server(
            server_url,
            "SELECT count(pg_terminate_backend(pid)) FROM pg_stat_activity"
            f" WHERE datname = '{name}' AND usename = current_user",
        )
        await execute_on_server(server_url, f"DROP DATABASE {name}")


@contextmanager
def create_temporary_database(
    server_url: str, name_prefix: str, template_name: str | None = None
) -> Iterator[str]:
    """Yield the URL of a new, migrated database, and drop the database afterwards."""
    name = f"{name_prefix}_{secrets.token_hex(4)}"
    # The default strategy writes the copy to the WAL, and checkpoints then slow later commits.
    template_clause = f'TEMPLATE "{template_name}" STRATEGY FILE_COPY' if template_name else ""
    asyncio.run(execute_on_server(server_url, f"CREATE DATABASE {name} {template_clause}"))
    try:
        database_url = replace_database_name(server_url, name)
        apply_migrations(database_url)
        yield database_url
    finally:
        asyncio.run(drop_database(server_url, name))
