import pytest

from tests.support.messaging_factories import create_message, create_numbered_messages
from tests.support.responses import get_item_values


@pytest.fixture
async def conversation_ids(db, direct_id, group_id, room_id, sender):
    """One conversation of each type, with one message each, most recent first."""
    for conversation_id in [group_id, room_id, direct_id]:
        await create_message(db, conversation_id, sender)
    return [str(direct_id), str(room_id), str(group_id)]


async def test_pages_are_ordered_by_latest_message(conversation_ids, recipient_client):
    first_page = await recipient_client.get("/conversations?limit=2")
    cursor = first_page.json()["nextCursor"]
    last_page = await recipient_client.get("/conversations", params={"cursor": cursor})

    assert get_item_values(first_page, "id") + get_item_values(last_page, "id") == conversation_ids
    assert last_page.json()["nextCursor"] is None


async def test_list_filters_by_type(conversation_ids, recipient_client):
    response = await recipient_client.get("/conversations?type=event_room")

    assert get_item_values(response, "type") == ["event_room"]


@pytest.mark.parametrize(
    ("query", "expected_type"),
    [("tomas", "direct"), ("solano", "direct"), ("MENTOR", "group"), ("summit", "event_room")],
)
async def test_search_matches_the_title(conversation_ids, recipient_client, query, expected_type):
    response = await recipient_client.get("/conversations", params={"query": query})

    assert get_item_values(response, "type") == [expected_type]


async def test_preview_is_the_start_of_the_latest_message(db, group_id, sender, recipient_client):
    await create_message(db, group_id, sender, "Earlier")
    await create_message(db, group_id, sender, "x" * 500)

    [preview] = get_item_values(await recipient_client.get("/conversations"), "lastMessage")

    assert (preview["senderName"], preview["body"]) == ("Tomás Reyes", "x" * 120)


async def test_history_pages_backwards(db, direct_id, sender, recipient_client):
    await create_numbered_messages(db, direct_id, sender, 3)
    url = f"/conversations/{direct_id}/messages"

    first_page = await recipient_client.get(url, params={"limit": 2})
    last_page = await recipient_client.get(url, params={"cursor": first_page.json()["nextCursor"]})

    assert get_item_values(first_page, "sequenceNumber") == [3, 2]
    assert get_item_values(last_page, "sequenceNumber") == [1]


@pytest.mark.parametrize(
    ("path", "expected_count"),
    [
        ("/conversations", 2),
        ("/conversations/unread", 2),
        ("/conversations/{id}", 5),
        ("/conversations/{id}/messages", 4),
        ("/conversations/{id}/message-changes?after=0", 4),
    ],
)
async def test_statement_count(
    conversation_ids, group_id, recipient_client, record_statements, path, expected_count
):
    with record_statements() as statements:
        (await recipient_client.get(path.format(id=group_id))).raise_for_status()

    assert len(statements) == expected_count
