from datetime import timedelta

import pytest

from lapel.clock import get_current_time
from tests.support.factories import create_connection, create_event, create_ticket, create_user
from tests.support.responses import get_item_values


@pytest.fixture
def add_contact(db, member):
    async def add_contact(name="Tomás Reyes", company=None, **overrides):
        contact = await create_user(db, name=name, company=company)
        return await create_connection(db, member, contact, **overrides)

    return add_contact


async def list_names(client, **params):
    contacts = get_item_values(await client.get("/connections", params=params), "contact")
    return [contact["name"] for contact in contacts]


async def get_overview(client):
    return (await client.get("/connections/overview")).raise_for_status().json()


async def test_contacts_are_paged_by_name(add_contact, member_client):
    for name in ["Cy", "Ada", "Ben"]:
        await add_contact(name)

    first_page = (await member_client.get("/connections", params={"limit": 1})).json()

    assert await list_names(member_client, cursor=first_page["nextCursor"]) == ["Ben", "Cy"]


@pytest.mark.parametrize("query", ["tomas", "solano", "hedg", "mentor", "reyes hedging"])
async def test_query_matches_name_company_notes_and_tags(add_contact, member_client, query):
    await add_contact("Tomás Reyes", "Solano", notes="Send the hedging policy", tags=["mentor"])
    await add_contact("Aiko Tanaka")

    assert await list_names(member_client, query=query) == ["Tomás Reyes"]


async def test_tags_keep_their_first_spelling(add_contact, member_client):
    connection = await add_contact()
    body = {"tags": ["CFO Circle", "cfo circle"]}

    response = await member_client.patch(f"/connections/{connection.id}", json=body)

    assert response.json()["tags"] == ["CFO Circle"]


async def test_overview_merges_the_spellings_of_a_tag(add_contact, member_client):
    await add_contact(tags=["FX"])
    await add_contact(tags=["fx"])

    assert len((await get_overview(member_client))["tags"]) == 1


async def test_tag_filters_contacts(add_contact, member_client):
    await add_contact("Ada", tags=["mentor"])
    await add_contact("Ben", tags=["speaker"])

    assert await list_names(member_client, tag="Mentor") == ["Ada"]


async def test_event_filters_contacts(db, add_contact, member_client):
    event = await create_event(db)
    await add_contact("Ada", met_at_event_id=event.id)
    await add_contact("Ben")

    assert await list_names(member_client, eventId=str(event.id)) == ["Ada"]


async def test_update_keeps_omitted_fields(add_contact, member_client):
    connection = await add_contact(notes="Met at lunch")

    response = await member_client.patch(f"/connections/{connection.id}", json={"tags": ["FX"]})

    assert (response.json()["notes"], response.json()["tags"]) == ("Met at lunch", ["FX"])


async def test_event_is_editable(db, add_contact, member_client):
    event = await create_event(db)
    url = f"/connections/{(await add_contact()).id}"

    response = await member_client.patch(url, json={"metAtEventId": str(event.id)})

    assert response.json()["metAtEvent"]["title"] == event.title


async def test_unpublished_event_cannot_be_chosen(db, add_contact, member_client):
    event = await create_event(db, published=False)
    url = f"/connections/{(await add_contact()).id}"

    response = await member_client.patch(url, json={"metAtEventId": str(event.id)})

    assert response.status_code == 404


@pytest.mark.parametrize(("length", "status_code"), [(2000, 200), (2001, 422)])
async def test_notes_length_is_limited(add_contact, member_client, length, status_code):
    url = f"/connections/{(await add_contact()).id}"

    response = await member_client.patch(url, json={"notes": "😀" * length})

    assert response.status_code == status_code


@pytest.mark.parametrize("method", ["GET", "PATCH", "DELETE"])
async def test_connection_is_private_even_from_staff(add_contact, staff_client, method):
    url = f"/connections/{(await add_contact()).id}"

    response = await staff_client.request(method, url, json={})

    assert response.status_code == 404


async def test_deleted_connection_is_not_listed(add_contact, member_client):
    connection = await add_contact()

    await member_client.delete(f"/connections/{connection.id}")

    assert await list_names(member_client) == []


async def test_overview_covers_only_own_contacts(db, add_contact, attendee, member, member_client):
    await add_contact(tags=["speaker", "mentor"])
    await add_contact(tags=["mentor"])
    await create_connection(db, attendee, member, tags=["vendor"])

    overview = await get_overview(member_client)

    assert (overview["contactCount"], overview["tags"]) == (2, ["mentor", "speaker"])


async def test_follow_ups_are_ordered_by_time(add_contact, member_client):
    await add_contact("Ada", follow_up_at=get_current_time() + timedelta(days=2))
    await add_contact("Ben", follow_up_at=get_current_time() - timedelta(days=1))
    await add_contact("Cy")

    overview = await get_overview(member_client)

    assert [item["contact"]["name"] for item in overview["followUps"]] == ["Ben", "Ada"]


async def test_attended_events_exclude_future_events(db, member, member_client):
    past_event = await create_event(db, starts_at=get_current_time() - timedelta(days=3))
    await create_ticket(db, member, past_event)
    await create_ticket(db, member)

    response = await member_client.get("/me/attended-events")

    assert [event["id"] for event in response.json()] == [str(past_event.id)]


@pytest.mark.parametrize(
    ("path", "statement_count"),
    [("/connections", 2), ("/connections/overview", 4), ("/me/attended-events", 2)],
)
async def test_statement_count_is_constant(
    db, add_contact, member_client, record_statements, path, statement_count
):
    for _ in range(2):
        event = await create_event(db)
        await add_contact(met_at_event_id=event.id, follow_up_at=get_current_time())

    with record_statements() as statements:
        await member_client.get(path)

    assert len(statements) == statement_count
