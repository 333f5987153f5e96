from datetime import UTC, datetime


def get_current_time() -> datetime:
    """Return the current UTC instant. Every rule uses this clock, never PostgreSQL's `now()`."""
    return datetime.now(UTC)
