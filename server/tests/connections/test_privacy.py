import pytest

from lapel.accounts.models import Block
from tests.support.factories import create_connection, create_event, create_ticket, save_row
from tests.support.messaging_factories import (
    create_direct_conversation,
    create_group,
    create_message,
    create_room,
)

HIDDEN_DETAILS = (None, None)


async def connect_to(client, user):
    return await client.post("/connections", json={"contactUserId": str(user.id)})


async def get_contact_details(client, user):
    profile = (await client.get(f"/profiles/{user.id}")).raise_for_status().json()
    return profile["email"], profile["phone"]


async def test_connect_reveals_no_contact_details(listed_member, member_client):
    contact = (await connect_to(member_client, listed_member)).json()["contact"]

    assert (contact["email"], contact["phone"]) == HIDDEN_DETAILS


async def test_connect_reveals_nothing_to_contact(db, listed_member, member, member_client):
    await create_connection(db, listed_member, member, has_card=True)

    assert await get_contact_details(member_client, listed_member) == HIDDEN_DETAILS


async def test_opt_in_reveals_details_after_connect(create_listed_member, member_client):
    user = await create_listed_member(shares_contact_details=True, phone="555 0100")

    await connect_to(member_client, user)

    assert await get_contact_details(member_client, user) == (user.email, user.phone)


async def test_opt_in_reveals_nothing_before_connect(create_listed_member, member_client):
    user = await create_listed_member(shares_contact_details=True, phone="555 0100")

    assert await get_contact_details(member_client, user) == HIDDEN_DETAILS


async def test_scan_after_connect_reveals_details(listed_member, member_client):
    await connect_to(member_client, listed_member)

    await member_client.post("/connections", json={"cardToken": listed_member.card_token})

    details = await get_contact_details(member_client, listed_member)
    assert details == (listed_member.email, listed_member.phone)


async def test_staff_see_contact_details(listed_member, staff_client):
    details = await get_contact_details(staff_client, listed_member)

    assert details == (listed_member.email, listed_member.phone)


async def test_hidden_member_cannot_be_added_by_id(create_listed_member, member_client):
    response = await connect_to(member_client, await create_listed_member(directory_visible=False))

    assert response.status_code == 404


async def test_non_member_cannot_add_directory_member_by_id(listed_member, attendee_client):
    response = await connect_to(attendee_client, listed_member)

    assert response.status_code == 404


async def test_blocked_user_cannot_add_blocker(db, listed_member, member, member_client):
    await save_row(db, Block(blocker_id=listed_member.id, blocked_id=member.id))

    response = await connect_to(member_client, listed_member)

    assert response.status_code == 404


async def test_blocked_user_cannot_add_blocker_from_a_conversation(
    db, attendee, attendee_client, member
):
    await create_direct_conversation(db, member, attendee)
    await save_row(db, Block(blocker_id=member.id, blocked_id=attendee.id))

    response = await connect_to(attendee_client, member)

    assert response.status_code == 403


async def test_directory_member_can_be_messaged(listed_member, member_client):
    assert (await member_client.get(f"/profiles/{listed_member.id}")).json()["canMessage"] is True


async def test_fellow_group_member_cannot_be_messaged_before_connect(
    db, staff_user, member, attendee, attendee_client
):
    await create_group(db, staff_user, [member, attendee])

    assert (await attendee_client.get(f"/profiles/{member.id}")).json()["canMessage"] is False


async def test_profile_of_hidden_user_is_not_found(attendee, member_client):
    response = await member_client.get(f"/profiles/{attendee.id}")

    assert response.status_code == 404


async def test_profile_of_hidden_contact_is_readable(db, attendee, member, member_client):
    connection = await create_connection(db, member, attendee)

    response = await member_client.get(f"/profiles/{attendee.id}")

    assert response.json()["connectionId"] == str(connection.id)


@pytest.mark.parametrize(("is_listed", "status_code"), [(True, 201), (False, 404)])
async def test_fellow_attendee_can_be_added_only_if_listed(
    db, member, attendee, attendee_client, is_listed, status_code
):
    event = await create_event(db)
    await create_ticket(db, attendee, event)
    await create_ticket(db, member, event, is_listed=is_listed)

    response = await connect_to(attendee_client, member)

    assert response.status_code == status_code


async def test_attendee_of_other_event_cannot_be_added(db, member, attendee, attendee_client):
    await create_ticket(db, attendee)
    await create_ticket(db, member, is_listed=True)

    response = await connect_to(attendee_client, member)

    assert response.status_code == 404


async def test_direct_message_sender_can_be_added(db, member, attendee, attendee_client):
    await create_direct_conversation(db, member, attendee)

    response = await connect_to(attendee_client, member)

    assert response.status_code == 201


async def test_fellow_group_member_can_be_added(db, staff_user, member, attendee, attendee_client):
    await create_group(db, staff_user, [member, attendee])

    response = await connect_to(attendee_client, member)

    assert response.status_code == 201


async def test_event_room_sender_can_be_added(db, member, attendee, attendee_client):
    await create_message(db, await create_room(db, [member, attendee]), member)

    response = await connect_to(attendee_client, member)

    assert response.status_code == 201


async def test_event_room_reader_cannot_be_added(db, member, attendee, attendee_client):
    await create_room(db, [member, attendee])

    response = await connect_to(attendee_client, member)

    assert response.status_code == 404
