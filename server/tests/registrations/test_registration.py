import asyncio
import re
from collections import Counter
from datetime import timedelta

import pytest

from lapel.clock import get_current_time
from lapel.registrations.ticket_codes import normalize_ticket_code
from tests.support.checkout import (
    GUEST,
    create_registration,
    fetch_sold_count,
    post_payment,
    post_registration,
)
from tests.support.factories import create_event, create_membership, create_ticket_type, create_user

HOUR = timedelta(hours=1)


async def test_free_registration_is_confirmed_at_once(db, attendee_client):
    ticket_type = await create_ticket_type(db, price_cents=0)

    registration = await create_registration(attendee_client, ticket_type)

    assert registration["status"] == "confirmed"


async def test_server_computes_the_total(db, attendee_client):
    ticket_type = await create_ticket_type(db, price_cents=24900)

    registration = await create_registration(attendee_client, ticket_type, quantity=3, totalCents=1)

    assert (registration["status"], registration["totalCents"]) == ("pending_payment", 74700)


async def test_each_seat_has_its_own_code(db, attendee_client):
    ticket_type = await create_ticket_type(db)

    registration = await create_registration(attendee_client, ticket_type, quantity=5)

    codes = [ticket["ticketCode"] for ticket in registration["tickets"]]
    assert len(set(codes)) == 5
    assert all(re.fullmatch("[0-9A-HJKMNP-TV-Z]{12}", code) for code in codes)
    assert registration["ticketCode"] == codes[0]


def test_code_is_accepted_in_any_case_and_grouping():
    assert normalize_ticket_code(" 7kq2-m9xd 4tvb") == "7KQ2M9XD4TVB"


@pytest.mark.parametrize(("price_cents", "quantity"), [(100, 0), (100, 6), (0, 2)])
async def test_quantity_is_limited(db, attendee_client, price_cents, quantity):
    ticket_type = await create_ticket_type(db, price_cents=price_cents)

    response = await post_registration(attendee_client, ticket_type, quantity=quantity)

    assert list(response.json()["fieldErrors"]) == ["quantity"]


async def test_more_attendees_than_seats_are_refused(db, attendee_client):
    ticket_type = await create_ticket_type(db)

    response = await post_registration(attendee_client, ticket_type, attendees=[GUEST, GUEST])

    assert response.status_code == 422


async def test_free_ticket_cannot_go_to_a_guest(db, attendee_client):
    ticket_type = await create_ticket_type(db, price_cents=0)

    response = await post_registration(attendee_client, ticket_type, attendees=[GUEST])

    assert response.json()["code"] == "free_ticket_limit"


@pytest.mark.parametrize(("price_cents", "code"), [(0, "already_registered"), (100, "hold_exists")])
async def test_second_registration_for_an_event_is_refused(db, attendee_client, price_cents, code):
    event = await create_event(db)
    first_type = await create_ticket_type(db, event, price_cents=price_cents)
    second_type = await create_ticket_type(db, event, price_cents=price_cents)
    await create_registration(attendee_client, first_type)

    response = await post_registration(attendee_client, second_type)

    assert (response.status_code, response.json()["code"]) == (422, code)


async def test_hold_does_not_block_a_free_registration(db, attendee_client):
    event = await create_event(db)
    await create_registration(attendee_client, await create_ticket_type(db, event))
    free_type = await create_ticket_type(db, event, price_cents=0)

    response = await post_registration(attendee_client, free_type)

    assert response.status_code == 201


@pytest.mark.parametrize("price_cents", [0, 100])
async def test_simultaneous_repeats_take_one_seat(db, attendee_client, price_cents):
    ticket_type = await create_ticket_type(db, price_cents=price_cents)

    responses = await asyncio.gather(
        *(post_registration(attendee_client, ticket_type) for _ in range(4))
    )

    assert Counter(response.status_code for response in responses) == {201: 1, 422: 3}
    assert await fetch_sold_count(db, ticket_type) == 1


async def test_quantity_above_the_remaining_count_is_sold_out(db, attendee_client):
    ticket_type = await create_ticket_type(db, capacity=3, sold=2)

    response = await post_registration(attendee_client, ticket_type, quantity=2)

    assert (response.status_code, response.json()["message"]) == (409, "Sold out")


async def test_200_buyers_for_50_seats_get_exactly_50(db, create_client):
    ticket_type = await create_ticket_type(db, capacity=50)
    clients = [await create_client(await create_user(db)) for _ in range(200)]

    responses = await asyncio.gather(
        *(post_registration(client, ticket_type) for client in clients)
    )

    assert Counter(response.status_code for response in responses) == {201: 50, 409: 150}
    assert await fetch_sold_count(db, ticket_type) == 50


@pytest.mark.parametrize(("days_past_expiry", "status_code"), [(0, 201), (30, 201), (31, 403)])
async def test_member_ticket_needs_an_active_or_grace_membership(
    db, attendee, attendee_client, days_past_expiry, status_code
):
    expiry_date = get_current_time().date() - timedelta(days=days_past_expiry)
    await create_membership(db, attendee, expiry_date=expiry_date)
    ticket_type = await create_ticket_type(db, member_only=True)

    response = await post_registration(attendee_client, ticket_type)

    assert response.status_code == status_code


async def test_guest_of_a_member_needs_no_membership(db, member_client):
    ticket_type = await create_ticket_type(db, member_only=True)
    registration = await create_registration(member_client, ticket_type, attendees=[GUEST])

    response = await post_payment(member_client, registration)

    assert response.json()["status"] == "confirmed"


@pytest.mark.parametrize(("hours_since_start", "status_code"), [(7, 201), (9, 422)])
async def test_registration_closes_when_the_event_ends(
    db, attendee_client, hours_since_start, status_code
):
    starts_at = get_current_time() - hours_since_start * HOUR
    event = await create_event(db, starts_at=starts_at, ends_at=starts_at + 8 * HOUR)

    response = await post_registration(attendee_client, await create_ticket_type(db, event))

    assert response.status_code == status_code


@pytest.mark.parametrize(
    ("column", "offset", "code"),
    [("sales_start_at", HOUR, "sales_not_started"), ("sales_end_at", -HOUR, "sales_ended")],
)
async def test_ticket_outside_its_sale_period_is_refused(db, attendee_client, column, offset, code):
    ticket_type = await create_ticket_type(db, **{column: get_current_time() + offset})

    response = await post_registration(attendee_client, ticket_type)

    assert response.json()["code"] == code


async def test_unpublished_event_is_not_found(db, attendee_client):
    ticket_type = await create_ticket_type(db, await create_event(db, published=False))

    response = await post_registration(attendee_client, ticket_type)

    assert response.status_code == 404


@pytest.mark.parametrize(
    ("method", "suffix"), [("GET", ""), ("DELETE", ""), ("POST", "/invoice"), ("POST", "/payments")]
)
async def test_registration_of_another_user_is_not_found(
    db, attendee_client, member_client, method, suffix
):
    registration = await create_registration(attendee_client, await create_ticket_type(db))

    response = await member_client.request(
        method, f"/registrations/{registration['id']}{suffix}", json={"paymentToken": "token"}
    )

    assert response.status_code == 404


async def test_hold_takes_five_statements_and_locks_the_ticket_type_last(
    db, attendee_client, record_statements
):
    ticket_type = await create_ticket_type(db)

    with record_statements() as statements:
        await create_registration(attendee_client, ticket_type)

    assert len(statements) == 5
    assert statements[-1].startswith("UPDATE ticket_types")
