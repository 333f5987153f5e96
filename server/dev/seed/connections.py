from datetime import time, timedelta
from typing import Any

from dev.seed.context import SeedContext, read_toml
from lapel.connections.models import Connection

FOLLOW_UP_TIME = time(10)


def build_connection(seed: SeedContext, owner_name: str, definition: dict[str, Any]) -> Connection:
    event = seed.events.get(definition.get("met_at", ""))
    day_offset = definition.get("follow_up_in_days")
    return Connection(
        owner_id=seed.users[owner_name].id,
        contact_user_id=seed.users[definition["name"]].id,
        has_card=definition.get("has_card", True),
        notes=definition.get("notes", ""),
        tags=definition.get("tags", []),
        met_at_event_id=event.id if event else None,
        follow_up_at=None if day_offset is None else seed.get_instant(day_offset, FOLLOW_UP_TIME),
        created_at=event.starts_at if event else seed.now - timedelta(days=90),
    )


async def seed_connections(seed: SeedContext) -> None:
    for owner_name, definitions in read_toml("connections.toml").items():
        seed.db.add_all(build_connection(seed, owner_name, item) for item in definitions)
