"""Turns published events into pushes. Without a push sender, none of this runs."""

import asyncio
import logging
from collections.abc import AsyncIterator, Awaitable, Callable, Sequence
from contextlib import asynccontextmanager
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from lapel.context import AppContext
from lapel.messaging.alerts import list_message_pushes
from lapel.notifications.push import PushSender
from lapel.notifications.push_delivery import (
    PendingPush,
    claim_pushes,
    deliver_push,
    list_notification_pushes,
)
from lapel.outages import get_log_level
from lapel.pubsub.listener import listen_for_events, stop_listener_task
from lapel.pubsub.service import PublishedEvent, Topic

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SECONDS = 0.5

PushQuery = Callable[[AsyncSession, Sequence[UUID]], Awaitable[list[PendingPush]]]

PUSH_QUERIES: dict[Topic, PushQuery] = {
    Topic.MESSAGE_CREATED: list_message_pushes,
    Topic.NOTIFICATION_CREATED: list_notification_pushes,
}


async def push_event(context: AppContext, push_sender: PushSender, event: PublishedEvent) -> None:
    session_factory = context.session_factory
    async with session_factory() as db:
        # The claim is one statement, so BEGIN and COMMIT would be two wasted round trips per event.
        await db.connection(execution_options={"isolation_level": "AUTOCOMMIT"})
        pushes = await claim_pushes(db, await PUSH_QUERIES[event.topic](db, event.ids))
    await asyncio.gather(*(deliver_push(session_factory, push_sender, push) for push in pushes))


async def push_topic_events(context: AppContext, push_sender: PushSender, topic: Topic) -> None:
    while True:
        try:
            async with listen_for_events(context.settings.database_url) as events:
                async for event in events:
                    if event.topic == topic:
                        await push_event(context, push_sender, event)
        except Exception as error:
            logger.log(get_log_level(error), "Push listener %s failed", topic, exc_info=error)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)


@asynccontextmanager
async def run_push_listeners(context: AppContext) -> AsyncIterator[None]:
    """Each topic has its own listener, so that a newsletter's pushes never delay a message's."""
    tasks = [
        asyncio.create_task(push_topic_events(context, context.push_sender, topic))
        for topic in PUSH_QUERIES
        if context.push_sender
    ]
    try:
        yield
    finally:
        for task in tasks:
            await stop_listener_task(task)
