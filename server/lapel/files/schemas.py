from uuid import UUID

from pydantic import computed_field

from lapel.files.urls import build_image_url
from lapel.schemas import ResponseSchema


class PublicImage(ResponseSchema):
    id: UUID
    width: int
    height: int

    @computed_field
    def url(self) -> str | None:
        return build_image_url(self.id)
