import json
import logging
from io import StringIO
from unittest.mock import AsyncMock, Mock

import httpx2
import pytest
from sqlalchemy.exc import IntegrityError

from dev.fake_gateway import APPROVED_TOKEN
from lapel.http import health_router
from lapel.logs import JsonFormatter
from tests.support.checkout import post_payment
from tests.support.factories import create_user

logger = logging.getLogger("lapel")


@pytest.fixture
def log_stream(caplog):
    caplog.set_level(logging.INFO, logger.name)
    handler = logging.StreamHandler(StringIO())
    handler.setFormatter(JsonFormatter())
    logger.addHandler(handler)
    yield handler.stream
    logger.removeHandler(handler)


async def test_request_is_logged_by_its_route_template(anonymous_client, log_stream):
    await anonymous_client.get("/staff/events/123?query=amara")

    entry = json.loads(log_stream.getvalue())
    assert (entry["route"], entry["status"]) == ("/staff/events/{event_id}", 401)


async def test_response_has_the_logged_request_id(anonymous_client, log_stream):
    response = await anonymous_client.get("/health")

    assert response.headers["X-Request-ID"] == json.loads(log_stream.getvalue())["request_id"]


async def test_internal_error_has_the_logged_request_id(app, context, log_stream, monkeypatch):
    monkeypatch.setattr(health_router, "select", Mock(side_effect=RuntimeError))
    client = httpx2.AsyncClient(transport=httpx2.ASGITransport(app, raise_app_exceptions=False))

    response = await client.get(f"{context.settings.public_url}/health")

    entry = json.loads(log_stream.getvalue())
    assert (entry["status"], entry["request_id"]) == (500, response.headers["X-Request-ID"])


async def test_database_error_is_logged_without_its_row(db, attendee, log_stream):
    email = attendee.email
    with pytest.raises(IntegrityError) as error:
        await create_user(db, email=email)

    logger.error("Insertion failed", exc_info=error.value)

    assert "uq_users_email" in log_stream.getvalue()
    assert email not in log_stream.getvalue()


async def test_gateway_error_is_logged_without_the_token(
    attendee_client, gateway, hold, log_stream
):
    gateway.create_payment = AsyncMock(side_effect=ValueError(APPROVED_TOKEN))

    await post_payment(attendee_client, hold)

    assert "ValueError" in log_stream.getvalue()
    assert APPROVED_TOKEN not in log_stream.getvalue()
