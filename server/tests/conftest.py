import asyncio
import socket
from contextlib import contextmanager
from dataclasses import replace
from datetime import timedelta

import httpx2
import pytest
import uvicorn
from sqlalchemy import event

from dev.bearer_tokens import create_bearer_token
from dev.databases import create_temporary_database
from dev.fake_gateway import FakePaymentGateway
from dev.settings import load_development_settings
from lapel.accounts import passwords
from lapel.app import create_app
from lapel.clock import get_current_time
from lapel.messaging.sockets.dispatcher import run_dispatcher
from lapel.settings import Settings
from tests.support.database import clear_database
from tests.support.factories import create_membership, create_user
from tests.support.smtp import Inbox, run_smtp_server
from tests.support.sockets import connect_socket


@pytest.fixture(scope="session")
def database_url():
    server_url = load_development_settings().database_url
    with create_temporary_database(server_url, "lapel_test") as url:
        yield url


@pytest.fixture(scope="session")
def smtp_server():
    with run_smtp_server() as server:
        yield server


@pytest.fixture(scope="session")
def settings(database_url, smtp_server, tmp_path_factory):
    return Settings(
        database_url=database_url,
        secret_key="n4Jq8vXw2LzR7tYb5KcM9pHd3GfS6aUe",
        public_url="https://lapel.example.org",
        smtp_url=smtp_server.url,
        mail_from="Lapel <lapel@example.org>",
        upload_directory=tmp_path_factory.mktemp("uploads"),
    )


@pytest.fixture(scope="session")
async def app(settings):
    app = create_app(settings, payment_gateway=None, push_sender=None)
    yield app
    await app.state.context.engine.dispose()


@pytest.fixture
def gateway(tmp_path):
    return FakePaymentGateway(tmp_path / "gateway")


@pytest.fixture
def push_sender():
    return None


@pytest.fixture
async def context(app, gateway, push_sender, monkeypatch):
    """The app's context on an empty database. Override `gateway` or `push_sender` to vary it."""
    monkeypatch.setattr(passwords, "BCRYPT_ROUNDS", 4)
    app.state.context = replace(app.state.context, payment_gateway=gateway, push_sender=push_sender)
    await clear_database(app.state.context.engine)
    return app.state.context


@pytest.fixture
async def db(context):
    async with context.session_factory() as session:
        yield session


@pytest.fixture
def create_client(app, db, settings):
    """Returns an async function that creates an HTTP client, signed in as `user` if given."""

    async def create_client(user=None):
        headers = {}
        if user:
            token = await create_bearer_token(db, settings.secret_key, user.id)
            await db.commit()
            headers["Authorization"] = f"Bearer {token}"
        return httpx2.AsyncClient(
            transport=httpx2.ASGITransport(app), base_url=settings.public_url, headers=headers
        )

    return create_client


@pytest.fixture
async def attendee(db):
    return await create_user(db, name="Noor Haddad")


@pytest.fixture
async def member(db):
    user = await create_user(db, name="Amara Okafor")
    await create_membership(db, user)
    return user


@pytest.fixture
async def staff_user(db):
    return await create_user(db, name="Grace Lindqvist", has_staff_role=True)


@pytest.fixture
async def anonymous_client(create_client):
    return await create_client()


@pytest.fixture
async def attendee_client(create_client, attendee):
    return await create_client(attendee)


@pytest.fixture
async def member_client(create_client, member):
    return await create_client(member)


@pytest.fixture
async def staff_client(create_client, staff_user):
    return await create_client(staff_user)


@pytest.fixture
def inbox(smtp_server, context):
    smtp_server.messages.clear()
    return Inbox(smtp_server, context)


@pytest.fixture
def record_statements(context):
    """Returns a context manager that yields the list of SQL statements executed within it."""

    @contextmanager
    def record_statements():
        statements = []

        def append_statement(connection, cursor, statement, *arguments):
            statements.append(statement)

        event.listen(context.engine.sync_engine, "before_cursor_execute", append_statement)
        try:
            yield statements
        finally:
            event.remove(context.engine.sync_engine, "before_cursor_execute", append_statement)

    return record_statements


@pytest.fixture
def advance_clock(time_machine):
    """Returns a function that moves the clock forward by the keyword arguments of `timedelta`."""
    return lambda **duration: time_machine.move_to(get_current_time() + timedelta(**duration))


@pytest.fixture(scope="module")
async def socket_port(app):
    """Serves the test app in this process, with its dispatcher and without its jobs."""
    server = uvicorn.Server(uvicorn.Config(app, lifespan="off", log_config=None))
    with socket.socket(proto=socket.IPPROTO_TCP) as listener:
        listener.bind(("127.0.0.1", 0))
        listener.listen()
        async with run_dispatcher(app.state.context, app.state.socket_registry):
            server_task = asyncio.create_task(server.serve([listener]))
            yield listener.getsockname()[1]
            server.should_exit = True
            await server_task


@pytest.fixture
async def open_socket(db, settings, socket_port):
    """Returns an async function that opens a socket, authenticated as `user` or by `token`."""
    clients = []

    async def open_socket(user=None, *, token=None, port=socket_port):
        if user:
            token = await create_bearer_token(db, settings.secret_key, user.id)
            await db.commit()
        clients.append(await connect_socket(port, token))
        return clients[-1]

    yield open_socket
    await asyncio.gather(*(client.connection.close() for client in clients))
