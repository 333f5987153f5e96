import asyncio
from contextlib import suppress

from lapel.pubsub.listener import stop_listener_task


async def discard_first_cancellation():
    with suppress(asyncio.CancelledError):
        await asyncio.Event().wait()
    await asyncio.Event().wait()


async def test_task_that_discards_a_cancellation_is_stopped():
    task = asyncio.create_task(discard_first_cancellation())
    await asyncio.sleep(0)

    await stop_listener_task(task)

    assert task.cancelled()
