"""Runs a service function on behalf of a command."""

import asyncio
from collections.abc import Awaitable, Callable
from typing import TypeVar

from sqlalchemy.ext.asyncio import AsyncSession

from lapel.database import create_database_engine, create_session_factory
from lapel.errors import LapelError
from lapel.settings import Settings

ResultT = TypeVar("ResultT")


def run_in_transaction(
    settings: Settings, operation: Callable[[AsyncSession], Awaitable[ResultT]]
) -> ResultT:
    """Run `operation` and commit. A `LapelError` exits with its message and status 1."""

    async def run_operation() -> ResultT:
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
