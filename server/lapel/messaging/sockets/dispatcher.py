"""Delivers published events to this worker's sockets, one at a time and in commit order."""

import asyncio
import logging
from collections.abc import AsyncIterator, Awaitable, Callable, Sequence
from contextlib import asynccontextmanager
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from lapel.context import AppContext
from lapel.database import create_session_factory
from lapel.messaging.sockets import conversation_events, user_events
from lapel.messaging.sockets.registry import SocketRegistry
from lapel.outages import get_log_level
from lapel.pubsub.listener import listen_for_events, stop_listener_task
from lapel.pubsub.service import Topic

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SECONDS = 0.5

EventHandler = Callable[[AsyncSession, SocketRegistry, Sequence[UUID]], Awaitable[None]]

EVENT_HANDLERS: dict[Topic, EventHandler] = {
    Topic.ACCESS_CHANGED: user_events.deliver_access_change,
    Topic.CONVERSATIONS_CHANGED: user_events.deliver_conversation_changes,
    Topic.NOTIFICATION_CREATED: user_events.deliver_notifications,
    Topic.MESSAGE_CREATED: conversation_events.deliver_new_messages,
    Topic.MESSAGE_DELETED: conversation_events.deliver_deletions,
    Topic.CONVERSATION_READ: conversation_events.deliver_read_marker,
    Topic.USER_TYPING: conversation_events.deliver_typing,
}


async def dispatch_events(context: AppContext, registry: SocketRegistry) -> None:
    # The handlers only read, so BEGIN and COMMIT would be two wasted round trips per event.
    engine = context.engine.execution_options(isolation_level="AUTOCOMMIT")
    session_factory = create_session_factory(engine)
    async with listen_for_events(context.settings.database_url) as events:
        registry.listening.set()
        async for event in events:
            if registry.sockets_by_user_id:
                async with session_factory() as db:
                    await EVENT_HANDLERS[event.topic](db, registry, event.ids)


async def supervise_dispatch(context: AppContext, registry: SocketRegistry) -> None:
    while True:
        try:
            await dispatch_events(context, registry)
        except Exception as error:
            # Any failure may have lost an event, and a reconnecting client synchronizes.
            logger.log(get_log_level(error), "Event dispatch failed", exc_info=error)
            registry.listening.clear()
            registry.close_all_sockets()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)


@asynccontextmanager
async def run_dispatcher(context: AppContext, registry: SocketRegistry) -> AsyncIterator[None]:
    task = asyncio.create_task(supervise_dispatch(context, registry))
    try:
        yield
    finally:
        registry.listening.clear()
        await stop_listener_task(task)
