import errno
import os
from dataclasses import replace
from tempfile import SpooledTemporaryFile
from unittest.mock import Mock

import pytest
from sqlalchemy import text

from lapel.checkout.jobs import reconcile_payments
from lapel.database import create_database_engine, create_session_factory
from lapel.http import health_router
from tests.support.agenda import create_pdf_bytes, create_session
from tests.support.checkout import fetch_status, post_payment, read_charges, suspend_payment
from tests.support.database_proxy import run_database_proxy
from tests.support.images import create_image_bytes

DISK_FULL_ERROR = OSError(errno.ENOSPC, "No space left on device")


@pytest.fixture
async def database_proxy(app, context):
    """Routes the connections of requests through a proxy. `context` and `db` stay direct."""
    async with run_database_proxy(context.settings.database_url) as proxy:
        engine = create_database_engine(proxy.url)
        session_factory = create_session_factory(engine)
        app.state.context = replace(context, engine=engine, session_factory=session_factory)
        yield proxy
        app.state.context = context
        await engine.dispose()


@pytest.fixture
def short_lock_timeout(monkeypatch):
    monkeypatch.setattr("lapel.database.LOCK_TIMEOUT_SECONDS", 0.05)


@pytest.fixture
def full_upload_directory(context, tmp_path, monkeypatch):
    monkeypatch.setattr(context.settings, "upload_directory", tmp_path / "uploads")
    monkeypatch.setattr(os, "fsync", Mock(side_effect=DISK_FULL_ERROR))
    return context.settings.upload_directory


async def test_requests_are_503_until_the_database_has_restarted(attendee_client, database_proxy):
    await attendee_client.get("/me")

    database_proxy.begin_restart()
    dropped_response = await attendee_client.get("/me")
    refused_response = await attendee_client.get("/me")
    database_proxy.finish_restart()

    assert (dropped_response.status_code, refused_response.status_code) == (503, 503)
    assert (await attendee_client.get("/me")).status_code == 200


async def test_charge_during_a_database_restart_gets_its_seat(
    context, attendee_client, gateway, hold, database_proxy, advance_clock
):
    async with suspend_payment(gateway, post_payment(attendee_client, hold)) as payment_task:
        database_proxy.begin_restart()
    database_proxy.finish_restart()

    advance_clock(minutes=2)
    await reconcile_payments(context)

    assert payment_task.result().json()["code"] == "payment_pending"
    assert await fetch_status(attendee_client, hold) == "confirmed"
    assert read_charges(gateway) == [24900]


@pytest.mark.parametrize("condition", ["deadlock_detected", "serialization_failure", "disk_full"])
async def test_transient_database_error_is_503(anonymous_client, monkeypatch, condition):
    failing_statement = text(f"DO $$ BEGIN RAISE {condition}; END $$")
    monkeypatch.setattr(health_router, "select", Mock(return_value=failing_statement))

    response = await anonymous_client.get("/health")

    assert response.status_code == 503


async def test_request_that_cannot_get_a_lock_is_503(
    db, attendee_client, short_lock_timeout, database_proxy
):
    await db.execute(text("SELECT FROM users FOR UPDATE"))

    response = await attendee_client.put("/me", json={"name": "Amara Okafor"})

    assert response.status_code == 503


async def test_image_on_a_full_disk_leaves_no_file(staff_client, full_upload_directory):
    response = await staff_client.post("/staff/images", files={"file": create_image_bytes()})

    assert (response.status_code, response.json()["code"]) == (503, "storage_full")
    assert list(full_upload_directory.glob("*/*")) == []


async def test_presentation_on_a_full_disk_leaves_no_file(db, staff_client, full_upload_directory):
    session = await create_session(db)

    response = await staff_client.post(
        f"/staff/sessions/{session.id}/presentations",
        files={"file": create_pdf_bytes()},
        data={"title": "Slides"},
    )

    assert (response.status_code, response.json()["code"]) == (503, "storage_full")
    assert list(full_upload_directory.glob("*/*")) == []


async def test_upload_that_cannot_be_buffered_is_503(staff_client, monkeypatch):
    monkeypatch.setattr(SpooledTemporaryFile, "write", Mock(side_effect=DISK_FULL_ERROR))

    response = await staff_client.post("/staff/images", files={"file": create_image_bytes()})

    assert (response.status_code, response.json()["code"]) == (503, "storage_full")
