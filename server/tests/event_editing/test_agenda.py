import pytest

from lapel.files.jobs import delete_scheduled_files
from tests.support.agenda import create_pdf_bytes, create_session, create_speaker, fetch_agenda

SESSION_BODY = {
    "title": "Opening keynote",
    "startsAt": "2090-02-01T14:00:00Z",
    "endsAt": "2090-02-01T15:00:00Z",
}


@pytest.fixture
async def session(db, event):
    return await create_session(db, event)


async def upload_presentation(staff_client, session):
    response = await staff_client.post(
        f"/staff/sessions/{session.id}/presentations",
        data={"title": "Slides"},
        files={"file": ("slides.pdf", create_pdf_bytes())},
    )
    return response.raise_for_status().json()


async def test_session_lists_speakers_in_the_given_order(staff_client, event):
    speakers_url = f"/staff/events/{event.id}/speakers"
    speaker_ids = [
        (await staff_client.post(speakers_url, json={"name": name})).json()["id"]
        for name in ["Zoe Adler", "Ben Adeyemi"]
    ]

    await staff_client.post(
        f"/staff/events/{event.id}/sessions", json=SESSION_BODY | {"speakerIds": speaker_ids}
    )

    agenda = await fetch_agenda(staff_client, event)
    assert agenda["sessions"][0]["speakerIds"] == speaker_ids


async def test_session_refuses_speaker_of_another_event(db, staff_client, session):
    speaker = await create_speaker(db, await create_session(db))

    response = await staff_client.put(
        f"/staff/sessions/{session.id}", json=SESSION_BODY | {"speakerIds": [str(speaker.id)]}
    )

    assert response.json()["code"] == "unknown_speaker"


async def test_edited_session_keeps_its_presentation(staff_client, event, session):
    presentation = await upload_presentation(staff_client, session)

    await staff_client.put(f"/staff/sessions/{session.id}", json=SESSION_BODY)

    [edited_session] = (await fetch_agenda(staff_client, event))["sessions"]
    assert edited_session["title"] == "Opening keynote"
    assert edited_session["presentations"] == [presentation]


async def test_edited_speaker_shows_in_agenda(db, staff_client, event, session):
    speaker = await create_speaker(db, session)

    await staff_client.put(f"/staff/speakers/{speaker.id}", json={"name": "Helen Varga-Lind"})

    assert (await fetch_agenda(staff_client, event))["speakers"][0]["name"] == "Helen Varga-Lind"


async def test_deleted_speaker_leaves_the_session(db, staff_client, event, session):
    speaker = await create_speaker(db, session)

    await staff_client.delete(f"/staff/speakers/{speaker.id}")

    assert (await fetch_agenda(staff_client, event))["sessions"][0]["speakerIds"] == []


@pytest.mark.parametrize("collection", ["presentations", "sessions", "events"])
async def test_deletion_removes_presentation_files(staff_client, context, session, collection):
    presentation = await upload_presentation(staff_client, session)
    ids = {"presentations": presentation["id"], "sessions": session.id, "events": session.event_id}

    await staff_client.delete(f"/staff/{collection}/{ids[collection]}")
    await delete_scheduled_files(context)

    assert not (context.settings.upload_directory / "presentations" / presentation["id"]).exists()


@pytest.mark.parametrize(
    ("shifts_agenda", "expected_start"),
    [(True, "2090-06-01T13:00:00Z"), (False, "2090-02-01T14:00:00Z")],
)
async def test_sessions_move_with_the_event_on_request(
    staff_client, event, event_body, session, shifts_agenda, expected_start
):
    times = {"startsAt": "2090-06-01T09:00:00-04:00", "endsAt": "2090-06-01T17:00:00-04:00"}

    await staff_client.put(
        f"/staff/events/{event.id}", json=event_body | times | {"shiftsAgenda": shifts_agenda}
    )

    assert (await fetch_agenda(staff_client, event))["sessions"][0]["startsAt"] == expected_start
