"""HTML responses for people without the app."""

from contextlib import suppress
from http import HTTPStatus

from fastapi.responses import HTMLResponse
from sqlalchemy.exc import SQLAlchemyError
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.context import AppContext
from lapel.organization.models import DEFAULT_NAME, Organization
from lapel.organization.service import get_organization
from lapel.settings import Settings
from lapel.templating import template_environment

# Page URLs carry tokens, which must reach neither a cache nor a linked site.
PAGE_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": "default-src 'self'; img-src 'self' https:; frame-ancestors 'none'",
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
}


def build_page_response(
    organization: Organization,
    settings: Settings,
    template_name: str,
    status_code: int,
    **variables: object,
) -> HTMLResponse:
    html = template_environment.get_template(f"pages/{template_name}.html").render(
        variables,
        organization=organization,
        status_code=status_code,
        public_url=settings.public_url,
        app_store_url=settings.app_store_url,
        play_store_url=settings.play_store_url,
    )
    return HTMLResponse(html, status_code, PAGE_HEADERS)


async def render_page(
    db: AsyncSession,
    settings: Settings,
    template_name: str,
    *,
    status_code: int = 200,
    **variables: object,
) -> HTMLResponse:
    """Render `templates/pages/<template_name>.html`."""
    organization = await get_organization(db)
    return build_page_response(organization, settings, template_name, status_code, **variables)


def describe_status(status_code: int) -> tuple[str, str]:
    """Return the heading and the message of an error page."""
    if status_code >= HTTPStatus.INTERNAL_SERVER_ERROR:
        return "Something went wrong", "The problem is on our side. Try again in a moment."
    if status_code == HTTPStatus.TOO_MANY_REQUESTS:
        return "Too many tries", "Wait a few minutes, then try again."
    return "Page not found", "The link may be incomplete or out of date."


async def render_error_page(context: AppContext, status_code: int) -> HTMLResponse:
    organization = Organization(name=DEFAULT_NAME)
    # The database can be the cause of the error.
    with suppress(OSError, SQLAlchemyError):
        async with context.session_factory() as db:
            organization = await get_organization(db)
    heading, message = describe_status(status_code)
    return build_page_response(
        organization, context.settings, "notice", status_code, heading=heading, message=message
    )
