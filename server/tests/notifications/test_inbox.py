from lapel.notifications.jobs import delete_expired_notifications
from tests.support.notifications import create_notification
from tests.support.responses import get_item_values


async def get_unread_count(client):
    return (await client.get("/notifications/unread")).json()["unreadCount"]


async def test_inbox_lists_own_notifications_newest_first(db, member, attendee, member_client):
    await create_notification(db, member, title="First")
    await create_notification(db, attendee, title="Another user's")
    await create_notification(db, member, title="Second")

    response = await member_client.get("/notifications")

    assert get_item_values(response, "title") == ["Second", "First"]


async def test_reading_one_notification_leaves_the_others_unread(db, member, member_client):
    notification = await create_notification(db, member)
    await create_notification(db, member)

    await member_client.post(f"/notifications/{notification.id}/read")

    assert await get_unread_count(member_client) == 1


async def test_notification_of_another_user_cannot_be_read(db, attendee, member_client):
    notification = await create_notification(db, attendee)

    response = await member_client.post(f"/notifications/{notification.id}/read")

    assert response.status_code == 404


async def test_mark_all_read_affects_only_the_caller(
    db, member, attendee, member_client, attendee_client
):
    await create_notification(db, member)
    await create_notification(db, attendee)

    await member_client.post("/notifications/read")

    assert await get_unread_count(member_client) == 0
    assert await get_unread_count(attendee_client) == 1


async def test_notification_is_deleted_after_90_days(
    db, context, member, create_client, advance_clock
):
    await create_notification(db, member, title="Expired")
    advance_clock(days=2)
    await create_notification(db, member, title="Kept")
    advance_clock(days=89)

    await delete_expired_notifications(context)

    client = await create_client(member)
    assert get_item_values(await client.get("/notifications"), "title") == ["Kept"]


async def test_inbox_takes_two_statements(db, member, member_client, record_statements):
    for _ in range(3):
        await create_notification(db, member)

    with record_statements() as statements:
        await member_client.get("/notifications")

    assert len(statements) == 2
