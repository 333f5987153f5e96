from sqlalchemy import text

from lapel.metadata import metadata


async def clear_database(engine):
    deletions = "".join(f"DELETE FROM {table.name};" for table in reversed(metadata.sorted_tables))
    async with engine.begin() as connection:
        await connection.execute(text(f"DO $$ BEGIN {deletions} END $$"))
        await connection.execute(text("INSERT INTO organization (id) VALUES (1)"))
