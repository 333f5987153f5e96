import pytest

from lapel.clock import get_current_time
from lapel.registrations.models import TicketStatus
from tests.support.factories import create_connection, create_event, create_ticket, create_user
from tests.support.responses import get_item_values


@pytest.fixture
async def event(db):
    return await create_event(db)


@pytest.fixture
async def viewer(db, event):
    user = await create_user(db, name="Amara Okafor", interests=["tax", "risk"])
    await create_ticket(db, user, event)
    return user


@pytest.fixture
async def client(create_client, viewer):
    return await create_client(viewer)


@pytest.fixture
def add_attendee(db, event):
    async def add_attendee(name, interests=(), **overrides):
        user = await create_user(db, name=name, interests=list(interests))
        await create_ticket(db, user, event, **{"is_listed": True} | overrides)
        return user

    return add_attendee


async def list_names(client, event, **params):
    return get_item_values(await client.get(f"/events/{event.id}/attendees", params=params), "name")


@pytest.mark.parametrize("resource", ["attendees", "attendee-listing"])
async def test_list_requires_ticket(event, member_client, resource):
    response = await member_client.get(f"/events/{event.id}/{resource}")

    assert (response.status_code, response.json()["code"]) == (403, "ticket_required")


@pytest.mark.parametrize(
    "overrides",
    [{"is_listed": False}, {"status": TicketStatus.CANCELLED}, {"status": TicketStatus.HELD}],
)
async def test_listing_requires_opt_in_and_valid_ticket(event, client, add_attendee, overrides):
    await add_attendee("Ada", **overrides)

    assert await list_names(client, event) == []


async def test_holder_of_two_seats_is_listed_once(db, event, client, add_attendee):
    await create_ticket(db, await add_attendee("Ada"), event, is_listed=True)

    assert await list_names(client, event) == ["Ada"]


async def test_attendees_are_ranked_by_shared_interests(event, client, add_attendee):
    await add_attendee("Ada", ["audit"])
    await add_attendee("Ben", ["tax", "audit"])
    await add_attendee("Cy", ["risk", "tax"])

    response = await client.get(f"/events/{event.id}/attendees")

    assert get_item_values(response, "sharedInterests") == [["risk", "tax"], ["tax"], []]


async def test_next_page_continues_ranking(event, client, add_attendee):
    await add_attendee("Ada")
    await add_attendee("Ben", ["tax"])
    await add_attendee("Cy", ["tax"])

    first_page = (await client.get(f"/events/{event.id}/attendees?limit=1")).json()

    assert await list_names(client, event, cursor=first_page["nextCursor"]) == ["Cy", "Ada"]


async def test_query_filters_attendees(event, client, add_attendee):
    await add_attendee("Ada")
    await add_attendee("Ben")

    assert await list_names(client, event, query="be") == ["Ben"]


async def test_contacts_only_filters_attendees(db, event, viewer, client, add_attendee):
    await create_connection(db, viewer, await add_attendee("Ada"))
    await create_connection(db, await add_attendee("Ben"), viewer)

    assert await list_names(client, event, contactsOnly=True) == ["Ada"]


async def test_counts_exclude_unlisted_contact(db, event, viewer, client, add_attendee):
    await create_connection(db, viewer, await add_attendee("Ada"))
    await create_connection(db, viewer, await add_attendee("Ben", is_listed=False))
    await add_attendee("Cy")

    response = await client.get(f"/events/{event.id}/attendee-listing")

    assert response.json() == {"isListed": False, "attendeeCount": 2, "contactCount": 1}


async def test_holder_of_two_seats_is_counted_once(db, event, client, add_attendee):
    await create_ticket(db, await add_attendee("Ada"), event, is_listed=True)

    response = await client.get(f"/events/{event.id}/attendee-listing")

    assert response.json()["attendeeCount"] == 1


@pytest.mark.parametrize("column_name", ["suspended_at", "deleted_at"])
async def test_inactive_holder_is_not_counted(db, event, client, column_name):
    holder = await create_user(db, **{column_name: get_current_time()})
    await create_ticket(db, holder, event, is_listed=True)

    response = await client.get(f"/events/{event.id}/attendee-listing")

    assert response.json()["attendeeCount"] == 0


@pytest.mark.parametrize("is_listed", [True, False])
async def test_holder_changes_own_listing(event, client, create_client, add_attendee, is_listed):
    holder_client = await create_client(await add_attendee("Ada", is_listed=not is_listed))

    await holder_client.put(f"/events/{event.id}/attendee-listing", json={"isListed": is_listed})

    assert ("Ada" in await list_names(client, event)) == is_listed


async def test_list_takes_three_statements(event, client, add_attendee, record_statements):
    await add_attendee("Ada")
    await add_attendee("Ben")

    with record_statements() as statements:
        await list_names(client, event)

    assert len(statements) == 3
