"""Pages that mails link to. A GET changes nothing, because mail scanners open links."""

from fastapi import APIRouter
from fastapi.responses import HTMLResponse
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.accounts.challenges import find_challenge
from lapel.accounts.models import NotificationCategory
from lapel.accounts.preferences import find_user_by_unsubscribe_token, set_category_enabled
from lapel.http.dependencies import Context, Database
from lapel.http.pages import render_page
from lapel.settings import Settings

router = APIRouter(include_in_schema=False)

CATEGORY_LABELS = {
    NotificationCategory.MESSAGES: "new messages",
    NotificationCategory.EVENTS: "event updates",
    NotificationCategory.NEWS: "news",
    NotificationCategory.MEMBERSHIP: "membership renewal",
}
SETTINGS_ADVICE = "You can choose what you receive in the app, under Me, then Settings."


async def render_invalid_link(db: AsyncSession, settings: Settings, advice: str) -> HTMLResponse:
    return await render_page(
        db, settings, "notice", status_code=404, heading="This link no longer works", message=advice
    )


@router.get("/auth/link/{token}")
async def show_link_page(db: Database, context: Context, token: str) -> HTMLResponse:
    challenge = await find_challenge(db, token)
    if challenge is None:
        advice = "It has expired or was already used. Open the Lapel app to get a new one."
        return await render_invalid_link(db, context.settings, advice)
    return await render_page(
        db, context.settings, "auth_link", token=token, has_code=challenge.code_hash is not None
    )


@router.get("/unsubscribe/{category}/{token}")
async def show_unsubscribe_page(
    db: Database, context: Context, category: NotificationCategory, token: str
) -> HTMLResponse:
    if await find_user_by_unsubscribe_token(db, token) is None:
        return await render_invalid_link(db, context.settings, SETTINGS_ADVICE)
    return await render_page(
        db, context.settings, "unsubscribe", category_label=CATEGORY_LABELS[category]
    )


@router.post("/unsubscribe/{category}/{token}")
async def unsubscribe_user(
    db: Database, context: Context, category: NotificationCategory, token: str
) -> HTMLResponse:
    """The target of the page's form and of a mail client's one-click request (RFC 8058)."""
    user = await find_user_by_unsubscribe_token(db, token)
    if user is None:
        return await render_invalid_link(db, context.settings, SETTINGS_ADVICE)
    await set_category_enabled(db, user, category, is_enabled=False)
    message = f"You won’t be notified about {CATEGORY_LABELS[category]}. {SETTINGS_ADVICE}"
    return await render_page(
        db, context.settings, "notice", heading="You’re unsubscribed", message=message
    )
