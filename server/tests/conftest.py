from contextlib import contextmanager
from dataclasses import replace
from datetime import timedelta

import httpx2
import pytest
from sqlalchemy import event, text

from dev.databases import create_temporary_database
from dev.fake_gateway import FakePaymentGateway
from dev.settings import load_development_settings
from lapel.accounts import passwords
from lapel.accounts.sessions import create_bearer_token
from lapel.app import create_app
from lapel.clock import get_current_time
from lapel.metadata import metadata
from lapel.settings import Settings
from tests.support.factories import create_membership, create_user
from tests.support.smtp import Inbox, run_smtp_server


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
    deletions = "".join(f"DELETE FROM {table.name};" for table in reversed(metadata.sorted_tables))
    async with app.state.context.engine.begin() as connection:
        await connection.execute(text(f"DO $$ BEGIN {deletions} END $$"))
        await connection.execute(text("INSERT INTO organization (id) VALUES (1)"))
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
