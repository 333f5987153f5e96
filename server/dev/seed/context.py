import tomllib
from dataclasses import dataclass, field
from datetime import date, datetime, time, timedelta
from pathlib import Path
from typing import Any
from uuid import NAMESPACE_OID, UUID, uuid5
from zoneinfo import ZoneInfo

from sqlalchemy.ext.asyncio import AsyncSession

import lapel.metadata  # noqa: F401 (a foreign key needs its target table registered)
from lapel.accounts.models import User
from lapel.clock import get_current_time
from lapel.events.models import Event
from lapel.memberships.models import MembershipTier
from lapel.registrations.models import Registration
from lapel.settings import Settings

DATA_DIRECTORY = Path(__file__).parent / "data"
TIME_ZONE = ZoneInfo("America/New_York")
CURRENCY = "USD"


@dataclass
class SeedContext:
    """What each step receives, including the rows of earlier steps by name or title."""

    db: AsyncSession
    settings: Settings
    now: datetime = field(default_factory=get_current_time)
    users: dict[str, User] = field(default_factory=dict)
    tiers: dict[str, MembershipTier] = field(default_factory=dict)
    events: dict[str, Event] = field(default_factory=dict)
    registrations: list[Registration] = field(default_factory=list)

    def get_date(self, day_offset: int) -> date:
        return self.now.astimezone(TIME_ZONE).date() + timedelta(days=day_offset)

    def get_instant(self, day_offset: int, local_time: time) -> datetime:
        return datetime.combine(self.get_date(day_offset), local_time, TIME_ZONE)


def read_toml(file_name: str) -> dict[str, Any]:
    return tomllib.loads((DATA_DIRECTORY / file_name).read_text(encoding="utf-8"))


def derive_id(name: str) -> UUID:
    """Return a stable id for `name`, because ids select the colors of avatars and covers."""
    return uuid5(NAMESPACE_OID, name)
