from datetime import date

import pytest

from lapel.clock import get_current_time
from tests.support.factories import create_membership, create_user
from tests.support.responses import get_item_values


@pytest.mark.parametrize(
    "query", ["chloe", "MARTIN chl", "northl", "c.martin@nf.example.org", "@nf", "004218", "4218"]
)
async def test_search_finds_the_member(db, member, staff_client, query):
    user = await create_user(
        db, name="Chloé Martin", company="Northline Freight", email="c.martin@nf.example.org"
    )
    await create_membership(db, user, member_number="004218")

    response = await staff_client.get("/staff/members", params={"query": query})

    assert get_item_values(response, "name") == ["Chloé Martin"]


async def test_search_finds_a_member_number_with_letters(enroll_attendee, staff_client):
    await enroll_attendee(member_number="FX-0042")

    response = await staff_client.get("/staff/members", params={"query": "fx-0042"})

    assert get_item_values(response, "memberNumber") == ["FX-0042"]


@pytest.mark.parametrize(
    ("status", "expected_names"),
    [
        ("active", ["Due", "Lifetime"]),
        ("renewal_due", ["Due"]),
        ("grace", ["Overdue"]),
        ("expired", ["Expired"]),
        ("pending", ["Pending"]),
        ("non_member", ["Grace Lindqvist", "Suspended"]),
        ("staff", ["Grace Lindqvist"]),
        ("suspended", ["Suspended"]),
    ],
)
async def test_status_filters_people(db, tier, staff_client, status, expected_names):
    expiry_dates_by_name = {
        "Lifetime": None,
        "Pending": None,
        "Due": date(2027, 3, 15),
        "Overdue": date(2027, 2, 13),
        "Expired": date(2027, 2, 12),
    }
    for name, expiry_date in expiry_dates_by_name.items():
        user = await create_user(db, name=name)
        await create_membership(
            db, user, tier, expiry_date=expiry_date, is_pending=name == "Pending"
        )
    await create_user(db, name="Suspended", suspended_at=get_current_time())

    response = await staff_client.get("/staff/members", params={"status": status})

    assert get_item_values(response, "name") == expected_names


@pytest.mark.parametrize(
    ("status", "expected_name"), [("active", "Amara Okafor"), ("non_member", "Amara Bell")]
)
async def test_status_narrows_a_search(db, member, staff_client, status, expected_name):
    await create_user(db, name="Amara Bell")

    response = await staff_client.get("/staff/members", params={"query": "amara", "status": status})

    assert get_item_values(response, "name") == [expected_name]


async def test_person_without_membership_has_a_null_status(member, staff_client):
    response = await staff_client.get("/staff/members")

    assert get_item_values(response, "status") == ["active", None]


async def test_deleted_user_is_not_listed(db, staff_client):
    await create_user(db, email=None, name="", deleted_at=get_current_time())

    response = await staff_client.get("/staff/members")

    assert get_item_values(response, "name") == ["Grace Lindqvist"]


async def test_search_results_continue_on_the_next_page(member, attendee, staff_client):
    params = {"query": "example", "limit": 2}
    cursor = (await staff_client.get("/staff/members", params=params)).json()["nextCursor"]

    response = await staff_client.get("/staff/members", params=params | {"cursor": cursor})

    assert get_item_values(response, "name") == ["Noor Haddad"]


async def test_member_list_takes_two_statements(member, staff_client, record_statements):
    with record_statements() as statements:
        await staff_client.get("/staff/members")

    assert len(statements) == 2
