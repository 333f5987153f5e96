import gc
import logging
import sys
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.staticfiles import StaticFiles
from pydantic.alias_generators import to_camel

from lapel.accounts.upload_authorization import UploadAuthorizationMiddleware
from lapel.context import AppContext
from lapel.database import create_database_engine, create_session_factory
from lapel.http.body_limit import BodyLimitMiddleware
from lapel.http.cache_control import NoStoreMiddleware
from lapel.http.error_handlers import ErrorResponse, install_error_handlers
from lapel.http.request_log import RequestLogMiddleware
from lapel.integrations import load_integrations
from lapel.messaging.sockets.dispatcher import run_dispatcher
from lapel.messaging.sockets.registry import SocketRegistry
from lapel.notifications.push import PushSender
from lapel.payments.gateway import PaymentGateway
from lapel.push_listener import run_push_listeners
from lapel.routers import ROUTERS
from lapel.scheduler import run_scheduler
from lapel.settings import Settings, load_settings

logger = logging.getLogger(__name__)

THREAD_SWITCH_INTERVAL_SECONDS = 0.0005


def tune_interpreter() -> None:
    # A full collection pauses every request, so it skips the objects of the imported modules.
    gc.freeze()
    # While a thread renders mail or parses an import, the event loop waits this long after each of
    # its system calls. The default is 5 ms.
    sys.setswitchinterval(THREAD_SWITCH_INTERVAL_SECONDS)


@asynccontextmanager
async def lifespan(app: FastAPI) -> AsyncIterator[None]:
    context: AppContext = app.state.context
    tune_interpreter()
    async with (
        run_push_listeners(context),
        run_scheduler(context),
        run_dispatcher(context, app.state.socket_registry),
    ):
        logger.info("Worker started")
        yield
    await context.engine.dispose()
    logger.info("Worker stopped")


def create_app(
    settings: Settings, payment_gateway: PaymentGateway | None, push_sender: PushSender | None
) -> FastAPI:
    app = FastAPI(
        title="Lapel",
        version="1.0.0",
        lifespan=lifespan,
        docs_url=None,
        redoc_url=None,
        responses={"4XX": {"model": ErrorResponse}},
        generate_unique_id_function=lambda route: to_camel(route.name),
    )
    engine = create_database_engine(settings.database_url)
    app.state.context = AppContext(
        settings, engine, create_session_factory(engine), payment_gateway, push_sender
    )
    app.state.socket_registry = SocketRegistry()
    install_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(UploadAuthorizationMiddleware)
    app.add_middleware(NoStoreMiddleware)
    app.add_middleware(RequestLogMiddleware)
    for router in ROUTERS:
        app.include_router(router)
    app.mount("/static", StaticFiles(packages=[("lapel", "static")]))
    return app


def create_production_app() -> FastAPI:
    settings = load_settings()
    payment_gateway, push_sender = load_integrations(settings)
    return create_app(settings, payment_gateway, push_sender)
