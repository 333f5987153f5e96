import pytest

from lapel.moderation.reporting import REPORT_LIMIT
from tests.support.messaging_factories import create_block, create_message
from tests.support.responses import get_item_values


@pytest.fixture
def send_report(sender, message_id):
    def send_report(client, **overrides):
        defaults = {"userId": str(sender.id), "messageId": str(message_id), "reason": "spam"}
        return client.post("/reports", json=defaults | overrides)

    return send_report


async def test_reported_message_reaches_the_queue(send_report, member_client, staff_client):
    await send_report(member_client, details="Third time this week")

    [item] = (await staff_client.get("/staff/reports")).json()["items"]
    assert item["message"]["body"] == "Buy my course"
    assert item["reporter"]["name"] == "Amara Okafor"
    assert item["details"] == "Third time this week"


async def test_user_can_be_reported_without_a_message(send_report, member_client, staff_client):
    await send_report(member_client, messageId=None)

    assert get_item_values(await staff_client.get("/staff/reports"), "message") == [None]


async def test_staff_are_mailed_about_a_report(send_report, member_client, staff_user, inbox):
    await send_report(member_client)

    [message] = await inbox.fetch_messages(staff_user.email)
    assert message["Subject"] == "A new report needs your review"


async def test_repeated_report_is_stored_once(send_report, member_client, staff_client):
    await send_report(member_client)

    await send_report(member_client)

    assert (await staff_client.get("/staff/reports/summary")).json()["openCount"] == 1


async def test_blocking_the_reporter_does_not_prevent_a_report(
    db, send_report, sender, member, member_client
):
    await create_block(db, sender, member)

    response = await send_report(member_client)

    assert response.status_code == 201


async def test_message_of_a_deleted_account_can_be_reported(
    send_report, sender, create_client, member_client
):
    (await (await create_client(sender)).delete("/me")).raise_for_status()

    response = await send_report(member_client)

    assert response.status_code == 201


async def test_invisible_user_cannot_be_reported(send_report, attendee_client):
    response = await send_report(attendee_client, messageId=None)

    assert response.status_code == 404


async def test_staff_cannot_reveal_a_private_message_by_reporting_it(send_report, staff_client):
    response = await send_report(staff_client)

    assert response.status_code == 404


async def test_message_cannot_be_attributed_to_another_user(
    db, send_report, conversation_id, member, member_client
):
    own_message_id = await create_message(db, conversation_id, member)

    response = await send_report(member_client, messageId=str(own_message_id))

    assert response.status_code == 404


async def test_reports_are_rate_limited(send_report, member_client):
    for _ in range(REPORT_LIMIT.max_count):
        await send_report(member_client)

    response = await send_report(member_client)

    assert response.status_code == 429
