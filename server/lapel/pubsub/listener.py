"""Receives the events of every worker through PostgreSQL's LISTEN."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import asyncpg

from lapel.pubsub.service import CHANNEL, PublishedEvent

APPLICATION_NAME = "lapel-listener"
PROBE_INTERVAL_SECONDS = 5
RESPONSE_TIMEOUT_SECONDS = 10
CANCEL_INTERVAL_SECONDS = 0.2


@asynccontextmanager
async def listen_for_events(database_url: str) -> AsyncIterator[AsyncIterator[PublishedEvent]]:
    """Yield the events that commit from now on, in commit order.

    PostgreSQL keeps nothing for a disconnected listener, so the iterator raises when its connection
    drops, and the caller must assume that it missed events.
    """
    connection = await asyncpg.connect(
        database_url,
        timeout=RESPONSE_TIMEOUT_SECONDS,
        command_timeout=RESPONSE_TIMEOUT_SECONDS,
        server_settings={"application_name": APPLICATION_NAME},
    )
    payloads: asyncio.Queue[str | None] = asyncio.Queue()

    def enqueue_payload(connection: object, process_id: int, channel: str, payload: str) -> None:
        payloads.put_nowait(payload)

    try:
        connection.add_termination_listener(lambda connection: payloads.put_nowait(None))
        await connection.add_listener(CHANNEL, enqueue_payload)
        yield read_events(connection, payloads)
    finally:
        connection.terminate()


async def read_events(
    connection: asyncpg.Connection, payloads: asyncio.Queue[str | None]
) -> AsyncIterator[PublishedEvent]:
    while True:
        try:
            async with asyncio.timeout(PROBE_INTERVAL_SECONDS):
                payload = await payloads.get()
        except TimeoutError:
            # A connection that a firewall dropped stays silent until something is written to it.
            await connection.execute("SELECT 1")
            continue
        if payload is None:
            raise ConnectionError("The LISTEN connection closed.")
        yield PublishedEvent.model_validate_json(payload)


async def stop_listener_task(task: asyncio.Task[None]) -> None:
    # In Python 3.11, the pool's `wait_for` discards a cancellation that races with a checkout.
    while not task.done():
        task.cancel()
        await asyncio.wait([task], timeout=CANCEL_INTERVAL_SECONDS)
