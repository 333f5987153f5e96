"""Server-relative URLs of public images."""

from uuid import UUID


def build_image_url(image_id: UUID | None) -> str | None:
    return f"/images/{image_id}" if image_id else None


def build_thumbnail_url(image_id: UUID | None) -> str | None:
    return f"/images/{image_id}?variant=thumbnail" if image_id else None
