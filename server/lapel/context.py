from dataclasses import dataclass, field
from threading import Event

from sqlalchemy.ext.asyncio import AsyncEngine

from lapel.database import SessionFactory
from lapel.notifications.push import PushSender
from lapel.payments.gateway import PaymentGateway
from lapel.settings import Settings


@dataclass(frozen=True)
class AppContext:
    """The resources of one worker process, shared by its routes and jobs."""

    settings: Settings
    engine: AsyncEngine
    session_factory: SessionFactory
    payment_gateway: PaymentGateway | None
    push_sender: PushSender | None
    # Set when the worker shuts down, so that a long job stops after its current item.
    shutdown_event: Event = field(default_factory=Event)
