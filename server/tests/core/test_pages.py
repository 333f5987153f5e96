from dataclasses import replace

import pytest

from lapel.http import pages
from tests.support.factories import create_payment
from tests.support.images import create_image_bytes

BROWSER_HEADERS = {"Accept": "text/html,application/xhtml+xml,*/*;q=0.8"}


async def test_root_page_links_to_the_store_listing(app, context, anonymous_client, monkeypatch):
    store_url = "https://apps.example.org/lapel"
    settings = context.settings.model_copy(update={"app_store_url": store_url})
    monkeypatch.setattr(app.state, "context", replace(context, settings=settings))

    response = await anonymous_client.get("/")

    assert f'href="{store_url}"' in response.text


@pytest.mark.parametrize(
    ("path", "expected_status"),
    [
        ("/unknown", 404),
        ("/cards/unknown.vcf", 404),
        ("/events/truncated-id/view", 422),
        ("/delete-account/confirmation", 405),
        ("/events", 401),
    ],
)
async def test_browser_gets_a_page_for_a_wrong_link(anonymous_client, path, expected_status):
    response = await anonymous_client.get(path, headers=BROWSER_HEADERS)

    assert response.status_code == expected_status
    assert "<h1>Page not found</h1>" in response.text


@pytest.mark.parametrize("path", ["/", "/unknown"])
async def test_browser_gets_a_page_during_a_database_outage(anonymous_client, monkeypatch, path):
    async def refuse_connection(db):
        raise ConnectionRefusedError

    monkeypatch.setattr(pages, "get_organization", refuse_connection)

    response = await anonymous_client.get(path, headers=BROWSER_HEADERS)

    assert response.headers["Content-Type"].startswith("text/html")


async def test_receipt_file_shows_the_logo(db, staff_client, settings):
    upload = await staff_client.post("/staff/images", files={"file": create_image_bytes()})
    await staff_client.patch("/staff/organization", json={"logoImageId": upload.json()["id"]})
    payment = await create_payment(db)

    response = await staff_client.get(f"/payments/{payment.id}/receipt.html")

    assert f'<img src="{settings.public_url}{upload.json()["url"]}' in response.text
