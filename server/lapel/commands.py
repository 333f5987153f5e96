"""Runs a service function on behalf of a command."""

import asyncio
from collections.abc import Awaitable, Callable
from typing import TypeVar

from sqlalchemy.exc import DBAPIError
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.database import create_database_engine, create_session_factory
from lapel.errors import LapelError
from lapel.outages import is_outage
from lapel.settings import Settings
from lapel.startup_checks import check_database

ResultT = TypeVar("ResultT")


def run_in_transaction(
    settings: Settings, operation: Callable[[AsyncSession], Awaitable[ResultT]]
) -> ResultT:
    """Run `operation` and commit. A refusal or an outage exits with one line and status 1."""

    async def run_operation() -> ResultT:
        await check_database(settings.database_url)
        engine = create_database_engine(settings.database_url)
        try:
            async with create_session_factory(engine)() as db:
                result = await operation(db)
                await db.commit()
                return result
        finally:
            await engine.dispose()

    try:
        return asyncio.run(run_operation())
    except LapelError as error:
        raise SystemExit(error.message) from None
    except (ConnectionError, DBAPIError) as error:
        if not is_outage(error):
            raise
        raise SystemExit("The database became unavailable. Run the command again.") from None
