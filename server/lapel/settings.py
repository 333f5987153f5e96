"""Deployment settings, read from environment variables."""

from pathlib import Path
from typing import Annotated

from pydantic import AfterValidator, Field, ValidationError
from pydantic_settings import BaseSettings

PublicUrl = Annotated[
    str, Field(pattern=r"^https?://\S+$"), AfterValidator(lambda url: url.rstrip("/"))
]


class Settings(BaseSettings):
    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)
    secret_key: str = Field(min_length=32, repr=False)
    public_url: PublicUrl
    smtp_url: str = Field(pattern=r"^smtps?://", repr=False)
    mail_from: str = Field(pattern="@")
    upload_directory: Path = Path("uploads")
    payment_gateway: str | None = None
    push_sender: str | None = None
    # These name the app in the association files of universal links and app links.
    apple_team_id: str | None = None
    apple_bundle_id: str = "org.lapel.app"
    android_application_id: str = "org.lapel.app"
    # Comma-separated SHA-256 fingerprints of the signing certificates.
    android_certificate_fingerprints: str | None = None


def load_settings() -> Settings:
    """Read the settings, or exit with one line for each missing or invalid variable."""
    try:
        return Settings()
    except ValidationError as error:
        problems = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise SystemExit("\n".join(problems)) from None
