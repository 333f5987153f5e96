import json
from uuid import uuid4

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tests.security.access_table import CALLERS
from tests.security.strategies import OPENAPI, any_value, configure_fuzzing, draw_variants
from tests.support.factories import create_membership, create_user
from tests.support.messaging_factories import create_direct_conversation, create_room

CLIENT_FRAME_SCHEMA = OPENAPI["components"]["schemas"]["SocketProtocol"]["properties"][
    "clientFrame"
]
SCHEMA_REFERENCES = CLIENT_FRAME_SCHEMA["discriminator"]["mapping"]

# The status for each of `CALLERS` in a conversation of "member", and the frame's other fields.
FRAME_TABLE = {
    "message:send": ([401, 404, 200, 404, 404], {"clientMessageId": "1", "body": "Hello"}),
    "read": ([401, 404, 200, 404, 404], {"sequenceNumber": 1}),
    "typing": ([401, 404, 200, 404, 404], {}),
    "ping": ([401, 200, 200, 200, 200], {}),
}


@pytest.fixture
async def conversation_ids(db, member):
    return {
        "direct": str(await create_direct_conversation(db, member, await create_user(db))),
        "event_room": str(await create_room(db, [member])),
    }


@pytest.fixture
async def users(db, attendee, member, staff_user):
    other_member = await create_user(db)
    await create_membership(db, other_member)
    return dict(zip(CALLERS, [None, attendee, member, other_member, staff_user], strict=True))


def build_frame(frame_type, conversation_id):
    _, fields = FRAME_TABLE[frame_type]
    return {"type": frame_type, "conversationId": conversation_id} | fields


async def send_frame(client, frame):
    """Return the status of the `error` frame that `frame` causes, or 200 without one."""
    await client.connection.send(json.dumps(frame))
    replies = await client.wait_until_handled()
    return next((reply["status"] for reply in replies if reply["type"] == "error"), 200)


async def send_first_frame(client, frame):
    await client.connection.send(json.dumps(frame))
    [reply] = await client.receive_frames_until_closed()
    return reply["status"]


def test_table_has_every_frame_type():
    assert FRAME_TABLE.keys() == SCHEMA_REFERENCES.keys()


@pytest.mark.parametrize("conversation_type", ["direct", "event_room"])
@pytest.mark.parametrize("frame_type", FRAME_TABLE)
async def test_each_caller_receives_the_listed_status(
    open_socket, users, conversation_ids, frame_type, conversation_type
):
    frame = build_frame(frame_type, conversation_ids[conversation_type])
    expected_statuses, _ = FRAME_TABLE[frame_type]

    statuses = []
    for user in users.values():
        send = send_frame if user else send_first_frame
        statuses.append(await send(await open_socket(user), frame))

    assert statuses == expected_statuses


@configure_fuzzing(example_count=35)
@given(token=any_value)
async def test_malformed_token_is_refused(open_socket, token):
    assert await send_first_frame(await open_socket(), {"type": "auth", "token": token}) == 401


@pytest.mark.parametrize("frame_type", FRAME_TABLE)
@configure_fuzzing(example_count=10)
@given(data=st.data())
async def test_no_value_causes_a_server_error(
    open_socket, member, conversation_ids, frame_type, data
):
    client = await open_socket(member)
    valid_frame = build_frame(frame_type, conversation_ids["direct"])
    # A repeated id would be acknowledged without reaching the insertion.
    valid_frame["clientMessageId"] = uuid4().hex
    schema = {"$ref": SCHEMA_REFERENCES[frame_type]}
    frames = data.draw(draw_variants(valid_frame, schema, list(conversation_ids.values())))

    for frame in [*frames, data.draw(any_value)]:
        assert await send_frame(client, frame) < 500
