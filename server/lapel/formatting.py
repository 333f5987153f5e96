"""Money and dates as text for mails, pages and notifications."""

from datetime import date, datetime
from decimal import Decimal
from zoneinfo import ZoneInfo

from babel import dates, numbers

LOCALE = "en_US"

# From ISO 4217, as in `src/utils/money.js`. The digits in Babel and Intl vary by CLDR version.
ZERO_DIGIT_CURRENCIES = {
    *["BIF", "CLP", "DJF", "GNF", "ISK", "JPY", "KMF", "KRW"],
    *["PYG", "RWF", "UGX", "VND", "VUV", "XAF", "XOF", "XPF"],
}
THREE_DIGIT_CURRENCIES = {"BHD", "IQD", "JOD", "KWD", "LYD", "OMR", "TND"}


def get_minor_unit_digits(currency: str) -> int:
    if currency in ZERO_DIGIT_CURRENCIES:
        return 0
    return 3 if currency in THREE_DIGIT_CURRENCIES else 2


def convert_to_major_units(amount_cents: int, currency: str) -> Decimal:
    return Decimal(amount_cents).scaleb(-get_minor_unit_digits(currency))


def format_money(amount_cents: int, currency: str) -> str:
    amount = convert_to_major_units(amount_cents, currency)
    pattern = "¤#,##0." + "0" * get_minor_unit_digits(currency)
    return numbers.format_currency(amount, currency, pattern, LOCALE, currency_digits=False)


def format_date(calendar_date: date) -> str:
    return dates.format_date(calendar_date, "medium", locale=LOCALE)


def format_instant(instant: datetime, time_zone_name: str) -> str:
    local_time = instant.astimezone(ZoneInfo(time_zone_name))
    text = dates.format_datetime(local_time, "EEE, MMM d, y 'at' h:mm a", locale=LOCALE)
    return f"{text} {local_time.tzname()}"


def truncate_text(text: str, max_length: int) -> str:
    return text if len(text) <= max_length else text[: max_length - 1].rstrip() + "…"
