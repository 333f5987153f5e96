from uuid import uuid4

from tests.support.factories import create_user
from tests.support.messaging_factories import create_block
from tests.support.responses import get_item_values


async def get_send_restriction(client, conversation_id):
    return (await client.get(f"/conversations/{conversation_id}")).json()["sendRestriction"]


async def test_block_restricts_the_direct_conversation(member_client, sender, conversation_id):
    await member_client.put(f"/blocks/{sender.id}")

    assert await get_send_restriction(member_client, conversation_id) == "peer_blocked"


async def test_repeated_block_is_listed_once(member_client, sender, conversation_id):
    await member_client.put(f"/blocks/{sender.id}")

    await member_client.put(f"/blocks/{sender.id}")

    assert get_item_values(await member_client.get("/blocks"), "name") == [sender.name]


async def test_unblock_removes_only_the_callers_block(
    db, member, member_client, sender, conversation_id
):
    await create_block(db, member, sender)
    await create_block(db, sender, member)

    await member_client.delete(f"/blocks/{sender.id}")

    assert await get_send_restriction(member_client, conversation_id) == "peer_unavailable"


async def test_blocked_ids_omit_who_blocked_the_caller(db, member, member_client, sender, attendee):
    await create_block(db, member, sender)
    await create_block(db, attendee, member)

    response = await member_client.get("/blocks/user-ids")

    assert response.json() == [str(sender.id)]


async def test_invisible_user_cannot_be_blocked(member_client, attendee):
    response = await member_client.put(f"/blocks/{attendee.id}")

    assert response.status_code == 404


async def test_unknown_user_cannot_be_blocked(staff_client):
    response = await staff_client.put(f"/blocks/{uuid4()}")

    assert response.status_code == 404


async def test_own_account_cannot_be_blocked(member, member_client):
    response = await member_client.put(f"/blocks/{member.id}")

    assert response.json()["code"] == "own_account"


async def test_block_list_takes_two_statements(db, member, member_client, record_statements):
    for _ in range(3):
        await create_block(db, member, await create_user(db))

    with record_statements() as statements:
        await member_client.get("/blocks")

    assert len(statements) == 2
