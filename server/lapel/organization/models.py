from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from lapel.database import Base, FalseByDefault, TextArray
from lapel.files.urls import build_thumbnail_url

ORGANIZATION_ID = 1
DEFAULT_NAME = "Lapel"


class Organization(Base):
    """The association that this deployment serves. The migration inserts the only row."""

    __tablename__ = "organization"
    __table_args__ = (CheckConstraint(f"id = {ORGANIZATION_ID}", name="single_row"),)

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    name: Mapped[str] = mapped_column(server_default=DEFAULT_NAME)
    logo_image_id: Mapped[UUID | None] = mapped_column(ForeignKey("images.id", ondelete="SET NULL"))
    timezone: Mapped[str] = mapped_column(server_default="UTC")
    currency: Mapped[str] = mapped_column(server_default="USD")
    support_email: Mapped[str | None]
    terms_url: Mapped[str | None]
    privacy_url: Mapped[str | None]
    payment_instructions: Mapped[str | None]
    interest_tags: Mapped[TextArray]
    is_checklist_dismissed: Mapped[FalseByDefault]

    @property
    def logo_url(self) -> str | None:
        return build_thumbnail_url(self.logo_image_id)

    def format_tag(self, tag: str) -> str:
        """Return the lowercase `tag` as `interest_tags` spells it, with a capital first letter."""
        spelling = next((item for item in self.interest_tags if item.lower() == tag), tag)
        return spelling[0].upper() + spelling[1:]
