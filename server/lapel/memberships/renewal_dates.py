from datetime import date, timedelta

from dateutil.relativedelta import relativedelta

RENEWAL_PERIOD = timedelta(days=60)


def compute_renewal_start_date(expiry_date: date) -> date:
    return expiry_date - RENEWAL_PERIOD


def compute_next_expiry_date(expiry_date: date | None, today: date) -> date:
    """Add a year to the later of `expiry_date` and `today`. February 29 gives February 28."""
    next_expiry_date: date = max(expiry_date or today, today) + relativedelta(years=1)
    return next_expiry_date
