from lapel.clock import get_current_time
from tests.support.agenda import create_session
from tests.support.factories import create_event

STARS_PATH = "/me/starred-sessions"


async def get_starred_ids(client):
    return [session["id"] for session in (await client.get(STARS_PATH)).json()["sessions"]]


async def test_repeated_star_is_stored_once(db, attendee_client):
    session = await create_session(db)

    await attendee_client.put(f"{STARS_PATH}/{session.id}")
    await attendee_client.put(f"{STARS_PATH}/{session.id}")

    assert await get_starred_ids(attendee_client) == [str(session.id)]


async def test_unstar_removes_only_the_callers_star(db, attendee_client, member_client):
    session = await create_session(db)
    await attendee_client.put(f"{STARS_PATH}/{session.id}")
    await member_client.put(f"{STARS_PATH}/{session.id}")

    await attendee_client.delete(f"{STARS_PATH}/{session.id}")

    assert await get_starred_ids(attendee_client) == []
    assert await get_starred_ids(member_client) == [str(session.id)]


async def test_session_of_a_draft_cannot_be_starred(db, attendee_client):
    session = await create_session(db, await create_event(db, published=False))

    response = await attendee_client.put(f"{STARS_PATH}/{session.id}")

    assert response.status_code == 404


async def test_stars_of_a_cancelled_event_are_omitted(db, attendee_client):
    event = await create_event(db)
    session = await create_session(db, event)
    await attendee_client.put(f"{STARS_PATH}/{session.id}")

    event.cancelled_at = get_current_time()
    await db.commit()

    assert await get_starred_ids(attendee_client) == []


async def test_star_list_takes_two_statements(db, attendee_client, record_statements):
    session = await create_session(db)
    await attendee_client.put(f"{STARS_PATH}/{session.id}")

    with record_statements() as statements:
        await attendee_client.get(STARS_PATH)

    assert len(statements) == 2
