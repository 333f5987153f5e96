from datetime import datetime, timedelta

import pytest

from lapel.clock import get_current_time
from lapel.registrations.jobs import release_expired_holds
from lapel.registrations.seats import change_capacity
from tests.support.checkout import (
    create_registration,
    fetch_sold_count,
    fetch_ticket_option,
    post_registration,
)
from tests.support.factories import create_event, create_ticket_type, create_user


@pytest.fixture
async def event(db):
    return await create_event(db, starts_at=get_current_time() + timedelta(days=3))


@pytest.fixture
async def ticket_type(db, event):
    return await create_ticket_type(db, event, capacity=1)


@pytest.fixture
def waitlist_url(ticket_type):
    return f"/ticket-types/{ticket_type.id}/waitlist"


@pytest.fixture
async def hold(attendee_client, ticket_type):
    return await create_registration(attendee_client, ticket_type)


@pytest.fixture
async def waiting_clients(db, create_client, member_client, hold, waitlist_url):
    clients = [member_client, await create_client(await create_user(db))]
    for client in clients:
        (await client.put(waitlist_url)).raise_for_status()
    return clients


@pytest.fixture
async def freed_seat(attendee_client, hold, waiting_clients):
    await attendee_client.delete(f"/registrations/{hold['id']}")


async def fetch_entries(clients, ticket_type):
    return [(await fetch_ticket_option(client, ticket_type))["waitlistEntry"] for client in clients]


async def fetch_remaining_counts(clients, ticket_type):
    return [
        (await fetch_ticket_option(client, ticket_type))["remainingCount"] for client in clients
    ]


async def test_waitlist_is_refused_while_seats_remain(member_client, waitlist_url):
    response = await member_client.put(waitlist_url)

    assert response.json()["code"] == "seats_available"


async def test_joining_again_keeps_the_position(ticket_type, waiting_clients, waitlist_url):
    await waiting_clients[0].put(waitlist_url)

    entries = await fetch_entries(waiting_clients, ticket_type)
    assert [entry["position"] for entry in entries] == [1, 2]


async def test_freed_seat_is_offered_to_the_first_entry(ticket_type, waiting_clients, freed_seat):
    assert await fetch_remaining_counts(waiting_clients, ticket_type) == [1, 0]


async def test_offer_is_mailed(member, inbox, freed_seat):
    [message] = await inbox.fetch_messages(member.email)

    assert message["Subject"] == "A seat opened up at Annual Summit"


async def test_newcomer_cannot_take_an_offered_seat(staff_client, ticket_type, freed_seat):
    response = await post_registration(staff_client, ticket_type)

    assert response.status_code == 409


async def test_expired_hold_goes_to_the_waitlist_before_a_newcomer(
    staff_client, ticket_type, waiting_clients, advance_clock
):
    advance_clock(minutes=15)

    option = await fetch_ticket_option(staff_client, ticket_type)
    response = await post_registration(staff_client, ticket_type)

    assert (option["remainingCount"], response.status_code) == (0, 409)


async def test_registration_uses_the_offered_seat(db, ticket_type, waiting_clients, freed_seat):
    response = await post_registration(waiting_clients[0], ticket_type)

    assert response.status_code == 201
    assert await fetch_sold_count(db, ticket_type) == 1


async def test_sold_out_request_keeps_the_offer(ticket_type, waiting_clients, freed_seat):
    await post_registration(waiting_clients[0], ticket_type, quantity=2)

    assert await fetch_remaining_counts(waiting_clients, ticket_type) == [1, 0]


@pytest.mark.parametrize(("hours", "expected_counts"), [(23, [1, 0]), (24, [0, 1])])
async def test_offer_passes_on_after_24_hours(
    context, ticket_type, waiting_clients, freed_seat, advance_clock, hours, expected_counts
):
    advance_clock(hours=hours)

    await release_expired_holds(context)

    assert await fetch_remaining_counts(waiting_clients, ticket_type) == expected_counts


async def test_declined_offer_passes_on(ticket_type, waiting_clients, waitlist_url, freed_seat):
    await waiting_clients[0].delete(waitlist_url)

    assert await fetch_remaining_counts(waiting_clients, ticket_type) == [0, 1]


async def test_offer_ends_when_the_event_starts(
    context, event, ticket_type, waiting_clients, advance_clock
):
    advance_clock(days=2, hours=20)

    await release_expired_holds(context)

    entry, _ = await fetch_entries(waiting_clients, ticket_type)
    assert datetime.fromisoformat(entry["offerExpiresAt"]) == event.starts_at


async def test_unclaimed_seat_goes_on_sale_when_the_event_starts(
    staff_client, ticket_type, freed_seat, advance_clock
):
    advance_clock(days=3)

    response = await post_registration(staff_client, ticket_type)

    assert response.status_code == 201


async def test_added_capacity_is_offered_to_the_waitlist(db, ticket_type, waiting_clients):
    await change_capacity(db, ticket_type.id, 2)
    await db.commit()

    assert await fetch_remaining_counts(waiting_clients, ticket_type) == [1, 0]


async def test_offer_of_a_suspended_user_passes_on(
    staff_client, member, ticket_type, waiting_clients, freed_seat
):
    await staff_client.put(f"/staff/members/{member.id}/suspension")

    assert await fetch_remaining_counts(waiting_clients[1:], ticket_type) == [1]


async def test_waitlist_closes_when_the_event_starts(
    db, member_client, ticket_type, waitlist_url, advance_clock
):
    ticket_type.sold = 1
    await db.commit()
    advance_clock(days=3)

    response = await member_client.put(waitlist_url)

    assert response.status_code == 422


async def test_offer_can_be_used_after_the_sale_period(
    db, ticket_type, waiting_clients, freed_seat
):
    ticket_type.sales_end_at = get_current_time()
    await db.commit()

    response = await post_registration(waiting_clients[0], ticket_type)

    assert response.status_code == 201
