"""Money and dates as text for mails, pages and notifications."""

from datetime import date, datetime
from decimal import Decimal
from zoneinfo import ZoneInfo

from babel import dates, numbers

LOCALE = "en_US"


def convert_to_major_units(amount_cents: int, currency: str) -> Decimal:
    return Decimal(amount_cents).scaleb(-numbers.get_currency_precision(currency))


def format_money(amount_cents: int, currency: str) -> str:
    amount = convert_to_major_units(amount_cents, currency)
    return numbers.format_currency(amount, currency, locale=LOCALE)


def format_date(calendar_date: date) -> str:
    return dates.format_date(calendar_date, "medium", locale=LOCALE)


def format_instant(instant: datetime, time_zone_name: str) -> str:
    local_time = instant.astimezone(ZoneInfo(time_zone_name))
    text = dates.format_datetime(local_time, "EEE, MMM d, y 'at' h:mm a", locale=LOCALE)
    return f"{text} {local_time.tzname()}"


def truncate_text(text: str, max_length: int) -> str:
    return text if len(text) <= max_length else text[: max_length - 1].rstrip() + "…"
