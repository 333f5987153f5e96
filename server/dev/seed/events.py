from datetime import timedelta
from typing import Any

from dev.seed.context import CURRENCY, TIME_ZONE, SeedContext, derive_id, read_toml
from lapel.events.models import Event, TicketType

SALES_PERIOD = timedelta(days=45)


def build_event(seed: SeedContext, definition: dict[str, Any]) -> Event:
    if "started_hours_ago" in definition:
        current_hour = seed.now.replace(minute=0, second=0, microsecond=0)
        starts_at = current_hour - timedelta(hours=definition["started_hours_ago"])
    else:
        starts_at = seed.get_instant(definition["starts_in_days"], definition["start_time"])
    created_at = min(starts_at, seed.now) - SALES_PERIOD

    return Event(
        id=derive_id(definition["title"]),
        title=definition["title"],
        description=definition["description"],
        starts_at=starts_at,
        ends_at=starts_at + timedelta(hours=definition["duration_hours"]),
        timezone=TIME_ZONE.key,
        venue_name=definition["venue_name"],
        venue_address=definition["venue_address"],
        tags=definition["tags"],
        published=definition.get("published", True),
        allows_invoice=definition.get("allows_invoice", False),
        refund_deadline=starts_at - timedelta(days=1),
        created_at=created_at,
        ticket_types=[
            TicketType(
                name=ticket_type["name"],
                price_cents=ticket_type["price_cents"],
                currency=CURRENCY,
                capacity=ticket_type["capacity"],
                member_only=ticket_type.get("member_only", False),
                created_at=created_at + timedelta(minutes=index),
            )
            for index, ticket_type in enumerate(definition["ticket_types"])
        ],
    )


async def seed_events(seed: SeedContext) -> None:
    for definition in read_toml("events.toml")["events"]:
        seed.events[definition["title"]] = build_event(seed, definition)
    seed.db.add_all(seed.events.values())
