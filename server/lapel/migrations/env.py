import asyncio
import os

from alembic import context
from sqlalchemy import Connection

from lapel.database import create_database_engine
from lapel.metadata import metadata


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=metadata)
    with context.begin_transaction():
        context.run_migrations()


async def migrate_database(database_url: str) -> None:
    engine = create_database_engine(database_url)
    async with engine.connect() as connection:
        await connection.run_sync(run_migrations)
    await engine.dispose()


asyncio.run(
    migrate_database(context.config.attributes.get("database_url") or os.environ["DATABASE_URL"])
)
