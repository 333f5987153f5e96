from datetime import date

import pytest

from tests.support.factories import create_membership, create_user


async def create_members(db, expiry_dates, start_date=date(2025, 1, 1), **overrides):
    for expiry_date in expiry_dates:
        user = await create_user(db)
        await create_membership(
            db, user, start_date=start_date, expiry_date=expiry_date, **overrides
        )


@pytest.mark.parametrize(
    ("expiry_date", "expected_counts"),
    [
        (None, (1, 0)),
        (date(2030, 3, 15), (1, 0)),
        (date(2030, 2, 13), (0, 1)),
        (date(2030, 2, 12), (0, 0)),
    ],
)
async def test_counts_follow_the_status_rule(db, fetch_dashboard, expiry_date, expected_counts):
    await create_members(db, [expiry_date])

    members = (await fetch_dashboard())["members"]

    assert (members["activeCount"], members["graceCount"]) == expected_counts


async def test_pending_membership_is_not_active(db, fetch_dashboard):
    await create_members(db, [None], start_date=None, is_pending=True)

    assert (await fetch_dashboard())["members"]["activeCount"] == 0


async def test_new_members_started_this_month(db, fetch_dashboard):
    await create_members(db, [None], start_date=date(2030, 3, 1))
    await create_members(db, [None], start_date=date(2030, 2, 28))

    assert (await fetch_dashboard())["members"]["newCount"] == 1


async def test_renewal_rate_is_the_active_share_of_last_years_members(db, fetch_dashboard):
    await create_members(db, [date(2030, 9, 1)] * 3 + [date(2029, 9, 1)])

    assert (await fetch_dashboard())["members"]["renewalRate"] == 0.75


async def test_renewal_rate_ignores_memberships_that_were_not_due(db, fetch_dashboard):
    await create_members(db, [None, date(2028, 1, 1)])
    await create_members(db, [date(2030, 9, 1)], start_date=date(2029, 9, 1))

    assert (await fetch_dashboard())["members"]["renewalRate"] is None


async def test_renewals_due_are_counted_by_month_from_today(db, fetch_dashboard):
    await create_members(
        db, [date(2030, 3, 14), date(2030, 3, 15), date(2030, 8, 31), date(2030, 9, 1)]
    )

    renewals_due = (await fetch_dashboard())["members"]["renewalsDue"]

    assert [entry["value"] for entry in renewals_due] == [1, 0, 0, 0, 0, 1]
