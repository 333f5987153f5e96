from io import BytesIO
from uuid import UUID, uuid4

import PIL.Image
from sqlalchemy import select

from dev.seed.context import SeedContext, read_toml
from dev.seed.illustrations import draw_logo, draw_portrait, draw_skyline
from lapel.events.models import Speaker
from lapel.files.encoding import reencode_image
from lapel.files.models import Image
from lapel.files.service import get_image_path, write_file
from lapel.organization.service import get_organization

UPLOADER_NAME = "Grace Lindqvist"


async def store_drawing(seed: SeedContext, drawing: PIL.Image.Image) -> UUID:
    """Like `store_image`, which would commit the seed's one transaction."""
    source = BytesIO()
    drawing.save(source, "JPEG", quality=95)
    source.seek(0)
    image = Image(
        id=uuid4(),
        uploader_id=seed.users[UPLOADER_NAME].id,
        is_public=True,
        width=drawing.width,
        height=drawing.height,
    )
    for variant, content in reencode_image(source).variants.items():
        await write_file(get_image_path(seed.settings.upload_directory, image.id, variant), content)
    seed.db.add(image)
    await seed.db.flush()
    return image.id


async def seed_images(seed: SeedContext) -> None:
    organization = await get_organization(seed.db)
    organization.logo_image_id = await store_drawing(seed, draw_logo())
    seed.events["CFO Dinner"].cover_image_id = await store_drawing(seed, draw_skyline())

    for name, appearance in read_toml("portraits.toml").items():
        portrait = draw_portrait(**appearance)
        seed.users[name].photo_image_id = await store_drawing(seed, portrait)
        for speaker in await seed.db.scalars(select(Speaker).where(Speaker.name == name)):
            speaker.photo_image_id = await store_drawing(seed, portrait)
