from datetime import timedelta

from lapel.clock import get_current_time


def add_days(day_count):
    """Return the instant `day_count` days from now."""
    return get_current_time() + timedelta(days=day_count)
