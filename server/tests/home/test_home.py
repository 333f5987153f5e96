import pytest

from lapel.news.models import PostAudience, PostKind
from lapel.registrations.models import TicketStatus
from tests.support.factories import (
    create_connection,
    create_event,
    create_post,
    create_ticket,
    create_user,
)
from tests.support.instants import add_days


async def fetch_home(client):
    return (await client.get("/home")).raise_for_status().json()


@pytest.fixture
async def attendee(db):
    return await create_user(db, interests=["finance", "risk"])


async def test_announcements_are_the_three_latest(db, attendee_client):
    for age_days in [1, 2, 3, 4]:
        await create_post(db, title=str(age_days), published_at=add_days(-age_days))
    await create_post(db, kind=PostKind.NEWSLETTER)

    home = await fetch_home(attendee_client)

    assert [post["title"] for post in home["announcements"]] == ["1", "2", "3"]


async def test_member_announcement_is_hidden_from_attendee(db, attendee_client):
    await create_post(db, audience=PostAudience.MEMBERS)

    home = await fetch_home(attendee_client)

    assert home["announcements"] == []


async def test_next_event_is_the_earliest_that_has_not_ended(db, attendee, attendee_client):
    for title, day_count in [("Later", 5), ("In progress", -0.1), ("Ended", -5)]:
        event = await create_event(db, title=title, starts_at=add_days(day_count))
        await create_ticket(db, attendee, event)

    home = await fetch_home(attendee_client)

    assert home["nextEvent"]["title"] == "In progress"


async def test_cancelled_ticket_gives_no_next_event(db, attendee, attendee_client):
    await create_ticket(db, attendee, status=TicketStatus.CANCELLED)

    home = await fetch_home(attendee_client)

    assert home["nextEvent"] is None


async def test_recommendations_are_ranked_matches(db, attendee_client):
    await create_event(db, title="None", tags=["audit"])
    await create_event(db, title="One", tags=["risk"])
    await create_event(db, title="Two", tags=["risk", "finance"])

    home = await fetch_home(attendee_client)

    assert [event["title"] for event in home["recommendedEvents"]] == ["Two", "One"]


async def test_registered_event_is_not_recommended(db, attendee, attendee_client):
    await create_ticket(db, attendee, await create_event(db, tags=["risk"]))

    home = await fetch_home(attendee_client)

    assert home["recommendedEvents"] == []


async def test_recent_event_counts_the_users_own_contacts(db, attendee, member, attendee_client):
    event = await create_event(db, starts_at=add_days(-2))
    await create_connection(db, attendee, member, met_at_event_id=event.id)
    await create_connection(db, member, attendee, met_at_event_id=event.id)

    home = await fetch_home(attendee_client)

    assert home["recentEvent"]["contactCount"] == 1


@pytest.mark.parametrize("day_count", [-0.1, -15], ids=["in-progress", "two-weeks-ago"])
async def test_event_is_recent_only_after_it_ends(db, attendee, member, attendee_client, day_count):
    event = await create_event(db, starts_at=add_days(day_count))
    await create_connection(db, attendee, member, met_at_event_id=event.id)

    home = await fetch_home(attendee_client)

    assert home["recentEvent"] is None


async def test_home_takes_five_statements(db, attendee, attendee_client, record_statements):
    await create_ticket(db, attendee)
    await create_event(db, tags=["risk"])

    with record_statements() as statements:
        await fetch_home(attendee_client)

    assert len(statements) == 5
