from datetime import UTC, datetime
from zoneinfo import ZoneInfo

from lapel.events.models import AgendaSession, Event


class ScheduleShift:
    """Moves instants along with the start of `event`, to `starts_at` in the zone `timezone`.

    The offset is in wall-clock time, so a 9:00 session stays at 9:00 across a daylight saving
    transition.
    """

    def __init__(self, event: Event, starts_at: datetime, timezone: str) -> None:
        self.previous_start = event.starts_at.astimezone(ZoneInfo(event.timezone))
        self.next_start = starts_at.astimezone(ZoneInfo(timezone))

    def shift_instant(self, instant: datetime) -> datetime:
        # Arithmetic on datetimes that share a `tzinfo` ignores their UTC offsets.
        offset = instant.astimezone(self.previous_start.tzinfo) - self.previous_start
        return (self.next_start + offset).astimezone(UTC)

    def shift_optional_instant(self, instant: datetime | None) -> datetime | None:
        return self.shift_instant(instant) if instant else None

    def shift_time_range(self, row: Event | AgendaSession) -> None:
        duration = row.ends_at - row.starts_at
        row.starts_at = self.shift_instant(row.starts_at)
        row.ends_at = row.starts_at + duration
