import pytest

from lapel.accounts.models import User
from lapel.connections.models import Connection
from tests.support.factories import create_user
from tests.support.messaging_factories import create_block, create_message
from tests.support.responses import get_item_values


async def create_contacts(db, owner, count):
    contacts = [User(name=f"Contact {index}") for index in range(count)]
    db.add_all(contacts)
    await db.flush()
    db.add_all(Connection(owner_id=owner.id, contact_user_id=user.id) for user in contacts)
    await db.commit()
    return contacts


async def post_group(client, invitees, name="Audit circle"):
    body = {"type": "group", "name": name, "memberIds": [str(user.id) for user in invitees]}
    return await client.post("/conversations", json=body)


async def add_member(client, group_id, user):
    body = {"memberIds": [str(user.id)]}
    return await client.post(f"/conversations/{group_id}/members", json=body)


@pytest.mark.parametrize(
    ("invitee_count", "expected_status"), [(1, 422), (2, 201), (50, 201), (51, 422)]
)
async def test_group_takes_2_to_50_contacts(
    db, sender_client, sender, invitee_count, expected_status
):
    contacts = await create_contacts(db, sender, invitee_count)

    response = await post_group(sender_client, contacts)

    assert response.status_code == expected_status


@pytest.mark.parametrize("name", [None, " "])
async def test_group_requires_a_name(db, sender_client, sender, name):
    response = await post_group(sender_client, await create_contacts(db, sender, 2), name)

    assert "name" in response.json()["fieldErrors"]


async def test_stranger_cannot_be_invited(db, sender_client, sender):
    invitees = [*await create_contacts(db, sender, 1), await create_user(db)]

    response = await post_group(sender_client, invitees)

    assert response.status_code == 403


async def test_contact_who_blocked_the_inviter_cannot_be_added(db, group_id, sender_client, sender):
    [contact] = await create_contacts(db, sender, 1)
    await create_block(db, contact, sender)

    response = await add_member(sender_client, group_id, contact)

    assert response.status_code == 403


async def test_full_group_accepts_no_member(db, sender_client, sender):
    *invitees, extra_contact = await create_contacts(db, sender, 51)
    group_id = (await post_group(sender_client, invitees)).json()["id"]

    response = await add_member(sender_client, group_id, extra_contact)

    assert response.json()["code"] == "group_full"


async def test_added_member_has_no_unread_history(
    db, create_client, group_id, recipient_client, recipient
):
    await create_message(db, group_id, recipient)
    [contact] = await create_contacts(db, recipient, 1)

    await add_member(recipient_client, group_id, contact)

    response = await (await create_client(contact)).get("/conversations")
    assert get_item_values(response, "unreadCount") == [0]


async def test_any_member_can_rename_the_group(group_id, sender_client, recipient_client):
    await recipient_client.put(f"/conversations/{group_id}/name", json={"name": "Mentors"})

    assert get_item_values(await sender_client.get("/conversations"), "name") == ["Mentors"]


async def test_members_are_told_of_a_rename(group_id, sender_client, recipient_socket):
    await sender_client.put(f"/conversations/{group_id}/name", json={"name": "Mentors"})

    assert await recipient_socket.receive_frame("conversations:changed")


async def test_room_cannot_be_renamed(room_id, sender_client):
    response = await sender_client.put(f"/conversations/{room_id}/name", json={"name": "Mine"})

    assert response.json()["code"] == "not_a_group"


async def test_only_the_owner_removes_members(group_id, recipient_client, third_user):
    response = await recipient_client.delete(f"/conversations/{group_id}/members/{third_user.id}")

    assert response.json()["code"] == "owner_only"


async def test_removed_member_cannot_read(group_id, sender_client, recipient_client, recipient):
    await sender_client.delete(f"/conversations/{group_id}/members/{recipient.id}")

    response = await recipient_client.get(f"/conversations/{group_id}/messages")
    assert response.status_code == 404


async def test_ownership_passes_on_when_the_owner_leaves(
    group_id, sender_client, recipient_client, sender
):
    await sender_client.delete(f"/conversations/{group_id}/members/{sender.id}")

    group = (await recipient_client.get(f"/conversations/{group_id}")).json()
    assert [user["name"] for user in group["members"]] == ["Aiko Tanaka", "Ben Adeyemi"]
    assert group["ownerId"] in group["memberIds"]
