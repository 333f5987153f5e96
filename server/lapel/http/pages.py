"""HTML responses for people without the app."""

from fastapi.responses import HTMLResponse
from sqlalchemy.ext.asyncio import AsyncSession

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


async def render_page(
    db: AsyncSession,
    settings: Settings,
    template_name: str,
    *,
    status_code: int = 200,
    **variables: object,
) -> HTMLResponse:
    """Render `templates/pages/<template_name>.html` with `organization` and `public_url`."""
    html = template_environment.get_template(f"pages/{template_name}.html").render(
        variables, organization=await get_organization(db), public_url=settings.public_url
    )
    return HTMLResponse(html, status_code, PAGE_HEADERS)
