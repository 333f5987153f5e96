import asyncio
import logging.config
from typing import Annotated

import typer
import uvicorn
from uvicorn.config import LOGGING_CONFIG

from lapel.integrations import load_integrations
from lapel.logs import JSON_LOGGING_CONFIG
from lapel.settings import load_settings
from lapel.startup_checks import check_database, check_production_settings, check_upload_directory

logger = logging.getLogger(__name__)

MAX_SOCKET_FRAME_BYTES = 64 * 1024
# Longer than GATEWAY_TIMEOUT, so that a payment in flight finishes.
SHUTDOWN_TIMEOUT_SECONDS = 35
# At the default of 5 s, a busy host kills and restarts a worker that is still importing.
HEALTH_CHECK_TIMEOUT_SECONDS = 30


def run_server(
    app_factory_name: str, *, host: str, port: int, worker_count: int, reload: bool = False
) -> None:
    """Serve the app that `app_factory_name` (`module:function`) returns in each worker.

    With `reload`, a developer reads the log, so it is plain text with complete tracebacks.
    """
    logging_config = LOGGING_CONFIG if reload else JSON_LOGGING_CONFIG
    logging.config.dictConfig(logging_config)
    fields = {"host": host, "port": port, "worker_count": worker_count}
    logger.info("Server starting", extra={"fields": fields})
    uvicorn.run(
        app_factory_name,
        factory=True,
        host=host,
        port=port,
        workers=worker_count,
        reload=reload,
        log_config=logging_config,
        # The paths of sign-in links and cards contain tokens.
        access_log=False,
        ws_max_size=MAX_SOCKET_FRAME_BYTES,
        # Compression doubles the memory and the fan-out time of each socket.
        ws_per_message_deflate=False,
        timeout_worker_healthcheck=HEALTH_CHECK_TIMEOUT_SECONDS,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
    )


def serve_app(
    host: str = "127.0.0.1",
    port: Annotated[int, typer.Option(min=1, max=65535)] = 8000,
    workers: Annotated[int, typer.Option(min=1)] = 1,
) -> None:
    """Run the production server."""
    settings = load_settings()
    check_production_settings(settings)
    # Each worker loads its own instances. A failure here is reported once, and before any starts.
    load_integrations(settings)
    check_upload_directory(settings.upload_directory)
    asyncio.run(check_database(settings.database_url))
    run_server("lapel.app:create_production_app", host=host, port=port, worker_count=workers)
