import uvicorn

MAX_SOCKET_FRAME_BYTES = 64 * 1024
SHUTDOWN_TIMEOUT_SECONDS = 20


def run_server(
    app_factory_name: str, *, host: str, port: int, worker_count: int, reload: bool = False
) -> None:
    """Serve the app that `app_factory_name` (`module:function`) returns in each worker."""
    uvicorn.run(
        app_factory_name,
        factory=True,
        host=host,
        port=port,
        workers=worker_count,
        reload=reload,
        # The paths of sign-in links and cards contain tokens.
        access_log=False,
        ws_max_size=MAX_SOCKET_FRAME_BYTES,
        # Compression doubles the memory and the fan-out time of each socket.
        ws_per_message_deflate=False,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
    )
