"""Development entry point: the production app with the fakes passed in."""

import asyncio
from pathlib import Path
from tempfile import gettempdir

import typer
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.fake_gateway import FakePaymentGateway
from dev.fake_push_sender import FakePushSender
from dev.settings import load_development_settings
from lapel.app import create_app
from lapel.server import run_server
from lapel.startup_checks import check_database, check_upload_directory

GATEWAY_RECORD_DIRECTORY = Path(gettempdir(), "lapel-fake-gateway")


def create_development_app() -> FastAPI:
    app = create_app(
        load_development_settings(),
        payment_gateway=FakePaymentGateway(GATEWAY_RECORD_DIRECTORY),
        push_sender=FakePushSender(),
    )
    # The browser preview has another origin. The phone app needs no CORS.
    app.add_middleware(
        CORSMiddleware, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"]
    )
    return app


def main(host: str = "127.0.0.1", port: int = 8000, workers: int = 1, reload: bool = False) -> None:
    settings = load_development_settings()
    check_upload_directory(settings.upload_directory)
    asyncio.run(check_database(settings.database_url))
    run_server(
        "dev.main:create_development_app", host=host, port=port, worker_count=workers, reload=reload
    )


if __name__ == "__main__":
    typer.run(main)
