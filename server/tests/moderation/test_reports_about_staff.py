import pytest

from tests.support.factories import create_connection, create_user
from tests.support.responses import get_item_values


@pytest.fixture
async def report_staff_user(db, member, member_client, staff_user):
    await create_connection(db, member, staff_user)
    body = {"userId": str(staff_user.id), "reason": "harassment"}
    return lambda: member_client.post("/reports", json=body)


async def test_reporter_learns_that_nobody_can_review(report_staff_user):
    response = await report_staff_user()

    assert response.json() == {"hasReviewer": False}


async def test_reporter_is_mailed_that_the_report_waits(report_staff_user, member, inbox):
    await report_staff_user()

    [message] = await inbox.fetch_messages(member.email)
    assert message["Subject"] == "Your report is waiting for a reviewer"


async def test_only_staff_user_is_asked_for_a_second(report_staff_user, staff_user, inbox):
    await report_staff_user()

    [message] = await inbox.fetch_messages(staff_user.email)
    assert message["Subject"] == "A report needs a second staff member"


async def test_only_staff_user_sees_the_count(report_staff_user, staff_client):
    await report_staff_user()

    response = await staff_client.get("/staff/reports/summary")
    assert response.json() == {"openCount": 1, "unreviewableCount": 1}


async def test_later_staff_user_gets_the_report(db, report_staff_user, create_client):
    await report_staff_user()

    client = await create_client(await create_user(db, has_staff_role=True))

    assert get_item_values(await client.get("/staff/reports"), "reason") == ["harassment"]


async def test_staff_user_with_a_colleague_sees_no_count(db, report_staff_user, staff_client):
    await create_user(db, has_staff_role=True)

    await report_staff_user()

    response = await staff_client.get("/staff/reports/summary")
    assert response.json() == {"openCount": 0, "unreviewableCount": 0}


async def test_staff_user_with_a_colleague_gets_no_mail(db, report_staff_user, staff_user, inbox):
    await create_user(db, has_staff_role=True)

    await report_staff_user()

    assert await inbox.fetch_messages(staff_user.email) == []
