"""Requests that were authenticated before an account's deletion, and run in parallel with it."""

import asyncio
from uuid import UUID

from sqlalchemy import func, select

from lapel.account_deletion.service import delete_account, delete_account_by_email
from lapel.accounts.staff_accounts import require_not_last_staff
from lapel.registrations.locking import lock_users
from lapel.registrations.models import Ticket, WaitlistEntry
from lapel.registrations.schemas import RegistrationRequest
from lapel.registrations.service import create_registration
from tests.support.checkout import (
    GUEST,
    buy_tickets,
    post_registration,
    wait_until_blocked,
)
from tests.support.factories import create_ticket, create_ticket_type, create_user

# Users are locked by ascending id.
LOWEST_ID = UUID(int=1)


async def send_during_deletion(db, user, request):
    """Commit the deletion of `user` once `request` waits for it, and return the response."""
    await delete_account(db, user, erases_messages=False)
    await db.flush()
    task = asyncio.create_task(request)
    await wait_until_blocked(db)
    await db.commit()
    return await task


async def count_rows(db, model):
    return await db.scalar(select(func.count()).select_from(model))


async def test_registration_is_refused(db, attendee, attendee_client):
    request = post_registration(attendee_client, await create_ticket_type(db, price_cents=0))

    response = await send_during_deletion(db, attendee, request)

    assert (response.status_code, await count_rows(db, Ticket)) == (401, 0)


async def test_deletion_erases_a_registration_that_started_first(db, attendee, attendee_client):
    ticket_type = await create_ticket_type(db, price_cents=0)
    await create_registration(
        db, attendee, RegistrationRequest(ticket_type_id=ticket_type.id, quantity=1)
    )

    deletion = asyncio.create_task(attendee_client.delete("/me"))
    await wait_until_blocked(db)
    await db.commit()
    (await deletion).raise_for_status()

    rows = await db.execute(select(Ticket.holder_name, Ticket.holder_email, Ticket.status))
    assert rows.all() == [("Deleted user", None, "cancelled")]


async def test_joining_a_waitlist_is_refused(db, attendee, attendee_client):
    ticket_type = await create_ticket_type(db, capacity=1, sold=1)
    request = attendee_client.put(f"/ticket-types/{ticket_type.id}/waitlist")

    response = await send_during_deletion(db, attendee, request)

    assert (response.status_code, await count_rows(db, WaitlistEntry)) == (401, 0)


async def test_transfer_of_a_guest_seat_is_refused(db, attendee, attendee_client):
    order = await buy_tickets(attendee_client, await create_ticket_type(db), quantity=2)
    request = attendee_client.post(f"/tickets/{order['tickets'][1]['id']}/transfer", json=GUEST)

    response = await send_during_deletion(db, attendee, request)

    assert response.status_code == 401


async def test_transfer_is_not_assigned_to_the_deleted_recipient(
    db, attendee, attendee_client, member
):
    ticket = await create_ticket(db, attendee)
    recipient = {"name": member.name, "email": member.email}
    request = attendee_client.post(f"/tickets/{ticket.id}/transfer", json=recipient)

    response = await send_during_deletion(db, member, request)

    assert (response.status_code, await db.scalar(select(Ticket.holder_user_id))) == (200, None)


async def test_issued_ticket_is_not_assigned_to_the_deleted_holder(db, member, staff_client):
    ticket_type = await create_ticket_type(db)
    holder = {"name": member.name, "email": member.email}
    body = holder | {"ticketTypeId": str(ticket_type.id), "isComplimentary": True}

    response = await send_during_deletion(
        db, member, staff_client.post("/staff/tickets", json=body)
    )

    assert (response.status_code, await db.scalar(select(Ticket.holder_user_id))) == (201, None)


async def test_transfer_to_staff_does_not_deadlock(create_client, db, staff_user):
    sender = await create_user(db, id=LOWEST_ID)
    ticket, client = await create_ticket(db, sender), await create_client(sender)
    recipient = {"name": staff_user.name, "email": staff_user.email}
    await require_not_last_staff(db, sender.id)

    transfer = asyncio.create_task(client.post(f"/tickets/{ticket.id}/transfer", json=recipient))
    await wait_until_blocked(db)
    await delete_account(db, sender, erases_messages=False)
    await db.commit()

    assert (await transfer).status_code == 401


async def test_deletion_by_email_does_not_deadlock_with_a_transfer(attendee, context, db):
    async def commit_deletion():
        async with context.session_factory.begin() as other_db:
            await delete_account_by_email(other_db, attendee.email, erases_messages=False)

    sender = await create_user(db, id=LOWEST_ID, has_staff_role=True)
    await lock_users(db, sender, recipient_email=None)

    deletion = asyncio.create_task(commit_deletion())
    await wait_until_blocked(db)
    await lock_users(db, sender, attendee.email)
    await db.commit()
    await deletion

    await db.refresh(attendee)
    assert attendee.deleted_at is not None
