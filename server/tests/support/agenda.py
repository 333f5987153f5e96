"""Sessions, speakers and presentation files with valid defaults."""

from datetime import timedelta
from io import BytesIO
from zipfile import ZipFile

from lapel.events.models import AgendaSession, SessionSpeaker, Speaker
from tests.support.factories import create_event, save_row


async def create_session(db, event=None, **overrides):
    event = event or await create_event(db)
    starts_at = overrides.get("starts_at", event.starts_at)
    defaults = {
        "event_id": event.id,
        "title": "Where rates go next",
        "starts_at": starts_at,
        "ends_at": starts_at + timedelta(minutes=45),
        "room": "Main Hall",
    }
    return await save_row(db, AgendaSession(**defaults | overrides))


async def create_speaker(db, session, *, name="Helen Varga", position=0):
    speaker = await save_row(db, Speaker(event_id=session.event_id, name=name))
    link = SessionSpeaker(session_id=session.id, speaker_id=speaker.id, position=position)
    await save_row(db, link)
    return speaker


def create_pdf_bytes(page_count=1, page_size=(960, 540), trailer_entries=""):
    """Return a PDF of red pages. PDFium rebuilds its missing cross-reference table."""
    width, height = page_size
    content = f"1 0 0 rg 0 0 {width} {height} re f"
    page_numbers = range(4, 4 + page_count)
    page_references = " ".join(f"{number} 0 R" for number in page_numbers)
    page = f"<</Type/Page/Parent 2 0 R/MediaBox[0 0 {width} {height}]/Contents 3 0 R>>"
    lines = [
        "%PDF-1.4",
        "1 0 obj <</Type/Catalog/Pages 2 0 R>> endobj",
        f"2 0 obj <</Type/Pages/Count {page_count}/Kids[{page_references}]>> endobj",
        f"3 0 obj <</Length {len(content)}>> stream\n{content}\nendstream endobj",
        *(f"{number} 0 obj {page} endobj" for number in page_numbers),
        f"trailer <</Root 1 0 R{trailer_entries}>>",
    ]
    return "\n".join(lines).encode()


def create_nested_pdf_bytes():
    """Return a PDF of 2 KB whose nested forms expand to 100 million objects."""
    lines = [
        "%PDF-1.4",
        "1 0 obj <</Type/Catalog/Pages 2 0 R>> endobj",
        "2 0 obj <</Type/Pages/Count 1/Kids[3 0 R]>> endobj",
        "3 0 obj <</Type/Page/Resources<</XObject<</X 5 0 R>>>>/Contents 4 0 R>> endobj",
        *(
            f"{number} 0 obj <</Subtype/Form/Resources<</XObject<</X {number + 1} 0 R>>>>"
            f"/Length 60>> stream\n{'/X Do ' * 10}\nendstream endobj"
            for number in range(4, 13)
        ),
        "trailer <</Root 1 0 R>>",
    ]
    return "\n".join(lines).encode()


def create_pptx_bytes():
    buffer = BytesIO()
    with ZipFile(buffer, "w") as archive:
        archive.writestr("[Content_Types].xml", "<Types/>")
    return buffer.getvalue()


async def fetch_agenda(client, event):
    return (await client.get(f"/events/{event.id}/agenda")).raise_for_status().json()
