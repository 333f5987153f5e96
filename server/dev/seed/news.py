from datetime import timedelta

from dev.seed.context import SeedContext, read_toml
from dev.seed.illustrations import draw_skyline
from dev.seed.images import store_drawing
from lapel.files.urls import build_image_url
from lapel.news.editing import update_derived_data
from lapel.news.models import Post, PostAudience, PostKind


async def seed_posts(seed: SeedContext) -> None:
    skyline_url = build_image_url(await store_drawing(seed, draw_skyline()))
    for definition in read_toml("posts.toml")["posts"]:
        written_at = seed.now - timedelta(hours=definition["age_hours"])
        post = Post(
            kind=PostKind(definition["kind"]),
            audience=PostAudience(definition.get("audience", "everyone")),
            title=definition["title"].format(year=seed.now.year),
            body=definition["body"].format(skyline_url=skyline_url).strip(),
            published_at=None if definition.get("is_draft") else written_at,
            created_at=written_at,
        )
        seed.db.add(post)
        await seed.db.flush()
        await update_derived_data(seed.db, post)
