from datetime import timedelta

from dev.seed.context import SeedContext, read_toml
from lapel.news.models import Post, PostAudience, PostKind


async def seed_posts(seed: SeedContext) -> None:
    for definition in read_toml("posts.toml")["posts"]:
        written_at = seed.now - timedelta(hours=definition["age_hours"])
        seed.db.add(
            Post(
                kind=PostKind(definition["kind"]),
                audience=PostAudience(definition.get("audience", "everyone")),
                title=definition["title"].format(year=seed.now.year),
                body=definition["body"].strip(),
                published_at=None if definition.get("is_draft") else written_at,
                created_at=written_at,
            )
        )
