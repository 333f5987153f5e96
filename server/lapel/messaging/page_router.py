from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from lapel.http.dependencies import Context, Database
from lapel.http.pages import render_page

router = APIRouter(include_in_schema=False)


@router.get("/conversations/{conversation_id}/open")
async def render_conversation_page(
    db: Database, context: Context, conversation_id: UUID
) -> HTMLResponse:
    """The target of a digest's links, because mail clients remove custom-scheme links."""
    return await render_page(db, context.settings, "conversation", conversation_id=conversation_id)
