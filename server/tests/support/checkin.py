"""Requests that the check-in tests share."""

from uuid import uuid4


async def scan_ticket(client, ticket, **fields):
    body = {"eventId": str(ticket.event_id), "ticketCode": ticket.ticket_code} | fields
    return (await client.post("/checkin", json=body)).raise_for_status().json()


def build_queued_scan(ticket, scanned_at, **fields):
    defaults = {"scanId": uuid4().hex, "ticketCode": ticket.ticket_code, "scannedAt": scanned_at}
    return defaults | fields


async def send_batch(client, event, *scans):
    response = await client.post("/checkin/batch", json={"eventId": str(event.id), "scans": scans})
    return response.raise_for_status().json()


async def fetch_ticket_list(client, event, **params):
    response = await client.get(f"/checkin/events/{event.id}/tickets", params=params)
    return response.raise_for_status().json()


async def fetch_checkin_times(client, event):
    return [ticket["checkedInAt"] for ticket in (await fetch_ticket_list(client, event))["items"]]


async def fetch_conflicts(client, event):
    response = await client.get(f"/checkin/events/{event.id}/conflicts")
    return response.raise_for_status().json()["items"]
