from datetime import date

from dateutil.relativedelta import relativedelta

CHART_MONTH_COUNT = 6


def list_month_boundaries(today: date, first_month_offset: int) -> list[date]:
    """Return the first day of each of a chart's months, and of the month after the last one."""
    first_month = today + relativedelta(months=first_month_offset, day=1)
    return [first_month + relativedelta(months=index) for index in range(CHART_MONTH_COUNT + 1)]
