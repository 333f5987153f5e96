"""Fills an empty database with a sample association, with dates relative to today."""

from functools import partial

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.context import SeedContext
from dev.seed.steps import STEPS
from dev.settings import load_development_settings
from lapel.accounts.models import User
from lapel.commands import run_in_transaction
from lapel.settings import Settings


async def seed_if_empty(settings: Settings, db: AsyncSession) -> None:
    if await db.scalar(select(exists(User.id))):
        return
    seed = SeedContext(db, settings)
    for run_step in STEPS:
        await run_step(seed)
        await db.flush()


if __name__ == "__main__":
    settings = load_development_settings()
    run_in_transaction(settings, partial(seed_if_empty, settings))
