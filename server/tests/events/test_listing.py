import pytest

from lapel.clock import get_current_time
from tests.support.factories import create_event, create_ticket, create_ticket_type, create_user
from tests.support.instants import add_days
from tests.support.responses import get_item_values


@pytest.fixture
async def attendee(db):
    return await create_user(db, interests=["finance", "risk"])


async def test_event_with_an_interest_tag_is_recommended(db, attendee_client):
    await create_event(db, tags=["audit", "finance"])
    await create_event(db, tags=["audit"])

    response = await attendee_client.get("/events")

    assert get_item_values(response, "isRecommended") == [True, False]


async def test_events_rank_by_overlap_and_then_by_start(db, attendee_client):
    await create_event(db, title="No match", starts_at=add_days(1))
    await create_event(db, title="One, later", starts_at=add_days(3), tags=["risk"])
    await create_event(db, title="One, sooner", starts_at=add_days(2), tags=["finance"])
    await create_event(db, title="Two", starts_at=add_days(4), tags=["finance", "risk"])

    response = await attendee_client.get("/events")

    assert get_item_values(response, "title") == ["Two", "One, sooner", "One, later", "No match"]


async def test_next_page_continues_the_ranking(db, attendee_client):
    await create_event(db, title="No match", starts_at=add_days(1))
    await create_event(db, title="Match", starts_at=add_days(2), tags=["risk"])
    first_page = (await attendee_client.get("/events", params={"limit": 1})).json()

    response = await attendee_client.get("/events", params={"cursor": first_page["nextCursor"]})

    assert get_item_values(response, "title") == ["No match"]


async def test_event_in_progress_is_listed(db, attendee_client):
    await create_event(db, title="In progress", starts_at=add_days(-1), ends_at=add_days(1))

    response = await attendee_client.get("/events")

    assert get_item_values(response, "title") == ["In progress"]


async def test_drafts_cancelled_and_ended_events_are_not_listed(db, attendee_client):
    await create_event(db, published=False)
    await create_event(db, cancelled_at=get_current_time())
    await create_event(db, starts_at=add_days(-2))

    response = await attendee_client.get("/events")

    assert get_item_values(response, "id") == []


async def test_past_events_are_listed_newest_first(db, attendee_client):
    await create_event(db, title="Older", starts_at=add_days(-9), tags=["risk"])
    await create_event(db, title="Newer", starts_at=add_days(-2))
    await create_event(db, title="Upcoming")

    response = await attendee_client.get("/events", params={"period": "past"})

    assert get_item_values(response, "title") == ["Newer", "Older"]


async def test_past_event_is_not_recommended(db, attendee_client):
    await create_event(db, starts_at=add_days(-2), tags=["risk"])

    response = await attendee_client.get("/events", params={"period": "past"})

    assert get_item_values(response, "isRecommended") == [False]


async def test_search_ignores_case_and_accents(db, attendee_client):
    await create_event(db, title="Résumé Clinic")
    await create_event(db, title="Tax Update")

    response = await attendee_client.get("/events", params={"query": "RESUM"})

    assert get_item_values(response, "title") == ["Résumé Clinic"]


async def test_tag_filter_ignores_case(db, attendee_client):
    await create_event(db, tags=["audit"])
    await create_event(db, tags=["risk"])

    response = await attendee_client.get("/events", params={"tag": "Audit"})

    assert get_item_values(response, "tags") == [["audit"]]


@pytest.mark.parametrize("parameter_name", ["query", "tag", "cursor"])
async def test_nul_in_a_parameter_is_refused(attendee_client, parameter_name):
    response = await attendee_client.get("/events", params={parameter_name: "a\x00"})

    assert response.status_code == 422


async def test_offers_are_the_ticket_types_on_sale(db, attendee_client):
    event = await create_event(db)
    await create_ticket_type(db, event, price_cents=100, sales_end_at=add_days(-1))
    await create_ticket_type(db, event, price_cents=200, capacity=10, sold=4)
    await create_ticket_type(db, event, price_cents=300, sales_start_at=add_days(1))

    response = await attendee_client.get("/events")

    expected_offer = {"priceCents": 200, "currency": "USD", "remainingCount": 6}
    assert get_item_values(response, "offers") == [[expected_offer]]


async def test_only_the_viewers_ticket_marks_an_event(db, attendee, member, attendee_client):
    await create_ticket(db, attendee, await create_event(db, starts_at=add_days(1)))
    await create_ticket(db, member, await create_event(db, starts_at=add_days(2)))

    response = await attendee_client.get("/events")

    assert get_item_values(response, "viewerState") == ["registered", None]


async def test_filter_tags_come_from_listed_events_by_frequency(db, attendee_client):
    await create_event(db, tags=["audit", "risk"])
    await create_event(db, tags=["risk"])
    await create_event(db, tags=["merger"], published=False)

    response = await attendee_client.get("/event-tags", params={"period": "upcoming"})

    assert response.json() == {"tags": ["risk", "audit"]}


@pytest.mark.parametrize("url", ["/events", "/event-tags?period=upcoming"])
async def test_list_takes_two_statements(db, attendee, attendee_client, record_statements, url):
    await create_ticket(db, attendee)
    await create_ticket_type(db)

    with record_statements() as statements:
        await attendee_client.get(url)

    assert len(statements) == 2
