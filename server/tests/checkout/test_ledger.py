from uuid import uuid4

import pytest

from dev.fake_gateway import DECLINED_TOKEN
from tests.support.checkout import (
    create_invoice_ticket_type,
    create_invoiced_registration,
    create_registration,
    post_payment,
)
from tests.support.factories import create_ticket_type, create_tier, create_user
from tests.support.responses import get_item_values


async def mark_received(client, invoice):
    body = {"purchaseType": invoice["purchaseType"], "purchaseId": invoice["id"]}
    (await client.post("/staff/payments", json=body)).raise_for_status()


async def search_ledger(client, query):
    return (await client.get("/staff/ledger", params={"query": query})).json()["items"]


@pytest.fixture
async def invoices(db, create_client, attendee_client, staff_client):
    """The dues invoice of Tomás Reyes, then the older ticket invoice of Noor Haddad."""
    await create_invoiced_registration(attendee_client, await create_invoice_ticket_type(db))
    applicant_client = await create_client(await create_user(db))
    tier = await create_tier(db)
    await applicant_client.post("/me/membership/invoice", json={"tierId": str(tier.id)})
    return (await staff_client.get("/staff/invoices")).json()["items"]


@pytest.fixture
async def entries(staff_client, invoices):
    """The ledger after both invoices were paid and the ticket was refunded."""
    for invoice in invoices:
        await mark_received(staff_client, invoice)
    await staff_client.post(f"/staff/registrations/{invoices[1]['id']}/cancellation", json={})
    return (await staff_client.get("/staff/ledger")).json()["items"]


async def test_open_invoices_include_dues_and_tickets(invoices):
    summaries = [(invoice["purchaseType"], invoice["amountCents"]) for invoice in invoices]

    assert summaries == [("membership_term", 18000), ("registration", 24900)]


async def test_invoice_is_found_by_name(staff_client, invoices):
    response = await staff_client.get("/staff/invoices", params={"query": "tomas"})

    assert get_item_values(response, "payerName") == ["Tomás Reyes"]


async def test_invoice_is_found_by_a_retyped_reference(staff_client, invoices):
    query = invoices[1]["reference"].lower().replace("-", " ")

    response = await staff_client.get("/staff/invoices", params={"query": query})

    assert get_item_values(response, "payerName") == ["Noor Haddad"]


async def test_start_of_a_name_is_not_read_as_a_reference(staff_client, invoices):
    response = await staff_client.get("/staff/invoices", params={"query": "t"})

    assert get_item_values(response, "payerName") == ["Tomás Reyes"]


async def test_received_invoice_is_no_longer_open(staff_client, invoices):
    await mark_received(staff_client, invoices[0])

    assert get_item_values(await staff_client.get("/staff/invoices"), "id") == [invoices[1]["id"]]


async def test_ledger_lists_payments_and_refunds_newest_first(entries):
    summaries = [(entry["isRefund"], entry["amountCents"]) for entry in entries]

    assert summaries == [(True, 24900), (False, 24900), (False, 18000)]


async def test_ledger_pages_hold_each_entry_once(staff_client, entries):
    first_page = (await staff_client.get("/staff/ledger", params={"limit": 2})).json()

    response = await staff_client.get("/staff/ledger", params={"cursor": first_page["nextCursor"]})

    assert first_page["items"] + response.json()["items"] == entries


async def test_ledger_is_searched_by_payer(staff_client, entries):
    assert await search_ledger(staff_client, "tomas") == entries[2:]


async def test_ticket_reference_finds_the_payment_and_its_refund(staff_client, invoices, entries):
    assert await search_ledger(staff_client, invoices[1]["reference"]) == entries[:2]


async def test_part_of_a_dues_reference_finds_the_payment(staff_client, invoices, entries):
    assert await search_ledger(staff_client, invoices[0]["reference"][-6:].lower()) == entries[2:]


async def test_receipt_number_finds_the_payment(staff_client, entries):
    receipt = (await staff_client.get(f"/payments/{entries[2]['paymentId']}/receipt")).json()

    assert await search_ledger(staff_client, receipt["receiptNumber"]) == entries[2:]


async def test_payment_id_finds_the_payment(staff_client, entries):
    assert await search_ledger(staff_client, entries[2]["paymentId"]) == entries[2:]


async def test_ledger_entry_has_its_invoice_reference(invoices, entries):
    assert entries[2]["invoiceReference"] == invoices[0]["reference"]


async def test_ledger_omits_declined_payments(db, staff_client, attendee_client):
    registration = await create_registration(attendee_client, await create_ticket_type(db))

    await post_payment(attendee_client, registration, DECLINED_TOKEN)

    assert get_item_values(await staff_client.get("/staff/ledger"), "id") == []


async def test_manual_refund_is_listed_until_it_is_returned(staff_client, entries):
    url = "/staff/ledger?kind=to_return"
    [refund_id] = get_item_values(await staff_client.get(url), "id")

    await staff_client.post(f"/staff/refunds/{refund_id}/return")

    assert get_item_values(await staff_client.get(url), "id") == []


@pytest.mark.parametrize("url", ["/staff/invoices", "/staff/ledger"])
async def test_list_takes_three_statements(staff_client, invoices, record_statements, url):
    await mark_received(staff_client, invoices[0])

    with record_statements() as statements:
        await staff_client.get(url)

    assert len(statements) == 3


@pytest.mark.parametrize(
    "route",
    [
        "GET /staff/invoices",
        "GET /staff/ledger",
        "POST /staff/payments",
        "POST /staff/refunds/{id}/return",
    ],
)
async def test_payments_are_for_staff_only(attendee_client, route):
    response = await attendee_client.request(*route.format(id=uuid4()).split())

    assert response.status_code == 403
