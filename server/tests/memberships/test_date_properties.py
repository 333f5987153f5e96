from calendar import isleap
from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

import pytest
from hypothesis import HealthCheck, example, given, seed, settings
from hypothesis import strategies as st
from sqlalchemy import select, update

from lapel.accounts.models import User
from lapel.memberships.models import Membership
from lapel.memberships.renewal_dates import compute_next_expiry_date, compute_renewal_start_date
from lapel.memberships.status import HAS_MEMBER_RIGHTS, MEMBERSHIP_STATUS, compute_status
from tests.support.factories import update_organization

SEED = 20270315
property_settings = settings(
    max_examples=150,
    deadline=None,
    database=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)

# Leap days, a year's end and the clock changes of New York and Santiago.
EDGE_DATES = [
    date(2028, 2, 29),
    date(2027, 2, 28),
    date(2027, 12, 31),
    date(2027, 3, 14),
    date(2027, 9, 5),
    date(2027, 11, 7),
]
TIME_ZONE_NAMES = [
    "UTC",
    "America/New_York",
    "America/Santiago",
    "Asia/Kathmandu",
    "Australia/Lord_Howe",
    "Pacific/Kiritimati",
    "Pacific/Pago_Pago",
]
calendar_dates = st.sampled_from(EDGE_DATES) | st.dates(date(2024, 1, 1), date(2036, 12, 31))
day_counts = st.sampled_from([-1, 0, 1, 30, 31]) | st.integers(-400, 400)
times_of_day = st.sampled_from([time(0, 0), time(23, 59, 59)]) | st.times()


@pytest.mark.parametrize(
    ("days_after_expiry", "expected_status"),
    [(-1, "active"), (0, "active"), (1, "grace"), (30, "grace"), (31, "expired")],
)
@seed(SEED)
@property_settings
@given(expiry_date=calendar_dates)
def test_status_changes_at_its_boundaries(days_after_expiry, expected_status, expiry_date):
    today = expiry_date + timedelta(days=days_after_expiry)

    assert compute_status(is_pending=False, expiry_date=expiry_date, today=today) == expected_status


@seed(SEED)
@property_settings
@given(expiry_date=calendar_dates, days_after_expiry=day_counts)
@example(expiry_date=date(2028, 2, 29), days_after_expiry=-20)
@example(expiry_date=date(2028, 1, 29), days_after_expiry=31)
def test_renewal_ends_a_year_after_the_later_date(expiry_date, days_after_expiry):
    today = expiry_date + timedelta(days=days_after_expiry)
    year, month, day = (today if days_after_expiry > 0 else expiry_date).timetuple()[:3]
    expected_day = 28 if isleap(year) and (month, day) == (2, 29) else day

    assert compute_next_expiry_date(expiry_date, today) == date(year + 1, month, expected_day)


@seed(SEED)
@property_settings
@given(expiry_date=calendar_dates, days_after_expiry=day_counts)
def test_renewal_is_closed_right_after_a_renewal(expiry_date, days_after_expiry):
    today = expiry_date + timedelta(days=days_after_expiry)

    next_expiry_date = compute_next_expiry_date(expiry_date, today)

    assert compute_renewal_start_date(next_expiry_date) > today


@seed(SEED)
@property_settings
@given(
    local_date=calendar_dates,
    local_time=times_of_day,
    time_zone_name=st.sampled_from(TIME_ZONE_NAMES),
    days_after_expiry=day_counts | st.none(),
    is_unpaid=st.booleans(),
)
async def test_sql_conditions_agree_with_compute_status(
    db, member, time_machine, local_date, local_time, time_zone_name, days_after_expiry, is_unpaid
):
    time_zone = ZoneInfo(time_zone_name)
    instant = datetime.combine(local_date, local_time, time_zone).astimezone(UTC)
    today = instant.astimezone(time_zone).date()
    expiry_date = None if days_after_expiry is None else today - timedelta(days=days_after_expiry)
    is_pending = is_unpaid and expiry_date is None
    await db.execute(update(Membership).values(expiry_date=expiry_date, is_pending=is_pending))
    await update_organization(db, timezone=time_zone_name)
    time_machine.move_to(instant, tick=False)

    result = await db.execute(
        select(MEMBERSHIP_STATUS, HAS_MEMBER_RIGHTS).join_from(Membership, User)
    )

    expected_status = compute_status(is_pending=is_pending, expiry_date=expiry_date, today=today)
    assert result.one() == (expected_status, expected_status in {"active", "grace"})
