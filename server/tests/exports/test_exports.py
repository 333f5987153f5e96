import codecs
from datetime import UTC, date, datetime

import pytest

from lapel.payments.gateway import PaymentStatus
from lapel.registrations.models import TicketStatus
from tests.support.checkout import create_invoice_ticket_type, create_invoiced_registration
from tests.support.factories import (
    create_membership,
    create_payment,
    create_refund,
    create_ticket,
    create_tier,
    create_user,
    update_organization,
)
from tests.support.imports import get_counts, post_members
from tests.support.spreadsheets import read_csv_response

INSTANT = datetime(2026, 3, 18, 13, 5, tzinfo=UTC)


async def fetch_attendees(client, event_id):
    return read_csv_response(await client.get(f"/staff/events/{event_id}/attendees.csv"))


async def fetch_payments(client):
    return read_csv_response(await client.get("/staff/payments.csv"))


@pytest.mark.parametrize("name", ["members", "payments", f"events/{'0' * 32}/attendees"])
async def test_only_staff_can_export(member_client, name):
    assert (await member_client.get(f"/staff/{name}.csv")).status_code == 403


async def test_export_starts_with_a_byte_order_mark(staff_client):
    assert (await staff_client.get("/staff/members.csv")).content.startswith(codecs.BOM_UTF8)


async def test_formula_in_a_name_stays_text(db, staff_client):
    await create_user(db, name="=1+1")

    rows = read_csv_response(await staff_client.get("/staff/members.csv"))

    assert "'=1+1" in [row["name"] for row in rows]


async def test_importing_the_member_export_changes_nothing(db, staff_client):
    tier = await create_tier(db, name="+Life  member")
    names = ['=Zoë "Z"; B', "Zoe\u0308\xa0 B", "'@home\nalone", ""]
    memberships = [
        {"member_number": "007"},
        {"expiry_date": None, "start_date": None},
        {"expiry_date": date(2020, 1, 2)},
        {"expiry_date": None, "start_date": None, "is_pending": True},
    ]
    for name, values in zip(names, memberships, strict=True):
        user = await create_user(db, name=name, company=name, phone="+1 202", is_claimed=False)
        await create_membership(db, user, tier, **values)
    export = (await staff_client.get("/staff/members.csv")).content

    report = (await post_members(staff_client, export)).json()

    assert (get_counts(report), report["rowErrors"]) == ((0, 0, 5), [])
    assert (await staff_client.get("/staff/members.csv")).content == export


async def test_check_in_time_is_in_the_time_zone_of_the_event(db, staff_client, attendee):
    ticket = await create_ticket(db, attendee, checked_in_at=INSTANT)

    [row] = await fetch_attendees(staff_client, ticket.event_id)

    assert (row["Name"], row["Checked in at"]) == ("Noor Haddad", "2026-03-18 09:05:00")


async def test_unpaid_seat_shows_its_invoice(db, staff_client, attendee_client):
    ticket_type = await create_invoice_ticket_type(db)
    await create_invoiced_registration(attendee_client, ticket_type)

    [row] = await fetch_attendees(staff_client, ticket_type.event_id)

    assert (row["Status"], row["Price"]) == ("invoiced", "249.00")
    assert row["Invoice reference"]


async def test_cancelled_seat_is_left_out(db, staff_client, attendee):
    ticket = await create_ticket(db, attendee, status=TicketStatus.CANCELLED)

    assert await fetch_attendees(staff_client, ticket.event_id) == []


async def test_refund_follows_its_payment_as_a_negative_number(db, staff_client, attendee):
    payment = await create_payment(db, attendee, amount_cents=24950)
    await create_refund(db, payment, 5000)

    rows = await fetch_payments(staff_client)

    assert [row["Amount"] for row in rows] == ["249.50", "-50.00"]


async def test_payment_uses_the_local_time_and_its_currency_unit(db, staff_client, attendee):
    await update_organization(db, timezone="Asia/Tokyo")
    await create_payment(db, attendee, amount_cents=24950, currency="JPY", paid_at=INSTANT)

    [row] = await fetch_payments(staff_client)

    assert (row["Date"], row["Amount"]) == ("2026-03-18 22:05:00", "24950")


async def test_declined_payment_is_left_out(db, staff_client, attendee):
    await create_payment(db, attendee, status=PaymentStatus.FAILED, paid_at=None)

    assert await fetch_payments(staff_client) == []


async def test_refund_of_a_payment_marked_failed_is_left_out(db, staff_client):
    payment = await create_payment(db, status=PaymentStatus.FAILED, paid_at=None)
    await create_refund(db, payment, 1000)

    assert await fetch_payments(staff_client) == []


async def test_export_reads_its_rows_with_one_statement(staff_client, member, record_statements):
    with record_statements() as statements:
        await staff_client.get("/staff/members.csv")

    assert len(statements) <= 2
