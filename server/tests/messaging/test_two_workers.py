"""Each message arrives once and in order across two worker processes, whatever fails."""

import asyncio

import pytest
from sqlalchemy import text

from lapel.messaging.sockets.registry import CloseCode
from lapel.pubsub.listener import APPLICATION_NAME
from tests.support.messaging_factories import create_message, create_numbered_messages
from tests.support.workers import Worker


@pytest.fixture(scope="module")
async def worker_pool(settings):
    workers = [Worker(settings), Worker(settings)]
    yield workers
    await asyncio.gather(*(worker.kill_process() for worker in workers))


@pytest.fixture
async def workers(context, worker_pool):
    await asyncio.gather(*(worker.start_process() for worker in worker_pool))
    return worker_pool


@pytest.fixture
async def sender_socket(open_socket, sender, workers):
    return await open_socket(sender, port=workers[0].port)


@pytest.fixture
async def recipient_socket(open_socket, recipient, workers):
    return await open_socket(recipient, port=workers[1].port)


async def send_without_waiting(socket, conversation_id, bodies):
    """Each body is also its message's client id, so sending it again is a retry."""
    for body in bodies:
        await socket.send_frame(
            "message:send", conversationId=conversation_id, clientMessageId=body, body=body
        )


async def receive_bodies(socket, count):
    return [(await socket.receive_message())["body"] for _ in range(count)]


async def fetch_changes(client, conversation_id, after):
    """Synchronize as the app does, with the default page size."""
    url = f"/conversations/{conversation_id}/message-changes"
    page = (await client.get(url, params={"after": after})).json()
    if page["nextCursor"] is None:
        return page["items"]
    last_number = page["items"][-1]["updatedSequenceNumber"]
    return page["items"] + await fetch_changes(client, conversation_id, last_number)


def create_bodies(count, prefix=""):
    return [f"{prefix}{number}" for number in range(1, count + 1)]


async def test_concurrent_senders_see_one_order(direct_id, sender_socket, recipient_socket):
    await asyncio.gather(
        send_without_waiting(sender_socket, direct_id, create_bodies(10, "a")),
        send_without_waiting(recipient_socket, direct_id, create_bodies(10, "b")),
    )

    for socket in [sender_socket, recipient_socket]:
        sequence_numbers = [(await socket.receive_message())["sequenceNumber"] for _ in range(20)]
        assert sequence_numbers == list(range(1, 21))


async def test_rate_limit_holds_across_workers(db, direct_id, sender, open_socket, workers):
    sockets = [await open_socket(sender, port=worker.port) for worker in workers]
    await create_numbered_messages(db, direct_id, sender, 119)

    replies = await asyncio.gather(*(socket.send_message(direct_id) for socket in sockets))

    assert {reply.get("code") for reply in replies} == {None, "rate_limited"}


async def test_retry_after_a_lost_acknowledgement_is_delivered_once(
    direct_id, sender, sender_socket, recipient_socket, open_socket, workers
):
    sender_socket.connection.transport.pause_reading()
    await send_without_waiting(sender_socket, direct_id, ["1"])
    received_bodies = await receive_bodies(recipient_socket, 1)
    sender_socket.connection.transport.abort()

    new_socket = await open_socket(sender, port=workers[1].port)
    await send_without_waiting(new_socket, direct_id, ["1", "2"])

    assert await receive_bodies(new_socket, 2) == ["1", "2"]
    assert received_bodies + await receive_bodies(recipient_socket, 1) == ["1", "2"]


async def test_absence_longer_than_a_page_misses_no_message_or_deletion(
    direct_id, sender_socket, sender_client, recipient_socket, recipient_client
):
    await sender_socket.send_message(direct_id, "Seen")
    seen_message = await recipient_socket.receive_message()
    await recipient_socket.connection.close()
    await send_without_waiting(sender_socket, direct_id, create_bodies(55))
    await receive_bodies(sender_socket, 55)
    await sender_client.delete(f"/messages/{seen_message['id']}")

    after = seen_message["updatedSequenceNumber"]
    *messages, deletion = await fetch_changes(recipient_client, direct_id, after)

    assert [message["body"] for message in messages] == create_bodies(55)
    assert (deletion["id"], deletion["deleted"]) == (seen_message["id"], True)


async def test_dropped_listen_connection_makes_clients_synchronize(
    db, direct_id, sender, recipient, recipient_socket, recipient_client, open_socket, workers
):
    await db.execute(
        text(
            "SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity"
            " WHERE datname = current_database() AND application_name = :name"
        ),
        {"name": APPLICATION_NAME},
    )
    await create_message(db, direct_id, sender, "Missed")
    assert await recipient_socket.receive_frames_until_closed() == []
    assert recipient_socket.connection.close_code == CloseCode.TRY_AGAIN

    new_socket = await open_socket(recipient, port=workers[1].port)
    missed_messages = await fetch_changes(recipient_client, direct_id, after=0)
    await (await open_socket(sender, port=workers[0].port)).send_message(direct_id, "Live")

    assert [message["body"] for message in missed_messages] == ["Missed"]
    assert await receive_bodies(new_socket, 1) == ["Live"]


async def test_killed_worker_loses_and_repeats_nothing(
    direct_id, sender, sender_socket, recipient_socket, open_socket, workers
):
    await send_without_waiting(sender_socket, direct_id, create_bodies(20))
    received_bodies = await receive_bodies(recipient_socket, 3)

    await workers[0].kill_process()
    new_socket = await open_socket(sender, port=workers[1].port)
    await send_without_waiting(new_socket, direct_id, create_bodies(21))

    assert received_bodies + await receive_bodies(recipient_socket, 18) == create_bodies(21)
