"""Requests and checks that the registration and checkout tests share."""

import asyncio
from contextlib import asynccontextmanager
from datetime import timedelta
from unittest.mock import patch

from sqlalchemy import select, text

from dev.fake_gateway import APPROVED_TOKEN
from lapel.clock import get_current_time
from lapel.events.models import TicketType
from tests.support.factories import create_event, create_ticket_type, update_organization

PAYMENT_INSTRUCTIONS = "Transfer to account 12345678."
GUEST = {"name": "Ben Adeyemi", "email": "ben@example.org"}
BUYER_AND_GUEST = {"quantity": 2, "attendees": [{"name": "Noor Haddad"}, GUEST]}


async def create_refundable_ticket_type(db, **overrides):
    event = await create_event(db, refund_deadline=get_current_time() + timedelta(days=20))
    return await create_ticket_type(db, event, **overrides)


async def create_invoice_ticket_type(db, **event_overrides):
    await update_organization(db, payment_instructions=PAYMENT_INSTRUCTIONS)
    event = await create_event(db, allows_invoice=True, **event_overrides)
    return await create_ticket_type(db, event)


async def post_registration(client, ticket_type, **fields):
    body = {"ticketTypeId": str(ticket_type.id), "quantity": 1} | fields
    return await client.post("/registrations", json=body)


async def create_registration(client, ticket_type, **fields):
    return (await post_registration(client, ticket_type, **fields)).raise_for_status().json()


async def post_payment(client, registration, payment_token=APPROVED_TOKEN):
    url = f"/registrations/{registration['id']}/payments"
    return await client.post(url, json={"paymentToken": payment_token})


async def pay_dues(client, tier=None, payment_token=APPROVED_TOKEN):
    body = {"paymentToken": payment_token, "tierId": tier and str(tier.id)}
    return await client.post("/me/membership/payments", json=body)


async def buy_tickets(client, ticket_type, **fields):
    registration = await create_registration(client, ticket_type, **fields)
    return (await post_payment(client, registration)).raise_for_status().json()


async def create_invoiced_registration(client, ticket_type):
    registration = await create_registration(client, ticket_type)
    response = await client.post(f"/registrations/{registration['id']}/invoice")
    return response.raise_for_status().json()


async def fetch_status(client, registration):
    return (await client.get(f"/registrations/{registration['id']}")).json()["status"]


async def fetch_tickets(client):
    events = (await client.get("/me/tickets")).raise_for_status().json()["events"]
    return [ticket for event in events for ticket in event["tickets"]]


async def fetch_ticket_option(client, ticket_type):
    response = await client.get(f"/events/{ticket_type.event_id}/registration-options")
    options = response.raise_for_status().json()["ticketTypes"]
    return next(option for option in options if option["id"] == str(ticket_type.id))


async def fetch_sold_count(db, ticket_type):
    return await db.scalar(select(TicketType.sold).where(TicketType.id == ticket_type.id))


def read_charges(gateway):
    return [int(path.read_text()) for path in gateway.record_directory.glob("*.charge")]


def read_refunds(gateway):
    return [int(path.read_text()) for path in gateway.record_directory.glob("*.refund")]


@asynccontextmanager
async def suspend_payment(gateway, request):
    """Yield the task of `request`, which is suspended in its gateway call until the block ends."""
    has_started, can_finish = asyncio.Event(), asyncio.Event()
    create_payment = gateway.create_payment

    async def create_suspended_payment(*arguments):
        has_started.set()
        await can_finish.wait()
        return await create_payment(*arguments)

    with patch.object(gateway, "create_payment", create_suspended_payment):
        task = asyncio.create_task(request)
        await asyncio.wait_for(has_started.wait(), timeout=30)
    try:
        yield task
    finally:
        can_finish.set()
        await asyncio.wait([task])


async def wait_until_blocked(db):
    """Return once another connection waits for a lock that `db` holds."""
    statement = text(
        "SELECT 1 FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
    )
    async with asyncio.timeout(30):
        while not await db.scalar(statement):
            continue
