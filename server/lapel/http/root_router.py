from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from lapel.http.dependencies import Context, Database
from lapel.http.pages import render_page

router = APIRouter(include_in_schema=False)


@router.get("/")
async def show_home_page(db: Database, context: Context) -> HTMLResponse:
    return await render_page(db, context.settings, "home")
