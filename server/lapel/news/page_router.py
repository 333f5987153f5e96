from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from lapel.files.urls import build_image_url
from lapel.http.dependencies import Context, Database
from lapel.http.pages import render_page
from lapel.news.markdown import render_markdown
from lapel.news.service import find_public_post

router = APIRouter(include_in_schema=False)


@router.get("/posts/{post_id}/view")
async def get_post_page(db: Database, context: Context, post_id: UUID) -> HTMLResponse:
    post = await find_public_post(db, post_id)
    if post is None:
        # A members-only post, a draft and an unknown id all get this response.
        return await render_page(
            db, context.settings, "private_post", status_code=404, post_id=post_id
        )
    return await render_page(
        db,
        context.settings,
        "post",
        post=post,
        body=render_markdown(post.body, context.settings.public_url),
        cover_url=build_image_url(post.cover_image_id),
    )
