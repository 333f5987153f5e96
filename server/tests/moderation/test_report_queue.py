from io import BytesIO

import pytest
from PIL import Image
from sqlalchemy import update

from lapel.files.service import store_image
from lapel.messaging.models import Message
from tests.support.responses import get_item_values


@pytest.fixture
async def message_image(db, settings, sender, message_id):
    source = BytesIO()
    Image.new("RGB", (8, 8)).save(source, "PNG")
    source.seek(0)
    image = await store_image(
        db, settings.upload_directory, source, uploader_id=sender.id, is_public=False
    )
    await db.execute(update(Message).filter_by(id=message_id).values(image_id=image.id))
    await db.commit()


async def test_open_reports_are_paged_oldest_first(create_report, staff_client):
    await create_report(details="First")
    await create_report(details="Second")
    cursor = (await staff_client.get("/staff/reports?limit=1")).json()["nextCursor"]

    response = await staff_client.get("/staff/reports", params={"cursor": cursor})

    assert get_item_values(response, "details") == ["Second"]


async def test_staff_see_the_image_of_a_reported_message(message_image, report, staff_client):
    response = await staff_client.get(f"/staff/reports/{report.id}/image")

    assert response.headers["Content-Type"] == "image/jpeg"


async def test_staff_do_not_see_an_unreported_image(message_image, message_id, staff_client):
    response = await staff_client.get(f"/messages/{message_id}/image")

    assert response.status_code == 404


async def test_resolved_report_hides_the_image(message_image, report, resolve_report, staff_client):
    await resolve_report(report, "dismissed")

    response = await staff_client.get(f"/staff/reports/{report.id}/image")

    assert response.status_code == 404


async def test_resolved_report_hides_the_message(report, resolve_report, staff_client):
    await resolve_report(report, "dismissed")

    response = await staff_client.get("/staff/reports?status=resolved")

    assert get_item_values(response, "message") == [None]


async def test_staff_do_not_see_reports_about_themselves(create_report, staff_user, staff_client):
    await create_report(reported_user_id=staff_user.id, message_id=None)

    assert get_item_values(await staff_client.get("/staff/reports"), "id") == []


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/staff/reports"),
        ("GET", "/staff/reports/summary"),
        ("GET", "/staff/reports/{id}/image"),
        ("POST", "/staff/reports/{id}/resolution"),
        ("PUT", "/staff/members/{id}/suspension"),
        ("DELETE", "/staff/members/{id}/suspension"),
    ],
)
async def test_moderation_is_for_staff_only(attendee, attendee_client, method, path):
    response = await attendee_client.request(method, path.format(id=attendee.id))

    assert response.status_code == 403


async def test_queue_takes_two_statements(create_report, staff_client, record_statements):
    for _ in range(3):
        await create_report()

    with record_statements() as statements:
        await staff_client.get("/staff/reports")

    assert len(statements) == 2
