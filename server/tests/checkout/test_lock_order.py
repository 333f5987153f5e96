"""Parallel requests on shared rows. PostgreSQL reports a wrong lock order as a deadlock."""

import asyncio

from lapel.registrations.jobs import release_expired_holds
from lapel.registrations.locking import lock_event
from tests.support.checkout import (
    GUEST,
    create_refundable_ticket_type,
    fetch_sold_count,
    post_payment,
    post_registration,
    wait_until_blocked,
)
from tests.support.factories import create_user
from tests.support.seat_invariants import assert_invariants


async def run_buyer(context, client, ticket_type):
    response = await post_registration(client, ticket_type, quantity=2)
    if response.is_error:
        await client.put(f"/ticket-types/{ticket_type.id}/waitlist")
        await release_expired_holds(context)
        await post_registration(client, ticket_type)
        await client.delete(f"/ticket-types/{ticket_type.id}/waitlist")
        return
    first_ticket, second_ticket = response.json()["tickets"]
    await post_payment(client, response.json())
    await asyncio.gather(
        client.post(f"/tickets/{first_ticket['id']}/cancellation"),
        client.post(f"/tickets/{second_ticket['id']}/transfer", json=GUEST),
    )


async def test_event_cancellation_during_a_sale_keeps_the_invariants(
    db, context, create_client, staff_client
):
    ticket_type = await create_refundable_ticket_type(db, capacity=16)
    clients = [await create_client(await create_user(db)) for _ in range(12)]
    tasks = [asyncio.create_task(run_buyer(context, client, ticket_type)) for client in clients]
    await asyncio.wait(tasks, return_when=asyncio.FIRST_COMPLETED)

    url = f"/staff/events/{ticket_type.event_id}/cancellation"
    await asyncio.gather(staff_client.post(url, json={}), *tasks)

    await assert_invariants(context, ticket_type.event_id)
    assert await fetch_sold_count(db, ticket_type) == 0


async def test_sale_locks_the_user_before_the_event(db, attendee, attendee_client):
    ticket_type = await create_refundable_ticket_type(db)
    await db.refresh(attendee, with_for_update=True)
    request = asyncio.create_task(post_registration(attendee_client, ticket_type))
    await wait_until_blocked(db)

    await lock_event(db, ticket_type.event_id)
    await db.commit()

    assert (await request).status_code == 201
