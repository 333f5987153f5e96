import pytest

from lapel.errors import InvalidInputError
from lapel.registrations.jobs import release_expired_holds
from lapel.registrations.seats import change_capacity
from tests.support.checkout import (
    create_registration,
    fetch_sold_count,
    fetch_status,
    fetch_ticket_option,
    post_payment,
    post_registration,
)
from tests.support.factories import create_ticket_type


@pytest.fixture
async def ticket_type(db):
    return await create_ticket_type(db, capacity=1)


@pytest.fixture
async def hold(attendee_client, ticket_type):
    return await create_registration(attendee_client, ticket_type)


@pytest.mark.parametrize(
    ("minutes", "status", "sold_count"), [(14, "pending_payment", 1), (15, "cancelled", 0)]
)
async def test_job_releases_a_hold_after_15_minutes(
    db, context, attendee_client, ticket_type, hold, advance_clock, minutes, status, sold_count
):
    advance_clock(minutes=minutes)

    await release_expired_holds(context)

    assert await fetch_status(attendee_client, hold) == status
    assert await fetch_sold_count(db, ticket_type) == sold_count


async def test_expired_hold_does_not_cause_sold_out(
    member_client, ticket_type, hold, advance_clock
):
    advance_clock(minutes=15)

    response = await post_registration(member_client, ticket_type)

    assert response.status_code == 201


async def test_expired_hold_counts_as_remaining(member_client, ticket_type, hold, advance_clock):
    advance_clock(minutes=15)

    option = await fetch_ticket_option(member_client, ticket_type)

    assert option["remainingCount"] == 1


async def test_buyer_registers_again_after_expiry(
    attendee_client, ticket_type, hold, advance_clock
):
    advance_clock(minutes=15)

    response = await post_registration(attendee_client, ticket_type)

    assert response.status_code == 201


async def test_repeated_cancellation_frees_the_seat_once(db, attendee_client, ticket_type, hold):
    await attendee_client.delete(f"/registrations/{hold['id']}")

    response = await attendee_client.delete(f"/registrations/{hold['id']}")

    assert response.status_code == 204
    assert await fetch_sold_count(db, ticket_type) == 0


async def test_paid_registration_is_not_cancelled_as_a_hold(attendee_client, hold):
    await post_payment(attendee_client, hold)

    response = await attendee_client.delete(f"/registrations/{hold['id']}")

    assert response.json()["code"] == "already_paid"


async def test_capacity_cannot_go_below_sold(db, ticket_type, hold):
    with pytest.raises(InvalidInputError, match="at least 1"):
        await change_capacity(db, ticket_type.id, 0)
