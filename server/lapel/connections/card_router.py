from fastapi import APIRouter, Response

from lapel.accounts.dependencies import CurrentUser
from lapel.accounts.service import reset_card_token
from lapel.connections import cards
from lapel.connections.exports import VCARD_MEDIA_TYPE, serialize_vcard
from lapel.connections.schemas import BusinessCard
from lapel.files.urls import build_thumbnail_url
from lapel.http.dependencies import Context, Database
from lapel.http.downloads import build_download_response
from lapel.http.pages import render_page

router = APIRouter(tags=["cards"])


@router.get("/me/card")
async def get_card(context: Context, user: CurrentUser) -> BusinessCard:
    return cards.build_card(user, context.settings.public_url)


@router.post("/me/card/reset")
async def reset_card(context: Context, user: CurrentUser) -> BusinessCard:
    reset_card_token(user)
    return cards.build_card(user, context.settings.public_url)


@router.get("/cards/{card_token}.vcf", include_in_schema=False)
async def download_vcard(db: Database, card_token: str) -> Response:
    person = await cards.get_card_owner(db, card_token)
    content = serialize_vcard(person, note=person.bio)
    return build_download_response(content, VCARD_MEDIA_TYPE, "contact.vcf")


@router.get("/cards/{card_token}", include_in_schema=False)
async def show_card_page(db: Database, context: Context, card_token: str) -> Response:
    person = await cards.find_card_owner(db, card_token)
    if person is None:
        return await render_page(
            db,
            context.settings,
            "notice",
            status_code=404,
            heading="This card isn’t available",
            message="Its link may have been reset. Ask its owner for a new one.",
        )
    photo_url = build_thumbnail_url(person.photo_image_id)
    return await render_page(
        db, context.settings, "business_card", person=person, photo_url=photo_url
    )
