import pytest

from lapel.checkin import ticket_list
from tests.support.checkin import fetch_ticket_list, scan_ticket
from tests.support.factories import create_event, create_ticket
from tests.support.instants import add_days
from tests.support.responses import get_item_values


async def test_update_holds_only_changed_tickets(db, staff_client, attendee, event):
    tickets = [await create_ticket(db, attendee, event, transaction_id=1) for _ in range(2)]
    download = await fetch_ticket_list(staff_client, event)
    await scan_ticket(staff_client, tickets[0])

    update = await fetch_ticket_list(staff_client, event, since=download["syncToken"])

    assert [item["id"] for item in update["items"]] == [str(tickets[0].id)]


async def test_update_holds_a_change_that_committed_after_a_later_one(
    db, staff_client, attendee, event, ticket
):
    other_ticket = await create_ticket(db, attendee, event, transaction_id=1)
    other_ticket.holder_name = "Ben Adeyemi"
    await db.flush()
    await scan_ticket(staff_client, ticket)
    download = await fetch_ticket_list(staff_client, event)
    await db.commit()

    update = await fetch_ticket_list(staff_client, event, since=download["syncToken"])

    assert "Ben Adeyemi" in [item["holderName"] for item in update["items"]]


async def test_token_of_another_cluster_gives_the_whole_list(staff_client, event, ticket):
    update = await fetch_ticket_list(staff_client, event, since=2**70)

    assert len(update["items"]) == 1


async def test_long_list_is_downloaded_in_pages(db, staff_client, attendee, event, monkeypatch):
    monkeypatch.setattr(ticket_list, "DOWNLOAD_PAGE_SIZE", 2)
    tickets = [await create_ticket(db, attendee, event, transaction_id=2**40) for _ in range(3)]

    first_page = await fetch_ticket_list(staff_client, event)
    last_page = await fetch_ticket_list(staff_client, event, cursor=first_page["nextCursor"])

    ticket_ids = [item["id"] for item in first_page["items"] + last_page["items"]]
    assert ticket_ids == sorted(str(ticket.id) for ticket in tickets)


async def test_picker_lists_current_and_upcoming_events(db, staff_client):
    await create_event(db, title="Upcoming")
    await create_event(db, title="In progress", starts_at=add_days(-0.1))
    await create_event(db, title="Past", starts_at=add_days(-2))
    await create_event(db, title="Draft", published=False)
    await create_event(db, title="Cancelled", cancelled_at=add_days(-1))

    response = await staff_client.get("/checkin/events")

    assert get_item_values(response, "title") == ["In progress", "Upcoming"]


@pytest.mark.parametrize(
    ("path", "expected_count"), [("", 2), ("/{id}/tickets", 3), ("/{id}/conflicts", 2)]
)
async def test_statement_count(staff_client, ticket, record_statements, path, expected_count):
    with record_statements() as statements:
        await staff_client.get("/checkin/events" + path.format(id=ticket.event_id))

    assert len(statements) == expected_count
